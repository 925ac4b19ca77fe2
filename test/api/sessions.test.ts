import type { SessionSummary } from "@rubrica/clinical/accounts";
import { addDays } from "date-fns/addDays";
import { beforeEach, expect, test } from "vitest";
import type { ApiClient, TestAccount } from "../support/apiClient";
import { listAllItems } from "../support/pages";
import { getSessionId, isSignedIn, signIn } from "../support/signIns";
import { createAccount } from "../support/testAccounts";
import { setUpTestServer } from "../support/testServer";

const SIGN_IN_TIME = "2027-03-01T12:00:00.000Z";

const server = setUpTestServer();
let account: TestAccount;
let lostPhone: ApiClient;

beforeEach(async () => {
  server.setTime(SIGN_IN_TIME);
  account = await createAccount(server);
  lostPhone = await signIn(server, account, " Pixel 8 ");
});

function listSessions(client: ApiClient) {
  return listAllItems<SessionSummary>(client, "/me/sessions?limit=1");
}

test("the list names each phone and marks the caller's", async () => {
  expect(await listSessions(lostPhone)).toMatchObject([
    { isCurrent: false, deviceName: null },
    { isCurrent: true, deviceName: "Pixel 8", createdAt: SIGN_IN_TIME },
  ]);
});

test("reading the profile records when a phone was last opened", async () => {
  const openTime = "2027-03-02T08:30:00.000Z";
  server.setTime(openTime);

  await lostPhone.get("/me");

  expect(await listSessions(account)).toMatchObject([
    { lastOpenedAt: null },
    { lastOpenedAt: openTime },
  ]);
});

test("an expired session is not listed", async () => {
  server.setTime(addDays(SIGN_IN_TIME, 31).toISOString());

  expect(await listSessions(account)).toMatchObject([{ isCurrent: true }]);
});

test("signing out a phone ends only its session", async () => {
  await account.delete(`/me/sessions/${await getSessionId(lostPhone)}`);

  expect([await isSignedIn(lostPhone), await isSignedIn(account)]).toEqual([false, true]);
});
