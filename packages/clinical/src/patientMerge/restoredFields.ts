import { joinParts } from "../common";
import { findAllergyChange, normalizeAllergies, type PatientFields } from "../patients";
import {
  getFieldKey,
  mergeFieldNameSchema,
  pickField,
  type MergedPair,
  type MergeFieldName,
} from "./fields";

/** Both records before a merge, and the fields that the merge gave the kept one. */
export type MergeSnapshot<Fields = PatientFields> = MergedPair<Fields> & { merged: Fields };

/** The fields of the kept record, as it is now, that an undo leaves with their later edits. */
export function listEditedFields(
  { duplicate, merged }: MergeSnapshot,
  current: PatientFields,
): MergeFieldName[] {
  const taxIdKey = getFieldKey(current, "taxId");
  const hasDuplicateTaxId = taxIdKey !== "" && taxIdKey === getFieldKey(duplicate, "taxId");
  return mergeFieldNameSchema.options
    .filter((name) => getFieldKey(current, name) !== getFieldKey(merged, name))
    .filter((name) => !(name === "taxId" && hasDuplicateTaxId));
}

/** `notes` without each line that `otherNotes` has too. Blank lines between the others stay. */
function subtractLines(notes: string | null, otherNotes: string | null): string {
  const otherLines = new Set(otherNotes?.split("\n"));
  const lines = (notes ?? "").split("\n").filter((line) => line === "" || !otherLines.has(line));
  return lines.join("\n").trim();
}

/** `currentNotes` without the duplicate's lines, and with the kept record's that the merge dropped. */
function restoreNotes({ kept, merged }: MergeSnapshot, currentNotes: string | null): string | null {
  const remainingNotes = subtractLines(currentNotes, subtractLines(merged.notes, kept.notes));
  const droppedNotes = subtractLines(subtractLines(kept.notes, merged.notes), remainingNotes);
  return joinParts([droppedNotes, remainingNotes], "\n\n") || null;
}

/**
 * The kept record's fields after an undo. It regains an allergy of its own that was removed since
 * the merge, because the other person may be the one who denied it.
 */
export function restoreKeptFields<Fields extends PatientFields>(
  snapshot: MergeSnapshot,
  current: Fields,
): Fields {
  const { kept, merged } = snapshot;
  const editedFields = listEditedFields(snapshot, current);
  const isDeniedSince = current.noKnownAllergies && !merged.noKnownAllergies;
  const fields = {
    ...current,
    ...normalizeAllergies({
      allergies: [...kept.allergies, ...(findAllergyChange(merged, current)?.added ?? [])],
      noKnownAllergies: kept.noKnownAllergies || isDeniedSince,
    }),
    archived: current.archived === merged.archived ? kept.archived : current.archived,
  };
  for (const name of mergeFieldNameSchema.options) {
    if (!editedFields.includes(name)) Object.assign(fields, pickField(kept, name));
  }
  if (editedFields.includes("notes")) fields.notes = restoreNotes(snapshot, current.notes);
  return fields;
}
