import { expect, test } from "vitest";
import { createLetterContext } from "../../../../test/support/generalDocuments";
import { normalizeBody, validateDocumentBody } from "../documents";
import type { BlankDefinition } from "../generalDocuments";
import { listStarterTemplates, type TemplateChoice } from "../templates";
import { buildProtocolDrafts, listSharedBlanks } from "./protocolDrafts";

const context = createLetterContext();
const PROTOCOL = {
  name: "Visit",
  indication: "Review",
  prescriptionItems: [],
  examItems: [],
  templateIds: [],
};

function buildTemplate(blank: Omit<BlankDefinition, "name">): TemplateChoice {
  const blanks = [{ ...blank, name: "Review" }];
  const body = normalizeBody({ type: "other", title: "Note", bodyText: "[[Review]]", blanks });
  return { id: blank.type, name: "Letter", body };
}

const TEXT_AND_DATE_TEMPLATES = [buildTemplate({ type: "text" }), buildTemplate({ type: "date" })];

test("a blank that one template types is asked with that type", () => {
  expect(listSharedBlanks(TEXT_AND_DATE_TEMPLATES)).toEqual([{ name: "Review", type: "date" }]);
});

test("a blank that one template requires is not optional", () => {
  const templates = [
    buildTemplate({ type: "date", isOptional: true }),
    buildTemplate({ type: "date" }),
  ];
  expect(listSharedBlanks(templates)).toEqual([{ name: "Review", type: "date" }]);
});

test("a date reaches a text blank in words", () => {
  const drafts = buildProtocolDrafts(
    PROTOCOL,
    TEXT_AND_DATE_TEMPLATES,
    { Review: "2027-02-01" },
    context,
  );
  expect(drafts.map(({ body }) => body.blankValues.Review)).toEqual([
    "1 February 2027",
    "2027-02-01",
  ]);
});

test("a starter's blank keeps its type under its name in the other language", () => {
  const starters = listStarterTemplates("pt-BR").filter(({ id }) => id === "medicine-at-school");
  const answers = { "Medicine and dose": "Salbutamol", "Time of day": "10:00", "Last day": "soon" };
  const drafts = buildProtocolDrafts(PROTOCOL, starters, answers, context);
  expect(drafts.flatMap(({ body }) => Object.keys(validateDocumentBody(body, context)))).toEqual([
    "blankValues.Last day",
  ]);
});
