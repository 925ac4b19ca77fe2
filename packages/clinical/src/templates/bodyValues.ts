import {
  calendarDateSchema,
  foldText,
  formatLongDate,
  hasVisibleText,
  joinParts,
  type Language,
} from "../common";
import type { DocumentBody, ExamItem, PrescriptionItem } from "../documents";
import {
  BLANK_TYPE_LABELS,
  formatBlankValue,
  hasValue,
  isFieldApplicable,
  listKindFields,
  listUsedDefinitions,
  readPlanRows,
  readSections,
  readStrings,
  readText,
  type FieldDefinition,
  type FieldValue,
} from "../generalDocuments";
import { BODY_VALUE_WORDING } from "./bodyValueWording";

/** One filled value of a body, as its editor names and shows it. */
export type BodyValue = {
  /** As in `LocalizedFieldErrors`, such as "fields.sections.0.text". */
  path: string;
  label: string;
  text: string;
  /** "text" takes merge fields and blanks, "itemText" is typed but takes neither, "fixed" is the rest. */
  type: "text" | "itemText" | "fixed";
};

type Column = [key: string, label: string, text: string, type: BodyValue["type"]];

function toValues(columns: Column[], pathPrefix = "", labelPrefix = ""): BodyValue[] {
  return columns.map(([key, label, text, type]) => ({
    path: joinParts([pathPrefix, key], "."),
    label: joinParts([labelPrefix, label]),
    text,
    type,
  }));
}

function formatTick(isTicked: boolean, language: Language): string {
  return isTicked ? BODY_VALUE_WORDING[language].yes : "";
}

function formatDate(text: string | null, language: Language): string {
  const date = calendarDateSchema.safeParse(text).data;
  return date ? formatLongDate(date, language) : (text ?? "");
}

function listMedicineValues(
  item: PrescriptionItem,
  index: number,
  language: Language,
): BodyValue[] {
  const wording = BODY_VALUE_WORDING[language];
  const columns: Column[] = [
    ["drugName", wording.drugName, item.drugName, "itemText"],
    ["strength", wording.strength, item.strength, "itemText"],
    ["form", wording.form, item.form, "itemText"],
    ["dose", wording.dose, item.dose, "itemText"],
    ["frequency", wording.frequency, item.frequency, "itemText"],
    [
      "durationDays",
      wording.durationDays,
      String(item.durationDays ?? item.rejectedDaysText ?? ""),
      "fixed",
    ],
    ["continuousUse", wording.continuousUse, formatTick(item.continuousUse, language), "fixed"],
    ["asNeeded", wording.asNeeded, formatTick(item.asNeeded, language), "fixed"],
    [
      "followsPrevious",
      wording.followsPrevious,
      formatTick(item.followsPrevious, language),
      "fixed",
    ],
    ["takenTogether", wording.takenTogether, formatTick(item.takenTogether, language), "fixed"],
    ["startDate", wording.startDate, formatDate(item.startDate, language), "fixed"],
    ["startDelayDays", wording.startDelayDays, String(item.startDelayDays ?? ""), "fixed"],
    ["quantity", wording.quantity, item.quantity, "itemText"],
    ["route", wording.route, item.route, "itemText"],
    ["instructions", wording.instructions, item.instructions, "itemText"],
    [
      "relationToCurrent",
      wording.relationToCurrent,
      item.relationToCurrent ? wording.answered : "",
      "fixed",
    ],
  ];
  return toValues(columns, `prescriptionItems.${index}`, `${wording.medicine} ${index + 1}`);
}

function listExamValues(item: ExamItem, index: number, language: Language): BodyValue[] {
  const wording = BODY_VALUE_WORDING[language];
  const columns: Column[] = [
    ["examName", wording.examName, item.examName, "itemText"],
    ["indication", wording.indication, item.indication, "itemText"],
  ];
  return toValues(columns, `examItems.${index}`, `${wording.exam} ${index + 1}`);
}

