import {
  calendarDateSchema,
  formatShortDate,
  joinParts,
  type Language,
} from "@rubrica/clinical/common";
import {
  buildBodySearchText,
  createEmptyBody,
  describeDocument,
  documentTypeSchema,
  examItemSchema,
  prescriptionItemSchema,
  type DocumentBody,
  type PrescriptionItem,
} from "@rubrica/clinical/documents";
import {
  describeTick,
  documentKindSchema,
  listKindFields,
  readPlanRows,
  readRows,
  readSections,
  readStrings,
  readText,
  type FieldDefinition,
  type FieldValues,
} from "@rubrica/clinical/generalDocuments";
import { formatRegimen } from "@rubrica/clinical/medicines";
import { getFixedT } from "i18next";
import { z } from "zod";

const textsSchema = z.record(z.string(), z.string());

/**
 * A body as it was typed. `documentBodySchema` would refuse an over-long title and trim a space.
 * Fields that were added after the body was stored take their defaults.
 */
export const draftBodySchema = z
  .looseObject({
    type: documentTypeSchema,
    kind: documentKindSchema.nullable(),
    title: z.string(),
    bodyText: z.string(),
    fields: z.record(
      z.string(),
      z.union([z.string(), z.boolean(), z.array(z.string()), z.array(textsSchema)]),
    ),
    blankValues: textsSchema,
    prescriptionItems: z.array(z.looseObject({ drugName: z.string() })),
    examItems: z.array(z.looseObject({ examName: z.string() })),
  })
  .transform((body): DocumentBody => ({
    ...createEmptyBody(body.type),
    ...body,
    prescriptionItems: body.prescriptionItems.map((item) => ({
      ...prescriptionItemSchema.parse({}),
      ...item,
    })),
    examItems: body.examItems.map((item) => ({ ...examItemSchema.parse({}), ...item })),
  }));

function formatTypedDate(date: string, language: Language): string {
  return calendarDateSchema.safeParse(date).success ? formatShortDate(date, language) : date;
}

function formatItemText(item: PrescriptionItem, language: Language): string {
  const t = getFixedT(language, "sync");
  const name = joinParts(
    [
      item.followsPrevious && t("draftText.nextStep"),
      item.drugName.trim(),
      item.strength,
      item.form,
    ],
    " ",
  );
  const days = item.durationDays ?? item.rejectedDaysText;
  const duration = days ? t("draftText.days", { days }) : "";
  const use = item.continuousUse && t("draftText.continuousUse");
  const start =
    item.startDate && t("draftText.start", { date: formatTypedDate(item.startDate, language) });
  return joinParts([
    name,
    formatRegimen(item, language),
    start,
    duration,
    use,
    item.quantity,
    item.instructions,
  ]);
}

function listFieldLines(field: FieldDefinition, fields: FieldValues, language: Language): string[] {
  const value = fields[field.key];
  switch (field.type) {
    case "sections":
      return readSections(value).flatMap(({ heading, text }) => [heading, text]);
    case "planRows":
      return readPlanRows(value).map(({ teeth, procedure, fee }) =>
        joinParts([teeth, procedure, fee]),
      );
    case "choice":
    case "multiChoice": {
      const chosenValues = [readText(value), ...readStrings(value)];
      return field.options
        .filter((option) => chosenValues.includes(option.value))
        .map(({ label }) => label[language]);
    }
    // Ticks refer to the patient's record. Only the amounts are typed.
    case "medicines":
      return readRows(fields.medicineAmounts).map(({ medicine = "", amount }) =>
        joinParts([describeTick(medicine), amount]),
      );
    case "conditions":
    case "allergies":
    case "latestValues":
      return [];
    default:
      return [readText(value)];
  }
}

function listBlankLines({ blankValues }: DocumentBody): string[] {
  return Object.entries(blankValues).map(([name, text]) => text && `${name}: ${text}`);
}

function formatGeneralText(body: DocumentBody, language: Language): string {
  const { kind, title, bodyText, fields } = body;
  const fieldTexts = listKindFields(kind).map((field) => {
    const text = joinParts(listFieldLines(field, fields, language), "\n");
    return text && `${field.label[language]}: ${text}`;
  });
  return joinParts([title, bodyText, ...fieldTexts, ...listBlankLines(body)], "\n");
}

/** What was typed into `body`. It needs no patient, who may be deleted. */
export function formatDraftText(body: DocumentBody, language: Language): string {
  const t = getFixedT(language, "sync");
  switch (body.type) {
    case "prescription":
      return joinParts(
        body.prescriptionItems.map((item) => formatItemText(item, language)),
        "\n",
      );
    case "exam":
      return joinParts(
        body.examItems.map(({ examName, indication }) => joinParts([examName, indication])),
        "\n",
      );
    case "certificate": {
      const { summary } = describeDocument(body, language);
      const days = body.rejectedDaysText && t("draftText.days", { days: body.rejectedDaysText });
      return joinParts([summary || days, buildBodySearchText(body), ...listBlankLines(body)], "\n");
    }
    case "other":
      return formatGeneralText(body, language);
  }
}
