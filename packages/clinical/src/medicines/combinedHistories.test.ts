import fc from "fast-check";
import { expect, test } from "vitest";
import {
  buildHistory,
  buildPrescription,
  type MedicineEvent,
} from "../../../../test/support/medicineHistory";
import {
  applyCommand,
  commandsArbitrary,
  createScenario,
  toDate,
} from "../../../../test/support/medicineScenario";
import { combineHistories, listCombinationChanges } from "./combinedHistories";
import { deriveMedicines } from "./deriveMedicines";
import { isPastCourse, listCourses } from "./medicine";
import { formatWholeCourseName } from "./medicineLines";

const LOSARTAN = { drugName: "Losartan", strength: "50 mg", continuousUse: true };

function deriveLists(ownEvents: MedicineEvent[], joiningEvents: MedicineEvent[], today: string) {
  const [own, joining] = [buildHistory(ownEvents), buildHistory(joiningEvents)];
  return {
    own: deriveMedicines(own, { today }),
    joining: deriveMedicines(joining, { today }),
    combined: deriveMedicines(combineHistories(own, joining), { today }),
  };
}

test("a later prescription of the same regimen ends the earlier one and renews it", () => {
  const own = [buildPrescription("2027-01-01", LOSARTAN)];
  const joining = [buildPrescription("2027-02-01", LOSARTAN)];

  const changes = listCombinationChanges(deriveLists(own, joining, "2027-03-01"), "en");

  expect(changes.map(({ type }) => type)).toEqual(["ends", "renewed"]);
});

test("every course that combining two histories ends is listed", () => {
  const scenarioArbitrary = commandsArbitrary.map((commands) => {
    const scenario = createScenario();
    for (const command of commands) applyCommand(scenario, command);
    return scenario;
  });

  fc.assert(
    fc.property(scenarioArbitrary, scenarioArbitrary, (first, second) => {
      const today = toDate(Math.max(first.today, second.today));
      const lists = deriveLists(first.events, second.events, today);
      const runningIds = [...listCourses(lists.own), ...listCourses(lists.joining)]
        .filter((course) => !isPastCourse(course))
        .map(({ id }) => id);
      const expectedChanges = listCourses(lists.combined)
        .filter((course) => isPastCourse(course) && runningIds.includes(course.id))
        .map((course) =>
          expect.objectContaining({ type: "ends", medicineName: formatWholeCourseName(course) }),
        );

      expect(listCombinationChanges(lists, "en")).toEqual(expect.arrayContaining(expectedChanges));
    }),
  );
});
