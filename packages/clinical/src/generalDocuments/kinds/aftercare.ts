import { formatPhone, joinParts, pickLocalized } from "../../common";
import { createFieldsBlock, createListBlock } from "../blocks";
import { defineKind } from "../definition";
import { createNotesBlock, createProcedureBlock } from "./sharedBlocks";
import { PROCEDURE_FIELD, SITE_FIELD } from "./sharedFields";

const WORDING = {
  en: {
    instructions: "What to do",
    avoid: "What to avoid",
    warningSigns: "Get help at once if you notice",
    phone: "Phone for questions",
    reviewDate: "Review date",
    formatReview: (date: string) => `Review on ${date}`,
  },
  "pt-BR": {
    instructions: "O que fazer",
    avoid: "O que evitar",
    warningSigns: "Procure atendimento imediatamente em caso de",
    phone: "Telefone para dúvidas",
    reviewDate: "Retorno",
    formatReview: (date: string) => `Retorno em ${date}`,
  },
};

export const aftercare = defineKind({
  label: { en: "Aftercare instructions", "pt-BR": "Orientações pós-procedimento" },
  description: { en: "What to do, avoid and watch for", "pt-BR": "O que fazer, evitar e observar" },
  professions: ["dentist"],
  cards: [
    {
      title: { en: "What was done", "pt-BR": "O que foi feito" },
      fields: [PROCEDURE_FIELD, SITE_FIELD],
    },
    {
      title: { en: "Instructions", "pt-BR": "Orientações" },
      fields: [
        {
          key: "instructions",
          type: "list",
          label: pickLocalized(WORDING, "instructions"),
          scope: "reusable",
          requiredMessage: {
            en: "Say what the patient should do.",
            "pt-BR": "Diga o que o paciente deve fazer.",
          },
        },
        { key: "avoid", type: "list", label: pickLocalized(WORDING, "avoid"), scope: "reusable" },
        {
          key: "warningSigns",
          type: "list",
          label: { en: "Warning signs", "pt-BR": "Sinais de alerta" },
          hint: {
            en: "One on each line. They print in a box.",
            "pt-BR": "Um por linha. São impressos em destaque.",
          },
          scope: "reusable",
        },
      ],
    },
    {
      title: { en: "Follow-up", "pt-BR": "Acompanhamento" },
      fields: [
        {
          key: "phone",
          type: "line",
          label: pickLocalized(WORDING, "phone"),
          scope: "reusable",
          inputKind: "phone",
          getInitialValue: ({ professional }) =>
            professional.phone ? formatPhone(professional.phone) : "",
        },
        {
          key: "reviewDate",
          type: "date",
          label: pickLocalized(WORDING, "reviewDate"),
          scope: "document",
          limit: "notPast",
        },
      ],
    },
  ],
  extractFacts: ({ printed }) => ({
    subject: printed.procedure,
    text: printed.site || printed.reviewDate ? printed.site : printed.instructions,
  }),
  summaryKeys: ["reviewDate"],
  formatSummary: ({ facts, printed: { reviewDate }, language }) =>
    joinParts([facts.text, reviewDate && WORDING[language].formatReview(reviewDate)]),
  buildBlocks({ printed, language }) {
    const wording = WORDING[language];
    return [
      createProcedureBlock(printed, language),
      createListBlock(wording.instructions, printed.instructions),
      createListBlock(wording.avoid, printed.avoid),
      createListBlock(wording.warningSigns, printed.warningSigns, { boxed: true }),
      createFieldsBlock([
        [wording.phone, printed.phone],
        [wording.reviewDate, printed.reviewDate],
      ]),
      createNotesBlock(printed.bodyText, language),
    ];
  },
});
