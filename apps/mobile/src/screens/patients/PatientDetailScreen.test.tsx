import {
  buildEventEntry,
  buildNoteFacts,
  type DocumentHistoryEntry,
} from "@rubrica/clinical/history";
import type { Patient } from "@rubrica/clinical/patients";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { randomUUID } from "expo-crypto";
import { renderInApp } from "../../../../../test/native/renderInApp";
import { UNREACHABLE } from "../../../../../test/support/appFakes";
import { buildPatient, buildProfessional } from "../../../../../test/support/people";
import type { HttpClient } from "../../api/httpClient";
import { patientsApi } from "../../features/patients/api";
import { deletePatient } from "../../features/patients/deletePatient";
import { saveNote } from "../../features/sync/saveRecords";
import type { AppStore } from "../../store/createStore";
import { recordWrite } from "../../store/recentWritesSlice";
import type { MainScreenProps } from "../../types/navigation";
import { runAfterPaint } from "../../utils/runAfterPaint";
import { PatientDetailScreen } from "./PatientDetailScreen";

const ISSUED_LETTER: DocumentHistoryEntry = {
  id: randomUUID(),
  type: "other",
  kind: "referral",
  status: "issued",
  date: "2025-05-20",
  label: "Referral: Cardiology",
  summary: "Chest pain on effort",
  cancelReason: null,
};

function buildNote(date: string, text: string) {
  return { id: randomUUID(), category: "visit" as const, date, text, teeth: [] };
}

/** The API serves `entries` until `disconnect` is called. */
async function renderPatientScreen(entries: object[]) {
  const professional = buildProfessional();
  const patient = buildPatient({ professionalId: professional.id, allergies: ["penicillin"] });
  const overview = {
    patient,
    lastEntryDate: null,
    leaveDayCount: 8,
    hasIssuedDocuments: false,
    drafts: [],
  };
  const medicines = {
    today: "2027-01-01",
    current: [],
    unstated: [],
    past: [],
    upcoming: [],
    reactions: [],
    pastCount: 0,
  };
  const httpClient = jest.fn<ReturnType<HttpClient>, Parameters<HttpClient>>(async ({ url }) => ({
    data: url.endsWith("/history") ? { items: entries, nextCursor: null, overview } : medicines,
  }));

  const navigation = { addListener: () => () => {} };
  const props = { route: { params: { patientId: patient.id } }, navigation };
  const { store } = await renderInApp(
    <PatientDetailScreen {...(props as MainScreenProps<"PatientDetail">)} />,
    { httpClient, professional },
  );
  await screen.findByText("Leave in the last 60 days: 8 days");
  await act(() => new Promise<void>(runAfterPaint));
  return { store, patient, disconnect: () => httpClient.mockResolvedValue(UNREACHABLE) };
}

function addNote(store: AppStore, patient: Patient, date: string, text: string) {
  const content = { patientId: patient.id, patientName: patient.name, note: buildNote(date, text) };
  return act(() => store.dispatch(saveNote(content)));
}

function readRecentPatients(store: AppStore) {
  const request = patientsApi.endpoints.listRecentPatients.initiate(undefined, {
    subscribe: false,
  });
  return act(() => store.dispatch(request).unwrap());
}

test("the screen shows the allergies and the timeline", async () => {
  await renderPatientScreen([ISSUED_LETTER]);

  expect(screen.getByText("penicillin")).toBeOnTheScreen();
  expect(
    screen.getByRole("button", { name: /^Referral: Cardiology, 20 May 2025, Issued/ }),
  ).toBeOnTheScreen();
});

test("empty sections are left out", async () => {
  await renderPatientScreen([]);

  expect(screen.queryByText(/^(Conditions|Current medicines|Last visit)/)).not.toBeOnTheScreen();
  expect(screen.getByText("No history yet")).toBeOnTheScreen();
});

test("a note that is not synced yet is the last visit", async () => {
  const { store, patient, disconnect } = await renderPatientScreen([]);
  disconnect();

  await addNote(store, patient, "2025-06-01", "Home visit");

  expect(screen.getByLabelText("Last visit · 1 Jun 2025, Home visit")).toBeOnTheScreen();
});

test("a document that this phone has just issued is not a waiting draft", async () => {
  const { store, patient } = await renderPatientScreen([]);
  const row = { ...ISSUED_LETTER, patientId: patient.id, patientName: patient.name };

  await act(async () => store.dispatch(recordWrite({ id: row.id, patientId: patient.id, row })));

  expect(screen.getByRole("button", { name: /^Referral.*Issued/ })).toBeOnTheScreen();
  expect(screen.queryByText("1 draft")).not.toBeOnTheScreen();
});

test("an entry of a type that the app does not know shows its label beside the others", async () => {
  const laterEntry = { ...ISSUED_LETTER, id: randomUUID(), type: "vaccine", label: "Vaccine: BCG" };
  await renderPatientScreen([laterEntry, ISSUED_LETTER]);

  expect(screen.getByText("Vaccine: BCG")).toBeOnTheScreen();
  expect(screen.getByText("Referral: Cardiology")).toBeOnTheScreen();
});

test("offline, search covers cached entries and unsynced notes", async () => {
  const { id, date, ...note } = buildNote("2025-04-01", "Sore throat");
  const unrelatedNote = buildEventEntry(id, date, buildNoteFacts(note, date), "en");
  const { store, patient, disconnect } = await renderPatientScreen([ISSUED_LETTER, unrelatedNote]);
  disconnect();
  await addNote(store, patient, "2025-06-01", "Chest is clear");

  const searchField = screen.getByLabelText("Search history");
  fireEvent(searchField, "focus");
  fireEvent.changeText(searchField, "CHEST");

  await waitFor(() => expect(screen.queryByText("Sore throat")).not.toBeOnTheScreen());
  expect(screen.getAllByText(/^Chest/)).toHaveLength(2);
});

test("an opened patient is kept for offline search", async () => {
  const { store, patient } = await renderPatientScreen([]);

  expect(await readRecentPatients(store)).toEqual([patient]);
});

test("deleting a patient removes them from the outbox and from offline search", async () => {
  const { store, patient, disconnect } = await renderPatientScreen([]);
  const httpClient = disconnect();
  await addNote(store, patient, "2025-06-01", "Home visit");
  httpClient.mockResolvedValueOnce({ data: null });

  await act(() => store.dispatch(deletePatient(patient.id)));

  expect(store.getState().outbox.items).toEqual({});
  expect(await readRecentPatients(store)).toEqual([]);
});
