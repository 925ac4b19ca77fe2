import { createEmptyBody, type DocumentBody, type PrescriptionItem } from "../documents";
import {
  isOutsideCourse,
  listActiveMedicines,
  type Course,
  type Medicine,
  type MedicineList,
} from "./medicine";
import { getMedicineKeys } from "./medicineKeys";

/** Copies the item's own fields and nothing else that `source` carries. */
export function toPrescriptionItem(source: PrescriptionItem): PrescriptionItem {
  return {
    drugName: source.drugName,
    strength: source.strength,
    form: source.form,
    dose: source.dose,
    frequency: source.frequency,
    durationDays: source.durationDays,
    quantity: source.quantity,
    route: source.route,
    instructions: source.instructions,
    continuousUse: source.continuousUse,
    asNeeded: source.asNeeded,
    followsPrevious: source.followsPrevious,
    takenTogether: source.takenTogether,
    startDate: null,
    startDelayDays: null,
    replacedCourseId: null,
    relationToCurrent: source.relationToCurrent,
  };
}

/** The current or unstated medicine with the ingredients and route of `item`. */
export function findActiveMedicine(
  item: PrescriptionItem,
  list: MedicineList,
): Medicine | undefined {
  const keys = getMedicineKeys(item);
  return listActiveMedicines(list).find((medicine) => medicine.key === keys.medicine);
}

/** True when `item` repeats the strength, form, dose and frequency of an active course. */
export function isPlainRenewal(item: PrescriptionItem, list: MedicineList): boolean {
  const { regimen } = getMedicineKeys(item);
  const courses = findActiveMedicine(item, list)?.courses ?? [];
  return courses.some((course) => getMedicineKeys(course).regimen === regimen);
}

/**
 * The active medicine that `item` may either replace or add to: it has another strength or form,
 * it has several doses of this one, or it is continuous while `item` is another dose and is not.
 */
export function findChangedMedicine(
  item: PrescriptionItem,
  list: MedicineList,
): Medicine | undefined {
  const medicine = findActiveMedicine(item, list);
  if (!medicine || isPlainRenewal(item, list)) return undefined;

  const { product } = getMedicineKeys(item);
  const sameProduct = medicine.courses.filter(
    (course) => getMedicineKeys(course).product === product,
  );
  const isDoseChange =
    sameProduct.length === 1 && (item.continuousUse || !sameProduct[0]?.continuousUse);
  return isDoseChange ? undefined : medicine;
}

/** What "Renew all" includes. Any other active course must be ticked by the professional. */
export function listRenewableCourses(list: MedicineList): Course[] {
  return list.current
    .filter((medicine) => medicine.allergyAlerts.length === 0)
    .flatMap((medicine) => medicine.courses)
    .filter(
      (course) => course.status === "current" && !course.needsReview && !isOutsideCourse(course),
    );
}

export function createRenewalBody(courses: Course[]): DocumentBody {
  return {
    ...createEmptyBody("prescription"),
    // The earlier answer concerned the medicines of that day; "replaces" would now end others.
    prescriptionItems: courses.map((course) => ({
      ...toPrescriptionItem(course),
      relationToCurrent: null,
    })),
  };
}
