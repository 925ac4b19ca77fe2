import { randomUUID } from "node:crypto";
import { MAX_FILE_BYTES } from "@rubrica/clinical/common";
import { act, fireEvent, fireEventAsync, screen } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { ImageManipulator, type ImageManipulatorContext } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { AppState, Linking, Platform } from "react-native";
import { renderInApp } from "../../../../../../test/native/renderInApp";
import { UNREACHABLE } from "../../../../../../test/support/appFakes";
import { buildPatient } from "../../../../../../test/support/people";
import type { HttpRequest, HttpResult } from "../../../api/httpClient";
import { setOffline } from "../../../store/connectivitySlice";
import { AppLockGate } from "../../lock/components/AppLockGate";
import { AttachmentForm } from "./AttachmentForm";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));
jest.mock("expo-image-picker", () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock("expo-screen-capture", () => ({ usePreventScreenCapture: jest.fn() }));

const imagePicker = jest.mocked(ImagePicker);
const resize = jest.fn();
const release = jest.fn();
const sendUpload = jest.fn<Promise<HttpResult>, [HttpRequest]>();

const TEMPORARY_DIRECTORY = new Directory(Paths.document, "tmp");

function writeFile(directory: Directory, content: string | Uint8Array) {
  const file = new File(directory, randomUUID());
  file.create({ intermediates: true });
  file.write(content);
  return file.uri;
}

function listFiles(directory: Directory): File[] {
  if (!directory.exists) return [];
  return directory.list().flatMap((item) => (item instanceof File ? item : listFiles(item)));
}

function mockPhotos({ count = 1, mimeType = "image/heic", width = 6048, height = 8064 } = {}) {
  const pickPhotos = async () => ({
    canceled: false as const,
    assets: Array.from({ length: count }, () => {
      const uri = writeFile(new Directory(Paths.cache, "ImagePicker"), "original");
      return { uri, width, height, mimeType };
    }),
  });
  imagePicker.launchCameraAsync.mockImplementation(pickPhotos);
  imagePicker.launchImageLibraryAsync.mockImplementation(pickPhotos);

  const saveAsync = async () => ({
    uri: writeFile(new Directory(Paths.cache, "ImageManipulator"), "scaled"),
  });
  const renderAsync = async () => ({ width, height, saveAsync, release });
  jest
    .mocked(ImageManipulator.manipulate)
    .mockReturnValue({ resize, renderAsync, release } as unknown as ImageManipulatorContext);
}

/** As the library does: iOS always leaves a temporary copy, and Android gives a content URI. */
function mockPdf(content: string | Uint8Array = "%PDF") {
  jest.mocked(getDocumentAsync).mockImplementation(async (options) => {
    const systemUri =
      Platform.OS === "ios" ? writeFile(TEMPORARY_DIRECTORY, content) : "content://documents/1";
    const uri = options?.copyToCacheDirectory
      ? writeFile(new Directory(Paths.cache, "DocumentPicker"), content)
      : systemUri;
    return { canceled: false, assets: [{ uri, name: "Blood_count.PDF", lastModified: 0 }] };
  });
}

function mockCameraAccess(granted: boolean) {
  imagePicker.requestCameraPermissionsAsync.mockResolvedValue({
    granted,
  } as ImagePicker.PermissionResponse);
}

function renderForm() {
  return renderInApp(
    <AppLockGate>
      <AttachmentForm patient={buildPatient()} initialTeeth={[]} onSaved={() => {}} />
    </AppLockGate>,
    { httpClient: sendUpload },
  );
}

async function pressButtons(...labels: string[]) {
  for (const label of labels) await fireEventAsync.press(screen.getByLabelText(label));
}

function listUploadedTexts() {
  return sendUpload.mock.calls.map(([{ body }]) => Buffer.from(body as ArrayBuffer).toString());
}

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = "active";
  mockCameraAccess(true);
  mockPhotos();
  mockPdf();
  sendUpload.mockResolvedValue({ data: { summary: "" } });
});

test("a HEIC photo is uploaded as its scaled JPEG", async () => {
  await renderForm();
  await pressButtons("Camera", "Save");
  expect(listUploadedTexts()).toEqual(["scaled"]);
});

test.each([
  [6048, 8064, [[{ height: 3000 }]]],
  [4032, 3024, [[{ width: 3000 }]]],
  [1600, 1200, []],
])("a photo of %i × %i pixels is resized with %j", async (width, height, expectedCalls) => {
  mockPhotos({ width, height });
  await renderForm();
  await pressButtons("Library");
  expect(resize.mock.calls).toEqual(expectedCalls);
});

