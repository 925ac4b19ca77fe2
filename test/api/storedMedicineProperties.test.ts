import { limitMedicineList, type MedicineList } from "@rubrica/clinical/medicines";
import fc from "fast-check";
import { expect, test } from "vitest";
import type { TestAccount } from "../support/apiClient";
import { applyWrite, writeArbitrary } from "../support/medicineWrites";
import { createPatient } from "../support/records";
import { createAccount } from "../support/testAccounts";
import { setUpTestServer } from "../support/testServer";

const server = setUpTestServer();

const FIRST_TIME = Date.parse("2027-03-01T13:00:00Z");
const DAY_MS = 24 * 60 * 60 * 1000;

const stepArbitrary = fc.record({
  write: writeArbitrary,
  waitDayCount: fc.oneof(fc.nat(2), fc.nat(2), fc.nat(35)),
  language: fc.constantFrom("en", "pt-BR"),
});

async function expectReplayedList(account: TestAccount, patientId: string, language: string) {
  const path = `/patients/${patientId}/medications`;
  const headers = { "accept-language": language };
  const stored = await account.request<MedicineList>("GET", path, undefined, headers);
  // The complete list is never stored.
  const replayed = await account.request<MedicineList>(
    "GET",
    `${path}?complete=true`,
    undefined,
    headers,
  );
  expect(stored.body).toEqual(limitMedicineList(replayed.body));
}

/** With no stored list, a preview reads the whole history. */
async function getReplayedPreview<Preview>(account: TestAccount, url: string): Promise<Preview> {
  const stored = await account.get<Preview>(url);
  await server.context.pool.query("DELETE FROM medicine_lists");
  expect(await account.get(url)).toEqual(stored);
  return stored;
}

test("stored lists, and the previews made from them, equal a replay after any writes and waits", async () => {
  const account = await createAccount(server);
  const acceptedTypes = new Set<string>();
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 20, maxLength: 20 });

  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    let time = FIRST_TIME;
    server.setTime(new Date(time));
    const kept = await createPatient(account, { email: null });
    const duplicate = await createPatient(account, { email: null });
    const patientIds: [string, string] = [kept.id, duplicate.id];
    const getPreview = <Preview>(url: string) => getReplayedPreview<Preview>(account, url);

    for (const { write, waitDayCount, language } of steps) {
      if (await applyWrite({ account, patientIds, getPreview }, write))
        acceptedTypes.add(write.type);
      for (const waitMs of [1000, waitDayCount * DAY_MS]) {
        time += waitMs;
        server.setTime(new Date(time));
        for (const patientId of patientIds) await expectReplayedList(account, patientId, language);
      }
    }
  });

  await fc.assert(property, { numRuns: 12, endOnFailure: true });
  // A grade is the one write that relies on its trigger alone.
  expect([...acceptedTypes]).toEqual(
    expect.arrayContaining(["prescribe", "correct", "stop", "grade"]),
  );
}, 180_000);
