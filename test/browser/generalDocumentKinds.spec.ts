import type { Page } from "@playwright/test";
import { KIND_CATALOG } from "@rubrica/clinical/generalDocuments";
import { buildPrescriptionBody, createPatient, issueDocument } from "../support/records";
import { expectAccessible } from "./support/accessibility";
import { signIn } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { fillExample, KIND_EXAMPLES } from "./support/kindExamples";
import { answerIdentityQuestion, openPatientLink } from "./support/patientPage";
import { downloadFile, extractPageTexts } from "./support/pdf";
import { openPreview, sendDocument, signDocument, startDocument } from "./support/wizard";

/** Ignores whitespace and letter case, which line wrapping and heading styles change. */
function listMissingValues(text: string, values: string[]): string[] {
  const normalizeText = (value: string) => value.replace(/\s+/g, "").toLowerCase();
  return values.filter((value) => !normalizeText(text).includes(normalizeText(value)));
}

async function readPatientPage(page: Page, email: string): Promise<string> {
  const patientPage = await openPatientLink(page, email);
  await answerIdentityQuestion(patientPage, "1990");
  await expect(patientPage.getByRole("main")).toContainText("Ana Teste");
  return patientPage.getByRole("main").innerText();
}

for (const { kind, label } of KIND_CATALOG) {
  test(`${label.en}: the form's values are alike in the preview, the patient's page and the PDF`, async ({
    page,
    account,
  }) => {
    const example = KIND_EXAMPLES[kind];
    const values = [
      ...Object.values(example.texts).flatMap((text) => text.split("\n")),
      ...example.printed,
    ];
    const patient = await createPatient(account, { allergies: ["penicillin"] });
    const losartan = { drugName: "Losartan", strength: "50 mg", continuousUse: true };
    await issueDocument(account, patient.id, buildPrescriptionBody(losartan));
    await signIn(page, account);

    await startDocument(page, label.en);
    await fillExample(page, example);
    await expectAccessible(page);
    await openPreview(page);
    const preview = page.getByRole("region", { name: "Preview" });
    await expect.poll(async () => listMissingValues(await preview.innerText(), values)).toEqual([]);

    await signDocument(page, account.pin);
    await sendDocument(page);
    expect(listMissingValues(await readPatientPage(page, patient.email!), values)).toEqual([]);
    const pdf = await downloadFile(page.getByRole("button", { name: "Share PDF" }));
    expect(listMissingValues((await extractPageTexts(pdf)).join(""), values)).toEqual([]);
  });
}
