import {
  formatLongDate,
  mapNestedTexts,
  replacePastedCharacters,
  type LocalizedFieldErrors,
  type Language,
  type Localized,
} from "../common";
import {
  createPrintout,
  hashSignedWording,
  hasPatientSignature,
  removePatientSignature,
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
import type { OriginalDocument } from "./types/typeDefinition";
import { findUnprintableCharacterErrors } from "./unprintableCharacters";

const OUTDATED_SIGNATURE_MESSAGE = {
  en: "The wording changed after this document was signed, so it must be signed again.",
  "pt-BR": "O texto mudou depois da assinatura, por isso o documento precisa ser assinado de novo.",
};

/** The errors that block issue, keyed by field path. Empty when `body` can be issued. */
export function validateDocumentBody(
  body: DocumentBody,
  context: DocumentContext,
  original: OriginalDocument | null = null,
): LocalizedFieldErrors {
  const printout = buildDocumentPrintout(body, context, original);
  const isSignatureOutdated = body.patientSignature !== null && !hasPatientSignature(printout);
  return {
    ...(isSignatureOutdated && { patientSignature: OUTDATED_SIGNATURE_MESSAGE }),
    ...findUnprintableCharacterErrors(printout, normalizeBody(body)),
    ...validateTemplateBody(body),
    ...TYPE_DEFINITIONS[body.type].validateIssue(body, context, original),
  };
}

/** The errors that block saving a template. Values that vary by patient may be missing. */
export function validateTemplateBody(body: DocumentBody): LocalizedFieldErrors {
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
  const notice: Localized = {
    en: `This document replaces ${original.verificationCode}, issued on ${date}.`,
    "pt-BR": `Este documento substitui o de código ${original.verificationCode}, emitido em ${date}.`,
  };
  return { type: "text", title: null, text: notice[language] };
}

function buildBodyPrintout(body: DocumentBody, context: DocumentContext): Printout {
  const { title, blocks } = TYPE_DEFINITIONS[body.type].build(
    isolateBodyValues(body),
    isolateContextValues(context),
  );
  // Input is cleaned as it is saved, but a record from the first release may hold these characters.
  const printout = mapNestedTexts(createPrintout(title, blocks, context), replacePastedCharacters);
  const isSignatureOutdated =
    body.patientSignature !== null && body.signedWordingHash !== hashSignedWording(printout);
  return isSignatureOutdated
    ? { ...printout, blocks: removePatientSignature(printout.blocks) }
    : printout;
}

/** Accepts an incomplete `body`, so that a draft can be previewed. */
export function buildDocumentPrintout(
  body: DocumentBody,
  context: DocumentContext,
  original: OriginalDocument | null = null,
): Printout {
  const printout = buildBodyPrintout(body, context);
  if (!original) return printout;
  const notice = createReplacementNotice(original, printout.language);
  return { ...printout, blocks: [...printout.blocks, notice] };
}

/** True when the patient signed `body`, but not the wording that `printout` has. */
export function needsNewSignature(body: DocumentBody, printout: Printout): boolean {
  const wasSigned = Boolean(body.patientSignature ?? body.signedWordingHash);
  return wasSigned && !hasPatientSignature(printout);
}