test("scaling releases its context and both bitmaps", async () => {
  await renderForm();
  await pressButtons("Camera");
  expect(release).toHaveBeenCalledTimes(3);
});

test("a PNG is uploaded unchanged, with its transparency", async () => {
  mockPhotos({ mimeType: "image/png" });
  await renderForm();
  await pressButtons("Library", "Save");
  expect(listUploadedTexts()).toEqual(["original"]);
});

test("a PDF takes its title from its name", async () => {
  await renderForm();
  await pressButtons("PDF", "Save");
  expect(sendUpload.mock.lastCall?.[0].params?.title).toBe("Blood count");
});

test("a PDF over 10 MB is left out before any upload", async () => {
  mockPdf(new Uint8Array(MAX_FILE_BYTES + 1));
  await renderForm();
  await pressButtons("PDF");
  expect(screen.getByText("This PDF is over 10 MB")).toBeVisible();
  expect(listFiles(Paths.cache)).toEqual([]);
});

describe("no copy stays on the phone", () => {
  async function pickPhotoAndPdf() {
    const app = await renderForm();
    await pressButtons("Camera", "PDF");
    expect(listFiles(Paths.cache)).toHaveLength(2);
    return app;
  }

  function listCopies() {
    return [Paths.cache, TEMPORARY_DIRECTORY].flatMap(listFiles);
  }

  test("after the upload", async () => {
    await pickPhotoAndPdf();
    await pressButtons("Save");
    expect(listCopies()).toEqual([]);
  });

  test("after the files are removed", async () => {
    await pickPhotoAndPdf();
    await pressButtons("Remove file 2", "Remove file 1");
    expect(listCopies()).toEqual([]);
  });

  test("after the form is closed", async () => {
    await pickPhotoAndPdf();
    await screen.unmountAsync();
    expect(listCopies()).toEqual([]);
  });

  test("after the cleanup of a sign-out", async () => {
    const { services } = await pickPhotoAndPdf();
    await services.files.deleteLocalFiles();
    expect(listCopies()).toEqual([]);
  });
});

test("a refused camera leads to the phone's settings", async () => {
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  mockCameraAccess(false);
  await renderForm();
  await pressButtons("Camera", "Open settings");
  expect(imagePicker.launchCameraAsync).not.toHaveBeenCalled();
  expect(openSettings).toHaveBeenCalled();
});

test("offline, the form says so in place of opening the camera", async () => {
  const { store } = await renderForm();
  await act(async () => store.dispatch(setOffline(true)));
  expect(screen.getByText("Adding files needs a connection.")).toBeVisible();
  expect(screen.getByLabelText("Camera")).toBeDisabled();
});

test("an upload shows its progress", async () => {
  sendUpload.mockImplementation(({ onUploadProgress }) => {
    onUploadProgress?.(0.4);
    return new Promise(() => {});
  });
  await renderForm();
  await pressButtons("Camera");
  await act(async () => void fireEvent.press(screen.getByLabelText("Save")));
  expect(screen.getByLabelText("Sending file 1")).toHaveAccessibilityValue({ now: 40 });
});

test("Retry sends only the file that failed, under the same id", async () => {
  mockPhotos({ count: 2 });
  sendUpload.mockResolvedValueOnce({ data: { summary: "" } }).mockResolvedValueOnce(UNREACHABLE);
  await renderForm();
  await pressButtons("Library", "Save", "Retry");
  const [, failedUrl, ...retriedUrls] = sendUpload.mock.calls.map(([{ url }]) => url);
  expect(retriedUrls).toEqual([failedUrl]);
});

test("the saved files are still counted after a refused one is removed", async () => {
  mockPhotos({ count: 2 });
  sendUpload.mockResolvedValueOnce({ error: { status: 422, code: "invalid", message: "Damaged" } });
  await renderForm();
  await pressButtons("Library", "Save", "Remove file 1");
  expect(screen.getByText("1 file saved")).toBeVisible();
});

test("a photo reaches the form when the app locked while the camera was open", async () => {
  const getTime = jest.spyOn(Date, "now");
  function changeAppState(appState: "background" | "active", epochMs: number) {
    getTime.mockReturnValue(epochMs);
    for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls)
      listener(appState);
  }
  imagePicker.launchCameraAsync.mockImplementationOnce(() => {
    changeAppState("background", 0);
    changeAppState("active", 10 * 60_000);
    getTime.mockRestore();
    return imagePicker.launchCameraAsync();
  });
  await renderForm();
  await pressButtons("Camera");
  expect(
    screen.getByLabelText("Title of file 1", { includeHiddenElements: true }),
  ).not.toBeVisible();
});
