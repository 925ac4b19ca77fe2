import type { ClinicalDocument } from "@rubrica/clinical/documents";
import { t } from "i18next";
import { showToast } from "../../components/feedback/Toast";
import { UNTRACKED } from "../../store/baseApi";
import type { AppThunk } from "../../store/createStore";
import { putItem } from "../../store/outboxSlice";
import { syncEndpoints } from "./api";

/**
 * Gives a draft's item the patient of the server's copy, which a merge or its undo can change.
 * Otherwise the editor would show one patient while the server signs for another.
 */
export function updateDraftPatient(document: ClinicalDocument): AppThunk<void> {
  return (dispatch, getState) => {
    const { id, patientId, patientName } = document;
    const item = getState().outbox.items[id];
    if (item?.kind !== "draft" || item.content.patientId === patientId) return;
    dispatch(putItem({ ...item, content: { ...item.content, patientId, patientName } }));
    if (item.editorKeys.length > 0)
      showToast(t("notices.draftMoved", { ns: "sync", name: patientName }));
  };
}

/** Reloads the patient of an uploaded draft. A failed request leaves the item as it is. */
export function refreshDraftPatient(id: string): AppThunk {
  return async (dispatch) => {
    const { data } = await dispatch(syncEndpoints.reloadDraft.initiate(id, UNTRACKED));
    if (data) dispatch(updateDraftPatient(data));
  };
}

/** Reloads the patient of each uploaded draft that is open in an editor, or names one of `patientIds`. */
export function refreshDraftPatients(patientIds: string[] = []): AppThunk {
  return async (dispatch, getState) => {
    const drafts = Object.values(getState().outbox.items).filter(
      (item) =>
        item.kind === "draft" &&
        item.baseRevision !== null &&
        (item.editorKeys.length > 0 || patientIds.includes(item.content.patientId)),
    );
    for (const { id } of drafts) await dispatch(refreshDraftPatient(id));
  };
}
