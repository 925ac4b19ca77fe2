import { randomUUID } from "node:crypto";
import { MAX_FILE_BYTES } from "@rubrica/clinical/common";
import type { PatientImportReport } from "@rubrica/clinical/patientImport";
import { act, fireEvent, fireEventAsync, screen } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { Platform } from "react-native";
import { renderInApp } from "../../../../../test/native/renderInApp";
import type { HttpRequest, HttpResult } from "../../api/httpClient";
import { setOffline } from "../../store/connectivitySlice";
import { PatientImportScreen } from "./PatientImportScreen";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

const CSV_TEXT = "Name,Birth date,Sex";
const SERVER_TRANSFER_TIMEOUT_MS = 120_000;
const PICKER_DIRECTORY = new Directory(Paths.cache, "DocumentPicker");
const TEMPORARY_DIRECTORY = new Directory(Paths.document, "tmp");

const REPORT: PatientImportReport = {
  id: null,
  columns: [{ index: 0, heading: "Name", field: "name", samples: [] }],
  notices: [],
  question: null,
  newCount: 2,
  existingCount: 0,
  invalidCount: 0,
  newAllergyPatientCount: 0,
  rows: [],
};

const sendFile = jest.fn<Promise<HttpResult>, [HttpRequest]>();

/** As the library does: iOS leaves a temporary copy, and Android copies to the cache. */
function mockPickedFile(content: string | Uint8Array): void {
  jest.mocked(getDocumentAsync).mockImplementation(async () => {
    const directory = Platform.OS === "ios" ? TEMPORARY_DIRECTORY : PICKER_DIRECTORY;
    const file = new File(directory, `${randomUUID()}.csv`);
    file.create({ intermediates: true });
    file.write(content);
    return { canceled: false, assets: [{ uri: file.uri, name: "patients.csv", lastModified: 0 }] };
  });
}

function renderScreen(): ReturnType<typeof renderInApp> {
  return renderInApp(<PatientImportScreen />, {
    httpClient: async (request) =>
      request.method === "POST" ? sendFile(request) : { data: { items: [], nextCursor: null } },
  });
}

async function chooseFile(content: string | Uint8Array = CSV_TEXT): Promise<void> {
  mockPickedFile(content);
  await renderScreen();
  await fireEventAsync.press(screen.getByLabelText("Choose file"));
}

async function chooseColumnField(label: string): Promise<void> {
  await fireEventAsync.press(await screen.findByText("Name"));
  await fireEventAsync.press(screen.getByRole("radio", { name: label }));
}

/** Returns the function that answers the next request. */
function deferNextResponse(): (report: PatientImportReport) => Promise<void> {
  let resolveResponse: (result: HttpResult) => void;
  sendFile.mockReturnValueOnce(new Promise((resolve) => (resolveResponse = resolve)));
  return (data) => act(async () => resolveResponse({ data }));
}

beforeEach(() => {
  sendFile.mockReset().mockResolvedValue({ data: REPORT });
});

test("the picked file's bytes are checked in a dry run", async () => {
  await chooseFile();
  await screen.findByLabelText("Import 2 patients");

  const { body, params } = sendFile.mock.calls[0]![0];
  expect(new TextDecoder().decode(body as ArrayBuffer)).toBe(CSV_TEXT);
  expect(params).toMatchObject({ dryRun: true });
});

test("no copy of the file stays on the phone", async () => {
  await chooseFile();
  await screen.findByLabelText("Import 2 patients");

  const directories = [PICKER_DIRECTORY, TEMPORARY_DIRECTORY].filter(({ exists }) => exists);
  expect(directories.flatMap((directory) => directory.list())).toEqual([]);
});

test("a file over the limit is refused before it is sent", async () => {
  await chooseFile(new Uint8Array(MAX_FILE_BYTES + 1));

  expect(await screen.findByText(/over 10 MB/)).toBeTruthy();
  expect(sendFile).not.toHaveBeenCalled();
});

test("the import waits longer than the server allows a transfer", async () => {
  await chooseFile();
  await fireEventAsync.press(await screen.findByLabelText("Import 2 patients"));

  expect(sendFile.mock.calls[1]?.[0].timeoutMs).toBeGreaterThan(SERVER_TRANSFER_TIMEOUT_MS);
});

test("a double tap sends one import", async () => {
  await chooseFile();
  const button = await screen.findByLabelText("Import 2 patients");

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(sendFile.mock.calls.filter(([{ params }]) => !params?.dryRun)).toHaveLength(1);
});

test("the sheet's notices are shown before the import", async () => {
  const notice = "Only the sheet “Active” is read, not “Former”.";
  sendFile.mockResolvedValue({ data: { ...REPORT, notices: [notice] } });
  await chooseFile();

  expect(await screen.findByText(notice)).toBeTruthy();
});

test("a dry run that answers after a later change of column is ignored", async () => {
  await chooseFile();
  const answerStaleRequest = deferNextResponse();
  await chooseColumnField("Notes");
  await chooseColumnField("Guardian");
  await screen.findByLabelText("Import 2 patients");

  await answerStaleRequest({ ...REPORT, newCount: 9 });

  expect(screen.getByLabelText("Import 2 patients")).toBeTruthy();
});

test("a failed import offers no retry with a column that awaits its dry run", async () => {
  await chooseFile();
  const button = await screen.findByLabelText("Import 2 patients");
  sendFile.mockResolvedValueOnce({ error: { status: 503, code: "busy", message: "Busy" } });
  await fireEventAsync.press(button);
  await screen.findByLabelText("Retry");
  deferNextResponse();

  await chooseColumnField("Notes");

  expect(screen.queryByLabelText("Retry")).toBeNull();
});

test("offline, the screen says that importing needs a connection", async () => {
  const { store } = await renderScreen();

  await act(async () => store.dispatch(setOffline(true)));

  expect(screen.getByText("Importing needs a connection.")).toBeTruthy();
});
