import { addCalendarDays, type ErrorBody, type Page } from "@rubrica/clinical/common";
import {
  IMPORT_FIELD_LABELS,
  type ImportField,
  type ImportUndoResult,
  type PatientImportReport,
} from "@rubrica/clinical/patientImport";
import type { Patient } from "@rubrica/clinical/patients";
import type { ApiClient, ApiResponse } from "./apiClient";

export type SheetCells = Partial<Record<ImportField, string>>;

type ImportQuery = Record<string, string>;

export const DEFAULT_CELLS = { name: "Clara Nunes", birthDate: "1980-05-17", sex: "female" };

/** Each row has `DEFAULT_CELLS`, unless it gives its own. The header is row 1. */
export function buildCsv(rows: SheetCells[]): Buffer {
  const fullRows: SheetCells[] = rows.map((row) => ({ ...DEFAULT_CELLS, ...row }));
  const fields = [...new Set(fullRows.flatMap(Object.keys))] as ImportField[];
  const lines = [
    fields.map((field) => IMPORT_FIELD_LABELS[field].en),
    ...fullRows.map((row) => fields.map((field) => row[field] ?? "")),
  ];
  return Buffer.from(lines.map((cells) => `"${cells.join('","')}"`).join("\r\n"));
}

/** Rows of different people, each with their own birth date. */
export function buildNumberedRows(rowCount: number): SheetCells[] {
  return Array.from({ length: rowCount }, (_value, index) => ({
    birthDate: addCalendarDays("1940-01-01", index),
  }));
}

export async function listPatientNames(account: ApiClient): Promise<string[]> {
  return (await account.get<Page<Patient>>("/patients")).items.map(({ name }) => name);
}

export function sendImport(
  account: ApiClient,
  file: Buffer,
  query: ImportQuery = {},
  headers: Record<string, string> = {},
): Promise<ApiResponse<PatientImportReport & ErrorBody>> {
  const url = `/patients/import?${new URLSearchParams(query)}`;
  return account.request("POST", url, file, { "content-type": "text/csv", ...headers });
}

/** Throws unless the status is 200. */
export async function importFile(
  account: ApiClient,
  file: Buffer,
  query: ImportQuery = {},
): Promise<PatientImportReport> {
  const { status, body } = await sendImport(account, file, query);
  if (status !== 200) throw new Error(`Import returned ${status}: ${JSON.stringify(body)}`);
  return body;
}

export function importRows(
  account: ApiClient,
  rows: SheetCells[],
  query: ImportQuery = {},
): Promise<PatientImportReport> {
  return importFile(account, buildCsv(rows), query);
}

export function getRowPatientId({ rows }: PatientImportReport, rowIndex = 0): string {
  return rows[rowIndex]!.patient!.id!;
}

export function undoImport(
  account: ApiClient,
  { id }: Pick<PatientImportReport, "id">,
): Promise<ImportUndoResult> {
  return account.post(`/patients/imports/${id}/undo`);
}
