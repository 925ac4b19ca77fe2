import { expect, test } from "vitest";
import { createAccount, createClient } from "../support/testAccounts";
import { setUpTestServer } from "../support/testServer";

const server = setUpTestServer();

function postAsGuest(url: string, body: object) {
  return createClient(server).request("POST", url, body);
}

test.each(["/auth/signin", "/auth/password-recovery"])(
  "%s works after 20 codes that could not be mailed",
  async (url) => {
    const { email, password } = await createAccount(server);
    server.smtp.mode = "defer";
    for (let count = 0; count < 20; count += 1)
      expect((await postAsGuest(url, { email, password })).status).toBe(503);

    server.smtp.mode = "accept";
    expect((await postAsGuest(url, { email, password })).status).toBe(200);
  },
);

test("a new code that could not be mailed leaves the previous one valid", async () => {
  const { email, password } = await createAccount(server);
  const { challengeId } = (await postAsGuest("/auth/signin", { email, password })).body;
  const code = /\d{6}/.exec(server.smtp.messages.at(-1)!.text)![0];
  server.smtp.mode = "defer";
  expect((await postAsGuest("/auth/resend", { challengeId })).status).toBe(503);

  expect((await postAsGuest("/auth/verify", { challengeId, code })).status).toBe(200);
});
