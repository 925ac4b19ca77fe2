import { createLocalized } from "../common";
import {
  IMPORT_FIELD_LABELS,
  REPEATABLE_IMPORT_FIELDS,
  type ImportField,
  type SheetColumn,
  type SheetOptions,
  type SheetQuestion,
} from "../patientImport";
import { isFollowUpHeading } from "./allergyHeadings";
import { toExcerpt } from "./cells";
import {
  isBareNameHeading,
  listHeadingWords,
  matchHeading,
  MAX_HEADING_LENGTH,
  type HeadingMatch,
} from "./headings";
import type { TableSurvey } from "./tableSurvey";

const OVERRIDE_RANK = -1;

type RankedColumn = SheetColumn & { rank: number };

function hasField(columns: SheetColumn[], field: ImportField): boolean {
  return columns.some((column) => column.field === field);
}

/** A column with values comes before an empty one, unless the professional chose the empty one. */
function compareColumns(first: RankedColumn, second: RankedColumn): number {
  return (
    Number(second.rank === OVERRIDE_RANK) - Number(first.rank === OVERRIDE_RANK) ||
    Number(second.samples.length > 0) - Number(first.samples.length > 0) ||
    first.rank - second.rank
  );
}

function isOutranked(column: RankedColumn, columns: RankedColumn[]): boolean {
  if (column.field === null || REPEATABLE_IMPORT_FIELDS.includes(column.field)) return false;
  return columns.filter(({ field }) => field === column.field).sort(compareColumns)[0] !== column;
}

function isFirstNameColumn(column: RankedColumn, columns: RankedColumn[]): boolean {
  return (
    column.rank !== OVERRIDE_RANK &&
    isBareNameHeading(column.heading) &&
    hasField(columns, "lastName") &&
    !hasField(columns, "firstName")
  );
}

/** After "Tem alergia?", the column "Qual?" names the allergy. */
function isAllergyFollowUp(headings: string[], columnIndex: number): boolean {
  if (columnIndex === 0) return false;
  const heading = toExcerpt(headings[columnIndex] ?? "", MAX_HEADING_LENGTH);
  if (!isFollowUpHeading(listHeadingWords(heading))) return false;
  return matchColumn(headings, columnIndex - 1)?.field === "allergies";
}

function matchColumn(headings: string[], columnIndex: number): HeadingMatch | undefined {
  if (isAllergyFollowUp(headings, columnIndex)) return { field: "allergies", rank: 0 };
  return matchHeading(headings[columnIndex] ?? "");
}

export function listColumns(
  headings: string[],
  survey: TableSurvey,
  columnFields: SheetOptions["columnFields"] = {},
): SheetColumn[] {
  const columns = survey.columns
    .map((column, index): RankedColumn => {
      const heading = headings[index] ?? "";
      const override = columnFields[index];
      const match =
        override === undefined
          ? matchColumn(headings, index)
          : { field: override, rank: OVERRIDE_RANK };
      const samples = [...column.samples].map((text) => toExcerpt(text));
      return { index, heading: toExcerpt(heading), samples, field: null, rank: 0, ...match };
    })
    .filter(({ heading, samples }) => heading !== "" || samples.length > 0)
    .map((column, _, allColumns): RankedColumn =>
      isFirstNameColumn(column, allColumns) ? { ...column, field: "firstName" } : column,
    );
  return columns.map((column) => {
    const { index, heading, field, samples } = column;
    return { index, heading, field: isOutranked(column, columns) ? null : field, samples };
  });
}

export function listMissingFields(columns: SheetColumn[]): ImportField[] {
  const hasNameParts = hasField(columns, "firstName") && hasField(columns, "lastName");
  const requiredFields: ImportField[] = ["name", "birthDate", "sex"];
  return requiredFields.filter(
    (field) => !hasField(columns, field) && !(field === "name" && hasNameParts),
  );
}

export function createMissingColumnsQuestion(fields: ImportField[]): SheetQuestion {
  const labels = createLocalized((language) =>
    fields.map((field) => IMPORT_FIELD_LABELS[field][language]).join(", "),
  );
  const message = {
    en: `No column was found for: ${labels.en}. Choose it among the columns, or add it to the file.`,
    "pt-BR": `Nenhuma coluna foi encontrada para: ${labels["pt-BR"]}. Escolha entre as colunas ou acrescente ao arquivo.`,
  };
  return { code: "missing_columns", message, fields };
}
