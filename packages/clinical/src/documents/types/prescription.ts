import {
  countDaysBetween,
  joinParts,
  type CalendarDate,
  type LocalizedFieldErrors,
  type Localized,
} from "../../common";
import { DOCUMENT_TYPE_LABELS } from "../body";
import { getIngredientKey } from "../ingredientKey";
import { isSingleDose } from "../itemFrequency";
import { formatStepsName } from "../itemNames";
import type { PrescriptionItem } from "../items";
import { groupSteps, MAX_START_DELAY_DAYS } from "../itemSchedule";
import { MAX_DURATION_DAYS, MAX_PRESCRIPTION_ITEM_COUNT } from "../limits";
import { findMergeFieldErrors, validateItems } from "./itemValidation";
import { buildMedicinesBlock } from "./prescriptionBlocks";
import type { OriginalDocument, TypeDefinition } from "./typeDefinition";

const TITLES: Localized<string> = { en: "Prescription", "pt-BR": "Receituário" };

function validateDosage({ dose, frequency }: PrescriptionItem): LocalizedFieldErrors {
  const errors: LocalizedFieldErrors = {};
  if (!dose.trim()) errors.dose = "Enter the dose.";
  if (!frequency.trim()) errors.frequency = "Enter the frequency.";
  return errors;
}

function validateItem(item: PrescriptionItem): LocalizedFieldErrors {
  const { drugName, durationDays } = item;
  const errors = findMergeFieldErrors(item);
  if (!drugName.trim()) errors.drugName = "Enter the drug name.";
  if (durationDays !== null && !(durationDays >= 1 && durationDays <= MAX_DURATION_DAYS)) {
    errors.durationDays = `Enter 1 to ${MAX_DURATION_DAYS} days, or leave this empty.`;
  }
  const startDelayDays = item.startDelayDays ?? 0;
  if (startDelayDays < 0 || startDelayDays > MAX_START_DELAY_DAYS) {
    errors.startDelayDays = "Choose a start within a year.";
  }
  return errors;
}

function validateStep(
  item: PrescriptionItem,
  previousItem: PrescriptionItem | undefined,
  nextItem: PrescriptionItem | undefined,
): LocalizedFieldErrors {
  const errors: LocalizedFieldErrors = {};
  if (item.followsPrevious) {
    if (!previousItem || getIngredientKey(previousItem) !== getIngredientKey(item)) {
      errors.followsPrevious = "A step must come right after another step of the same medicine.";
    } else if (item.startDate || item.startDelayDays) {
      errors.startDate = "A step starts the day after the one before. Remove its start date.";
    }
  }
  if (nextItem?.followsPrevious) {
    if (item.continuousUse) errors.durationDays = "Only the last step can be continuous.";
    else if (item.durationDays === null && !isSingleDose(item)) {
      errors.durationDays = "Enter how many days this step lasts, so that the next one can follow.";
    }
  }
  return errors;
}

/** A correction may go back to its original's date, or keep a start date that the original had. */
function validateStartDate(
  { startDate }: PrescriptionItem,
  today: CalendarDate,
  original: OriginalDocument | null,
): LocalizedFieldErrors {
  if (!startDate || original?.prescriptionItems.some((item) => item.startDate === startDate)) {
    return {};
  }
  if (startDate < (original?.date ?? today)) {
    return { startDate: "This start date has passed. Choose today or a later day." };
  }
  const isTooLate = countDaysBetween(today, startDate) > MAX_START_DELAY_DAYS;
  return isTooLate ? { startDate: "Choose a start within a year." } : {};
}

export const prescriptionDefinition: TypeDefinition = {
  fieldNames: ["prescriptionItems"],

  validateTemplate({ prescriptionItems }) {
    const errors = validateItems("prescriptionItems", prescriptionItems, (item, index) => ({
      ...validateStep(item, prescriptionItems[index - 1], prescriptionItems[index + 1]),
      ...validateItem(item),
    }));
    if (prescriptionItems.length > MAX_PRESCRIPTION_ITEM_COUNT) {
      errors.prescriptionItems = `A prescription holds at most ${MAX_PRESCRIPTION_ITEM_COUNT} medicines.`;
    }
    return errors;
  },

  validateIssue({ prescriptionItems }, { today }, original) {
    if (prescriptionItems.length === 0) return { prescriptionItems: "Add at least one medicine." };
    return validateItems("prescriptionItems", prescriptionItems, (item) => ({
      ...validateDosage(item),
      ...validateStartDate(item, today, original),
    }));
  },

  build({ prescriptionItems }, { professional, today }) {
    const language = professional.documentLanguage;
    return {
      title: TITLES[language],
      blocks: [buildMedicinesBlock(prescriptionItems, language, today)],
    };
  },

  describe({ prescriptionItems }) {
    const texts = prescriptionItems.flatMap((item) => [
      item.drugName,
      item.strength,
      item.form,
      item.dose,
      item.frequency,
      item.route,
      item.instructions,
    ]);
    return {
      label: DOCUMENT_TYPE_LABELS.prescription,
      summary: joinParts(groupSteps(prescriptionItems).map(formatStepsName), ", "),
      searchText: joinParts(texts, " "),
    };
  },
};
