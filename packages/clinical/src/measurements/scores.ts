import type { MeasurementDefinition } from "./definition";

function defineScale(maxScore: number): Omit<MeasurementDefinition, "name" | "loincCode"> {
  return {
    category: "survey",
    unit: `/${maxScore}`,
    unitExponents: {
      points: 0,
      pontos: 0,
      pts: 0,
      score: 0,
      [`out of ${maxScore}`]: 0,
      [`de ${maxScore}`]: 0,
    },
    range: [0, maxScore],
    isInteger: true,
    ucumCode: "{score}",
  };
}

export const SCORES = {
  "phq-9": {
    ...defineScale(27),
    name: { en: "PHQ-9", "pt-BR": "PHQ-9" },
    searchTerms: "PHQ9 depression depressão",
    loincCode: "44261-6",
  },
  "gad-7": {
    ...defineScale(21),
    name: { en: "GAD-7", "pt-BR": "GAD-7" },
    searchTerms: "GAD7 anxiety ansiedade",
    loincCode: "70274-6",
  },
  pain: {
    ...defineScale(10),
    name: { en: "Pain", "pt-BR": "Dor" },
    searchTerms: "NRS EVA EVN",
    loincCode: "72514-3",
  },
} satisfies Record<string, MeasurementDefinition>;
