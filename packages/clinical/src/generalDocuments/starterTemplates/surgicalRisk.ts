import { defineStarter, joinLines, type StarterBlank } from "./starterTemplate";

const ASA_CLASSES = ["I", "II", "III", "IV", "V"];

export const SURGICAL_RISK_BLANKS: readonly StarterBlank[] = [
  { name: { en: "Planned operation", "pt-BR": "Cirurgia proposta" }, type: "text" },
  { name: { en: "Planned date", "pt-BR": "Data prevista" }, type: "date", isOptional: true },
  { name: { en: "History and tests", "pt-BR": "História e exames" }, type: "paragraph" },
  {
    name: { en: "Functional capacity", "pt-BR": "Capacidade funcional" },
    type: "choice",
    options: [
      { en: "4 METs or more", "pt-BR": "4 METs ou mais" },
      { en: "Below 4 METs", "pt-BR": "Abaixo de 4 METs" },
    ],
    isOptional: true,
  },
  {
    name: { en: "ASA class", "pt-BR": "Classe ASA" },
    type: "choice",
    options: ASA_CLASSES.map((numeral) => ({ en: numeral, "pt-BR": numeral })),
  },
  {
    name: { en: "Lee index points", "pt-BR": "Pontos no índice de Lee" },
    type: "number",
    isOptional: true,
  },
  {
    name: { en: "Cardiovascular risk", "pt-BR": "Risco cardiovascular" },
    type: "choice",
    options: [
      { en: "Low", "pt-BR": "Baixo" },
      { en: "Intermediate", "pt-BR": "Intermediário" },
      { en: "High", "pt-BR": "Alto" },
    ],
  },
  {
    name: { en: "Conclusion", "pt-BR": "Conclusão" },
    type: "choice",
    options: [
      { en: "No clinical contraindication", "pt-BR": "Sem contraindicação clínica" },
      { en: "May proceed with precautions", "pt-BR": "Pode ser realizada com cuidados" },
      { en: "Postpone until reassessed", "pt-BR": "Adiar até nova avaliação" },
    ],
  },
  {
    name: { en: "Recommendations", "pt-BR": "Recomendações" },
    type: "paragraph",
    isOptional: true,
  },
];

export const SURGICAL_RISK = defineStarter({
  id: "surgical-risk",
  name: { en: "Surgical risk", "pt-BR": "Risco cirúrgico" },
  professions: ["doctor"],
  kind: "letter",
  blanks: SURGICAL_RISK_BLANKS,
  wording: {
    en: {
      title: "Surgical risk assessment",
      bodyText: joinLines(
        "Planned operation: [[Planned operation]]",
        "Planned date: [[Planned date]]",
      ),
      fields: {
        sections: [
          {
            heading: "History and tests",
            style: "text",
            text: joinLines(
              "[[History and tests]]",
              "Functional capacity: [[Functional capacity]]",
              "Current medicines: {{patient.medicines}}",
              "Allergies: {{patient.allergies}}",
            ),
          },
          {
            heading: "Assessment",
            style: "text",
            text: joinLines(
              "ASA class: [[ASA class]]",
              "Points on the Lee index: [[Lee index points]]",
              "Cardiovascular risk: [[Cardiovascular risk]]",
              "Conclusion: [[Conclusion]]",
            ),
          },
          { heading: "Recommendations", style: "bullets", text: "[[Recommendations]]" },
        ],
      },
    },
    "pt-BR": {
      title: "Avaliação de risco cirúrgico",
      bodyText: joinLines(
        "Cirurgia proposta: [[Cirurgia proposta]]",
        "Data prevista: [[Data prevista]]",
      ),
      fields: {
        sections: [
          {
            heading: "História e exames",
            style: "text",
            text: joinLines(
              "[[História e exames]]",
              "Capacidade funcional: [[Capacidade funcional]]",
              "Medicamentos em uso: {{patient.medicines}}",
              "Alergias: {{patient.allergies}}",
            ),
          },
          {
            heading: "Avaliação",
            style: "text",
            text: joinLines(
              "Classe ASA: [[Classe ASA]]",
              "Pontos no índice de Lee: [[Pontos no índice de Lee]]",
              "Risco cardiovascular: [[Risco cardiovascular]]",
              "Conclusão: [[Conclusão]]",
            ),
          },
          { heading: "Recomendações", style: "bullets", text: "[[Recomendações]]" },
        ],
      },
    },
  },
});
