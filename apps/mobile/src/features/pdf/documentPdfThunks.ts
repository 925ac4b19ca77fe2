import type { PdfSource } from "@rubrica/clinical/printouts";
import type { AppThunk } from "../../store/createStore";
import { UNTRACKED } from "../sync/api";
import { pdfEndpoints } from "./api";

export function loadDocumentPdfSource(documentId: string): AppThunk<Promise<PdfSource>> {
  return (dispatch) =>
    dispatch(pdfEndpoints.loadDocumentPdfSource.initiate(documentId, UNTRACKED)).unwrap();
}
