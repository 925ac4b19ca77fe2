import type { Challenge, SignInResult } from "@rubrica/clinical/accounts";
import { beforeEach, describe, expect, test } from "vitest";
import { addAcceptLanguage, type ApiClient, type TestAccount } from "../support/apiClient";
import { generateCredentials } from "../support/credentials";
import { findEnglishWords } from "../support/findEnglishWords";
import { findEmailedCode, startSignIn } from "../support/signIns";
import { createAccount, createClient } from "../support/testAccounts";
import { setUpTestServer } from "../support/testServer";

const server = setUpTestServer();

function startSignUp(client: ApiClient, email: string, fields = {}) {
  return client.post<Challenge>("/auth/signup", {
    email,
    password: generateCredentials().password,
    name: "Marta Lima",
    profession: "doctor",
    councilNumber: "123456",
    councilState: "SP",
    timeZone: "America/Sao_Paulo",
    ...fields,
  });
}

function expectPortugueseMail(email: string, expectedText: string) {
  const { subject, text } = server.smtp.messages.findLast(({ to }) => to === email)!;
  expect(text).toContain(expectedText);
  expect(findEnglishWords(`${subject} ${text}`)).toEqual([]);
}

test.each([
  [null, {}, "en"],
  ["pt-BR", {}, "pt-BR"],
  ["pt-BR", { documentLanguage: "en" }, "en"],
  [null, { documentLanguage: "pt-BR" }, "pt-BR"],
])("a sign-up in %s with %j prints in %s", async (header, fields, expectedLanguage) => {
  const guest = createClient(server);
  const { email } = generateCredentials();
  const challenge = await startSignUp(
    header ? addAcceptLanguage(guest, header) : guest,
    email,
    fields,
  );
  const code = findEmailedCode(server, email);
  const { professional } = await guest.post<SignInResult>("/auth/verify", { ...challenge, code });
  expect(professional.documentLanguage).toBe(expectedLanguage);
});

test("an account that prints in Portuguese gets its code in the request's English", async () => {
  await startSignIn(server, await createAccount(server, { document_language: "pt-BR" }));
  expect(server.smtp.messages.at(-1)).toMatchObject({
    subject: "Your Rubrica code",
    text: expect.stringContaining("Enter it in Rubrica to sign in. It works once"),
  });
});

describe("a request in Portuguese gets a Portuguese e-mail", () => {
  let account: TestAccount;
  let newEmail: string;

  beforeEach(async () => {
    account = addAcceptLanguage(await createAccount(server), "pt-BR");
    newEmail = generateCredentials().email;
  });

  test.each([
    ["/auth/signin", "para entrar."],
    ["/auth/password-recovery", "para redefinir sua senha."],
    ["/me/pin-recovery", "para redefinir seu PIN."],
  ])("from %s", async (url, expectedText) => {
    await account.post(url, { email: account.email, password: account.password });
    expectPortugueseMail(account.email, expectedText);
  });

  test("for a sign-up", async () => {
    await startSignUp(account, newEmail);
    expectPortugueseMail(newEmail, "para criar sua conta.");
  });

  test("for a sign-up with an address that has an account", async () => {
    await startSignUp(account, account.email);
    expectPortugueseMail(account.email, "que já tem uma.");
  });

  test("for a recovery with an address that has none", async () => {
    await account.post("/auth/password-recovery", { email: newEmail });
    expectPortugueseMail(newEmail, "nenhuma conta ativa");
  });

  test("for a resent code whose attempt began in English", async () => {
    const { challengeId } = await startSignIn(server, account);
    await account.post("/auth/resend", { challengeId });
    expectPortugueseMail(account.email, "para entrar.");
  });

  test("at both addresses of an e-mail change", async () => {
    const challenge = await account.post<Challenge>("/me/email-change", {
      email: newEmail,
      password: account.password,
    });
    await account.post("/me/email-confirmation", {
      ...challenge,
      code: findEmailedCode(server, newEmail),
    });
    expectPortugueseMail(newEmail, "para passar a entrar com este e-mail.");
    expectPortugueseMail(account.email, "com outro e-mail.");
  });
});
