import { isDeepStrictEqual } from "node:util";
import {
  buildDocumentPrintout,
  clearOutdatedDiagnosisConsent,
  normalizeBody,
  type DocumentBody,
} from "@rubrica/clinical/documents";
import {
  computeConditionsChecksum,
  listConditionsToAgree,
  usesConditions,
} from "@rubrica/clinical/generalDocuments";
import { hashSignedWording } from "@rubrica/clinical/printouts";
import { listConditions } from "../conditions/queries";
import type { Tenant } from "../db/tenantScope";
import { getPatient } from "../patients/queries";
import { loadDocumentContext } from "./documentContext";
import type { DraftContent } from "./draftContent";

/** Clears what was given for `storedContent` only: a signature, a consent and a confirmation. */
export function clearOutdatedConsents(
  content: DraftContent,
  storedContent: DraftContent,
  request: Partial<DocumentBody>,
): DraftContent {
  const isMoved = content.patientId !== storedContent.patientId;
  const isSignatureOutdated =
    content.body.patientSignature === storedContent.body.patientSignature &&
    (isMoved || !isDeepStrictEqual(content.body, storedContent.body));
  const body = request.diagnosisConsent
    ? content.body
    : clearOutdatedDiagnosisConsent(content.body, storedContent.body);
  const clearedBody = normalizeBody({
    ...body,
    ...(isSignatureOutdated && { patientSignature: null }),
    ...(isMoved && {
      confirmedMedicines: null,
      diagnosisConsent: request.diagnosisConsent ?? false,
    }),
  });
  return { ...content, body: clearedBody };
}

/** A `diagnosisConsent` that `request` brings without a checksum applies to the conditions printed now. */
export async function bindConditionsAgreement(
  tenant: Tenant,
  content: DraftContent,
  { diagnosisConsent, agreedConditionsChecksum: sentChecksum }: Partial<DocumentBody>,
): Promise<DraftContent> {
  const { body, patientId } = content;
  if (diagnosisConsent === undefined || sentChecksum !== undefined || !usesConditions(body))
    return content;

  const conditions = diagnosisConsent ? await listConditions(tenant, patientId) : [];
  const agreedConditions = listConditionsToAgree(body, conditions);
  const agreedConditionsChecksum =
    agreedConditions.length > 0 ? computeConditionsChecksum(agreedConditions) : null;
  return { ...content, body: normalizeBody({ ...body, agreedConditionsChecksum }) };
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
