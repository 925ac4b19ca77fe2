import {
  countDaysBetween,
  createLocalized,
  joinParts,
  type CalendarDate,
  type LocalizedFieldErrors,
  type Localized,
} from "../../common";
import { DOCUMENT_TYPE_LABELS } from "../body";
import type { FactsOfType } from "../facts";
import { getIngredientKey } from "../ingredientKey";
import { isSingleDose } from "../itemFrequency";
import { formatStepsName } from "../itemNames";
import type { PrescriptionItem } from "../items";
import { groupSteps, MAX_START_DELAY_DAYS } from "../itemSchedule";
import { MAX_DURATION_DAYS, MAX_PRESCRIPTION_ITEM_COUNT } from "../limits";
import type { MedicineChange } from "../medicineChange";
import { findMergeFieldErrors, validateItems } from "./itemValidation";
import { buildMedicinesBlock } from "./prescriptionBlocks";
import type { OriginalDocument, TypeDefinition } from "./typeDefinition";

const TITLES: Localized<string> = { en: "Prescription", "pt-BR": "Receituário" };

const MESSAGES = {
  noItems: { en: "Add at least one medicine.", "pt-BR": "Adicione ao menos um medicamento." },
  tooManyItems: {
    en: `A prescription holds at most ${MAX_PRESCRIPTION_ITEM_COUNT} medicines.`,
    "pt-BR": `Uma receita comporta no máximo ${MAX_PRESCRIPTION_ITEM_COUNT} medicamentos.`,
  },
  missingDrugName: { en: "Enter the drug name.", "pt-BR": "Informe o nome do medicamento." },
  missingDose: { en: "Enter the dose.", "pt-BR": "Informe a dose." },
  missingFrequency: { en: "Enter the frequency.", "pt-BR": "Informe a frequência." },
  invalidDuration: {
    en: `Enter 1 to ${MAX_DURATION_DAYS} days, or leave this empty.`,
    "pt-BR": `Informe de 1 a ${MAX_DURATION_DAYS} dias ou deixe em branco.`,
  },
  startInPast: {
    en: "This start date has passed. Choose today or a later day.",
    "pt-BR": "Esta data de início já passou. Escolha hoje ou um dia posterior.",
  },
  startTooLate: {
    en: "Choose a start within a year.",
    "pt-BR": "Escolha um início em até um ano.",
  },
  misplacedStep: {
    en: "A step must come right after another step of the same medicine.",
    "pt-BR": "Uma etapa deve vir logo após outra do mesmo medicamento.",
  },
  stepWithStart: {
    en: "A step starts the day after the one before. Remove its start date.",
    "pt-BR": "Uma etapa começa no dia seguinte ao fim da anterior. Remova a data de início.",
  },
  continuousStep: {
    en: "Only the last step can be continuous.",
    "pt-BR": "Só a última etapa pode ser de uso contínuo.",
  },
  missingStepDuration: {
    en: "Enter how many days this step lasts, so that the next one can follow.",
    "pt-BR": "Informe quantos dias dura esta etapa, para que a próxima possa começar.",
  },
};

function validateDosage({ dose, frequency }: PrescriptionItem): LocalizedFieldErrors {
  const errors: LocalizedFieldErrors = {};
  if (!dose.trim()) errors.dose = MESSAGES.missingDose;
  if (!frequency.trim()) errors.frequency = MESSAGES.missingFrequency;
  return errors;
}

function validateItem(item: PrescriptionItem): LocalizedFieldErrors {
  const { drugName, durationDays } = item;
  const errors = findMergeFieldErrors(item);
  if (!drugName.trim()) errors.drugName = MESSAGES.missingDrugName;
  if (durationDays !== null && !(durationDays >= 1 && durationDays <= MAX_DURATION_DAYS)) {
    errors.durationDays = MESSAGES.invalidDuration;
  }
  const startDelayDays = item.startDelayDays ?? 0;
  if (startDelayDays < 0 || startDelayDays > MAX_START_DELAY_DAYS) {
    errors.startDelayDays = MESSAGES.startTooLate;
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
      errors.followsPrevious = MESSAGES.misplacedStep;
    } else if (item.startDate || item.startDelayDays) {
      errors.startDate = MESSAGES.stepWithStart;
    }
  }
  if (nextItem?.followsPrevious) {
    if (item.continuousUse) errors.durationDays = MESSAGES.continuousStep;
    else if (item.durationDays === null && !isSingleDose(item)) {
      errors.durationDays = MESSAGES.missingStepDuration;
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
    return { startDate: MESSAGES.startInPast };
  }
  const isTooLate = countDaysBetween(today, startDate) > MAX_START_DELAY_DAYS;
  return isTooLate ? { startDate: MESSAGES.startTooLate } : {};
}

function listMedicineNames(items: PrescriptionItem[]): string[] {
  return groupSteps(items).map(formatStepsName).filter(Boolean);
}

/** Names each medicine once, with what signing changed in its regimen. */
export function extractIssuedPrescriptionFacts(
  items: PrescriptionItem[],
  changes: Localized<MedicineChange[]>,
): FactsOfType<"prescription"> {
  const medicines = [...new Set(listMedicineNames(items))].map((name) => {
    const regimenChange = createLocalized((language) =>
      changes[language]
        .filter((change) => change.medicineName === name && change.regimenChange)
        .map((change) => change.regimenChange)
        .join("; "),
    );
    return regimenChange.en ? { name, regimenChange } : { name };
  });
  return { type: "prescription", medicines };
}

export const prescriptionDefinition: TypeDefinition<FactsOfType<"prescription">> = {
  fieldNames: ["prescriptionItems"],

  validateTemplate({ prescriptionItems }) {
    const errors = validateItems("prescriptionItems", prescriptionItems, (item, index) => ({
      ...validateStep(item, prescriptionItems[index - 1], prescriptionItems[index + 1]),
      ...validateItem(item),
    }));
    if (prescriptionItems.length > MAX_PRESCRIPTION_ITEM_COUNT) {
      errors.prescriptionItems = MESSAGES.tooManyItems;
    }
    return errors;
  },

  validateIssue({ prescriptionItems }, { today }, original) {
    if (prescriptionItems.length === 0) return { prescriptionItems: MESSAGES.noItems };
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

  extractFacts: ({ prescriptionItems }) => ({
    type: "prescription",
    medicines: listMedicineNames(prescriptionItems).map((name) => ({ name })),
  }),

  describe: ({ medicines }, language) => ({
    label: DOCUMENT_TYPE_LABELS.prescription[language],
    summary: medicines
      .map(({ name, regimenChange }) =>
        regimenChange ? `${name} (${regimenChange[language]})` : name,
      )
      .join(", "),
  }),

  buildSearchText({ prescriptionItems }) {
    const texts = prescriptionItems.flatMap((item) => [
      item.drugName,
      item.strength,
      item.form,
      item.dose,
      item.frequency,
      item.route,
      item.instructions,
    ]);
    return joinParts(texts, " ");
  },
};
