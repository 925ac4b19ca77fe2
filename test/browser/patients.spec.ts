import { createNote } from "../support/historyRecords";
import { createDraft, createPatient, issueDocument } from "../support/records";
import { expectAccessible } from "./support/accessibility";
import { enterPin, signIn } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import {
  choosePatientOption,
  fillPatientIdentity,
  getPatientRow,
  openPatient,
  pressButton,
  startNewPatient,
} from "./support/patients";

test("acceptance check 2: Add patient", async ({ page, account }) => {
  await signIn(page, account);
  await startNewPatient(page, "Ana Teste");
  await page.getByRole("textbox", { name: "Allergy" }).fill("penicillin");
  await pressButton(page, "Add allergy");
  await expectAccessible(page);
  await pressButton(page, "Save patient");

  await expect(page.getByText("No history yet")).toBeVisible();
  await expect(page.getByRole("group", { name: "Allergies" })).toContainText("penicillin");

  await pressButton(page, "Back");
  await expect(getPatientRow(page, "Ana Teste")).toBeVisible();
  await expectAccessible(page);
});

test("allergies go from not recorded, to none known, to one typed but never added as a tag", async ({
  page,
  account,
}) => {
  await createPatient(account);
  await signIn(page, account);
  await openPatient(page);
  const allergies = page.getByRole("group", { name: "Allergies" });
  await expect(allergies).toContainText("Not recorded");

  await choosePatientOption(page, "Edit patient");
  await page.getByRole("checkbox", { name: "No known allergies" }).click();
  await pressButton(page, "Save patient");
  await expect(allergies).toContainText("No known allergies");

  await choosePatientOption(page, "Edit patient");
  await page.getByRole("textbox", { name: "Allergy" }).fill("penicillin");
  await pressButton(page, "Save patient");
  await expect(allergies).toContainText("penicillin");
  await expect(allergies).not.toContainText("No known allergies");
});

test("the form shows every error at once, each beside its field", async ({ page, account }) => {
  await signIn(page, account);
  await startNewPatient(page, "");
  await page.getByLabel("Birth date").fill("2150-01-01");
  await page.getByRole("textbox", { name: "Phone" }).fill("98765");

  await pressButton(page, "Save patient");

  await expect(page.getByRole("alert")).toHaveText([
    "Enter the patient's name.",
    "The birth date cannot be in the future.",
    "Enter a valid phone number, with its area code.",
  ]);
});

test("an archived patient's tax ID points to their record and offers to restore it", async ({
  page,
  account,
}) => {
  const existing = await createPatient(account, {
    name: "José Silva",
    birthDate: "1960-05-05",
    taxId: "111.444.777-35",
    archived: true,
  });
  await signIn(page, account);
  await startNewPatient(page, "Jose Silva");
  await page.getByRole("textbox", { name: "Tax ID (optional)" }).fill("11144477735");
  await pressButton(page, "Save patient");

  await pressButton(page, "Restore and open");

  await expect(page.getByRole("region", { name: "Patient summary" })).toBeVisible();
  expect(await account.get("/patients")).toMatchObject({ items: [{ id: existing.id }] });
});

test("a refused restore of the existing record shows its reason", async ({ page, account }) => {
  const existing = await createPatient(account, { taxId: "111.444.777-35", archived: true });
  await signIn(page, account);
  await startNewPatient(page, "Jose Silva");
  await page.getByRole("textbox", { name: "Tax ID (optional)" }).fill("11144477735");
  await pressButton(page, "Save patient");
  const json = { code: "forbidden", message: "The record cannot be restored." };
  await page.route(`**/patients/${existing.id}`, (route) =>
    ["PUT", "PATCH"].includes(route.request().method())
      ? route.fulfill({ status: 403, json })
      : route.fallback(),
  );

  await pressButton(page, "Restore and open");

  await expect(page.getByText(json.message)).toBeVisible();
  await expect(page.getByRole("dialog")).toHaveCount(0);
});

test("a CPF that was typed as digits is listed as it is printed", async ({ page, account }) => {
  await createPatient(account, { taxId: "11144477735" });
  await signIn(page, account);
  await page.getByRole("tab", { name: "Patients" }).click();
  await expect(page.getByRole("button", { name: "Ana Teste" })).toContainText("111.444.777-35");
});

