import { z } from "zod";
import { joinParts } from "../common";
import { getTaxIdKey, normalizeAllergies, type PatientFields } from "../patients";

/** What the professional chooses between. `guardian` is the name with its relationship. */
export const mergeFieldNameSchema = z.enum([
  "name",
  "socialName",
  "birthDate",
  "sex",
  "taxId",
  "email",
  "phone",
  "guardian",
  "notes",
]);
export type MergeFieldName = z.infer<typeof mergeFieldNameSchema>;

/** One of the two records of a merge. */
export const mergeSideSchema = z.enum(["kept", "duplicate"]);
export type MergeSide = z.infer<typeof mergeSideSchema>;

/** A field that is left out takes its value from `getDefaultChoices`. */
export const mergeChoicesSchema = z
  .strictObject({
    name: mergeSideSchema,
    socialName: mergeSideSchema,
    birthDate: mergeSideSchema,
    sex: mergeSideSchema,
    taxId: mergeSideSchema,
    email: mergeSideSchema,
    phone: mergeSideSchema,
    guardian: mergeSideSchema,
    notes: z.enum([...mergeSideSchema.options, "both"]),
  } satisfies Record<MergeFieldName, z.ZodType>)
  .partial();
export type MergeChoices = z.infer<typeof mergeChoicesSchema>;

export type MergedPair<Value = PatientFields> = Record<MergeSide, Value>;

/** The properties of `patient` that make up the field. */
export function pickField(patient: PatientFields, name: MergeFieldName): Partial<PatientFields> {
  if (name !== "guardian") return { [name]: patient[name] };
  return { guardianName: patient.guardianName, guardianRelationship: patient.guardianRelationship };
}

/** Equal for two spellings of one tax ID. Empty for a field without a value. */
export function getFieldKey(patient: PatientFields, name: MergeFieldName): string {
  if (name === "taxId") return getTaxIdKey(patient.taxId) ?? patient.taxId ?? "";
  if (name !== "guardian") return patient[name] ?? "";
  return joinParts([patient.guardianName, patient.guardianRelationship], "\n");
}

export function listDifferingFields({ kept, duplicate }: MergedPair): MergeFieldName[] {
  return mergeFieldNameSchema.options.filter(
    (name) => getFieldKey(kept, name) !== getFieldKey(duplicate, name),
  );
}

function hasBothValues({ kept, duplicate }: MergedPair, name: MergeFieldName): boolean {
  return getFieldKey(kept, name) !== "" && getFieldKey(duplicate, name) !== "";
}

/** The differences that suggest two people, and so take a second confirmation. */
export function listIdentityConflicts(pair: MergedPair): ("birthDate" | "taxId")[] {
  const differingFields = listDifferingFields(pair);
  return (["birthDate", "taxId"] as const).filter(
    (name) => differingFields.includes(name) && hasBothValues(pair, name),
  );
}

/** For each differing field: the kept record's value unless it has none, and both records' notes. */
export function getDefaultChoices(pair: MergedPair): MergeChoices {
  const choices: MergeChoices = {};
  for (const name of listDifferingFields(pair)) {
    choices[name] = getFieldKey(pair.kept, name) === "" ? "duplicate" : "kept";
  }
  if (choices.notes && hasBothValues(pair, "notes")) choices.notes = "both";
  return choices;
}

/** Allergies are never a choice. The result is archived only if both records are. */
export function combinePatientFields(pair: MergedPair, choices: MergeChoices): PatientFields {
  const { kept, duplicate } = pair;
  const defaultChoices = getDefaultChoices(pair);
  const fields = {
    ...kept,
    ...normalizeAllergies({
      allergies: [...kept.allergies, ...duplicate.allergies],
      noKnownAllergies: kept.noKnownAllergies || duplicate.noKnownAllergies,
    }),
    archived: kept.archived && duplicate.archived,
  };
  for (const name of listDifferingFields(pair)) {
    const choice = choices[name] ?? defaultChoices[name];
    if (choice === "duplicate") Object.assign(fields, pickField(duplicate, name));
    if (choice === "both") fields.notes = joinParts([kept.notes, duplicate.notes], "\n\n");
  }
  return fields;
}
