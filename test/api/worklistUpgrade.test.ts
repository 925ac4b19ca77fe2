import type { Page } from "@rubrica/clinical/common";
import type { Patient } from "@rubrica/clinical/patients";
import { describe, expect, test } from "vitest";
import { refreshStalePatients } from "../../apps/server/src/medicines/stalePatients";
import { listDueCourses } from "../support/dueCourses";
import { openStoredAccount, setUpUpgradedServer } from "../support/firstRelease";
import type { TestServer } from "../support/testServer";
import { listWorklistRows } from "../support/worklist";

const DOCTOR_EMAIL = "helena.prado@example.test";

async function listStalePatientIds({ context }: TestServer): Promise<string[]> {
  const rows = await context.ownerDb.selectFrom("stale_patients").select("patient_id").execute();
  return rows.map((row) => row.patient_id);
}

describe.each(["sampleClinic", "medicineCases"])("the first release's %s", (fixtureName) => {
  const server = setUpUpgradedServer(fixtureName);

  test("has no stale patient once the server has started", async () => {
    expect(await listStalePatientIds(server)).toEqual([]);
  });

  test.each(["2027-01-09", "2029-01-01"])("lists on %s what is due that day", async (date) => {
    server.setTime(`${date}T15:00:00Z`);
    const account = await openStoredAccount(server, DOCTOR_EMAIL);
    const expected = [];
    for (const { id } of (await account.get<Page<Patient>>("/patients")).items) {
      expected.push(...listDueCourses(await account.get(`/patients/${id}/medications`)));
    }

    const rows = await listWorklistRows(account, "renewals");

    expect(new Set(rows.flatMap(({ medicines }) => medicines))).toEqual(new Set(expected));
  });
});

describe("a patient whose refresh fails", () => {
  const server = setUpUpgradedServer("sampleClinic");

  test("stays stale until the next start, and holds back no other", async () => {
    const { pool } = server.context;
    const { rows } = await pool.query<{ patient_id: string }>(`
      WITH deleted AS (DELETE FROM patient_renewals RETURNING professional_id, patient_id)
      INSERT INTO stale_patients SELECT * FROM deleted RETURNING patient_id`);
    const failingId = rows[0]!.patient_id;
    await pool.query(
      `ALTER TABLE patient_renewals ADD CONSTRAINT injected_fault CHECK (patient_id <> '${failingId}')`,
    );

    await refreshStalePatients(server.context);
    expect(await listStalePatientIds(server)).toEqual([failingId]);

    await pool.query("ALTER TABLE patient_renewals DROP CONSTRAINT injected_fault");
    await refreshStalePatients(server.context);
    expect((await pool.query("SELECT FROM patient_renewals")).rowCount).toBe(rows.length);
  });
});
