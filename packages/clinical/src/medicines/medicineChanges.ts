import { formatShortDate, joinParts, type CalendarDate } from "../common";
import {
  formatStepsName,
  getIngredientKey,
  groupSteps,
  type MedicineChange,
  type PrescriptionItem,
} from "../documents";
import { deriveMedicines } from "./deriveMedicines";
import {
  isOutsideCourse,
  isPastCourse,
  listAllCourses,
  listAllMedicines,
  listCourses,
  type Course,
  type MedicineList,
} from "./medicine";
import { getMedicineKeys } from "./medicineKeys";
import { formatDosage, formatWholeCourseName } from "./medicineLines";
import type { MedicineHistory } from "./records";
import { formatRegimenChange } from "./regimenChange";

type ChangeType = MedicineChange["type"];

const CHANGE_LABELS: Record<ChangeType, string> = {
  new: "New",
  renewed: "Renewed",
  changed: "Dose changed",
  added: "Added",
  corrected: "Corrected",
  ends: "Ends",
  review: "Awaits review",
  removed: "Removed",
  resumed: "Continues",
};

function describeEnd({ status, endDate, continuousUse, steps }: Course): string {
  if (status === "not-started") return "will not start";
  if (endDate === null) {
    return continuousUse || steps.at(-1)?.continuousUse ? "continuous use" : "duration not stated";
  }
  if (status === "stopped") return `stopped on ${formatShortDate(endDate)}`;
  return `${isPastCourse({ status }) ? "ended" : "ends"} on ${formatShortDate(endDate)}`;
}

function describeDates(course: Course): string {
  return joinParts([
    course.status === "upcoming" && `starts on ${formatShortDate(course.startDate)}`,
    describeEnd(course),
    isOutsideCourse(course) && "prescribed elsewhere",
  ]);
}

/** `formatDosage` names the strengths only of a taper that has several. */
function formatStrengthAndDosage(course: Course): string {
  const hasOneStrength = course.steps.every(({ strength }) => strength === course.strength);
  return joinParts([hasOneStrength && course.strength, formatDosage(course)], ", ");
}

function describeInstructionChange(earlier: Course, later: Course): string {
  if (getMedicineKeys(earlier).instructions === getMedicineKeys(later).instructions) return "";
  return later.instructions ? "instructions changed" : "instructions removed";
}

function createChange(
  type: ChangeType,
  course: Course,
  { earlierCourses = [], remark = "" }: { earlierCourses?: Course[]; remark?: string } = {},
): MedicineChange {
  const joinDistinct = (describe: (earlier: Course, later: Course) => string): string =>
    joinParts([...new Set(earlierCourses.map((earlier) => describe(earlier, course)))], "; ");
  const regimenChange = joinDistinct(formatRegimenChange);
  return {
    type,
    label: CHANGE_LABELS[type],
    medicineName: formatWholeCourseName(course),
    detail: joinParts([
      regimenChange,
      formatDosage(course),
      describeDates(course),
      joinDistinct(describeInstructionChange),
      remark,
    ]),
    regimenChange,
    startDate: course.startDate,
    endDate: course.endDate,
  };
}

function describeNewCourse(
  course: Course,
  rowCourses: Course[],
  allCourses: Course[],
): MedicineChange {
  const earlierCourses = allCourses.filter(
    ({ supersededBy }) => supersededBy?.courseId === course.id,
  );
  if (earlierCourses.length > 0) {
    const isChanged = earlierCourses.some((earlier) => formatRegimenChange(earlier, course));
    return createChange(isChanged ? "changed" : "renewed", course, { earlierCourses });
  }

  const otherDoses = rowCourses
    .filter((other) => !isPastCourse(other) && other.documentId !== course.documentId)
    .filter(
      ({ startDate, endDate }) =>
        startDate <= course.startDate && (endDate ?? course.startDate) >= course.startDate,
    )
    .map(formatStrengthAndDosage);
  if (otherDoses.length === 0) return createChange("new", course);
  return createChange("added", course, { remark: `beside ${otherDoses.join(" and ")}` });
}

