import type { Page } from "@playwright/test";
import type { TestAccount } from "../support/apiClient";
import { createNote, insertTimelineEntries } from "../support/historyRecords";
import {
  buildPrescriptionBody,
  createPatient,
  issueDocument,
  LETTER_BODY,
} from "../support/records";
import { expectAccessible } from "./support/accessibility";
import { signIn, signUpAccount } from "./support/accounts";
import { seedAppDatabase } from "./support/database";
import { expect, test } from "./support/fixtures";
import { openPatient, pressButton } from "./support/patients";

const MILLISECONDS_PER_DAY = 86_400_000;

/** One entry a day, from "Entry 1" on 31 December 2025 backwards. */
async function createPatientWithEntries(account: TestAccount, entryCount: number) {
  const patient = await createPatient(account);
  const timestamps = Array.from(
    { length: entryCount },
    (_value, index) => new Date(Date.parse("2025-12-31T15:00Z") - index * MILLISECONDS_PER_DAY),
  );
  await seedAppDatabase((pool) => insertTimelineEntries(pool, patient, timestamps));
  return patient;
}

async function scrollToEntry(page: Page, summary: string) {
  const entry = page.getByText(summary, { exact: true }).filter({ visible: true });
  await page.mouse.move(195, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 300);
    await expect(entry).toBeInViewport({ timeout: 50 });
  }).toPass({ intervals: [0], timeout: 60_000 });
  return entry;
}

test("5,000 entries keep under 60 rows mounted", async ({ page, account }) => {
  await createPatientWithEntries(account, 5000);
  await signIn(page, account);
  await openPatient(page);
  await expect(page.getByRole("article").getByText("Entry 1", { exact: true })).toBeVisible();
  await expectAccessible(page);

  await scrollToEntry(page, "Entry 130");
  expect(await page.getByRole("article", { includeHidden: true }).count()).toBeLessThan(60);
});

test("the month's heading stays in sight while its entries scroll", async ({ page, account }) => {
  await createPatientWithEntries(account, 70);
  await signIn(page, account);
  await openPatient(page);

  await scrollToEntry(page, "Entry 50");

  await expect(page.getByRole("heading", { name: "November 2025" }).last()).toBeInViewport();
});

test("going back from an amended note keeps the position in the list", async ({
  page,
  account,
}) => {
  await createPatientWithEntries(account, 120);
  await signIn(page, account);
  await openPatient(page);
  const entry = await scrollToEntry(page, "Entry 44");
  await entry.hover();
  const positionBefore = await entry.boundingBox();

  await entry.click();
  await pressButton(page, "Add addendum");
  await page.getByRole("textbox", { name: "Addendum" }).fill("Culture was negative.");
  await pressButton(page, "Save addendum");
  await expect(page.getByText(/^Addendum · /).filter({ visible: true })).toBeVisible();
  await expectAccessible(page);
  await pressButton(page, "Back");

  await expect(page.getByText("Addendum: Culture was negative.")).toBeVisible();
  await expect.poll(() => entry.boundingBox()).toEqual(positionBefore);
});

test("a slow history never shows under another patient's name", async ({ page, account }) => {
  const slowPatient = await createPatient(account);
  await createNote(account, slowPatient.id, { text: "Confidential finding" });
  await createPatient(account, { name: "Bruno Costa" });
  await signIn(page, account);
  const leakMonitor = await page.evaluateHandle(() => {
    const state = { hasLeaked: false };
    new MutationObserver(() => {
      state.hasLeaked ||= document.body.textContent.includes("Confidential finding");
    }).observe(document.body, { subtree: true, childList: true, characterData: true });
    return state;
  });
  const slowUrl = `**/patients/${slowPatient.id}/history*`;
  await page.route(slowUrl, async (route) => {
    await page.getByText("No history yet").waitFor();
    await route.continue();
  });
  const slowResponse = page.waitForResponse(slowUrl);

  await openPatient(page);
  await pressButton(page, "Back");
  await openPatient(page, "Bruno Costa");
  await (await slowResponse).finished();

  await page.getByRole("tab", { name: "Timeline" }).click();
  await expect(page.getByText("No history yet")).toBeVisible();
  expect(await leakMonitor.evaluate((state) => state.hasLeaked)).toBe(false);
});

