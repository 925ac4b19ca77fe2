import { z } from "zod";
import type { CalendarDate, Localized } from "../common";
import type { ConditionFields } from "../conditions";
import type { PatientFields } from "../patients";
import { importFieldSchema, type ImportField } from "./fields";

/** Rows with any text, below the header. */
export const MAX_IMPORT_ROW_COUNT = 20_000;
export const MAX_IMPORT_COLUMN_COUNT = 200;
/** In characters. A row is parsed and checked in one step, which blocks the event loop. */
export const MAX_IMPORT_ROW_LENGTH = 200_000;

export const dateOrderSchema = z.enum(["dmy", "mdy"]);
export type DateOrder = z.infer<typeof dateOrderSchema>;

export const sheetColumnSchema = z.object({
  /** Zero-based: column A is 0. */
  index: z.int(),
  /** Empty when the column has none. */
  heading: z.string(),
  /** Null for a column that is left out. */
  field: importFieldSchema.nullable(),
  /** Up to three different values, shortened. */
  samples: z.array(z.string()),
});
export type SheetColumn = z.output<typeof sheetColumnSchema>;

export type SheetOptions = {
  /** Needed only when the birth dates do not show their order. */
  dateOrder?: DateOrder;
  /** By column index. An entry replaces the recognised field, and null leaves the column out. */
  columnFields?: Record<number, ImportField | null>;
  today: CalendarDate;
  phoneRegion: string;
};

/** As stored: the phone is in E.164 form, and the allergies are normalised. */
export type SheetPatient = Pick<
  PatientFields,
  | "name"
  | "socialName"
  | "birthDate"
  | "sex"
  | "taxId"
  | "email"
  | "phone"
  | "guardianName"
  | "guardianRelationship"
  | "allergies"
  | "noKnownAllergies"
  | "notes"
  | "archived"
> & {
  /** With one, `archived` is true. */
  deathDate: CalendarDate | null;
  conditions: ConditionFields[];
};

/** `rowNumber` is the one that a spreadsheet shows. A warning names a value that was left out. */
export type ValidSheetRow = { rowNumber: number; patient: SheetPatient; warnings: Localized[] };
/** `name` is as written, shortened, and may be empty. */
export type InvalidSheetRow = {
  rowNumber: number;
  patient: null;
  name: string;
  error: Localized;
  /** When its cell is valid. It may be a parent's, under which another row lists a child. */
  taxId?: string;
};
export type SheetRow = ValidSheetRow | InvalidSheetRow;

/** What the professional must settle before any row is read. */
export type SheetQuestion =
  | { code: "missing_columns"; message: Localized; fields: ImportField[] }
  | {
      code: "ambiguous_dates";
      message: Localized;
      /** One cell, and the date that it is in each order. */
      example: { rowNumber: number; text: string } & Record<DateOrder, CalendarDate>;
    };

export type SheetSummary = {
  /** Those with a heading or a value. */
  columns: SheetColumn[];
  /** About the whole file, such as a worksheet that was not read. */
  notices: Localized[];
  /** No row is read while there is one. */
  question: SheetQuestion | null;
};

/** Why a whole file cannot be read. */
export type SheetRefusal = {
  code: "unsupported_file" | "unreadable_file" | "empty_file" | "too_large" | "too_many_rows";
  message: Localized;
};
