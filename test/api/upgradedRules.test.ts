import type { AlertReport } from "@rubrica/clinical/alerts";
import { expect, test } from "vitest";
import { openStoredAccount, setUpUpgradedServer } from "../support/firstRelease";

const server = setUpUpgradedServer("sampleClinic");

test("an upgraded database has a rule that the first release lacked", async () => {
  const account = await openStoredAccount(server, "helena.prado@example.test");
  const { alerts } = await account.post<AlertReport>("/decision-support/check", {
    drugs: ["gemfibrozil", "fenofibrate"],
  });
  expect(alerts).toMatchObject([{ severity: "major" }]);
});
