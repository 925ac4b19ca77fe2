import { joinParts } from "../common";
import { formatFrequency, type PrescriptionItem } from "../documents";
import type { Course } from "./medicine";
import { getMedicineKeys } from "./medicineKeys";
import { normalizeSpelling } from "./regimenSpelling";

function listSteps(course: Course): PrescriptionItem[] {
  return course.steps.length > 0 ? course.steps : [course];
}

/**
 * The parts that differ: "1 tablet → 2 tablets", or with a taper "5 mg → 40 mg × 5 d / 20 mg × 5 d".
 * Empty for the same regimen.
 */
export function formatRegimenChange(earlier: Course, later: Course): string {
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

  function formatChangedParts(course: Course): string {
    const stepTexts = listSteps(course).map((step) => {
      const parts = [
        hasOtherStrength && joinParts([hasOtherName && step.drugName, step.strength], " "),
        hasOtherForm && step.form,
        hasOtherDose && step.dose,
        hasOtherRoute && step.route,
        hasOtherFrequency && formatFrequency(step, "en"),
      ];
      const isTimedStep =
        course.steps.length > 0 && !step.continuousUse && step.durationDays !== null;
      return joinParts([joinParts(parts, ", "), isTimedStep && `${step.durationDays} d`], " × ");
    });
    return joinParts(stepTexts, " / ") || "–";
  }

  const [before, after] = [formatChangedParts(earlier), formatChangedParts(later)];
  return before === after ? "" : `${before} → ${after}`;
}
