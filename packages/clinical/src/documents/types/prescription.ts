import { joinParts, type FieldErrors, type Language } from "../../common";
import { DOCUMENT_TYPE_LABELS } from "../body";
import type { PrescriptionItem } from "../items";
import { MAX_DURATION_DAYS, MAX_PRESCRIPTION_ITEM_COUNT } from "../limits";
import { formatDayCount } from "./formatDayCount";
import { findMergeFieldErrors, validateItems } from "./itemValidation";
import type { TypeDefinition } from "./typeDefinition";

const WORDING = {
  en: {
    title: "Prescription",
    route: "Route",
    quantity: "Quantity",
    duration: "For",
    continuousUse: "Continuous use",
    supply: "supply for",
  },
  "pt-BR": {
    title: "Receituário",
    route: "Via",
    quantity: "Quantidade",
    duration: "Por",
    continuousUse: "Uso contínuo",
    supply: "quantidade para",
  },
};

function validateDosage({ dose, frequency }: PrescriptionItem): FieldErrors {
  const errors: FieldErrors = {};
  if (!dose.trim()) errors.dose = "Enter the dose.";
  if (!frequency.trim()) errors.frequency = "Enter the frequency.";
  return errors;
}

function validateItem(item: PrescriptionItem): FieldErrors {
  const { drugName, durationDays } = item;
  const errors = findMergeFieldErrors(item);
  if (!drugName.trim()) errors.drugName = "Enter the drug name.";
  if (durationDays !== null && !(durationDays >= 1 && durationDays <= MAX_DURATION_DAYS)) {
    errors.durationDays = `Enter 1 to ${MAX_DURATION_DAYS} days, or leave this empty.`;
  }
  return errors;
}

// The duration of a continuous item is its supply, which must not read as a date to stop.
function formatDuration(item: PrescriptionItem, language: Language): string {
  const wording = WORDING[language];
  const days = item.durationDays === null ? "" : formatDayCount(item.durationDays, language);
  if (!item.continuousUse) return days && `${wording.duration} ${days}`;
  return joinParts([wording.continuousUse, days && `(${wording.supply} ${days})`], " ");
}

function formatDrugWithStrength(item: PrescriptionItem): string {
  return joinParts([item.drugName, item.strength], " ");
}

export const prescriptionDefinition: TypeDefinition = {
  fieldNames: ["prescriptionItems"],

  validateTemplate({ prescriptionItems }) {
    const errors = validateItems("prescriptionItems", prescriptionItems, validateItem);
    if (prescriptionItems.length > MAX_PRESCRIPTION_ITEM_COUNT) {
      errors.prescriptionItems = `A prescription holds at most ${MAX_PRESCRIPTION_ITEM_COUNT} medicines.`;
    }
    return errors;
  },

  validateIssue({ prescriptionItems }) {
    if (prescriptionItems.length === 0) return { prescriptionItems: "Add at least one medicine." };
    return validateItems("prescriptionItems", prescriptionItems, validateDosage);
  },

  build({ prescriptionItems }, { professional }) {
    const language = professional.documentLanguage;
    const wording = WORDING[language];
    const items = prescriptionItems.map((item) => ({
      text: joinParts([formatDrugWithStrength(item), item.form], ", "),
      ...(item.quantity && { aside: `${wording.quantity}: ${item.quantity}` }),
      details: [
        joinParts([item.dose, item.frequency, formatDuration(item, language)]),
        item.route && `${wording.route}: ${item.route}`,
        item.instructions,
      ].filter((line) => line.trim()),
    }));
    return { title: wording.title, blocks: [{ type: "list", title: null, ordered: true, items }] };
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
      summary: joinParts(prescriptionItems.map(formatDrugWithStrength), ", "),
      searchText: joinParts(texts, " "),
    };
  },
};
