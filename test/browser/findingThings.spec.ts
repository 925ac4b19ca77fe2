import { randomUUID } from "node:crypto";
import type { Page } from "@playwright/test";
import type { TestAccount } from "../support/apiClient";
import { createNote } from "../support/historyRecords";
import {
  buildPrescriptionBody,
  createDraft,
  createPatient,
  issueDocument,
} from "../support/records";
import { expectAccessible } from "./support/accessibility";
import { signIn } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { openPatient, pressButton } from "./support/patients";
import { getRecentDocuments, goBack, previewAndIssue, skipSending } from "./support/wizard";

const CARVEDILOL_BODY = buildPrescriptionBody({ drugName: "Carvedilol", strength: "12,5 mg" });

test("Documents finds a prescription by its strength, and its row names the medicine", async ({
  page,
  account,
}) => {
  const patient = await createPatient(account);
  await issueDocument(account, patient.id);
  await issueDocument(account, patient.id, CARVEDILOL_BODY);
  await signIn(page, account);
  await page.getByRole("tab", { name: "Documents" }).click();

  await page.getByRole("textbox", { name: "Search documents" }).fill("ana 12.5");

  await expect(page.getByRole("button", { name: /^Ana Teste,/ })).toHaveText([
    /Carvedilol 12,5 mg/,
  ]);
});

test("offline, Documents finds a name from plain letters", async ({ page, context, account }) => {
  await createDraft(account, (await createPatient(account, { name: "Łucja D'Ávila" })).id);
  await createDraft(account, (await createPatient(account)).id);
  await signIn(page, account);
  await expect(getRecentDocuments(page)).toHaveCount(2);
  await context.setOffline(true);
  await page.getByRole("tab", { name: "Documents" }).click();

  await page.getByRole("textbox", { name: "Search documents" }).fill("lucja davila");

  await expect(page.getByRole("button", { name: "Follow-up letter" })).toHaveText([/Łucja/]);
});

test("a hit in a long note shows the words around it", async ({ page, account }) => {
  const patient = await createPatient(account);
  const text = `${"Feels well. ".repeat(300)}Mild rash after penicillin in 2019. No swelling.`;
  await createNote(account, patient.id, { text });
  await signIn(page, account);
  await openPatient(page);

  await page.getByRole("textbox", { name: /^Search/ }).fill("penicillin");

  await expect(page.getByRole("article")).toContainText("Mild rash after penicillin in 2019.");
  await expectAccessible(page);
});

test("a document's detail shows the alerts reviewed at signing", async ({ page, account }) => {
  const patient = await createPatient(account, { allergies: ["Penicillin"] });
  await issueDocument(account, patient.id, buildPrescriptionBody({ drugName: "Amoxicillin" }));
  await signIn(page, account);

  await getRecentDocuments(page).click();

  await expect(page.getByRole("group", { name: "Alerts at signing" })).toContainText(
    /Major alert: allergy.*Reviewed before signing/,
  );
});

test("removing a filled exam asks first", async ({ page, account }) => {
  const patient = await createPatient(account);
  await createDraft(account, patient.id, { type: "exam", examItems: [{ examName: "TSH" }] });
  await signIn(page, account);
  await getRecentDocuments(page).click();

  await pressButton(page, "Remove TSH");
  await expect(page.getByRole("heading", { name: "Remove this exam?" })).toBeVisible();
  await pressButton(page, "Remove");

  await expect(page.getByText("No exams yet")).toBeVisible();
});

test.describe("ticks on the timeline", () => {
  async function startReportFromTicks(page: Page, account: TestAccount): Promise<void> {
    await issueDocument(account, (await createPatient(account)).id, CARVEDILOL_BODY);
    await signIn(page, account);
    await openPatient(page);
    await pressButton(page, "Select entries");
    await page.getByRole("checkbox", { name: /^Prescription/ }).click();
    await pressButton(page, "Report");
    await expect(page.getByRole("button", { name: "Preview", exact: true })).toBeVisible();
  }

  test("survive going back from the letter", async ({ page, account }) => {
    await startReportFromTicks(page, account);

    await goBack(page);

    await expect(page.getByRole("checkbox", { name: /^Prescription/ })).toBeChecked();
  });

  test("drop a note that another phone withdrew", async ({ page, account }) => {
    const patient = await createPatient(account);
    const note = await createNote(account, patient.id, { text: "HIV positive." });
    await signIn(page, account);
    await openPatient(page);
    await pressButton(page, "Select entries");
    await page.getByRole("checkbox", { name: "HIV positive." }).click();
    const amendment = { id: randomUUID(), kind: "error", text: "Wrong patient" };
    await account.post(`/patients/${patient.id}/notes/${note.id}/amendments`, amendment);

    await page.getByRole("textbox", { name: /^Search/ }).fill("HIV");

    await expect(page.getByText("Tick the entries for a letter")).toBeVisible();
  });

  test("are cleared once the letter is issued", async ({ page, account }) => {
    await startReportFromTicks(page, account);
    await previewAndIssue(page, account.pin);
    await skipSending(page);

    await goBack(page);

    await expect(page.getByRole("button", { name: "Select entries" })).toBeVisible();
  });
});
