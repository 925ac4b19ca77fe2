import { describe, expect, test } from "vitest";
import { buildCondition } from "../../../../test/support/conditionRecords";
import { languageSchema, type Language } from "../common";
import { getConditionCatalog } from "./catalog";
import { parseIcdCode } from "./icdCodes";
import { splitDiagnosisList, suggestConditions } from "./suggestConditions";
import { formatDiagnosis } from "./wording";

function getFirstSuggestion(text: string, language: Language) {
  return suggestConditions(text, { language }).map(formatDiagnosis)[0];
}

describe.each(["hipert", "HAS", "high blood", "I10", "i10", "pressao alta"])("%j", (text) => {
  test("suggests hypertension in English", () => {
    expect(getFirstSuggestion(text, "en")).toBe("Hypertension (I10)");
  });

  test("suggests hypertension in Portuguese", () => {
    expect(getFirstSuggestion(text, "pt-BR")).toBe("Hipertensão arterial (I10)");
  });
});

test.each([
  ["diab", "Diabetes tipo 2 (E11)"],
  ["dm2", "Diabetes tipo 2 (E11)"],
  ["e11,9", "Diabetes tipo 2 (E11.9)"],
  ["dpoc", "DPOC (J44)"],
  ["FA", "Fibrilação atrial (I48)"],
  ["protese mitral", "Prótese valvar mitral (Z95.2)"],
  ["joelho artrose", "Artrose de joelho (M17)"],
  ["artrose no joelho", "Artrose de joelho (M17)"],
  ["vitamina d", "Hipovitaminose D (E55)"],
  ["chagas", "Doença de Chagas (B57)"],
  ["HPV", "Infecção por HPV (B97.7)"],
  ["etilista", "Etilismo (F10)"],
  ["carie", "Cárie (K02)"],
  ["pre eclampsia", "Pré-eclâmpsia (O14.9)"],
])("%j suggests %s first", (text, expected) => {
  expect(getFirstSuggestion(text, "pt-BR")).toBe(expected);
});

test.each(["", "h", "Erdheim-Chester", "(*"])("%j has no suggestion", (text) => {
  expect(suggestConditions(text, { language: "en" })).toEqual([]);
});

test("a matching name comes before a matching synonym", () => {
  expect(suggestConditions("hipert", { language: "pt-BR" })[1]?.name).toBe("Hipertireoidismo");
});

test("a suggestion names the abbreviation that matched", () => {
  expect(suggestConditions("has", { language: "pt-BR" })[0]?.matchedTerm).toBe("HAS");
});

test("a field of codes is offered no procedure without one", () => {
  expect(suggestConditions("vasectomy", { language: "en", requiresCode: true })).toEqual([]);
});

test.each([
  ["pressão alta", "", "pressão alta"],
  ["e11,9", "", "e11,9"],
  ["ansiedade e dep", "", "ansiedade e dep"],
  ["HAS; DM2, dlp", "HAS; DM2, ", "dlp"],
  ["Asma (J45) e hipert", "Asma (J45) e ", "hipert"],
  ["Asthma (J45) + ", "Asthma (J45) + ", ""],
])("the diagnoses %j are %j, and then %j is being typed", (text, finishedText, lastText) => {
  expect(splitDiagnosisList(text)).toEqual({ finishedText, lastText });
});

describe("the patient's own conditions", () => {
  const ownConditions = [
    buildCondition({ name: "Hipertensão gestacional", icdCode: "O13", status: "resolved" }),
    buildCondition({ name: "HAS" }),
    buildCondition({ name: "Asma", icdCode: "J45" }),
  ];

  function suggestNames(text: string) {
    return suggestConditions(text, { language: "pt-BR", ownConditions }).map(({ name }) => name);
  }

  test("are offered while the field is empty, if they are active", () => {
    expect(suggestNames("")).toEqual(["HAS", "Asma"]);
  });

  test("come before the catalogue's, and match by their synonyms", () => {
    expect(suggestNames("hipertens").slice(0, 3)).toEqual([
      "HAS",
      "Hipertensão gestacional",
      "Hipertensão arterial",
    ]);
  });

  test("are not repeated by the catalogue", () => {
    expect(suggestNames("J45")).toEqual(["Asma"]);
  });
});

test("every code of the catalogue is in its stored form", () => {
  const codes = getConditionCatalog().flatMap(({ icdCode }) => icdCode ?? []);

  expect(codes.map(parseIcdCode)).toEqual(codes);
});

test.each(languageSchema.options)("each name in %s suggests its own entry first", (language) => {
  const missedEntries = getConditionCatalog().filter(
    ({ names, icdCode }) =>
      getFirstSuggestion(names[language], language) !==
      formatDiagnosis({ name: names[language], icdCode }),
  );

  expect(missedEntries.map(({ names }) => names[language])).toEqual([]);
});
