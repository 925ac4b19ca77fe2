import { formatShortDate, joinParts } from "../common";
import {
  formatFrequency,
  formatStepsName,
  groupSteps,
  type MedicineChange,
  type PrescriptionItem,
} from "../documents";
import {
  isActiveCourse,
  isOutsideCourse,
  listAllCourses,
  listAllMedicines,
  listCourses,
  type Course,
  type MedicineList,
} from "./medicine";
import { getMedicineKeys } from "./medicineKeys";
import { formatDosage, formatWholeCourseName } from "./medicineLines";
import { normalizeSpelling } from "./regimenSpelling";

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

function isOnList(course: Course): boolean {
  return isActiveCourse(course) || course.status === "upcoming";
}

function describeEnd({ status, endDate, continuousUse, steps }: Course): string {
  if (status === "not-started") return "will not start";
  if (endDate === null) {
    return continuousUse || steps.at(-1)?.continuousUse ? "continuous use" : "duration not stated";
  }
  if (status === "stopped") return `stopped on ${formatShortDate(endDate)}`;
  const hasEnded = !isActiveCourse({ status }) && status !== "upcoming";
  return `${hasEnded ? "ended" : "ends"} on ${formatShortDate(endDate)}`;
}

function describeDates(course: Course): string {
  return joinParts([
    course.status === "upcoming" && `starts on ${formatShortDate(course.startDate)}`,
    describeEnd(course),
    isOutsideCourse(course) && "prescribed elsewhere",
  ]);
}

/** The parts that differ, such as "1 tablet → 2 tablets". Empty for the same regimen. */
function formatRegimenChange(earlier: Course, later: Course): string {
  const hasSteps = earlier.steps.length > 0 || later.steps.length > 0;
  const earlierKeys = getMedicineKeys(earlier);
  const changesRegimen = (fields: Partial<PrescriptionItem>): boolean =>
    getMedicineKeys({ ...earlier, ...fields }).regimen !== earlierKeys.regimen;

  const { drugName, strength, form, dose, frequency, asNeeded, route } = later;
  const hasOtherStrength = changesRegimen({ drugName, strength });
  const hasOtherName = normalizeSpelling(drugName) !== normalizeSpelling(earlier.drugName);
  const hasOtherRoute =
    Boolean(route && earlier.route) && getMedicineKeys(later).route !== earlierKeys.route;
  const [before, after] = [earlier, later].map((course) =>
    hasSteps
      ? joinParts([hasOtherStrength && course.strength, formatDosage(course)], ", ")
      : joinParts(
          [
            hasOtherStrength && joinParts([hasOtherName && course.drugName, course.strength], " "),
            changesRegimen({ form }) && course.form,
            changesRegimen({ dose }) && course.dose,
            hasOtherRoute && course.route,
            changesRegimen({ frequency, asNeeded }) && formatFrequency(course, "en"),
          ],
          ", ",
        ),
  );
  return before === after ? "" : `${before || "–"} → ${after || "–"}`;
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
  // The change to a taper already spells out its steps.
  const dosage = course.steps.length > 0 && regimenChange ? "" : formatDosage(course);
  return {
    type,
    label: CHANGE_LABELS[type],
    medicineName: formatWholeCourseName(course),
    detail: joinParts([
      regimenChange,
      dosage,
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
    .filter((other) => isOnList(other) && other.documentId !== course.documentId)
    .filter(
      ({ startDate, endDate }) =>
        startDate <= course.startDate && (endDate ?? course.startDate) >= course.startDate,
    )
    .map((other) => joinParts([other.strength, formatDosage(other)], ", "));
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
    return isSame && isOnList(after) ? null : "corrected";
  }
  if (!isOnList(before)) return isOnList(after) ? "resumed" : null;
  if (!isOnList(after)) return "ends";
  if (before.endDate !== after.endDate) {
    const endsSooner =
      after.endDate !== null && (before.endDate === null || after.endDate < before.endDate);
    return endsSooner ? "ends" : "resumed";
  }
  if (before.needsReview === after.needsReview) return null;
  return after.needsReview ? "review" : "resumed";
}

/** "What this changes": the difference between two complete lists of one day. */
export function listMedicineChanges(before: MedicineList, after: MedicineList): MedicineChange[] {
  const medicines = listAllMedicines(after);
  const courses = listCourses(after);
  const earlierVersions = new Map(listCourses(before).map((course) => [course.originId, course]));
  const newCourseIds = new Set(
    courses.filter(({ originId }) => !earlierVersions.has(originId)).map(({ id }) => id),
  );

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
    // The line of the new course already says what it takes over from today.
    const isCovered =
      (course.status === "renewed" || course.status === "changed") &&
      newCourseIds.has(course.supersededBy?.courseId ?? "");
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
