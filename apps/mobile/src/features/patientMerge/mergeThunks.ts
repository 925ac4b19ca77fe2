import type { SigningCredential } from "@rubrica/clinical/accounts";
import type {
  MergedPatients,
  MergePatientsRequest,
  MergeUndo,
} from "@rubrica/clinical/patientMerge";
import type { Patient } from "@rubrica/clinical/patients";
import { CACHE_TAGS } from "../../api/cacheTags";
import { baseApi, UNTRACKED } from "../../store/baseApi";
import type { AppThunk } from "../../store/createStore";
import { selectKeptPatientIds, type KeptPatientIds } from "../../store/mergedPatients";
import { cachePatient } from "../../store/patientCache";
import { updatePreferences } from "../../store/preferencesSlice";
import { evictPatients } from "../patients/forgetPatient";
import { refreshDraftPatients } from "../sync/draftPatient";
import { patientMergeApi, type MergedIds, type MergeReference } from "./api";
import { requeueRefusedWork } from "./pendingWork";

const { endpoints } = patientMergeApi;

/** The merges of `keptPatientIds` that `otherIds` lacks. */
function listMissingMerges(keptPatientIds: KeptPatientIds, otherIds: KeptPatientIds): MergedIds[] {
  return Object.entries(keptPatientIds)
    .map(([duplicateId, keptId]) => ({ duplicateId, keptId }))
    .filter(({ duplicateId, keptId }) => otherIds[duplicateId] !== keptId);
}

/** Erases the cached responses that would show one record's content under the other's id. */
function applyChanges(merges: MergedIds[], undoneMerges: MergedIds[]): AppThunk {
  return async (dispatch, getState) => {
    const keptPatientIds = { ...selectKeptPatientIds(getState()) };
    for (const { duplicateId } of undoneMerges) delete keptPatientIds[duplicateId];
    for (const { duplicateId, keptId } of merges) keptPatientIds[duplicateId] = keptId;
    dispatch(updatePreferences({ keptPatientIds }));

    for (const { keptId } of merges) dispatch(requeueRefusedWork(keptId));
    const separatedIds = undoneMerges.flatMap(({ duplicateId, keptId }) => [duplicateId, keptId]);
    await dispatch(
      evictPatients([...merges.map(({ duplicateId }) => duplicateId), ...separatedIds]),
    );
    dispatch(baseApi.util.invalidateTags([...CACHE_TAGS]));
    await dispatch(refreshDraftPatients(separatedIds));
  };
}

/** Brings this phone up to date with the merges and undos of every phone. */
export function applyMergedPatients({ items }: MergedPatients): AppThunk {
  return async (dispatch, getState) => {
    const knownIds = selectKeptPatientIds(getState());
    const latestIds = Object.fromEntries(items.map((item) => [item.duplicateId, item.keptId]));
    const merges = listMissingMerges(latestIds, knownIds);
    const undoneMerges = listMissingMerges(knownIds, latestIds);
    if (merges.length + undoneMerges.length > 0) await dispatch(applyChanges(merges, undoneMerges));
    // The list does not show a merge that was made and undone since the previous one.
    else await dispatch(refreshDraftPatients());
  };
}

/** Resolves to the kept patient. */
export function mergePatients(
  request: MergePatientsRequest & MergedIds,
): AppThunk<Promise<Patient>> {
  return async (dispatch) => {
    const kept = await dispatch(endpoints.mergePatients.initiate(request, UNTRACKED)).unwrap();
    await dispatch(applyChanges([{ keptId: kept.id, duplicateId: request.duplicateId }], []));
    dispatch(cachePatient(kept));
    return kept;
  };
}

export function undoMerge(
  reference: MergeReference,
  credential: SigningCredential,
): AppThunk<Promise<MergeUndo>> {
  return async (dispatch) => {
    const request = { ...reference, credential };
    const undo = await dispatch(endpoints.undoMerge.initiate(request, UNTRACKED)).unwrap();
    await dispatch(applyChanges([], [{ keptId: undo.kept.id, duplicateId: undo.duplicate.id }]));
    return undo;
  };
}
