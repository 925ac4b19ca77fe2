import { foldText, joinParts } from "@rubrica/clinical/common";
import {
  normalizeAllergies,
  patientFieldsSchema,
  type AllergyRecord,
  type PatientFields,
} from "@rubrica/clinical/patients";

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

/** Both texts, unless one already holds the other. */
export function mergeNotes(latestNotes: string, editedNotes: string): string {
  if (latestNotes.includes(editedNotes)) return latestNotes;
  return editedNotes.includes(latestNotes)
    ? editedNotes
    : joinParts([latestNotes, editedNotes], "\n\n");
}

function includesTag(tags: string[], tag: string): boolean {
  return tags.map(foldText).includes(foldText(tag));
}

/** True for "penicillin" and "Penicillin (anaphylaxis)", in either order. */
function isRewording(firstTag: string, secondTag: string): boolean {
  const [first, second] = [foldText(firstTag), foldText(secondTag)];
  return first.includes(second) || second.includes(first);
}

function mergeAllergies(
  base: AllergyRecord,
  edited: AllergyRecord,
  latest: AllergyRecord,
  reenteredTags: string[],
): { record: AllergyRecord; keptAllergies: string[] } {
  const removedTags = base.allergies.filter((tag) => !includesTag(edited.allergies, tag));
  const addedTags = edited.allergies.filter((tag) => !includesTag(base.allergies, tag));
  const unseenTags = latest.allergies.filter(
    (tag) => !includesTag(base.allergies, tag) || includesTag(reenteredTags, tag),
  );
  const remainingTags = latest.allergies.filter(
    (tag) => unseenTags.includes(tag) || !includesTag(removedTags, tag),
  );
  const changesNoneKnown = edited.noKnownAllergies !== base.noKnownAllergies;
  const statesNoneKnown = changesNoneKnown && edited.noKnownAllergies;
  return {
    record: normalizeAllergies({
      allergies: [...remainingTags, ...addedTags],
      noKnownAllergies: changesNoneKnown ? edited.noKnownAllergies : latest.noKnownAllergies,
    }),
    keptAllergies: unseenTags.filter(
      (tag) =>
        !includesTag(edited.allergies, tag) &&
        (statesNoneKnown || removedTags.some((removedTag) => isRewording(removedTag, tag))),
    ),
  };
}

type RebasedEdit = {
  changes: Partial<PatientFields>;
  /** Allergies that the edit denies, and that stay because another device recorded them since. */
  keptAllergies: string[];
};

/**
 * Three-way merge of a stale edit. It erases nothing that another device recorded since `base`.
 * `reenteredAllergies` count as recorded since then, although `base` lists them too.
 */
export function rebaseChanges(
  base: PatientFields,
  edited: PatientFields,
  latest: PatientFields,
  reenteredAllergies: string[] = [],
): RebasedEdit {
  const changes = getChangedFields(base, edited);
  if (changes.notes !== undefined && latest.notes && latest.notes !== base.notes) {
    changes.notes = mergeNotes(latest.notes, edited.notes ?? "");
  }
  if (!changes.allergies && changes.noKnownAllergies === undefined)
    return { changes, keptAllergies: [] };

  const { record, keptAllergies } = mergeAllergies(base, edited, latest, reenteredAllergies);
  return { changes: { ...changes, ...record }, keptAllergies };
}
