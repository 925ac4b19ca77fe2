import { formatToothName } from "@rubrica/clinical/dentistry";
import { isEnteredInError, type NoteHistoryEntry } from "@rubrica/clinical/history";
import { createReference, type BundleContext, type IdentifiedResource } from "./elements";

/** One for a done row of a treatment plan. A typed note is prose, which names no procedure. */
export function toProcedureResources(
  note: NoteHistoryEntry,
  { patient, practitioner, language }: BundleContext,
): IdentifiedResource[] {
  if (!note.planRow || isEnteredInError(note)) return [];
  return [
    {
      resourceType: "Procedure",
      id: `${note.id}-procedure`,
      status: "completed",
      code: { text: note.summary },
      subject: patient,
      performedDateTime: note.date,
      recorder: practitioner,
      bodySite: note.teeth.map((tooth) => ({
        text: `${formatToothName(tooth, language)} (FDI ${tooth})`,
      })),
      report: [createReference("DocumentReference", note.id)],
      note: note.amendments.map(({ date, text }) => ({ time: date, text })),
    },
  ];
}
