import { foldText } from "@rubrica/clinical/common";
import type { HistoryEntry } from "@rubrica/clinical/history";
import type { Patient } from "@rubrica/clinical/patients";
import { expect, test } from "vitest";
import { searchKeysScript } from "../../apps/server/src/db/migrations/010SearchKeys";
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

test("the migration gives an issued document the key that foldText gives", async () => {
  const firstReleaseKey = "łøđðħıŧæœßþ";
  await server.context.pool.query(
    `DROP INDEX patients_by_birth_date;
      ALTER TABLE documents DISABLE TRIGGER check_issued_document_update;
      UPDATE documents SET search_text = '${firstReleaseKey}' WHERE body ->> 'title' = 'Letter with a PDF';
      ALTER TABLE documents ENABLE TRIGGER check_issued_document_update;`,
  );

  await server.context.pool.query(searchKeysScript);

  expect(await listStoredItems(`/documents?q=${foldText(firstReleaseKey)}`)).toMatchObject([
    { label: "Letter with a PDF" },
  ]);
});
