import { listAllMedicines, type Medicine, type MedicineList } from "./medicine";

const MAX_PAST_MEDICINE_COUNT = 100;
/** Earlier courses in one response, shared equally between the medicines that have any. */
const EARLIER_COURSE_BUDGET = 300;

/** Omits the oldest past medicines and courses. Active courses and adverse reactions always stay. */
export function limitMedicineList(list: MedicineList): MedicineList {
  const past = list.past.filter(
    (medicine, index) =>
      index < MAX_PAST_MEDICINE_COUNT || medicine.stopReason === "adverse-reaction",
  );
  const repeatedMedicineCount = [...list.current, ...list.unstated, ...past].filter(
    (medicine) => medicine.earlierCourseCount > 0,
  ).length;
  const maxCourseCount = Math.ceil(EARLIER_COURSE_BUDGET / Math.max(repeatedMedicineCount, 1));

  function limitCourses(medicine: Medicine): Medicine {
    const earlierCourses = medicine.earlierCourses.filter(
      (course, index) => index < maxCourseCount || course.stopReason === "adverse-reaction",
    );
    return { ...medicine, earlierCourses };
  }

  return {
    ...list,
    current: list.current.map(limitCourses),
    unstated: list.unstated.map(limitCourses),
    past: past.map(limitCourses),
  };
}

export function isTruncatedList(list: MedicineList): boolean {
  return (
    list.pastCount > list.past.length ||
    listAllMedicines(list).some(
      (medicine) => medicine.earlierCourseCount > medicine.earlierCourses.length,
    )
  );
}
