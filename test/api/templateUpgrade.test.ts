import { expect, test } from "vitest";
import { openStoredAccount, setUpUpgradedServer } from "../support/firstRelease";
import { listAllItems } from "../support/pages";

const server = setUpUpgradedServer("sampleClinic");

test.each(["templates", "protocols"])(
  "the first release's %s are saved whole against revision 1",
  async (collection) => {
    const account = await openStoredAccount(server, "rafael.nogueira@example.test");
    const records = await listAllItems<{ id: string }>(account, `/${collection}?limit=100`);
    expect(records).not.toHaveLength(0);

    for (const record of records) {
      const changes = { ...record, name: "Renamed", revision: 1 };
      const saved = await account.patch<{ updatedAt: string }>(
        `/${collection}/${record.id}`,
        changes,
      );
      expect(saved).toMatchObject({ ...changes, revision: 2, updatedAt: saved.updatedAt });
    }
  },
);
