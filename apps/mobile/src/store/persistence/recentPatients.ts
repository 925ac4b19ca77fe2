import { patientSchema, type Patient } from "@rubrica/clinical/patients";
import type { ResponseCache } from "./responseCache";

const CACHE_KEY = "recentPatients";
const MAX_RECENT_PATIENT_COUNT = 100;

/** Patients opened on this phone, newest first. They stay searchable offline, after a restart too. */
export async function readRecentPatients(cache: ResponseCache): Promise<Patient[]> {
  const response = await cache.readResponse(CACHE_KEY);
  return patientSchema.array().safeParse(response?.data).data ?? [];
}

/** Stores `patient` as the most recent one. */
export async function writeRecentPatient(cache: ResponseCache, patient: Patient): Promise<void> {
  const otherPatients = (await readRecentPatients(cache)).filter(({ id }) => id !== patient.id);
  cache.writeResponse(CACHE_KEY, [patient, ...otherPatients].slice(0, MAX_RECENT_PATIENT_COUNT));
}

export async function removeRecentPatients(cache: ResponseCache, ids: string[]): Promise<void> {
  const otherPatients = (await readRecentPatients(cache)).filter(({ id }) => !ids.includes(id));
  cache.writeResponse(CACHE_KEY, otherPatients);
}
