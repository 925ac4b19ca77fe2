import { describe, expect, test } from "vitest";
import { createLetterContext } from "../../../../test/support/generalDocuments";
import { buildItem } from "../../../../test/support/medicineHistory";
import { documentKindSchema } from "../generalDocuments";
import { copyBody, createInitialBody, hasTypedContent, normalizeBody } from "./bodyTransforms";

const context = createLetterContext();

test("a new certificate starts today, with no number of days", () => {
  expect(createInitialBody({ type: "certificate", kind: null }, context)).toMatchObject({
    certificateStart: context.today,
    certificateDays: null,
  });
});

describe("hasTypedContent", () => {
  test.each(documentKindSchema.options)("is false for a new %s", (kind) => {
    expect(hasTypedContent(createInitialBody({ type: "other", kind }, context), context)).toBe(
      false,
    );
  });

  test.each([
    ["", false],
    ["TSH", true],
  ])("for an exam named %j is %s", (examName, expected) => {
    const body = normalizeBody({ type: "exam", examItems: [{ examName, indication: "" }] });

    expect(hasTypedContent(body, context)).toBe(expected);
  });
});

test("a copy asks again whether an item replaces a current medicine", () => {
  const prescriptionItems = [buildItem({ drugName: "Losartan", relationToCurrent: "adds" })];

  const copy = copyBody(normalizeBody({ type: "prescription", prescriptionItems }), context);

  expect(copy.prescriptionItems).toEqual([{ ...prescriptionItems[0], relationToCurrent: null }]);
});
