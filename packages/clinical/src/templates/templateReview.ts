import type { Language } from "../common";
import { toTemplateBody, type DocumentBody } from "../documents";
import { listKindFields, readText, type FieldDefinition } from "../generalDocuments";
import {
  createDetailFinder,
  type DetailSource,
  type DetailType,
  type PatientDetail,
} from "../patientDetails";
import { listBodyValues, type BodyValue } from "./bodyValues";

const RELATIVE_FIELD_KEYS = ["guardianName", "companion"];

/** What an item's field holds by its nature, and so says nothing about the patient. */
const EXPECTED_CATEGORIES: Record<string, DetailType["category"][]> = {
  drugName: ["medicine", "allergy", "date", "tooth"],
  strength: ["date", "tooth", "number"],
  quantity: ["tooth"],
};

export type ReviewedValue = BodyValue & {
  /** True for a section that usually tells one patient's story. It is kept or cleared whole. */
  isNarrative: boolean;
  details: PatientDetail[];
};

export type TemplateReview = {
  /** All that a template can hold of the document, with its texts unchanged. */
  body: DocumentBody;
  values: ReviewedValue[];
  /** The document's values that no template holds, such as its dates. */
  omittedValues: BodyValue[];
  /** Names the new blanks, which become part of the text. */
  documentLanguage: Language;
};

/** `today` is the day of issue for an issued document. */
export type ReviewContext = Omit<DetailSource, "relativeNames" | "patientValues">;

/** True for a short value about the patient that the texts may repeat, such as the insurer. */
function isPatientLine(field: FieldDefinition): boolean {
  if (field.type !== "line") return field.type === "diagnosis";
  return field.scope === "patient" || (field.scope === "narrative" && field.inputKind === "name");
}

function toDetailSource({ kind, fields }: DocumentBody, context: ReviewContext): DetailSource {
  return {
    ...context,
    relativeNames: RELATIVE_FIELD_KEYS.map((key) => readText(fields[key])),
    patientValues: listKindFields(kind)
      .filter(isPatientLine)
      .map(({ key, label }) => ({ path: `fields.${key}`, label, value: readText(fields[key]) })),
  };
}

function isExpectedIn(value: BodyValue, { category, fieldPath }: DetailType): boolean {
  if (category === "fieldValue") return fieldPath === value.path;
  const key = value.path.slice(value.path.lastIndexOf(".") + 1);
  return EXPECTED_CATEGORIES[key]?.includes(category) ?? false;
}

/** Lists whatever in `document` may belong to the patient of `context`. It changes no text. */
export function createTemplateReview(
  document: DocumentBody,
  context: ReviewContext,
  language: Language,
): TemplateReview {
  const body = toTemplateBody(document, context.today);
  const findDetails = createDetailFinder(toDetailSource(document, context));
  const narrativePaths = listKindFields(body.kind)
    .filter(({ scope }) => scope === "narrative")
    .map(({ key }) => `fields.${key}`);

  const values = listBodyValues(body, language).map((value) => ({
    ...value,
    isNarrative: value.path === "icdCode" || narrativePaths.includes(value.path),
    details:
      value.type === "fixed" ? [] : findDetails(value.text, (type) => isExpectedIn(value, type)),
  }));
  const keptPaths = new Set(values.map(({ path }) => path));
  const omittedValues = listBodyValues(document, language).filter(
    ({ path }) => !keptPaths.has(path),
  );
  return { body, values, omittedValues, documentLanguage: context.professional.documentLanguage };
}
