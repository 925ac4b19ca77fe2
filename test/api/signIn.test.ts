import type { Challenge, SignInResult } from "@rubrica/clinical/accounts";
import type { ErrorBody } from "@rubrica/clinical/common";
import { describe, expect, test } from "vitest";
import { generateCredentials, generateEmail } from "../support/credentials";
import { changeDigits } from "../support/changeDigits";
import {
  countParallelStatuses,
  findEmailedCode,
  isSignedIn,
  signIn,
  startChallenge,
  startSignIn,
} from "../support/signIns";
import { createAccount, createClient } from "../support/testAccounts";
import { setUpTestServer } from "../support/testServer";

const server = setUpTestServer();

function buildSignUp(overrides: object = {}) {
  const { email, password } = generateCredentials();
  return {
    email,
    password,
    name: "Marta Lima",
    profession: "dentist",
    councilNumber: "123456",
    councilState: "SP",
    timeZone: "America/Sao_Paulo",
    ...overrides,
  };
}

function postAsGuest<Body = ErrorBody>(url: string, body: object) {
  return createClient(server).request<Body>("POST", url, body);
}

describe("sign-up", () => {
  test("the e-mailed code creates the account and signs it in", async () => {
    const signUp = buildSignUp();
    const answer = await startChallenge(server, "/auth/signup", signUp);

    const { body } = await postAsGuest<SignInResult>("/auth/verify", answer);

    expect(body.professional).toMatchObject({
      email: signUp.email,
      profession: "dentist",
      hasPin: false,
      utcOffsetMinutes: -180,
    });
    expect(await createClient(server, body.token).get("/me")).toEqual(body.professional);
  });

  test("normalises input as people type it", async () => {
    const email = generateEmail();
    const signUp = buildSignUp({
      email: ` ${email.toUpperCase()} `,
      name: " Marta  Lima ",
      councilNumber: "123.456",
      councilState: " sp",
    });
    const { body: challenge } = await postAsGuest<Challenge>("/auth/signup", signUp);
    const code = findEmailedCode(server, email)!.replace(/^\d{3}/, " $& ");

    const { body } = await postAsGuest<SignInResult>("/auth/verify", { ...challenge, code });

    expect(body.professional).toMatchObject({
      email,
      name: "Marta Lima",
      councilNumber: "123456",
      councilState: "SP",
    });
  });

  test.each([
    ["councilNumber", "123"],
    ["councilNumber", "12345678901"],
    ["councilState", "São Paulo"],
    ["password", "1234567"],
    ["password", "x".repeat(201)],
    ["name", "  "],
    ["timeZone", "Mars/Olympus"],
  ])("refuses an invalid %s", async (field, value) => {
    const { status, body } = await postAsGuest("/auth/signup", buildSignUp({ [field]: value }));

    expect(status).toBe(422);
    expect(Object.keys(body.fields!)).toEqual([field]);
  });

  test("the first verified attempt creates the account with its own details", async () => {
    const signUp = buildSignUp();
    const ownAnswer = await startChallenge(server, "/auth/signup", signUp);
    const otherAnswer = await startChallenge(
      server,
      "/auth/signup",
      buildSignUp({ email: signUp.email, name: "Someone Else" }),
    );

    const own = await postAsGuest<SignInResult>("/auth/verify", ownAnswer);
    const other = await postAsGuest("/auth/verify", otherAnswer);

    expect(own.body.professional.name).toBe("Marta Lima");
    expect(other.body.code).toBe("account_exists");
    expect(await isSignedIn(await signIn(server, signUp))).toBe(true);
  });

  test("a refused e-mail gives an error that can be retried", async () => {
    server.smtp.mode = "refuse";

    expect(await postAsGuest("/auth/signup", buildSignUp())).toMatchObject({
      status: 503,
      body: { code: "mail_failed" },
    });
  });
});

