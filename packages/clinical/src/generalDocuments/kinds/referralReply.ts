import { createFieldsBlock, createListBlock, createTextBlock } from "../blocks";
import { defineKind } from "../definition";
import { createAllergiesBlock, createMedicinesBlock, createNotesBlock } from "./sharedBlocks";
import { createHistoryFields, PATIENT_CLINICIAN_FIELD } from "./sharedFields";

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
  label: "Reply to a referral",
  description: "Tell the referrer what you found",
  professions: ["doctor"],
  title: { en: "Reply to a referral", "pt-BR": "Contrarreferência" },
  cards: [
    { title: "Reply to", fields: [PATIENT_CLINICIAN_FIELD] },
    {
      title: "Assessment",
      fields: [
        {
          key: "findings",
          type: "prose",
          label: "Findings",
          scope: "narrative",
          requiredMessage: "Say what you found.",
        },
        { key: "treatmentGiven", type: "prose", label: "What was done", scope: "narrative" },
        {
          key: "medicineChanges",
          type: "list",
          label: "Changes of medicine",
          placeholder: "Started, changed or stopped, and why",
          scope: "narrative",
        },
      ],
    },
    {
      title: "Next steps",
      fields: [
        { key: "plan", type: "prose", label: "Plan", scope: "narrative" },
        {
          key: "followUp",
          type: "choice",
          label: "Who follows up",
          scope: "narrative",
          options: [
            {
              value: "referrer",
              label: "The referrer",
              wording: {
                en: "I am returning the patient to your care.",
                "pt-BR": "O seguimento fica aos seus cuidados.",
              },
            },
            {
              value: "me",
              label: "I do",
              wording: {
                en: "I will continue to follow the patient.",
                "pt-BR": "O seguimento permanece sob meus cuidados.",
              },
            },
            {
              value: "shared",
              label: "Both of us",
              wording: {
                en: "I suggest that we share the follow-up.",
                "pt-BR": "Sugiro mantermos o seguimento em conjunto.",
              },
            },
          ],
        },
      ],
    },
    {
      title: "From the history",
      fields: createHistoryFields({ isTickedByDefault: true, isForColleague: true }),
    },
  ],
  describe: ({ printed }) => ({ subject: printed.recipient, summary: printed.findings }),
  buildBlocks({ printed, language }, { patient }) {
    const wording = WORDING[language];
    return [
      createFieldsBlock([[wording.recipient, printed.recipient]]),
      createTextBlock(null, wording.formatOpening(patient.name)),
      createTextBlock(wording.findings, printed.findings),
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
