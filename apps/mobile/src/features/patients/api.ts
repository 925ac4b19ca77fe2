import type { Page } from "@rubrica/clinical/common";
import type { Patient } from "@rubrica/clinical/patients";
import { baseApi, cursorPagination } from "../../api/baseApi";
import type { StoreDependencies } from "../../store/storeDependencies";
import { readRecentPatients, writeRecentPatient } from "./recentPatients";

export const patientsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listPatients: build.infiniteQuery<Page<Patient>, { q: string; archived: boolean }, string>({
      infiniteQueryOptions: cursorPagination,
      query: ({ queryArg, pageParam }) => ({
        url: "/patients",
        params: { ...queryArg, cursor: pageParam || undefined },
      }),
      providesTags: ["Patients"],
    }),
    getPatient: build.query<Patient, string>({
      query: (id) => ({ url: `/patients/${id}` }),
      providesTags: ["Patients"],
    }),
    deletePatient: build.mutation<unknown, string>({
      query: (id) => ({ url: `/patients/${id}`, method: "DELETE" }),
      invalidatesTags: ["Patients", "Documents"],
    }),
    listRecentPatients: build.query<Patient[], void>({
      async queryFn(_argument, { extra }) {
        const cache = (extra as StoreDependencies).persistence.getResponseCache();
        return { data: cache ? await readRecentPatients(cache) : [] };
      },
    }),
    setRecentPatient: build.mutation<null, { id: string; patient: Patient | null }>({
      async queryFn({ id, patient }, { extra }) {
        const cache = (extra as StoreDependencies).persistence.getResponseCache();
        if (cache) await writeRecentPatient(cache, id, patient);
        return { data: null };
      },
    }),
  }),
});

export const { useListPatientsInfiniteQuery, useGetPatientQuery, useListRecentPatientsQuery } =
  patientsApi;
