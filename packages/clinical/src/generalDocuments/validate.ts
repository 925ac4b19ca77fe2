import {
  calendarDateSchema,
  getSchemaMessage,
  MAX_LIST_LENGTH,
  type Localized,
  type LocalizedFieldErrors,
} from "../common";
import { findAfterDeathError } from "../patients";
import type { DocumentContext } from "../printouts";
import { validateBlankDefinitions, validateBlankValues } from "./blankValidation";
import { getKindDefinition, listKindFields } from "./catalog";
import { findStaleConditionsProblem } from "./conditionTicks";
import type { FieldValues, GeneralContent } from "./content";
import type { FieldDefinition, FieldOfType } from "./definition";
import { validateDisclosures } from "./disclosures";
import { validateFieldShapes } from "./fieldShapes";
import { hasValue, isFieldApplicable, readStrings, readText, timeSchema } from "./fieldValues";
import { createMergeContext } from "./historyFields";
import { joinMessages } from "./joinMessages";
import { findStaleMedicinesProblem } from "./medicineTicks";
import {
  createPlaceholderResolver,
  findMergeFieldProblem,
  findUnknownFieldProblem,
  formatBlank,
  formatUnfilledBlankMessage,
} from "./mergeFields";
import { removeEmptyOptionalLines } from "./optionalLines";
import { toPrintedContent } from "./printedContent";
import { readPlanRows, readSections, validatePlanRows, validateSections } from "./rows";
import { listBlankNames, listTypedTexts } from "./typedTexts";
import { MESSAGES } from "./validationMessages";
import { findStaleValuesProblem } from "./valueTicks";

function findDateProblem(
  field: FieldOfType<"date">,
  fields: FieldValues,
  { patient, today }: DocumentContext,
): Localized | null {
  const { data: date, error } = calendarDateSchema.safeParse(fields[field.key]);
  if (error) return joinMessages(error.issues.map(getSchemaMessage));
  if (field.limit === "notFuture" && date > today) return MESSAGES.futureDate;
  // A "notFuture" date is that of a visit or an examination.
  const afterDeathError = field.limit === "notFuture" && findAfterDeathError(date, patient);
  if (afterDeathError) return afterDeathError;
  if (field.limit === "notPast" && date < today) return MESSAGES.pastDate;
  const earliest =
    field.notBeforeKey && calendarDateSchema.safeParse(fields[field.notBeforeKey]).data;
  return earliest && date < earliest ? MESSAGES.formatEarlyDate(earliest) : null;
}

function findTimeProblem(field: FieldOfType<"time">, fields: FieldValues): Localized | null {
  const time = timeSchema.safeParse(fields[field.key]).data;
  if (!time) return MESSAGES.invalidTime;
  const earlierTime = field.afterKey && timeSchema.safeParse(fields[field.afterKey]).data;
  return earlierTime && time <= earlierTime
    ? MESSAGES.formatEarlyTime(field.label, earlierTime)
    : null;
}

function findChoiceProblem(
  field: FieldOfType<"choice" | "multiChoice">,
  chosenValues: readonly string[],
): Localized | null {
  const values = field.options.map((option) => option.value);
  const unknownValue = chosenValues.find((value) => !values.includes(value));
  return unknownValue === undefined
    ? null
    : MESSAGES.formatUnknownChoice(unknownValue, field.key, values);
}

/** Finds a value that other fields would keep from printing. */
function findConflict(field: FieldDefinition, { kind, fields }: GeneralContent): Localized | null {
  const conflictingKey = isFieldApplicable(field, fields)
    ? field.excludedKeys?.find((key) => hasValue(fields[key]))
    : field.condition?.key;
  const conflictingField = listKindFields(kind).find(({ key }) => key === conflictingKey);
  return conflictingField ? MESSAGES.formatConflict(conflictingField.label) : null;
}

