import fc from "fast-check";
import { describe, expect, test } from "vitest";
import {
  buildAction,
  buildHistory,
  buildPrescription,
  type MedicineEvent,
} from "../../../../test/support/medicineHistory";
import {
  applyCommand,
  commandsArbitrary,
  createScenario,
  deriveScenarioList,
  toDate,
} from "../../../../test/support/medicineScenario";
import type { CalendarDate } from "../common";
import { splitIntoSteps } from "./courseSteps";
import { deriveMedicines } from "./deriveMedicines";
import { isPastCourse, listCourses, type Course } from "./medicine";
import { formatCourseOutcome } from "./medicineLines";
import { listPlannedRenewals } from "./plannedRenewals";

const DEATH_DATE = "2027-03-10";
const TODAY = "2027-03-20";
const LOSARTAN = { drugName: "Losartan", continuousUse: true, durationDays: 30 };

function deriveCourses(events: MedicineEvent[], deathDate = DEATH_DATE, today = TODAY): Course[] {
  return listCourses(deriveMedicines({ ...buildHistory(events), deathDate }, { today }));
}

test.each([
  ["a continuous course", LOSARTAN],
  ["a timed course", { drugName: "Amoxicillin", durationDays: 14 }],
  ["a course with no duration", { drugName: "Dipyrone" }],
])("%s ends on the date of death", (_name, item) => {
  expect(deriveCourses([buildPrescription("2027-03-01", item)])).toMatchObject([
    { status: "ended", endDate: DEATH_DATE, endedByDeath: true, renewalDueDate: null },
  ]);
});

test("a course is over on the very day of death", () => {
  const events = [buildPrescription("2027-03-01", { drugName: "Amoxicillin", durationDays: 10 })];
  expect(deriveCourses(events, DEATH_DATE, DEATH_DATE)).toMatchObject([{ status: "ended" }]);
});

test("a renewal that was issued after the death never started", () => {
  const events = ["2027-03-01", "2027-03-11"].map((date) => buildPrescription(date, LOSARTAN));
  expect(deriveCourses(events)).toMatchObject([
    { status: "ended", endDate: DEATH_DATE, supersededBy: null },
    { status: "not-started", endedByDeath: true },
  ]);
});

test("a stop that is dated after the death gives way to it", () => {
  const prescription = buildPrescription("2027-03-01", LOSARTAN);
  const stop = buildAction("2027-03-15", prescription, { reason: "ineffective" });
  expect(deriveCourses([prescription, stop])).toMatchObject([
    { status: "ended", endDate: DEATH_DATE, stopReason: null, actionId: null },
  ]);
});

test("a reaction that is dated after the death stays on its course", () => {
  const prescription = buildPrescription("2027-03-01", LOSARTAN);
  const courses = deriveCourses([prescription, buildAction("2027-03-15", prescription)]);
  expect(courses.map((course) => formatCourseOutcome(course, "en"))).toEqual([
    "ended at death; Adverse reaction",
  ]);
});

test("only the step of a taper that was being taken ends by the death", () => {
  const step = { drugName: "Prednisone", durationDays: 7 };
  const laterStep = { ...step, followsPrevious: true };
  const courses = deriveCourses([buildPrescription("2027-03-01", step, laterStep, laterStep)]);
  expect(courses.flatMap((course) => splitIntoSteps(course, TODAY))).toMatchObject([
    { status: "ended", endedByDeath: false },
    { status: "ended", endedByDeath: true, endDate: DEATH_DATE },
    { status: "not-started" },
  ]);
});

describe("for any history and date of death", () => {
  const caseArbitrary = fc.tuple(commandsArbitrary, fc.nat(30)).map(([commands, elapsedDays]) => {
    const scenario = createScenario();
    for (const command of commands) applyCommand(scenario, command);
    const deathDate: CalendarDate = toDate(scenario.today - elapsedDays);
    const courses = deriveCourses(scenario.events, deathDate, toDate(scenario.today));
    return { scenario, deathDate, courses };
  });

  test("every course is over, and none was taken after the death", () => {
    fc.assert(
      fc.property(caseArbitrary, ({ deathDate, courses }) => {
        expect(courses.every(isPastCourse)).toBe(true);
        const takenCourses = courses.filter(({ status }) => status !== "not-started");
        expect(takenCourses.filter(({ endDate }) => !endDate || endDate > deathDate)).toEqual([]);
      }),
    );
  });

  test("a course that the death did not end is unchanged", () => {
    fc.assert(
      fc.property(caseArbitrary, ({ scenario, courses }) => {
        const livingCourses = listCourses(deriveScenarioList(scenario));
        expect(courses).toHaveLength(livingCourses.length);
        for (const course of courses.filter(({ endedByDeath }) => !endedByDeath)) {
          const { status, endDate, stopReason } = course;
          const livingCourse = livingCourses.find(({ id }) => id === course.id);
          expect(livingCourse).toMatchObject({ status, endDate, stopReason });
        }
      }),
    );
  });

  test("no renewal is planned", () => {
    fc.assert(
      fc.property(caseArbitrary, ({ scenario, deathDate }) => {
        expect(listPlannedRenewals({ ...buildHistory(scenario.events), deathDate })).toEqual([]);
      }),
    );
  });
});
