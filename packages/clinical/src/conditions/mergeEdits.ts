import { listChangedFieldNames, pickConditionFields, type ConditionFields } from "./condition";

type FieldName = keyof ConditionFields;

/** They change as one, so that a merge never puts one phone's code under the other's name. */
const DIAGNOSIS_FIELD_NAMES: FieldName[] = ["name", "kind", "icdCode"];

type ConditionMerge = {
  fields: ConditionFields;
  /** True when `fields` lack a change that `edited` made. */
  hasConflict: boolean;
};

/**
 * Applies the changes from `base` to `edited` onto `latest`, which another device saved meanwhile.
 * Where both changed a field, `latest` stays. A merge never lifts the privacy of `latest`.
 */
export function mergeConditionEdits(
  base: ConditionFields,
  edited: ConditionFields,
  latest: ConditionFields,
): ConditionMerge {
  const editedNames = listChangedFieldNames(base, edited);
  const storedNames = listChangedFieldNames(base, latest);

  function chooseSource(names: FieldName[]): ConditionFields {
    const isEdited = names.some((name) => editedNames.includes(name));
    return isEdited && !names.some((name) => storedNames.includes(name)) ? edited : latest;
  }

  const diagnosisSource = chooseSource(DIAGNOSIS_FIELD_NAMES);
  const wasMarkedPrivate = edited.isPrivate && !base.isPrivate;
  const fields = {
    ...pickConditionFields(diagnosisSource),
    since: chooseSource(["since"]).since,
    status: chooseSource(["status"]).status,
    // The other device lifted the privacy of the name that it saw, and of no other.
    isPrivate: latest.isPrivate || wasMarkedPrivate || diagnosisSource.isPrivate,
  };
  return { fields, hasConflict: editedNames.some((name) => fields[name] !== edited[name]) };
}
