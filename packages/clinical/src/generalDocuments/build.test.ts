import { describe, expect, it } from "vitest";
import {
  createCompleteContent,
  createLetterContext,
  printContent,
} from "../../../../test/support/generalDocuments";
import { languageSchema } from "../common";
import { buildGeneralDocument } from "./build";
import { createEmptyContent, documentKindSchema } from "./content";
import { createPrintedValues } from "./printedValues";

const context = createLetterContext();
const TYPED_STEPS = "1. Bite on gauze\n2. Do not rinse\n\nCall if bleeding";

describe.each(languageSchema.options)("in %s", (language) => {
  const localizedContext = createLetterContext({ professional: { documentLanguage: language } });

  it.each(documentKindSchema.options)("a %s prints every value that it holds", (kind) => {
    const content = { ...createCompleteContent(kind), title: "A title of my own" };
    const { printed } = createPrintedValues(content, localizedContext, language);
    const text = printContent(content, localizedContext);
    const lines = Object.values(printed).flatMap((value) => value.split("\n"));
    expect(lines.filter((line) => !text.includes(line))).toEqual([]);
  });
});

describe("a letter", () => {
  it("prints its text as typed, with the gap", () => {
    const content = { ...createEmptyContent("letter"), title: "Care", bodyText: TYPED_STEPS };
    expect(buildGeneralDocument(content, context)).toEqual({
      title: "Care",
      blocks: [{ type: "text", title: null, text: TYPED_STEPS }],
    });
  });

  it("prints sections and lists in their order", () => {
    const sections = [
      { heading: "Steps", style: "numbers", text: "Rest\n\nDrink water\n" },
      { heading: "For {{patient.firstName}}", style: "text", text: "Call us." },
    ];
    const { blocks } = buildGeneralDocument(createCompleteContent("letter", { sections }), context);
    expect(blocks.slice(1)).toEqual([
      {
        type: "list",
        title: "Steps",
        ordered: true,
        items: [{ text: "Rest" }, { text: "Drink water" }],
      },
      { type: "text", title: "For Ana", text: "Call us." },
    ]);
  });

  it("adds no markers to a list that was typed with its own", () => {
    const content = createCompleteContent("letter", {
      sections: [{ style: "bullets", text: TYPED_STEPS }],
    });
    expect(buildGeneralDocument(content, context).blocks[1]).toMatchObject({
      type: "text",
      text: TYPED_STEPS,
    });
  });
});

describe("an attendance declaration", () => {
  it("states the date and hours", () => {
    expect(printContent(createCompleteContent("attendance"))).toContain(
      "Ana Teste attended a medical appointment on 7 January 2027, from 09:15 to 10:30.",
    );
  });

  it("is worded for a dentist in Portuguese", () => {
    const dentistContext = createLetterContext({
      professional: { profession: "dentist", documentLanguage: "pt-BR" },
    });
    expect(printContent(createCompleteContent("attendance"), dentistContext)).toContain(
      "compareceu a atendimento odontológico no dia 7 de janeiro de 2027, das 09:15 às 10:30.",
    );
  });

  it("says that it grants no leave", () => {
    expect(printContent(createCompleteContent("attendance"))).toContain("does not grant leave");
  });
});

describe("a diagnosis", () => {
  it("prints with the line that the patient agreed", () => {
    expect(printContent(createCompleteContent("insurer-letter"))).toContain(
      "M54.5\nThe patient agreed",
    );
  });

  it("stays off the page without the agreement", () => {
    const content = { ...createCompleteContent("insurer-letter"), diagnosisConsent: false };
    expect(printContent(content)).not.toMatch(/M54\.5|Diagnosis/);
  });
});

it("prints no heading for an empty section", () => {
  const content = {
    ...createEmptyContent("report"),
    fields: { findings: "Normal.", history: " \n" },
  };
  expect(buildGeneralDocument(content, context).blocks).toEqual([
    { type: "text", title: "Findings", text: "Normal." },
  ]);
});

it("boxes the warning signs of aftercare instructions", () => {
  const { blocks } = buildGeneralDocument(createCompleteContent("aftercare"), context);
  expect(blocks.filter((block) => "boxed" in block)).toMatchObject([
    { items: [{ text: "Fever" }] },
  ]);
});

it("prints a plan's rows with their exact total", () => {
  expect(
    buildGeneralDocument(createCompleteContent("dental-plan"), context).blocks[0],
  ).toMatchObject({
    rows: [
      ["36", "Crown", "R$ 1,234.50"],
      ["–", "Scaling", "R$ 200.00"],
    ],
    footer: ["Total", "", "R$ 1,434.50"],
  });
});

it.each([null, "M0,0L50,50"])("ends a consent with the guardian's signature %j", (path) => {
  const content = { ...createCompleteContent("consent"), patientSignature: path };
  expect(buildGeneralDocument(content, context).blocks.at(-1)).toMatchObject({
    signers: [{ name: "Rui Prado", role: "Legal guardian · Father", path }],
  });
});
