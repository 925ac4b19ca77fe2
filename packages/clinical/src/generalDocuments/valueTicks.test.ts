import { describe, expect, it } from "vitest";
import {
  createCompleteContent,
  createLetterContext,
  printContent,
} from "../../../../test/support/generalDocuments";
import { buildLatestValues } from "../../../../test/support/letterHistory";
import { findMergeProblem, findUnknownFieldProblem, resolveMergeFields } from "./mergeFields";
import { createValueTick, findStaleValuesProblem, formatLatestValues } from "./valueTicks";

const EARLIER_HBA1C = { date: "2026-08-03", code: "hba1c", unit: "%", value: 8.9 };
const HBA1C = { ...EARLIER_HBA1C, date: "2027-01-05", value: 7.2 };
const CREATININE = { date: "2027-01-05", code: "creatinine", unit: "mg/dL", value: 1.1 };
const WAIST = { date: "2027-01-06", code: "Circunferência", unit: "cm", isCustom: true, value: 98 };

const latestValues = buildLatestValues(EARLIER_HBA1C, HBA1C, CREATININE, WAIST);
const context = createLetterContext({ latestValues });

describe.each([
  "referral",
  "referral-reply",
  "consultation-request",
  "report",
  "insurer-letter",
] as const)("a %s", (kind) => {
  it("starts with no value ticked", () => {
    const content = createCompleteContent(kind);
    expect(printContent(content, context)).toBe(printContent(content));
  });

  it("prints a ticked value with the one before it", () => {
    expect(
      printContent(createCompleteContent(kind, { latestValues: ["hba1c"] }), context),
    ).toContain("Latest values\nHbA1c: 7.2% (5 January 2027). Before: 8.9% (3 August 2026)");
  });
});

it("words a value in Portuguese", () => {
  expect(formatLatestValues(buildLatestValues(EARLIER_HBA1C, HBA1C), "pt-BR")).toBe(
    "HbA1c: 7,2% (5 de janeiro de 2027). Anterior: 8,9% (3 de agosto de 2026)",
  );
});

it("says what an eGFR was worked out from", () => {
  expect(formatLatestValues(latestValues, "en")).toMatch(
    /^eGFR: .*\. From creatinine 1\.10? mg\/dL .*CKD-EPI 2021$/m,
  );
});

describe("a tick on a reading", () => {
  const ticks = buildLatestValues(EARLIER_HBA1C, HBA1C).map(createValueTick);
  const CHANGED_MESSAGE = "The latest value has changed since it was ticked: HbA1c.";

  it("stands while other values change", () => {
    expect(findStaleValuesProblem(ticks, latestValues)).toBeNull();
  });

  it.each([
    ["superseded", [HBA1C, { ...HBA1C, date: "2027-01-07" }], CHANGED_MESSAGE],
    ["struck out", [EARLIER_HBA1C], CHANGED_MESSAGE],
    ["struck out with the rest of its series", [CREATININE], "No longer on record: HbA1c."],
  ])("blocks issue once the reading is %s", (_change, readings, expectedMessage) => {
    expect(findStaleValuesProblem(ticks, buildLatestValues(...readings))?.en).toBe(expectedMessage);
  });
});

describe("a value's merge field", () => {
  it.each([
    ["{{latest.HbA1c}}", "7.2% (5 January 2027)"],
    ["{{latest.Circunferência [cm]}}", "98 cm (6 January 2027)"],
  ])("%s prints %s", (text, expectedText) => {
    expect(resolveMergeFields(text, {}, context)).toBe(expectedText);
  });

  it("says what an eGFR was worked out from", () => {
    expect(resolveMergeFields("{{latest.egfr}}", {}, context)).toMatch(
      /\(5 January 2027\) \[From creatinine 1\.10? mg\/dL .*CKD-EPI 2021\]$/,
    );
  });

  it("blocks issue when it has no value", () => {
    expect(findMergeProblem("{{latest.weight}}", {}, context)?.en).toBe(
      "Weight has no value on record. Add one, or remove {{latest.weight}}.",
    );
  });

  it.each([
    ["{{latest.blood-pressure}} {{latest.waist [cm]}}", undefined],
    ["{{latest.hba1}}", "{{latest.hba1}} is not a merge field."],
    ["{latest.blood-pressure}", "{latest.blood-pressure} needs two braces on each side."],
  ])("is checked in a template as %s", (text, expectedMessage) => {
    expect(findUnknownFieldProblem(text)?.en).toBe(expectedMessage);
  });
});
