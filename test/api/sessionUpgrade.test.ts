import { expect, test } from "vitest";
import { openStoredAccount, setUpUpgradedServer } from "../support/firstRelease";
import { listAllItems } from "../support/pages";

const server = setUpUpgradedServer("sampleClinic");

test("a session of the first release is listed with its time of sign-in", async () => {
  server.setTime("2027-01-09T15:00:00Z");
  const account = await openStoredAccount(server, "rafael.nogueira@example.test");

  expect(await listAllItems(account, "/me/sessions?limit=10")).toMatchObject([
    { isCurrent: true },
    { isCurrent: false, deviceName: null, createdAt: "2027-01-09T06:47:34.835Z" },
  ]);
});
