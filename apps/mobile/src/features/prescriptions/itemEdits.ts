import { getIngredientKey, type PrescriptionItem } from "@rubrica/clinical/documents";

const NO_ANSWER = { relationToCurrent: null, replacedCourseId: null, takenTogether: false };

/** An answer about one medicine does not carry over to another. */
export function changeItem(
  item: PrescriptionItem,
  changes: Partial<PrescriptionItem>,
): PrescriptionItem {
  const changedItem = { ...item, ...changes };
  const isSameMedicine = getIngredientKey(changedItem) === getIngredientKey(item);
  return isSameMedicine ? changedItem : { ...changedItem, ...NO_ANSWER };
}

/** Later steps follow the first one's name, and its form and route unless they have their own. */
export function changeStep(
  steps: PrescriptionItem[],
  stepIndex: number,
  changes: Partial<PrescriptionItem>,
): PrescriptionItem[] {
  const [firstStep, ...laterSteps] = steps;
  if (stepIndex > 0 || !firstStep) {
    return steps.map((step, index) => (index === stepIndex ? { ...step, ...changes } : step));
  }
  const changedStep = changeItem(firstStep, changes);
  return [
    changedStep,
    ...laterSteps.map((step) => ({
      ...step,
      drugName: changes.drugName ?? step.drugName,
      form: step.form === firstStep.form ? changedStep.form : step.form,
      route: step.route === firstStep.route ? changedStep.route : step.route,
    })),
  ];
}
