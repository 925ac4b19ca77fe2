import { joinParts, pickLocalized, type LocalizedFieldErrors } from "../../common";
import { getDisplayName } from "../../patients";
import { createFieldsBlock, createListBlock, createTextBlock } from "../blocks";
import { defineKind, type FieldOption } from "../definition";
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
  PATIENT_CLINICIAN_FIELD,
  PROCEDURE_FIELD,
  SUMMARY_FIELD,
} from "./sharedFields";

const REPLY_LINE_COUNT = 5;

const WORDING = {
  en: {
    recipient: "To",
    procedure: "Planned procedure",
    plannedDate: "Planned date",
    formatOpening: (name: string) =>
      `Dear colleague,\nI would be grateful for your advice before I treat ${name}.`,
    questions: "Questions",
    reply: "Your reply, with date, signature and council number",
  },
  "pt-BR": {
    recipient: "Aos cuidados de",
    procedure: "Procedimento proposto",
    plannedDate: "Data prevista",
    formatOpening: (name: string) =>
      `Prezado(a) colega,\nSolicito, por gentileza, seu parecer antes de iniciar o tratamento de ${name}.`,
    questions: "Questões",
    reply: "Parecer, com data, assinatura e número do conselho",
  },
};

const QUESTIONS: FieldOption[] = [
  {
    value: "anticoagulants",
    label: { en: "Anticoagulants", "pt-BR": "Anticoagulantes" },
    wording: {
      en: "Should any anticoagulant or antiplatelet medicine be continued, adjusted or paused? If paused, from when and for how long?",
      "pt-BR":
        "O anticoagulante ou antiagregante, se em uso, deve ser mantido, ajustado ou suspenso? Se suspenso, a partir de quando e por quanto tempo?",
    },
  },
  {
    value: "antibiotic-cover",
    label: { en: "Antibiotic cover", "pt-BR": "Profilaxia antibiótica" },
    wording: {
      en: "Is antibiotic prophylaxis indicated? If so, which regimen do you advise?",
      "pt-BR":
        "Há indicação de profilaxia antibiótica? Em caso afirmativo, qual o esquema recomendado?",
    },
  },
  {
    value: "anaesthetic",
    label: { en: "Anaesthetic", "pt-BR": "Anestésico" },
    wording: {
      en: "Is there any restriction on local anaesthetic, with or without a vasoconstrictor?",
      "pt-BR": "Há restrição ao uso de anestésico local, com ou sem vasoconstritor?",
    },
  },
  {
    value: "stability",
    label: { en: "Safe to proceed", "pt-BR": "Liberação clínica" },
    wording: {
      en: "Is the patient's condition stable enough for this procedure as an outpatient?",
      "pt-BR": "O quadro clínico permite a realização do procedimento em ambiente ambulatorial?",
    },
  },
];

const MISSING_QUESTION_MESSAGE = {
  en: "Tick or write at least one question.",
  "pt-BR": "Marque ou escreva ao menos uma questão.",
};

export const consultationRequest = defineKind({
  label: { en: "Consultation request", "pt-BR": "Solicitação de parecer" },
  description: {
    en: "Ask a colleague before a procedure",
    "pt-BR": "Consulte um colega antes do procedimento",
  },
  professions: ["dentist"],
  cards: [
    {
      title: { en: "What is planned", "pt-BR": "O que está previsto" },
      fields: [
        PROCEDURE_FIELD,
        {
          key: "plannedDate",
          type: "date",
          label: pickLocalized(WORDING, "plannedDate"),
          scope: "document",
          limit: "notPast",
        },
        PATIENT_CLINICIAN_FIELD,
      ],
    },
    {
      title: { en: "What you need to know", "pt-BR": "O que você precisa saber" },
      fields: [
        {
          key: "questions",
          type: "multiChoice",
          label: pickLocalized(WORDING, "questions"),
          scope: "reusable",
          options: QUESTIONS,
        },
        {
          key: "otherQuestions",
          type: "list",
          label: { en: "Other questions", "pt-BR": "Outras questões" },
          scope: "reusable",
        },
        SUMMARY_FIELD,
      ],
    },
    createHistoryCard({ isTickedByDefault: true, isForColleague: true }),
  ],
  validate: ({ fields }): LocalizedFieldErrors =>
    hasValue(fields.questions) || hasValue(fields.otherQuestions)
      ? {}
      : { "fields.questions": MISSING_QUESTION_MESSAGE },
  extractFacts: ({ printed }) => ({
    subject: printed.procedure,
    text: joinParts([printed.recipient, !printed.questions && printed.otherQuestions]),
  }),
  summaryKeys: ["questions"],
  formatSummary: ({ facts, printed }) =>
    joinParts([facts.text, printed.questions.replaceAll("\n", " ")]),
  buildBlocks({ printed, tickedConditions, language }, { patient }) {
    const wording = WORDING[language];
    const questions = joinParts([printed.questions, printed.otherQuestions], "\n");
    return [
      createFieldsBlock([
        [wording.recipient, printed.recipient],
        [wording.procedure, printed.procedure],
        [wording.plannedDate, printed.plannedDate],
      ]),
      createTextBlock(null, wording.formatOpening(getDisplayName(patient))),
      createTextBlock(SUMMARY_FIELD.label[language], printed.summary),
      ...createConditionBlocks(tickedConditions, language),
      createLatestValuesBlock(printed.latestValues, language),
      createMedicinesBlock(printed.medicines, language),
      createAllergiesBlock(printed.allergies, language),
      createListBlock(wording.questions, questions, { ordered: true }),
      createNotesBlock(printed.bodyText, language),
      { type: "ruledLines", title: wording.reply, lineCount: REPLY_LINE_COUNT },
    ];
  },
});
