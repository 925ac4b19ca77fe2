import { describe, expect, test } from "vitest";
import { createLetterContext } from "../../../../test/support/generalDocuments";
import { normalizeBody, validateDocumentBody } from "../documents";
import { listStarterTemplates, type TemplateChoice } from "../templates";
import { buildProtocolDrafts, getBlankUses, listSharedBlankNames } from "./protocolDrafts";

const context = createLetterContext();
const PROTOCOL = {
  name: "Extraction",
  indication: "Caries",
  prescriptionItems: [],
  examItems: [],
  templateIds: [],
};

function buildLetterTemplate(bodyText: string): TemplateChoice {
  return {
    id: bodyText,
    name: "Letter",
    body: normalizeBody({ type: "other", title: "Note", bodyText }),
  };
}

test("a blank is asked once, whatever its case and accents", () => {
  const templates = ["[[Região]] [[Tooth]]", "[[regiao]] [[Side]]"].map(buildLetterTemplate);

  expect(listSharedBlankNames(templates)).toEqual(["Região", "Tooth", "Side"]);
});

test("a shared blank is listed in its sentence from each template", () => {
  const texts = ["Rest today. Stop [[Medicine]] now.", "Start [[medicine]] tomorrow."];

  expect(getBlankUses(texts.map(buildLetterTemplate)).get("medicine")).toEqual([
    "Letter: Stop ___ now.",
    "Letter: Start ___ tomorrow.",
  ]);
});

test("each draft receives only the values of its own blanks", () => {
  const templates = ["[[Tooth]]", "[[constructor]]"].map(buildLetterTemplate);

  const drafts = buildProtocolDrafts(PROTOCOL, templates, { Tooth: "36" }, context);

  expect(drafts.map(({ body }) => body.blankValues)).toEqual([
    { Tooth: "36" },
    { constructor: "" },
  ]);
});

test("the extraction aftercare and attendance starters can be issued once the tooth is given", () => {
  const templates = listStarterTemplates("en").filter(({ id }) =>
    ["extraction-aftercare", "attendance"].includes(id),
  );

  const drafts = buildProtocolDrafts(PROTOCOL, templates, { Tooth: "36" }, context);

  expect(drafts.map(({ body }) => validateDocumentBody(body, context))).toEqual([{}, {}]);
});

describe("a Portuguese starter's blank", () => {
  const starters = listStarterTemplates("pt-BR").filter(({ id }) => id === "extraction-aftercare");

  test("is asked in Portuguese", () => {
    expect(listSharedBlankNames(starters)).toEqual(["Dente"]);
  });

  test("is asked once with its English name in an own template", () => {
    const templates = [...starters, buildLetterTemplate("Exodontia do [[Tooth]]")];

    expect(listSharedBlankNames(templates)).toEqual(["Tooth"]);
    expect(getBlankUses(templates).get("tooth")).toHaveLength(2);
  });

  test("is filled by its Portuguese name beside an own template that has the English one", () => {
    const templates = [...starters, buildLetterTemplate("Exodontia do [[Tooth]]")];

    const [draft] = buildProtocolDrafts(PROTOCOL, templates, { Dente: "36" }, context);

    expect(draft!.body.blankValues).toEqual({ Dente: "36" });
  });

  test("keeps its English name after an empty answer to that name", () => {
    const [draft] = buildProtocolDrafts(PROTOCOL, starters, { Tooth: "" }, context);

    expect(draft!.body.fields.site).toBe("Dente [[Tooth]]");
  });

  test.each(["Dente", "Tooth"])("is filled by an answer to %s", (name) => {
    const drafts = buildProtocolDrafts(PROTOCOL, starters, { [name]: "36" }, context);

    expect(drafts).toMatchObject([
      { body: { fields: { site: `Dente [[${name}]]` }, blankValues: { [name]: "36" } } },
    ]);
  });
});
