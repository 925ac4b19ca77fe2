import { joinParts } from "../../common";
import { getDisplayName } from "../../patients";
import { createFieldsBlock, createTextBlock } from "../blocks";
import { defineKind } from "../definition";
import { createDiagnosisBlock, createNotesBlock } from "./sharedBlocks";
import { DIAGNOSIS_FIELD, RELATIONSHIP_LABEL } from "./sharedFields";
import { APPOINTMENT_NAMES, formatVisit, validateVisit, VISIT_CARD, VISIT_KEYS } from "./visit";

const WORDING = {
  en: {
    noLeave: "This declaration confirms the companion's presence only. It does not grant leave.",
  },
  "pt-BR": {
    noLeave: "Esta declaração comprova apenas o acompanhamento e não concede afastamento.",
  },
};

const RELATIONSHIPS = [
  { en: "Mother", "pt-BR": "Mãe" },
  { en: "Father", "pt-BR": "Pai" },
  { en: "Spouse", "pt-BR": "Cônjuge" },
  { en: "Daughter", "pt-BR": "Filha" },
  { en: "Son", "pt-BR": "Filho" },
  { en: "Legal guardian", "pt-BR": "Responsável legal" },
  { en: "Carer", "pt-BR": "Cuidador(a)" },
];

export const companion = defineKind({
  label: { en: "Companion declaration", "pt-BR": "Declaração de acompanhante" },
  description: {
    en: "For whoever came with the patient",
    "pt-BR": "Para quem veio com o paciente",
  },
  professions: ["doctor"],
  getThirdPartyLabel: () => "declaration",
  cards: [
    {
      title: { en: "Companion", "pt-BR": "Acompanhante" },
      fields: [
        {
          key: "companion",
          type: "line",
          label: { en: "Companion's name", "pt-BR": "Nome do acompanhante" },
          scope: "patient",
          inputKind: "name",
          getGuardianValues: (companion, relationship) => ({ companion, relationship }),
          requiredMessage: {
            en: "Enter the companion's name.",
            "pt-BR": "Informe o nome do acompanhante.",
          },
        },
        {
          key: "relationship",
          type: "line",
          label: RELATIONSHIP_LABEL,
          scope: "patient",
          presets: { doctor: RELATIONSHIPS, dentist: RELATIONSHIPS },
        },
      ],
    },
    VISIT_CARD,
    {
      title: { en: "Details", "pt-BR": "Detalhes" },
      subtitle: {
        en: "The companion's employer may read these.",
        "pt-BR": "O empregador do acompanhante poderá ler.",
      },
      fields: [DIAGNOSIS_FIELD],
    },
  ],
  validate: validateVisit,
  extractFacts: ({ printed }) => ({ subject: printed.companion }),
  excerptKeys: ["companion", ...VISIT_KEYS],
  summaryKeys: VISIT_KEYS,
  formatSummary: ({ facts, printed, language }) =>
    joinParts([formatVisit(printed, language), facts.text]),
  buildBlocks({ printed, language }, { patient, professional }) {
    const wording = WORDING[language];
    const appointment = APPOINTMENT_NAMES[language][professional.profession];
    const visit = formatVisit(printed, language);
    const statement = {
      en: `I declare that ${printed.companion} accompanied ${getDisplayName(patient)} to ${appointment} on ${visit}.`,
      "pt-BR": `Declaro, para os devidos fins, que ${printed.companion} acompanhou ${getDisplayName(patient)} em ${appointment} no dia ${visit}.`,
    };
    return [
      createTextBlock(null, statement[language]),
      createFieldsBlock([[RELATIONSHIP_LABEL[language], printed.relationship]]),
      createDiagnosisBlock(printed.diagnosis, language),
      createNotesBlock(printed.bodyText, language),
      createTextBlock(null, wording.noLeave),
    ];
  },
});
