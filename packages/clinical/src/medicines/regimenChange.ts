import { createLocalized, joinParts, type Localized } from "../common";
import { formatFrequency, isAsNeeded, type PrescriptionItem } from "../documents";
import type { Course } from "./medicine";
import { getMedicineKeys } from "./medicineKeys";
import { normalizeFrequency, normalizeSpelling } from "./regimenSpelling";

type FrequencyFormatter = (step: PrescriptionItem) => string;

function listSteps(course: Course): PrescriptionItem[] {
  return course.steps.length > 0 ? course.steps : [course];
}

function getFrequencyKey(step: PrescriptionItem): string {
  return `${normalizeFrequency(step.frequency)}|${isAsNeeded(step)}`;
}

/**
 * The parts that differ: "1 tablet → 2 tablets", or with a taper "5 mg → 40 mg × 5 d / 20 mg × 5 d".
 * Null for the same regimen.
 */
export function findRegimenChange(earlier: Course, later: Course): Localized | null {
  const steps = [earlier, later].flatMap(listSteps);
  const earlierKeys = getMedicineKeys(earlier);
  const differsIn = (
    selectFields: (step: PrescriptionItem) => Partial<PrescriptionItem>,
  ): boolean =>
    steps.some(
      (step) =>
        getMedicineKeys({ ...earlier, ...selectFields(step) }).regimen !== earlierKeys.regimen,
    );

  const hasOtherStrength = differsIn(({ drugName, strength }) => ({ drugName, strength }));
  const hasOtherName = normalizeSpelling(later.drugName) !== normalizeSpelling(earlier.drugName);
  const hasOtherForm = differsIn(({ form }) => ({ form }));
  const hasOtherDose = differsIn(({ dose }) => ({ dose }));
  const hasOtherFrequency = differsIn(({ frequency, asNeeded }) => ({ frequency, asNeeded }));
  const hasOtherRoute =
    Boolean(later.route && earlier.route) && getMedicineKeys(later).route !== earlierKeys.route;

  function formatChangedParts(course: Course, formatStepFrequency: FrequencyFormatter): string {
    const stepTexts = listSteps(course).map((step) => {
      const parts = [
        hasOtherStrength && joinParts([hasOtherName && step.drugName, step.strength], " "),
        hasOtherForm && step.form,
        hasOtherDose && step.dose,
        hasOtherRoute && step.route,
        hasOtherFrequency && formatStepFrequency(step),
      ];
      const isTimedStep =
        course.steps.length > 0 && !step.continuousUse && step.durationDays !== null;
      return joinParts([joinParts(parts, ", "), isTimedStep && `${step.durationDays} d`], " × ");
    });
    return joinParts(stepTexts, " / ") || "–";
  }

  if (formatChangedParts(earlier, getFrequencyKey) === formatChangedParts(later, getFrequencyKey))
    return null;
  return createLocalized((language) =>
    [earlier, later]
      .map((course) => formatChangedParts(course, (step) => formatFrequency(step, language)))
      .join(" → "),
  );
}
