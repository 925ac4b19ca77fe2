import { z } from "zod";
import { toothSchema, type Localized, type LocalizedFieldErrors } from "../common";
import type { FieldValue } from "./content";
import { parseFee } from "./fees";
import { hasValue, readRows } from "./fieldValues";

export const sectionStyleSchema = z.enum(["text", "bullets", "numbers"]);
export type SectionStyle = z.infer<typeof sectionStyleSchema>;

export type LetterSection = { heading: string; style: SectionStyle; text: string };
export type PlanRow = { teeth: string; procedure: string; fee: string };

export const MISSING_PROCEDURE_MESSAGE: Localized = {
  en: "Name the procedure.",
  "pt-BR": "Informe o procedimento.",
};

const MESSAGES = {
  emptySection: {
    en: "Write this section, or remove it.",
    "pt-BR": "Escreva ou remova esta seção.",
  },
  emptyPlan: { en: "Add at least one procedure.", "pt-BR": "Adicione ao menos um procedimento." },
  formatInvalidTooth: (tooth: string): Localized => ({
    en: `“${tooth}” is not an FDI tooth, such as 36 or 75.`,
    "pt-BR": `“${tooth}” não é um dente na numeração FDI, como 36 ou 75.`,
  }),
};

export function readSections(value: FieldValue | undefined): LetterSection[] {
  return readRows(value).map(({ heading = "", style, text = "" }) => ({
    heading,
    style: sectionStyleSchema.safeParse(style).data ?? "text",
    text,
  }));
}

export function readPlanRows(value: FieldValue | undefined): PlanRow[] {
  return readRows(value).map(({ teeth = "", procedure = "", fee = "" }) => ({
    teeth,
    procedure,
    fee,
  }));
}

export function isPlanRowFilled(row: PlanRow): boolean {
  return Object.values(row).some(hasValue);
}

export function splitTeeth(text: string): string[] {
  return [...new Set(text.split(/[\s,;]+/).filter(Boolean))];
}

export function validateSections(
  sections: readonly LetterSection[],
  path: string,
): LocalizedFieldErrors {
  const errors: LocalizedFieldErrors = {};
  sections.forEach(({ heading, text }, index) => {
    if (hasValue(heading) && !hasValue(text))
      errors[`${path}.${index}.text`] = MESSAGES.emptySection;
  });
  return errors;
}

export function validatePlanRows(rows: readonly PlanRow[], path: string): LocalizedFieldErrors {
  if (!rows.some(isPlanRowFilled)) return { [path]: MESSAGES.emptyPlan };

  const errors: LocalizedFieldErrors = {};
  rows.forEach((row, index) => {
    if (!isPlanRowFilled(row)) return;
    const badTooth = splitTeeth(row.teeth).find((tooth) => !toothSchema.safeParse(tooth).success);
    const feeError = parseFee(row.fee).error;
    if (badTooth) errors[`${path}.${index}.teeth`] = MESSAGES.formatInvalidTooth(badTooth);
    if (!hasValue(row.procedure)) errors[`${path}.${index}.procedure`] = MISSING_PROCEDURE_MESSAGE;
    if (feeError) errors[`${path}.${index}.fee`] = feeError;
  });
  return errors;
}
