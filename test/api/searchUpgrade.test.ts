import type { HistoryEntry } from "@rubrica/clinical/history";
import type { Patient } from "@rubrica/clinical/patients";
import { expect, test } from "vitest";
import { openStoredAccount, setUpUpgradedServer } from "../support/firstRelease";
import { listAllItems } from "../support/pages";

const server = setUpUpgradedServer("sampleClinic");

async function listStoredItems<Item>(url: string): Promise<Item[]> {
  return listAllItems<Item>(await openStoredAccount(server, "helena.prado@example.test"), url);
}

test("a patient stored by the first release is found from plain letters", async () => {
  expect(await listStoredItems<Patient>("/patients?q=lukasz+dang+oster")).toMatchObject([
    { name: "Łukasz Đặng Øster" },
  ]);
});

test("a note stored by the first release is found from plain letters and a decimal point", async () => {
  const [patient] = await listStoredItems<Patient>("/patients?q=ukasz");

  expect(
    await listStoredItems<HistoryEntry>(`/patients/${patient!.id}/history?q=soren+12.5`),
  ).toMatchObject([{ type: "note" }]);
});