function findValueProblem(
  field: FieldDefinition,
  content: GeneralContent,
  context: DocumentContext,
): Localized | null {
  const { fields } = content;
  const { conditions, latestValues } = context;
  const value = fields[field.key];
  // The app may not have loaded these two. The server then checks their ticks alone.
  if (field.type === "conditions")
    return conditions ? findStaleConditionsProblem(field, fields, conditions) : null;
  if (field.type === "latestValues")
    return latestValues ? findStaleValuesProblem(value, latestValues) : null;
  if (field.type === "medicines")
    return findStaleMedicinesProblem(field, fields, context.medicines);
  if (!hasValue(value))
    return isFieldApplicable(field, fields) ? (field.requiredMessage ?? null) : null;

  const conflict = findConflict(field, content);
  if (conflict) return conflict;
  if (field.type === "date") return findDateProblem(field, fields, context);
  if (field.type === "time") return findTimeProblem(field, fields);
  if (field.type === "choice") return findChoiceProblem(field, [readText(value)]);
  if (field.type === "multiChoice") return findChoiceProblem(field, readStrings(value));
  return null;
}

function validateField(
  field: FieldDefinition,
  content: GeneralContent,
  context: DocumentContext,
): LocalizedFieldErrors {
  const path = `fields.${field.key}`;
  const value = content.fields[field.key];
  if (field.type === "sections") return validateSections(readSections(value), path);
  if (field.type === "planRows") return validatePlanRows(readPlanRows(value), path);
  if (field.type === "diagnosis" && hasValue(value) && !content.diagnosisConsent)
    return { diagnosisConsent: MESSAGES.missingDiagnosisConsent };
  const problem = findValueProblem(field, content, context);
  return problem ? { [path]: problem } : {};
}

function collectTextErrors(
  content: GeneralContent,
  findProblem: (text: string) => Localized | null,
): LocalizedFieldErrors {
  const errors: LocalizedFieldErrors = {};
  for (const { path, text } of listTypedTexts(content)) {
    const problem = findProblem(text);
    if (problem) errors[path] = problem;
  }
  return errors;
}

function validatePlaceholders(
  content: GeneralContent,
  context: DocumentContext,
): LocalizedFieldErrors {
  const mergeContext = createMergeContext(content, context);
  const { blankValues } = toPrintedContent(content, context.professional.documentLanguage);
  const resolve = createPlaceholderResolver(blankValues, mergeContext);
  const errors = collectTextErrors(content, (text) =>
    findMergeFieldProblem(text, resolve, mergeContext),
  );
  const blankNames = listBlankNames(content);
  if (blankNames.length > MAX_LIST_LENGTH) return { ...errors, fields: MESSAGES.tooManyBlanks };
  for (const name of blankNames) {
    if (resolve(formatBlank(name)) === null)
      errors[`blankValues.${name}`] = formatUnfilledBlankMessage(name);
  }
  return errors;
}

/** The rules for saving a template, which may be incomplete but must hold nothing misspelt. */
export function validateGeneralTemplate(content: GeneralContent): LocalizedFieldErrors {
  return {
    ...validateBlankDefinitions(content),
    ...collectTextErrors(content, findUnknownFieldProblem),
    ...validateFieldShapes(content),
  };
}

/** The rules for issuing a general document. An empty result means that it can be issued. */
export function validateGeneralDocument(
  typedContent: GeneralContent,
  context: DocumentContext,
  original: GeneralContent | null = null,
): LocalizedFieldErrors {
  // A required field is empty if its only line will not print.
  const content = removeEmptyOptionalLines(typedContent);
  const errors: LocalizedFieldErrors = {
    ...validateBlankValues(content, context, original),
    ...validateDisclosures(content, context),
    ...getKindDefinition(content.kind).validate?.(content, context),
  };
  for (const field of listKindFields(content.kind))
    Object.assign(errors, validateField(field, content, context));
  if (content.patientSignature !== null && !getKindDefinition(content.kind).takesPatientSignature)
    errors.patientSignature = MESSAGES.unexpectedSignature;
  return { ...errors, ...validatePlaceholders(content, context), ...validateFieldShapes(content) };
}
