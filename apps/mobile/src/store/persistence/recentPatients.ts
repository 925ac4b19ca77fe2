import { patientSchema, type Patient } from "@rubrica/clinical/patients";
import type { ResponseCache } from "./responseCache";

const CACHE_KEY = "recentPatients";
const MAX_RECENT_PATIENT_COUNT = 100;

/** Patients opened on this phone, newest first. They stay searchable offline, after a restart too. */
export async function readRecentPatients(cache: ResponseCache): Promise<Patient[]> {
  const response = await cache.readResponse(CACHE_KEY);
  return patientSchema.array().safeParse(response?.data).data ?? [];
}

/** Stores `patient` as the most recent one, or removes `id` when `patient` is null. */
export async function writeRecentPatient(
  cache: ResponseCache,
  id: string,
  patient: Patient | null,
): Promise<void> {
  const otherPatients = (await readRecentPatients(cache)).filter((other) => other.id !== id);
  const patients = patient ? [patient, ...otherPatients] : otherPatients;
  cache.writeResponse(CACHE_KEY, patients.slice(0, MAX_RECENT_PATIENT_COUNT));
}
