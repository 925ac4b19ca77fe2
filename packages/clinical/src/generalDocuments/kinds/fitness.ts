import { joinParts, pickLocalized } from "../../common";
import { getDisplayName } from "../../patients";
import { createFieldsBlock, createTextBlock } from "../blocks";
import { defineKind } from "../definition";
import { createDiagnosisBlock, createNotesBlock } from "./sharedBlocks";
import { DIAGNOSIS_FIELD } from "./sharedFields";

const WORDING = {
  en: {
    formatOpening: (name: string, date: string) =>
      `I examined ${name} on ${date} and reached the following conclusion.`,
    activity: "Activity",
    outcome: "Conclusion",
    validUntil: "Valid until",
    restrictions: "Restrictions",
    closing:
      "This statement reflects the findings on the day of the examination. Any new symptom calls for a new assessment.",
  },
  "pt-BR": {
    formatOpening: (name: string, date: string) =>
      `Atesto, para os devidos fins, que examinei ${name} em ${date}, com a conclusão a seguir.`,
    activity: "Atividade",
    outcome: "Conclusão",
    validUntil: "Válido até",
    restrictions: "Restrições",
    closing:
      "Este atestado reflete as condições observadas na data do exame. Novos sintomas exigem reavaliação.",
  },
};

export const fitness = defineKind({
  label: { en: "Fitness statement", "pt-BR": "Atestado de aptidão" },
  description: {
    en: "Fit, restricted or unfit for an activity",
    "pt-BR": "Apto, com restrições ou inapto",
  },
  professions: ["doctor"],
  getThirdPartyLabel: () => "certificate",
  title: { en: "Fitness statement", "pt-BR": "Atestado de avaliação de aptidão" },
  cards: [
    {
      title: { en: "Examination", "pt-BR": "Exame" },
      fields: [
        {
          key: "activity",
          type: "line",
          label: pickLocalized(WORDING, "activity"),
          placeholder: {
            en: "Swimming, gym training, return to work",
            "pt-BR": "Natação, academia, trabalho",
          },
          scope: "reusable",
          requiredMessage: { en: "Name the activity.", "pt-BR": "Informe a atividade." },
        },
        {
          key: "date",
          type: "date",
          label: { en: "Date examined", "pt-BR": "Data do exame" },
          scope: "document",
          limit: "notFuture",
          requiredMessage: {
            en: "Choose the date of the examination.",
            "pt-BR": "Escolha a data do exame.",
          },
          getInitialValue: ({ today }) => today,
        },
      ],
    },
    {
      title: { en: "Your finding", "pt-BR": "Sua avaliação" },
      fields: [
        {
          key: "outcome",
          type: "choice",
          label: pickLocalized(WORDING, "outcome"),
          scope: "document",
          requiredMessage: {
            en: "Choose fit, restricted or unfit.",
            "pt-BR": "Escolha apto, com restrições ou inapto.",
          },
          options: [
            {
              value: "fit",
              label: { en: "Fit", "pt-BR": "Apto" },
              wording: { en: "Fit", "pt-BR": "Apto(a)" },
            },
            {
              value: "restricted",
              label: { en: "Restricted", "pt-BR": "Com restrições" },
              wording: { en: "Fit with restrictions", "pt-BR": "Apto(a) com restrições" },
            },
            {
              value: "unfit",
              label: { en: "Unfit", "pt-BR": "Inapto" },
              wording: { en: "Unfit", "pt-BR": "Inapto(a)" },
            },
          ],
        },
        {
          key: "restrictions",
          type: "prose",
          label: pickLocalized(WORDING, "restrictions"),
          scope: "document",
          condition: { key: "outcome", values: ["restricted"] },
          requiredMessage: {
            en: "Say what the restrictions are.",
            "pt-BR": "Descreva as restrições.",
          },
        },
        {
          key: "validUntil",
          type: "date",
          label: pickLocalized(WORDING, "validUntil"),
          scope: "document",
          limit: "notPast",
        },
        DIAGNOSIS_FIELD,
      ],
    },
  ],
  extractFacts: ({ printed }) => ({ subject: printed.activity, text: printed.restrictions }),
  excerptKeys: ["date", "outcome", "validUntil"],
  summaryKeys: ["outcome"],
  formatSummary: ({ facts, printed }) => joinParts([printed.outcome, facts.text]),
  buildBlocks({ printed, language }, { patient }) {
    const wording = WORDING[language];
    return [
      createTextBlock(null, wording.formatOpening(getDisplayName(patient), printed.date)),
      createFieldsBlock([
        [wording.activity, printed.activity],
        [wording.outcome, printed.outcome],
        [wording.validUntil, printed.validUntil],
      ]),
      createTextBlock(wording.restrictions, printed.restrictions),
      createDiagnosisBlock(printed.diagnosis, language),
      createNotesBlock(printed.bodyText, language),
      createTextBlock(null, wording.closing),
    ];
  },
});
