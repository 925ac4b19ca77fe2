import type {
  SheetOptions,
  SheetRow,
  SheetSummary,
  ValidSheetRow,
} from "@rubrica/clinical/patientImport";
import { checkWorksheets, toWorksheetRow, type Cell } from "@rubrica/clinical/patientSheets";

export type PatientSheet = SheetSummary & { rows: SheetRow[] };

export const SHEET_OPTIONS: SheetOptions = { today: "2027-01-11", phoneRegion: "BR" };

const REQUIRED_CELLS = { Name: "Ana Souza", "Birth date": "1985-03-25", Sex: "F" };

export function checkGrid(grid: Cell[][], options: Partial<SheetOptions> = {}): PatientSheet {
  const rows = grid.flatMap((cells, index) => toWorksheetRow(index + 1, cells) ?? []);
  const checkedRows: SheetRow[] = [];
  const steps = checkWorksheets([{ name: "", rows }], { ...SHEET_OPTIONS, ...options }, (row) =>
    checkedRows.push(row),
  );
  let step = steps.next();
  while (!step.done) step = steps.next();
  return { ...step.value, rows: checkedRows };
}

/** One valid patient for each record, whose cells are added or replaced by heading. */
export function checkRecords(
  records: Record<string, Cell>[],
  options: Partial<SheetOptions> = {},
): PatientSheet {
  const rows = records.map((record) => ({ ...REQUIRED_CELLS, ...record }));
  return checkGrid([Object.keys(rows[0]!), ...rows.map((row) => Object.values(row))], options);
}

/** Throws unless the row is valid. */
export function checkValidRecord(record: Record<string, Cell>): ValidSheetRow {
  const row = checkRecords([record]).rows[0]!;
  if (!row.patient) throw new Error(row.error.en);
  return row;
}

/** Each row's error in English, or null for a valid row. */
export function listRowErrors({ rows }: PatientSheet): (string | null)[] {
  return rows.map((row) => (row.patient ? null : row.error.en));
}
