import type { Patient } from "@rubrica/clinical/patients";
import { baseApi, UNTRACKED } from "./baseApi";
import type { AppThunk } from "./createStore";
import { readRecentPatients, writeRecentPatient } from "./persistence/recentPatients";
import type { StoreDependencies } from "./storeDependencies";

/** The copies of a patient that screens read and the outbox updates. */
export const patientCacheApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getPatient: build.query<Patient, string>({
      query: (id) => ({ url: `/patients/${id}` }),
      providesTags: (_patient, _error, id) => [{ type: "Patients", id }],
    }),
    listRecentPatients: build.query<Patient[], void>({
      async queryFn(_argument, { extra }) {
        const cache = (extra as StoreDependencies).persistence.getResponseCache();
        return { data: cache ? await readRecentPatients(cache) : [] };
      },
    }),
    setRecentPatient: build.mutation<null, Patient>({
      async queryFn(patient, { extra }) {
        const cache = (extra as StoreDependencies).persistence.getResponseCache();
        if (cache) await writeRecentPatient(cache, patient);
        return { data: null };
      },
    }),
  }),
});

const { endpoints, util } = patientCacheApi;

/** Shares a copy from the server with every screen, and makes the patient searchable offline. */
export function cachePatient(patient: Patient): AppThunk<void> {
  return (dispatch, getState) => {
    const { id, revision } = patient;
    const state = getState();
    const cachedRevision = endpoints.getPatient.select(id)(state).data?.revision ?? 0;
    // A late response may belong to an account that has signed out.
    if (revision < cachedRevision || patient.professionalId !== state.session.professional?.id)
      return;

    dispatch(util.upsertQueryEntries([{ endpointName: "getPatient", arg: id, value: patient }]));
    void dispatch(endpoints.setRecentPatient.initiate(patient, UNTRACKED));
  };
}
