import { PAGE_LAYOUT, type PdfSource } from "@rubrica/clinical/printouts";
import { File, Paths, type DownloadTask } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { PDFDocument } from "pdf-lib";
import { Platform } from "react-native";
import { expoFileService } from "./fileService";

jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const SOURCE: PdfSource = {
  html: "<!doctype html><head></head><p>Letter</p>",
  fileName: "joao-reis-K7M2QX9P.pdf",
  footerText: "João Reis · K7M2QX9P",
  language: "pt-BR",
};

const DOWNLOAD = {
  url: "https://rubrica.example/patients/1/fhir",
  token: "token",
  fileName: "record.json",
  mimeType: "application/json",
};

const ZIP_DOWNLOAD = { ...DOWNLOAD, fileName: "records.zip", mimeType: "application/zip" };
/** Some content, then an end-of-central-directory record. */
const ZIP_CONTENT = Uint8Array.from([...Array(40).fill(7), 0x50, 0x4b, 5, 6, ...Array(18).fill(0)]);

let printedUri: string;

async function createTwoPagePdf() {
  const pdf = await PDFDocument.create();
  pdf.addPage().drawText("1");
  pdf.addPage().drawText("2");
  return pdf.save();
}

/** For each page, the count of embedded pages that it draws. */
async function countStamps(content: ArrayBuffer) {
  const pdf = await PDFDocument.load(new Uint8Array(content));
  return pdf.getPages().map((page) => page.node.normalizedEntries().XObject.keys().length);
}

/** The task creates its file, then settles as `downloadAsync` does. */
function mockDownloadTask(downloadAsync: () => Promise<null>) {
  return jest.spyOn(File, "createDownloadTask").mockImplementation((_url, destination) => {
    destination.create();
    return { downloadAsync } as DownloadTask;
  });
}

function getDownloadedFile() {
  return jest.mocked(File.createDownloadTask).mock.lastCall![1];
}

function mockDownloadContent(content: Uint8Array) {
  mockDownloadTask(async () => {
    getDownloadedFile().write(content);
    return null;
  });
}

function getSharedFile() {
  return new File(jest.mocked(shareAsync).mock.lastCall![0]);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(printToFileAsync).mockImplementation(async () => {
    const file = new File(Paths.cache, "Print", "printed.pdf");
    file.create({ intermediates: true, overwrite: true });
    file.write(await createTwoPagePdf());
    printedUri = file.uri;
    return { uri: file.uri, numberOfPages: 2 };
  });
});

test("the page size is A4", async () => {
  await expoFileService.createPdf(SOURCE);
  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ width: 595, height: 842 }),
  );
});

test("the text and margins do not depend on the phone's settings", async () => {
  await expoFileService.createPdf(SOURCE);
  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining(
      Platform.select({ ios: { margins: PAGE_LAYOUT.margins }, android: { textZoom: 100 } }),
    ),
  );
});

test("each page gets a stamped footer", async () => {
  expect(await countStamps(await expoFileService.createPdf(SOURCE))).toEqual([1, 1]);
});

test("a failed print shares nothing", async () => {
  jest.mocked(printToFileAsync).mockRejectedValue(new Error("Print failed"));
  await expect(expoFileService.sharePdf(SOURCE)).rejects.toThrow("Print failed");
  expect(shareAsync).not.toHaveBeenCalled();
});

test("a PDF is shared with its media type", async () => {
  await expoFileService.sharePdf(SOURCE);
  expect(shareAsync).toHaveBeenCalledWith(expect.any(String), {
    mimeType: "application/pdf",
    UTI: "com.adobe.pdf",
  });
});

test("createPdf leaves no file behind", async () => {
  await expoFileService.createPdf(SOURCE);
  expect(new File(printedUri).exists).toBe(false);
});

test("one document can be shared twice under its file name", async () => {
  await expoFileService.sharePdf(SOURCE);
  await expoFileService.sharePdf(SOURCE);
  expect(getSharedFile()).toMatchObject({ name: SOURCE.fileName, exists: true });
});

test("a download sends the bearer token", async () => {
  const createDownloadTask = mockDownloadTask(async () => null);
  await expoFileService.downloadFile(DOWNLOAD);
  expect(createDownloadTask).toHaveBeenCalledWith(
    DOWNLOAD.url,
    expect.any(File),
    expect.objectContaining({
      headers: { Authorization: "Bearer token" },
      sessionType: "foreground",
    }),
  );
});

test("a downloaded file is shared under its name", async () => {
  mockDownloadTask(async () => null);
  await expoFileService.shareFile(await expoFileService.downloadFile(DOWNLOAD));
  expect(getSharedFile()).toMatchObject({ name: "record.json", exists: true });
});

test("a download reports the bytes written", async () => {
  const createDownloadTask = mockDownloadTask(async () => null);
  const onProgress = jest.fn();
  await expoFileService.downloadFile({ ...DOWNLOAD, onProgress });
  createDownloadTask.mock.lastCall![2]!.onProgress!({ bytesWritten: 2048, totalBytes: -1 });
  expect(onProgress).toHaveBeenCalledWith(2048);
});

test("a failed download leaves no file", async () => {
  mockDownloadTask(() => Promise.reject(new Error("HTTP 503")));
  await expect(expoFileService.downloadFile(DOWNLOAD)).rejects.toThrow("HTTP 503");
  expect(getDownloadedFile().exists).toBe(false);
});

test("a whole ZIP file is kept", async () => {
  mockDownloadContent(ZIP_CONTENT);
  await expoFileService.downloadFile(ZIP_DOWNLOAD);
  expect(getDownloadedFile().size).toBe(ZIP_CONTENT.length);
});

test.each([0, 40, 61])("a ZIP file that is cut at byte %i fails its download", async (length) => {
  mockDownloadContent(ZIP_CONTENT.slice(0, length));
  await expect(expoFileService.downloadFile(ZIP_DOWNLOAD)).rejects.toThrow("truncated");
  expect(getDownloadedFile().exists).toBe(false);
});

test("a cancelled download leaves no file, although its task never settles", () => {
  mockDownloadTask(() => new Promise(() => {}));
  const controller = new AbortController();
  void expoFileService.downloadFile({ ...DOWNLOAD, signal: controller.signal });
  controller.abort();
  expect(getDownloadedFile().exists).toBe(false);
});

test("deleteLocalFiles removes a downloaded file", async () => {
  mockDownloadTask(async () => null);
  await expoFileService.downloadFile(DOWNLOAD);
  await expoFileService.deleteLocalFiles();
  expect(getDownloadedFile().exists).toBe(false);
});

test.each(["ImagePicker", "ImageManipulator", "DocumentPicker"])(
  "deleteLocalFiles removes a file that was left in %s",
  async (directoryName) => {
    const file = new File(Paths.cache, directoryName, "left.png");
    file.create({ intermediates: true });
    await expoFileService.deleteLocalFiles();
    expect(file.exists).toBe(false);
  },
);

test("deleteLocalFiles removes the shared files", async () => {
  await expoFileService.sharePdf(SOURCE);
  await expoFileService.deleteLocalFiles();
  expect(getSharedFile().exists).toBe(false);
});
