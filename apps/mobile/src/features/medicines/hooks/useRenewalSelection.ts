import {
  listActiveMedicines,
  listRenewableCourses,
  type Course,
  type MedicineList,
} from "@rubrica/clinical/medicines";
import { useState } from "react";

export type RenewalSelection = {
  courses: Course[];
  setSelected: (course: Course, isSelected: boolean) => void;
};

/** Starts from what "Renew all" includes. A course that stops being active leaves the selection. */
export function useRenewalSelection(list: MedicineList): RenewalSelection {
  const [choicesById, setChoicesById] = useState<ReadonlyMap<string, boolean>>(new Map());
  const defaultCourses = new Set(listRenewableCourses(list));
  return {
    courses: listActiveMedicines(list)
      .flatMap((medicine) => medicine.courses)
      .filter((course) => choicesById.get(course.id) ?? defaultCourses.has(course)),
    setSelected: (course, isSelected) =>
      setChoicesById((choices) => new Map(choices).set(course.id, isSelected)),
  };
}
