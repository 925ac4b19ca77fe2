import { joinParts, type CalendarDate } from "../common";
import type { AllergyChange } from "../patients";
import type { AllergyHistoryEntry, MedicineHistoryEntry, NoteHistoryEntry } from "./entry";
import { NOTE_CATEGORY_LABELS, type CreateNoteRequest } from "./notes";

type AllergyEvent = AllergyChange & { type: "allergy" };

type MedicineEvent = Pick<
  MedicineHistoryEntry,
  "type" | "action" | "medicineName" | "courseId" | "period"
> & {
  /** Why the medicine was stopped, or how an outside medicine is taken. */
  summary: string;
};

/** A change to the record that the server adds to the timeline. */
export type HistoryEvent = AllergyEvent | MedicineEvent;

const MEDICINE_ACTION_LABELS: Record<MedicineEvent["action"], string> = {
  stopped: "Stopped",
  resumed: "Stop undone",
  reaction: "Reaction recorded",
  "reaction-removed": "Reaction removed",
  outside: "Prescribed elsewhere",
  removed: "Removed from medicines",
};

function describeAllergyChange(change: AllergyChange): { label: string; summary: string } {
  const added = change.added.join(", ");
  const removed = change.removed.join(", ");
  if (added && !removed) return { label: "Allergy added", summary: added };

  const summary = joinParts([
    added && `Added: ${added}`,
    removed && `Removed: ${removed}`,
    change.noKnownAllergies && "No known allergies",
  ]);
  return { label: "Allergies updated", summary: summary || "Set back to not recorded" };
}

export function buildEventEntry(
  id: string,
  date: CalendarDate,
  event: HistoryEvent,
): AllergyHistoryEntry | MedicineHistoryEntry {
  if (event.type === "allergy") return { ...event, id, date, ...describeAllergyChange(event) };
  const label = `${MEDICINE_ACTION_LABELS[event.action]}: ${event.medicineName}`;
  return { ...event, id, date, label };
}

export function buildNoteEntry(
  { text, ...note }: CreateNoteRequest,
  recordedDate: CalendarDate,
): NoteHistoryEntry {
  const { category, teeth } = note;
  const site = teeth.length > 0 && `${teeth.length === 1 ? "tooth" : "teeth"} ${teeth.join(", ")}`;
  const label = joinParts([NOTE_CATEGORY_LABELS[category], site], ": ");
  return { ...note, type: "note", label, summary: text, recordedDate, amendments: [] };
}
