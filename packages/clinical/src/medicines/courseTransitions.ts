import { addCalendarDays, getLastDay, type CalendarDate } from "../common";
import type { TracedItem } from "./lineage";
import { isActiveCourse, isOutsideCourse, type Course, type CourseStatus } from "./medicine";
import type { MedicineAction } from "./records";
import { toPrescriptionItem } from "./renewal";

export type TracedCourse = Pick<TracedItem, "keys" | "lineageId"> & { course: Course };

function getLastCoveredDay({ startDate, durationDays }: Course): CalendarDate | null {
  return durationDays === null ? null : getLastDay(startDate, durationDays);
}

function markContinuous(course: Course): void {
  course.status = "current";
  course.continuousUse = true;
  course.endDate = null;
  course.renewalDueDate = getLastCoveredDay(course);
  course.needsReview = false;
}

function closeCourse(course: Course, status: CourseStatus, endDate: CalendarDate): void {
  course.status = status;
  course.endDate = endDate < course.startDate ? course.startDate : endDate;
  course.renewalDueDate = null;
  course.needsReview = false;
}

export function hasExpired(course: Course, date: CalendarDate): boolean {
  return course.endDate !== null && course.endDate < date;
}

export function isRunning(course: Course, date: CalendarDate): boolean {
  return isActiveCourse(course) && !hasExpired(course, date);
}

export function startCourse({ item, keys, record, lineageId, origin }: TracedItem): TracedCourse {
  const course: Course = {
    id: item.id,
    documentId: record.source === "prescription" ? record.id : null,
    prescriber: record.prescriber,
    status: item.durationDays === null ? "unstated" : "current",
    endDate: null,
    renewalDueDate: null,
    stopReason: null,
    stopNote: null,
    needsReview: false,
    actionId: null,
    // Last, because V8 is several times slower at adding properties after a spread.
    ...toPrescriptionItem(item),
    startDate: origin.date,
  };
  if (item.continuousUse) markContinuous(course);
  else course.endDate = getLastCoveredDay(course);
  return { course, keys, lineageId };
}

function supersedeCourse(earlier: Course, later: Course, status: "renewed" | "changed"): void {
  closeCourse(earlier, status, addCalendarDays(later.startDate, -1));
}

/** Without "replaces", a short course ends no continuous one, and an outside one no prescription. */
function canReplace(earlier: Course, later: Course): boolean {
  if (later.relationToCurrent === "replaces") return true;
  if (isOutsideCourse(later) && !isOutsideCourse(earlier)) return false;
  return later.continuousUse || !earlier.continuousUse;
}

function applyRenewal(earlier: Course, later: Course): void {
  const isExplicit = later.relationToCurrent === "replaces";
  if (isOutsideCourse(later) && !isOutsideCourse(earlier) && !isExplicit) return;
  if (earlier.continuousUse && !isExplicit) markContinuous(later);
  supersedeCourse(earlier, later, "renewed");
}

function applyRegimenChange(running: TracedCourse[], { course, keys }: TracedCourse): void {
  if (course.relationToCurrent === "adds") return;
  const sameProduct = running.filter((earlier) => earlier.keys.product === keys.product);
  const isDoseChange = course.relationToCurrent === null && sameProduct.length > 0;

  for (const { course: earlier } of isDoseChange ? sameProduct : running) {
    if (!isActiveCourse(earlier)) continue;
    if (canReplace(earlier, course)) supersedeCourse(earlier, course, "changed");
    else earlier.needsReview = true;
  }
}

/** Closes the `running` courses that the courses `started` by one record take over from. */
export function applyPrescription(running: TracedCourse[], started: TracedCourse[]): void {
  const changes: TracedCourse[] = [];
  // Renewals go first, so that a change in the same prescription cannot claim a renewed course.
  for (const later of started) {
    const renewed = running.filter((earlier) => earlier.keys.regimen === later.keys.regimen);
    for (const earlier of renewed) applyRenewal(earlier.course, later.course);
    if (renewed.length === 0 || later.course.relationToCurrent === "replaces") changes.push(later);
  }
  for (const later of changes) applyRegimenChange(running, later);
}

function selectActionTargets(
  running: TracedCourse[],
  action: MedicineAction,
  target: TracedItem,
): TracedCourse[] {
  if (action.scope === "medicine") return running;
  const sameLineage = running.filter(({ lineageId }) => lineageId === target.lineageId);
  if (sameLineage.length > 0 || action.type !== "stop") return sameLineage;
  // The stopped course's prescription was cancelled, which must not restart the one that it renewed.
  return running.filter(({ keys }) => keys.regimen === target.keys.regimen);
}

export function applyAction(
  running: TracedCourse[],
  action: MedicineAction,
  target: TracedItem,
): void {
  for (const { course } of selectActionTargets(running, action, target)) {
    if (action.type === "stop") {
      closeCourse(course, "stopped", action.date);
      course.stopReason = action.reason;
      course.stopNote = action.note;
    } else if (course.status === "unstated") {
      if (action.type === "finish") closeCourse(course, "finished", action.date);
      else markContinuous(course);
    } else if (action.type === "continue" && course.needsReview) {
      course.needsReview = false;
    } else {
      // A replacement document has since stated the duration.
      continue;
    }
    course.actionId = action.id;
  }
}
