import type { SheetRefusal } from "@rubrica/clinical/patientImport";
import { createPacer } from "../../apps/server/src/patientImport/pacer";
import { readPatientSheet } from "../../apps/server/src/patientImport/readPatientSheet";
import { SHEET_OPTIONS, type PatientSheet } from "./worksheets";

/** Reads a CSV or XLSX file as an import does, and unpacks its rows. */
export async function readSheetFile(
  bytes: Buffer,
): Promise<{ sheet?: PatientSheet; refusal?: SheetRefusal }> {
  const { sheet, refusal } = await readPatientSheet(bytes, SHEET_OPTIONS, createPacer(Infinity));
  return refusal ? { refusal } : { sheet: { ...sheet, rows: [...sheet.rows] } };
}
