import { expect, type Locator, type Page } from "@playwright/test";
import type { ClinicalDocument } from "@rubrica/clinical/documents";
import type { TestAccount } from "../../support/apiClient";
import { generateClientAddress } from "../../support/credentials";

/** The inbox's SMS gateway refuses a number that ends in 0000. */
export const REFUSED_PHONE = "(11) 98765-0000";

/** A prescription item that must be renewed within a week. */
export const DUE_COURSE = { continuousUse: true, durationDays: 7 };

/** Sends the documents in one SMS, to a patient who has `REFUSED_PHONE`, and waits for its failure. */
export async function failSend(account: TestAccount, documentIds: string[]): Promise<void> {
  await account.post("/documents/send", { documentIds, channels: ["sms"] });
  await expect
    .poll(() => account.get(`/documents/${documentIds[0]}`))
    .toMatchObject({ sendProblem: "failed" });
}

export async function submitReply(letter: ClinicalDocument, text: string): Promise<void> {
  const response = await fetch(`${letter.printout!.issuance!.verificationUrl}/reply`, {
    method: "POST",
    headers: { "x-forwarded-for": generateClientAddress() },
    body: new URLSearchParams({ name: "Paulo Nunes", registration: "CRM-SP 654321", text }),
  });
  expect(response.ok).toBe(true);
}

/** Home's count tiles. */
export function getCountTiles(page: Page): Locator {
  return page.getByRole("group", { name: "Needs attention" }).getByRole("button");
}

export async function openWorklist(page: Page, title: string): Promise<void> {
  await getCountTiles(page).filter({ hasText: title }).click();
  await expect(page.getByRole("heading", { name: title })).toBeVisible();
}
