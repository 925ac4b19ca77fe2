import { findAllergyAlerts } from "../alerts";
import { foldText, type CalendarDate } from "../common";
import {
  applyAction,
  applyPrescription,
  hasExpired,
  isRunning,
  startCourse,
  type TracedCourse,
} from "./courseTransitions";
import { traceItems, type TracedItem } from "./lineage";
import { isActiveCourse, type Course, type Medicine, type MedicineList } from "./medicine";
import type { MedicineAction, MedicineHistory, MedicineRecord } from "./records";

type MedicineEvents = {
  itemsByOrigin: Map<MedicineRecord, TracedItem[]>;
  actions: { action: MedicineAction; target: TracedItem }[];
};

function groupEventsByMedicine({ records, actions }: MedicineHistory): Map<string, MedicineEvents> {
  const tracedItems = traceItems(records);
  const liveItems = tracedItems.filter(({ record }) => !record.isCancelled);

  const groups = new Map<string, MedicineEvents>();
  for (const item of liveItems) {
    const group: MedicineEvents = groups.get(item.keys.medicine) ?? {
      itemsByOrigin: new Map(),
      actions: [],
    };
    group.itemsByOrigin.set(item.origin, [...(group.itemsByOrigin.get(item.origin) ?? []), item]);
    groups.set(item.keys.medicine, group);
  }

  const itemsById = new Map(tracedItems.map((traced) => [traced.item.id, traced]));
  const liveItemsByLineageId = new Map(liveItems.map((traced) => [traced.lineageId, traced]));
  for (const action of actions) {
    const namedItem = itemsById.get(action.courseId);
    if (!namedItem) continue;
    const target = liveItemsByLineageId.get(namedItem.lineageId) ?? namedItem;
    groups.get(target.keys.medicine)?.actions.push({ action, target });
  }
  return groups;
}

/** One medicine's courses: the newest record first, and each record's items in their order. */
function replayEvents({ itemsByOrigin, actions }: MedicineEvents, today: CalendarDate): Course[] {
  // The sort is stable, so an action follows a record with the same timestamp.
  const events = [
    ...[...itemsByOrigin].map(([{ recordedAt, date }, items]) => ({ recordedAt, date, items })),
    ...actions.map(({ action, target }) => ({
      action,
      target,
      // Clock skew between servers must not move an action before its course.
      recordedAt: Math.max(action.recordedAt, target.origin.recordedAt),
    })),
  ].sort((first, second) => first.recordedAt - second.recordedAt);

  const coursesByRecord: Course[][] = [];
  let candidates: TracedCourse[] = [];
  for (const event of events) {
    const date = "items" in event ? event.date : event.action.date;
    const running = candidates.filter(({ course }) => isRunning(course, date));
    if ("items" in event) {
      const started = event.items.map(startCourse);
      applyPrescription(running, started);
      coursesByRecord.push(started.map(({ course }) => course));
      candidates = [...running, ...started];
    } else {
      applyAction(running, event.action, event.target);
    }
  }

  return coursesByRecord
    .reverse()
    .flat()
    .map((course) =>
      isActiveCourse(course) && hasExpired(course, today)
        ? { ...course, status: "ended", needsReview: false }
        : course,
    );
}

function compareText(first: string, second: string): number {
  return first < second ? -1 : Number(first > second);
}

function compareByLatestEnd(first: Course, second: Course): number {
  return compareText(second.endDate ?? "", first.endDate ?? "");
}

/** Current courses before unstated ones; with neither, the course that was taken last. */
function selectLeadingCourses(courses: Course[]): Course[] {
  const activeCourses = [
    ...courses.filter((course) => course.status === "current"),
    ...courses.filter((course) => course.status === "unstated"),
  ];
  if (activeCourses.length > 0) return activeCourses;
  return courses
    .filter((course) => course.status !== "renewed" && course.status !== "changed")
    .sort(compareByLatestEnd)
    .slice(0, 1);
}

function buildMedicine(key: string, allCourses: Course[], allergyTags: string[]): Medicine {
  const courses = selectLeadingCourses(allCourses);
  const [leadingCourse] = courses;
  if (!leadingCourse) throw new Error("Expected a course that no later course supersedes");

  const leadingCourses = new Set(courses);
  const earlierCourses = allCourses.filter((course) => !leadingCourses.has(course));
  const alerts = isActiveCourse(leadingCourse)
    ? findAllergyAlerts([leadingCourse.drugName], allergyTags)
    : [];
  return {
    ...leadingCourse,
    key,
    courses,
    earlierCourses,
    earlierCourseCount: earlierCourses.length,
    allergyAlerts: alerts.map(({ severity, message }) => ({ severity, message })),
  };
}

/** Replays `history` into one row for each ingredient set and route, as it stands on `today`. */
export function deriveMedicines(
  history: MedicineHistory,
  { today, allergyTags }: { today: CalendarDate; allergyTags: string[] },
): MedicineList {
  const medicines = [...groupEventsByMedicine(history)]
    .map(([key, events]) => buildMedicine(key, replayEvents(events, today), allergyTags))
    .sort((first, second) => compareText(foldText(first.drugName), foldText(second.drugName)));
  const past = medicines.filter((medicine) => !isActiveCourse(medicine)).sort(compareByLatestEnd);
  return {
    today,
    current: medicines.filter((medicine) => medicine.status === "current"),
    unstated: medicines.filter((medicine) => medicine.status === "unstated"),
    past,
    pastCount: past.length,
  };
}
