import { randomUUID } from "node:crypto";
import { addCalendarDays, type CalendarDate } from "@rubrica/clinical/common";
import type { MedicineList, MedicineRecord } from "@rubrica/clinical/medicines";
import fc from "fast-check";
import { buildAction, buildPrescription, deriveList, type MedicineEvent } from "./medicineHistory";
import {
  getStep,
  listCourses,
  simulateLog,
  type ReferenceCourse,
  type ReferenceItem,
  type ReferenceLog,
  type ReferenceStep,
} from "./referenceMedicineList";

/** One patient's history, in the reference's terms (`log`) and in the product's (`events`). */
export type Scenario = { today: number; clock: number; log: ReferenceLog; events: MedicineEvent[] };

const dayCountArbitrary = fc.integer({ min: 1, max: 12 });
const targetIndexArbitrary = fc.nat(20);

const firstStepArbitrary = fc.record({
  dose: fc.constant("3 tablets"),
  duration: dayCountArbitrary,
});
const lastStepArbitrary: fc.Arbitrary<ReferenceStep> = fc.record({
  dose: fc.constantFrom("1 tablet", "2 tablets"),
  duration: fc.oneof(dayCountArbitrary, fc.constantFrom("continuous", "continuous", "unstated")),
});
const stepsArbitrary = fc.oneof(
  { weight: 4, arbitrary: fc.tuple(lastStepArbitrary) },
  { weight: 1, arbitrary: fc.tuple(firstStepArbitrary, lastStepArbitrary) },
);

export const itemArbitrary: fc.Arbitrary<ReferenceItem> = fc.record({
  drugName: fc.constantFrom("Prednisone", "Prednisone", "Losartan"),
  strength: fc.constantFrom("20 mg", "50 mg"),
  steps: stepsArbitrary,
  relation: fc.constantFrom(null, "replaces", "adds"),
});

const stopArbitrary = fc.record({
  type: fc.constant("stop"),
  targetIndex: targetIndexArbitrary,
  daysAgo: fc.oneof(fc.constant(0), fc.nat(20)),
  isReaction: fc.boolean(),
  endsLaterCourses: fc.boolean(),
  endsUpcomingCourses: fc.boolean(),
});

const commandArbitrary = fc.oneof(
  fc.record({ type: fc.constant("wait"), dayCount: fc.integer({ min: 1, max: 8 }) }),
  fc.record({ type: fc.constant("prescribe"), item: itemArbitrary, delayDays: fc.constant(0) }),
  fc.record({ type: fc.constant("prescribe"), item: itemArbitrary, delayDays: fc.nat(6) }),
  fc.record({ type: fc.constant("renew"), targetIndex: targetIndexArbitrary }),
  fc.record({ type: fc.constant("back-date"), item: itemArbitrary, daysAgo: fc.nat(20) }),
  stopArbitrary,
  fc.record({ type: fc.constantFrom("undo", "cancel"), targetIndex: targetIndexArbitrary }),
  fc.record({
    type: fc.constant("replace"),
    targetIndex: targetIndexArbitrary,
    item: itemArbitrary,
  }),
);

export const commandsArbitrary = fc.array(commandArbitrary, { maxLength: 24, size: "max" });

type ValueOf<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Command = ValueOf<typeof commandArbitrary>;

export function toDate(day: number): CalendarDate {
  return addCalendarDays("2027-02-20", day);
}

export function createScenario(): Scenario {
  return { today: 0, clock: 0, log: [], events: [] };
}

export function deriveScenarioList({ today, events }: Scenario): MedicineList {
  return deriveList(toDate(today), events);
}

function selectTarget<Target>(targets: Target[], targetIndex: number): Target | undefined {
  return targets[targetIndex % targets.length];
}

function createEntryTime(scenario: Scenario) {
  scenario.clock += 1;
  const recordedDate = toDate(scenario.today);
  return { recordedDate, recordedAt: Date.parse(recordedDate) + scenario.clock };
}

/** The record and its first item both take the id of `course`. */
function createRecord(scenario: Scenario, course: ReferenceCourse): MedicineRecord {
  const { id, day, drugName, strength, isOutside } = course;
  const items = course.steps.map(({ dose, duration }, index) => ({
    drugName,
    strength,
    dose,
    durationDays: typeof duration === "number" ? duration : null,
    continuousUse: duration === "continuous",
    followsPrevious: index > 0,
    relationToCurrent: index === 0 ? course.relation : null,
    startDate: index === 0 && day > course.entryDay ? toDate(day) : null,
  }));
  const record = buildPrescription(toDate(isOutside ? day : scenario.today), ...items);
  record.items[0]!.id = id;
  const source = isOutside ? "outside" : "prescription";
  return { ...record, ...createEntryTime(scenario), id, source };
}

