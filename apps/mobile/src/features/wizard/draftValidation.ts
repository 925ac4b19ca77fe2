import type { LocalizedFieldErrors } from "@rubrica/clinical/common";
import {
  documentBodySchema,
  validateDocumentBody,
  validateWithSchema,
  type ClinicalDocument,
  type DocumentBody,
} from "@rubrica/clinical/documents";
import type { DocumentContext } from "@rubrica/clinical/printouts";
import { listOpenQuestions, toQuestionErrors } from "../prescriptions/openQuestions";
import type { WizardDraft } from "./hooks/useWizardDraft";

/** Applies the server's checks in the server's order: the schema on save, then the rules for issue. */
export function validateDraftBody(
  body: DocumentBody,
  context: DocumentContext,
  original: ClinicalDocument | undefined,
): LocalizedFieldErrors {
  return validateWithSchema(documentBodySchema, body, (parsedBody) =>
    validateDocumentBody(parsedBody, context, original),
  );
}

/** What keeps the editor from moving on: the server's checks, and questions that need an answer. */
export function findEditorErrors(
  body: DocumentBody,
  draft: Pick<WizardDraft, "id" | "replacesId" | "context" | "original">,
): LocalizedFieldErrors {
  const { context, original } = draft;
  const questions = listOpenQuestions(body.prescriptionItems, context.medicineList, draft);
  return {
    ...validateDraftBody(body, context, original),
    ...toQuestionErrors(questions),
  };
}

/**
 * The paths of `body` that hold a value now or are in `previousPaths`. A removed item's paths drop
 * out, so the next item at its index starts untouched.
 */
export function collectTouchedPaths(
  body: DocumentBody,
  previousPaths: ReadonlySet<string>,
): Set<string> {
  const touchedPaths = new Set<string>();

  function visitValue(value: unknown, path: string): boolean {
    const hasValue =
      typeof value === "object" && value !== null
        ? Object.entries(value)
            .map(([key, child]) => visitValue(child, `${path}.${key}`))
            .includes(true)
        : Boolean(value) || value === 0;
    if (hasValue || previousPaths.has(path)) touchedPaths.add(path);
    return hasValue;
  }

  for (const [name, value] of Object.entries(body)) visitValue(value, name);
  return touchedPaths;
}
