import { z } from "zod";
import { calendarDateSchema, defineSchemaMessage, idSchema, timestampSchema } from "../common";
import { conditionFieldsSchema } from "../conditions";
import { patientFieldsSchema } from "../patients";
import { importFieldSchema, type ImportField } from "./fields";
import { dateOrderSchema, sheetColumnSchema } from "./sheet";

export const IMPORT_UNDO_DAYS = 30;

/** By column index. Null leaves the column out. */
export type ColumnFields = Record<number, ImportField | null>;

const IGNORED_COLUMN = "ignore";
const COLUMN_ENTRY = `\\d{1,3}:(${[...importFieldSchema.options, IGNORED_COLUMN].join("|")})`;

/** The `columns` parameter: "0:name,4:ignore". */
export function formatColumnFields(columnFields: ColumnFields): string {
  return Object.entries(columnFields)
    .map(([index, field]) => `${index}:${field ?? IGNORED_COLUMN}`)
    .join(",");
}

function parseColumnFields(text: string): ColumnFields {
  const columnFields: ColumnFields = {};
  for (const entry of text.split(",")) {
    const [index, field] = entry.split(":");
    columnFields[Number(index)] = field === IGNORED_COLUMN ? null : importFieldSchema.parse(field);
  }
  return columnFields;
}

const columnFieldsSchema = z
  .string()
  .regex(
    new RegExp(`^${COLUMN_ENTRY}(,${COLUMN_ENTRY})*$`),
    defineSchemaMessage({
      en: "Give each column as index:field, with commas between them.",
      "pt-BR": "Informe cada coluna como índice:campo, com vírgulas entre elas.",
    }),
  )
  .transform(parseColumnFields);

export const patientImportQuerySchema = z.object({
  /** Repeating an import with the same `id` changes nothing and gives the same outcomes. */
  id: idSchema.optional(),
  dryRun: z.stringbool().default(false),
  dateOrder: dateOrderSchema.optional(),
  columns: columnFieldsSchema.optional(),
  /** Adds each existing row's `newAllergies` to its record. */
  addAllergies: z.stringbool().default(false),
  /** `flagged` lists only the rows with a `message`, and leaves out their `patient`. */
  rows: z.enum(["all", "flagged"]).default("all"),
});
export type PatientImportQuery = z.output<typeof patientImportQuerySchema>;

const importOutcomeSchema = z.enum(["new", "existing", "invalid"]);
export type ImportOutcome = z.infer<typeof importOutcomeSchema>;

const rowPatientSchema = patientFieldsSchema.extend({
  /** Null in a dry run, unless the record is already stored. */
  id: z.uuid().nullable(),
  deathDate: calendarDateSchema.nullable(),
  conditions: z.array(conditionFieldsSchema),
});

const importRowSchema = z.object({
  /** As a spreadsheet shows it. */
  rowNumber: z.int(),
  outcome: importOutcomeSchema,
  /** May be empty in an invalid row. */
  name: z.string(),
  /** The row's values, also when the outcome is `existing`. An invalid row has none. */
  patient: rowPatientSchema.optional(),
  /** Why the row is invalid, what was left out of it, or what to check. */
  message: z.string().optional(),
  /** Of an existing row: those that its stored record lacks. */
  newAllergies: z.array(z.string()).optional(),
});
export type ImportRow = z.output<typeof importRowSchema>;

const importQuestionSchema = z.discriminatedUnion("code", [
  z.object({
    code: z.literal("missing_columns"),
    message: z.string(),
    fields: z.array(importFieldSchema),
  }),
  z.object({
    code: z.literal("ambiguous_dates"),
    message: z.string(),
    example: z.object({
      rowNumber: z.int(),
      text: z.string(),
      dmy: calendarDateSchema,
      mdy: calendarDateSchema,
    }),
  }),
]);
export type ImportQuestion = z.output<typeof importQuestionSchema>;

export const patientImportReportSchema = z.object({
  /** The import to undo. Null in a dry run. */
  id: z.uuid().nullable(),
  columns: z.array(sheetColumnSchema),
  /** About the whole file, such as a worksheet that was not read. */
  notices: z.array(z.string()),
  /** Only in a dry run, which then has no rows. An import answers 422 with the same code. */
  question: importQuestionSchema.nullable(),
  newCount: z.int(),
  existingCount: z.int(),
  invalidCount: z.int(),
  /** The stored patients for whom the file has allergies that their record lacks. */
  newAllergyPatientCount: z.int(),
  rows: z.array(importRowSchema),
});
export type PatientImportReport = z.output<typeof patientImportReportSchema>;

/** An import that can still be undone. */
export const patientImportSchema = z.object({
  id: z.uuid(),
  createdAt: timestampSchema,
  /** The patients that it added. */
  patientCount: z.int(),
  /** Those of them that an undo would remove. */
  untouchedCount: z.int(),
});
export type PatientImport = z.output<typeof patientImportSchema>;

export const importUndoResultSchema = z.object({
  removedCount: z.int(),
  /** The imported patients that stay, because their record has changed since. */
  keptCount: z.int(),
});
export type ImportUndoResult = z.output<typeof importUndoResultSchema>;
