import { inflateSync } from "node:zlib";
import type { PdfSource } from "@rubrica/clinical/printouts";
import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { PDFArray, PDFDocument, PDFRawStream } from "pdf-lib";
import { Platform } from "react-native";
import { addPageFooters } from "./addPageFooters";
import { expoPdfService } from "./pdfService";

jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const SOURCE: PdfSource = {
  html: "<!doctype html><head></head><p>Letter</p>",
  fileName: "joao-reis-K7M2QX9P.pdf",
  footerText: "João Reis · K7M2QX9P",
  language: "pt-BR",
};

let printedUri: string;

async function createTwoPagePdf() {
  const pdf = await PDFDocument.create();
  pdf.addPage();
  pdf.addPage();
  return pdf.save();
}

/** The hexadecimal strings in each page's content streams, decoded. */
async function listDrawnTexts(content: Uint8Array) {
  const pdf = await PDFDocument.load(content);
  return pdf.getPages().map((page) => {
    const contents = page.node.Contents();
    const streams =
      contents instanceof PDFArray
        ? contents.asArray().map((reference) => pdf.context.lookup(reference))
        : [];
    const operators = streams
      .filter((stream) => stream instanceof PDFRawStream)
      .map((stream) => inflateSync(stream.contents))
      .join("");
    return Array.from(operators.matchAll(/<(\w+)> Tj/g), ([, hex]) =>
      Buffer.from(hex!, "hex").toString("latin1"),
    );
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
  await expoPdfService.createPdf(SOURCE);
  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ width: 595, height: 842 }),
  );
});

test("only iOS draws the footers on the finished PDF", async () => {
  const content = new Uint8Array(await expoPdfService.createPdf(SOURCE));
  expect(await listDrawnTexts(content)).toEqual(
    Platform.select({
      ios: [
        [SOURCE.footerText, "Página 1 de 2"],
        [SOURCE.footerText, "Página 2 de 2"],
      ],
      android: [[], []],
    }),
  );
});

test("a footer replaces the letters that its font lacks", async () => {
  const content = await addPageFooters(await createTwoPagePdf(), {
    footerText: "Dvořák 李",
    language: "en",
  });
  expect((await listDrawnTexts(content))[0]).toEqual(["Dvorák ?", "Page 1 of 2"]);
});

test("createPdf leaves no file behind", async () => {
  await expoPdfService.createPdf(SOURCE);
  expect(new File(printedUri).exists).toBe(false);
});

test("one document can be shared twice under its file name", async () => {
  await expoPdfService.sharePdf(SOURCE);
  await expoPdfService.sharePdf(SOURCE);
  expect(getSharedFile()).toMatchObject({ name: SOURCE.fileName, exists: true });
});

test("a download sends the bearer token and is then shared", async () => {
  const downloadFileAsync = jest
    .spyOn(File, "downloadFileAsync")
    .mockImplementation(async (_url, destination) => destination as File);
  const url = "https://rubrica.example/patients/1/fhir";
  await expoPdfService.shareDownload({
    url,
    token: "token",
    fileName: "record.json",
    mimeType: "application/json",
  });
  expect(downloadFileAsync).toHaveBeenCalledWith(url, expect.any(File), {
    headers: { Authorization: "Bearer token" },
  });
  expect(getSharedFile().name).toBe("record.json");
});

test("deleteLocalFiles removes the shared files", async () => {
  await expoPdfService.sharePdf(SOURCE);
  await expoPdfService.deleteLocalFiles();
  expect(getSharedFile().exists).toBe(false);
});
