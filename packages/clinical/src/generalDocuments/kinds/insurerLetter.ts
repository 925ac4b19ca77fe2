import { joinParts, pickLocalized, type LocalizedFieldErrors } from "../../common";
import { getDisplayName } from "../../patients";
import { createFieldsBlock, createListBlock, createTextBlock } from "../blocks";
import { defineKind } from "../definition";
import { hasValue } from "../fieldValues";
import {
  createAllergiesBlock,
  createConditionBlocks,
  createDiagnosisBlock,
  createLatestValuesBlock,
  createMedicinesBlock,
  createNotesBlock,
} from "./sharedBlocks";
import { createHistoryCard, DIAGNOSIS_FIELD, TREATMENTS_FIELD } from "./sharedFields";

const WORDING = {
  en: {
    insurer: "To",
    memberNumber: "Member number",
    formatOpening: (name: string) =>
      `I request authorisation of the following for ${name}, who is under my care.`,
    item: "Item requested",
    justification: "Why it is needed",
    treatments: "What was tried",
    risk: "Risk of going without",
    closing: "If this request is declined, please give the reasons in writing.",
  },
  "pt-BR": {
    insurer: "Operadora",
    memberNumber: "Número da carteirinha",
    formatOpening: (name: string) =>
      `Solicito a autorização do item abaixo para ${name}, que está sob meus cuidados.`,
    item: "Item solicitado",
    justification: "Justificativa clínica",
    treatments: "Tratamentos prévios",
    risk: "Riscos da não realização",
    closing: "Em caso de negativa, solicito que a justificativa seja apresentada por escrito.",
  },
};

const MISSING_GROUNDS_MESSAGE = {
  en: "Say why it is needed, what was tried or what is at risk.",
  "pt-BR": "Informe a justificativa, os tratamentos realizados ou os riscos.",
};

export const insurerLetter = defineKind({
  label: { en: "Insurer letter", "pt-BR": "Justificativa ao plano de saúde" },
  description: {
    en: "Justify a treatment or a test",
    "pt-BR": "Justifique um tratamento ou exame",
  },
  professions: ["doctor"],
  getThirdPartyLabel: () => "letter",
  title: { en: "Letter of clinical necessity", "pt-BR": "Justificativa ao plano de saúde" },
  cards: [
    {
      title: { en: "Request", "pt-BR": "Solicitação" },
      fields: [
        {
          key: "item",
          type: "line",
          label: pickLocalized(WORDING, "item"),
          placeholder: {
            en: "A medicine, test or procedure",
            "pt-BR": "Medicamento, exame, cirurgia",
          },
          scope: "reusable",
          requiredMessage: {
            en: "Name what you are requesting.",
            "pt-BR": "Informe o que está solicitando.",
          },
        },
        {
          key: "insurer",
          type: "line",
          label: { en: "Insurer", "pt-BR": "Operadora" },
          scope: "narrative",
          suggestionGroup: "insurers",
          inputKind: "name",
        },
        {
          key: "memberNumber",
          type: "line",
          label: pickLocalized(WORDING, "memberNumber"),
          scope: "patient",
        },
      ],
    },
    {
      title: { en: "Grounds", "pt-BR": "Fundamentação" },
      fields: [
        DIAGNOSIS_FIELD,
        {
          key: "justification",
          type: "prose",
          label: pickLocalized(WORDING, "justification"),
          scope: "narrative",
        },
        TREATMENTS_FIELD,
        { key: "risk", type: "prose", label: pickLocalized(WORDING, "risk"), scope: "reusable" },
      ],
    },
    createHistoryCard({ isTickedByDefault: false }),
  ],
  validate: ({ fields }): LocalizedFieldErrors =>
    [fields.justification, fields.treatments, fields.risk].some(hasValue)
      ? {}
      : { "fields.justification": MISSING_GROUNDS_MESSAGE },
  extractFacts: ({ printed }) => ({
    subject: printed.item,
    text: joinParts([printed.insurer, printed.justification || printed.risk || printed.treatments]),
  }),
  buildBlocks({ printed, tickedConditions, language }, { patient }) {
    const wording = WORDING[language];
    return [
      createFieldsBlock([
        [wording.insurer, printed.insurer],
        [wording.memberNumber, printed.memberNumber],
      ]),
      createTextBlock(null, wording.formatOpening(getDisplayName(patient))),
      createTextBlock(wording.item, printed.item),
      createDiagnosisBlock(printed.diagnosis, language),
      ...createConditionBlocks(tickedConditions, language),
      createTextBlock(wording.justification, printed.justification),
      createLatestValuesBlock(printed.latestValues, language),
      createListBlock(wording.treatments, printed.treatments),
      createTextBlock(wording.risk, printed.risk),
      createMedicinesBlock(printed.medicines, language),
      createAllergiesBlock(printed.allergies, language),
      createNotesBlock(printed.bodyText, language),
      createTextBlock(null, wording.closing),
    ];
  },
});
