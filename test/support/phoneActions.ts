// What the app's screens do and show, for a simulated phone.
import { randomUUID } from "node:crypto";
import { createEmptyBody, type ClinicalDocument } from "@rubrica/clinical/documents";
import type { HistoryEntry, VisitInput } from "@rubrica/clinical/history";
import { patientFieldsSchema, type Patient, type PatientFields } from "@rubrica/clinical/patients";
import { baseApi } from "../../apps/mobile/src/store/baseApi";
import "../../apps/mobile/src/features/documents/api";
import "../../apps/mobile/src/features/history/api";
import "../../apps/mobile/src/store/historyQuery";
import {
  createVisitItem,
  openVisit,
  updateVisit,
} from "../../apps/mobile/src/features/history/visitThunks";
import {
  applyMergedPatients,
  mergePatients,
  undoMerge,
} from "../../apps/mobile/src/features/patientMerge/mergeThunks";
import {
  closeDraft,
  openDraft,
  selectOpenDraft,
  startDraft,
  updateDraft,
} from "../../apps/mobile/src/features/sync/draftThunks";
import { getOutboxKindDefinition } from "../../apps/mobile/src/features/sync/kinds";
import { listRowChanges, selectWritesSince } from "../../apps/mobile/src/features/sync/rowChanges";
import { saveNote, savePatient } from "../../apps/mobile/src/features/sync/saveRecords";
import { getLanguage } from "../../apps/mobile/src/i18n/language";
import { selectClosedItems } from "../../apps/mobile/src/store/outboxSelectors";
import { closeEditor } from "../../apps/mobile/src/store/outboxSlice";
import { mergeDatedRows } from "../../apps/mobile/src/utils/mergeRows";
import type { TestAccount } from "./apiClient";
import type { SimulatedPhone } from "./simulatedPhone";

export const EDITOR_KEY = "editor";

type NamedPatient = Pick<Patient, "id" | "name">;

function buildNoteValues({ id, name }: NamedPatient, text: string, noteId: string) {
  const note = { id: noteId, category: "visit" as const, date: "2025-03-10", text, teeth: [] };
  return { patientId: id, patientName: name, note };
}

/** Types a note, with any `otherParts` of a visit, and leaves the form without saving. */
export function typeNote(
  phone: SimulatedPhone,
  { id, name }: NamedPatient,
  text: string,
  otherParts: Partial<VisitInput> = {},
): void {
  const item = createVisitItem({ patientId: id, patientName: name }, { date: "2025-03-10" });
  phone.dispatch(openVisit(item, "note form"));
  phone.dispatch(updateVisit(item.id, { text, ...otherParts }));
  phone.dispatch(closeEditor("note form"));
}

export function writeNote(
  phone: SimulatedPhone,
  patient: NamedPatient,
  text: string,
  noteId: string = randomUUID(),
) {
  return phone.dispatch(saveNote(buildNoteValues(patient, text, noteId)));
}

export function editPatient(phone: SimulatedPhone, base: Patient, changes: Partial<PatientFields>) {
  const fields = patientFieldsSchema.parse({ ...base, ...changes });
  // A copy, because the store freezes what it holds, and tests reuse `base`.
  return phone.dispatch(savePatient(base.id, fields, { ...base }));
}

/** Appends `text` to the open draft. */
export function typeDraftText(phone: SimulatedPhone, text: string): void {
  phone.dispatch(
    updateDraft(EDITOR_KEY, ({ body }) => ({ body: { ...body, bodyText: body.bodyText + text } })),
  );
}

/** Returns the new draft's id. */
export function writeLetter(phone: SimulatedPhone, patient: NamedPatient, text: string): string {
  phone.dispatch(
    startDraft(EDITOR_KEY, {
      body: { ...createEmptyBody("other"), title: "Follow-up letter" },
      patientId: patient.id,
      patientName: patient.name,
      templateId: null,
      protocolId: null,
      replacesId: null,
    }),
  );
  typeDraftText(phone, text);
  const { id } = selectOpenDraft(phone.getState(), EDITOR_KEY)!;
  phone.dispatch(closeDraft(EDITOR_KEY));
  return id;
}

export function openEditor(phone: SimulatedPhone, draftId: string): Promise<void> {
  return phone.dispatch(openDraft(EDITOR_KEY, draftId, new AbortController().signal));
}

export async function appendToDraft(phone: SimulatedPhone, draftId: string, text: string) {
  await openEditor(phone, draftId);
  typeDraftText(phone, text);
  phone.dispatch(closeDraft(EDITOR_KEY));
}

/** Runs one of the app's queries or mutations. Resolves to RTK Query's result. */
export function callEndpoint(
  phone: SimulatedPhone,
  endpointName: string,
  argument?: unknown,
  { subscribe = false } = {},
) {
  const options = { subscribe, forceRefetch: true };
  return phone.dispatch(baseApi.endpoints[endpointName].initiate(argument, options));
}

export async function signTogether(
  phone: SimulatedPhone,
  { pin }: TestAccount,
  drafts: ClinicalDocument[],
): Promise<ClinicalDocument[]> {
  const ids = drafts.map(({ id }) => id);
  const { previews } = await callEndpoint(phone, "loadPreviews", ids).unwrap();
  const documents = ids.map((id, index) => ({ id, fingerprint: previews[index].fingerprint }));
  return (await callEndpoint(phone, "issueBatch", { documents, pin }).unwrap()).documents;
}

export function mergeOnPhone(
  phone: SimulatedPhone,
  { pin }: TestAccount,
  keptId: string,
  duplicateId: string,
): Promise<Patient> {
  const request = { keptId, duplicateId, pin, choices: {}, isSamePersonConfirmed: false };
  return phone.dispatch(mergePatients(request));
}

/** Undoes the patient's latest merge, if there is one. */
export async function undoMergeOnPhone(
  phone: SimulatedPhone,
  { pin }: TestAccount,
  patientId: string,
): Promise<void> {
  const [merge] = (await callEndpoint(phone, "listPatientMerges", patientId).unwrap()).items;
  if (merge) await phone.dispatch(undoMerge({ patientId, mergeId: merge.id }, { pin }));
}

/** Learns of other phones' merges, as the app does on returning to the foreground. */
export async function loadMerges(phone: SimulatedPhone): Promise<void> {
  const mergedPatients = await callEndpoint(phone, "listMergedPatients").unwrap();
  await phone.dispatch(applyMergedPatients(mergedPatients));
}

/** What the phone merges into a patient's list that was requested at `loadedAt`. */
export function listChangesSince(phone: SimulatedPhone, patientId: string, loadedAt: number) {
  const state = phone.getState();
  return listRowChanges(
    selectWritesSince(state, loadedAt),
    selectClosedItems(state),
    state.session.professional!.utcOffsetMinutes,
    "en",
  ).filter((change) => change.patientId === patientId);
}

/** The first page of a patient's timeline, as the phone shows it. */
export async function loadTimeline(phone: SimulatedPhone, patientId: string) {
  const { items, loadedAt } = (await callEndpoint(phone, "listHistory", { patientId })).data
    .pages[0];
  return mergeDatedRows<HistoryEntry>(items, listChangesSince(phone, patientId, loadedAt));
}

/** The title and text of each item in the outbox, oldest first. */
export function listWaitingItems(phone: SimulatedPhone) {
  return selectClosedItems(phone.getState()).map((item) => ({
    item,
    ...getOutboxKindDefinition(item.kind).describeItem(item, getLanguage()),
  }));
}
