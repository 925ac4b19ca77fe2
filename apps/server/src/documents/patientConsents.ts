import { isDeepStrictEqual } from "node:util";
import {
  buildDocumentPrintout,
  clearOutdatedDiagnosisConsent,
  type DocumentBody,
} from "@rubrica/clinical/documents";
import { hashSignedWording } from "@rubrica/clinical/printouts";
import type { Tenant } from "../db/tenantScope";
import { getPatient } from "../patients/queries";
import { loadDocumentContext } from "./documentContext";
import type { DraftContent } from "./draftContent";

/** Clears what the patient gave for `storedContent` only: a signature, and a diagnosis consent. */
export function clearOutdatedConsents(
  content: DraftContent,
  storedContent: DraftContent,
  request: Partial<DocumentBody>,
): DraftContent {
  const isSignatureOutdated =
    content.body.patientSignature === storedContent.body.patientSignature &&
    (content.patientId !== storedContent.patientId ||
      !isDeepStrictEqual(content.body, storedContent.body));
  const body = request.diagnosisConsent
    ? content.body
    : clearOutdatedDiagnosisConsent(content.body, storedContent.body);
  return { ...content, body: isSignatureOutdated ? { ...body, patientSignature: null } : body };
}

/** A signature that `request` brings without a hash is taken to be of the wording as it is now. */
export async function bindSignature(
  tenant: Tenant,
  content: DraftContent,
  request: Partial<DocumentBody>,
  storedContent?: DraftContent,
): Promise<DraftContent> {
  const { body, patientId } = content;
  const isNewSignature =
    body.patientSignature !== null &&
    body.patientSignature !== storedContent?.body.patientSignature;
  if (!isNewSignature || request.signedWordingHash) return content;

  const context = await loadDocumentContext(tenant, await getPatient(tenant, patientId), [body]);
  const signedWordingHash = hashSignedWording(buildDocumentPrintout(body, context));
  return { ...content, body: { ...body, signedWordingHash } };
}
