import fc from "fast-check";
import { expect, test } from "vitest";
import {
  buildHistory,
  buildOutsideMedicine,
  buildPrescription,
  deriveList,
  type MedicineEvent,
} from "../../../../test/support/medicineHistory";
import {
  applyCommand,
  commandsArbitrary,
  createScenario,
  toDate,
} from "../../../../test/support/medicineScenario";
import { listDueCourses } from "../../../../test/support/dueCourses";
import { listPlannedRenewals } from "./plannedRenewals";

const LOSARTAN = { drugName: "Losartan", strength: "50 mg", continuousUse: true };

function planRenewals(...events: MedicineEvent[]) {
  return listPlannedRenewals(buildHistory(events));
}

/** A scenario's continuous items state no supply, and so would never fall due. */
function addSupply(event: MedicineEvent, durationDays: number): MedicineEvent {
  if (!("items" in event)) return event;
  const items = event.items.map((item) => (item.continuousUse ? { ...item, durationDays } : item));
  return { ...event, items };
}

test("notice begins 14 days before the last day of the supply", () => {
  const prescription = buildPrescription("2027-03-01", { ...LOSARTAN, durationDays: 30 });
  expect(planRenewals(prescription)).toMatchObject([
    { name: "Losartan 50 mg", dueDate: "2027-03-30", noticeDate: "2027-03-16" },
  ]);
});

test("notice of a taper waits for its continuous step", () => {
  const prescription = buildPrescription(
    "2027-03-01",
    { drugName: "Prednisone", strength: "20 mg", durationDays: 10 },
    {
      drugName: "Prednisone",
      strength: "5 mg",
      durationDays: 7,
      continuousUse: true,
      followsPrevious: true,
    },
  );
  expect(planRenewals(prescription)).toMatchObject([
    { name: "Prednisone 5 mg", dueDate: "2027-03-17", noticeDate: "2027-03-11" },
  ]);
});

test.each([
  ["a timed course", buildPrescription("2027-03-01", { drugName: "Losartan", durationDays: 7 })],
  ["continuous use with no duration", buildPrescription("2027-03-01", LOSARTAN)],
  ["an outside medicine", buildOutsideMedicine("2027-03-01", { ...LOSARTAN, durationDays: 30 })],
])("%s has no renewal", (_name, record) => {
  expect(planRenewals(record)).toEqual([]);
});

test("on any later day, the renewals under notice are those of that day's replay", () => {
  const supplyArbitrary = fc.integer({ min: 1, max: 40 });
  fc.assert(
    fc.property(commandsArbitrary, supplyArbitrary, fc.nat(40), (commands, supply, elapsedDays) => {
      const scenario = createScenario();
      for (const command of commands) applyCommand(scenario, command);
      const events = scenario.events.map((event) => addSupply(event, supply));
      const today = toDate(scenario.today + elapsedDays);

      const renewals = planRenewals(...events)
        .filter(({ noticeDate }) => noticeDate <= today)
        .map(({ courseId, name, dueDate }) => ({ courseId, name, dueDate }));
      expect(new Set(renewals)).toEqual(new Set(listDueCourses(deriveList(today, events))));
    }),
    { numRuns: 300 },
  );
});
