import { randomUUID } from "node:crypto";
import type { ErrorBody } from "@rubrica/clinical/common";
import type { ClinicalDocument } from "@rubrica/clinical/documents";
import type { HistoryEntry } from "@rubrica/clinical/history";
import type { MedicineList } from "@rubrica/clinical/medicines";
import type { MergePreview, MergeUndo, PatientMergeList } from "@rubrica/clinical/patientMerge";
import type { Patient } from "@rubrica/clinical/patients";
import type pg from "pg";
import type { ApiClient, ApiResponse, TestAccount } from "./apiClient";
import { listAllItems } from "./pages";
import { buildPrescriptionBody, issueDocument } from "./records";

type Signer = ApiClient & Pick<TestAccount, "pin">;

export function previewMerge(
  account: ApiClient,
  keptId: string,
  duplicateId: string,
): Promise<MergePreview> {
  return account.get(`/patients/${keptId}/merge?duplicateId=${duplicateId}`);
}

export function requestMerge(
  account: Signer,
  keptId: string,
  duplicateId: string,
  fields: object = {},
): Promise<ApiResponse<Patient & ErrorBody>> {
  const body = { duplicateId, pin: account.pin, ...fields };
  return account.request("POST", `/patients/${keptId}/merge`, body);
}

export function mergePatients(
  account: Signer,
  keptId: string,
  duplicateId: string,
  fields: object = {},
): Promise<Patient> {
  return account.post(`/patients/${keptId}/merge`, { duplicateId, pin: account.pin, ...fields });
}

export async function getLatestMergeId(account: ApiClient, keptId: string): Promise<string> {
  return (await account.get<PatientMergeList>(`/patients/${keptId}/merges`)).items[0]!.id;
}

export async function getLatestUndoUrl(account: ApiClient, keptId: string): Promise<string> {
  return `/patients/${keptId}/merges/${await getLatestMergeId(account, keptId)}/undo`;
}

export async function undoLatestMerge(account: Signer, keptId: string): Promise<MergeUndo> {
  return account.post(await getLatestUndoUrl(account, keptId), { pin: account.pin });
}

/** Every row with a `patient_id` of `patientId`, by table. */
export async function readPatientRows(
  pool: pg.Pool,
  patientId: string,
): Promise<Record<string, object[]>> {
  const entries = [];
  for (const table of await listPatientTables(pool)) {
    const { rows } = await pool.query<{ row: object }>(
      `SELECT to_jsonb(record) AS row FROM ${table} record WHERE patient_id = $1 ORDER BY 1`,
      [patientId],
    );
    entries.push([table, rows.map(({ row }) => row)]);
  }
  return Object.fromEntries(entries);
}

/** The tables with a `patient_id` column, or with any foreign key to `patients`. */
export async function listPatientTables(pool: pg.Pool): Promise<string[]> {
  const { rows } = await pool.query<{ name: string }>(`
    SELECT table_name::text AS name FROM information_schema.columns
    WHERE table_schema = 'public' AND column_name = 'patient_id'
    UNION SELECT conrelid::regclass::text FROM pg_constraint WHERE confrelid = 'patients'::regclass
    ORDER BY name`);
  return rows.map(({ name }) => name);
}

export function listEntries(account: ApiClient, patientId: string): Promise<HistoryEntry[]> {
  return listAllItems(account, `/patients/${patientId}/history?limit=100`);
}

export async function listEntryIds(account: ApiClient, patientId: string): Promise<string[]> {
  return (await listEntries(account, patientId)).map(({ id }) => id).sort();
}

/** Issues one prescription of continuous use. */
export function prescribeDrug(
  account: TestAccount,
  patientId: string,
  item: object,
  fields: object = {},
): Promise<ClinicalDocument> {
  const body = buildPrescriptionBody({ continuousUse: true, durationDays: 7, ...item });
  return issueDocument(account, patientId, { ...body, ...fields });
}

export function stopDrug(
  account: ApiClient,
  patientId: string,
  { prescriptionItems }: ClinicalDocument,
  fields: object = {},
): Promise<MedicineList> {
  const stop = { type: "stop", reason: "ineffective", courseId: prescriptionItems[0]!.id };
  return account.post(`/patients/${patientId}/medications/actions`, {
    id: randomUUID(),
    ...stop,
    ...fields,
  });
}

export async function listCurrentDrugs(account: ApiClient, patientId: string): Promise<string[]> {
  const { current } = await account.get<MedicineList>(`/patients/${patientId}/medications`);
  return current.map(({ drugName }) => drugName);
}
