import { describe, expect, test } from "vitest";
import { createLetterContext } from "../../../../test/support/generalDocuments";
import type { FieldValues } from "../generalDocuments";
import { createInitialBody, normalizeBody } from "./bodyTransforms";
import { validateDocumentBody } from "./documentContent";

test.each([
  ["2028-01-07", []],
  ["2028-01-08", ["certificateStart"]],
  ["2072-01-07", ["certificateStart"]],
])("leave that starts on %s has the errors %j", (certificateStart, expectedPaths) => {
  const body = normalizeBody({ type: "certificate", certificateDays: 3, certificateStart });
  expect(Object.keys(validateDocumentBody(body, createLetterContext()))).toEqual(expectedPaths);
});

test.each<[string, FieldValues, string[]]>([
  ["09:00", { arrival: "08:00", departure: "09:30" }, []],
  ["09:00", { arrival: "08:00", departure: "09:31" }, ["fields.departure"]],
  ["09:00", { arrival: "08:00", departure: "23:00", date: "2027-01-06" }, []],
  ["09:00", { partOfDay: "morning" }, []],
  ["09:00", { partOfDay: "afternoon" }, ["fields.partOfDay"]],
  ["12:00", { partOfDay: "afternoon" }, []],
  ["12:00", { partOfDay: "all-day" }, ["fields.partOfDay"]],
  ["14:30", { partOfDay: "all-day" }, []],
])("at %s, the attendance %j has the errors %j", (time, fields, expectedPaths) => {
  const context = createLetterContext({ getCurrentDateTime: () => `2027-01-07T${time}` });
  const body = normalizeBody({
    type: "other",
    kind: "attendance",
    fields: { date: "2027-01-07", ...fields },
  });
  expect(Object.keys(validateDocumentBody(body, context))).toEqual(expectedPaths);
});

describe("a consent's signer", () => {
  test.each([
    ["2015-01-08", ["fields.signer"]],
    ["2015-01-07", []],
  ])("a patient born on %s who signs gets the errors %j", (birthDate, expectedPaths) => {
    const fields = { procedure: "Extraction", risks: "Pain", signer: "patient" };
    const body = normalizeBody({ type: "other", kind: "consent", fields });
    const context = createLetterContext({ patient: { birthDate } });
    expect(Object.keys(validateDocumentBody(body, context))).toEqual(expectedPaths);
  });

  test.each([
    ["2009-01-08", "guardian"],
    ["2009-01-07", "patient"],
  ])("for a patient born on %s it starts as the %s", (birthDate, expectedSigner) => {
    const context = createLetterContext({ patient: { birthDate } });
    expect(createInitialBody({ type: "other", kind: "consent" }, context).fields.signer).toBe(
      expectedSigner,
    );
  });
});
