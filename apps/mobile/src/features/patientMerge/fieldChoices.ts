import type { Language } from "@rubrica/clinical/common";
import {
  combinePatientFields,
  mergeSideSchema,
  type MergeChoices,
  type MergeFieldName,
  type MergePreview,
} from "@rubrica/clinical/patientMerge";
import type { Patient } from "@rubrica/clinical/patients";
import { listPatientDetails, type PatientDetailLine } from "../sync/patientDetails";

export const BOTH_RECORDS = "both";

/** The id of the record whose value is chosen, or `BOTH_RECORDS`. It outlasts a change of sides. */
export type FieldChoices = Partial<Record<MergeFieldName, string>>;

export type ComparedField = {
  name: MergeFieldName | "allergies";
  label: string;
  /** In the order of the records. */
  texts: string[];
};

function toFieldName(name: PatientDetailLine["name"]): ComparedField["name"] {
  return name === "guardianName" ? "guardian" : name;
}

/** The fields that either record has, and always the allergies. */
export function listComparedFields(records: Patient[], language: Language): ComparedField[] {
  const detailLists = records.map((record) => listPatientDetails(record, language));
  return listPatientDetails({}, language)
    .map(({ name, label }, index) => ({
      name: toFieldName(name),
      label,
      texts: detailLists.map((details) => details[index]?.text ?? ""),
    }))
    .filter(({ name, texts }) => name === "allergies" || texts.some(Boolean));
}

/** Fills in the defaults. A contradiction in birth date or tax ID has none. */
export function addDefaultChoices(preview: MergePreview, choices: FieldChoices): FieldChoices {
  const result: FieldChoices = {};
  for (const name of preview.differingFields) {
    const side = preview.defaultChoices[name];
    const hasDefault = side && !preview.identityConflicts.some((conflict) => conflict === name);
    if (choices[name]) result[name] = choices[name];
    else if (hasDefault) result[name] = side === "both" ? BOTH_RECORDS : preview[side].id;
  }
  return result;
}

export function toMergeChoices(preview: MergePreview, choices: FieldChoices): MergeChoices {
  const entries = Object.entries(choices).map(([name, choice]) => [
    name,
    mergeSideSchema.options.find((side) => preview[side].id === choice) ?? "both",
  ]);
  return Object.fromEntries(entries);
}

/** The e-mail addresses and phones that the choices drop, whose links stop working. */
export function listDroppedContacts(
  preview: MergePreview,
  choices: FieldChoices,
  language: Language,
): string[] {
  const merged = combinePatientFields(preview, toMergeChoices(preview, choices));
  return [preview.kept, preview.duplicate].flatMap((record) =>
    listPatientDetails(record, language)
      .filter(({ name }) => (name === "email" || name === "phone") && record[name] !== merged[name])
      .flatMap(({ text }) => text || []),
  );
}
