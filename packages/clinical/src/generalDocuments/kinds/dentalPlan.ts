import { joinParts, pickLocalized, type Language } from "../../common";
import { createFieldsBlock, createTextBlock } from "../blocks";
import { defineKind } from "../definition";
import { formatFee, sumFees } from "../fees";
import { isPlanRowFilled, readPlanRows, splitTeeth, type PlanRow } from "../rows";
import { createNotesBlock } from "./sharedBlocks";

const WORDING = {
  en: {
    teeth: "Tooth (FDI)",
    procedure: "Procedure",
    fee: "Fee",
    total: "Total",
    alternatives: "Alternatives",
    validUntil: "Fees valid until",
    closing:
      "Findings during treatment may change this plan. Any change, and its cost, will be agreed with you first.",
  },
  "pt-BR": {
    teeth: "Dente (FDI)",
    procedure: "Procedimento",
    fee: "Valor",
    total: "Total",
    alternatives: "Alternativas de tratamento",
    validUntil: "Valores válidos até",
    closing:
      "Este plano pode mudar conforme os achados durante o tratamento. Qualquer alteração, assim como seu custo, será combinada previamente.",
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
  ],
  extractFacts({ content, mergeText }) {
    const rows = readPlanRows(content.fields.rows).filter(isPlanRowFilled);
    const procedures = rows.map((row) => joinParts([mergeText(row.procedure), row.teeth], " "));
    return { text: joinParts(procedures, "; "), totalCents: findTotalCents(rows) };
  },
  formatSummary: ({ facts: { totalCents, text }, language }) =>
    joinParts([totalCents !== undefined && formatFee(totalCents, language), text]),
  buildBlocks({ printed, content, language, mergeText }) {
    const wording = WORDING[language];
    const rows = readPlanRows(content.fields.rows).filter(isPlanRowFilled);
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
        footer: [wording.total, "", formatTotal(rows, language)],
      },
      createTextBlock(wording.alternatives, printed.alternatives),
      createFieldsBlock([[wording.validUntil, printed.validUntil]]),
      createNotesBlock(printed.bodyText, language),
      createTextBlock(null, wording.closing),
    ];
  },
});
