import { randomBytes } from "node:crypto";
import type pg from "pg";
import { afterAll, beforeAll, expect, test } from "vitest";
import { createPool } from "../../apps/server/src/db/pool";
import { runAsProfessional } from "../../apps/server/src/db/tenantScope";
import { getPatientMedicines } from "../../apps/server/src/medicines/patientMedicines";
import { readSettings, type Settings } from "../../apps/server/src/settings";
import type { SampleLogin } from "../../dev/sampleClinic/logins";
import { seedSampleClinic } from "../../dev/sampleClinic/seedSampleClinic";
import { createTestDatabase } from "../support/database";

// No test server runs here, since its worker would take the seeder's delivery jobs.
type SeedTarget = { settings: Settings; pool: pg.Pool; close(): Promise<void> };

async function createSeedTarget(): Promise<SeedTarget> {
  const database = await createTestDatabase();
  const pool = createPool(database.url);
  const settings = readSettings({
    DATABASE_URL: database.url,
    PUBLIC_URL: "https://rubrica.example",
    APP_SECRET: randomBytes(32).toString("hex"),
    SMTP_URL: "smtp://unused.example",
    MAIL_FROM: "no-reply@rubrica.example",
  });
  return { settings, pool, close: () => pool.end().then(database.drop) };
}

async function listTimelineFacts({ pool }: SeedTarget): Promise<unknown[]> {
  const { rows } = await pool.query(`
    SELECT facts::jsonb, issued_at IS NULL AS is_draft, cancel_reason FROM documents
    UNION ALL SELECT details - 'courseId' - 'writtenAt', false, NULL FROM history_events ORDER BY 1, 2, 3`);
  return rows;
}

let target: SeedTarget;
let logins: SampleLogin[];

beforeAll(async () => {
  target = await createSeedTarget();
  logins = await seedSampleClinic(target.settings);
});

afterAll(() => target.close());

test("the logins name the doctor and the dentist that were created", async () => {
  const { rows } = await target.pool.query(
    "SELECT profession, email FROM professionals ORDER BY profession DESC",
  );
  expect(logins).toMatchObject(rows);
});

test("the chronic patient takes the latest dose of three medicines", async () => {
  const { pool } = target;
  const { rows } = await pool.query("SELECT * FROM patients WHERE name LIKE 'Maria%'");
  const context = { pool, clock: { now: () => new Date() } };
  const list = await runAsProfessional(context, rows[0].professional_id, (tenant) =>
    getPatientMedicines(tenant, rows[0]),
  );
  expect(list.current.flatMap((medicine) => medicine.courses)).toMatchObject([
    { drugName: "Atorvastatin", strength: "40 mg" },
    { drugName: "Losartan", strength: "100 mg" },
    { drugName: "Metformin", strength: "850 mg" },
  ]);
});

test("the documents cover every status", async () => {
  const { rows } = await target.pool.query("SELECT DISTINCT status FROM documents ORDER BY 1");
  expect(rows.map((row) => row.status)).toEqual(["cancelled", "draft", "issued", "sent", "viewed"]);
});

test("a second run returns the same logins and adds nothing", async () => {
  const expectedLabels = await listTimelineFacts(target);
  expect(await seedSampleClinic(target.settings)).toEqual(logins);
  expect(await listTimelineFacts(target)).toEqual(expectedLabels);
});

test("a run that failed partway is completed by the next", async ({ onTestFinished }) => {
  const interrupted = await createSeedTarget();
  onTestFinished(interrupted.close);
  await interrupted.pool.query(
    "ALTER TABLE documents ADD CONSTRAINT injected_fault CHECK (type <> 'certificate')",
  );
  await expect(seedSampleClinic(interrupted.settings)).rejects.toThrow("POST /documents");
  await interrupted.pool.query("ALTER TABLE documents DROP CONSTRAINT injected_fault");

  await seedSampleClinic(interrupted.settings);
  expect(await listTimelineFacts(interrupted)).toEqual(await listTimelineFacts(target));
});
