import { expect, test } from "vitest";
import { submitLinkForm } from "../support/deliveries";
import { createPatient, issueDocument, LETTER_BODY } from "../support/records";
import { createAccount } from "../support/testAccounts";
import { setUpTestServer } from "../support/testServer";
import { deliverDocuments, listLinkPaths, shareDocuments } from "../support/visitMessages";

const server = setUpTestServer();

const TEMPLATE_NAME = "Epilepsy";
const BIRTH_YEAR = "1990";

/** Two documents, so that the report also has a link of its own. */
async function setUpNamedDocuments() {
  const account = await createAccount(server);
  const patient = await createPatient(account, { birthDate: `${BIRTH_YEAR}-05-17` });
  const letter = await issueDocument(account, patient.id, {
    ...LETTER_BODY,
    templateName: TEMPLATE_NAME,
  });
  const report = await issueDocument(account, patient.id, {
    type: "other",
    kind: "report",
    fields: { history: "Stable." },
    templateName: TEMPLATE_NAME,
  });
  return { account, letter, documentIds: [letter.id, report.id] };
}

async function openPage(path: string): Promise<string> {
  return (await submitLinkForm(server, path, { answer: BIRTH_YEAR })).body;
}

function expectTextWithoutName(text: string, expectedText: string): void {
  expect(text).toContain(expectedText);
  expect(text).not.toContain(TEMPLATE_NAME);
}

test("a template's name is not in the e-mail", async () => {
  const { account, documentIds } = await setUpNamedDocuments();
  await deliverDocuments(account, documentIds);

  expectTextWithoutName(JSON.stringify(server.smtp.messages.at(-1)), "Letter: ");
});

test("a template's name is not in a shared message", async () => {
  const { account, documentIds } = await setUpNamedDocuments();

  expectTextWithoutName((await shareDocuments(account, documentIds)).message, "Letter: ");
});

test("a template's name is not on the page of a link", async () => {
  const { account, documentIds } = await setUpNamedDocuments();
  const [mainLink] = listLinkPaths((await shareDocuments(account, documentIds)).message);

  expectTextWithoutName(await openPage(mainLink!), LETTER_BODY.title);
});

test("a template's name is not on the page of the printed QR", async () => {
  const { letter } = await setUpNamedDocuments();
  const { pathname } = new URL(letter.printout!.issuance!.verificationUrl);

  expectTextWithoutName(await openPage(pathname), LETTER_BODY.title);
});
