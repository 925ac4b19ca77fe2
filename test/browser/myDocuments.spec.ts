import type { Locator, Page } from "@playwright/test";
import type { Page as ListPage } from "@rubrica/clinical/common";
import type { Template } from "@rubrica/clinical/templates";
import type { TestAccount } from "../support/apiClient";
import { createPatient } from "../support/records";
import { createProtocol, createTemplate } from "../support/templateRecords";
import { expectAccessible } from "./support/accessibility";
import { signIn } from "./support/accounts";
import { disconnectApi, reconnectApi, restartAppOffline } from "./support/appLock";
import { expect, test } from "./support/fixtures";
import { waitUntilSettled } from "./support/layout";
import { startTapCounter } from "./support/tapCounter";
import {
  chooseDocumentType,
  getLetterText,
  getPreview,
  getRecentDocuments,
  goBack,
  listStoredDocuments,
  openPreview,
  previewAndIssue,
  sendDocument,
  startDocument,
} from "./support/wizard";

const SPORTS_FORM = {
  name: "Sports clearance",
  isPinned: true,
  body: {
    title: "Clearance",
    bodyText: "Cleared for [[Sport]].\nWeight: [[Weight]]\nRemarks: [[Remarks]]",
    blanks: [
      { name: "Sport", type: "choice", options: ["swimming", "judo"] },
      { name: "Weight", type: "number" },
      { name: "Remarks", type: "paragraph", isOptional: true },
    ],
  },
};

function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole("button", { name, exact: true });
}

function getTextBox(page: Page, name: string): Locator {
  return page.getByRole("textbox", { name, exact: true });
}

async function listTemplates(account: TestAccount): Promise<Template[]> {
  return (await account.get<ListPage<Template>>("/templates")).items;
}

async function saveTemplate(page: Page): Promise<void> {
  await getButton(page, "Save template").click();
  await expect(page.getByText("Template saved")).toBeVisible();
}

/** Ends in the sheet of a new blank, with the caret at the end of `text`. */
async function openNewBlank(page: Page, text: string): Promise<void> {
  await getLetterText(page).fill(text);
  await getButton(page, "Insert Blank").click();
}

test.describe("a new document of one's own", () => {
  test.beforeEach(async ({ page, account }) => {
    await signIn(page, account);
    await getButton(page, "New document").click();
    await getButton(page, "Create a document of your own").click();
    await getTextBox(page, "Template name").fill("Sports clearance");
  });

  test("is under My documents once it is saved", async ({ page }) => {
    await getLetterText(page).fill("Cleared.");
    await saveTemplate(page);

    const myDocuments = page.getByRole("group", { name: "My documents" });
    await expect(myDocuments.getByRole("button")).toHaveAccessibleName("Sports clearance");
    await expectAccessible(page);
  });

  test("takes an optional choice, named after its label, in 4 taps", async ({ page, account }) => {
    const getTapCount = await startTapCounter(page);
    await openNewBlank(page, "Side: ");
    await page.getByRole("radio", { name: "Choice" }).click();
    await getTextBox(page, "Options, one on each line").fill("Left\nRight\n");
    await page.getByRole("switch", { name: "Optional" }).click();
    await expectAccessible(page);
    await getButton(page, "Add blank").click();
    expect(await getTapCount()).toBe(4);

    await saveTemplate(page);
    const blank = { name: "Side", type: "choice", options: ["Left", "Right"], isOptional: true };
    expect(await listTemplates(account)).toMatchObject([
      { body: { bodyText: "Side: [[Side]]", blanks: [blank] } },
    ]);
  });

  test("takes a blank at the caret, and typing continues after it", async ({ page }) => {
    await getLetterText(page).fill("Rest for .");
    await page.keyboard.press("ArrowLeft");
    await getButton(page, "Insert Blank").click();
    await getTextBox(page, "Name of the blank").fill("Days");
    await getButton(page, "Add blank").click();
    await expect(getLetterText(page)).toBeFocused();
    await page.keyboard.type(" days");

    await expect(getLetterText(page)).toHaveValue("Rest for [[Days]] days.");
  });

  test("keeps a choice's options in sight in the height that a keyboard leaves", async ({
    page,
  }) => {
    await openNewBlank(page, "Side: ");
    await page.getByRole("radio", { name: "Choice" }).click();
    await waitUntilSettled(page);
    await page.setViewportSize({ width: 390, height: 510 });

    await expect(getTextBox(page, "Options, one on each line")).toBeInViewport({ ratio: 1 });
  });

  test("offers no optional blank inside a sentence", async ({ page }) => {
    await openNewBlank(page, "Rest for ");

    await expect(page.getByRole("switch", { name: "Optional" })).toBeDisabled();
  });

  test("dims the Optional switch inside a sentence", async ({ page }) => {
    await openNewBlank(page, "Rest for ");

    const switchView = page.getByRole("switch", { name: "Optional" }).locator("..");
    await expect(switchView).toHaveCSS("opacity", "0.45");
  });

  test("refuses a second blank of the same name", async ({ page }) => {
    await openNewBlank(page, "[[Side]] and ");
    await getTextBox(page, "Name of the blank").fill("side");
    await getButton(page, "Add blank").click();

    await expect(page.getByRole("alert")).toHaveText("Another blank is already named “Side”.");
  });

  test("repeats a blank with one tap", async ({ page }) => {
    await openNewBlank(page, "[[Side]] and");
    await getButton(page, "Repeat Side").click();

    await expect(getLetterText(page)).toHaveValue("[[Side]] and [[Side]]");
  });

  test("keeps what was typed in the sheet after a mistaken Close", async ({ page }) => {
    await openNewBlank(page, "Rest for ");
    await getTextBox(page, "Name of the blank").fill("Days");
    await getButton(page, "Close").click();
    await getButton(page, "Keep editing").click();

    await expect(getTextBox(page, "Name of the blank")).toHaveValue("Days");
  });
});

