import {
  REPEATABLE_IMPORT_FIELDS,
  type ColumnFields,
  type ImportField,
  type SheetColumn,
} from "@rubrica/clinical/patientImport";

const LETTER_COUNT = 26;

/** As a spreadsheet shows it: A to Z, then AA. */
export function formatColumnLetter(index: number): string {
  const letter = String.fromCharCode("A".charCodeAt(0) + (index % LETTER_COUNT));
  return index < LETTER_COUNT
    ? letter
    : formatColumnLetter(Math.floor(index / LETTER_COUNT) - 1) + letter;
}

export function applyColumnFields(
  columns: SheetColumn[],
  columnFields: ColumnFields,
): SheetColumn[] {
  return columns.map((column) => {
    const field = columnFields[column.index];
    return field === undefined ? column : { ...column, field };
  });
}

/** The changes that give column `index` its `field`. A field of one column leaves its previous one. */
export function assignColumnField(
  columns: SheetColumn[],
  index: number,
  field: ImportField | null,
): ColumnFields {
  const isExclusive = field !== null && !REPEATABLE_IMPORT_FIELDS.includes(field);
  const releasedColumns = columns.filter((column) => isExclusive && column.field === field);
  return {
    ...Object.fromEntries(releasedColumns.map((column) => [column.index, null])),
    [index]: field,
  };
}
