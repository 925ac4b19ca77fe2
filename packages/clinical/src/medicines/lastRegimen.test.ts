import { describe, expect, test } from "vitest";
import {
  buildAction,
  buildItem,
  buildOutsideMedicine,
  buildPrescription,
  deriveList,
  type MedicineEvent,
} from "../../../../test/support/medicineHistory";
import { prescriptionItemSchema, type PrescriptionItem } from "../documents";
import { findLastRegimen } from "./lastRegimen";

const TODAY = "2027-06-01";
const LOSARTAN = { drugName: "Losartan", strength: "50 mg", continuousUse: true };
const HIGHER_LOSARTAN = { ...LOSARTAN, strength: "100 mg" };
const TITRATION = [
  { drugName: "Lamotrigine", strength: "25 mg", durationDays: 14 },
  { drugName: "Lamotrigine", strength: "100 mg", continuousUse: true, followsPrevious: true },
];

function findItems(drugName: string, events: MedicineEvent[]): PrescriptionItem[] | undefined {
  const item = prescriptionItemSchema.parse({ drugName });
  return findLastRegimen(item, deriveList(TODAY, events))?.items;
}

function findStrengths(drugName: string, events: MedicineEvent[]): string[] | undefined {
  return findItems(drugName, events)?.map((item) => item.strength);
}

describe("the last regimen", () => {
  const first = buildPrescription("2027-01-01", LOSARTAN);
  const increase = buildPrescription("2027-02-01", HIGHER_LOSARTAN);

  test("has every field that was signed, and is found by another name of the drug", () => {
    const fields = { ...LOSARTAN, durationDays: 90, quantity: "90", instructions: "At night" };
    const events = [buildPrescription("2027-01-01", fields)];
    expect(findItems("losartana", events)).toEqual([buildItem(fields)]);
  });

  test("is absent for a medicine that the patient never had", () => {
    expect(findItems("Enalapril", [first])).toBeUndefined();
  });

  test("is the latest dose", () => {
    expect(findStrengths("Losartan", [first, increase])).toEqual(["100 mg"]);
  });

  test("is never that of a cancelled prescription", () => {
    const events = [first, { ...increase, isCancelled: true }];
    expect(findStrengths("Losartan", events)).toEqual(["50 mg"]);
  });

  test("is the correction of a corrected prescription", () => {
    const events = [first, { ...increase, replacesId: first.id }];
    expect(findStrengths("Losartan", events)).toEqual(["100 mg"]);
  });

  test("may be another prescriber's", () => {
    const events = [buildOutsideMedicine("2027-01-01", LOSARTAN)];
    expect(findStrengths("Losartan", events)).toEqual(["50 mg"]);
  });

  test("keeps to the route that the name implies", () => {
    const gel = { drugName: "Diclofenac", strength: "1%", form: "Gel", route: "Topical" };
    const events = [
      buildPrescription("2027-01-01", { ...gel, durationDays: 5 }),
      buildPrescription("2027-02-01", { drugName: "Diclofenac", strength: "50 mg" }),
    ];
    expect(findStrengths("Diclofenac gel", events)).toEqual(["1%"]);
  });
});

describe("a name that says more than the ingredient", () => {
  const events = [buildPrescription("2027-01-01", { drugName: "Glifage", strength: "500 mg" })];

  test.each(["Metformina", "glifage", "Metformin 500mg", "Metformina 500 comprimidos"])(
    "%j gets the regimen of that product",
    (drugName) => expect(findStrengths(drugName, events)).toEqual(["500 mg"]),
  );

  test.each(["Metformina 850", "Glifage XR", "Metformina solução oral", "Glucophage"])(
    "%j gets no regimen of another product",
    (drugName) => expect(findItems(drugName, events)).toBeUndefined(),
  );

  test("gets no regimen of another salt", () => {
    const tartrate = buildPrescription("2027-01-01", { drugName: "Metoprolol tartarato" });
    expect(findItems("Metoprolol succinato", [tartrate])).toBeUndefined();
  });
});

