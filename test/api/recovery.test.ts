import { execFile } from "node:child_process";
import { promisify } from "node:util";
import type { Challenge } from "@rubrica/clinical/accounts";
import type { ErrorBody } from "@rubrica/clinical/common";
import { describe, expect, test } from "vitest";
import type { TestAccount } from "../support/apiClient";
import { changeDigits } from "../support/changeDigits";
import {
  findEmailedCode,
  isSignedIn,
  signIn,
  startChallenge,
  startSignIn,
} from "../support/signIns";
import { createAccount, createClient } from "../support/testAccounts";
import { setUpTestServer } from "../support/testServer";

const server = setUpTestServer();
const NEW_PASSWORD = "a new password";

async function resetPassword(email: string, pin?: string) {
  const answer = await startChallenge(server, "/auth/password-recovery", { email });
  return createClient(server).request<ErrorBody>("POST", "/auth/password-reset", {
    ...answer,
    pin,
    password: NEW_PASSWORD,
  });
}

describe("a forgotten password", () => {
  test("the code and the PIN replace it", async () => {
    const account = await createAccount(server);

    await resetPassword(account.email, account.pin);

    await expect(signIn(server, account)).rejects.toThrow("wrong_password");
    expect(await isSignedIn(await signIn(server, { ...account, password: NEW_PASSWORD }))).toBe(
      true,
    );
  });

  test("the code alone is enough while no PIN is set", async () => {
    const account = await createAccount(server, { pin_hash: null });

    expect((await resetPassword(account.email)).status).toBe(200);
  });

  test("the code alone is refused once a PIN is set", async () => {
    const account = await createAccount(server);

    expect((await resetPassword(account.email)).body.code).toBe("pin_required");
  });

  test("new codes give no further guesses at the PIN", async () => {
    const account = await createAccount(server);
    for (let attempt = 0; attempt < 5; attempt += 1) {
      await resetPassword(account.email, changeDigits(account.pin));
    }

    expect((await resetPassword(account.email, account.pin)).body).toEqual({
      code: "too_many_wrong_pins",
      message: expect.stringContaining("Ask whoever runs Rubrica for you to reset your access"),
    });
  });

  test("its code cannot be used to sign in", async () => {
    const { email } = await createAccount(server);
    const answer = await startChallenge(server, "/auth/password-recovery", { email });

    await expect(createClient(server).post("/auth/verify", answer)).rejects.toThrow("code_expired");
  });

  test("the reset ends other sessions and pending sign-ins", async () => {
    const account = await createAccount(server);
    const pendingAnswer = await startSignIn(server, account);

    await resetPassword(account.email, account.pin);

    expect(await isSignedIn(account)).toBe(false);
    await expect(createClient(server).post("/auth/verify", pendingAnswer)).rejects.toThrow(
      "code_expired",
    );
  });

  test("a locked account gets no code", async () => {
    const { email } = await createAccount(server, { deletion_requested_at: new Date() });

    const { code } = await startChallenge(server, "/auth/password-recovery", { email });

    expect(code).toBeUndefined();
  });
});

describe("a forgotten PIN", () => {
  async function startPinRecovery(account: TestAccount, password = account.password) {
    const { challengeId } = await account.post<Challenge>("/me/pin-recovery", { password });
    return { challengeId, code: findEmailedCode(server, account.email)! };
  }

  test("the password and the code replace it", async () => {
    const account = await createAccount(server);
    const pin = changeDigits(account.pin);

    await account.post("/me/pin-reset", { ...(await startPinRecovery(account)), pin });

    expect((await account.request("POST", "/me/unlock", { pin })).status).toBe(204);
  });

  test("a wrong password gets no code", async () => {
    const account = await createAccount(server);

    await expect(startPinRecovery(account, "wrong")).rejects.toThrow("wrong_password");
  });

  test("another professional's code is refused", async () => {
    const account = await createAccount(server);
    const otherAnswer = await startPinRecovery(await createAccount(server));

    await expect(
      account.post("/me/pin-reset", { ...otherAnswer, pin: account.pin }),
    ).rejects.toThrow("404");
  });

  test("the reset ends the other sessions", async () => {
    const account = await createAccount(server);
    const otherPhone = await signIn(server, account);

    await account.post("/me/pin-reset", { ...(await startPinRecovery(account)), pin: account.pin });

    expect(await isSignedIn(otherPhone)).toBe(false);
  });
});

describe("the reset-access command", () => {
  function runResetAccess(email: string) {
    return promisify(execFile)(
      process.execPath,
      ["--import", "tsx", "apps/server/src/commands/resetAccess.ts", email],
      { env: { ...process.env, DATABASE_URL: server.context.settings.databaseUrl } },
    );
  }

  test("ends all access until the e-mailed code alone sets a new password", async () => {
    const account = await createAccount(server);

    await runResetAccess(account.email);

    expect(await isSignedIn(account)).toBe(false);
    await expect(signIn(server, account)).rejects.toThrow("wrong_password");
    expect((await resetPassword(account.email)).status).toBe(200);
  });

  test("fails for an unknown address", async () => {
    await expect(runResetAccess("nobody@example.test")).rejects.toThrow("No active account");
  });
});
