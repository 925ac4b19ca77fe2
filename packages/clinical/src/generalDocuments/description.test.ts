import { expect, it } from "vitest";
import { findEnglishWords } from "../../../../test/support/findEnglishWords";
import {
  createCompleteContent,
  createLetterContext,
} from "../../../../test/support/generalDocuments";
import type { Language } from "../common";
import {
  createEmptyContent,
  documentKindSchema,
  type DocumentKind,
  type GeneralContent,
} from "./content";
import { buildGeneralSearchText, describeGeneralFacts, extractGeneralFacts } from "./description";

function describeContent(content: GeneralContent, language: Language = "en") {
  return describeGeneralFacts(extractGeneralFacts(content), language);
}

it.each<[DocumentKind, string]>([
  ["letter", "Follow-up letter"],
  ["attendance", "Attendance declaration"],
  ["referral", "Referral: Cardiology"],
  ["consent", "Informed consent: Skin biopsy"],
])("labels a %s %j", (kind, expectedLabel) => {
  expect(describeContent(createCompleteContent(kind)).label).toBe(expectedLabel);
});

it("labels an untitled letter by its kind", () => {
  expect(describeContent(createEmptyContent("letter")).label).toBe("Letter");
});

it.each<[DocumentKind, string]>([
  ["attendance", "7 de janeiro de 2027, das 09:15 às 10:30 · Blood tests"],
  ["referral", "Com brevidade · Is a stress test indicated?"],
  ["consent", "Left forearm · A assinar em papel"],
  ["aftercare", "Left forearm · Retorno em 14 de janeiro de 2027"],
  ["dental-plan", "R$ 1.434,50 · Crown 36; Scaling"],
  ["travel-letter", "Ida em 1 de fevereiro de 2027 · Volta em 20 de fevereiro de 2027"],
])("summarises a %s in Portuguese, and leaves typed text as it is", (kind, expectedSummary) => {
  expect(describeContent(createCompleteContent(kind), "pt-BR").summary).toBe(expectedSummary);
});

it.each(documentKindSchema.options)("words a %s in Portuguese with no English", (kind) => {
  const facts = { ...extractGeneralFacts(createCompleteContent(kind)), subject: "", text: "" };
  const { label, summary } = describeGeneralFacts(facts, "pt-BR");
  expect(findEnglishWords(`${label} ${summary}`)).toEqual([]);
});

it("resolves merge fields in the facts", () => {
  const content = { ...createEmptyContent("letter"), bodyText: "For {{patient.name}}." };
  expect(extractGeneralFacts(content, createLetterContext()).text).toBe("For Ana Teste.");
});

it.each([
  ["Teeth: 46, 47\nLength (mm): 21 \n\nShade: A2", "Teeth: 46, 47 · Length (mm): 21 · Shade: A2"],
  ["Cleared for judo.\nWeight: 70", "Cleared for judo. Weight: 70"],
  ["Please come back\nat 10:30", "Please come back at 10:30"],
])("summarises the lines %j as %j", (bodyText, expectedSummary) => {
  const content = { ...createEmptyContent("letter"), bodyText };
  expect(describeContent(content).summary).toBe(expectedSummary);
});

it("stores no code for a draft's invalid value", () => {
  const content = createCompleteContent("companion", { date: "x".repeat(20_000) });
  expect(extractGeneralFacts(content).codes).toEqual({ partOfDay: "morning" });
});

it("makes a plan searchable by tooth", () => {
  expect(buildGeneralSearchText(createCompleteContent("dental-plan"))).toContain("36");
});

it("shortens a summary between characters", () => {
  const content = { ...createEmptyContent("letter"), bodyText: `a${"🦷".repeat(300)}` };
  expect(describeContent(content).summary).toBe(`a${"🦷".repeat(139)}…`);
});