describe("no regimen is offered", () => {
  const first = buildPrescription("2027-01-01", LOSARTAN);
  const plannedIncrease = buildPrescription("2027-05-20", {
    ...HIGHER_LOSARTAN,
    startDate: "2027-07-01",
    relationToCurrent: "replaces",
  });

  test("while a dose has yet to start", () => {
    expect(findItems("Losartan", [first, plannedIncrease])).toBeUndefined();
  });

  test("for a dose that was stopped before its start", () => {
    const stop = buildAction("2027-05-21", plannedIncrease, { reason: "no-longer-needed" });
    expect(findItems("Losartan", [plannedIncrease, stop])).toBeUndefined();
  });

  test("while the records disagree on the dose", () => {
    const events = [first, buildOutsideMedicine("2027-02-01", HIGHER_LOSARTAN)];
    expect(findItems("Losartan", events)).toBeUndefined();
  });
});

describe("a regimen of several parts", () => {
  const titration = buildPrescription("2027-01-01", ...TITRATION);
  const morningDose = buildPrescription("2027-01-01", HIGHER_LOSARTAN);
  const eveningDose = buildPrescription("2027-02-01", { ...LOSARTAN, relationToCurrent: "adds" });

  test("has every step of a finished taper", () => {
    const steps = ["40 mg", "20 mg"].map((strength, index) =>
      buildItem({ drugName: "Prednisone", strength, durationDays: 5, followsPrevious: index > 0 }),
    );
    expect(findItems("Prednisone", [buildPrescription("2027-01-01", ...steps)])).toEqual(steps);
  });

  test("is only the continuous step of a titration that is still taken", () => {
    expect(findItems("Lamotrigine", [titration])).toMatchObject([
      { strength: "100 mg", followsPrevious: false },
    ]);
  });

  test("starts a stopped titration from its first step", () => {
    const stop = buildAction("2027-03-01", titration, { reason: "patient-choice" });
    expect(findStrengths("Lamotrigine", [titration, stop])).toEqual(["25 mg", "100 mg"]);
  });

  test("has both doses that are taken together", () => {
    expect(findStrengths("Losartan", [morningDose, eveningDose])).toEqual(["100 mg", "50 mg"]);
  });

  test("starts both doses at once if they were stopped together", () => {
    const stop = buildAction("2027-03-01", eveningDose, { reason: "patient-choice" });
    expect(findItems("Losartan", [morningDose, eveningDose, stop])).toMatchObject([
      { strength: "100 mg", startDate: null },
      { strength: "50 mg", startDate: null },
    ]);
  });

  test("has the as-needed dose that is taken beside a continuous one", () => {
    const prescription = buildPrescription(
      "2027-01-01",
      { drugName: "Clonazepam", strength: "2 mg", continuousUse: true },
      { drugName: "Clonazepam", strength: "0.5 mg", asNeeded: true, takenTogether: true },
    );
    expect(findStrengths("Clonazepam", [prescription])).toEqual(["2 mg", "0.5 mg"]);
  });

  test("has a dose once though another prescriber supplies it too", () => {
    const outside = buildOutsideMedicine("2027-02-01", HIGHER_LOSARTAN);
    expect(findStrengths("Losartan", [morningDose, outside])).toEqual(["100 mg"]);
  });

  test("lacks an added dose that was stopped", () => {
    const stop = buildAction("2027-03-01", eveningDose, { scope: "course", reason: "other" });
    expect(findStrengths("Losartan", [morningDose, eveningDose, stop])).toEqual(["100 mg"]);
  });

  test("keeps the days between a dose and its repeat", () => {
    const dose = { drugName: "Albendazole", strength: "400 mg", durationDays: 1 };
    const events = [buildPrescription("2027-01-01", dose, { ...dose, startDate: "2027-01-15" })];
    expect(findItems("Albendazole", events)).toMatchObject([
      { startDate: null },
      { startDate: "2027-06-15" },
    ]);
  });
});

describe("after an adverse reaction", () => {
  const earlierCourse = buildPrescription("2026-06-01", {
    ...LOSARTAN,
    continuousUse: false,
    durationDays: 30,
  });
  const prescription = buildPrescription("2027-01-01", HIGHER_LOSARTAN);
  const reaction = buildAction("2027-02-01", prescription);

  test("nothing is offered", () => {
    expect(findItems("Losartan", [earlierCourse, prescription, reaction])).toBeUndefined();
  });

  test("nothing is offered though its prescription was cancelled", () => {
    const events = [earlierCourse, { ...prescription, isCancelled: true }, reaction];
    expect(findItems("Losartan", events)).toBeUndefined();
  });

  test("a dose that was prescribed since is offered", () => {
    const events = [prescription, reaction, buildPrescription("2027-02-01", LOSARTAN)];
    expect(findStrengths("Losartan", events)).toEqual(["50 mg"]);
  });
});