function getRecord({ events }: Scenario, course: ReferenceCourse): MedicineRecord {
  return events.filter((event) => "items" in event).find(({ id }) => id === course.id)!;
}

function addCourse(scenario: Scenario, item: ReferenceItem, day: number, isOutside = false): void {
  const entry = { id: randomUUID(), day, entryDay: scenario.today };
  const course: ReferenceCourse = { ...item, ...entry, type: "course", isOutside };
  scenario.log.push(course);
  scenario.events.push(createRecord(scenario, course));
}

function listRunningCourses({ log, today }: Scenario): ReferenceCourse[] {
  return simulateLog(log, today).runningByDay.get(today)!;
}

function listOwnCourses({ log }: Scenario): ReferenceCourse[] {
  return listCourses(log).filter((course) => !course.isOutside);
}

function renewCourse(scenario: Scenario, targetIndex: number): void {
  const course = selectTarget(listRunningCourses(scenario), targetIndex);
  if (!course) return;
  const steps = [getStep(course, scenario.today)];
  addCourse(scenario, { ...course, steps, relation: null }, scenario.today);
}

/** The first day of the unbroken period for which `drugName` has been taken until today. */
export function getPeriodStartDay({ log, today }: Scenario, drugName: string): number {
  const { runningByDay } = simulateLog(log, today);
  const stopDays = log
    .filter((entry) => entry.type === "stop" && entry.drugName === drugName)
    .map((stop) => stop.day);
  let day = today;
  while (
    !stopDays.includes(day) &&
    runningByDay.get(day - 1)?.some((course) => course.drugName === drugName)
  )
    day -= 1;
  return day;
}

function stopCourse(scenario: Scenario, command: ValueOf<typeof stopArbitrary>): void {
  const course = selectTarget(listRunningCourses(scenario), command.targetIndex);
  if (!course) return;
  const { today } = scenario;
  const { drugName } = course;
  const { isReaction, endsLaterCourses, endsUpcomingCourses } = command;
  const day = Math.max(today - command.daysAgo, getPeriodStartDay(scenario, drugName));
  const action = buildAction(toDate(day), getRecord(scenario, course), {
    ...createEntryTime(scenario),
    reason: isReaction ? "adverse-reaction" : "ineffective",
    endsLaterCourses,
    endsUpcomingCourses,
  });
  scenario.events.push(action);
  scenario.log.push({ ...command, id: action.id, day, entryDay: today, drugName });
}

function undoStop(scenario: Scenario, targetIndex: number): void {
  const stops = scenario.log.filter((entry) => entry.type === "stop");
  const stop = selectTarget(stops, targetIndex);
  scenario.log = scenario.log.filter(({ id }) => id !== stop?.id);
  scenario.events = scenario.events.filter(({ id }) => id !== stop?.id);
}

function cancelCourse(scenario: Scenario, targetIndex: number): void {
  const course = selectTarget(listOwnCourses(scenario), targetIndex);
  if (!course) return;
  getRecord(scenario, course).isCancelled = true;
  scenario.log = scenario.log.filter((entry) => entry !== course);
}

function replaceCourse(scenario: Scenario, targetIndex: number, item: ReferenceItem): void {
  const original = selectTarget(listOwnCourses(scenario), targetIndex);
  if (!original) return;
  const correction = { ...original, id: randomUUID(), strength: item.strength, steps: item.steps };
  scenario.events.push({ ...createRecord(scenario, correction), replacesId: original.id });
  scenario.log = scenario.log.map((entry) => (entry === original ? correction : entry));
}

/** Mutates `scenario`. A command that has no target does nothing. */
export function applyCommand(scenario: Scenario, command: Command): void {
  switch (command.type) {
    case "wait":
      scenario.today += command.dayCount;
      return;
    case "prescribe":
      return addCourse(scenario, command.item, scenario.today + command.delayDays);
    case "renew":
      return renewCourse(scenario, command.targetIndex);
    case "back-date": {
      // An outside medicine has no steps.
      const item = { ...command.item, steps: command.item.steps.slice(-1) };
      return addCourse(scenario, item, scenario.today - command.daysAgo, true);
    }
    case "stop":
      return stopCourse(scenario, command);
    case "undo":
      return undoStop(scenario, command.targetIndex);
    case "cancel":
      return cancelCourse(scenario, command.targetIndex);
    case "replace":
      return replaceCourse(scenario, command.targetIndex, command.item);
  }
}