test.describe("a saved template", () => {
  test.beforeEach(async ({ page, account }) => {
    await createTemplate(account, SPORTS_FORM);
    await signIn(page, account);
    await page.getByRole("tab", { name: "More" }).click();
    await getButton(page, /^Templates/)
      .last()
      .click();
    await getButton(page, /^Sports clearance/).click();
  });

  test("has a blank renamed in its text and its definition", async ({ page, account }) => {
    await getButton(page, "Weight, Number").click();
    await getTextBox(page, "Name of the blank").fill("Weight (kg)");
    await getButton(page, "Save blank").click();
    await saveTemplate(page);

    const [template] = await listTemplates(account);
    expect(template?.body.bodyText).toContain("Weight: [[Weight (kg)]]");
    expect(template?.body.blanks).toContainEqual({ name: "Weight (kg)", type: "number" });
  });

  test("loses a removed blank's line", async ({ page }) => {
    await getButton(page, "Weight, Number").click();
    await getButton(page, "Remove blank").click();
    await getButton(page, "Remove").click();

    await expect(getLetterText(page)).toHaveValue("Cleared for [[Sport]].\nRemarks: [[Remarks]]");
  });

  test("is not saved with an optional blank that became part of a sentence", async ({ page }) => {
    await getLetterText(page).fill("Note that [[Remarks]] applies.");
    await getButton(page, "Save template").click();

    await expect(page.getByRole("alert")).toContainText("“Remarks” is optional");
  });

  test("leaves the picker when it is unpinned", async ({ page }) => {
    await page.getByRole("switch", { name: "Pin to My documents" }).click();
    await saveTemplate(page);
    await goBack(page);
    await page.getByRole("tab", { name: "Home" }).click();
    await getButton(page, "New document").click();

    await expect(page.getByRole("group", { name: "General documents" })).toBeVisible();
    await expect(page.getByRole("group", { name: "My documents" })).toBeHidden();
  });
});

