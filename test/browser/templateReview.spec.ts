import type { Locator, Page } from "@playwright/test";
import type { TestAccount } from "../support/apiClient";
import { buildPrescriptionBody, createPatient, issueDocument } from "../support/records";
import { expectAccessible } from "./support/accessibility";
import { signIn } from "./support/accounts";
import { expect, test } from "./support/fixtures";

const PATIENT_NAME = "João Pedro da Silva";

async function openReview(page: Page, account: TestAccount, body: object): Promise<void> {
  const patient = await createPatient(account, { name: PATIENT_NAME, allergies: ["ibuprofen"] });
  await issueDocument(account, patient.id, body);
  await signIn(page, account);
  await page.getByRole("button", { name: PATIENT_NAME }).click();
  await page.getByRole("button", { name: "More actions" }).click();
  await page.getByRole("button", { name: "Save as template" }).click();
  await page.getByRole("textbox", { name: "Template name" }).fill("Reviewed");
}

function getChoice(page: Page, groupName: string, choice: string): Locator {
  return page
    .getByRole("radiogroup", { name: groupName, exact: true })
    .getByRole("radio", { name: choice });
}

async function saveTemplate(page: Page, account: TestAccount): Promise<unknown> {
  await page.getByRole("button", { name: "Save template" }).click();
  await expect(page.getByText("Template saved")).toBeVisible();
  return (await account.get<{ items: { body: unknown }[] }>("/templates")).items[0]?.body;
}

test("saving a report waits for a choice on each section and detail", async ({ page, account }) => {
  await openReview(page, account, {
    type: "other",
    kind: "report",
    diagnosisConsent: true,
    fields: {
      history: `${PATIENT_NAME} has had knee pain since 3 March 2026.`,
      findings: "Swollen left knee.",
      diagnosis: "M17.1",
    },
    bodyText: "Do not take aspirin or ibuprofen. Go to Hospital São João.",
  });
  await page.getByRole("button", { name: "Save template" }).click();
  await expect(page.getByText("4 choices left")).toBeVisible();
  await expect(page.getByText("Choose Keep or Clear.").first()).toBeInViewport();
  await expectAccessible(page);

  await getChoice(page, "History", "Keep").click();
  await expect(getChoice(page, `Patient's name: ${PATIENT_NAME}`, "Use merge field")).toBeChecked();
  await getChoice(page, "Date: 3 March 2026", "Ask each time").click();
  await getChoice(page, "Findings", "Clear").click();
  await getChoice(page, "Allergy: ibuprofen", "Keep").click();
  await getChoice(page, "Part of the patient's name: João", "Keep").click();
  await expect(page.getByRole("region", { name: "Left out" })).toContainText("M17.1");

  expect(await saveTemplate(page, account)).toEqual(
    expect.objectContaining({
      fields: { history: "{{patient.name}} has had knee pain since [[Date]]." },
      bodyText: "Do not take aspirin or ibuprofen. Go to Hospital São João.",
    }),
  );
});

test("a prescription's fields are kept or edited", async ({ page, account }) => {
  const item = {
    drugName: "Amoxicillin",
    quantity: "30 for João Silva",
    instructions: "Take the amoxicillin with food",
  };
  await openReview(page, account, buildPrescriptionBody(item));

  await getChoice(page, "Medicine 1 · Instructions", "Keep").click();
  await getChoice(page, "Medicine 1 · Quantity", "Edit").click();
  await page.getByRole("textbox", { name: "Medicine 1 · Quantity" }).fill("30");

  expect(await saveTemplate(page, account)).toMatchObject({
    prescriptionItems: [{ ...item, quantity: "30" }],
  });
});

test("the reviewed wording can be edited before it is saved", async ({ page, account }) => {
  await openReview(page, account, {
    type: "other",
    title: "Gout",
    bodyText: `${PATIENT_NAME} may travel.`,
  });

  await page.getByRole("button", { name: "Edit the wording" }).click();
  await page.getByRole("textbox", { name: "Title" }).fill("Travel");

  expect(await saveTemplate(page, account)).toMatchObject({
    title: "Travel",
    bodyText: "{{patient.name}} may travel.",
  });
});
