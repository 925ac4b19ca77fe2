import { joinParts, type LocalizedFieldErrors } from "../../common";
import { createFieldsBlock, createListBlock, createTextBlock } from "../blocks";
import { defineKind } from "../definition";
import { hasValue } from "../fieldValues";
import { createAllergiesBlock, createMedicinesBlock, createNotesBlock } from "./sharedBlocks";
import {
  createHistoryFields,
  RECIPIENT_FIELD,
  SPECIALTY_FIELD,
  TREATMENTS_FIELD,
} from "./sharedFields";

const WORDING = {
  en: {
    recipient: "To",
    specialty: "Specialty",
    urgency: "Urgency",
    formatOpening: (name: string) =>
      `Dear colleague,\nI would be grateful if you would see ${name}.`,
    question: "Reason for referral",
    summary: "Clinical summary",
    treatments: "Treatment so far",
    results: "Results",
    closing: "Thank you for your help. I would welcome your findings and advice.",
  },
  "pt-BR": {
    recipient: "Aos cuidados de",
    specialty: "Especialidade",
    urgency: "Prioridade",
    formatOpening: (name: string) =>
      `Prezado(a) colega,\nEncaminho ${name} para sua avaliação e conduta.`,
    question: "Motivo do encaminhamento",
    summary: "Resumo clínico",
    treatments: "Tratamentos realizados",
    results: "Resultados de exames",
    closing: "Agradeço a atenção e aguardo a contrarreferência.",
  },
};

export const referral = defineKind({
  label: "Referral",
  description: "Send the patient to a specialist",
  professions: ["doctor", "dentist"],
  title: { en: "Referral", "pt-BR": "Encaminhamento" },
  cards: [
    {
      title: "Refer to",
      fields: [
        SPECIALTY_FIELD,
        RECIPIENT_FIELD,
        {
          key: "urgency",
          type: "choice",
          label: "Urgency",
          scope: "narrative",
          options: [
            { value: "routine", label: "Routine", wording: { en: "Routine", "pt-BR": "Eletiva" } },
            { value: "soon", label: "Soon", wording: { en: "Soon", "pt-BR": "Com brevidade" } },
            { value: "urgent", label: "Urgent", wording: { en: "URGENT", "pt-BR": "URGENTE" } },
          ],
        },
      ],
    },
    {
      title: "The case",
      fields: [
        {
          key: "question",
          type: "prose",
          label: "Question",
          placeholder: "What would you like assessed or done?",
          scope: "reusable",
          requiredMessage: "Say what you are asking of the colleague.",
        },
        { key: "summary", type: "prose", label: "Clinical summary", scope: "narrative" },
      ],
    },
    {
      title: "From the history",
      fields: createHistoryFields({ isTickedByDefault: true, isForColleague: true }),
    },
    {
      title: "Work so far",
      fields: [
        TREATMENTS_FIELD,
        {
          key: "results",
          type: "prose",
          label: "Results",
          placeholder: "Tests and imaging, with dates",
          scope: "narrative",
        },
      ],
    },
  ],
  validate: ({ fields }): LocalizedFieldErrors =>
    hasValue(fields.specialty) || hasValue(fields.recipient)
      ? {}
      : { "fields.specialty": "Name a specialty or a colleague." },
  describe: ({ printed }) => ({
    subject: printed.specialty || printed.recipient,
    summary: joinParts([printed.urgency, printed.question]),
  }),
  buildBlocks({ printed, language }, { patient }) {
    const wording = WORDING[language];
    return [
      createFieldsBlock([
        [wording.recipient, printed.recipient],
        [wording.specialty, printed.specialty],
        [wording.urgency, printed.urgency],
      ]),
      createTextBlock(null, wording.formatOpening(patient.name)),
      createTextBlock(wording.question, printed.question),
      createTextBlock(wording.summary, printed.summary),
      createListBlock(wording.treatments, printed.treatments),
      createTextBlock(wording.results, printed.results),
      createMedicinesBlock(printed.medicines, language),
      createAllergiesBlock(printed.allergies, language),
      createNotesBlock(printed.bodyText, language),
      createTextBlock(null, wording.closing),
    ];
  },
});
