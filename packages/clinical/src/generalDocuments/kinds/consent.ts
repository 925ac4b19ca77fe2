import { joinParts, pickLocalized } from "../../common";
import { getDisplayName } from "../../patients";
import { createListBlock, createTextBlock } from "../blocks";
import { defineKind } from "../definition";
import { createNotesBlock, createProcedureBlock } from "./sharedBlocks";
import { PROCEDURE_FIELD, SITE_FIELD } from "./sharedFields";
import {
  createSignatureBlock,
  createSignerFields,
  formatDeclarant,
  validateSignerAge,
} from "./signer";

const MINIMUM_SIGNING_AGE = 12;

const WORDING = {
  en: {
    aim: "Aim",
    benefits: "Expected benefits",
    risks: "Risks and possible complications",
    alternatives: "Alternatives",
    noTreatment: "Without treatment",
    declaration: "Declaration",
    formatDeclaration: (signer: string, professional: string, procedure: string) =>
      `I, ${signer}, confirm that ${professional} explained the above in words that I understand, and that my questions were answered. I understand that no result can be guaranteed. I may withdraw this consent at any time, without giving a reason and without any effect on future care.\n\nI freely consent to the procedure: ${procedure}.`,
    signedOnScreen: "Signed on the screen",
    signedInInk: "To be signed in ink",
  },
  "pt-BR": {
    aim: "Objetivo",
    benefits: "Benefícios esperados",
    risks: "Riscos e possíveis complicações",
    alternatives: "Alternativas",
    noTreatment: "Consequências de não tratar",
    declaration: "Declaração",
    formatDeclaration: (signer: string, professional: string, procedure: string) =>
      `Eu, ${signer}, declaro que recebi de ${professional} as informações acima, em linguagem clara, e que minhas dúvidas foram esclarecidas. Estou ciente de que não há garantia de resultado. Posso revogar este consentimento a qualquer momento, sem justificativa e sem prejuízo do atendimento.\n\nAutorizo, de livre vontade, a realização do procedimento: ${procedure}.`,
    signedOnScreen: "Assinado na tela",
    signedInInk: "A assinar em papel",
  },
};

export const consent = defineKind({
  label: { en: "Informed consent", "pt-BR": "Termo de consentimento" },
  description: { en: "Signed on the screen or in ink", "pt-BR": "Assinado na tela ou à caneta" },
  professions: ["dentist"],
  title: { en: "Informed consent", "pt-BR": "Termo de consentimento livre e esclarecido" },
  cards: [
    {
      title: { en: "What is proposed", "pt-BR": "O que se propõe" },
      fields: [
        PROCEDURE_FIELD,
        SITE_FIELD,
        { key: "aim", type: "prose", label: pickLocalized(WORDING, "aim"), scope: "reusable" },
        {
          key: "benefits",
          type: "list",
          label: { en: "Benefits", "pt-BR": "Benefícios" },
          scope: "reusable",
        },
      ],
    },
    {
      title: { en: "What to weigh", "pt-BR": "O que considerar" },
      subtitle: {
        en: "The right to withdraw always prints.",
        "pt-BR": "O direito de revogar é sempre impresso.",
      },
      fields: [
        {
          key: "risks",
          type: "list",
          label: { en: "Risks", "pt-BR": "Riscos" },
          scope: "reusable",
          requiredMessage: {
            en: "List the risks that you explained.",
            "pt-BR": "Liste os riscos que você explicou.",
          },
        },
        {
          key: "alternatives",
          type: "list",
          label: pickLocalized(WORDING, "alternatives"),
          scope: "reusable",
        },
        {
          key: "noTreatment",
          type: "prose",
          label: { en: "Result of no treatment", "pt-BR": "Consequências de não tratar" },
          scope: "reusable",
        },
      ],
    },
    {
      title: { en: "Who consents", "pt-BR": "Quem consente" },
      fields: createSignerFields({ isRequired: true }),
    },
  ],
  takesPatientSignature: true,
  validate: (content, context) => validateSignerAge(content, context, MINIMUM_SIGNING_AGE),
  extractFacts: ({ printed, content }) => ({
    subject: printed.procedure,
    text: printed.site,
    isSignedOnScreen: content.patientSignature !== null,
  }),
  formatSummary({ facts, language }) {
    const { signedOnScreen, signedInInk } = WORDING[language];
    return joinParts([facts.text, facts.isSignedOnScreen ? signedOnScreen : signedInInk]);
  },
  buildBlocks(values, context) {
    const { printed, language } = values;
    const { patient, professional } = context;
    const wording = WORDING[language];
    const declarant = formatDeclarant(printed.guardianName, getDisplayName(patient), language);
    // The declaration shares a page with the signature, so it names what is signed.
    const procedure = joinParts([printed.procedure, printed.site && `(${printed.site})`], " ");
    return [
      createProcedureBlock(printed, language),
      createTextBlock(wording.aim, printed.aim),
      createListBlock(wording.benefits, printed.benefits),
      createListBlock(wording.risks, printed.risks),
      createListBlock(wording.alternatives, printed.alternatives),
      createTextBlock(wording.noTreatment, printed.noTreatment),
      createNotesBlock(printed.bodyText, language),
      createTextBlock(
        wording.declaration,
        wording.formatDeclaration(declarant, professional.name, procedure),
      ),
      createSignatureBlock(values, context),
    ];
  },
});
