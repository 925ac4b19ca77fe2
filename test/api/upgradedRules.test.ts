import type { AlertReport } from "@rubrica/clinical/alerts";
import { sql } from "kysely";
import { beforeAll, expect, test } from "vitest";
import { addAcceptLanguage, type ApiClient } from "../support/apiClient";
import { openStoredAccount, setUpUpgradedServer } from "../support/firstRelease";

const server = setUpUpgradedServer("sampleClinic");
let account: ApiClient;

beforeAll(async () => {
  account = await openStoredAccount(server, "helena.prado@example.test");
});

test("an upgraded database has a rule that the first release lacked", async () => {
  const { alerts } = await account.post<AlertReport>("/decision-support/check", {
    drugs: ["gemfibrozil", "fenofibrate"],
  });
  expect(alerts).toMatchObject([{ severity: "major" }]);
});

test("an upgraded database has the Portuguese of a first-release rule", async () => {
  const { alerts } = await addAcceptLanguage(account, "pt-BR").post<AlertReport>(
    "/decision-support/check",
    { drugs: ["varfarina", "ibuprofeno"] },
  );
  expect(alerts).toMatchObject([{ message: expect.stringContaining("sangramento grave") }]);
});

test.each(["en", "pt-BR"])(
  "alerts signed in the first release keep their acknowledged text for a reader of %s",
  async (language) => {
    const { id, alert_report } = await server.context.ownerDb
      .selectFrom("documents")
      .select(["id", "alert_report"])
      .where(sql<boolean>`alert_report::text LIKE '%Losartan with Enalapril%'`)
      .executeTakeFirstOrThrow();

    const { alerts, unchecked } = await addAcceptLanguage(account, language).get<AlertReport>(
      `/documents/${id}/preview`,
    );

    expect({ alerts, unchecked }).toEqual(alert_report);
  },
);
