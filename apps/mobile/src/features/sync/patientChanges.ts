import { foldText, joinParts } from "@rubrica/clinical/common";
import { patientFieldsSchema, type PatientFields } from "@rubrica/clinical/patients";

const FIELD_NAMES = patientFieldsSchema.keyof().options;

export function getChangedFields(
  base: PatientFields,
  edited: PatientFields,
): Partial<PatientFields> {
  const changedNames = FIELD_NAMES.filter(
    (name) => JSON.stringify(edited[name]) !== JSON.stringify(base[name]),
  );
  return Object.fromEntries(changedNames.map((name) => [name, edited[name]]));
}

/** Three-way merge of a stale edit. It erases neither an allergy nor another device's notes. */
export function rebaseChanges(
  base: PatientFields,
  edited: PatientFields,
  latest: PatientFields,
): Partial<PatientFields> {
  const changes = getChangedFields(base, edited);

  if (changes.allergies || changes.noKnownAllergies !== undefined) {
    const knownTags = new Set([...base.allergies, ...latest.allergies].map(foldText));
    const addedTags = edited.allergies.filter((tag) => !knownTags.has(foldText(tag)));
    changes.allergies = [...latest.allergies, ...addedTags];
    changes.noKnownAllergies = changes.allergies.length === 0 && edited.noKnownAllergies;
  }

  if (changes.notes !== undefined && latest.notes && latest.notes !== base.notes) {
    changes.notes = mergeNotes(latest.notes, edited.notes ?? "");
  }
  return changes;
}

function mergeNotes(latestNotes: string, editedNotes: string): string {
  if (latestNotes.includes(editedNotes)) return latestNotes;
  return editedNotes.includes(latestNotes)
    ? editedNotes
    : joinParts([latestNotes, editedNotes], "\n\n");
}
