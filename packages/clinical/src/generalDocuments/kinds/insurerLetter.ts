import { joinParts, type LocalizedFieldErrors } from "../../common";
import { createFieldsBlock, createListBlock, createTextBlock } from "../blocks";
import { defineKind } from "../definition";
import { hasValue } from "../fieldValues";
import {
  createAllergiesBlock,
  createDiagnosisBlock,
  createMedicinesBlock,
  createNotesBlock,
} from "./sharedBlocks";
import { createHistoryFields, DIAGNOSIS_FIELD, TREATMENTS_FIELD } from "./sharedFields";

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

export const insurerLetter = defineKind({
  label: "Insurer letter",
  description: "Justify a treatment or a test",
  professions: ["doctor"],
  title: { en: "Letter of clinical necessity", "pt-BR": "Justificativa ao plano de saúde" },
  cards: [
    {
      title: "Request",
      fields: [
        {
          key: "item",
          type: "line",
          label: "Item requested",
          placeholder: "A medicine, test or procedure",
          scope: "reusable",
          requiredMessage: "Name what you are requesting.",
        },
        {
          key: "insurer",
          type: "line",
          label: "Insurer",
          scope: "narrative",
          suggestionGroup: "insurers",
          inputKind: "name",
        },
        { key: "memberNumber", type: "line", label: "Member number", scope: "patient" },
      ],
    },
    {
      title: "Grounds",
      fields: [
        DIAGNOSIS_FIELD,
        { key: "justification", type: "prose", label: "Why it is needed", scope: "narrative" },
        TREATMENTS_FIELD,
        { key: "risk", type: "prose", label: "Risk of going without", scope: "reusable" },
      ],
    },
    { title: "From the history", fields: createHistoryFields({ isTickedByDefault: false }) },
  ],
  validate: ({ fields }): LocalizedFieldErrors =>
    [fields.justification, fields.treatments, fields.risk].some(hasValue)
      ? {}
      : { "fields.justification": "Say why it is needed, what was tried or what is at risk." },
  describe: ({ printed }) => ({
    subject: printed.item,
    summary: joinParts([
      printed.insurer,
      printed.justification || printed.risk || printed.treatments,
    ]),
  }),
  buildBlocks({ printed, language }, { patient }) {
    const wording = WORDING[language];
    return [
      createFieldsBlock([
        [wording.insurer, printed.insurer],
        [wording.memberNumber, printed.memberNumber],
      ]),
      createTextBlock(null, wording.formatOpening(patient.name)),
      createTextBlock(wording.item, printed.item),
      createDiagnosisBlock(printed.diagnosis, language),
      createTextBlock(wording.justification, printed.justification),
      createListBlock(wording.treatments, printed.treatments),
      createTextBlock(wording.risk, printed.risk),
      createMedicinesBlock(printed.medicines, language),
      createAllergiesBlock(printed.allergies, language),
      createNotesBlock(printed.bodyText, language),
      createTextBlock(null, wording.closing),
    ];
  },
});
