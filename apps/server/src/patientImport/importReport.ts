import type { Language } from "@rubrica/clinical/common";
import type {
  ImportOutcome,
  ImportRow,
  PatientImportQuery,
  PatientImportReport,
  PatientSheet,
} from "@rubrica/clinical/patientImport";
import { splitIntoBatches } from "./batches";
import type { PlannedRow } from "./planImport";

export type ImportResult = {
  /** Null in a dry run. */
  id: string | null;
  rows: PlannedRow[];
  /** The stored id of each added patient, by the number of the row that added them. */
  patientIds: Map<number, string>;
  newAllergyPatientCount: number;
};

type ReportOptions = Pick<PatientImportQuery, "rows"> & { language: Language };

function toImportRow(row: PlannedRow, result: ImportResult, options: ReportOptions): ImportRow {
  const { rowNumber, outcome, name, person, patient, newAllergies } = row;
  const message = row.messages.map((text) => text[options.language]).join(" ") || undefined;
  const importRow = { rowNumber, outcome, name, message, newAllergies };
  if (options.rows === "flagged" || !person || !patient) return importRow;

  const id =
    person.firstRowNumber === null ? person.id : result.patientIds.get(person.firstRowNumber);
  return { ...importRow, patient: { ...patient, id: id ?? null } };
}

/** The JSON of a `PatientImportReport`, in pieces, so that it is never in memory whole. */
export function* serializeImportReport(
  { columns, notices, question }: PatientSheet,
  result: ImportResult,
  options: ReportOptions,
): Generator<string> {
  function countRows(outcome: ImportOutcome): number {
    return result.rows.filter((row) => row.outcome === outcome).length;
  }

  const summary: Omit<PatientImportReport, "rows"> = {
    id: result.id,
    columns,
    notices: notices.map((notice) => notice[options.language]),
    question: question && { ...question, message: question.message[options.language] },
    newCount: countRows("new"),
    existingCount: countRows("existing"),
    invalidCount: countRows("invalid"),
    newAllergyPatientCount: result.newAllergyPatientCount,
  };
  yield `${JSON.stringify(summary).slice(0, -1)},"rows":[`;

  const listedRows = result.rows.filter((row) => options.rows === "all" || row.messages.length > 0);
  for (const [index, batch] of splitIntoBatches(listedRows).entries()) {
    const rowTexts = batch.map((row) => JSON.stringify(toImportRow(row, result, options)));
    yield (index > 0 ? "," : "") + rowTexts.join(",");
  }
  yield "]}";
}
