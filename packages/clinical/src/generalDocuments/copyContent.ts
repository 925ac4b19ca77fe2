import type { DocumentContext } from "../printouts";
import { listKindFields } from "./catalog";
import {
  createEmptyContent,
  type DocumentKind,
  type FieldValue,
  type GeneralContent,
} from "./content";
import type { FieldDefinition, FieldScope } from "./definition";
import { hasValue, isFieldApplicable } from "./fieldValues";
import { readPlanRows } from "./rows";

const DUPLICATE_SCOPES: readonly FieldScope[] = ["patient", "narrative", "reusable"];
const TEMPLATE_SCOPES: readonly FieldScope[] = ["narrative", "reusable"];

export function isTemplateField(field: FieldDefinition): boolean {
  return TEMPLATE_SCOPES.includes(field.scope);
}

function getInitialValue(field: FieldDefinition, context: DocumentContext): FieldValue | undefined {
  if (!("isTickedByDefault" in field)) return field.getInitialValue?.(context);
  return field.isTickedByDefault ? true : undefined;
}

/** A null `context` gives the empty content that a new template starts from. */
export function createInitialContent(
  kind: DocumentKind,
  context: DocumentContext | null,
): GeneralContent {
  const content = createEmptyContent(kind);
  if (!context) return content;
  for (const field of listKindFields(kind)) {
    const value = getInitialValue(field, context);
    if (value !== undefined) content.fields[field.key] = value;
  }
  return content;
}

/** The title, text, blanks and filled fields in `scopes`; no blank values, consent or signature. */
function pickContent(source: GeneralContent, scopes: readonly FieldScope[]): GeneralContent {
  const { kind, title, bodyText } = source;
  const content = { ...createEmptyContent(kind ?? "letter"), title, bodyText };
  if (source.blanks) content.blanks = source.blanks;
  for (const field of listKindFields(kind)) {
    const value = source.fields[field.key];
    const isCopied = scopes.includes(field.scope) && isFieldApplicable(field, source.fields);
    if (isCopied && value !== undefined && hasValue(value)) content.fields[field.key] = value;
  }
  return content;
}

/** Content for a duplicate or an applied template. Dates and history ticks start afresh. */
export function copyGeneralContent(
  source: GeneralContent,
  context: DocumentContext,
): GeneralContent {
  const copy = pickContent(source, DUPLICATE_SCOPES);
  const initialFields = createInitialContent(source.kind ?? "letter", context).fields;
  return {
    ...copy,
    fields: { ...initialFields, ...copy.fields },
    blankValues: { ...source.blankValues },
  };
}

/** What a template can hold of `source`. Its texts are unchanged. */
export function toTemplateContent(source: GeneralContent): GeneralContent {
  const template = pickContent(source, TEMPLATE_SCOPES);
  const { rows } = template.fields;
  if (rows) template.fields.rows = readPlanRows(rows).map((row) => ({ ...row, teeth: "" }));
  return template;
}

/** A letter that starts with the dated `treatmentLines` of the ticked history entries. */
export function createHistoryLetterContent(
  kind: "referral" | "report" | "insurer-letter",
  treatmentLines: readonly string[],
  context: DocumentContext,
): GeneralContent {
  const content = createInitialContent(kind, context);
  content.fields.treatments = treatmentLines.map((line) => line.replace(/\s+/g, " ")).join("\n");
  return content;
}