function listFieldValues(
  field: FieldDefinition,
  value: FieldValue | undefined,
  language: Language,
): BodyValue[] {
  const wording = BODY_VALUE_WORDING[language];
  const path = `fields.${field.key}`;
  const label = field.label[language];
  switch (field.type) {
    case "line":
    case "prose":
    case "list":
    case "diagnosis":
      return [{ path, label, text: readText(value), type: "text" }];
    case "date":
      return [{ path, label, text: formatDate(readText(value), language), type: "fixed" }];
    case "time":
      return [{ path, label, text: readText(value), type: "fixed" }];
    case "choice":
    case "multiChoice": {
      const chosenValues = [readText(value), ...readStrings(value)];
      const options = field.options.filter((option) => chosenValues.includes(option.value));
      const text = options.map((option) => option.label[language]).join("\n");
      return [{ path, label, text, type: "fixed" }];
    }
    case "conditions":
    case "latestValues":
    case "medicines":
    case "allergies":
      return [{ path, label, text: hasValue(value) ? wording.fromRecord : "", type: "fixed" }];
    case "sections":
      return readSections(value).flatMap(({ heading, text }, index) => {
        const columns: Column[] = [
          ["heading", wording.heading, heading, "text"],
          ["text", wording.text, text, "text"],
        ];
        return toValues(columns, `${path}.${index}`, `${wording.section} ${index + 1}`);
      });
    case "planRows":
      return readPlanRows(value).flatMap(({ teeth, procedure, fee }, index) => {
        const columns: Column[] = [
          ["teeth", wording.teeth, teeth, "fixed"],
          ["procedure", "", procedure, "text"],
          ["fee", wording.fee, fee, "fixed"],
        ];
        return toValues(columns, `${path}.${index}`, `${wording.procedure} ${index + 1}`);
      });
  }
}

/** The blanks' definitions, then their answers. */
function listBlankValues(body: DocumentBody, language: Language): BodyValue[] {
  const wording = BODY_VALUE_WORDING[language];
  const blanks = listUsedDefinitions(body);
  const definitions = blanks.map(({ name, type, options = [], isOptional }): Column => {
    const heading = joinParts([BLANK_TYPE_LABELS[type][language], isOptional && wording.optional]);
    const lines = type === "choice" ? [heading, ...options] : [heading];
    return [name, wording.formatBlankLabel(name), lines.join("\n"), "fixed"];
  });
  const blanksByKey = new Map(blanks.map((blank) => [foldText(blank.name), blank]));
  const answers = Object.entries(body.blankValues).map(([name, value]): Column => {
    const blank = blanksByKey.get(foldText(name));
    const text = blank ? formatBlankValue(blank, value, language) : value;
    return [name, wording.formatAnswer(name), text, "fixed"];
  });
  return [...toValues(definitions, "blanks"), ...toValues(answers, "blankValues")];
}

function getBodyTextLabel({ type, kind }: DocumentBody, language: Language): string {
  const wording = BODY_VALUE_WORDING[language];
  if (type === "certificate") return wording.statement;
  return kind === "letter" ? wording.text : wording.notes;
}

/** Every filled value of `body`, in reading order. */
export function listBodyValues(body: DocumentBody, language: Language): BodyValue[] {
  const wording = BODY_VALUE_WORDING[language];
  const fieldValues = listKindFields(body.kind)
    .filter((field) => isFieldApplicable(field, body.fields))
    .flatMap((field) => listFieldValues(field, body.fields[field.key], language));
  const textValues = toValues([
    ["bodyText", getBodyTextLabel(body, language), body.bodyText, "text"],
  ]);

  return [
    ...toValues([
      ["title", wording.title, body.title, "text"],
      [
        "certificateDays",
        wording.certificateDays,
        String(body.certificateDays ?? body.rejectedDaysText ?? ""),
        "fixed",
      ],
      ["certificateStart", wording.startDate, formatDate(body.certificateStart, language), "fixed"],
    ]),
    ...(body.kind === "letter" ? [...textValues, ...fieldValues] : [...fieldValues, ...textValues]),
    ...body.prescriptionItems.flatMap((item, index) => listMedicineValues(item, index, language)),
    ...body.examItems.flatMap((item, index) => listExamValues(item, index, language)),
    ...toValues([
      ["icdCode", wording.icdCode, body.icdCode, "fixed"],
      [
        "diagnosisConsent",
        wording.diagnosisConsent,
        formatTick(body.diagnosisConsent, language),
        "fixed",
      ],
      [
        "patientSignature",
        wording.patientSignature,
        formatTick(body.patientSignature !== null, language),
        "fixed",
      ],
    ]),
    ...listBlankValues(body, language),
  ].filter(({ text }) => hasVisibleText(text));
}
