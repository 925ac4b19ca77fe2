import { describe, expect, it } from "vitest";
import {
  buildAction,
  buildOutsideMedicine,
  buildPrescription,
  deriveList,
  type MedicineEvent,
} from "../../../../test/support/medicineHistory";
import { listLetterMedicines } from "./letterMedicines";

const START = "2027-03-01";

function listLines(today: string, ...events: MedicineEvent[]): string[] {
  return listLetterMedicines(deriveList(today, events), "en").map(({ line }) => line);
}

describe("a letter's line", () => {
  it.each([
    ["instructions", { continuousUse: true, instructions: "Saturdays only" }, /Saturdays only/],
    [
      "instructions of several lines as one",
      { instructions: "Saturdays\nonly" },
      /^.*Saturdays.+only.*$/,
    ],
    ["as needed", { durationDays: 5, asNeeded: true }, /as needed/],
    ["the date when no duration was stated", {}, /1 March 2027; duration not stated/],
    ["a later start", { continuousUse: true, startDate: "2027-03-10" }, /\(from 10 March 2027/],
  ])("prints %s", (_description, fields, expectedPattern) => {
    const prescription = buildPrescription(START, { drugName: "Methotrexate", ...fields });
    expect(listLines(START, prescription)).toEqual([expect.stringMatching(expectedPattern)]);
  });

  it("prints a taper's steps in order", () => {
    const steps = ["40 mg", "20 mg", "10 mg"].map((dose, index) => ({
      drugName: "Prednisone",
      dose,
      durationDays: 5,
      followsPrevious: index > 0,
    }));
    expect(listLines(START, buildPrescription(START, ...steps))).toEqual([
      expect.stringMatching(/40 mg.*20 mg.*10 mg.*15 March 2027/),
    ]);
  });
});

it("a single dose is not listed on the next day", () => {
  const prescription = buildPrescription(START, {
    drugName: "Fluconazole",
    frequency: "Single dose",
  });
  expect(listLines("2027-03-02", prescription)).toEqual([]);
});

describe("a supply beside another prescriber's continuous medicine", () => {
  const outsideMedicine = buildOutsideMedicine("2027-01-01", {
    drugName: "Clonazepam",
    continuousUse: true,
    instructions: "At night",
  });

  function listLinesWithSupply(fields: object): string[] {
    const supply = { drugName: "Clonazepam", durationDays: 5, relationToCurrent: "adds" } as const;
    return listLines(START, outsideMedicine, buildPrescription(START, { ...supply, ...fields }));
  }

  it("prints once when it has the same regimen", () => {
    expect(listLinesWithSupply({})).toEqual([expect.stringContaining("continuous use")]);
  });

  it.each([{ dose: "2 tablets" }, { instructions: "In the morning" }])(
    "has its own line with %j",
    (fields) => {
      expect(listLinesWithSupply(fields)).toHaveLength(2);
    },
  );
});

describe("“Still taking?”", () => {
  const prescription = buildPrescription(START, { drugName: "Warfarin" });

  it.each([
    ["is not due after 29 days", "2027-03-30", [], false],
    ["is due after 30 days", "2027-03-31", [], true],
    [
      "is not due once answered",
      "2027-04-10",
      [buildAction("2027-04-01", prescription, { type: "confirm" })],
      false,
    ],
  ])("%s", (_description, today, actions, isDue) => {
    const [medicine] = listLetterMedicines(deriveList(today, [prescription, ...actions]), "en");
    expect(medicine!.unconfirmedCourseId !== null).toBe(isDue);
  });
});
