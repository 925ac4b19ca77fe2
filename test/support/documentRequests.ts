import type { ErrorBody } from "@rubrica/clinical/common";
import type { ClinicalDocument, DocumentPreview } from "@rubrica/clinical/documents";
import type { TestAccount } from "./apiClient";

export function buildCertificateBody(certificateStart: string, fields: object = {}): object {
  return { type: "certificate", certificateDays: 3, certificateStart, ...fields };
}

export function getDocument(account: TestAccount, id: string): Promise<ClinicalDocument> {
  return account.get(`/documents/${id}`);
}

export function getPreview(
  account: TestAccount,
  id: string,
  signedWith: string[] = [],
): Promise<DocumentPreview> {
  return account.get(`/documents/${id}/preview?signedWith=${signedWith.join(",")}`);
}

/** Signs the current preview with no alert reviewed. `overrides` replaces fields of the request. */
export async function requestIssue(account: TestAccount, id: string, overrides: object = {}) {
  const { fingerprint } = await getPreview(account, id);
  const body = { pin: account.pin, fingerprint, ...overrides };
  return account.request<ClinicalDocument & ErrorBody>("POST", `/documents/${id}/issue`, body);
}
