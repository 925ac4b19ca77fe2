import type { ErrorBody } from "@rubrica/clinical/common";
import type { DocumentPreview } from "@rubrica/clinical/documents";
import { describe, expect, test } from "vitest";
import { verifyPin } from "../../apps/server/src/auth/secretHashing";
import type { ApiClient, TestAccount } from "../support/apiClient";
import { createDraft, createPatient } from "../support/records";
import { changeDigits } from "../support/changeDigits";
import { countParallelStatuses, isSignedIn, signIn } from "../support/signIns";
import { createAccount } from "../support/testAccounts";
import { setUpTestServer } from "../support/testServer";

const server = setUpTestServer();

function submitPin(client: ApiClient, pin: string) {
  return client.request<ErrorBody>("POST", "/me/unlock", { pin });
}

function submitWrongPins(account: TestAccount, attemptCount: number) {
  return countParallelStatuses(attemptCount, () => submitPin(account, changeDigits(account.pin)));
}

function getProfessionalRow({ id }: TestAccount) {
  return server.context.ownerDb
    .selectFrom("professionals")
    .selectAll()
    .where("id", "=", id)
    .executeTakeFirstOrThrow();
}

describe("setting the PIN", () => {
  test("requires the password", async () => {
    const account = await createAccount(server, { pin_hash: null });

    const response = await account.request("PUT", "/me/pin", {
      pin: account.pin,
      password: "wrong",
    });

    expect(response).toMatchObject({ status: 403, body: { code: "wrong_password" } });
    expect(await account.get("/me")).toMatchObject({ hasPin: false });
  });

  test("the first set-up survives a retry", async () => {
    const account = await createAccount(server, { pin_hash: null });
    const body = { pin: account.pin, password: account.password };
    await account.put("/me/pin", body);

    expect((await account.request("PUT", "/me/pin", body)).status).toBe(204);
  });

  test("the password alone cannot replace a PIN", async () => {
    const account = await createAccount(server);

    const response = await account.request("PUT", "/me/pin", {
      pin: changeDigits(account.pin),
      password: account.password,
    });

    expect(response.status).toBe(403);
    expect((await submitPin(account, account.pin)).status).toBe(204);
  });

  test("the password and the current PIN replace it", async () => {
    const account = await createAccount(server);
    const pin = changeDigits(account.pin);

    await account.put("/me/pin", { pin, currentPin: account.pin, password: account.password });

    expect((await submitPin(account, account.pin)).status).toBe(403);
    expect((await submitPin(account, pin)).status).toBe(204);
  });

  test("the stored hash cannot be checked without the server's secret", async () => {
    const account = await createAccount(server, { pin_hash: null });
    await account.put("/me/pin", { pin: account.pin, password: account.password });

    const { pin_hash: pinHash } = await getProfessionalRow(account);

    expect(pinHash).toMatch(/^\$argon2id\$/);
    expect(await verifyPin(pinHash!, account.pin, "another secret")).toBe(false);
  });
});

describe("wrong PINs", () => {
  test("the reply counts the remaining attempts", async () => {
    const account = await createAccount(server);

    const { body } = await submitPin(account, changeDigits(account.pin));

    expect(body.message).toBe("Wrong PIN. 4 tries left.");
  });

  test("the fifth, counted across sessions, revokes the token that sent it", async () => {
    const account = await createAccount(server);
    const otherPhone = await signIn(server, account);
    await submitWrongPins(account, 4);

    expect((await submitPin(otherPhone, changeDigits(account.pin))).status).toBe(401);
    expect(await isSignedIn(otherPhone)).toBe(false);
  });

  test("after the fifth, no session's PIN is judged", async () => {
    const account = await createAccount(server);
    const otherPhone = await signIn(server, account);
    await submitWrongPins(account, 5);

    expect((await submitPin(otherPhone, account.pin)).status).toBe(401);
  });

  test("a right PIN resets the count", async () => {
    const account = await createAccount(server);
    await submitWrongPins(account, 4);

    await submitPin(account, account.pin);

    expect(await submitWrongPins(account, 4)).toEqual({ 403: 4 });
  });

  test("a full sign-in resets the count", async () => {
    const account = await createAccount(server);
    await submitWrongPins(account, 5);

    const client = await signIn(server, account);

    expect((await submitPin(client, account.pin)).status).toBe(204);
  });

  test("of 20 in parallel, five are judged", async () => {
    const account = await createAccount(server);

    expect(await submitWrongPins(account, 20)).toEqual({ 403: 4, 401: 16 });
    expect((await getProfessionalRow(account)).pin_failure_count).toBe(5);
  });

  test("20 right PINs in parallel all pass", async () => {
    const account = await createAccount(server);

    expect(await countParallelStatuses(20, () => submitPin(account, account.pin))).toEqual({
      204: 20,
    });
  });
});

describe("signing", () => {
  async function issueLetter(account: TestAccount, credential: object) {
    const { id } = await createDraft(account, (await createPatient(account)).id);
    const { fingerprint } = await account.get<DocumentPreview>(`/documents/${id}/preview`);
    return account.request<ErrorBody>("POST", `/documents/${id}/issue`, {
      ...credential,
      fingerprint,
    });
  }

  function enrolSigningSecret(client: ApiClient, pin: string) {
    return client.post<{ signingSecret: string }>("/me/signing-secret", { pin });
  }

  test("a wrong PIN stays counted although the issue fails", async () => {
    const account = await createAccount(server);

    await issueLetter(account, { pin: changeDigits(account.pin) });

    expect((await getProfessionalRow(account)).pin_failure_count).toBe(1);
  });

  test("a claim that biometrics passed does not sign", async () => {
    const account = await createAccount(server);

    expect((await issueLetter(account, { biometricsPassed: true, signingSecret: "" })).status).toBe(
      422,
    );
  });

  test("a wrong PIN enrols no signing secret", async () => {
    const account = await createAccount(server);

    await expect(enrolSigningSecret(account, changeDigits(account.pin))).rejects.toThrow(
      "wrong_pin",
    );
  });

  test("the session's signing secret signs", async () => {
    const account = await createAccount(server);
    const credential = await enrolSigningSecret(account, account.pin);

    expect((await issueLetter(account, credential)).status).toBe(200);
  });

  test("another session's signing secret does not sign", async () => {
    const account = await createAccount(server);
    const credential = await enrolSigningSecret(await signIn(server, account), account.pin);

    expect((await issueLetter(account, credential)).body.code).toBe("wrong_signing_secret");
  });

  test("changing the PIN on another phone revokes the signing secret", async () => {
    const account = await createAccount(server);
    const credential = await enrolSigningSecret(account, account.pin);
    const otherPhone = await signIn(server, account);

    await otherPhone.put("/me/pin", {
      pin: changeDigits(account.pin),
      currentPin: account.pin,
      password: account.password,
    });

    expect((await issueLetter(account, credential)).body.code).toBe("wrong_signing_secret");
  });
});

test.each(["000000", "123456"])("%s is refused as a new PIN", async (pin) => {
  const account = await createAccount(server, { pin_hash: null });

  const response = await account.request("PUT", "/me/pin", { pin, password: account.password });

  expect(response).toMatchObject({
    status: 422,
    body: { fields: { pin: expect.stringContaining("too easy to guess") } },
  });
});
