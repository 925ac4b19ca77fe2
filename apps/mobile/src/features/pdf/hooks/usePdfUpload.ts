import { useEffect } from "react";
import { useAppDispatch } from "../../../store/hooks";
import { uploadDocumentPdfs } from "../documentPdfThunks";

/** Uploads the PDFs of `documentIds` in the background. The upload outlives the screen. */
export function usePdfUpload(documentIds: string[]): void {
  const dispatch = useAppDispatch();
  // A string dependency compares by value, so a new array of the same ids starts no upload.
  const joinedIds = documentIds.join(",");
  useEffect(() => {
    if (joinedIds) void dispatch(uploadDocumentPdfs(joinedIds.split(",")));
  }, [dispatch, joinedIds]);
}
