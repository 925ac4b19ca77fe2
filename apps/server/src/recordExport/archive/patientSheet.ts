import type { Language } from "@rubrica/clinical/common";
import { formatConditionLine, formatDiagnosis, type Condition } from "@rubrica/clinical/conditions";
import {
  IMPORT_FIELD_LABELS,
  MAX_IMPORT_ROW_COUNT,
  type ImportField,
} from "@rubrica/clinical/patientImport";
import { formatAllergies, type Patient } from "@rubrica/clinical/patients";
import { generateWorkbook } from "./generateWorkbook";
import { ARCHIVE_WORDING, markPrivateConditions } from "./wording";

/** Bounds the rows in memory, and keeps a workbook below the 10 MB of an import. */
const MAX_SHEET_TEXT_LENGTH = 4_000_000;

type SheetPatient = { patient: Patient; conditions: Condition[]; directory: string };
type Column = { heading: string; getText(row: SheetPatient): string | null };

/** Rows that are not yet in a workbook. */
export type PendingSheet = { rows: string[][]; textLength: number };

function formatAllergyCell(patient: Patient, language: Language): string {
  return patient.noKnownAllergies
    ? formatAllergies(patient, language)
    : patient.allergies.join("\n");
}

/** After a bullet, an import takes a comma as part of the name. */
function formatActiveConditions(conditions: Condition[], isPrivate: boolean): string {
  return conditions
    .filter(({ kind, status }) => kind === "condition" && status === "active")
    .filter((condition) => condition.isPrivate === isPrivate)
    .map((condition) => `• ${formatDiagnosis(condition)}`)
    .join("\n");
}

function listColumns(language: Language): Column[] {
  const wording = ARCHIVE_WORDING[language];
  function defineColumn(field: ImportField, getText: Column["getText"]): Column {
    return { heading: IMPORT_FIELD_LABELS[field][language], getText };
  }
  function formatLines(conditions: Condition[]): string {
    return markPrivateConditions(conditions, language)
      .map((condition) => formatConditionLine(condition, language))
      .join("\n");
  }

  return [
    defineColumn("name", ({ patient }) => patient.name),
    defineColumn("socialName", ({ patient }) => patient.socialName),
    defineColumn("birthDate", ({ patient }) => patient.birthDate),
    defineColumn("sex", ({ patient }) => wording.sexes[patient.sex]),
    defineColumn("taxId", ({ patient }) => patient.taxId),
    defineColumn("email", ({ patient }) => patient.email),
    defineColumn("phone", ({ patient }) => patient.phone),
    defineColumn("guardianName", ({ patient }) => patient.guardianName),
    defineColumn("guardianRelationship", ({ patient }) => patient.guardianRelationship),
    defineColumn("allergies", ({ patient }) => formatAllergyCell(patient, language)),
    defineColumn("conditions", ({ conditions }) => formatActiveConditions(conditions, false)),
    defineColumn("privateConditions", ({ conditions }) => formatActiveConditions(conditions, true)),
    defineColumn("notes", ({ patient }) => patient.notes),
    // An import would take these two for active conditions if they shared that column.
    {
      heading: wording.procedures,
      getText: ({ conditions }) =>
        formatLines(conditions.filter(({ kind }) => kind === "procedure")),
    },
    {
      heading: wording.resolvedConditions,
      getText: ({ conditions }) =>
        formatLines(
          conditions.filter(({ kind, status }) => kind === "condition" && status === "resolved"),
        ),
    },
    defineColumn("archived", ({ patient }) => (patient.archived ? wording.yes : null)),
    defineColumn("deathDate", ({ patient }) => patient.deathDate),
    { heading: wording.directory, getText: ({ directory }) => directory },
  ];
}

export function createPendingSheet(): PendingSheet {
  return { rows: [], textLength: 0 };
}

export function addSheetRow(sheet: PendingSheet, row: SheetPatient, language: Language): void {
  const cells = listColumns(language).map((column) => column.getText(row) ?? "");
  sheet.rows.push(cells);
  sheet.textLength += cells.join("").length;
}

export function isSheetFull({ rows, textLength }: PendingSheet): boolean {
  return rows.length >= MAX_IMPORT_ROW_COUNT || textLength >= MAX_SHEET_TEXT_LENGTH;
}

export function generateSheetFile(
  { rows }: PendingSheet,
  language: Language,
  modifiedAt: Date,
): AsyncGenerator<Buffer> {
  const headings = listColumns(language).map(({ heading }) => heading);
  return generateWorkbook({ name: ARCHIVE_WORDING[language].patients, headings, rows }, modifiedAt);
}
