import type { z } from "zod";
import { answerLinkSchema } from "../../answers";
import { joinParts, type Language, type Localized } from "../../common";
import {
  findMeasurementDefinition,
  findStrikeDate,
  formatNamedValue,
  getMeasurementSearchText,
  isMeasurementCode,
  listUnstruckValues,
  MEASUREMENT_DEFINITIONS,
  measurementFactsSchema,
  type MeasuredValue,
  type MeasurementCode,
} from "../../measurements";
import { defineEvent } from "../definition";

const ENGLISH_WORDING = {
  measurements: "Measurements",
  results: "Results",
  both: "Measurements and results",
  struck: "struck out",
  allStruck: "Values struck out",
};

const WORDING: Localized<typeof ENGLISH_WORDING> = {
  en: ENGLISH_WORDING,
  "pt-BR": {
    measurements: "Medidas",
    results: "Resultados",
    both: "Medidas e resultados",
    struck: "valor anulado",
    allStruck: "Valores anulados",
  },
};

/** An entry shows what is calculated from its values, so those names find it too. */
const DERIVED_CODES: Partial<Record<MeasurementCode, MeasurementCode>> = {
  weight: "bmi",
  creatinine: "egfr",
};

function listCatalogSearchTexts(code: MeasurementCode): string[] {
  const derivedCode = DERIVED_CODES[code];
  const derivedNames = derivedCode ? Object.values(MEASUREMENT_DEFINITIONS[derivedCode].name) : [];
  return [getMeasurementSearchText(code), ...derivedNames];
}

function formatTitle(values: MeasuredValue[], language: Language): string {
  const wording = WORDING[language];
  const results = values.filter(
    (value) => findMeasurementDefinition(value)?.category === "laboratory",
  );
  if (results.length === 0) return wording.measurements;
  return results.length === values.length ? wording.results : wording.both;
}

export const measurementDefinition = defineEvent({
  factsSchema: measurementFactsSchema.extend(answerLinkSchema.shape),
  filterLabel: { en: "Values", "pt-BR": "Medidas e resultados" },
  section: "results",

  describe(facts, language) {
    const valueTexts = facts.values.map((value, valueIndex) => {
      const text = formatNamedValue(value, language);
      return findStrikeDate(facts, valueIndex) ? `${text} (${WORDING[language].struck})` : text;
    });
    return { label: formatTitle(facts.values, language), summary: joinParts(valueTexts) };
  },

  buildLines(facts, language) {
    const values = listUnstruckValues(facts);
    if (values.length === 0) return { title: WORDING[language].allStruck, details: [] };
    const valueTexts = values.map((value) => formatNamedValue(value, language));
    return { title: formatTitle(values, language), details: [valueTexts.join("; ")] };
  },

  // The row groups a number's digits, and a search may not.
  listSearchTexts: ({ values }) =>
    values.flatMap(({ code, value }) => [
      String(value),
      ...(isMeasurementCode(code) ? listCatalogSearchTexts(code) : []),
    ]),

  isVoid: (facts) => listUnstruckValues(facts).length === 0,
});

export const measurementEntrySchema = measurementDefinition.entrySchema;
export type MeasurementHistoryEntry = z.output<typeof measurementEntrySchema>;
