import type { Language } from "@rubrica/clinical/common";
import {
  getTaxIdKey,
  normalizeAllergies,
  patientFieldsSchema,
  type OptionalDeathDate,
  type PatientFields,
} from "@rubrica/clinical/patients";
import { combineNotes } from "../sync/patientChanges";
import { listPatientDetails, type PatientDetailLine } from "../sync/patientDetails";

export type Choice = "local" | "existing" | "both";
export type Choices = Partial<Record<PatientDetailLine["name"], Choice>>;

export type ComparedDetail = Pick<PatientDetailLine, "name" | "label"> & {
  localText: string;
  existingText: string;
  isDifferent: boolean;
  canKeepBoth: boolean;
  /** Undefined for a difference that only the user can decide. */
  choice: Choice | undefined;
};

/** A detail defaults to the choice that loses nothing, where there is one. */
export function comparePatients(
  local: PatientFields,
  existing: PatientFields,
  choices: Choices,
  language: Language,
): ComparedDetail[] {
  const existingDetails = listPatientDetails(existing, language);
  const hasSameTaxId = getTaxIdKey(local.taxId) === getTaxIdKey(existing.taxId);

  return listPatientDetails(local, language).map(({ name, label, text: localText }, index) => {
    const existingText = existingDetails[index]?.text ?? "";
    const isDifferent = name === "taxId" ? !hasSameTaxId : localText !== existingText;
    const canKeepBoth =
      name === "allergies"
        ? local.allergies.length > 0 && existing.allergies.length > 0
        : name === "notes" && localText !== "" && existingText !== "";

    function getDefaultChoice(): Choice | undefined {
      if (!isDifferent || localText === "") return "existing";
      if (existingText === "") return "local";
      return canKeepBoth ? "both" : undefined;
    }

    const choice = choices[name] ?? getDefaultChoice();
    return { name, label, localText, existingText, isDifferent, canKeepBoth, choice };
  });
}

/** The existing record's fields once the choices in `details` are applied. Only a death keeps it archived. */
export function applyChoices(
  local: PatientFields,
  existing: PatientFields & OptionalDeathDate,
  details: ComparedDetail[],
): PatientFields {
  const both = {
    ...existing,
    ...normalizeAllergies({ ...existing, allergies: [...existing.allergies, ...local.allergies] }),
    notes: combineNotes(existing.notes ?? "", local.notes ?? ""),
  };
  const sources = { local, existing, both };
  const fields = { ...patientFieldsSchema.parse(existing), archived: Boolean(existing.deathDate) };
  for (const { name, choice = "existing" } of details) {
    Object.assign(fields, { [name]: sources[choice][name] });
    if (name === "allergies") fields.noKnownAllergies = sources[choice].noKnownAllergies;
    if (name === "guardianName") fields.guardianRelationship = sources[choice].guardianRelationship;
  }
  return fields;
}
