import { describe, expect, test } from "vitest";
import {
  deliverDocument,
  getLatestLinkPath,
  setUpIssuedDocument,
  submitLinkForm,
} from "../support/deliveries";
import { createPatient, issueDocument } from "../support/records";
import { createAccount, createClient } from "../support/testAccounts";
import { setUpTestServer } from "../support/testServer";

const server = setUpTestServer();

async function sendNewDocument(account, patientId: string): Promise<string> {
  await deliverDocument(account, (await issueDocument(account, patientId)).id);
  return getLatestLinkPath(server);
}

async function setUpTwoLinks() {
  const account = await createAccount(server);
  const patient = await createPatient(account);
  const firstLink = await sendNewDocument(account, patient.id);
  return { account, patient, firstLink, secondLink: await sendNewDocument(account, patient.id) };
}

async function submitYear(linkPath: string, answer: string): Promise<number> {
  return (await submitLinkForm(server, linkPath, { answer })).status;
}

function submitWrongYears(linkPath: string, count: number): Promise<number[]> {
  return Promise.all(Array.from({ length: count }, () => submitYear(linkPath, "1989")));
}

describe("wrong answers across one patient's links", () => {
  test("lock them all at the fifth", async () => {
    const { firstLink, secondLink } = await setUpTwoLinks();
    await submitWrongYears(firstLink, 3);
    await submitWrongYears(secondLink, 2);
    expect([await submitYear(firstLink, "1990"), await submitYear(secondLink, "1990")]).toEqual([
      429, 429,
    ]);
  });

  test("share the limit when they arrive at once", async () => {
    const { firstLink, secondLink } = await setUpTwoLinks();
    const statuses = await Promise.all([
      submitWrongYears(firstLink, 5),
      submitWrongYears(secondLink, 5),
    ]);
    expect(statuses.flat().filter((status) => status === 403)).toHaveLength(4);
  });

  test("are forgotten after a right answer", async () => {
    const { firstLink, secondLink } = await setUpTwoLinks();
    await submitWrongYears(firstLink, 4);
    await submitYear(secondLink, "1990");
    expect(await submitWrongYears(firstLink, 4)).toEqual([403, 403, 403, 403]);
  });

  test("are forgotten after a new send", async () => {
    const { account, patient, firstLink } = await setUpTwoLinks();
    await submitWrongYears(firstLink, 4);
    const newLink = await sendNewDocument(account, patient.id);
    expect(await submitWrongYears(newLink, 4)).toEqual([403, 403, 403, 403]);
  });

  test("do not lock another patient's link", async () => {
    const { account, firstLink } = await setUpTwoLinks();
    const otherPatient = await createPatient(account, { name: "Bruno Teste" });
    const otherLink = await sendNewDocument(account, otherPatient.id);
    await submitWrongYears(firstLink, 5);
    expect(await submitYear(otherLink, "1990")).toBe(200);
  });
});

test.each([
  { phone: "(11) 98765-4321", isOffered: true },
  { phone: null, isOffered: false },
])("with the phone $phone, offering its digits is $isOffered", async ({ phone, isOffered }) => {
  const { account, document } = await setUpIssuedDocument(server, { patient: { phone } });
  await deliverDocument(account, document.id);
  const page = await createClient(server).get<string>(getLatestLinkPath(server));
  expect(page).toContain("The patient's year of birth");
  expect(page.includes("last 4 digits")).toBe(isOffered);
});
