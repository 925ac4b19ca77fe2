import {
  createLocalized,
  foldText,
  isNoValue,
  isUnknownValue,
  joinParts,
  lineSchema,
  proseSchema,
  type CalendarDate,
  type Localized,
} from "../common";
import type {
  ImportField,
  SheetColumn,
  SheetOptions,
  SheetPatient,
  SheetRow,
} from "../patientImport";
import { patientFieldsSchema, validatePatientFields, type Sex } from "../patients";
import { readAllergies } from "./allergyCells";
import { hasAllergyMention } from "./allergyMentions";
import { getCellText, isBlankCell, toExcerpt, type HeadedText } from "./cells";
import { readConditions } from "./conditionCells";
import { readEmails, readPhones } from "./contactCells";
import { refuseGuardianTaxId } from "./guardianTaxIds";
import {
  formatCellError,
  readName,
  readOptional,
  readText,
  type OptionalReading,
  type Reading,
} from "./readings";
import { readRecordState } from "./recordStateCells";
import { readSex } from "./sexCells";
import type { WorksheetRow } from "./table";
import { readTaxId } from "./taxIdCells";

/** What the whole table has settled. */
export type RowContext = {
  columns: SheetColumn[];
  /** By column index, and longer than the excerpts in `columns`. */
  headings: string[];
  guardianIndexes: number[];
  options: SheetOptions;
  maxCellCount: number;
  letterM: Reading<Sex>;
  isCpfExpected: boolean;
};

type RowValues = Partial<Record<ImportField, HeadedText[]>>;
type OptionalFields = Omit<
  SheetPatient,
  "name" | "birthDate" | "sex" | "allergies" | "noKnownAllergies" | "archived" | "deathDate"
>;

const SHIFTED_CELLS_ERROR: Localized = {
  en: "This row has more cells than the header. Put quotes around any value that holds a separator.",
  "pt-BR":
    "Esta linha tem mais células que o cabeçalho. Ponha entre aspas o valor que contém um separador.",
};

/** "Na" can be a surname, and an invalid row quotes its sex and birth date. */
const LITERAL_FIELDS: ImportField[] = [
  "firstName",
  "middleName",
  "lastName",
  "birthDate",
  "sex",
  "notes",
];

const NAME_FIELDS: ImportField[] = ["name", "socialName", "guardianName", "guardianRelationship"];
/** Written as names are, unlike the marks "NA", "NI" and "nan". */
const SHORT_NAME = /^N(?:a|an|i)$/;

/** Among allergies, "none" is a finding, and "Ni" is nickel. */
function isPlaceholder(text: string, field: ImportField): boolean {
  if (LITERAL_FIELDS.includes(field)) return false;
  if (NAME_FIELDS.includes(field) && SHORT_NAME.test(text)) return false;
  if (field === "allergies") return isUnknownValue(text) && text !== "Ni";
  return isUnknownValue(text) || isNoValue(text);
}

function collectValues({ cells }: WorksheetRow, { columns, headings }: RowContext): RowValues {
  const values: RowValues = {};
  for (const { index, field } of columns) {
    const text = field ? getCellText(cells[index]) : "";
    if (!field || isBlankCell(text) || isPlaceholder(text, field)) continue;
    (values[field] ??= []).push({ heading: headings[index] ?? "", text });
  }
  return values;
}

function listTexts(cells: HeadedText[] = []): string[] {
  return cells.map(({ text }) => text);
}

function getText(cells: HeadedText[] = []): string {
  return cells[0]?.text ?? "";
}

function getNameText({ name, firstName, middleName, lastName }: RowValues): string {
  if (name) return getText(name);
  if (!firstName) return "";
  const givenNames = joinParts([getText(firstName), getText(middleName)], " ");
  // Beside a surname column, "Nome" may still hold the whole name.
  const hasSurname = foldText(givenNames).endsWith(` ${foldText(getText(lastName))}`);
  return hasSurname ? givenNames : joinParts([givenNames, getText(lastName)], " ");
}

/** With several notes, each follows its heading. */
function joinNotes(cells: HeadedText[] = []): string {
  if (cells.length <= 1) return getText(cells);
  return cells.map(({ heading, text }) => joinParts([heading, text], ": ")).join("\n");
}

