import { joinParts, pickLocalized } from "../../common";
import { getDisplayName } from "../../patients";
import { createFieldsBlock, createTextBlock } from "../blocks";
import { defineKind } from "../definition";
import { createDiagnosisBlock, createNotesBlock } from "./sharedBlocks";
import { DIAGNOSIS_FIELD } from "./sharedFields";
import { APPOINTMENT_NAMES, formatVisit, validateVisit, VISIT_CARD, VISIT_KEYS } from "./visit";

const WORDING = {
  en: {
    purpose: "Purpose",
    noLeave: "This declaration confirms attendance only. It does not grant leave.",
  },
  "pt-BR": {
    purpose: "Finalidade",
    noLeave: "Esta declaração comprova apenas o comparecimento e não concede afastamento.",
  },
};

export const attendance = defineKind({
  label: { en: "Attendance declaration", "pt-BR": "Declaração de comparecimento" },
  description: {
    en: "Proof of a visit, with no leave",
    "pt-BR": "Comprova a presença, sem afastamento",
  },
  professions: ["doctor", "dentist"],
  getThirdPartyLabel: () => "declaration",
  cards: [
    VISIT_CARD,
    {
      title: { en: "Details", "pt-BR": "Detalhes" },
      subtitle: {
        en: "An employer or a school may read these.",
        "pt-BR": "O empregador ou a escola poderá ler.",
      },
      fields: [
        {
          key: "purpose",
          type: "line",
          label: pickLocalized(WORDING, "purpose"),
          placeholder: {
            en: "Consultation, tests, treatment",
            "pt-BR": "Consulta, exames, tratamento",
          },
          scope: "reusable",
        },
        DIAGNOSIS_FIELD,
      ],
    },
  ],
  validate: validateVisit,
  extractFacts: ({ printed }) => ({ text: printed.purpose }),
  excerptKeys: VISIT_KEYS,
  summaryKeys: VISIT_KEYS,
  formatSummary: ({ facts, printed, language }) =>
    joinParts([formatVisit(printed, language), facts.text]),
  buildBlocks({ printed, language }, { patient, professional }) {
    const wording = WORDING[language];
    const appointment = APPOINTMENT_NAMES[language][professional.profession];
    const visit = formatVisit(printed, language);
    const statement = {
      en: `I declare that ${getDisplayName(patient)} attended ${appointment} on ${visit}.`,
      "pt-BR": `Declaro, para os devidos fins, que ${getDisplayName(patient)} compareceu a ${appointment} no dia ${visit}.`,
    };
    return [
      createTextBlock(null, statement[language]),
      createFieldsBlock([[wording.purpose, printed.purpose]]),
      createDiagnosisBlock(printed.diagnosis, language),
      createNotesBlock(printed.bodyText, language),
      createTextBlock(null, wording.noLeave),
    ];
  },
});
