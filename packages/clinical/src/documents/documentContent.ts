import {
  formatLongDate,
  mapNestedTexts,
  replacePastedCharacters,
  type FieldErrors,
  type Language,
} from "../common";
import {
  createPrintout,
  type DocumentContext,
  type Printout,
  type PrintoutBlock,
} from "../printouts";
import type { DocumentBody } from "./body";
import { normalizeBody } from "./bodyTransforms";
import { findRejectedDaysErrors } from "./dayCounts";
import { isolateBodyValues, isolateContextValues } from "./directionIsolation";
import { TYPE_DEFINITIONS } from "./types";
import { validateItems } from "./types/itemValidation";
import type { DocumentDescription, OriginalDocument } from "./types/typeDefinition";
import { findUnprintableCharacterErrors } from "./unprintableCharacters";

/** The errors that block issue, keyed by field path. Empty when `body` can be issued. */
export function validateDocumentBody(
  body: DocumentBody,
  context: DocumentContext,
  original: OriginalDocument | null = null,
): FieldErrors {
  const printout = buildDocumentPrintout(body, context, original);
  return {
    ...findUnprintableCharacterErrors(printout, normalizeBody(body)),
    ...validateTemplateBody(body),
    ...TYPE_DEFINITIONS[body.type].validateIssue(body, context, original),
  };
}

/** The errors that block saving a template. Values that vary by patient may be missing. */
export function validateTemplateBody(body: DocumentBody): FieldErrors {
  return {
    ...TYPE_DEFINITIONS[body.type].validateTemplate(body),
    ...findRejectedDaysErrors(body.certificateDays, body.rejectedDaysText),
    ...validateItems("prescriptionItems", body.prescriptionItems, (item) =>
      findRejectedDaysErrors(item.durationDays, item.rejectedDaysText),
    ),
  };
}

function createReplacementNotice(original: OriginalDocument, language: Language): PrintoutBlock {
  const date = formatLongDate(original.date, language);
  const text =
    language === "en"
      ? `This document replaces ${original.verificationCode}, issued on ${date}.`
      : `Este documento substitui o de código ${original.verificationCode}, emitido em ${date}.`;
  return { type: "text", title: null, text };
}

/** Accepts an incomplete `body`, so that a draft can be previewed. */
export function buildDocumentPrintout(
  body: DocumentBody,
  context: DocumentContext,
  original: OriginalDocument | null = null,
): Printout {
  const { title, blocks } = TYPE_DEFINITIONS[body.type].build(
    isolateBodyValues(body),
    isolateContextValues(context),
  );
  const language = context.professional.documentLanguage;
  const notices = original ? [createReplacementNotice(original, language)] : [];
  const printout = createPrintout(title, [...blocks, ...notices], context);
  // Input is cleaned as it is saved, but a record from the first release may hold these characters.
  return mapNestedTexts(printout, replacePastedCharacters);
}

/** Text for lists and search. Merge fields are resolved only when `context` is given. */
export function describeDocument(
  body: DocumentBody,
  context?: DocumentContext,
): DocumentDescription {
  return TYPE_DEFINITIONS[body.type].describe(body, context);
}
