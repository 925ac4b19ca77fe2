import { beforeEach, describe, expect, test } from "vitest";
import { openStoredAccount, setUpUpgradedServer } from "../support/firstRelease";
import { listAllItems } from "../support/pages";

const server = setUpUpgradedServer("sampleClinic");

beforeEach(() => server.setTime("2027-01-09T15:00:00Z"));

describe.each([
  { email: "helena.prado@example.test", documentCount: 25, entryCount: 45 },
  { email: "rafael.nogueira@example.test", documentCount: 5, entryCount: 8 },
])("after the upgrade, for $email", ({ email, documentCount, entryCount }) => {
  async function listPatients(account) {
    return [
      ...(await listAllItems(account, "/patients?archived=false")),
      ...(await listAllItems(account, "/patients?archived=true")),
    ];
  }

  test("every document opens and renders", async () => {
    const account = await openStoredAccount(server, email);
    const documents = await listAllItems(account, "/documents?limit=100");
    for (const { id, status } of documents) {
      await account.get(`/documents/${id}`);
      await account.get(`/documents/${id}/preview`);
      if (status !== "draft") await account.get(`/documents/${id}/html`);
    }
    expect(documents).toHaveLength(documentCount);
  });

  test("every history entry is listed", async () => {
    const account = await openStoredAccount(server, email);
    const entries = [];
    for (const { id } of await listPatients(account))
      entries.push(...(await listAllItems(account, `/patients/${id}/history?limit=100`)));
    expect(entries).toHaveLength(entryCount);
  });

  test.each(["export", "fhir"])("every patient's %s is produced", async (path) => {
    const account = await openStoredAccount(server, email);
    for (const { id, name } of await listPatients(account))
      expect(JSON.stringify(await account.get(`/patients/${id}/${path}`))).toContain(name);
  });

  test.each(["templates", "protocols"])("the stored %s are listed", async (path) => {
    const account = await openStoredAccount(server, email);
    expect(await listAllItems(account, `/${path}?limit=100`)).not.toHaveLength(0);
  });
});
