import { joinParts } from "../../common";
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
  label: "Fitness statement",
  description: "Fit, restricted or unfit for an activity",
  professions: ["doctor"],
  title: { en: "Fitness statement", "pt-BR": "Atestado de avaliação de aptidão" },
  cards: [
    {
      title: "Examination",
      fields: [
        {
          key: "activity",
          type: "line",
          label: "Activity",
          placeholder: "Swimming, gym training, return to work",
          scope: "reusable",
          requiredMessage: "Name the activity.",
        },
        {
          key: "date",
          type: "date",
          label: "Date examined",
          scope: "document",
          limit: "notFuture",
          requiredMessage: "Choose the date of the examination.",
          getInitialValue: ({ today }) => today,
        },
      ],
    },
    {
      title: "Your finding",
      fields: [
        {
          key: "outcome",
          type: "choice",
          label: "Conclusion",
          scope: "document",
          requiredMessage: "Choose fit, restricted or unfit.",
          options: [
            { value: "fit", label: "Fit", wording: { en: "Fit", "pt-BR": "Apto(a)" } },
            {
              value: "restricted",
              label: "Restricted",
              wording: { en: "Fit with restrictions", "pt-BR": "Apto(a) com restrições" },
            },
            { value: "unfit", label: "Unfit", wording: { en: "Unfit", "pt-BR": "Inapto(a)" } },
          ],
        },
        {
          key: "restrictions",
          type: "prose",
          label: "Restrictions",
          scope: "document",
          condition: { key: "outcome", values: ["restricted"] },
          requiredMessage: "Say what the restrictions are.",
        },
        {
          key: "validUntil",
          type: "date",
          label: "Valid until",
          scope: "document",
          limit: "notPast",
        },
        DIAGNOSIS_FIELD,
      ],
    },
  ],
  describe: ({ printed }) => ({
    subject: printed.activity,
    summary: joinParts([printed.outcome, printed.restrictions]),
  }),
  buildBlocks({ printed, language }, { patient }) {
    const wording = WORDING[language];
    return [
      createTextBlock(null, wording.formatOpening(patient.name, printed.date)),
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