/** How a course that is in both lists differs, or null if it does not. */
function getUpdateType(before: Course, after: Course): ChangeType | null {
  if (before.id !== after.id) {
    const isSame =
      formatWholeCourseName(before) === formatWholeCourseName(after) &&
      describeDates(before) === describeDates(after) &&
      !formatRegimenChange(before, after) &&
      !describeInstructionChange(before, after);
    // A correction does not restart a course that is over, which the professional must see.
    return isSame && !isPastCourse(after) ? null : "corrected";
  }
  if (isPastCourse(before)) return isPastCourse(after) ? null : "resumed";
  if (isPastCourse(after)) return "ends";
  if (before.endDate !== after.endDate) {
    const endsSooner =
      after.endDate !== null && (before.endDate === null || after.endDate < before.endDate);
    return endsSooner ? "ends" : "resumed";
  }
  if (before.needsReview === after.needsReview) return null;
  return after.needsReview ? "review" : "resumed";
}

function compareLists(before: MedicineList, after: MedicineList): MedicineChange[] {
  const medicines = listAllMedicines(after);
  const courses = listCourses(after);
  const earlierVersions = new Map(listCourses(before).map((course) => [course.originId, course]));
  const newCourses = courses.filter(({ originId }) => !earlierVersions.has(originId));

  function findChange(course: Course, key: string): MedicineChange | null {
    const earlierVersion = earlierVersions.get(course.originId);
    if (!earlierVersion) {
      const rowCourses = medicines.flatMap((medicine) =>
        medicine.key === key ? medicine.courses : [],
      );
      return describeNewCourse(course, rowCourses, courses);
    }
    const type = getUpdateType(earlierVersion, course);
    if (type === "corrected")
      return createChange(type, course, { earlierCourses: [earlierVersion] });
    // The line of a new course covers what it renews, and what it replaces from today.
    const successor = type && newCourses.find(({ id }) => id === course.supersededBy?.courseId);
    const isCovered =
      successor &&
      course.status !== "not-started" &&
      (isPastCourse(course) || !formatRegimenChange(course, successor));
    return type && !isCovered ? createChange(type, course) : null;
  }

  const changes = medicines.flatMap((medicine) =>
    listAllCourses(medicine).flatMap((course) => findChange(course, medicine.key) ?? []),
  );
  const remainingOriginIds = new Set(courses.map(({ originId }) => originId));
  const removals = [...earlierVersions.values()]
    .filter(({ originId }) => !remainingOriginIds.has(originId))
    .map((course) => createChange("removed", course));
  return [...changes, ...removals];
}

/** "What this changes": how the list differs once `addDrafts` or `cancelRecords` has given `after`. */
export function listMedicineChanges(
  before: MedicineHistory,
  after: MedicineHistory,
  today: CalendarDate,
): MedicineChange[] {
  const unchangedRecords = new Set(before.records);
  const changedItems = after.records.flatMap((record) =>
    unchangedRecords.has(record) ? [] : record.items,
  );
  const options = {
    today,
    allergyTags: [],
    ingredientKeys: new Set(changedItems.map(getIngredientKey)),
  };
  return compareLists(deriveMedicines(before, options), deriveMedicines(after, options));
}

/** A prescription's row in lists: "Metformin 500 mg (1 tablet → 2 tablets), Losartan 50 mg". */
export function summarizePrescription(
  items: PrescriptionItem[],
  changes: MedicineChange[],
): string {
  const names = new Set(groupSteps(items).map(formatStepsName));
  const parts = [...names].map((name) => {
    const regimenChanges = changes
      .filter(({ medicineName }) => medicineName === name)
      .map(({ regimenChange }) => regimenChange);
    const remark = joinParts(regimenChanges, "; ");
    return remark ? `${name} (${remark})` : name;
  });
  return joinParts(parts, ", ");
}
