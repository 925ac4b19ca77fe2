import { randomUUID } from "node:crypto";
import type { Challenge } from "@rubrica/clinical/accounts";
import { describe, expect, test } from "vitest";
import type { ApiClient } from "../support/apiClient";
import { changeDigits } from "../support/changeDigits";
import { generateEmail } from "../support/credentials";
import { setUpAccount } from "../support/setUpRecords";
import { findEmailedCode, isSignedIn, signIn, startSignIn } from "../support/signIns";
import { createAccount, createClient } from "../support/testAccounts";
import { setUpTestServer } from "../support/testServer";

const server = setUpTestServer();
const account = setUpAccount(server);

describe("a password change", () => {
  const NEW_PASSWORD = "a new password";

  function changePassword(client: ApiClient, fields: object = {}) {
    const change = { currentPassword: account.password, password: NEW_PASSWORD, ...fields };
    return client.request("PUT", "/me/password", change);
  }

  test("replaces the password", async () => {
    await changePassword(account);

    await expect(signIn(server, account)).rejects.toThrow("wrong_password");
    await expect(signIn(server, { ...account, password: NEW_PASSWORD })).resolves.toBeDefined();
  });

  test("ends the other sessions and keeps its own", async () => {
    const otherPhone = await signIn(server, account);

    await changePassword(account);

    expect([await isSignedIn(otherPhone), await isSignedIn(account)]).toEqual([false, true]);
  });

  test("ends a sign-in that was started with the previous password", async () => {
    const answer = await startSignIn(server, account);

    await changePassword(account);

    await expect(createClient(server).post("/auth/verify", answer)).rejects.toThrow("code_expired");
  });

  test("reports a wrong current password on that field", async () => {
    expect(await changePassword(account, { currentPassword: "wrong" })).toMatchObject({
      status: 403,
      body: { fields: { currentPassword: "Wrong password." } },
    });
  });

  test("refuses the current password as the new one", async () => {
    expect((await changePassword(account, { password: account.password })).status).toBe(422);
  });

  test("succeeds when it is retried", async () => {
    await changePassword(account);

    expect((await changePassword(account)).status).toBe(204);
  });

  test("does not accept the previous password for another change", async () => {
    await changePassword(account);

    expect((await changePassword(account, { password: "a third password" })).status).toBe(403);
  });

  test("from two phones at once leaves one of them signed in", async () => {
    const phones = [account, await signIn(server, account)];

    await Promise.all(phones.map((phone) => changePassword(phone, { password: randomUUID() })));

    expect((await Promise.all(phones.map(isSignedIn))).sort()).toEqual([false, true]);
  });
});

describe("an e-mail change", () => {
  async function startEmailChange(email: string, password = account.password) {
    const { challengeId } = await account.post<Challenge>("/me/email-change", { email, password });
    return { challengeId, code: findEmailedCode(server, email.trim().toLowerCase())! };
  }

  function confirmEmailChange(answer: object, idempotencyKey = randomUUID()) {
    return account.request("POST", "/me/email-confirmation", answer, {
      "idempotency-key": idempotencyKey,
    });
  }

  test("moves the sign-in to the new address, as typed in any case", async () => {
    const email = generateEmail();

    await confirmEmailChange(await startEmailChange(` ${email.toUpperCase()} `));

    await expect(signIn(server, account)).rejects.toThrow("wrong_password");
    await expect(signIn(server, { ...account, email })).resolves.toBeDefined();
  });

  test("takes the password", async () => {
    await expect(startEmailChange(generateEmail(), "wrong")).rejects.toThrow("wrong_password");
  });

  test("changes nothing with a wrong code", async () => {
    const answer = await startEmailChange(generateEmail());

    await confirmEmailChange({ ...answer, code: changeDigits(answer.code) });

    expect(await account.get("/me")).toMatchObject({ email: account.email });
  });

  test("tells the previous address once, even when it is retried", async () => {
    const answer = await startEmailChange(generateEmail());
    const idempotencyKey = randomUUID();
    await confirmEmailChange(answer, idempotencyKey);

    const retry = await confirmEmailChange(answer, idempotencyKey);

    expect(retry.status).toBe(200);
    expect(server.smtp.messages.filter(({ to }) => to === account.email)).toHaveLength(1);
  });

  test("cancels the codes that went to the previous address", async () => {
    const signInAnswer = await startSignIn(server, account);

    await confirmEmailChange(await startEmailChange(generateEmail()));

    await expect(createClient(server).post("/auth/verify", signInAnswer)).rejects.toThrow(
      "code_expired",
    );
  });

  test("says that an address is taken only after its code", async () => {
    const { email } = await createAccount(server);

    expect(await confirmEmailChange(await startEmailChange(email))).toMatchObject({
      status: 409,
      body: { code: "account_exists" },
    });
  });

  test("has a code that cannot be used to sign in", async () => {
    const answer = await startEmailChange(generateEmail());

    await expect(createClient(server).post("/auth/verify", answer)).rejects.toThrow("code_expired");
  });
});
