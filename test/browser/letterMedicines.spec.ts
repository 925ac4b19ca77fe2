import { randomUUID } from "node:crypto";
import type { MedicineList } from "@rubrica/clinical/medicines";
import type { Page } from "@playwright/test";
import {
  buildPrescriptionBody,
  createDraft,
  createPatient,
  issueDocument,
} from "../support/records";
import { expectAccessible } from "./support/accessibility";
import { signIn } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import {
  getPreview,
  listStoredDocuments,
  openPreview,
  signDocument,
  startDocument,
  writeLetter,
} from "./support/wizard";

async function writeReferral(page: Page): Promise<void> {
  await startDocument(page, "Referral");
  await page.getByRole("button", { name: "Cardiology", exact: true }).click();
  await page.getByRole("textbox", { name: "Question", exact: true }).fill("Please assess.");
}

test("a referral is signed with the prescription that was waiting, and agrees with it", async ({
  page,
  account,
}) => {
  const patient = await createPatient(account);
  const losartan = { drugName: "Losartan", strength: "50 mg", continuousUse: true };
  await issueDocument(
    account,
    patient.id,
    buildPrescriptionBody(losartan, { ...losartan, drugName: "Atenolol" }),
  );
  await createDraft(
    account,
    patient.id,
    buildPrescriptionBody(
      { ...losartan, strength: "100 mg", relationToCurrent: "replaces" },
      { drugName: "Warfarin", strength: "5 mg" },
    ),
  );
  await signIn(page, account);
  await writeReferral(page);
  await expect(page.getByRole("checkbox", { name: "Warfarin" })).toBeChecked();
  await page.getByRole("checkbox", { name: "Atenolol" }).click();

  await openPreview(page);
  await expect(getPreview(page)).toContainText("A prescription is still a draft");
  await expectAccessible(page);
  await page.getByRole("button", { name: "Sign together" }).click();
  await expect(page.getByRole("button", { name: "Issue 2 documents" })).toBeEnabled();
  await signDocument(page, account.pin);

  const referral = (await listStoredDocuments(account)).find(({ kind }) => kind === "referral");
  expect(JSON.stringify(referral?.printout).match(/\w+ \d+ mg/g)).toEqual([
    "Losartan 100 mg",
    "Warfarin 5 mg",
  ]);
});

test("the editor asks about old medicines with no duration, and records each answer", async ({
  page,
  account,
}) => {
  const patient = await createPatient(account);
  const medicinesUrl = `/patients/${patient.id}/medications`;
  for (const drugName of ["Warfarin", "Omeprazole"])
    await account.post(`${medicinesUrl}/outside`, {
      id: randomUUID(),
      drugName,
      startDate: "2026-01-05",
    });
  await signIn(page, account);
  await writeReferral(page);
  await expect(page.getByText("Still taking?")).toHaveCount(2);
  await expectAccessible(page);

  await page.getByRole("button", { name: "Mark Warfarin as still taking" }).click();
  await page.getByRole("button", { name: "Mark Omeprazole as finished" }).click();

  await expect(page.getByText("Still taking?")).toHaveCount(0);
  expect((await account.get<MedicineList>(medicinesUrl)).unstated).toMatchObject([
    { drugName: "Warfarin", confirmedDate: expect.any(String) },
  ]);
});

test("a plain letter that merges the medicines asks too, and prints the answer", async ({
  page,
  account,
}) => {
  const patient = await createPatient(account);
  await account.post(`/patients/${patient.id}/medications/outside`, {
    id: randomUUID(),
    drugName: "Warfarin",
    startDate: "2026-01-05",
  });
  await signIn(page, account);
  await startDocument(page, "Letter");
  await writeLetter(page, "Summary", "Medicines: {{patient.medicines}}");

  await page.getByRole("button", { name: "Mark Warfarin as finished" }).click();
  await expect(page.getByText("Still taking?")).toBeHidden();
  await openPreview(page);

  await expect(getPreview(page)).toContainText("Medicines:");
  await expect(getPreview(page)).not.toContainText("Warfarin");
});
