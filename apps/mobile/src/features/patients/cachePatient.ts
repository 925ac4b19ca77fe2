import type { Patient } from "@rubrica/clinical/patients";
import type { AppThunk } from "../../store/createStore";
import { patientsApi } from "./api";

const { endpoints, util } = patientsApi;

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
    void dispatch(endpoints.setRecentPatient.initiate(patient, { track: false }));
  };
}
