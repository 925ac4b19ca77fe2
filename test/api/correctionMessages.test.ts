import { describe, expect, test } from "vitest";
import { deliverDocument, getLatestLinkPath, setUpIssuedDocument } from "../support/deliveries";
import { issueDocument, LETTER_BODY } from "../support/records";
import { createClient } from "../support/testAccounts";
import { setUpTestServer } from "../support/testServer";

const server = setUpTestServer();

async function setUpCorrection() {
  const { account, patient, document: original } = await setUpIssuedDocument(server);
  await deliverDocument(account, original.id);
  const originalLinkPath = getLatestLinkPath(server);
  const body = { ...LETTER_BODY, replacesId: original.id };
  const correction = await issueDocument(account, patient.id, body);
  return { account, original, originalLinkPath, correction };
}

describe("a replaced document", () => {
  test("its link names the issuer, the correction and what to do", async () => {
    const { originalLinkPath } = await setUpCorrection();
    expect(await createClient(server).get(originalLinkPath)).toMatch(
      /Cancelled on.*Marta Lima.*replaced by a corrected version.*ask the clinic/,
    );
  });

  test("its code's page asks for the corrected version", async () => {
    const { original } = await setUpCorrection();
    expect(await createClient(server).get(`/verify/${original.verificationCode}`)).toMatch(
      /Cancelled on.*Ask the patient for the corrected version.*Marta Lima/,
    );
  });

  test("its pages reveal no patient, content or new code", async () => {
    const { original, originalLinkPath, correction } = await setUpCorrection();
    for (const path of [originalLinkPath, `/verify/${original.verificationCode}`]) {
      const page = await createClient(server).get(path);
      expect(page).not.toMatch(/Teste|Follow-up|two weeks/);
      expect(page).not.toContain(correction.verificationCode);
    }
  });
});

describe("the message", () => {
  test("of a correction says so, by e-mail and SMS", async () => {
    const { account, correction } = await setUpCorrection();
    await deliverDocument(account, correction.id, ["email", "sms"]);
    expect(server.smtp.messages.at(-1)).toMatchObject({
      subject: "Marta Lima sent you a corrected document",
      text: expect.stringContaining("This correction replaces the earlier version"),
    });
    expect(server.smsGateway.requests.at(-1)?.body).toContain("a corrected document");
  });

  test("of any other document mentions no correction", async () => {
    const { account, document } = await setUpIssuedDocument(server);
    await deliverDocument(account, document.id);
    expect(server.smtp.messages.at(-1)?.text).not.toMatch(/correct/i);
  });
});