describe("e-mailed codes", () => {
  test("a code works once, also in parallel", async () => {
    const answer = await startSignIn(server, await createAccount(server));

    expect(await countParallelStatuses(4, () => postAsGuest("/auth/verify", answer))).toEqual({
      200: 1,
      409: 3,
    });
  });

  test.each([
    ["12:09:59", 200],
    ["12:10:00", 409],
  ])("a code sent at 12:00:00 and entered at %s gives %i", async (time, status) => {
    server.setTime("2027-03-01T12:00:00Z");
    const answer = await startSignIn(server, await createAccount(server));

    server.setTime(`2027-03-01T${time}Z`);

    expect((await postAsGuest("/auth/verify", answer)).status).toBe(status);
  });

  test("a code belongs to one attempt", async () => {
    const account = await createAccount(server);
    const { challengeId } = await startSignIn(server, account);
    const { code } = await startSignIn(server, account);

    expect((await postAsGuest("/auth/verify", { challengeId, code })).status).toBe(403);
  });

  test("of 20 parallel wrong codes five are judged, and then not even the right one", async () => {
    const answer = await startSignIn(server, await createAccount(server));
    const wrongAnswer = { ...answer, code: changeDigits(answer.code) };

    expect(await countParallelStatuses(20, () => postAsGuest("/auth/verify", wrongAnswer))).toEqual(
      { 403: 5, 429: 15 },
    );
    expect((await postAsGuest("/auth/verify", answer)).status).toBe(429);
  });

  test("a new code replaces the previous one", async () => {
    const account = await createAccount(server);
    const { challengeId, code: previousCode } = await startSignIn(server, account);

    await postAsGuest("/auth/resend", { challengeId });

    const code = findEmailedCode(server, account.email);
    expect((await postAsGuest("/auth/verify", { challengeId, code: previousCode })).status).toBe(
      403,
    );
    expect((await postAsGuest("/auth/verify", { challengeId, code })).status).toBe(200);
  });

  test("an address gets at most ten sign-up codes a day", async () => {
    const { challengeId } = await startChallenge(server, "/auth/signup", buildSignUp());

    expect(
      await countParallelStatuses(12, () => postAsGuest("/auth/resend", { challengeId })),
    ).toEqual({ 204: 9, 429: 3 });
  });

  test("a pending attempt stores only hashes of its code and password", async () => {
    const signUp = buildSignUp();
    const { challengeId, code } = await startChallenge(server, "/auth/signup", signUp);

    const row = await server.context.ownerDb
      .selectFrom("challenges")
      .selectAll()
      .where("id", "=", challengeId)
      .executeTakeFirstOrThrow();

    expect(row.code_hash!.includes(code)).toBe(false);
    expect(row.sign_up_details!.passwordHash).toMatch(/^\$argon2id\$/);
    expect(JSON.stringify(row)).not.toContain(signUp.password);
  });
});

describe("account enumeration", () => {
  async function answerWrongly(url: string, email: string) {
    const { challengeId, code = "000000" } = await startChallenge(
      server,
      url,
      buildSignUp({ email }),
    );
    const { status, body } = await postAsGuest(
      url === "/auth/signup" ? "/auth/verify" : "/auth/password-reset",
      { challengeId, code: changeDigits(code), password: "a new password" },
    );
    return { status, body };
  }

  test.each(["/auth/signup", "/auth/password-recovery"])(
    "%s behaves alike for known and unknown addresses",
    async (url) => {
      const { email } = await createAccount(server);

      expect(await answerWrongly(url, email)).toEqual(await answerWrongly(url, generateEmail()));
    },
  );

  test("signing up with a known address e-mails its owner an explanation and no code", async () => {
    const { email } = await createAccount(server);

    await postAsGuest("/auth/signup", buildSignUp({ email }));

    expect(server.smtp.messages.at(-1)).toMatchObject({
      to: email,
      subject: "You already have a Rubrica account",
    });
    expect(findEmailedCode(server, email)).toBeUndefined();
  });

  test("a wrong password gets one reply for active, locked and unknown addresses", async () => {
    const active = await createAccount(server);
    const locked = await createAccount(server, { deletion_requested_at: new Date() });

    for (const email of [active.email, locked.email, generateEmail()]) {
      const { status, body } = await postAsGuest("/auth/signin", { email, password: "wrong" });
      expect({ status, body }).toEqual({
        status: 403,
        body: { code: "wrong_password", message: "Wrong e-mail or password." },
      });
    }
  });
});

describe("sessions", () => {
  test("of 15 parallel wrong passwords ten are judged", async () => {
    const { email } = await createAccount(server);

    expect(
      await countParallelStatuses(15, () =>
        postAsGuest("/auth/signin", { email, password: "wrong" }),
      ),
    ).toEqual({ 403: 10, 429: 5 });
  });

  test("sign-out revokes only its own token", async () => {
    const account = await createAccount(server);
    const otherPhone = await signIn(server, account);

    await account.post("/auth/signout");

    expect(await isSignedIn(account)).toBe(false);
    expect(await isSignedIn(otherPhone)).toBe(true);
  });

  test("a token lasts 30 days", async () => {
    server.setTime("2027-06-01T12:00:00Z");
    const client = await signIn(server, await createAccount(server));

    server.setTime("2027-07-01T11:59:59Z");
    expect(await isSignedIn(client)).toBe(true);
    server.setTime("2027-07-01T12:00:00Z");
    expect(await isSignedIn(client)).toBe(false);
  });
});
