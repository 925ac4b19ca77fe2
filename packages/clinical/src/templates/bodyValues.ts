import { calendarDateSchema, formatLongDate, hasVisibleText, joinParts } from "../common";
import type { DocumentBody, ExamItem, PrescriptionItem } from "../documents";
import {
  hasValue,
  isFieldApplicable,
  listKindFields,
  readPlanRows,
  readSections,
  readStrings,
  readText,
  type FieldDefinition,
  type FieldValue,
} from "../generalDocuments";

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

function formatTick(isTicked: boolean): string {
  return isTicked ? "Yes" : "";
}

function formatDate(text: string | null): string {
  const date = calendarDateSchema.safeParse(text).data;
  return date ? formatLongDate(date) : (text ?? "");
}

function listMedicineValues(item: PrescriptionItem, index: number): BodyValue[] {
  const columns: Column[] = [
    ["drugName", "Drug name", item.drugName, "itemText"],
    ["strength", "Strength", item.strength, "itemText"],
    ["form", "Form", item.form, "itemText"],
    ["dose", "Dose", item.dose, "itemText"],
    ["frequency", "Frequency", item.frequency, "itemText"],
    [
      "durationDays",
      "Duration (days)",
      String(item.durationDays ?? item.rejectedDaysText ?? ""),
      "fixed",
    ],
    ["continuousUse", "Continuous use", formatTick(item.continuousUse), "fixed"],
    ["asNeeded", "As needed", formatTick(item.asNeeded), "fixed"],
    ["followsPrevious", "Follows the medicine above", formatTick(item.followsPrevious), "fixed"],
    ["takenTogether", "Taken together", formatTick(item.takenTogether), "fixed"],
    ["startDate", "Start date", formatDate(item.startDate), "fixed"],
    ["startDelayDays", "Starts after (days)", String(item.startDelayDays ?? ""), "fixed"],
    ["quantity", "Quantity", item.quantity, "itemText"],
    ["route", "Route", item.route, "itemText"],
    ["instructions", "Instructions", item.instructions, "itemText"],
    [
      "relationToCurrent",
      "Replaces or adds to a current dose",
      item.relationToCurrent ? "Answered" : "",
      "fixed",
    ],
  ];
  return toValues(columns, `prescriptionItems.${index}`, `Medicine ${index + 1}`);
}

function listExamValues(item: ExamItem, index: number): BodyValue[] {
  const columns: Column[] = [
    ["examName", "Exam name", item.examName, "itemText"],
    ["indication", "Clinical indication", item.indication, "itemText"],
  ];
  return toValues(columns, `examItems.${index}`, `Exam ${index + 1}`);
}

function listFieldValues(field: FieldDefinition, value: FieldValue | undefined): BodyValue[] {
  const path = `fields.${field.key}`;
  const { label } = field;
  switch (field.type) {
    case "line":
    case "prose":
    case "list":
    case "diagnosis":
      return [{ path, label, text: readText(value), type: "text" }];
    case "date":
      return [{ path, label, text: formatDate(readText(value)), type: "fixed" }];
    case "time":
      return [{ path, label, text: readText(value), type: "fixed" }];
    case "choice":
    case "multiChoice": {
      const chosenValues = [readText(value), ...readStrings(value)];
      const options = field.options.filter((option) => chosenValues.includes(option.value));
      return [
        { path, label, text: options.map((option) => option.label).join("\n"), type: "fixed" },
      ];
    }
    case "medicines":
    case "allergies":
      return [
        {
          path,
          label,
          text: hasValue(value) ? "Read from each patient's record" : "",
          type: "fixed",
        },
      ];
    case "sections":
      return readSections(value).flatMap(({ heading, text }, index) => {
        const columns: Column[] = [
          ["heading", "Heading", heading, "text"],
          ["text", "Text", text, "text"],
        ];
        return toValues(columns, `${path}.${index}`, `Section ${index + 1}`);
      });
    case "planRows":
      return readPlanRows(value).flatMap(({ teeth, procedure, fee }, index) => {
        const columns: Column[] = [
          ["teeth", "Teeth", teeth, "fixed"],
          ["procedure", "", procedure, "text"],
          ["fee", "Fee", fee, "fixed"],
        ];
        return toValues(columns, `${path}.${index}`, `Procedure ${index + 1}`);
      });
  }
}

function getBodyTextLabel({ type, kind }: DocumentBody): string {
  if (type === "certificate") return "Statement";
  return kind === "letter" ? "Text" : "Notes to print";
}

/** Every filled value of `body`, in reading order. */
export function listBodyValues(body: DocumentBody): BodyValue[] {
  const fieldValues = listKindFields(body.kind)
    .filter((field) => isFieldApplicable(field, body.fields))
    .flatMap((field) => listFieldValues(field, body.fields[field.key]));
  const textValues = toValues([["bodyText", getBodyTextLabel(body), body.bodyText, "text"]]);
  const answers = Object.entries(body.blankValues).map(([name, text]): Column => [
    name,
    `Answer to “${name}”`,
    text,
    "fixed",
  ]);

  return [
    ...toValues([
      ["title", "Title", body.title, "text"],
      [
        "certificateDays",
        "Days of leave",
        String(body.certificateDays ?? body.rejectedDaysText ?? ""),
        "fixed",
      ],
      ["certificateStart", "Start date", formatDate(body.certificateStart), "fixed"],
    ]),
    ...(body.kind === "letter" ? [...textValues, ...fieldValues] : [...fieldValues, ...textValues]),
    ...body.prescriptionItems.flatMap(listMedicineValues),
    ...body.examItems.flatMap(listExamValues),
    ...toValues([
      ["icdCode", "ICD code", body.icdCode, "fixed"],
      [
        "diagnosisConsent",
        "Agreed to show the diagnosis",
        formatTick(body.diagnosisConsent),
        "fixed",
      ],
      [
        "patientSignature",
        "Signed on the screen",
        formatTick(body.patientSignature !== null),
        "fixed",
      ],
    ]),
    ...toValues(answers, "blankValues"),
  ].filter(({ text }) => hasVisibleText(text));
}
