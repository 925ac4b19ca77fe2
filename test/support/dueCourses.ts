import { countDaysBetween } from "@rubrica/clinical/common";
import { formatMedicineName, listCourses, type MedicineList } from "@rubrica/clinical/medicines";
import type { RenewalItem } from "@rubrica/clinical/worklist";

/** The professional's own courses that `list` shows as due within 14 days or overdue. */
export function listDueCourses(list: MedicineList): RenewalItem["medicines"] {
  return listCourses(list).flatMap((course) => {
    const { id: courseId, documentId, renewalDueDate: dueDate } = course;
    const isDue = documentId && dueDate && countDaysBetween(list.today, dueDate) <= 14;
    return isDue ? { courseId, name: formatMedicineName(course), dueDate } : [];
  });
}
