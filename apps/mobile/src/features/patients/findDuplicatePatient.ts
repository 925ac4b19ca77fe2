import {
  foldPatientNames,
  getTaxIdKey,
  type Patient,
  type PatientFields,
} from "@rubrica/clinical/patients";
import { isConnectionError } from "../../api/errors";
import { UNTRACKED } from "../../store/baseApi";
import type { AppThunk } from "../../store/createStore";
import { syncEndpoints } from "../sync/api";

/** The same tax ID blocks saving. The same name and birth date only warns. */
export type DuplicatePatient = { existingId: string; sharedField: "taxId" | "nameAndBirthDate" };

/** Resolves to null offline, where the sync engine makes the check when the connection returns. */
export function findDuplicatePatient(
  id: string,
  fields: PatientFields,
  base: Patient | null,
): AppThunk<Promise<DuplicatePatient | null>> {
  return async (dispatch, getState) => {
    const isSameIdentity =
      base?.birthDate === fields.birthDate && foldPatientNames(base) === foldPatientNames(fields);
    if (isSameIdentity || getState().connectivity.isOffline) return null;

    const result = await dispatch(syncEndpoints.loadMatchingPatients.initiate(fields, UNTRACKED));
    if (isConnectionError(result.error)) return null;
    if (result.error) throw result.error;

    const matches = result.data.items.filter((patient) => patient.id !== id);
    const taxIdKey = getTaxIdKey(fields.taxId);
    const taxIdMatch = taxIdKey && matches.find(({ taxId }) => getTaxIdKey(taxId) === taxIdKey);
    if (taxIdMatch) return { existingId: taxIdMatch.id, sharedField: "taxId" };
    return matches[0] ? { existingId: matches[0].id, sharedField: "nameAndBirthDate" } : null;
  };
}
