import { describe, expect, test } from "vitest";
import {
  buildAction,
  buildOutsideMedicine,
  buildPrescription,
  deriveList,
  type MedicineEvent,
} from "../../../../test/support/medicineHistory";
import { joinParts, type CalendarDate } from "../common";
import { listTakenDoses } from "./takenDoses";

const METFORMIN = { drugName: "Metformin", strength: "500 mg", continuousUse: true };

function listDoses(events: MedicineEvent[], date: CalendarDate): string[] {
  return listTakenDoses(deriveList("2027-12-01", events), date).map(({ item, remark }) =>
    joinParts([item.strength, remark], " "),
  );
}

test.each([
  ["before the first prescription", "2026-12-31", []],
  ["the first prescription", "2027-01-01", ["500 mg started"]],
  ["a renewal", "2027-02-01", ["500 mg"]],
  ["a dose change", "2027-03-01", ["500 mg ended", "850 mg started"]],
  ["after the dose change", "2027-03-02", ["850 mg"]],
  ["a stop", "2027-04-01", ["850 mg ended"]],
  ["after the stop", "2027-04-02", []],
])("%s, on %s, lists %j", (_day, date, expectedDoses) => {
  const first = buildPrescription("2027-01-01", METFORMIN);
  const renewal = buildPrescription("2027-02-01", METFORMIN);
  const increase = buildPrescription("2027-03-01", { ...METFORMIN, strength: "850 mg" });
  const events = [first, renewal, increase, buildAction("2027-04-01", increase)];
  expect(listDoses(events, date)).toEqual(expectedDoses);
});

test.each([
  ["2027-01-05", ["40 mg"]],
  ["2027-01-06", ["20 mg"]],
  ["2027-01-11", []],
])("on %s a taper gives the step %j", (date, expectedDoses) => {
  const steps = ["40 mg", "20 mg"].map((strength, index) => ({
    drugName: "Prednisone",
    strength,
    durationDays: 5,
    followsPrevious: index > 0,
  }));
  expect(listDoses([buildPrescription("2027-01-01", ...steps)], date)).toEqual(expectedDoses);
});

describe("a titration", () => {
  const finalDose = { ...METFORMIN, strength: "850 mg" };
  const titration = buildPrescription(
    "2027-01-01",
    { ...METFORMIN, continuousUse: false, durationDays: 14 },
    { ...finalDose, followsPrevious: true },
  );

  test("neither ends nor starts on the day that its last step is renewed", () => {
    const renewal = buildPrescription("2027-03-01", finalDose);
    expect(listDoses([titration, renewal], "2027-03-01")).toEqual(["850 mg"]);
  });

  test("that is replaced on the first day of a step never reached that step", () => {
    const change = buildPrescription("2027-01-15", { ...METFORMIN, strength: "1 g" });
    expect(listDoses([titration, change], "2027-01-15")).toEqual(["500 mg ended", "1 g started"]);
  });
});

test("a course with no duration still says so after a later prescription", () => {
  const amoxicillin = { drugName: "Amoxicillin", strength: "500 mg" };
  const events = [
    buildPrescription("2025-01-01", amoxicillin),
    buildPrescription("2027-06-01", { ...amoxicillin, durationDays: 7 }),
  ];
  expect(listDoses(events, "2026-06-01")).toEqual(["500 mg unstated"]);
});

test("a supply of another prescriber's dose does not double it", () => {
  const supply = { ...METFORMIN, continuousUse: false, durationDays: 30 };
  const events = [
    buildOutsideMedicine("2027-01-01", METFORMIN),
    buildPrescription("2027-03-01", { ...supply, relationToCurrent: "adds" }),
  ];
  expect(listDoses(events, "2027-03-10")).toEqual(["500 mg"]);
});

test("a dose has the name of its own prescription, not of a later renewal", () => {
  const list = deriveList("2027-12-01", [
    buildPrescription("2027-01-01", METFORMIN),
    buildPrescription("2027-03-01", { ...METFORMIN, drugName: "Glifage" }),
  ]);
  expect(listTakenDoses(list, "2027-02-01")).toMatchObject([{ item: { drugName: "Metformin" } }]);
});

test("two renewals on one day are one dose", () => {
  const events = ["2027-01-01", "2027-03-01", "2027-03-01"].map((date) =>
    buildPrescription(date, METFORMIN),
  );
  expect(listDoses(events, "2027-03-01")).toEqual(["500 mg"]);
});

test("a cancelled prescription was never taken", () => {
  const cancelled = { ...buildPrescription("2027-01-01", METFORMIN), isCancelled: true };
  expect(listDoses([cancelled], "2027-01-02")).toEqual([]);
});

test("a course with no duration says so", () => {
  const prescription = buildPrescription("2027-01-01", { ...METFORMIN, continuousUse: false });
  expect(listDoses([prescription], "2027-06-01")).toEqual(["500 mg unstated"]);
});

test("a finished course is not listed on the day of a later reaction", () => {
  const course = buildPrescription("2027-01-01", { drugName: "Amoxicillin", durationDays: 7 });
  expect(listDoses([course, buildAction("2027-01-20", course)], "2027-01-20")).toEqual([]);
});
