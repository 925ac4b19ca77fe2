import type { DocumentBody } from "@rubrica/clinical/documents";
import { usesConditions, usesLatestValues } from "@rubrica/clinical/generalDocuments";
import type { AppThunk } from "../../store/createStore";
import { uploadItems, uploadPatientWork } from "../sync/uploadItems";

/** Uploads the patient's unsynced edit, with those of their merged duplicates, and then each draft. */
export function uploadPatientDrafts(patientId: string, draftIds: string[]): AppThunk {
  return async (dispatch) => {
    await dispatch(uploadPatientWork(patientId, "patient"));
    await dispatch(uploadItems(draftIds));
  };
}

/** Uploads the unsynced conditions and values that `bodies` read, once the server has the patient. */
export function uploadLetterSources(patientId: string, bodies: DocumentBody[]): AppThunk {
  return async (dispatch) => {
    if (bodies.some(usesConditions)) await dispatch(uploadPatientWork(patientId, "condition"));
    if (bodies.some(usesLatestValues)) await dispatch(uploadPatientWork(patientId, "measurement"));
  };
}