function readOptionalFields(
  values: RowValues,
  { cells }: WorksheetRow,
  birthDate: CalendarDate,
  context: RowContext,
): OptionalReading<OptionalFields> {
  const { options, isCpfExpected, guardianIndexes } = context;
  const warnings: Localized[] = [];
  function takeValue<Value>(reading: OptionalReading<Value>): Value {
    warnings.push(...reading.warnings);
    return reading.value;
  }
  function takeField(
    field: ImportField,
    read: (text: string) => Reading<string | null>,
  ): string | null {
    return takeValue(readOptional(field, getText(values[field]), read));
  }

  const areaCode = getText(values.phoneAreaCode);
  const guardianName = takeField("guardianName", (text) => readName(text, lineSchema));
  const value = {
    socialName: takeField("socialName", (text) =>
      readName(text, patientFieldsSchema.shape.socialName),
    ),
    taxId: takeField("taxId", (text) =>
      refuseGuardianTaxId(
        readTaxId(text, isCpfExpected),
        { cells, guardianIndexes, birthDate },
        options.today,
      ),
    ),
    email: takeValue(readEmails(listTexts(values.email))),
    phone: takeValue(
      readPhones(listTexts(values.phone), { phoneRegion: options.phoneRegion, areaCode }),
    ),
    guardianName,
    guardianRelationship: takeField("guardianRelationship", (text) => {
      const errors = validatePatientFields({ guardianName, guardianRelationship: text }, options);
      return errors.guardianName ? { cause: errors.guardianName } : readText(text, lineSchema);
    }),
    conditions: takeValue(
      readConditions(listTexts(values.conditions), listTexts(values.privateConditions)),
    ),
    notes: takeValue(
      readOptional("notes", joinNotes(values.notes), (text) => readText(text, proseSchema)),
    ),
  };
  return { value, warnings };
}

/** Notes that cannot be stored are only a warning, unless they tell of an allergy. */
function findNotesError(text: string): Localized | undefined {
  const cause = hasAllergyMention(text) ? readText(text, proseSchema).cause : undefined;
  return cause && formatCellError("notes", text, cause);
}

function refuseFutureDate(
  reading: Reading<CalendarDate>,
  options: SheetOptions,
): Reading<CalendarDate> {
  const cause = validatePatientFields({ birthDate: reading.value }, options).birthDate;
  return cause ? { cause } : reading;
}

/** An invalid row's error names every cause, so that one correction is enough. */
export function checkRow(
  row: WorksheetRow,
  dateReading: Reading<CalendarDate>,
  context: RowContext,
): SheetRow {
  const { rowNumber } = row;
  const values = collectValues(row, context);
  const nameText = getNameText(values);
  const invalidRow = { rowNumber, patient: null, name: toExcerpt(nameText) };
  if (row.cellCount > context.maxCellCount) return { ...invalidRow, error: SHIFTED_CELLS_ERROR };

  const name = readName(nameText, patientFieldsSchema.shape.name);
  const birthDate = refuseFutureDate(dateReading, context.options);
  const sex = readSex(getText(values.sex), context.letterM);
  const allergies = readAllergies(values.allergies ?? []);
  const notesError = findNotesError(joinNotes(values.notes));
  if (name.cause || birthDate.cause || sex.cause || allergies.error || notesError) {
    const errors = [
      name.cause && formatCellError("name", nameText, name.cause),
      birthDate.cause && formatCellError("birthDate", getText(values.birthDate), birthDate.cause),
      sex.cause && formatCellError("sex", getText(values.sex), sex.cause),
      allergies.error,
      notesError,
    ];
    const error = createLocalized((language) =>
      joinParts(
        errors.map((cellError) => cellError?.[language]),
        " ",
      ),
    );
    const taxId = readTaxId(getText(values.taxId), context.isCpfExpected).value ?? undefined;
    return { error, taxId, ...invalidRow };
  }

  const optionalFields = readOptionalFields(values, row, birthDate.value, context);
  const recordState = readRecordState(
    { archivedText: getText(values.archived), deathText: getText(values.deathDate) },
    birthDate.value,
    context.options,
  );
  const patient = {
    name: name.value,
    birthDate: birthDate.value,
    sex: sex.value,
    ...allergies.value,
    ...optionalFields.value,
    ...recordState.value,
  };
  const warnings = [allergies, optionalFields, recordState].flatMap((reading) => reading.warnings);
  return { rowNumber, patient, warnings };
}
