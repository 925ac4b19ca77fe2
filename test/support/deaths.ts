import type { CalendarDate } from "@rubrica/clinical/common";
import type { Patient } from "@rubrica/clinical/patients";
import type { ApiClient } from "./apiClient";

export const DEATH_DATE = "2024-06-10";

export function recordDeath(
  account: ApiClient,
  patientId: string,
  date: CalendarDate = DEATH_DATE,
): Promise<Patient> {
  return account.put(`/patients/${patientId}/death`, { date });
}

export function undoDeath(account: ApiClient, patientId: string): Promise<Patient> {
  return account.delete(`/patients/${patientId}/death`);
}
