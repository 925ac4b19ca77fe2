import type { Channel } from "@rubrica/clinical/deliveries";
import type { ClinicalDocument } from "@rubrica/clinical/documents";
import { expect } from "vitest";
import type { TestAccount } from "./apiClient";
import { createPatient, issueDocument } from "./records";
import { createAccount, createClient } from "./testAccounts";
import type { TestServer } from "./testServer";

type Overrides = { account?: Parameters<typeof createAccount>[1]; patient?: object; body?: object };

export const MINIMAL_PDF = Buffer.from("%PDF-1.4\n%%EOF\n");

/** A new account with one issued letter. The patient was born in 1990; her phone ends in 4321. */
export async function setUpIssuedDocument(server: TestServer, overrides: Overrides = {}) {
  const account = await createAccount(server, overrides.account);
  const patient = await createPatient(account, { phone: "(11) 98765-4321", ...overrides.patient });
  const document = await issueDocument(account, patient.id, overrides.body);
  return { account, patient, document };
}

/** Resolves to the document once none of its deliveries is queued. */
export async function waitForDeliveries(account: TestAccount, documentId: string) {
  const getDocument = () => account.get<ClinicalDocument>(`/documents/${documentId}`);
  await expect
    .poll(async () => (await getDocument()).deliveries.map(({ status }) => status))
    .not.toContain("queued");
  return getDocument();
}

export async function deliverDocument(
  account: TestAccount,
  documentId: string,
  channels: Channel[] = ["email"],
) {
  await account.post(`/documents/${documentId}/send`, { channels });
  return waitForDeliveries(account, documentId);
}

export function getLatestLinkPath(server: TestServer, channel: Channel = "email"): string {
  const text =
    channel === "email"
      ? server.smtp.messages.at(-1)!.text
      : server.smsGateway.requests.at(-1)!.body;
  return /\/d\/\w+/.exec(text)![0];
}

export function submitLinkForm(
  server: TestServer,
  linkPath: string,
  fields: Record<string, string>,
) {
  const body = Buffer.from(new URLSearchParams(fields).toString());
  return createClient(server).request<string>("POST", linkPath, body, {
    "content-type": "application/x-www-form-urlencoded",
  });
}

export function uploadPdf(account: TestAccount, documentId: string, content: Buffer = MINIMAL_PDF) {
  return account.request<ClinicalDocument>("PUT", `/documents/${documentId}/pdf`, content, {
    "content-type": "application/pdf",
  });
}
