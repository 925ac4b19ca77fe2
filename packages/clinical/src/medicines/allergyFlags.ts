import { findAllergyAlerts } from "../alerts";
import type { Language } from "../common";
import { isPastCourse, type Course, type Medicine, type MedicineList } from "./medicine";
import { formatMedicineName } from "./medicineLines";

export type FlaggedDrug = Pick<Course, "drugName" | "strength" | "status">;

/** The allergy flags of a medicine that is being taken or is upcoming. */
export function listAllergyFlags(
  course: FlaggedDrug,
  allergyTags: string[],
  language: Language,
): Medicine["allergyAlerts"] {
  if (allergyTags.length === 0 || isPastCourse(course)) return [];
  // A strength can name a further ingredient, as in "500 mg + codeine 30 mg".
  const name = course.strength.includes("+") ? formatMedicineName(course) : course.drugName;
  return findAllergyAlerts([name], allergyTags).map(({ severity, message }) => ({
    severity,
    message: message[language],
  }));
}

/** Fills in `allergyAlerts`, the only worded part of a medicine list. */
export function addAllergyFlags(
  list: MedicineList,
  allergyTags: string[],
  language: Language,
): MedicineList {
  function addFlags(medicine: Medicine): Medicine {
    return { ...medicine, allergyAlerts: listAllergyFlags(medicine, allergyTags, language) };
  }

  return {
    ...list,
    current: list.current.map(addFlags),
    unstated: list.unstated.map(addFlags),
    upcoming: list.upcoming.map(addFlags),
  };
}
