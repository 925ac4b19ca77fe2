import { formatLongDate, joinParts, type CalendarDate, type Language } from "../../common";
import type { PrintoutBlock } from "../../printouts";
import { formatFrequency } from "../itemFrequency";
import type { PrescriptionItem } from "../items";
import { getStartDate, groupSteps, type Steps } from "../itemSchedule";
import { formatDayCount } from "./formatDayCount";

type ListItem = Extract<PrintoutBlock, { type: "list" }>["items"][number];

const WORDING = {
  en: {
    route: "Route",
    quantity: "Quantity",
    duration: "For",
    continuousUse: "Continuous use",
    supply: "supply for",
    start: "Start on",
    firstStep: "First",
    nextStep: "Then",
  },
  "pt-BR": {
    route: "Via",
    quantity: "Quantidade",
    duration: "Por",
    continuousUse: "Uso contínuo",
    supply: "quantidade para",
    start: "Iniciar em",
    firstStep: "Primeiro",
    nextStep: "Depois",
  },
};

// The duration of a continuous item is its supply, which must not read as a date to stop.
export function formatDuration(item: PrescriptionItem, language: Language): string {
  const wording = WORDING[language];
  const days = item.durationDays === null ? "" : formatDayCount(item.durationDays, language);
  if (!item.continuousUse) return days && `${wording.duration} ${days}`;
  return joinParts([wording.continuousUse, days && `(${wording.supply} ${days})`], " ");
}

function formatProduct({ drugName, strength, form }: PrescriptionItem): string {
  return joinParts([joinParts([drugName, strength], " "), form], ", ");
}

/** What all `steps` share prints once; whatever differs prints with its step. */
function buildListItem(
  steps: Steps<PrescriptionItem>,
  language: Language,
  today: CalendarDate,
): ListItem {
  const wording = WORDING[language];
  const [firstStep, ...laterSteps] = steps;
  const isShared = (fieldName: keyof PrescriptionItem): boolean =>
    laterSteps.every((step) => step[fieldName] === firstStep[fieldName]);
  const formatField = (step: PrescriptionItem, fieldName: "quantity" | "route"): string =>
    step[fieldName] && `${wording[fieldName]}: ${step[fieldName]}`;

  const hasOneProduct = isShared("drugName") && isShared("strength") && isShared("form");
  const hasOneQuantity = hasOneProduct && laterSteps.every((step) => !step.quantity);
  const stepLines = steps.flatMap((step, index) => {
    const label = laterSteps.length > 0 && (index === 0 ? wording.firstStep : wording.nextStep);
    const directions = joinParts([
      !hasOneProduct && formatProduct(isShared("drugName") ? { ...step, drugName: "" } : step),
      step.dose,
      formatFrequency(step, language),
      formatDuration(step, language),
      !isShared("route") && formatField(step, "route"),
      !hasOneQuantity && formatField(step, "quantity"),
    ]);
    return [
      joinParts([label, directions], ": "),
      isShared("instructions") ? "" : step.instructions,
    ];
  });

  const hasStatedStart = Boolean(firstStep.startDate ?? firstStep.startDelayDays);
  const startDate = formatLongDate(getStartDate(firstStep, today), language);
  return {
    text: hasOneProduct ? formatProduct(firstStep) : firstStep.drugName,
    ...(hasOneQuantity && firstStep.quantity && { aside: formatField(firstStep, "quantity") }),
    details: [
      hasStatedStart ? `${wording.start} ${startDate}` : "",
      ...stepLines,
      isShared("route") ? formatField(firstStep, "route") : "",
      isShared("instructions") ? firstStep.instructions : "",
    ].filter((line) => line.trim()),
  };
}

/** One numbered entry for each medicine, with a taper's steps in order beneath it. */
export function buildMedicinesBlock(
  items: PrescriptionItem[],
  language: Language,
  today: CalendarDate,
): PrintoutBlock {
  const listItems = groupSteps(items).map((steps) => buildListItem(steps, language, today));
  return { type: "list", title: null, ordered: true, items: listItems };
}
