import { describe, expect, test } from "vitest";
import {
  createCompleteContent,
  createLetterContext,
} from "../../../../test/support/generalDocuments";
import { hashSignedWording } from "../printouts";
import type { DocumentBody } from "./body";
import { applyBodyChanges } from "./bodyChanges";
import { copyBody, normalizeBody } from "./bodyTransforms";
import { buildDocumentPrintout, needsNewSignature } from "./documentContent";

describe("a signed consent", () => {
  const context = createLetterContext();
  const consent = normalizeBody({ type: "other", kind: "consent" });
  const signedConsent = applyBodyChanges(consent, {
    patientSignature: "M1 1L2 2",
    signedWordingHash: hashSignedWording(buildDocumentPrintout(consent, context)),
  });

  function mustBeSignedAgain(body: DocumentBody, laterContext = context): boolean {
    return needsNewSignature(body, buildDocumentPrintout(body, laterContext));
  }

  test("loses its signature on an edit", () => {
    expect(applyBodyChanges(signedConsent, { bodyText: "More" }).patientSignature).toBeNull();
  });

  test("must be signed again after an edit", () => {
    expect(mustBeSignedAgain(applyBodyChanges(signedConsent, { bodyText: "More" }))).toBe(true);
  });

  // Stored drafts hold such hashes, so a change of wording voids their signatures.
  test.each([
    ["en", "patient", "28d716e1465c73fff7418eae6e6221ba139b5d95bd5fd7e02ec0411e54535e05"],
    ["en", "guardian", "5466d6b1739dfa7c6697b74e8866a12c3c95ed296cf1865dcc6b0077f231b794"],
    ["pt-BR", "patient", "aeeb80788978edc1d3ade792c8cd7ad63cac15f1da6ce616432033924ea86fdf"],
    ["pt-BR", "guardian", "92a60bdc762f392bd0fea38fe1a14e347cd414bcb989cf03ee1374f509973255"],
  ] as const)("keeps its stored hash in %s, signed by the %s", (documentLanguage, signer, hash) => {
    const { fields } = createCompleteContent("consent", { signer });
    const body = normalizeBody({ type: "other", kind: "consent", fields });
    const languageContext = createLetterContext({ professional: { documentLanguage } });

    expect(hashSignedWording(buildDocumentPrintout(body, languageContext))).toBe(hash);
  });

  test("stays signed after a birthday and a new letterhead", () => {
    const laterContext = createLetterContext({
      today: "2028-01-07",
      professional: { letterheadName: "New clinic" },
    });
    expect(mustBeSignedAgain(signedConsent, laterContext)).toBe(false);
  });

  test("must be signed again when it was stored without a hash", () => {
    expect(mustBeSignedAgain({ ...consent, patientSignature: "M1 1L2 2" })).toBe(true);
  });

  test("is copied as one that was never signed", () => {
    expect(mustBeSignedAgain(copyBody(signedConsent, context))).toBe(false);
  });
});

describe("the agreement to state a diagnosis", () => {
  const certificate = normalizeBody({
    type: "certificate",
    icdCode: "J11.1",
    diagnosisConsent: true,
  });
  const declaration = normalizeBody({
    type: "other",
    kind: "attendance",
    fields: { diagnosis: "[[Code]]" },
    blankValues: { Code: "J11.1" },
    diagnosisConsent: true,
  });

  test.each<[Partial<DocumentBody>, DocumentBody]>([
    [{ icdCode: "F32.1" }, certificate],
    [{ fields: { diagnosis: "F32.1" } }, declaration],
    [{ blankValues: { Code: "F32.1" } }, declaration],
  ])("is cleared by %j", (changes, body) => {
    expect(applyBodyChanges(body, changes).diagnosisConsent).toBe(false);
  });

  test.each([{ certificateDays: 5 }, { icdCode: "j11.1 " }])("is kept after %j", (changes) => {
    expect(applyBodyChanges(certificate, changes).diagnosisConsent).toBe(true);
  });
});
