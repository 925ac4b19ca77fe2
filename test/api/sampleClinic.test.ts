import { randomBytes } from "node:crypto";
import type { Patient } from "@rubrica/clinical/patients";
import type pg from "pg";
import { afterAll, beforeAll, expect, test } from "vitest";
import { createPool } from "../../apps/server/src/db/pool";
import { runAsProfessional, type Tenant } from "../../apps/server/src/db/tenantScope";
import { getDentalChart } from "../../apps/server/src/dentistry/dentalChart";
import { listTreatmentPlans } from "../../apps/server/src/dentistry/treatmentPlans";
import { listMeasurementSeries } from "../../apps/server/src/measurements/queries";
import { getPatientMedicines } from "../../apps/server/src/medicines/patientMedicines";
import { getPatient } from "../../apps/server/src/patients/queries";
import { readSettings, type Settings } from "../../apps/server/src/settings";
import { countWorklistRows } from "../../apps/server/src/worklist/counts";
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
    UNION ALL
    SELECT details - '{courseId,conditionId,answersId,writtenAt}'::text[] #- '{planRow,firstPlanId}', false, NULL
    FROM history_events ORDER BY 1, 2, 3`);
  return rows;
}

let target: SeedTarget;
let logins: SampleLogin[];

beforeAll(async () => {
  target = await createSeedTarget();
  logins = await seedSampleClinic(target.settings);
});

afterAll(() => target.close());

async function readRecord<Result>(
  firstName: string,
  read: (tenant: Tenant, patient: Patient) => Promise<Result>,
): Promise<Result> {
  const { pool } = target;
  const { rows } = await pool.query("SELECT * FROM patients WHERE name ^@ $1", [firstName]);
  const context = { pool, clock: { now: () => new Date() } };
  return runAsProfessional(context, rows[0].professional_id, async (tenant) =>
    read(tenant, await getPatient(tenant, rows[0].id)),
  );
}

test("the logins name the doctor and the dentist that were created", async () => {
  const { rows } = await target.pool.query(
    "SELECT profession, email FROM professionals ORDER BY profession DESC",
  );
  expect(logins).toMatchObject(rows);
});

test("each professional has twelve patients, and the doctor also a duplicate", async () => {
  const { rows } = await target.pool.query(
    "SELECT count(*)::integer FROM patients WHERE NOT archived GROUP BY professional_id ORDER BY 1",
  );
  expect(rows).toEqual([{ count: 12 }, { count: 13 }]);
});

test("the deceased patient's medicine ended at his death", async () => {
  const { past } = await readRecord("Eurico", getPatientMedicines);
  expect(past).toMatchObject([{ drugName: "Furosemide", endedByDeath: true }]);
});

test("the diabetic patient takes the latest dose of three medicines", async () => {
  const list = await readRecord("Maria", getPatientMedicines);
  expect(list.current.flatMap((medicine) => medicine.courses)).toMatchObject([
    { drugName: "Atorvastatin", strength: "40 mg" },
    { drugName: "Losartan", strength: "100 mg" },
    { drugName: "Metformin", strength: "850 mg" },
  ]);
});

test.each([
  ["Juliana", "100 mg"],
  ["Lúcia", "75 mcg"],
  ["Jorge", "300 mg"],
])("%s takes only the raised dose, %s", async (firstName, strength) => {
  const list = await readRecord(firstName, getPatientMedicines);
  expect(list.current.flatMap((medicine) => medicine.courses)).toMatchObject([{ strength }]);
});

test("the diabetic patient's HbA1c falls after her metformin goes up", async () => {
  const { rows } = await target.pool.query(`
    SELECT min(calendar_date) AS date FROM documents
    WHERE body -> 'prescriptionItems' @> '[{"drugName": "Metformin", "strength": "850 mg"}]'`);
  const seriesList = await readRecord("Maria", (tenant, { id }) =>
    listMeasurementSeries(tenant, id),
  );
  const { points } = seriesList.find(({ code }) => code === "hba1c")!;
  const laterPoints = points.filter(({ date }) => date >= rows[0].date);
  expect(laterPoints.map(({ value }) => value)).toEqual([8.6, 7.6, 7, 6.9, 6.8, 6.7]);
});

test("the clearance request prints the mitral prosthesis from the record", async () => {
  const { rows } = await target.pool.query(
    "SELECT printout::text FROM documents WHERE kind = 'consultation-request'",
  );
  expect(rows).toEqual([{ printout: expect.stringContaining("Mechanical mitral prosthesis") }]);
});

test("a dental plan has 4 of 6 rows done", async () => {
  const plans = await readRecord("Beatriz", (tenant, { id }) => listTreatmentPlans(tenant, id));
  expect(plans.map(({ doneCount, rows }) => [doneCount, rows.length])).toEqual([[4, 6]]);
});

test("an extracted tooth is missing, beside those that were marked", async () => {
  const { teeth } = await readRecord("Beatriz", (tenant, { id }) => getDentalChart(tenant, id));
  const missingTeeth = teeth.filter(({ isMissing }) => isMissing).map(({ tooth }) => tooth);
  expect(missingTeeth).toEqual(["18", "28", "38"]);
});

test("the doctor has a row in every worklist", async () => {
  const counts = await readRecord("Maria", (tenant) => countWorklistRows(tenant, tenant.now, {}));
  expect(Object.values(counts)).not.toContain(0);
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

test("runs that failed partway are completed by the next", async ({ onTestFinished }) => {
  const interrupted = await createSeedTarget();
  onTestFinished(interrupted.close);
  // The first fault stops the doctor's records, and the second the dentist's.
  for (const check of ["type <> 'certificate'", "kind <> 'consultation-request'"]) {
    await interrupted.pool.query(
      `ALTER TABLE documents ADD CONSTRAINT injected_fault CHECK (${check})`,
    );
    await expect(seedSampleClinic(interrupted.settings)).rejects.toThrow("POST /documents");
    await interrupted.pool.query("ALTER TABLE documents DROP CONSTRAINT injected_fault");
  }

  await seedSampleClinic(interrupted.settings);
  expect(await listTimelineFacts(interrupted)).toEqual(await listTimelineFacts(target));
});
