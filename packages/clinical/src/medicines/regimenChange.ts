import { createLocalized, joinParts, type Language, type Localized } from "../common";
import { formatFrequency, type PrescriptionItem } from "../documents";
import type { Course } from "./medicine";
import { getMedicineKeys } from "./medicineKeys";
import { normalizeSpelling } from "./regimenSpelling";

function listSteps(course: Course): PrescriptionItem[] {
  return course.steps.length > 0 ? course.steps : [course];
}

/** Null unless `step` is a timed step of a taper. */
function getStepDayCount(course: Course, step: PrescriptionItem): number | null {
  return course.steps.length > 0 && !step.continuousUse ? step.durationDays : null;
}

/**
 * The parts that differ: "1 tablet → 2 tablets", or with a taper "5 mg → 40 mg × 5 d / 20 mg × 5 d".
 * Null for the same regimen, however its days are split into steps.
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
  if (!(hasOtherStrength || hasOtherForm || hasOtherDose || hasOtherFrequency || hasOtherRoute)) {
    return null;
  }

  function getStepsKey(course: Course): string {
    const stepKeys = listSteps(course).map((step) => {
      const { regimen, route } = getMedicineKeys(step);
      return [regimen, hasOtherRoute && route, getStepDayCount(course, step)];
    });
    return JSON.stringify(stepKeys);
  }

  function formatChangedParts(course: Course, language: Language): string {
    const stepTexts = listSteps(course).map((step) => {
      const parts = [
        hasOtherStrength && joinParts([hasOtherName && step.drugName, step.strength], " "),
        hasOtherForm && step.form,
        hasOtherDose && step.dose,
        hasOtherRoute && step.route,
        hasOtherFrequency && formatFrequency(step, language),
      ];
      const dayCount = getStepDayCount(course, step);
      return joinParts([joinParts(parts, ", "), dayCount !== null && `${dayCount} d`], " × ");
    });
    return joinParts(stepTexts, " / ") || "–";
  }

  if (getStepsKey(earlier) === getStepsKey(later)) return null;
  return createLocalized(
    (language) =>
      `${formatChangedParts(earlier, language)} → ${formatChangedParts(later, language)}`,
  );
}
