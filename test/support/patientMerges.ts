import type { ErrorBody } from "@rubrica/clinical/common";
import type { MergePreview, MergeUndo, PatientMergeList } from "@rubrica/clinical/patientMerge";
import type { Patient } from "@rubrica/clinical/patients";
import type { ApiClient, ApiResponse, TestAccount } from "./apiClient";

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
