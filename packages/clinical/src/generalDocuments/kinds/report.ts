import { pickLocalized, type LocalizedFieldErrors } from "../../common";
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
    requester: "Requested by",
    history: "History",
    findings: "Findings",
    treatments: "Treatment",
    response: "Response to treatment",
    limitations: "Limitations",
    prognosis: "Prognosis",
  },
  "pt-BR": {
    requester: "Solicitante",
    history: "História clínica",
    findings: "Achados clínicos e de exames",
    treatments: "Tratamentos realizados",
    response: "Resposta ao tratamento",
    limitations: "Limitações funcionais",
    prognosis: "Prognóstico",
  },
};

const CONTENT_KEYS = ["history", "findings", "treatments", "response", "limitations", "prognosis"];

const MISSING_CONTENT_MESSAGE = {
  en: "Write at least one section of the report.",
  "pt-BR": "Preencha ao menos uma seção do relatório.",
};

export const report = defineKind({
  label: { en: "Report", "pt-BR": "Relatório" },
  description: {
    en: "History, findings and prognosis",
    "pt-BR": "História, achados e prognóstico",
  },
  professions: ["doctor"],
  getThirdPartyLabel: () => "letter",
  title: { en: "Clinical report", "pt-BR": "Relatório clínico" },
  cards: [
    {
      title: { en: "The case", "pt-BR": "O caso" },
      fields: [
        {
          key: "requester",
          type: "line",
          label: pickLocalized(WORDING, "requester"),
          placeholder: {
            en: "The patient, a school, a court",
            "pt-BR": "Paciente, escola, Justiça",
          },
          scope: "narrative",
        },
        {
          key: "history",
          type: "prose",
          label: pickLocalized(WORDING, "history"),
          scope: "narrative",
        },
        {
          key: "findings",
          type: "prose",
          label: pickLocalized(WORDING, "findings"),
          scope: "narrative",
        },
        DIAGNOSIS_FIELD,
      ],
    },
    {
      title: { en: "Treatment", "pt-BR": "Tratamento" },
      fields: [
        TREATMENTS_FIELD,
        {
          key: "response",
          type: "prose",
          label: pickLocalized(WORDING, "response"),
          scope: "narrative",
        },
      ],
    },
    createHistoryCard({ isTickedByDefault: false }),
    {
      title: { en: "Outlook", "pt-BR": "Evolução" },
      fields: [
        {
          key: "limitations",
          type: "prose",
          label: pickLocalized(WORDING, "limitations"),
          scope: "narrative",
        },
        {
          key: "prognosis",
          type: "prose",
          label: pickLocalized(WORDING, "prognosis"),
          scope: "narrative",
        },
      ],
    },
  ],
  validate: ({ fields, bodyText }): LocalizedFieldErrors =>
    hasValue(bodyText) || CONTENT_KEYS.some((key) => hasValue(fields[key]))
      ? {}
      : { "fields.history": MISSING_CONTENT_MESSAGE },
  extractFacts: ({ printed }) => ({
    subject: printed.requester,
    text: printed.findings || printed.history || printed.treatments || printed.bodyText,
  }),
  buildBlocks({ printed, tickedConditions, language }) {
    const wording = WORDING[language];
    return [
      createFieldsBlock([[wording.requester, printed.requester]]),
      createTextBlock(wording.history, printed.history),
      ...createConditionBlocks(tickedConditions, language),
      createTextBlock(wording.findings, printed.findings),
      createLatestValuesBlock(printed.latestValues, language),
      createDiagnosisBlock(printed.diagnosis, language),
      createListBlock(wording.treatments, printed.treatments),
      createTextBlock(wording.response, printed.response),
      createMedicinesBlock(printed.medicines, language),
      createAllergiesBlock(printed.allergies, language),
      createTextBlock(wording.limitations, printed.limitations),
      createTextBlock(wording.prognosis, printed.prognosis),
      createNotesBlock(printed.bodyText, language),
    ];
  },
});