test("the same name and birth date warns, and can still be saved", async ({ page, account }) => {
  await createPatient(account, { name: "RN de Ana" });
  await signIn(page, account);
  await startNewPatient(page, "RN de Ana");
  await pressButton(page, "Save patient");
  await expect(page.getByRole("heading", { name: "Is this the same person?" })).toBeInViewport();
  await expectAccessible(page);

  await pressButton(page, "Save as a different person");

  await expect(page.getByText("No history yet")).toBeVisible();
  await pressButton(page, "Back");
  await expect(getPatientRow(page, "RN de Ana")).toHaveCount(2);
});

test("a patient with an issued document can be archived but not deleted", async ({
  page,
  account,
}) => {
  await issueDocument(account, (await createPatient(account)).id);
  await signIn(page, account);
  await openPatient(page);

  await pressButton(page, "Patient options");
  const archiveOption = page.getByRole("button", { name: "Archive patient" });
  await expect(archiveOption).toBeVisible();
  await expect(page.getByRole("button", { name: "Delete patient" })).toBeHidden();
  await expectAccessible(page);
  await archiveOption.click();
  await expect(page.getByText("This patient is archived")).toBeVisible();

  await pressButton(page, "Back");
  await expect(page.getByText("No patients yet")).toBeVisible();
  await page.getByRole("radio", { name: "Archived" }).click();
  await expect(getPatientRow(page, "Ana Teste")).toBeVisible();
});

test("a patient with only drafts is deleted after a confirmation", async ({ page, account }) => {
  await createDraft(account, (await createPatient(account)).id);
  await signIn(page, account);
  await openPatient(page);

  await choosePatientOption(page, "Delete patient");
  await expect(page.getByText("This erases 1 draft")).toBeVisible();
  await pressButton(page, "Delete");

  await expect(page.getByText("No patients yet")).toBeVisible();
  expect(await account.get("/documents")).toMatchObject({ items: [] });
});

test.describe("deleting a patient who has notes", () => {
  test.beforeEach(async ({ page, account }) => {
    const { id } = await createPatient(account);
    await createNote(account, id);
    await createNote(account, id);
    await signIn(page, account);
    await openPatient(page);
    await choosePatientOption(page, "Delete patient");
    await expect(page.getByText("This erases 2 notes")).toBeVisible();
  });

  test("takes the PIN", async ({ page, account }) => {
    await expectAccessible(page);
    await pressButton(page, "Delete");

    await enterPin(page, account.pin);

    await expect(page.getByText("No patients yet")).toBeVisible();
  });

  test("offers to archive them", async ({ page }) => {
    await pressButton(page, "Archive");

    await expect(page.getByText("This patient is archived")).toBeVisible();
  });
});

test("a patient added from the wizard is chosen for the document", async ({ page, account }) => {
  await signIn(page, account);
  await pressButton(page, "New document");
  await pressButton(page, "Prescription");
  await pressButton(page, "Add patient");
  await fillPatientIdentity(page, "Ana Teste");

  await pressButton(page, "Save patient");

  await expect(page.getByRole("button", { name: "Preview", exact: true })).toBeVisible();
  await expect(page.getByText(/^Ana Teste · /)).toBeVisible();
});

test("offline, search covers cached patients and one added on the phone", async ({
  page,
  context,
  account,
}) => {
  await createPatient(account, { name: "João Conceição" });
  await createPatient(account, { name: "Zélia Dias" });
  await signIn(page, account);
  await page.getByRole("tab", { name: "Patients" }).click();
  await expect(getPatientRow(page, "Zélia Dias")).toBeVisible();
  await context.setOffline(true);
  await startNewPatient(page, "Maria Conceição");
  await pressButton(page, "Save patient");
  await expect(page.getByText("No history yet")).toBeVisible();
  await pressButton(page, "Back");

  await page.getByRole("textbox", { name: "Search by name or tax ID" }).fill("conceicao");

  await expect(getPatientRow(page, "Zélia Dias")).toBeHidden();
  await expect(getPatientRow(page, "João Conceição")).toBeVisible();
  await expect(getPatientRow(page, "Maria Conceição")).toContainText("On this phone");
});
