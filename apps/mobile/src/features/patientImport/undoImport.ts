import type { ImportUndoResult } from "@rubrica/clinical/patientImport";
import { UNTRACKED } from "../../store/baseApi";
import type { AppThunk } from "../../store/createStore";
import { syncOutbox } from "../sync/syncOutbox";
import { importApi } from "./api";

/** Uploads this phone's work first, so that the server keeps the patients that it concerns. */
export function undoImport(id: string): AppThunk<Promise<ImportUndoResult>> {
  return async (dispatch) => {
    await dispatch(syncOutbox());
    return dispatch(importApi.endpoints.undoImport.initiate(id, UNTRACKED)).unwrap();
  };
}
