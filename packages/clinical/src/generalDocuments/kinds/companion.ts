import { createFieldsBlock, createTextBlock } from "../blocks";
import { defineKind } from "../definition";
import { createDiagnosisBlock, createNotesBlock } from "./sharedBlocks";
import { DIAGNOSIS_FIELD } from "./sharedFields";
import { APPOINTMENT_NAMES, formatVisit, validateVisit, VISIT_FIELDS } from "./visit";

const WORDING = {
  en: {
    relationship: "Relationship to the patient",
    noLeave: "This declaration confirms the companion's presence only. It does not grant leave.",
  },
  "pt-BR": {
    relationship: "Parentesco ou vínculo",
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
  label: "Companion declaration",
  description: "For whoever came with the patient",
  professions: ["doctor"],
  title: { en: "Companion declaration", "pt-BR": "Declaração de acompanhante" },
  cards: [
    {
      title: "Companion",
      fields: [
        {
          key: "companion",
          type: "line",
          label: "Companion's name",
          scope: "patient",
          inputKind: "name",
          requiredMessage: "Enter the companion's name.",
        },
        {
          key: "relationship",
          type: "line",
          label: "Relationship to the patient",
          scope: "patient",
          presets: { doctor: RELATIONSHIPS, dentist: RELATIONSHIPS },
        },
      ],
    },
    { title: "Visit", fields: VISIT_FIELDS },
    {
      title: "Details",
      subtitle: "The companion's employer may read these.",
      fields: [DIAGNOSIS_FIELD],
    },
  ],
  validate: validateVisit,
  describe: ({ printed, language }) => ({
    subject: printed.companion,
    summary: formatVisit(printed, language),
  }),
  buildBlocks({ printed, language }, { patient, professional }) {
    const wording = WORDING[language];
    const appointment = APPOINTMENT_NAMES[language][professional.profession];
    const visit = formatVisit(printed, language);
    const statement = {
      en: `I declare that ${printed.companion} accompanied ${patient.name} to ${appointment} on ${visit}.`,
      "pt-BR": `Declaro, para os devidos fins, que ${printed.companion} acompanhou ${patient.name} em ${appointment} no dia ${visit}.`,
    };
    return [
      createTextBlock(null, statement[language]),
      createFieldsBlock([[wording.relationship, printed.relationship]]),
      createDiagnosisBlock(printed.diagnosis, language),
      createNotesBlock(printed.bodyText, language),
      createTextBlock(null, wording.noLeave),
    ];
  },
});
