import type { SigningCredential } from "@rubrica/clinical/accounts";
import type { Page } from "@rubrica/clinical/common";
import type {
  MergedPatients,
  MergePatientsRequest,
  MergePreview,
  MergeUndo,
  PatientMergeList,
} from "@rubrica/clinical/patientMerge";
import type { Patient, PatientMatchQuery } from "@rubrica/clinical/patients";
import { PATIENT_LIST_TAG, type CacheTag } from "../../api/cacheTags";
import { baseApi } from "../../store/baseApi";
import { sendApiRequest } from "../../store/baseQuery";
import type { AppDispatch } from "../../store/createStore";
import { uploadKeptRecordWork, uploadPendingWork } from "./pendingWork";

export type MergedIds = { keptId: string; duplicateId: string };
export type MergeReference = { patientId: string; mergeId: string };

export const MERGED_PATIENTS_TAG: CacheTag = { ...PATIENT_LIST_TAG, id: "merged" };

function getUndoUrl({ patientId, mergeId }: MergeReference): string {
  return `/patients/${patientId}/merges/${mergeId}/undo`;
}

export const patientMergeApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listMatchingPatients: build.query<Page<Patient>, PatientMatchQuery>({
      query: ({ name, socialName, birthDate }) => ({
        url: "/patients/matches",
        params: { name, birthDate, ...(socialName && { socialName }) },
        skipOfflineCache: true,
      }),
      providesTags: [PATIENT_LIST_TAG],
    }),
    listMergedPatients: build.query<MergedPatients, void>({
      query: () => ({ url: "/patients/merged", skipOfflineCache: true }),
      providesTags: [MERGED_PATIENTS_TAG],
    }),
    listPatientMerges: build.query<PatientMergeList, string>({
      query: (id) => ({ url: `/patients/${id}/merges`, skipOfflineCache: true }),
      providesTags: (_merges, _error, id) => [{ type: "Patients", id }],
      keepUnusedDataFor: 0,
    }),
    // The previews provide no tags: a refetch behind the PIN pad would change what is confirmed.
    getMergePreview: build.query<MergePreview, MergedIds>({
      async queryFn({ keptId, duplicateId }, api) {
        await (api.dispatch as AppDispatch)(uploadPendingWork([keptId, duplicateId]));
        const url = `/patients/${keptId}/merge`;
        const request = { url, params: { duplicateId }, skipOfflineCache: true };
        const { data, error } = await sendApiRequest(request, api);
        return error ? { error } : { data: data as MergePreview };
      },
      keepUnusedDataFor: 0,
    }),
    getUndoPreview: build.query<MergeUndo, MergeReference>({
      async queryFn(reference, api) {
        await (api.dispatch as AppDispatch)(uploadKeptRecordWork(reference.patientId));
        const request = { url: getUndoUrl(reference), skipOfflineCache: true };
        const { data, error } = await sendApiRequest(request, api);
        return error ? { error } : { data: data as MergeUndo };
      },
      keepUnusedDataFor: 0,
    }),
    mergePatients: build.mutation<Patient, MergePatientsRequest & { keptId: string }>({
      query: ({ keptId, ...body }) => ({ url: `/patients/${keptId}/merge`, method: "POST", body }),
    }),
    undoMerge: build.mutation<MergeUndo, MergeReference & { credential: SigningCredential }>({
      query: ({ credential, ...reference }) => ({
        url: getUndoUrl(reference),
        method: "POST",
        body: credential,
      }),
    }),
  }),
});

export const {
  useGetMergePreviewQuery,
  useGetUndoPreviewQuery,
  useListMatchingPatientsQuery,
  useListMergedPatientsQuery,
  useListPatientMergesQuery,
} = patientMergeApi;
