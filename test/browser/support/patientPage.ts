import type { Page } from "@playwright/test";
import { takeDocumentLink } from "./inbox";

/** Opens the oldest unread link sent to `recipient`, in a new tab. */
export async function openPatientLink(page: Page, recipient: string): Promise<Page> {
  const patientPage = await page.context().newPage();
  await patientPage.goto(await takeDocumentLink(recipient));
  return patientPage;
}

export async function answerIdentityQuestion(patientPage: Page, answer: string): Promise<void> {
  await patientPage.getByRole("textbox").fill(answer);
  await patientPage.getByRole("button", { name: /Open document|Abrir documento/ }).click();
}
