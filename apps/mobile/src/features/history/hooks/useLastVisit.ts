import { findLastVisit, type HistoryEntry, type NoteHistoryEntry } from "@rubrica/clinical/history";
import { useHistoryQueryState } from "../../../store/historyQuery";
import { mergeDatedRows } from "../../../utils/mergeRows";
import { useRowChanges } from "../../sync/hooks/useRowChanges";

/** From the loaded history and this phone's later changes. It makes no request. */
export function useLastVisit(patientId: string): NoteHistoryEntry | undefined {
  const firstPage = useHistoryQueryState({ patientId }).currentData?.pages[0];
  const changes = useRowChanges(firstPage?.loadedAt, patientId);
  const storedVisit = firstPage?.overview?.lastVisit;
  // An overview that an earlier release cached has no `lastVisit`.
  const storedEntries = storedVisit ? [storedVisit] : (firstPage?.items ?? []);
  return findLastVisit(mergeDatedRows<HistoryEntry>(storedEntries, changes));
}
