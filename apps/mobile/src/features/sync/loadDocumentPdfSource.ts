import type { PdfSource } from "@rubrica/clinical/printouts";
import { UNTRACKED } from "../../store/baseApi";
import type { AppThunk } from "../../store/createStore";
import { syncEndpoints } from "./api";

export function loadDocumentPdfSource(documentId: string): AppThunk<Promise<PdfSource>> {
  return (dispatch) =>
    dispatch(syncEndpoints.loadDocumentPdfSource.initiate(documentId, UNTRACKED)).unwrap();
}
