import type { Page } from "@rubrica/clinical/common";
import type { Patient } from "@rubrica/clinical/patients";
import { beforeEach, describe, expect, onTestFinished, test } from "vitest";
import { createPool } from "../../apps/server/src/db/pool";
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

describe("the refresh at start", () => {
  const server = setUpUpgradedServer("sampleClinic");
  let patientIds: string[];

  async function countRenewalRows(): Promise<number | null> {
    return (await server.context.pool.query("SELECT FROM patient_renewals")).rowCount;
  }

  beforeEach(async () => {
    await refreshStalePatients(server.context);
    const { rows } = await server.context.pool.query<{ patient_id: string }>(`
      WITH deleted AS (DELETE FROM patient_renewals RETURNING professional_id, patient_id)
      INSERT INTO stale_patients SELECT * FROM deleted RETURNING patient_id`);
    patientIds = rows.map((row) => row.patient_id);
    expect(patientIds.length).toBeGreaterThan(1);
  });

  test("derives every patient when two servers run it at once", async () => {
    await Promise.all([refreshStalePatients(server.context), refreshStalePatients(server.context)]);
    expect(await countRenewalRows()).toBe(patientIds.length);
  });

  test("leaves a patient whose refresh fails to the next start, and holds back no other", async () => {
    const { pool } = server.context;
    const [failingId] = patientIds;
    await pool.query(
      `ALTER TABLE patient_renewals ADD CONSTRAINT injected_fault CHECK (patient_id <> '${failingId}')`,
    );

    await refreshStalePatients(server.context);
    expect(await listStalePatientIds(server)).toEqual([failingId]);

    await pool.query("ALTER TABLE patient_renewals DROP CONSTRAINT injected_fault");
    await refreshStalePatients(server.context);
    expect(await countRenewalRows()).toBe(patientIds.length);
  });

  test("skips a patient who stays locked past the statement timeout", async () => {
    const [lockedId] = patientIds;
    const pool = createPool(server.context.settings.databaseUrl, { statement_timeout: 3000 });
    onTestFinished(() => pool.end());

    await server.context.ownerDb.transaction().execute(async (db) => {
      await db.selectFrom("patients").where("id", "=", lockedId!).forUpdate().execute();
      await refreshStalePatients({ ...server.context, pool });
    });

    expect(await listStalePatientIds(server)).toEqual([lockedId]);
  });
});
