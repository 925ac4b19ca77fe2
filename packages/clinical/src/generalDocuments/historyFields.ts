import type { Language, Localized } from "../common";
import { formatAllergies } from "../patients";
import type { DocumentContext } from "../printouts";
import { listKindFields } from "./catalog";
import type { FieldValues, GeneralContent } from "./content";
import type { FieldOfType } from "./definition";
import { listTickedMedicines } from "./medicineTicks";
import type { MergeContext } from "./mergeFields";
import { listTypedTexts } from "./typedTexts";

const ALLERGIES_LEFT_OUT: Localized = {
  en: "Not included in this letter.",
  "pt-BR": "Informação não incluída neste documento.",
};

export function findMedicinesField({ kind }: GeneralContent): FieldOfType<"medicines"> | undefined {
  return listKindFields(kind).find((field) => field.type === "medicines");
}

/** True for a kind with a medicines field, and for any text that names the merge field. */
export function usesMedicines(content: GeneralContent): boolean {
  return (
    findMedicinesField(content) !== undefined ||
    listTypedTexts(content).some(({ text }) => /patient\.medicines/i.test(text))
  );
}

export function areAllergiesTicked(field: FieldOfType<"allergies">, fields: FieldValues): boolean {
  return (fields.allergies ?? field.isTickedByDefault) === true;
}

export function formatTickedAllergies(
  field: FieldOfType<"allergies">,
  fields: FieldValues,
  { patient }: DocumentContext,
  language: Language,
): string {
  if (!areAllergiesTicked(field, fields))
    return field.isAlwaysPrinted ? ALLERGIES_LEFT_OUT[language] : "";
  const isRecorded = patient.allergies.length > 0 || patient.noKnownAllergies;
  return isRecorded || field.isAlwaysPrinted ? formatAllergies(patient, language) : "";
}

/** Applies the ticks to the merge fields, so that the whole letter gives one answer. */
export function createMergeContext(
  content: GeneralContent,
  context: DocumentContext,
): MergeContext {
  const { kind, fields } = content;
  const mergeContext: MergeContext = { ...context };
  for (const field of listKindFields(kind)) {
    if (field.type === "allergies") {
      mergeContext.areAllergiesOmitted = !areAllergiesTicked(field, fields);
    } else if (field.type === "medicines") {
      const ticked = listTickedMedicines(field, fields, context.medicines);
      mergeContext.medicines = ticked.map(({ medicine }) => medicine);
      mergeContext.areMedicinesOmitted = ticked.length === 0 && context.medicines.length > 0;
    }
  }
  return mergeContext;
}