test("a dentist finds a procedure note by its tooth", async ({ page }) => {
  const dentist = await signUpAccount({ profession: "dentist" });
  await createNote(dentist, (await createPatient(dentist)).id, { text: "Quoted 360 for a crown." });
  await signIn(page, dentist);
  await openPatient(page);
  await pressButton(page, "Add note");
  await page.getByRole("tab", { name: "Procedure" }).click();
  await page.getByRole("textbox", { name: "Note" }).fill("Root canal, first session.");
  await expectAccessible(page);
  await pressButton(page, /^Teeth/);
  await page.getByRole("checkbox", { name: "Tooth 36" }).click();
  await pressButton(page, "Done");
  await pressButton(page, "Save note");

  await page.getByRole("textbox", { name: "Search history" }).fill("36");

  await expect(page.getByRole("article")).toHaveText([/Procedure: tooth 36/]);
});

test("a note written offline shows at once and syncs later", async ({ page, context, account }) => {
  const patient = await createPatient(account);
  await signIn(page, account);
  await openPatient(page);
  await expect(page.getByText("No history yet")).toBeVisible();
  await context.setOffline(true);

  await pressButton(page, "Add note");
  await page.getByRole("textbox", { name: "Note" }).fill("Home visit.");
  await pressButton(page, "Save note");
  await expect(page.getByRole("article")).toHaveText([/On this phone.*Home visit/]);

  await context.setOffline(false);
  await expect
    .poll(() => account.get(`/patients/${patient.id}/history`))
    .toMatchObject({ items: [{ summary: "Home visit." }] });
  await expect(page.getByRole("article")).not.toContainText("On this phone");
});

test("a note entered in error cannot be ticked for a letter", async ({ page, account }) => {
  await createNote(account, (await createPatient(account)).id);
  await signIn(page, account);
  await openPatient(page);
  await pressButton(page, /^Visit, /);
  await pressButton(page, "Mark as error");
  await page.getByRole("textbox", { name: "Reason" }).fill("Wrong patient");
  await expectAccessible(page);
  await pressButton(page, "Mark as entered in error");
  await expect(page.getByRole("alert")).toContainText("Wrong patient");
  await pressButton(page, "Back");

  await pressButton(page, "Select entries");

  await expect(
    page.getByRole("checkbox", { name: "Entered in error: Wrong patient" }),
  ).toBeDisabled();
});

test("going back ends a selection before it leaves the patient", async ({ page, account }) => {
  await createNote(account, (await createPatient(account)).id);
  await signIn(page, account);
  await openPatient(page);
  await pressButton(page, "Select entries");

  await pressButton(page, "Back");

  await expect(page.getByRole("button", { name: "Add note" })).toBeVisible();
});

test("a filtered entry repeats as a new draft", async ({ page, account }) => {
  const patient = await createPatient(account);
  await issueDocument(account, patient.id);
  await createNote(account, patient.id);
  await signIn(page, account);
  await openPatient(page);
  await pressButton(page, "Filter history");
  await page.getByRole("radio", { name: "Issued" }).click();
  await pressButton(page, "Apply filters");
  await expect(page.getByRole("article")).toHaveCount(1);

  await pressButton(page, /^Repeat Follow-up letter/);

  await expect(page.getByRole("textbox", { name: "Title" })).toHaveValue(LETTER_BODY.title);
});

test("ticked entries start a referral with what was tried", async ({ page, account }) => {
  const patient = await createPatient(account);
  await issueDocument(
    account,
    patient.id,
    buildPrescriptionBody({ drugName: "Losartan", strength: "50 mg", durationDays: 30 }),
  );
  await createNote(account, patient.id, { text: "Unrelated complaint." });
  await signIn(page, account);
  await openPatient(page);

  await pressButton(page, "Select entries");
  await page.getByRole("checkbox", { name: /^Prescription/ }).click();
  await expectAccessible(page);
  await pressButton(page, "Refer");

  const treatments = page.getByRole("textbox", { name: /treatment|tried/i });
  await expect(treatments).toHaveValue(/Losartan 50 mg/);
  await expect(treatments).not.toHaveValue(/Unrelated/);
});
