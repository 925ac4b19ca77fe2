import { foldText } from "../common";
import { listKindFields, readText, resolveMergeFields } from "../generalDocuments";
import type { DocumentBody } from "./body";

function getDiagnosisKey({ kind, icdCode, fields, blankValues }: DocumentBody): string {
  const diagnoses = listKindFields(kind)
    .filter(({ type }) => type === "diagnosis")
    .map(({ key }) => resolveMergeFields(readText(fields[key]), blankValues, null));
  return foldText([icdCode, ...diagnoses].join(" "));
}

/** The patient agreed to the diagnosis of `previousBody`, and to no other. */
export function clearOutdatedDiagnosisConsent(
  body: DocumentBody,
  previousBody: DocumentBody,
): DocumentBody {
  const isOutdated =
    body.diagnosisConsent && getDiagnosisKey(body) !== getDiagnosisKey(previousBody);
  return isOutdated ? { ...body, diagnosisConsent: false } : body;
}

/** An edit clears the patient's signature. `signedWordingHash` stays, to show that there was one. */
export function applyBodyChanges(body: DocumentBody, changes: Partial<DocumentBody>): DocumentBody {
  return clearOutdatedDiagnosisConsent({ ...body, patientSignature: null, ...changes }, body);
}
