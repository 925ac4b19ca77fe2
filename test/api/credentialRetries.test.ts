import { randomUUID } from "node:crypto";
import type { Challenge, SignInResult } from "@rubrica/clinical/accounts";
import { describe, expect, test } from "vitest";
import type { ApiClient } from "../support/apiClient";
import { generateCredentials } from "../support/credentials";
import {
  countParallelStatuses,
  findEmailedCode,
  isSignedIn,
  startChallenge,
  startSignIn,
} from "../support/signIns";
import { createAccount, createClient } from "../support/testAccounts";
import { setUpTestServer } from "../support/testServer";

const server = setUpTestServer();

/** Returns a function that sends the same request, with one Idempotency-Key, on each call. */
function createRepeatablePost(url: string, body: object, client: ApiClient = createClient(server)) {
  const headers = { "idempotency-key": randomUUID() };
  return () => client.request<SignInResult>("POST", url, body, headers);
}

describe("a used code, repeated with the same Idempotency-Key,", () => {
  test("signs in", async () => {
    const answer = await startSignIn(server, await createAccount(server));
    const verifyCode = createRepeatablePost("/auth/verify", answer);
    await verifyCode();

    const { body } = await verifyCode();

    expect(await isSignedIn(createClient(server, body.token))).toBe(true);
  });

  test("completes a sign-up, also in parallel", async () => {
    const answer = await startChallenge(server, "/auth/signup", {
      ...generateCredentials(),
      name: "Marta Lima",
      profession: "doctor",
      councilNumber: "123456",
      councilState: "SP",
      timeZone: "America/Sao_Paulo",
    });

    const verifyCode = createRepeatablePost("/auth/verify", answer);

    expect(await countParallelStatuses(3, verifyCode)).toEqual({ 200: 3 });
  });

  test("completes a password reset", async () => {
    const { email, pin } = await createAccount(server);
    const answer = await startChallenge(server, "/auth/password-recovery", { email });
    const resetPassword = createRepeatablePost("/auth/password-reset", {
      ...answer,
      pin,
      password: "a new password",
    });
    await resetPassword();

    const { body } = await resetPassword();

    expect(await isSignedIn(createClient(server, body.token))).toBe(true);
  });

  test("completes a PIN reset", async () => {
    const account = await createAccount(server);
    const { challengeId } = await account.post<Challenge>("/me/pin-recovery", {
      password: account.password,
    });
    const code = findEmailedCode(server, account.email);
    const resetPin = createRepeatablePost(
      "/me/pin-reset",
      { challengeId, code, pin: "246810" },
      account,
    );
    await resetPin();

    expect((await resetPin()).status).toBe(204);
  });

  test("is refused after a password reset", async () => {
    const account = await createAccount(server);
    const verifyCode = createRepeatablePost("/auth/verify", await startSignIn(server, account));
    await verifyCode();
    const answer = await startChallenge(server, "/auth/password-recovery", {
      email: account.email,
    });
    await account.post("/auth/password-reset", {
      ...answer,
      pin: account.pin,
      password: "a new password",
    });

    expect((await verifyCode()).status).toBe(409);
  });
});

test("a used code is refused with another Idempotency-Key", async () => {
  const answer = await startSignIn(server, await createAccount(server));
  const verifyCode = createRepeatablePost("/auth/verify", answer);
  const verifyCodeWithOtherKey = createRepeatablePost("/auth/verify", answer);
  await verifyCode();

  expect((await verifyCodeWithOtherKey()).status).toBe(409);
});

test("a completed attempt gets no new code", async () => {
  const answer = await startSignIn(server, await createAccount(server));
  await createClient(server).post("/auth/verify", answer);

  await expect(createClient(server).post("/auth/resend", answer)).rejects.toThrow("attempt_ended");
});

describe("after a change of the PIN from 481926 to 735184", () => {
  async function createAccountWithChangedPin() {
    const account = await createAccount(server, { pin_hash: null });
    const change = { password: account.password, currentPin: "481926", pin: "735184" };
    await account.put("/me/pin", { password: account.password, currentPin: null, pin: "481926" });
    await account.put("/me/pin", change);
    return { account, change };
  }

  test("a retry succeeds", async () => {
    const { account, change } = await createAccountWithChangedPin();

    expect((await account.request("PUT", "/me/pin", change)).status).toBe(204);
  });

  test.each([
    { currentPin: "481926", pin: "902417" },
    { currentPin: "902417", pin: "735184" },
  ])("a change from $currentPin to $pin is a wrong PIN", async (pins) => {
    const { account, change } = await createAccountWithChangedPin();

    await expect(account.put("/me/pin", { ...change, ...pins })).rejects.toThrow("wrong_pin");
  });
});
