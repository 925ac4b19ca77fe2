import { describe, expect, test } from "vitest";
import { createLetterContext, printContent } from "../../../../test/support/generalDocuments";
import {
  ASTHMA,
  buildLatestValues,
  HYPERTENSION,
  RESOLVED_PNEUMONIA,
} from "../../../../test/support/letterHistory";
import { deriveList } from "../../../../test/support/medicineHistory";
import type { Condition } from "../conditions";
import type { GeneralContent } from "../generalDocuments";
import { buildMeasurementFacts } from "../measurements";
import { buildEventEntry } from "./entry";
import { createLetterFromEntries } from "./letterFromEntries";
import { buildConditionFacts } from "./types/condition";

const KINDS = ["referral", "report", "insurer-letter"] as const;
const CONDITIONS = [ASTHMA, RESOLVED_PNEUMONIA];

function createLetter(kind: (typeof KINDS)[number], condition: Condition): GeneralContent {
  const context = { ...createLetterContext(), conditions: CONDITIONS, latestValues: [] };
  const { today } = context;
  const entry = buildEventEntry(condition.id, today, buildConditionFacts(condition, null), "en");
  return createLetterFromEntries(kind, [entry], deriveList(today, []), context);
}

function listPrintedNames(letter: GeneralContent, conditions = CONDITIONS): string[] {
  const text = printContent(letter, createLetterContext({ conditions }));
  return text.match(/Asthma|Pneumonia|Hypertension/g) ?? [];
}

describe.each(KINDS)("a %s from a condition's entry", (kind) => {
  const letter = createLetter(kind, ASTHMA);

  test("prints the condition once", () => {
    expect(listPrintedNames(letter)).toEqual(["Asthma"]);
  });

  test("drops it once it is private", () => {
    expect(listPrintedNames(letter, [{ ...ASTHMA, isPrivate: true }])).toEqual([]);
  });
});

test("a referral from a resolved condition's entry keeps the active ones", () => {
  const letter = createLetter("referral", RESOLVED_PNEUMONIA);
  expect(listPrintedNames(letter)).toEqual(["Asthma", "Pneumonia"]);
});

test("a referral from an active condition's entry gains a later one", () => {
  const letter = createLetter("referral", ASTHMA);
  expect(listPrintedNames(letter, [ASTHMA, HYPERTENSION])).toEqual(["Asthma", "Hypertension"]);
});

describe.each(KINDS)("a %s from an entry of values", (kind) => {
  const date = "2027-01-05";
  const hba1c = { date, code: "hba1c", unit: "%", value: 7.2 };
  const weight = { date, code: "weight", unit: "kg", value: 81 };
  const latestValues = buildLatestValues(hba1c, weight);
  const context = { ...createLetterContext(), conditions: [], latestValues };
  const facts = buildMeasurementFacts([hba1c], date, `${date}T12:00:00.000Z`);
  const entry = buildEventEntry(crypto.randomUUID(), date, facts, "en");
  const letter = createLetterFromEntries(kind, [entry], deriveList(date, []), context);

  test("prints its value once, and no other measurement", () => {
    expect(printContent(letter, context).match(/7\.2%|81 kg/g)).toEqual(["7.2%"]);
  });

  test("drops the value once it is struck out", () => {
    const laterContext = { ...context, latestValues: buildLatestValues(weight) };
    expect(printContent(letter, laterContext)).not.toContain("7.2%");
  });
});
