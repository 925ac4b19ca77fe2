import { act, fireEventAsync, screen } from "@testing-library/react-native";
import { useKeepAwake } from "expo-keep-awake";
import { renderInApp } from "../../../../../../test/native/renderInApp";
import { expoFileService, type FileService, type LocalFile } from "../../../services/fileService";
import { setOffline } from "../../../store/connectivitySlice";
import { ArchiveActions } from "./ArchiveActions";

jest.mock("expo-keep-awake", () => ({ useKeepAwake: jest.fn() }));

const FILE: LocalFile = { uri: "file:///a.zip", fileName: "a.zip", mimeType: "application/zip" };

const downloadFile = jest.fn<Promise<LocalFile>, Parameters<FileService["downloadFile"]>>();
const shareFile = jest.fn<Promise<void>, [LocalFile]>();

function renderActions() {
  const files = { ...expoFileService, downloadFile, shareFile };
  return renderInApp(<ArchiveActions />, { services: { files } });
}

function pressButton(name: string) {
  return fireEventAsync.press(screen.getByRole("button", { name }));
}

async function startDownload() {
  await renderActions();
  await pressButton("Download");
  return downloadFile.mock.lastCall![0];
}

beforeEach(() => {
  jest.clearAllMocks();
  downloadFile.mockReturnValue(new Promise(() => {}));
});

test.each([
  [12_340_000, "12.4 MB so far"],
  [1_200_000_000, "1.2 GB so far"],
])("%i bytes show as %s", async (byteCount, expectedText) => {
  const { onProgress } = await startDownload();

  act(() => onProgress!(byteCount));

  expect(screen.getByText(expectedText)).toBeVisible();
});

test("the screen stays awake only during a download", async () => {
  await renderActions();
  expect(useKeepAwake).not.toHaveBeenCalled();

  await pressButton("Download");

  expect(useKeepAwake).toHaveBeenCalled();
});

test("Cancel aborts the download and ignores its later progress", async () => {
  const { signal, onProgress } = await startDownload();

  await pressButton("Cancel");
  act(() => onProgress!(1));

  expect(signal!.aborted).toBe(true);
  expect(screen.getByRole("button", { name: "Download" })).toBeVisible();
});

test("leaving the screen aborts the download", async () => {
  const { signal } = await startDownload();

  await screen.unmountAsync();

  expect(signal!.aborted).toBe(true);
});

test("the share sheet waits for a tap", async () => {
  downloadFile.mockResolvedValue(FILE);

  await startDownload();

  expect(screen.getByText("Ready to save")).toBeVisible();
  expect(shareFile).not.toHaveBeenCalled();
});

test("one download can be shared twice", async () => {
  downloadFile.mockResolvedValue(FILE);
  await startDownload();

  await pressButton("Save or share");
  await pressButton("Save or share");

  expect(shareFile.mock.calls).toEqual([[FILE], [FILE]]);
  expect(downloadFile).toHaveBeenCalledTimes(1);
});

test("offline, Download is disabled", async () => {
  const { store } = await renderActions();

  act(() => void store.dispatch(setOffline(true)));

  expect(screen.getByRole("button", { name: "Download" })).toBeDisabled();
});
