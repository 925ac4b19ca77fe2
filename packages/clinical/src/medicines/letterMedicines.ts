import { joinParts, type CalendarDate, type Language } from "../common";
import { formatStepsName, groupSteps, type PrescriptionItem } from "../documents";
import { createTickId } from "../generalDocuments";
import type { LetterMedicine } from "../printouts";
import { isBridgingSupply } from "./bridgingSupply";
import { formatFirstReleaseLine, formatLetterLine } from "./letterLines";
import {
  isActiveCourse,
  isTakingUnconfirmed,
  listActiveMedicines,
  type Course,
  type MedicineList,
} from "./medicine";
import { getMedicineKeys } from "./medicineKeys";
import { formatMedicineName, formatRegimen } from "./medicineLines";

/** Derived from the content, because a renewal, a correction and each save of a draft change item ids. */
function getTickId(firstStep: PrescriptionItem): string {
  const { ingredients, route, regimen } = getMedicineKeys(firstStep);
  return createTickId(ingredients, `${route}|${regimen}`);
}

/** Numbers each repeat of an id, such as the same dose under other instructions. */
function makeIdsUnique(medicines: LetterMedicine[]): LetterMedicine[] {
  const countsById = new Map<string, number>();
  return medicines.map((medicine) => {
    const count = (countsById.get(medicine.id) ?? 0) + 1;
    countsById.set(medicine.id, count);
    return count > 1 ? { ...medicine, id: `${medicine.id}.${count}` } : medicine;
  });
}

function isRunningSupply(supply: Course, course: Course): boolean {
  return isActiveCourse(supply) && isActiveCourse(course) && isBridgingSupply(supply, course);
}

function toLetterMedicine(
  course: Course,
  supplies: Course[],
  language: Language,
  today: CalendarDate,
): LetterMedicine {
  const courses = [course, ...supplies];
  return {
    id: getTickId(course.steps[0] ?? course),
    name: formatMedicineName(course),
    line: formatLetterLine(course, language),
    isDraft: false,
    unconfirmedCourseId: isTakingUnconfirmed(course, today) ? course.id : null,
    aliases: courses.flatMap((each) => [
      each.id,
      formatLetterLine(each, "en"),
      formatLetterLine(each, "pt-BR"),
    ]),
    firstReleaseLines: courses.filter(isActiveCourse).map((each) => ({
      isCurrent: each.status === "current",
      en: formatFirstReleaseLine(each, "en"),
      "pt-BR": formatFirstReleaseLine(each, "pt-BR"),
    })),
  };
}

/** The lines that a letter offers: current, of no stated duration, then upcoming. */
export function listLetterMedicines(list: MedicineList, language: Language): LetterMedicine[] {
  const medicines = [...listActiveMedicines(list), ...list.upcoming].flatMap(({ courses }) =>
    courses
      .filter((course) => !courses.some((other) => isRunningSupply(course, other)))
      .map((course) => {
        const supplies = courses.filter((other) => isRunningSupply(other, course));
        return toLetterMedicine(course, supplies, language, list.today);
      }),
  );
  return makeIdsUnique(medicines);
}

function formatDraftLine(steps: PrescriptionItem[], language: Language): string {
  const regimens = steps.map((step) => formatRegimen(step, language));
  return joinParts([formatStepsName(steps), joinParts(regimens, "; ")], ": ");
}

/** `medicines`, then the `draftItems` that are not among them, so that those can be ticked in advance. */
export function addDraftMedicines(
  medicines: LetterMedicine[],
  draftItems: PrescriptionItem[],
  language: Language,
): LetterMedicine[] {
  const draftMedicines = groupSteps(draftItems)
    .filter(([item]) => item.drugName.trim() !== "")
    .map((steps) => ({
      id: getTickId(steps[0]),
      name: formatMedicineName(steps[0]),
      line: formatDraftLine(steps, language),
      isDraft: true,
      unconfirmedCourseId: null,
      aliases: [],
      firstReleaseLines: [],
    }));
  const listedIds = new Set(medicines.map(({ id }) => id));
  return [...medicines, ...makeIdsUnique(draftMedicines).filter(({ id }) => !listedIds.has(id))];
}
