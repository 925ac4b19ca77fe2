import { joinParts, pickLocalized, type LocalizedFieldErrors } from "../../common";
import { getDisplayName } from "../../patients";
import { createFieldsBlock, createListBlock, createTextBlock } from "../blocks";
import { defineKind } from "../definition";
import { hasValue } from "../fieldValues";
import {
  createAllergiesBlock,
  createConditionBlocks,
  createLatestValuesBlock,
  createMedicinesBlock,
  createNotesBlock,
} from "./sharedBlocks";
import {
  createHistoryCard,
  RECIPIENT_FIELD,
  SPECIALTY_FIELD,
  SUMMARY_FIELD,
  TREATMENTS_FIELD,
} from "./sharedFields";

const WORDING = {
  en: {
    recipient: "To",
    urgency: "Urgency",
    formatOpening: (name: string) =>
      `Dear colleague,\nI would be grateful if you would see ${name}.`,
    question: "Reason for referral",
    treatments: "Treatment so far",
    results: "Results",
    closing: "Thank you for your help. I would welcome your findings and advice.",
  },
  "pt-BR": {
    recipient: "Aos cuidados de",
    urgency: "Prioridade",
    formatOpening: (name: string) =>
      `Prezado(a) colega,\nEncaminho ${name} para sua avaliação e conduta.`,
    question: "Motivo do encaminhamento",
    treatments: "Tratamentos realizados",
    results: "Resultados de exames",
    closing: "Agradeço a atenção e aguardo a contrarreferência.",
  },
};

const MISSING_RECIPIENT_MESSAGE = {
  en: "Name a specialty or a colleague.",
  "pt-BR": "Informe uma especialidade ou um colega.",
};

export const referral = defineKind({
  label: { en: "Referral", "pt-BR": "Encaminhamento" },
  description: { en: "Send the patient to a specialist", "pt-BR": "Encaminhe a um especialista" },
  professions: ["doctor", "dentist"],
  cards: [
    {
      title: { en: "Refer to", "pt-BR": "Encaminhar para" },
      fields: [
        SPECIALTY_FIELD,
        RECIPIENT_FIELD,
        {
          key: "urgency",
          type: "choice",
          label: pickLocalized(WORDING, "urgency"),
          scope: "narrative",
          options: [
            { value: "routine", label: { en: "Routine", "pt-BR": "Eletiva" } },
            { value: "soon", label: { en: "Soon", "pt-BR": "Com brevidade" } },
            {
              value: "urgent",
              label: { en: "Urgent", "pt-BR": "Urgente" },
              wording: { en: "URGENT", "pt-BR": "URGENTE" },
            },
          ],
        },
      ],
    },
    {
      title: { en: "The case", "pt-BR": "O caso" },
      fields: [
        {
          key: "question",
          type: "prose",
          label: { en: "Question", "pt-BR": "Motivo do encaminhamento" },
          placeholder: {
            en: "What would you like assessed or done?",
            "pt-BR": "O que deve ser avaliado ou realizado?",
          },
          scope: "reusable",
          requiredMessage: {
            en: "Say what you are asking of the colleague.",
            "pt-BR": "Diga o que você solicita ao colega.",
          },
        },
        SUMMARY_FIELD,
      ],
    },
    createHistoryCard({ isTickedByDefault: true, isForColleague: true }),
    {
      title: { en: "Work so far", "pt-BR": "O que já foi feito" },
      fields: [
        TREATMENTS_FIELD,
        {
          key: "results",
          type: "prose",
          label: pickLocalized(WORDING, "results"),
          placeholder: {
            en: "Tests and imaging, with dates",
            "pt-BR": "Laboratório e imagem, com datas",
          },
          scope: "narrative",
        },
      ],
    },
  ],
  validate: ({ fields }): LocalizedFieldErrors =>
    hasValue(fields.specialty) || hasValue(fields.recipient)
      ? {}
      : { "fields.specialty": MISSING_RECIPIENT_MESSAGE },
  extractFacts: ({ printed }) => ({
    subject: printed.specialty || printed.recipient,
    text: printed.question,
  }),
  summaryKeys: ["urgency"],
  formatSummary: ({ facts, printed }) => joinParts([printed.urgency, facts.text]),
  buildBlocks({ printed, tickedConditions, language }, { patient }) {
    const wording = WORDING[language];
    return [
      createFieldsBlock([
        [wording.recipient, printed.recipient],
        [SPECIALTY_FIELD.label[language], printed.specialty],
        [wording.urgency, printed.urgency],
      ]),
      createTextBlock(null, wording.formatOpening(getDisplayName(patient))),
      createTextBlock(wording.question, printed.question),
      createTextBlock(SUMMARY_FIELD.label[language], printed.summary),
      ...createConditionBlocks(tickedConditions, language),
      createListBlock(wording.treatments, printed.treatments),
      createLatestValuesBlock(printed.latestValues, language),
      createTextBlock(wording.results, printed.results),
      createMedicinesBlock(printed.medicines, language),
      createAllergiesBlock(printed.allergies, language),
      createNotesBlock(printed.bodyText, language),
      createTextBlock(null, wording.closing),
    ];
  },
});
