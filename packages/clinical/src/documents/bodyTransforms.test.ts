import { describe, expect, test } from "vitest";
import { createLetterContext } from "../../../../test/support/generalDocuments";
import { buildItem } from "../../../../test/support/medicineHistory";
import { documentKindSchema } from "../generalDocuments";
import {
  copyBody,
  createInitialBody,
  hasTypedContent,
  normalizeBody,
  toTemplateBody,
} from "./bodyTransforms";
import { validateTemplateBody } from "./documentContent";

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

describe("toTemplateBody", () => {
  test("keeps nothing of a certificate's patient", () => {
    const certificate = normalizeBody({
      type: "certificate",
      certificateDays: 3,
      certificateStart: context.today,
      icdCode: "F32",
      diagnosisConsent: true,
      bodyText: "Ana Teste must avoid [[Activity]].",
      blankValues: { Activity: "driving" },
    });

    expect(toTemplateBody(certificate, context)).toEqual(
      normalizeBody({
        type: "certificate",
        certificateDays: 3,
        bodyText: "{{patient.name}} must avoid [[Activity]].",
      }),
    );
  });

  test("requires an instruction that names the patient to be rewritten", () => {
    const prescriptionItems = [
      buildItem({ drugName: "Losartan", instructions: "Ana takes it at night." }),
    ];

    const body = toTemplateBody(
      normalizeBody({ type: "prescription", prescriptionItems }),
      context,
    );

    expect(JSON.stringify(body)).not.toContain("Ana");
    expect(Object.keys(validateTemplateBody(body))).toEqual(["prescriptionItems.0.instructions"]);
  });
});
