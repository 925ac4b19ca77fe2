import { hasAllergyMention, type AllergyMention } from "./allergyMentions";
import { getCellText, isBlankCell, toExcerpt } from "./cells";
import type { Steps } from "./steps";
import { visitRows, type Table } from "./table";

const SAMPLE_COUNT = 3;

export type ColumnSurvey = {
  /** The first different values. */
  samples: Set<string>;
  /** The first cell that tells of an allergy. */
  allergyMention?: AllergyMention;
};

/** What one pass over the rows shows before any column has a field. */
export type TableSurvey = {
  rowCount: number;
  /** By index, up to the last heading or value. */
  columns: ColumnSurvey[];
  /** A longer row has a separator inside a value, which has shifted its cells. */
  maxCellCount: number;
};

function createColumnSurvey(): ColumnSurvey {
  return { samples: new Set() };
}

function surveyCell(column: ColumnSurvey, text: string, rowNumber: number): void {
  if (column.samples.size < SAMPLE_COUNT && !isBlankCell(text)) column.samples.add(text);
  if (!column.allergyMention && hasAllergyMention(text)) {
    column.allergyMention = { rowNumber, excerpt: toExcerpt(text) };
  }
}

export function* surveyTable(table: Table): Steps<TableSurvey> {
  const { headerCellCount } = table;
  const columns = table.headings.map(createColumnSurvey);
  let rowCount = 0;
  let minCellCount = Infinity;
  let minLength = Infinity;
  yield* visitRows(table, ({ rowNumber, cells, cellCount }) => {
    rowCount += 1;
    minCellCount = Math.min(minCellCount, cellCount);
    minLength = Math.min(minLength, cells.length);
    cells.forEach((cell, index) =>
      surveyCell((columns[index] ??= createColumnSurvey()), getCellText(cell), rowNumber),
    );
  });

  // Some exports end every row but the header with a separator. One row cannot show that.
  const hasTrailingSeparators = rowCount > 1 && minLength <= headerCellCount;
  const maxCellCount = Math.max(headerCellCount, hasTrailingSeparators ? minCellCount : 0);
  return { rowCount, columns, maxCellCount };
}
