import type { Patient, RecordDeathRequest } from "@rubrica/clinical/patients";
import { listPatientRecordTags, PATIENT_LIST_TAG, type CacheTag } from "../../api/cacheTags";
import { UNTRACKED } from "../../store/baseApi";
import type { AppThunk } from "../../store/createStore";
import { cachePatient } from "../../store/patientCache";
import { patientsApi } from "./api";

function listDeathTags(id: string): CacheTag[] {
  return [PATIENT_LIST_TAG, { type: "Patients", id }, ...listPatientRecordTags(id)];
}

const { endpoints } = patientsApi.injectEndpoints({
  endpoints: (build) => ({
    recordDeath: build.mutation<Patient, RecordDeathRequest & { id: string }>({
      query: ({ id, date }) => ({ url: `/patients/${id}/death`, method: "PUT", body: { date } }),
      invalidatesTags: (_patient, _error, { id }) => listDeathTags(id),
    }),
    undoDeath: build.mutation<Patient, string>({
      query: (id) => ({ url: `/patients/${id}/death`, method: "DELETE" }),
      invalidatesTags: (_patient, _error, id) => listDeathTags(id),
    }),
  }),
});

/** Not through the outbox, because messages stop only once the server knows. */
export function recordDeath(id: string, request: RecordDeathRequest): AppThunk {
  return async (dispatch) => {
    const mutation = endpoints.recordDeath.initiate({ id, ...request }, UNTRACKED);
    dispatch(cachePatient(await dispatch(mutation).unwrap()));
  };
}

export function undoDeath(id: string): AppThunk {
  return async (dispatch) => {
    dispatch(cachePatient(await dispatch(endpoints.undoDeath.initiate(id, UNTRACKED)).unwrap()));
  };
}
