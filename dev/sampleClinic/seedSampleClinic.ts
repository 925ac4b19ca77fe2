import type pg from "pg";
import { createPool } from "../../apps/server/src/db/pool";
import type { Settings } from "../../apps/server/src/settings";
import { DENTIST_PROFILE, seedDentistClinic } from "./dentist/clinic";
import { DOCTOR_PROFILE, seedDoctorClinic } from "./doctor/clinic";
import { DENTIST_LOGIN, DOCTOR_LOGIN, type SampleLogin } from "./logins";
import { openSampleAccount } from "./sampleAccount";
import { startSeedServer } from "./seedServer";

// Every person is invented. The clinical content is model-written, and no clinician has reviewed it.
const CLINICS = [
  { login: DOCTOR_LOGIN, profile: DOCTOR_PROFILE, seedRecords: seedDoctorClinic },
  { login: DENTIST_LOGIN, profile: DENTIST_PROFILE, seedRecords: seedDentistClinic },
];

// Kept apart from the app's tables, so that deleting a sample account does not seed it again.
const MARKER_TABLE_SQL = `
  CREATE SCHEMA IF NOT EXISTS dev;
  CREATE TABLE IF NOT EXISTS dev.seeded_accounts (email text PRIMARY KEY)`;

async function seedClinics(
  settings: Settings,
  pool: pg.Pool,
  clinics: typeof CLINICS,
): Promise<void> {
  const server = await startSeedServer(settings);
  try {
    for (const { login, profile, seedRecords } of clinics) {
      const { rowCount } = await pool.query("SELECT FROM professionals WHERE email = $1", [
        login.email,
      ]);
      await seedRecords(await openSampleAccount(server, { ...login, ...profile }, rowCount === 1));
      await pool.query("INSERT INTO dev.seeded_accounts VALUES ($1)", [login.email]);
    }
  } finally {
    await server.close();
  }
}

/** Seeds a migrated database once. A run that was interrupted is completed by the next one. */
export async function seedSampleClinic(settings: Settings): Promise<SampleLogin[]> {
  const pool = createPool(settings.databaseUrl, { max: 1, pipeline: false });
  try {
    await pool.query(MARKER_TABLE_SQL);
    const { rows } = await pool.query<{ email: string }>("SELECT email FROM dev.seeded_accounts");
    const seededEmails = rows.map((row) => row.email);
    const pendingClinics = CLINICS.filter(({ login }) => !seededEmails.includes(login.email));
    if (pendingClinics.length > 0) await seedClinics(settings, pool, pendingClinics);
  } finally {
    await pool.end();
  }
  return CLINICS.map((clinic) => clinic.login);
}
