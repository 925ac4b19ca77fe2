import type { CalendarDate } from "../common";
import {
  copyGeneralContent,
  createCorrectionFields,
  createInitialContent,
  listUsedDefinitions,
  NO_DISCLOSURE_APPROVALS,
  removeDateValues,
  toTemplateContent,
} from "../generalDocuments";
import type { DocumentContext } from "../printouts";
import { createEmptyBody, documentBodySchema, type DocumentBody } from "./body";
import type { ClinicalDocument } from "./document";
import type { PrescriptionItem } from "./items";
import { convertStartToDelay, shiftStartDate } from "./itemSchedule";
import { TYPE_DEFINITIONS } from "./types";

export type PartialDocumentBody = Partial<DocumentBody> & Pick<DocumentBody, "type">;

/** A complete body that holds only the fields that `values.type` uses. */
export function normalizeBody(values: PartialDocumentBody): DocumentBody {
  const entries = TYPE_DEFINITIONS[values.type].fieldNames
    .map((fieldName) => [fieldName, values[fieldName]] as const)
    .filter(([, value]) => value !== undefined && value !== null);
  return { ...createEmptyBody(values.type), ...Object.fromEntries(entries) };
}

export function createInitialBody(
  choice: Pick<DocumentBody, "type" | "kind">,
  context: DocumentContext,
): DocumentBody {
  const body = createEmptyBody(choice.type, choice.kind);
  if (body.kind) return { ...body, ...createInitialContent(body.kind, context) };
  return body.type === "certificate" ? { ...body, certificateStart: context.today } : body;
}

/** A `path=value` string for each non-empty value nested in `value`. */
function listFilledValues(value: unknown, path = ""): string[] {
  if (typeof value !== "object" || value === null)
    return value ? [`${path}=${JSON.stringify(value)}`] : [];
  return Object.entries(value).flatMap(([key, child]) => listFilledValues(child, `${path}.${key}`));
}

/** True when `body` holds a value that a new draft of its type would not. */
export function hasTypedContent(body: DocumentBody, context: DocumentContext): boolean {
  const initialValues = new Set(listFilledValues(createInitialBody(body, context)));
  return listFilledValues(body).some((value) => !initialValues.has(value));
}

function clearRelationToCurrent(item: PrescriptionItem): PrescriptionItem {
  return { ...item, relationToCurrent: null, replacedCourseId: null };
}

/** Drops the answers that belong to one occasion: dates, consent, signature, dose relations. */
function clearOccasionFields(body: DocumentBody): DocumentBody {
  return normalizeBody({
    ...body,
    ...NO_DISCLOSURE_APPROVALS,
    certificateStart: null,
    blankValues: removeDateValues(body),
    diagnosisConsent: false,
    patientSignature: null,
    signedWordingHash: null,
    prescriptionItems: body.prescriptionItems.map(clearRelationToCurrent),
  });
}

/** The body of a duplicate of a document from `sourceDate`, or of a draft made from a template. */
export function copyBody(
  body: DocumentBody,
  context: DocumentContext,
  sourceDate: CalendarDate = context.today,
): DocumentBody {
  const prescriptionItems = body.prescriptionItems.map((item) =>
    shiftStartDate(item, sourceDate, context.today),
  );
  const copy = clearOccasionFields({ ...body, prescriptionItems });
  return copy.type === "other" ? { ...copy, ...copyGeneralContent(copy, context) } : copy;
}

function removeUnusedDefinitions({ blanks, ...body }: DocumentBody): DocumentBody {
  const usedBlanks = listUsedDefinitions({ ...body, blanks });
  return usedBlanks.length > 0 ? { ...body, blanks: usedBlanks } : body;
}

/** What a template can hold of `body`. A later start becomes a delay in days from `sourceDate`. */
export function toTemplateBody(body: DocumentBody, sourceDate: CalendarDate): DocumentBody {
  const prescriptionItems = body.prescriptionItems.map((item) =>
    convertStartToDelay(item, sourceDate),
  );
  const copy = clearOccasionFields({
    ...body,
    prescriptionItems,
    blankValues: {},
    templateName: null,
  });
  return removeUnusedDefinitions(
    copy.type === "other" ? { ...copy, ...toTemplateContent(copy) } : copy,
  );
}

/** Unlike a duplicate, a replacement keeps the dates, wording and ticks. The patient signs again. */
export function createReplacementBody(document: ClinicalDocument): DocumentBody {
  const body = documentBodySchema.parse(document);
  const fields = createCorrectionFields(body);
  return { ...body, fields, patientSignature: null, signedWordingHash: null };
}
