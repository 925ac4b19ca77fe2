import { generateCredentials, generateEmail } from "../support/credentials";
import { submitCredentials } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { takeDocumentLink, takeEmailedCode } from "./support/inbox";
import { fillPatientIdentity } from "./support/patients";
import {
  chooseDocumentType,
  goBack,
  openPreview,
  sendDocument,
  writeLetter,
} from "./support/wizard";

test("a new user signs up, sends a letter and sees that the patient viewed it", async ({
  page,
  context,
}) => {
  const { email, password, pin } = generateCredentials();
  const patientEmail = generateEmail();

  await test.step("sign up with the e-mailed code", async () => {
    await page.goto("/");
    await page.getByRole("button", { name: "Create an account" }).click();
    await page.getByRole("textbox", { name: "Full name" }).fill("Marta Lima");
    await page.getByRole("radio", { name: "Doctor" }).click();
    await page.getByRole("textbox", { name: "Council number" }).fill("123456");
    await page.getByRole("textbox", { name: "Council state" }).fill("sp");
    await page.getByRole("button", { name: "Continue" }).click();
    await submitCredentials(page, { email, password }, "Create account");
    await page.getByRole("textbox", { name: "Code" }).fill(await takeEmailedCode(email));
  });

  await test.step("add Ana Teste", async () => {
    await page.getByRole("button", { name: "Add a patient" }).click();
    await fillPatientIdentity(page, "Ana Teste");
    await page.getByRole("textbox", { name: "E-mail" }).fill(patientEmail);
    await page.getByRole("button", { name: "Save patient" }).click();
  });

  await test.step("write a letter, set the PIN, sign and send", async () => {
    await page.getByRole("button", { name: "New document" }).click();
    await chooseDocumentType(page, "Letter");
    await writeLetter(page, "Follow-up", "Please return in two weeks.");
    await openPreview(page);
    await page.getByRole("button", { name: "Issue" }).click();
    await page.getByLabel("New PIN").fill(pin);
    await page.getByLabel("Repeat the PIN").fill(pin);
    await page.getByLabel("Password", { exact: true }).fill(password);
    await page.getByRole("button", { name: "Set PIN and sign" }).click();
    await sendDocument(page);
    await goBack(page);
  });

  await test.step("open the link with a wrong year, then the right one", async () => {
    const patientPage = await context.newPage();
    await patientPage.goto(await takeDocumentLink(patientEmail));
    await patientPage.getByRole("textbox").fill("1989");
    await patientPage.getByRole("button").click();
    await expect(patientPage.getByRole("alert")).toContainText("does not match");
    await patientPage.getByRole("textbox").fill("1990");
    await patientPage.getByRole("button").click();
    await expect(patientPage.getByText("Please return in two weeks.")).toBeVisible();
    await patientPage.close();
  });

  await expect(page.getByRole("button", { name: /Follow-up.*Viewed/ })).toBeVisible({
    timeout: 30_000,
  });
});
