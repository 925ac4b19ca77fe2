import type { SigningCredential } from "@rubrica/clinical/accounts";
import type { Page } from "@rubrica/clinical/common";
import type { DeletedPatients, DeletionCounts, Patient } from "@rubrica/clinical/patients";
import { DOCUMENT_LIST_TAG, PATIENT_LIST_TAG } from "../../api/cacheTags";
import { cursorPagination } from "../../store/baseApi";
import { patientCacheApi } from "../../store/patientCache";

export const patientsApi = patientCacheApi.injectEndpoints({
  endpoints: (build) => ({
    listPatients: build.infiniteQuery<Page<Patient>, { q: string; archived: boolean }, string>({
      infiniteQueryOptions: cursorPagination,
      query: ({ queryArg, pageParam }) => ({
        url: "/patients",
        params: { ...queryArg, cursor: pageParam || undefined },
      }),
      providesTags: [PATIENT_LIST_TAG],
    }),
    getDeletionCounts: build.query<DeletionCounts, string>({
      query: (id) => ({ url: `/patients/${id}/deletion`, skipOfflineCache: true }),
      providesTags: (_counts, _error, id) => [{ type: "History", id }],
      keepUnusedDataFor: 0,
    }),
    deletePatient: build.mutation<unknown, { id: string; credential?: SigningCredential }>({
      query: ({ id, credential }) => ({
        url: `/patients/${id}`,
        method: "DELETE",
        body: credential,
      }),
      invalidatesTags: (_result, _error, { id }) => [
        PATIENT_LIST_TAG,
        DOCUMENT_LIST_TAG,
        { type: "Patients", id },
        { type: "Documents", id },
      ],
    }),
    listDeletedPatients: build.query<DeletedPatients, void>({
      query: () => ({ url: "/patients/deleted", skipOfflineCache: true }),
      providesTags: [{ type: "Patients", id: "deleted" }],
    }),
  }),
});

export const {
  useListPatientsInfiniteQuery,
  useGetPatientQuery,
  useGetDeletionCountsQuery,
  useListDeletedPatientsQuery,
  useListRecentPatientsQuery,
} = patientsApi;
