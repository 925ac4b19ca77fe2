import { MAX_FILE_BYTES } from "@rubrica/clinical/common";
import type {
  SheetOptions,
  SheetRefusal,
  SheetRow,
  SheetSummary,
} from "@rubrica/clinical/patientImport";
import {
  checkWorksheets,
  SheetRefusalError,
  type Worksheet,
} from "@rubrica/clinical/patientSheets";
import type { Pacer } from "./pacer";
import { createPackedList } from "./packedList";
import { readCsv } from "./readCsv";
import { readWorkbook } from "./readWorkbook";

const ZIP_SIGNATURE = "PK\x03\x04";
const PDF_SIGNATURE = "%PDF-";
/** The container of both an .xls file and an encrypted XLSX file. */
const COMPOUND_FILE_SIGNATURE = "\xD0\xCF\x11\xE0";
const ENCRYPTED_STREAM_NAME = Buffer.from("EncryptedPackage", "utf16le");

const MESSAGES = {
  tooLarge: {
    en: "This file is larger than 10 MB. Split it and import each part.",
    "pt-BR": "Este arquivo tem mais de 10 MB. Divida-o e importe cada parte.",
  },
  pdf: {
    en: "A PDF cannot be imported. Export the list as XLSX or CSV.",
    "pt-BR": "Não é possível importar um PDF. Exporte a lista como XLSX ou CSV.",
  },
  encrypted: {
    en: "This file is protected by a password. Save a copy without the password.",
    "pt-BR": "Este arquivo está protegido por senha. Salve uma cópia sem a senha.",
  },
  xls: {
    en: "This file is in an old format, such as .xls. Open it and save it as XLSX.",
    "pt-BR": "Este arquivo está em um formato antigo, como .xls. Abra-o e salve como XLSX.",
  },
};

/** It has no rows while it has a question. */
export type PackedSheet = SheetSummary & { rows: Iterable<SheetRow> };

type SheetResult =
  { sheet: PackedSheet; refusal?: never } | { sheet?: never; refusal: SheetRefusal };

function hasSignature(bytes: Buffer, signature: string): boolean {
  return bytes.toString("latin1", 0, signature.length) === signature;
}

async function readWorksheets(bytes: Buffer, pacer: Pacer): Promise<Worksheet[]> {
  if (bytes.length > MAX_FILE_BYTES) throw new SheetRefusalError("too_large", MESSAGES.tooLarge);
  if (hasSignature(bytes, PDF_SIGNATURE))
    throw new SheetRefusalError("unsupported_file", MESSAGES.pdf);
  if (hasSignature(bytes, COMPOUND_FILE_SIGNATURE)) {
    const message = bytes.includes(ENCRYPTED_STREAM_NAME) ? MESSAGES.encrypted : MESSAGES.xls;
    throw new SheetRefusalError("unsupported_file", message);
  }
  if (hasSignature(bytes, ZIP_SIGNATURE)) return readWorkbook(bytes, pacer);
  return [await pacer.runSteps(readCsv(bytes))];
}

/** The checked rows of a CSV or XLSX file. */
export async function readPatientSheet(
  bytes: Buffer,
  options: SheetOptions,
  pacer: Pacer,
): Promise<SheetResult> {
  try {
    const worksheets = await readWorksheets(bytes, pacer);
    const rows = createPackedList<SheetRow>();
    const summary = await pacer.runSteps(checkWorksheets(worksheets, options, rows.push));
    return { sheet: { ...summary, rows } };
  } catch (error) {
    if (error instanceof SheetRefusalError) return { refusal: error.refusal };
    throw error;
  }
}
