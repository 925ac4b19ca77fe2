import { foldText, joinParts } from "@rubrica/clinical/common";
import {
  normalizeAllergies,
  patientFieldsSchema,
  type AllergyRecord,
  type OptionalDeathDate,
  type PatientFields,
} from "@rubrica/clinical/patients";

const FIELD_NAMES = patientFieldsSchema.keyof().options;
/** These cannot hold the values of two devices. */
const SCALAR_FIELD_NAMES = [
  "name",
  "socialName",
  "birthDate",
  "sex",
  "taxId",
  "email",
  "phone",
] as const;
const GUARDIAN_FIELD_NAMES = ["guardianName", "guardianRelationship"] as const;

export function getChangedFields(
  base: PatientFields,
  edited: PatientFields,
): Partial<PatientFields> {
  const changedNames = FIELD_NAMES.filter(
    (name) => JSON.stringify(edited[name]) !== JSON.stringify(base[name]),
  );
  return Object.fromEntries(changedNames.map((name) => [name, edited[name]]));
}

/** Compares whole lines, because "not pregnant" does not state "pregnant". */
function includesLines(text: string, lines: string): boolean {
  return `\n${text}\n`.includes(`\n${lines}\n`);
}

/** Both texts, unless one already holds the other's lines. */
export function combineNotes(firstNotes: string, secondNotes: string): string {
  if (includesLines(firstNotes, secondNotes)) return firstNotes;
  if (includesLines(secondNotes, firstNotes)) return secondNotes;
  return joinParts([firstNotes, secondNotes], "\n\n");
}

/** Adds the lines that the edit appended. Any other edit is added whole, to keep its meaning. */
function mergeNotes(baseNotes: string, editedNotes: string, latestNotes: string): string {
  const isAppended = editedNotes.startsWith(`${baseNotes}\n`);
  const addedNotes = isAppended ? editedNotes.slice(baseNotes.length).trimStart() : editedNotes;
  return combineNotes(latestNotes, addedNotes);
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

export type MergeConflicts = {
  /** Allergies that the edit denies, and that stay because another device recorded them since. */
  keptAllergies: string[];
  /** Fields to which another device gave a different value, which stays. */
  keptFieldNames: (keyof PatientFields)[];
  /** True when the notes hold another device's text as well as the edit's. */
  hasMergedNotes: boolean;
};

/**
 * Three-way merge of a stale edit. It erases nothing that another device recorded since `base`, so
 * a replay after a lost response finds the same conflicts.
 * `reenteredAllergies` count as recorded since then, although `base` lists them too.
 */
export function rebaseChanges(
  base: PatientFields,
  edited: PatientFields,
  latest: PatientFields & OptionalDeathDate,
  reenteredAllergies: string[] = [],
): MergeConflicts & { changes: Partial<PatientFields> } {
  const changes = getChangedFields(base, edited);
  // The server would refuse the whole edit for restoring a patient who has since died.
  if (latest.deathDate) delete changes.archived;

  function hasConflict(name: keyof PatientFields): boolean {
    return name in changes && ![null, base[name], edited[name]].includes(latest[name]);
  }

  const keptFieldNames: (keyof PatientFields)[] = SCALAR_FIELD_NAMES.filter(hasConflict);
  // These two merge as one, so that no guardian gets another person's relationship.
  if (GUARDIAN_FIELD_NAMES.some((name) => name in changes)) {
    const hasOtherGuardian =
      latest.guardianName !== edited.guardianName &&
      GUARDIAN_FIELD_NAMES.some((name) => latest[name] !== base[name]);
    if (latest.guardianName === null) {
      for (const name of GUARDIAN_FIELD_NAMES) changes[name] = edited[name];
    } else if (hasOtherGuardian || hasConflict("guardianRelationship")) {
      keptFieldNames.push(...GUARDIAN_FIELD_NAMES);
    }
  }
  for (const name of keptFieldNames) delete changes[name];

  const hasMergedNotes = hasConflict("notes");
  if (hasMergedNotes)
    changes.notes = mergeNotes(base.notes ?? "", edited.notes ?? "", latest.notes ?? "");

  if (!changes.allergies && changes.noKnownAllergies === undefined)
    return { changes, keptAllergies: [], keptFieldNames, hasMergedNotes };

  const { record, keptAllergies } = mergeAllergies(base, edited, latest, reenteredAllergies);
  return { changes: { ...changes, ...record }, keptAllergies, keptFieldNames, hasMergedNotes };
}
