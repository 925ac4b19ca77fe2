import type { DocumentHistoryEntry } from "@rubrica/clinical/history";
import { useHistoryQueryState } from "../../../store/historyQuery";
import { mergeDatedRows } from "../../../utils/mergeRows";
import { useRowChanges } from "../../sync/hooks/useRowChanges";
import { isDocumentChange } from "../../sync/rowChanges";

/** Newest first, from the loaded history and this phone's later changes. It makes no request. */
export function useWaitingDrafts(patientId: string): DocumentHistoryEntry[] {
  const firstPage = useHistoryQueryState({ patientId }).currentData?.pages[0];
  const changes = useRowChanges(firstPage?.loadedAt, patientId).filter(isDocumentChange);
  const documents = mergeDatedRows<DocumentHistoryEntry>(
    firstPage?.overview?.drafts ?? [],
    changes,
  );
  // The changes include what this phone has just issued.
  return documents.filter(({ status }) => status === "draft");
}