test.describe("one of My documents", () => {
  test.beforeEach(async ({ page, account }) => {
    await Promise.all([createPatient(account), createTemplate(account, SPORTS_FORM)]);
    const templatesResponse = page.waitForResponse("**/templates");
    await signIn(page, account);
    await templatesResponse;
    // This button appears once the patient list has loaded, and so is cached.
    await expect(getButton(page, "Write your first document")).toBeVisible();
  });

  async function fillSportsForm(page: Page): Promise<void> {
    await startDocument(page, "Sports clearance");
    await page.getByRole("radio", { name: "judo" }).click();
    await getTextBox(page, "Weight").fill("72,5");
  }

  test("is sent within 7 taps from Home, and listed by its name", async ({ page, account }) => {
    const getTapCount = await startTapCounter(page);
    await fillSportsForm(page);
    await previewAndIssue(page, account.pin);
    await sendDocument(page);

    await expect.poll(() => listStoredDocuments(account)).toMatchObject([{ status: "sent" }]);
    expect(await getTapCount()).toBeLessThanOrEqual(7);
    await goBack(page);
    await expect(getRecentDocuments(page)).toContainText(["Sports clearance"]);
  });

  test("prints no line for an empty optional blank", async ({ page }) => {
    await fillSportsForm(page);
    await expectAccessible(page);
    await openPreview(page);

    await expect(getPreview(page)).toContainText(/Cleared for judo\.\s*Weight: 72\.5/);
    await expect(getPreview(page)).not.toContainText("Remarks");
  });

  test("is written offline after a restart, before the picker was ever opened", async ({
    page,
  }) => {
    await disconnectApi(page);
    await restartAppOffline(page);
    await fillSportsForm(page);
    await goBack(page, 3);

    await expect(getRecentDocuments(page)).toContainText(["Sports clearance"]);
  });

  test("syncs from offline after another phone deleted the template", async ({ page, account }) => {
    await disconnectApi(page);
    const [template] = await listTemplates(account);
    await account.delete(`/templates/${template?.id}`);
    await fillSportsForm(page);
    await reconnectApi(page);

    await expect
      .poll(() => listStoredDocuments(account), { timeout: 20_000 })
      .toMatchObject([{ label: "Sports clearance" }]);
  });

  test("previews once a value that a blank's new type cannot hold is cleared", async ({ page }) => {
    await fillSportsForm(page);
    await getTextBox(page, "Remarks").fill("next week");
    await getButton(page, "Change these blanks").click();
    await getButton(page, /^Remarks, Paragraph/).click();
    await getTextBox(page, "Name of the blank").fill("Return");
    await page.getByRole("radio", { name: "Date" }).click();
    await getButton(page, "Save blank").click();
    await getButton(page, "Back to filling in").click();
    await expect(page.getByRole("alert")).toContainText("“next week”");
    await getButton(page, "Clear the earlier answer").click();
    await openPreview(page);

    await expect(getPreview(page)).toContainText("Cleared for judo.");
    await expect(getPreview(page)).not.toContainText("Remarks");
  });

  test("gives way to an empty letter after stepping back", async ({ page }) => {
    await startDocument(page, "Sports clearance");
    await goBack(page, 2);
    await chooseDocumentType(page, "Letter");
    await page.getByRole("button", { name: "Ana Teste" }).click();

    await expect(getLetterText(page)).toBeEmpty();
  });

  test("takes a new option in the draft alone", async ({ page, account }) => {
    await fillSportsForm(page);
    await getButton(page, "Change these blanks").click();
    await getButton(page, /^Sport, Choice/).click();
    await getTextBox(page, "Options, one on each line").fill("judo\nrowing");
    await getButton(page, "Save blank").click();
    await getButton(page, "Back to filling in").click();
    await page.getByRole("radio", { name: "rowing" }).click();
    await openPreview(page);

    await expect(getPreview(page)).toContainText("Cleared for rowing.");
    expect(await listTemplates(account)).toMatchObject([{ body: SPORTS_FORM.body }]);
  });
});

test.describe("a protocol's form", () => {
  test.beforeEach(async ({ page, account }) => {
    await createPatient(account);
    const { id } = await createTemplate(account, SPORTS_FORM);
    await createProtocol(account, { prescriptionItems: [], examItems: [], templateIds: [id] });
    await signIn(page, account);
    await page.getByRole("tab", { name: "Patients" }).click();
    await page.getByRole("button", { name: "Ana Teste" }).click();
    await page.getByRole("button", { name: "Apply protocol" }).click();
    await page.getByRole("button", { name: "Cystitis" }).click();
  });

  test("passes a tapped choice to the draft", async ({ page }) => {
    await page.getByRole("radio", { name: "judo" }).click();
    await getButton(page, "Create draft").click();

    await expect(getButton(page, "Preview")).toBeVisible();
    await expect(page.getByRole("radio", { name: "judo" })).toBeChecked();
  });

  test("creates no draft from a number that it cannot read", async ({ page, account }) => {
    await getTextBox(page, "Weight").fill("heavy");
    await getButton(page, "Create draft").click();

    await expect(page.getByRole("alert")).toContainText("“heavy” is not a number.");
    expect(await listStoredDocuments(account)).toEqual([]);
  });
});

test("My documents that failed to load can be retried", async ({ page, account }) => {
  await createTemplate(account, SPORTS_FORM);
  await page.route(/\/templates(\?|$)/, (route) => route.fulfill({ status: 500, json: {} }));
  await signIn(page, account);
  await getButton(page, "New document").first().click();
  await expect(page.getByText("Could not load templates")).toBeVisible();

  await page.unrouteAll();
  await getButton(page, "Retry").click();

  await expect(getButton(page, SPORTS_FORM.name)).toBeVisible();
});
