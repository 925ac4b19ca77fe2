import type { PatientFields, UpdatePatientRequest } from "@rubrica/clinical/patients";
import { isApiError, type ApiError } from "../../api/errors";
import type { AppDispatch } from "../../store/createStore";
import type { PatientEntry } from "../../store/outboxEntries";
import { cachePatient } from "../patients/cachePatient";
import { FIRST_REVISION, syncEndpoints, UNTRACKED } from "./api";
import { getChangedFields, rebaseChanges } from "./patientChanges";

const { loadLatestPatient, loadMatchingPatients, uploadNewPatient, uploadPatientEdit } =
  syncEndpoints;

export const POSSIBLE_DUPLICATE_CODE = "possible_duplicate";

async function assertNoMatchingPatient(
  dispatch: AppDispatch,
  id: string,
  fields: PatientFields,
): Promise<void> {
  const { items } = await dispatch(loadMatchingPatients.initiate(fields, UNTRACKED)).unwrap();
  // An earlier upload whose response was lost has already created this patient.
  if (!items[0] || items.some((patient) => patient.id === id)) return;
  throw {
    status: 409,
    code: POSSIBLE_DUPLICATE_CODE,
    message: "A patient with this name and birth date already exists.",
    existingId: items[0].id,
  } satisfies ApiError;
}

/** Resolves to the new revision. */
export async function sendPatientEdit(
  dispatch: AppDispatch,
  request: UpdatePatientRequest & { id: string },
): Promise<number> {
  const patient = await dispatch(uploadPatientEdit.initiate(request, UNTRACKED)).unwrap();
  dispatch(cachePatient(patient));
  return patient.revision;
}

/** Resolves to the base revision for the next edit. */
export async function uploadPatient(dispatch: AppDispatch, entry: PatientEntry): Promise<number> {
  const { id, baseFields, baseRevision } = entry;
  const fields = entry.unconfirmedContent ?? entry.content;

  if (baseFields === null || baseRevision === null) {
    if (entry.needsDuplicateCheck) await assertNoMatchingPatient(dispatch, id, fields);
    const patient = await dispatch(
      uploadNewPatient.initiate({ ...fields, id }, UNTRACKED),
    ).unwrap();
    dispatch(cachePatient(patient));
    return FIRST_REVISION;
  }

  try {
    const request = { ...getChangedFields(baseFields, fields), id, revision: baseRevision };
    return await sendPatientEdit(dispatch, request);
  } catch (error) {
    if (!isApiError(error) || error.code !== "stale_revision") throw error;
  }

  const latest = await dispatch(loadLatestPatient.initiate(id, UNTRACKED)).unwrap();
  const request = { ...rebaseChanges(baseFields, fields, latest), id, revision: latest.revision };
  await sendPatientEdit(dispatch, request);
  // The local fields still lack the other device's changes, so a further edit must merge too.
  return baseRevision;
}
