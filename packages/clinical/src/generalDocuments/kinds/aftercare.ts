import { formatPhone, joinParts } from "../../common";
import { createFieldsBlock, createListBlock } from "../blocks";
import { defineKind } from "../definition";
import { createNotesBlock } from "./sharedBlocks";
import { PROCEDURE_FIELD, SITE_FIELD } from "./sharedFields";

const WORDING = {
  en: {
    procedure: "Procedure",
    site: "Site",
    instructions: "What to do",
    avoid: "What to avoid",
    warningSigns: "Get help at once if you notice",
    phone: "Phone for questions",
    reviewDate: "Review date",
  },
  "pt-BR": {
    procedure: "Procedimento",
    site: "Local",
    instructions: "O que fazer",
    avoid: "O que evitar",
    warningSigns: "Procure atendimento imediatamente em caso de",
    phone: "Telefone para dúvidas",
    reviewDate: "Retorno",
  },
};

export const aftercare = defineKind({
  label: "Aftercare instructions",
  description: "What to do, avoid and watch for",
  professions: ["dentist"],
  title: { en: "Aftercare instructions", "pt-BR": "Orientações pós-procedimento" },
  cards: [
    { title: "What was done", fields: [PROCEDURE_FIELD, SITE_FIELD] },
    {
      title: "Instructions",
      fields: [
        {
          key: "instructions",
          type: "list",
          label: "What to do",
          scope: "reusable",
          requiredMessage: "Say what the patient should do.",
        },
        { key: "avoid", type: "list", label: "What to avoid", scope: "reusable" },
        {
          key: "warningSigns",
          type: "list",
          label: "Warning signs",
          hint: "One on each line. They print in a box.",
          scope: "reusable",
        },
      ],
    },
    {
      title: "Follow-up",
      fields: [
        {
          key: "phone",
          type: "line",
          label: "Phone for questions",
          scope: "reusable",
          inputKind: "phone",
          getInitialValue: ({ professional }) =>
            professional.phone ? formatPhone(professional.phone) : "",
        },
        {
          key: "reviewDate",
          type: "date",
          label: "Review date",
          scope: "document",
          limit: "notPast",
        },
      ],
    },
  ],
  describe: ({ printed }) => ({
    subject: printed.procedure,
    summary:
      joinParts([printed.site, printed.reviewDate && `Review on ${printed.reviewDate}`]) ||
      printed.instructions,
  }),
  buildBlocks({ printed, language }) {
    const wording = WORDING[language];
    return [
      createFieldsBlock([
        [wording.procedure, printed.procedure],
        [wording.site, printed.site],
      ]),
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
