import { describe, expect, test } from "vitest";
import { createLetterContext } from "../../../../test/support/generalDocuments";
import { languageSchema } from "../common";
import type { BlankDefinition } from "../generalDocuments";
import { hashSignedWording } from "../printouts";
import type { DocumentBody } from "./body";
import { copyBody, normalizeBody, toTemplateBody } from "./bodyTransforms";
import { describeDocument, extractDocumentFacts } from "./description";
import {
  buildDocumentPrintout,
  validateDocumentBody,
  validateTemplateBody,
} from "./documentContent";

const context = createLetterContext();
const portugueseContext = createLetterContext({ professional: { documentLanguage: "pt-BR" } });

const REVIEW_BLANK: BlankDefinition = { name: "Review", type: "date" };

function buildBody(changes: Partial<DocumentBody> = {}): DocumentBody {
  return normalizeBody({
    type: "other",
    title: "Note",
    bodyText: "Review on [[Review]].",
    blanks: [REVIEW_BLANK],
    blankValues: { Review: "2027-02-01" },
    ...changes,
  });
}

describe.each(["other", "certificate"] as const)("a document of type %s", (type) => {
  const fields = { type, certificateDays: 2, certificateStart: context.today };

  test("prints a value in the document language", () => {
    expect(buildDocumentPrintout(buildBody(fields), portugueseContext).blocks).toContainEqual(
      expect.objectContaining({ text: "Review on 1 de fevereiro de 2027." }),
    );
  });

  test("is refused for a value of the wrong type", () => {
    const body = buildBody({ ...fields, blankValues: { Review: "soon" } });
    expect(Object.keys(validateDocumentBody(body, context))).toEqual(["blankValues.Review"]);
  });

  test("is issued with an optional blank left empty", () => {
    const body = buildBody({
      ...fields,
      bodyText: "Rest.\nReview: [[Review]]",
      blanks: [{ ...REVIEW_BLANK, isOptional: true }],
      blankValues: {},
    });
    expect(validateDocumentBody(body, context)).toEqual({});
  });

  test("keeps its definitions but not its dates in a duplicate", () => {
    const body = buildBody({ ...fields, blankValues: { Review: "2027-02-01", Diet: "soft" } });
    const { blanks, blankValues } = copyBody(body, context);
    expect({ blanks, blankValues }).toEqual({
      blanks: [REVIEW_BLANK],
      blankValues: { Diet: "soft" },
    });
  });
});

test.each<[string, BlankDefinition[]]>([
  ["blanks.0.options", [{ name: "Review", type: "choice", options: ["Soon"] }]],
  ["blanks.0.options", [{ name: "Review", type: "choice", options: ["Soon", "SOON"] }]],
  ["blanks.0.options", [{ name: "Review", type: "choice", options: ["Soon", "Later", ""] }]],
  ["blanks.1.name", [REVIEW_BLANK, { name: "review", type: "text" }]],
  ["blanks.0.role", [{ ...REVIEW_BLANK, role: "leaveDays" }]],
  ["blanks.0.isOptional", [{ ...REVIEW_BLANK, role: "leaveStart", isOptional: true }]],
])("a template is refused at %s for %j", (path, blanks) => {
  const body = buildBody({ bodyText: "[[Review]]", blanks });
  expect(Object.keys(validateTemplateBody(body))).toEqual([path]);
});

test("a definition whose blank was deleted blocks nothing", () => {
  const body = buildBody({ bodyText: "Rest.", blanks: [{ name: "Review", type: "choice" }] });
  expect(validateDocumentBody(body, context)).toEqual({});
});

test("a template keeps only the definitions that its texts use", () => {
  const body = buildBody({ blanks: [{ name: "Diet", type: "text" }, REVIEW_BLANK] });
  expect(toTemplateBody(body, context.today).blanks).toEqual([REVIEW_BLANK]);
});

test("the last day of leave is refused with no blanks for the leave", () => {
  const body = buildBody({ bodyText: "Until {{leave.lastDay}}." });
  expect(validateDocumentBody(body, context).bodyText?.en).toContain("needs the blanks");
});

test("a paragraph prints on one line in a title", () => {
  const body = buildBody({
    title: "On [[Topic]]",
    blanks: [{ name: "Topic", type: "paragraph" }],
    blankValues: { Topic: "diet\nand rest" },
  });
  expect(buildDocumentPrintout(body, context).title).toBe("On diet and rest");
});

test.each<[BlankDefinition, string[] | undefined]>([
  [{ name: "Region", type: "teeth" }, ["12"]],
  [{ name: "Teeth", type: "number" }, undefined],
])("a document with %j is listed under the teeth %j", (blank, expectedTeeth) => {
  const body = buildBody({
    bodyText: `[[${blank.name}]]`,
    blanks: [blank],
    blankValues: { [blank.name]: "12" },
  });
  const facts = extractDocumentFacts(body);
  expect(facts.type === "other" && facts.teeth).toEqual(expectedTeeth);
});

test("a change of type that rewords a signed consent voids the signature", () => {
  const body = buildBody({
    kind: "consent",
    fields: { procedure: "Biopsy", risks: "Bleeding", signer: "patient" },
    patientSignature: "M0 0L9 9",
  });
  const signedWordingHash = hashSignedWording(
    buildDocumentPrintout({ ...body, patientSignature: null }, context),
  );
  const signedBody = { ...body, signedWordingHash };
  expect(validateDocumentBody(signedBody, context)).toEqual({});
  expect(Object.keys(validateDocumentBody({ ...signedBody, blanks: [] }, context))).toEqual([
    "patientSignature",
  ]);
});

test.each(languageSchema.options)("a draft's row has a date with no words, in %s", (language) => {
  expect(describeDocument(buildBody(), language).summary).toBe("Review on 01/02/2027.");
});

test("a row named after its template keeps the subject in its summary", () => {
  const body = buildBody({
    kind: "referral",
    fields: { specialty: "Neurology", question: "Seizures?" },
    templateName: "Quick referral",
  });
  expect(describeDocument(body, "en")).toEqual({
    label: "Quick referral",
    summary: expect.stringMatching(/^Neurology · .*Seizures\?/),
  });
});
