import type { Language } from "@rubrica/clinical/common";
import type {
  ImportRow,
  PatientImportQuery,
  PatientImportReport,
  SheetSummary,
} from "@rubrica/clinical/patientImport";
import { createPacer } from "./pacer";
import type { ImportPlan, PlannedRow } from "./planImport";

export type ImportResult = {
  /** Null in a dry run. */
  id: string | null;
  plan: ImportPlan;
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

/** The JSON of a `PatientImportReport`, in pieces. A row that is not listed gives an empty one. */
function* generateJsonPieces(
  { columns, notices, question }: SheetSummary,
  result: ImportResult,
  options: ReportOptions,
): Generator<string> {
  const { rows, outcomeCounts } = result.plan;
  const summary: Omit<PatientImportReport, "rows"> = {
    id: result.id,
    columns,
    notices: notices.map((notice) => notice[options.language]),
    question: question && { ...question, message: question.message[options.language] },
    newCount: outcomeCounts.new,
    existingCount: outcomeCounts.existing,
    invalidCount: outcomeCounts.invalid,
    newAllergyPatientCount: result.newAllergyPatientCount,
  };
  yield `${JSON.stringify(summary).slice(0, -1)},"rows":[`;

  let separator = "";
  for (const row of rows) {
    const isListed = options.rows === "all" || row.messages.length > 0;
    yield isListed ? separator + JSON.stringify(toImportRow(row, result, options)) : "";
    if (isListed) separator = ",";
  }
  yield "]}";
}

/** Measures the JSON and then writes it, so that it is in memory only once. */
export async function serializeImportReport(
  sheet: SheetSummary,
  result: ImportResult,
  options: ReportOptions,
): Promise<Buffer> {
  // The import is committed, so it must not be reported as unfinished.
  const pacer = createPacer(Infinity);
  let byteCount = 0;
  await pacer.visitItems(generateJsonPieces(sheet, result, options), (piece) => {
    byteCount += Buffer.byteLength(piece);
  });

  const json = Buffer.alloc(byteCount);
  let offset = 0;
  await pacer.visitItems(generateJsonPieces(sheet, result, options), (piece) => {
    offset += json.write(piece, offset);
  });
  return json;
}
