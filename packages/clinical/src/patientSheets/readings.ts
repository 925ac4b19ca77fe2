import type { z } from "zod";
import { getSchemaMessage, type Localized } from "../common";
import { IMPORT_FIELD_LABELS, type ImportField } from "../patientImport";
import { isFormulaError, toExcerpt } from "./cells";
import { hasMisreadUtf8, isDamagedName } from "./encodingDamage";

/** A cell's value, or the cause for which it has none. */
export type Reading<Value> = { value: Value; cause?: never } | { value?: never; cause: Localized };

/** What an optional field's cells give. Each warning names a text that was left out. */
export type OptionalReading<Value> = { value: Value; warnings: Localized[] };

export const ROUNDED_NUMBER_CAUSE: Localized = {
  en: "The spreadsheet rounded this number. Format the column as text and type it again.",
  "pt-BR": "A planilha arredondou este número. Formate a coluna como texto e digite de novo.",
};
const FORMULA_ERROR_CAUSE: Localized = {
  en: "The cell shows a spreadsheet error in place of its value.",
  "pt-BR": "A célula mostra um erro da planilha no lugar do valor.",
};
const DAMAGED_TEXT_CAUSE: Localized = {
  en: "Some letters are corrupted. Correct them, or export the list again as XLSX.",
  "pt-BR": "Algumas letras estão corrompidas. Corrija-as ou exporte a lista de novo como XLSX.",
};

/** Applies the form's `schema`, unless the text was damaged before it reached the file. */
export function readText<Value>(text: string, schema: z.ZodType<Value>): Reading<Value> {
  if (isFormulaError(text)) return { cause: FORMULA_ERROR_CAUSE };
  if (hasMisreadUtf8(text)) return { cause: DAMAGED_TEXT_CAUSE };
  const result = schema.safeParse(text);
  if (result.success) return { value: result.data };
  return { cause: getSchemaMessage(result.error.issues[0] ?? result.error) };
}

export function readName<Value>(text: string, schema: z.ZodType<Value>): Reading<Value> {
  const hasControlCharacter = /(?!\s)\p{Cc}/u.test(text);
  if (hasControlCharacter || isDamagedName(text)) return { cause: DAMAGED_TEXT_CAUSE };
  return readText(text, schema);
}

/** Why a row is invalid. `text` is empty for a required cell that is blank. */
export function formatCellError(field: ImportField, text: string, cause: Localized): Localized {
  const label = IMPORT_FIELD_LABELS[field];
  if (text === "") {
    return {
      en: `${label.en}: the cell is empty.`,
      "pt-BR": `${label["pt-BR"]}: a célula está vazia.`,
    };
  }
  const excerpt = toExcerpt(text);
  return {
    en: `${label.en}: “${excerpt}”. ${cause.en}`,
    "pt-BR": `${label["pt-BR"]}: “${excerpt}”. ${cause["pt-BR"]}`,
  };
}

export function formatCellWarning(field: ImportField, text: string, cause: Localized): Localized {
  const label = IMPORT_FIELD_LABELS[field];
  const excerpt = toExcerpt(text);
  return {
    en: `${label.en}: “${excerpt}” is left out. ${cause.en}`,
    "pt-BR": `${label["pt-BR"]}: “${excerpt}” fica de fora. ${cause["pt-BR"]}`,
  };
}

/** Null for an empty `text`, and null with a warning for one that `read` refuses. */
export function readOptional<Value>(
  field: ImportField,
  text: string,
  read: (text: string) => Reading<Value>,
): OptionalReading<Value | null> {
  if (text === "") return { value: null, warnings: [] };
  const reading = read(text);
  if (!reading.cause) return { value: reading.value, warnings: [] };
  return { value: null, warnings: [formatCellWarning(field, text, reading.cause)] };
}
