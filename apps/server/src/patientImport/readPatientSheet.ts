import { MAX_FILE_BYTES } from "@rubrica/clinical/common";
import type { SheetOptions, SheetResult } from "@rubrica/clinical/patientImport";
import {
  checkWorksheets,
  SheetRefusalError,
  type Worksheet,
} from "@rubrica/clinical/patientSheets";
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

function hasSignature(bytes: Buffer, signature: string): boolean {
  return bytes.toString("latin1", 0, signature.length) === signature;
}

async function readWorksheets(bytes: Buffer): Promise<Worksheet[]> {
  if (bytes.length > MAX_FILE_BYTES) throw new SheetRefusalError("too_large", MESSAGES.tooLarge);
  if (hasSignature(bytes, PDF_SIGNATURE))
    throw new SheetRefusalError("unsupported_file", MESSAGES.pdf);
  if (hasSignature(bytes, COMPOUND_FILE_SIGNATURE)) {
    const message = bytes.includes(ENCRYPTED_STREAM_NAME) ? MESSAGES.encrypted : MESSAGES.xls;
    throw new SheetRefusalError("unsupported_file", message);
  }
  return hasSignature(bytes, ZIP_SIGNATURE) ? readWorkbook(bytes) : [readCsv(bytes)];
}

/** The checked rows of a CSV or XLSX file. It blocks its thread for seconds on a large one. */
export async function readPatientSheet(bytes: Buffer, options: SheetOptions): Promise<SheetResult> {
  try {
    return { sheet: checkWorksheets(await readWorksheets(bytes), options) };
  } catch (error) {
    if (error instanceof SheetRefusalError) return { refusal: error.refusal };
    throw error;
  }
}
