import type { PendingAttachment } from "@rubrica/clinical/attachments";
import type { CalendarDate } from "@rubrica/clinical/common";
import { EMPTY_CONDITION_INPUT } from "@rubrica/clinical/conditions";
import {
  createNoteSchema,
  getFilledParts,
  isEmptyVisit,
  type VisitInput,
} from "@rubrica/clinical/history";
import { randomUUID } from "expo-crypto";
import type { AppThunk } from "../../store/createStore";
import { createItem, type OutboxItem, type PatientReference } from "../../store/outboxItems";
import { putItem, removeItem } from "../../store/outboxSlice";
import { writeItem } from "../../store/writeItem";
import { saveCondition } from "../conditions/saveCondition";
import { saveNote, saveValues, type SaveOutcome } from "../sync/saveRecords";

export type VisitItem = OutboxItem<"visit">;

/** An empty visit is stored nowhere. */
export function createVisitItem(
  { patientId, patientName }: PatientReference,
  fields: Partial<VisitInput> & { date: CalendarDate },
): VisitItem {
  const visit: VisitInput = {
    noteId: randomUUID(),
    category: "visit",
    text: "",
    teeth: [],
    valuesId: randomUUID(),
    values: [],
    conditionId: randomUUID(),
    condition: EMPTY_CONDITION_INPUT,
    files: [],
    ...fields,
  };
  const item = createItem("visit", randomUUID(), { patientId, patientName, visit });
  return { ...item, isHeld: true, isDirty: !isEmptyVisit(visit) };
}

/** A held or refused note keeps its id in the visit that replaces it. */
export function toVisitItem(item: OutboxItem<"visit" | "note">): VisitItem {
  if (item.kind === "visit") return item;
  return createVisitItem(item.content, { ...item.content.note, noteId: item.id });
}

export function openVisit(item: VisitItem, editorKey: string): AppThunk<void> {
  return (dispatch, getState) => {
    const { items } = getState().outbox;
    dispatch(putItem({ ...(items[item.id] ?? item), editorKeys: [editorKey] }));
    const replacedNote = items[item.content.visit.noteId];
    if (replacedNote?.isHeld || replacedNote?.rejection) dispatch(removeItem(replacedNote.id));
  };
}

export function updateVisit(itemId: string, changes: Partial<VisitInput>): AppThunk<void> {
  return (dispatch, getState) => {
    const item = getState().outbox.items[itemId];
    if (item?.kind !== "visit") return;
    const visit = { ...item.content.visit, ...changes };
    const changedItem = { ...item, content: { ...item.content, visit } };
    if (!isEmptyVisit(visit)) dispatch(writeItem(changedItem));
    else if (item.editorKeys.length > 0) dispatch(putItem({ ...changedItem, isDirty: false }));
    else dispatch(removeItem(itemId));
  };
}

export function updateVisitFiles(
  itemId: string,
  update: (files: PendingAttachment[]) => PendingAttachment[],
): AppThunk<void> {
  return (dispatch, getState) => {
    const item = getState().outbox.items[itemId];
    if (item?.kind === "visit")
      dispatch(updateVisit(itemId, { files: update(item.content.visit.files) }));
  };
}

/** `changes` take the part out of its visit. `fieldNames` are what its record was made from. */
type SavedPart = { fieldNames: (keyof VisitInput)[]; changes: Partial<VisitInput> };

/** The form can be left, reopened and edited during a slow save. A part that was edited stays. */
function removeSavedParts(
  itemId: string,
  savedVisit: VisitInput,
  parts: SavedPart[],
): AppThunk<void> {
  return (dispatch, getState) => {
    const item = getState().outbox.items[itemId];
    if (item?.kind !== "visit") return;
    for (const { fieldNames, changes } of parts) {
      const isUnchanged = fieldNames.every((name) => item.content.visit[name] === savedVisit[name]);
      if (isUnchanged) dispatch(updateVisit(itemId, changes));
    }
  };
}

/**
 * Saves the condition, values and text of a valid visit, and resolves to the outcome of each. Saved
 * parts leave the visit, also when a later one is refused. Its files stay.
 */
export function saveVisitRecords(
  { id, content: { visit, ...patient } }: VisitItem,
  date: CalendarDate,
): AppThunk<Promise<SaveOutcome[]>> {
  return async (dispatch, getState) => {
    const { hasCondition, hasValues, hasText } = getFilledParts(visit);
    const { token } = getState().session;
    // After a sign-out the outbox may be another account's. The stored visit keeps the rest.
    const isSameSession = (): boolean => getState().session.token === token;
    const outcomes: SaveOutcome[] = [];
    const savedParts: SavedPart[] = [];
    try {
      if (hasCondition) {
        const condition = { ...patient, id: visit.conditionId, input: visit.condition, date };
        outcomes.push(await dispatch(saveCondition(condition)));
        const changes = { conditionId: randomUUID(), condition: EMPTY_CONDITION_INPUT };
        savedParts.push({ fieldNames: ["condition"], changes });
      }
      if (hasValues && isSameSession()) {
        const content = { ...patient, date, values: visit.values, answersId: visit.answersId };
        outcomes.push(await dispatch(saveValues(visit.valuesId, content)));
        const changes = { valuesId: randomUUID(), values: [] };
        savedParts.push({ fieldNames: ["values", "date"], changes });
      }
      if (hasText && isSameSession()) {
        const note = createNoteSchema.parse({ ...visit, id: visit.noteId });
        outcomes.push(await dispatch(saveNote({ ...patient, note })));
        const changes = { noteId: randomUUID(), text: "" };
        savedParts.push({ fieldNames: ["text", "category", "teeth", "date"], changes });
      }
    } finally {
      dispatch(removeSavedParts(id, visit, savedParts));
    }
    return outcomes;
  };
}
