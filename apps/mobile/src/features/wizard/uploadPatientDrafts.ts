import type { DocumentBody } from "@rubrica/clinical/documents";
import { usesConditions, usesLatestValues } from "@rubrica/clinical/generalDocuments";
import { getLanguage } from "../../i18n/language";
import type { AppThunk } from "../../store/createStore";
import { selectPatientWork } from "../sync/patientWork";
import { syncItem } from "../sync/syncOutbox";
import { localizeRejection } from "../sync/uploadErrors";

/** Throws the first rejection. */
function uploadItems(ids: string[]): AppThunk {
  return async (dispatch, getState) => {
    for (const id of ids) {
      await dispatch(syncItem(id));
      const rejection = getState().outbox.items[id]?.rejection;
      if (rejection) throw localizeRejection(rejection, getLanguage());
    }
  };
}

/** Uploads the patient's unsynced edit and then each draft. */
export function uploadPatientDrafts(patientId: string, draftIds: string[]): AppThunk {
  return uploadItems([patientId, ...draftIds]);
}

/**
 * Uploads the unsynced conditions and values that `bodies` read, once the server has the patient.
 * Without them, its preview could print a condition that this phone has marked private.
 */
export function uploadLetterSources(patientId: string, bodies: DocumentBody[]): AppThunk {
  return (dispatch, getState) => {
    const items = selectPatientWork(getState(), patientId).filter(
      ({ kind }) =>
        (kind === "condition" && bodies.some(usesConditions)) ||
        (kind === "measurement" && bodies.some(usesLatestValues)),
    );
    return dispatch(uploadItems(items.map(({ id }) => id)));
  };
}
