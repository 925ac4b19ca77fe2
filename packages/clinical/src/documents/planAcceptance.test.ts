import { expect, test } from "vitest";
import { createLetterContext } from "../../../../test/support/generalDocuments";
import { hashSignedWording, type DocumentContext } from "../printouts";
import type { DocumentBody } from "./body";
import { normalizeBody } from "./bodyTransforms";
import { buildDocumentPrintout, validateDocumentBody } from "./documentContent";

const ADULT = createLetterContext({ patient: { name: "Ana Teste", birthDate: "1990-01-01" } });
const MINOR = createLetterContext({ patient: { name: "Téo Teste", birthDate: "2011-01-01" } });

function createPlan(fields: object = {}, fee = "450") {
  const rows = [{ teeth: "36", procedure: "Filling", fee }];
  return normalizeBody({ type: "other", kind: "dental-plan", fields: { rows, ...fields } });
}

function signPlan(body: DocumentBody, context: DocumentContext) {
  const signedWordingHash = hashSignedWording(buildDocumentPrintout(body, context));
  return { ...body, patientSignature: "M1 1L2 2", signedWordingHash };
}

function getSigner(body: DocumentBody, context: DocumentContext) {
  return buildDocumentPrintout(body, context).blocks.find(({ type }) => type === "signatures")
    .signers[0];
}

function listErrorPaths(body: DocumentBody, context: DocumentContext) {
  return Object.keys(validateDocumentBody(body, context));
}

test("a plan prints its payment terms", () => {
  const { blocks } = buildDocumentPrintout(createPlan({ paymentTerms: "3 instalments" }), ADULT);

  expect(blocks).toContainEqual(
    expect.objectContaining({ title: "Payment terms", text: "3 instalments" }),
  );
});

test("an adult's signature prints under the plan", () => {
  const body = signPlan(createPlan({ signer: "patient" }), ADULT);

  expect(listErrorPaths(body, ADULT)).toEqual([]);
  expect(getSigner(body, ADULT)).toEqual({ name: "Ana Teste", role: "Patient", path: "M1 1L2 2" });
});

test("a signature does not cover a changed fee", () => {
  const { fields } = createPlan({}, "950");

  expect(listErrorPaths({ ...signPlan(createPlan(), ADULT), fields }, ADULT)).toEqual([
    "patientSignature",
  ]);
});

test("a teenager cannot accept a plan", () => {
  expect(listErrorPaths(createPlan({ signer: "patient" }), MINOR)).toEqual(["fields.signer"]);
});

test("a minor's guardian signs by name", () => {
  const body = createPlan({
    signer: "guardian",
    guardianName: "Rita",
    guardianRelationship: "Aunt",
  });

  expect(getSigner(body, MINOR)).toMatchObject({ name: "Rita", role: "Legal guardian · Aunt" });
});

test("a minor's plan that names no signer is issued with a guardian's line for ink", () => {
  expect(listErrorPaths(createPlan(), MINOR)).toEqual([]);
  expect(getSigner(createPlan(), MINOR)).toEqual({ name: "", role: "Legal guardian", path: null });
});

test("a minor's plan is not signed on the screen by an unnamed person", () => {
  expect(listErrorPaths(signPlan(createPlan(), MINOR), MINOR)).toEqual(["fields.signer"]);
});
