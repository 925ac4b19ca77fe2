import fc from "fast-check";
import { describe, expect, it } from "vitest";
import {
  applyCommand,
  commandsArbitrary,
  createScenario,
  deriveScenarioList,
  getPeriodStartDay,
  itemArbitrary,
  toDate,
  type Scenario,
} from "../../../../test/support/medicineScenario";
import { getStep, simulateLog } from "../../../../test/support/referenceMedicineList";
import {
  findStopDateError,
  listActiveMedicines,
  listAllCourses,
  listAllMedicines,
  listRenewableCourses,
  type MedicineList,
} from ".";

const RUN_OPTIONS = { numRuns: 150 };

function assertAfterEachCommand(check: (scenario: Scenario, list: MedicineList) => void): void {
  const property = fc.property(commandsArbitrary, (commands) => {
    const scenario = createScenario();
    for (const command of commands) {
      applyCommand(scenario, command);
      check(scenario, deriveScenarioList(scenario));
    }
  });
  fc.assert(property, RUN_OPTIONS);
}

function listActiveCourses(list: MedicineList) {
  return listActiveMedicines(list).flatMap((medicine) => medicine.courses);
}

function listSortedIds(entries: { id: string }[]): string[] {
  return entries.map(({ id }) => id).sort();
}

describe("after any sequence of commands, the list agrees with the reference on", () => {
  it("the dates of every course that starts", () => {
    assertAfterEachCommand(({ log, today }, list) => {
      const expectedDates = [...simulateLog(log, today).lastDays].map(([course, lastDay]) => [
        course.id,
        [toDate(course.day), Number.isFinite(lastDay) ? toDate(lastDay) : null],
      ]);
      const dates = listAllMedicines(list)
        .flatMap(listAllCourses)
        .filter(({ status }) => status !== "not-started")
        .map(({ id, startDate, endDate }) => [id, [startDate, endDate]]);
      expect(Object.fromEntries(dates)).toEqual(Object.fromEntries(expectedDates));
    });
  });

  it("the doses taken today", () => {
    assertAfterEachCommand(({ log, today }, list) => {
      const running = simulateLog(log, today).runningByDay.get(today)!;
      expect(new Map(listActiveCourses(list).map(({ id, dose }) => [id, dose]))).toEqual(
        new Map(running.map((course) => [course.id, getStep(course, today).dose])),
      );
    });
  });

  it("the upcoming courses", () => {
    assertAfterEachCommand(({ log, today }, list) => {
      const startingCourses = [...simulateLog(log, today).lastDays.keys()];
      expect(listSortedIds(list.upcoming.flatMap((medicine) => medicine.courses))).toEqual(
        listSortedIds(startingCourses.filter(({ day }) => day > today)),
      );
    });
  });

  it("the courses that await review", () => {
    assertAfterEachCommand(({ log, today }, list) => {
      const { runningByDay, coursesToReview } = simulateLog(log, today);
      expect(listSortedIds(listActiveCourses(list).filter((course) => course.needsReview))).toEqual(
        listSortedIds(runningByDay.get(today)!.filter((course) => coursesToReview.has(course))),
      );
    });
  });

  it("what Renew all takes", () => {
    assertAfterEachCommand(({ log, today }, list) => {
      const { runningByDay, lastDays, coursesToReview } = simulateLog(log, today);
      const expectedCourses = runningByDay
        .get(today)!
        .filter((course) => !course.isOutside && getStep(course, today).duration === "continuous")
        .filter((course) => !coursesToReview.has(course) && lastDays.get(course) === Infinity);
      expect(listSortedIds(listRenewableCourses(list))).toEqual(listSortedIds(expectedCourses));
    });
  });

  it("a stop on the first day of the unbroken period being valid", () => {
    assertAfterEachCommand((scenario, list) => {
      for (const course of listActiveCourses(list)) {
        const date = toDate(getPeriodStartDay(scenario, course.drugName));
        expect(findStopDateError(list, { course, scope: "medicine", date })).toBeNull();
      }
    });
  });
});

it("no sequence but Undo loses a reaction", () => {
  assertAfterEachCommand(({ log }, list) => {
    // Only the undo command removes a stop from `log`.
    const reactions = log.filter((entry) => entry.type === "stop" && entry.isReaction);
    expect(new Map(list.reactions.map(({ id, drugName }) => [id, drugName]))).toEqual(
      new Map(reactions.map(({ id, drugName }) => [id, drugName])),
    );
  });
});

it("recording a finished past course never changes what is current", () => {
  const dayCountArbitrary = fc.integer({ min: 1, max: 20 });
  const property = fc.property(
    commandsArbitrary,
    itemArbitrary,
    dayCountArbitrary,
    dayCountArbitrary,
    (commands, item, duration, daysSinceEnd) => {
      const scenario = createScenario();
      for (const command of commands) applyCommand(scenario, command);
      const coursesBefore = listActiveCourses(deriveScenarioList(scenario));

      applyCommand(scenario, {
        type: "back-date",
        item: { ...item, steps: [{ dose: "1 tablet", duration }] },
        daysAgo: duration - 1 + daysSinceEnd,
      });

      expect(listActiveCourses(deriveScenarioList(scenario))).toEqual(coursesBefore);
    },
  );
  fc.assert(property, RUN_OPTIONS);
});
