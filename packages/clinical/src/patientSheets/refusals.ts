import { formatNumber, type Localized } from "../common";
import { MAX_IMPORT_COLUMN_COUNT, MAX_IMPORT_ROW_COUNT, type SheetRefusal } from "../patientImport";

/** Ends the reading of a file. `refusal` is shown to the user. */
export class SheetRefusalError extends Error {
  readonly refusal: SheetRefusal;

  constructor(code: SheetRefusal["code"], message: Localized) {
    super(message.en);
    this.refusal = { code, message };
  }
}

export function createTooManyRowsError(): SheetRefusalError {
  return new SheetRefusalError("too_many_rows", {
    en: `This file has more than ${formatNumber(MAX_IMPORT_ROW_COUNT, "en")} rows. Split it and import each part.`,
    "pt-BR": `Este arquivo tem mais de ${formatNumber(MAX_IMPORT_ROW_COUNT, "pt-BR")} linhas. Divida-o e importe cada parte.`,
  });
}

export function createTooManyColumnsError(): SheetRefusalError {
  return new SheetRefusalError("too_large", {
    en: `This file has more than ${MAX_IMPORT_COLUMN_COUNT} columns. Delete those that you do not need.`,
    "pt-BR": `Este arquivo tem mais de ${MAX_IMPORT_COLUMN_COUNT} colunas. Exclua as que não forem necessárias.`,
  });
}

export function createTooMuchContentError(): SheetRefusalError {
  return new SheetRefusalError("too_large", {
    en: "This file holds too much to import at once. Delete the sheets and columns that you do not need, or split it.",
    "pt-BR":
      "Este arquivo tem conteúdo demais para uma importação. Exclua as abas e colunas que não forem necessárias ou divida-o.",
  });
}

export function createUnsupportedFileError(): SheetRefusalError {
  return new SheetRefusalError("unsupported_file", {
    en: "This file is not in a format that can be imported. Save it as XLSX or CSV UTF-8.",
    "pt-BR":
      "Este arquivo não está em um formato que possa ser importado. Salve-o como XLSX ou CSV UTF-8.",
  });
}

export function createEmptyFileError(): SheetRefusalError {
  return new SheetRefusalError("empty_file", {
    en: "This file has no rows of patients.",
    "pt-BR": "Este arquivo não tem linhas de pacientes.",
  });
}
