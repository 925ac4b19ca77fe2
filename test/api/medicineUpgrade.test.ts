import type { Page } from "@rubrica/clinical/common";
import { documentSchema } from "@rubrica/clinical/documents";
import type { MedicineList } from "@rubrica/clinical/medicines";
import type { Patient } from "@rubrica/clinical/patients";
import { beforeEach, expect, test } from "vitest";
import type { ApiClient } from "../support/apiClient";
import { openStoredAccount, setUpUpgradedServer } from "../support/firstRelease";

// Each patient of the fixture is named after the history that the first release recorded for them.
const server = setUpUpgradedServer("medicineCases");
let account: ApiClient;

beforeEach(async () => {
  server.setTime("2027-01-09T15:00:00Z");
  account = await openStoredAccount(server, "helena.prado@example.test");
});

async function getMedicines(patientName: string): Promise<MedicineList> {
  const { items } = await account.get<Page<Patient>>("/patients");
  return account.get(`/patients/${items.find(({ name }) => name === patientName)?.id}/medications`);
}

test.each([
  ["Inherited Continuous Use", ["omeprazole|oral"]],
  ["Bridging Supply", ["clonazepam|oral"]],
  ["Blank Route", ["clonazepam|"]],
  ["Outside After Stop", ["enalapril|oral"]],
  ["Outside Over Short Course", ["warfarin|oral"]],
  ["Backdated Stop", []],
])("%s has the current medicines that the first release listed", async (patientName, expected) => {
  expect((await getMedicines(patientName)).current.map(({ key }) => key)).toEqual(expected);
});

test("a medicine that inherited continuous use awaits review", async () => {
  expect((await getMedicines("Inherited Continuous Use")).current).toMatchObject([
    { needsReview: true, earlierCourses: [{ status: "ended", durationDays: 14 }] },
  ]);
});

test("a stored adverse reaction is ungraded", async () => {
  expect((await getMedicines("Outside After Stop")).reactions).toMatchObject([
    { drugName: "Enalapril", note: "cough", grade: null },
  ]);
});

test("a stored item has every field of today's schema", async () => {
  const { current } = await getMedicines("Blank Route");
  const document = await account.get(`/documents/${current[0]?.documentId}`);
  expect(document).toEqual(documentSchema.parse(document));
});
