import { joinParts, pickLocalized, type Language, type LocalizedFieldErrors } from "../../common";
import { getDisplayName } from "../../patients";
import type { DocumentContext } from "../../printouts";
import { createFieldsBlock, createTextBlock } from "../blocks";
import type { GeneralContent } from "../content";
import { defineKind } from "../definition";
import { formatFee, sumFees } from "../fees";
import { hasValue } from "../fieldValues";
import { isPlanRowFilled, readPlanRows, splitTeeth, type PlanRow } from "../rows";
import { createNotesBlock } from "./sharedBlocks";
import {
  AGE_OF_MAJORITY,
  createSignatureBlock,
  createSignerFields,
  isMinor,
  MISSING_SIGNER_MESSAGE,
  validateSignerAge,
} from "./signer";

const WORDING = {
  en: {
    teeth: "Tooth (FDI)",
    procedure: "Procedure",
    fee: "Fee",
    total: "Total",
    paymentTerms: "Payment terms",
    alternatives: "Alternatives",
    validUntil: "Fees valid until",
    closing:
      "Findings during treatment may change this plan. Any change, and its cost, will be agreed with you first.",
    acceptance: "Acceptance",
    formatAcceptance: (patientName: string, total: string) =>
      `I understand and accept this treatment plan for ${patientName}, and its total of ${total} on the terms above.`,
    acceptedOnScreen: "Accepted on the screen",
  },
  "pt-BR": {
    teeth: "Dente (FDI)",
    procedure: "Procedimento",
    fee: "Valor",
    total: "Total",
    paymentTerms: "Condições de pagamento",
    alternatives: "Alternativas de tratamento",
    validUntil: "Valores válidos até",
    closing:
      "Este plano pode mudar conforme os achados durante o tratamento. Qualquer alteração, assim como seu custo, será combinada previamente.",
    acceptance: "Aceite",
    formatAcceptance: (patientName: string, total: string) =>
      `Compreendo e aceito este plano de tratamento de ${patientName} e seu valor total de ${total}, nas condições acima.`,
    acceptedOnScreen: "Aceito na tela",
  },
};

const PROCEDURES_LABEL = { en: "Procedures", "pt-BR": "Procedimentos" };

/** Undefined while any fee of `rows` cannot be parsed, so that a partial total never shows. */
function findTotalCents(rows: readonly PlanRow[]): number | undefined {
  const cents = sumFees(rows.map((row) => row.fee));
  return cents === null || rows.length === 0 ? undefined : cents;
}

function formatTotal(rows: readonly PlanRow[], language: Language): string {
  const cents = findTotalCents(rows);
  return cents === undefined ? "" : formatFee(cents, language);
}

/** The plan is a contract, so no minor accepts it. A plan with no signer prints a line for ink. */
function validateSigner(content: GeneralContent, context: DocumentContext): LocalizedFieldErrors {
  const isSignerUnknown = !hasValue(content.fields.signer) && isMinor(context);
  return isSignerUnknown && content.patientSignature !== null
    ? { "fields.signer": MISSING_SIGNER_MESSAGE }
    : validateSignerAge(content, context, AGE_OF_MAJORITY);
}

export const dentalPlan = defineKind({
  label: { en: "Dental treatment plan", "pt-BR": "Plano de tratamento" },
  description: {
    en: "Teeth, procedures, fees and a total",
    "pt-BR": "Dentes, procedimentos, valores e total",
  },
  professions: ["dentist"],
  title: { en: "Dental treatment plan", "pt-BR": "Plano de tratamento odontológico" },
  cards: [
    {
      title: PROCEDURES_LABEL,
      fields: [
        {
          key: "rows",
          type: "planRows",
          label: PROCEDURES_LABEL,
          scope: "reusable",
          getInitialValue: () => [{ teeth: "", procedure: "", fee: "" }],
        },
      ],
    },
    {
      title: { en: "Terms", "pt-BR": "Condições" },
      fields: [
        {
          key: "paymentTerms",
          type: "prose",
          label: pickLocalized(WORDING, "paymentTerms"),
          placeholder: {
            en: "Deposit, instalments, means of payment",
            "pt-BR": "Entrada, parcelas, forma de pagamento",
          },
          scope: "narrative",
        },
        {
          key: "alternatives",
          type: "prose",
          label: pickLocalized(WORDING, "alternatives"),
          scope: "reusable",
        },
        {
          key: "validUntil",
          type: "date",
          label: { en: "Valid until", "pt-BR": "Válido até" },
          scope: "document",
          limit: "notPast",
        },
      ],
    },
    {
      title: { en: "Who accepts", "pt-BR": "Quem aceita" },
      fields: createSignerFields({ isRequired: false }),
    },
  ],
  takesPatientSignature: true,
  validate: validateSigner,
  extractFacts({ content, mergeText }) {
    const rows = readPlanRows(content.fields.rows).filter(isPlanRowFilled);
    const procedures = rows.map((row) => joinParts([mergeText(row.procedure), row.teeth], " "));
    return {
      text: joinParts(procedures, "; "),
      totalCents: findTotalCents(rows),
      ...(content.patientSignature !== null && { isSignedOnScreen: true }),
    };
  },
  formatSummary: ({ facts: { totalCents, isSignedOnScreen, text }, language }) =>
    joinParts([
      totalCents !== undefined && formatFee(totalCents, language),
      isSignedOnScreen && WORDING[language].acceptedOnScreen,
      text,
    ]),
  buildBlocks(values, context) {
    const { printed, content, language, mergeText } = values;
    const wording = WORDING[language];
    const rows = readPlanRows(content.fields.rows).filter(isPlanRowFilled);
    const total = formatTotal(rows, language);
    return [
      {
        type: "table",
        title: null,
        columns: [
          { label: wording.teeth, align: "left", widthPercent: 21 },
          { label: wording.procedure, align: "left", widthPercent: 43 },
          { label: wording.fee, align: "right", widthPercent: 36 },
        ],
        rows: rows.map((row) => [
          splitTeeth(row.teeth).join(", ") || "–",
          mergeText(row.procedure.trim()),
          formatTotal([row], language),
        ]),
        footer: [wording.total, "", total],
      },
      createTextBlock(wording.paymentTerms, printed.paymentTerms),
      createTextBlock(wording.alternatives, printed.alternatives),
      createFieldsBlock([[wording.validUntil, printed.validUntil]]),
      createNotesBlock(printed.bodyText, language),
      createTextBlock(null, wording.closing),
      // This shares a page with the signature, so it repeats the total.
      createTextBlock(
        wording.acceptance,
        wording.formatAcceptance(getDisplayName(context.patient), total),
      ),
      createSignatureBlock(values, context),
    ];
  },
});
