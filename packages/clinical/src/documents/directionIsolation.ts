import { isolateDirection, mapNestedTexts } from "../common";
import { listKindFields } from "../generalDocuments";
import type { DocumentContext } from "../printouts";
import type { DocumentBody } from "./body";

// Only values that print inside a longer line need isolates. A paragraph has its own direction.

const INLINE_VALUE_PATH =
  /^(prescriptionItems|examItems|blankValues)\.|\.amount$|^blanks\.\d+\.options\./;

export function isolateBodyValues(body: DocumentBody): DocumentBody {
  const linePaths = listKindFields(body.kind)
    .filter(({ type }) => type === "line" || type === "diagnosis")
    .map(({ key }) => `fields.${key}`);
  return mapNestedTexts(body, (text, path) =>
    linePaths.includes(path) || INLINE_VALUE_PATH.test(path) ? isolateDirection(text) : text,
  );
}

export function isolateContextValues(context: DocumentContext): DocumentContext {
  return {
    ...context,
    patient: mapNestedTexts(context.patient, isolateDirection),
    professional: mapNestedTexts(context.professional, isolateDirection),
  };
}
