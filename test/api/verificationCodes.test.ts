import { randomInt } from "node:crypto";
import { expect, test, vi } from "vitest";
import { issueDocument } from "../support/records";
import { setUpAccount, setUpPatient } from "../support/setUpRecords";
import { setUpTestServer } from "../support/testServer";

vi.mock(import("node:crypto"), async (importOriginal) => {
  const crypto = await importOriginal();
  return { ...crypto, randomInt: vi.fn(crypto.randomInt) as unknown as typeof randomInt };
});

const server = setUpTestServer();
const account = setUpAccount(server);
const patient = setUpPatient(account);

/** Issues a letter in a new account, with "22222222" as the first code that is generated. */
async function issueWithFixedFirstCode() {
  for (let index = 0; index < 8; index += 1) vi.mocked(randomInt).mockImplementationOnce(() => 0);
  return issueDocument(account, patient.id);
}

test("a code that another professional's document has is generated again", async () => {
  const first = await issueWithFixedFirstCode();

  const second = await issueWithFixedFirstCode();

  expect(first.verificationCode).toBe("22222222");
  expect(second.verificationCode).not.toBe("22222222");
  expect(second.printout?.issuance?.code).toBe(second.verificationCode);
});
