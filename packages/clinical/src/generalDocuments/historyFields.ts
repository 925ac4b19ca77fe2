import { MAX_LIST_LENGTH, type Language, type Localized } from "../common";
import { formatAllergies } from "../patients";
import type { DocumentContext } from "../printouts";
import { getBlankLeave, hasLeaveBlanks } from "./blanks";
import { listKindFields } from "./catalog";
import { createConditionValues, followsRecord, listTickedConditions } from "./conditionTicks";
import type { FieldValues, GeneralContent } from "./content";
import type { FieldOfType } from "./definition";
import { hasValue } from "./fieldValues";
import { listTickedMedicines } from "./medicineTicks";
import { VALUE_FIELD_PREFIX } from "./mergeFieldLabels";
import { listMergeFieldNames } from "./mergeFields";
import type { MergeContext } from "./mergeFieldValues";
import { listTypedTexts } from "./typedTexts";
import { createValueTick, listTickedValues } from "./valueTicks";

const ALLERGIES_LEFT_OUT: Localized = {
  en: "Not included in this letter.",
  "pt-BR": "Informação não incluída neste documento.",
};

export function findMedicinesField({ kind }: GeneralContent): FieldOfType<"medicines"> | undefined {
  return listKindFields(kind).find((field) => field.type === "medicines");
}

export function findConditionsField({
  kind,
}: GeneralContent): FieldOfType<"conditions"> | undefined {
  return listKindFields(kind).find((field) => field.type === "conditions");
}

/** The names of the merge fields in the texts of `content`, in lower case. */
export function listUsedMergeFields(content: GeneralContent): string[] {
  return listTypedTexts(content).flatMap(({ text }) => listMergeFieldNames(text));
}

/** True for a kind with a medicines field, and for any text that names the merge field. */
export function usesMedicines(content: GeneralContent): boolean {
  return (
    findMedicinesField(content) !== undefined ||
    listUsedMergeFields(content).includes("patient.medicines")
  );
}

/** True for a letter that lists medicines too, since a private condition has them confirmed. */
export function usesConditions(content: GeneralContent): boolean {
  return (
    findConditionsField(content) !== undefined ||
    usesMedicines(content) ||
    listUsedMergeFields(content).includes("patient.conditions")
  );
}

/** True once a value is ticked or merged. */
export function usesLatestValues(content: GeneralContent): boolean {
  return (
    hasValue(content.fields.latestValues) ||
    listUsedMergeFields(content).some((name) => name.startsWith(VALUE_FIELD_PREFIX))
  );
}

/** The fields of a document at issue. They name each condition and reading that it printed. */
export function pinHistoryTicks(
  content: GeneralContent,
  { conditions = [], latestValues = [] }: DocumentContext,
): FieldValues {
  const { fields } = content;
  const field = findConditionsField(content);
  const tickedConditions = field ? listTickedConditions(field, fields, conditions) : [];
  const valueTicks = listTickedValues(fields.latestValues, latestValues).map(createValueTick);
  return {
    ...fields,
    ...(tickedConditions.length > 0 && createConditionValues(tickedConditions, conditions)),
    ...(valueTicks.length > 0 && { latestValues: valueTicks.slice(0, MAX_LIST_LENGTH) }),
  };
}

/** The fields of a correction. Ticks that were not pinned at issue printed nothing, and gain nothing. */
export function createCorrectionFields(issuedContent: GeneralContent): FieldValues {
  const { fields } = issuedContent;
  const field = findConditionsField(issuedContent);
  return {
    ...fields,
    ...(field && followsRecord(field, fields) && createConditionValues([], [])),
    ...(fields.latestValues === true && { latestValues: [] }),
  };
}

/** For a draft that moves to another patient, whose conditions and values start afresh. */
export function removeRecordTicks(fields: FieldValues): FieldValues {
  const { conditions, privateConditions, untickedConditions, latestValues, ...otherFields } =
    fields;
  return otherFields;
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
  if (hasLeaveBlanks(content)) mergeContext.leave = getBlankLeave(content);
  for (const field of listKindFields(kind)) {
    if (field.type === "allergies") {
      mergeContext.areAllergiesOmitted = !areAllergiesTicked(field, fields);
    } else if (field.type === "conditions") {
      mergeContext.tickedConditions = listTickedConditions(field, fields, context.conditions ?? []);
    } else if (field.type === "medicines") {
      const ticked = listTickedMedicines(field, fields, context.medicines);
      mergeContext.medicines = ticked.map(({ medicine }) => medicine);
      mergeContext.areMedicinesOmitted = ticked.length === 0 && context.medicines.length > 0;
    }
  }
  return mergeContext;
}
