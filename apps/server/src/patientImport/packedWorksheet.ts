import { MAX_IMPORT_ROW_COUNT } from "@rubrica/clinical/patientImport";
import { toWorksheetRow, type Cell, type Worksheet } from "@rubrica/clinical/patientSheets";
import { createPackedList } from "./packedList";

/** Leaves room for a title, and for a header that each printed page repeats. */
const MAX_KEPT_ROW_COUNT = MAX_IMPORT_ROW_COUNT * 1.1;

/** A date is its time in milliseconds, or null when it is invalid. */
type PackedCell = string | number | null;
type PackedRow = [rowNumber: number, cellCount: number, cells: PackedCell[]];

export type PackedWorksheet = Required<Worksheet> & {
  /** Leaves out a blank row. A row past the limit sets `isTruncated` instead. */
  addRow(rowNumber: number, cells: Cell[], cellCount: number): void;
};

function packCell(cell: Cell): PackedCell {
  return typeof cell === "string" ? cell : cell.getTime();
}

function unpackCell(cell: PackedCell): Cell {
  return typeof cell === "string" ? cell : new Date(cell ?? Number.NaN);
}

export function createPackedWorksheet(name: string): PackedWorksheet {
  const packedRows = createPackedList<PackedRow>();
  const worksheet: PackedWorksheet = {
    name,
    isTruncated: false,
    addRow(rowNumber, cells, cellCount) {
      const row = toWorksheetRow(rowNumber, cells);
      if (!row || worksheet.isTruncated) return;
      const rowCount = packedRows.push([rowNumber, cellCount, row.cells.map(packCell)]);
      worksheet.isTruncated = rowCount > MAX_KEPT_ROW_COUNT;
    },
    rows: {
      *[Symbol.iterator]() {
        for (const [rowNumber, cellCount, cells] of packedRows) {
          yield { rowNumber, cellCount, cells: cells.map(unpackCell) };
        }
      },
    },
  };
  return worksheet;
}
