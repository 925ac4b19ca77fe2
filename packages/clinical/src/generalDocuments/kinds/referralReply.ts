import { pickLocalized } from "../../common";
import { getDisplayName } from "../../patients";
import { createFieldsBlock, createListBlock, createTextBlock } from "../blocks";
import { defineKind } from "../definition";
import {
  createAllergiesBlock,
  createConditionBlocks,
  createLatestValuesBlock,
  createMedicinesBlock,
  createNotesBlock,
} from "./sharedBlocks";
import { createHistoryCard, PATIENT_CLINICIAN_FIELD } from "./sharedFields";

const WORDING = {
  en: {
    recipient: "To",
    formatOpening: (name: string) => `Dear colleague,\nThank you for referring ${name}.`,
    findings: "Findings",
    treatmentGiven: "What was done",
    medicineChanges: "Changes of medicine",
    plan: "Plan",
    followUp: "Follow-up",
    closing: "Please contact me if you have any questions.",
  },
  "pt-BR": {
    recipient: "Aos cuidados de",
    formatOpening: (name: string) => `Prezado(a) colega,\nAgradeço o encaminhamento de ${name}.`,
    findings: "Avaliação",
    treatmentGiven: "Conduta realizada",
    medicineChanges: "Alterações na medicação",
    plan: "Plano terapêutico",
    followUp: "Seguimento",
    closing: "Permaneço à disposição para esclarecimentos.",
  },
};

export const referralReply = defineKind({
  label: { en: "Reply to a referral", "pt-BR": "Contrarreferência" },
  description: { en: "Tell the referrer what you found", "pt-BR": "Responda a quem encaminhou" },
  professions: ["doctor"],
  cards: [
    { title: { en: "Reply to", "pt-BR": "Responder a" }, fields: [PATIENT_CLINICIAN_FIELD] },
    {
      title: { en: "Assessment", "pt-BR": "Atendimento" },
      fields: [
        {
          key: "findings",
          type: "prose",
          label: pickLocalized(WORDING, "findings"),
          scope: "narrative",
          requiredMessage: { en: "Say what you found.", "pt-BR": "Descreva sua avaliação." },
        },
        {
          key: "treatmentGiven",
          type: "prose",
          label: pickLocalized(WORDING, "treatmentGiven"),
          scope: "narrative",
        },
        {
          key: "medicineChanges",
          type: "list",
          label: pickLocalized(WORDING, "medicineChanges"),
          placeholder: {
            en: "Started, changed or stopped, and why",
            "pt-BR": "O que iniciou, alterou ou suspendeu, e por quê",
          },
          scope: "narrative",
        },
      ],
    },
    {
      title: { en: "Next steps", "pt-BR": "Próximos passos" },
      fields: [
        { key: "plan", type: "prose", label: pickLocalized(WORDING, "plan"), scope: "narrative" },
        {
          key: "followUp",
          type: "choice",
          label: { en: "Who follows up", "pt-BR": "Quem faz o seguimento" },
          scope: "narrative",
          options: [
            {
              value: "referrer",
              label: { en: "The referrer", "pt-BR": "Quem encaminhou" },
              wording: {
                en: "I am returning the patient to your care.",
                "pt-BR": "O seguimento fica aos seus cuidados.",
              },
            },
            {
              value: "me",
              label: { en: "I do", "pt-BR": "Eu" },
              wording: {
                en: "I will continue to follow the patient.",
                "pt-BR": "O seguimento permanece sob meus cuidados.",
              },
            },
            {
              value: "shared",
              label: { en: "Both of us", "pt-BR": "Em conjunto" },
              wording: {
                en: "I suggest that we share the follow-up.",
                "pt-BR": "Sugiro mantermos o seguimento em conjunto.",
              },
            },
          ],
        },
      ],
    },
    createHistoryCard({ isTickedByDefault: true, isForColleague: true }),
  ],
  extractFacts: ({ printed }) => ({ subject: printed.recipient, text: printed.findings }),
  buildBlocks({ printed, tickedConditions, language }, { patient }) {
    const wording = WORDING[language];
    return [
      createFieldsBlock([[wording.recipient, printed.recipient]]),
      createTextBlock(null, wording.formatOpening(getDisplayName(patient))),
      createTextBlock(wording.findings, printed.findings),
      ...createConditionBlocks(tickedConditions, language),
      createLatestValuesBlock(printed.latestValues, language),
      createTextBlock(wording.treatmentGiven, printed.treatmentGiven),
      createListBlock(wording.medicineChanges, printed.medicineChanges),
      createMedicinesBlock(printed.medicines, language),
      createAllergiesBlock(printed.allergies, language),
      createTextBlock(wording.plan, printed.plan),
      createTextBlock(wording.followUp, printed.followUp),
      createNotesBlock(printed.bodyText, language),
      createTextBlock(null, wording.closing),
    ];
  },
});
