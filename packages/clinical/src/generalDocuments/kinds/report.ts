import type { LocalizedFieldErrors } from "../../common";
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

export const report = defineKind({
  label: "Report",
  description: "History, findings and prognosis",
  professions: ["doctor"],
  title: { en: "Clinical report", "pt-BR": "Relatório clínico" },
  cards: [
    {
      title: "The case",
      fields: [
        {
          key: "requester",
          type: "line",
          label: "Requested by",
          placeholder: "The patient, a school, a court",
          scope: "narrative",
        },
        { key: "history", type: "prose", label: "History", scope: "narrative" },
        { key: "findings", type: "prose", label: "Findings", scope: "narrative" },
        DIAGNOSIS_FIELD,
      ],
    },
    {
      title: "Treatment",
      fields: [
        TREATMENTS_FIELD,
        { key: "response", type: "prose", label: "Response to treatment", scope: "narrative" },
      ],
    },
    { title: "From the history", fields: createHistoryFields({ isTickedByDefault: false }) },
    {
      title: "Outlook",
      fields: [
        { key: "limitations", type: "prose", label: "Limitations", scope: "narrative" },
        { key: "prognosis", type: "prose", label: "Prognosis", scope: "narrative" },
      ],
    },
  ],
  validate: ({ fields, bodyText }): LocalizedFieldErrors =>
    hasValue(bodyText) || CONTENT_KEYS.some((key) => hasValue(fields[key]))
      ? {}
      : { "fields.history": "Write at least one section of the report." },
  describe: ({ printed }) => ({
    subject: printed.requester,
    summary: printed.findings || printed.history || printed.treatments || printed.bodyText,
  }),
  buildBlocks({ printed, language }) {
    const wording = WORDING[language];
    return [
      createFieldsBlock([[wording.requester, printed.requester]]),
      createTextBlock(wording.history, printed.history),
      createTextBlock(wording.findings, printed.findings),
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
