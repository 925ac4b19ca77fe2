import { findLastVisit, type HistoryEntry, type NoteHistoryEntry } from "@rubrica/clinical/history";
import { useHistoryQueryState } from "../../../store/historyQuery";
import { mergeDatedRows } from "../../../utils/mergeRows";
import { useRowChanges } from "../../sync/hooks/useRowChanges";

/** From the loaded history and this phone's later changes. It makes no request. */
export function useLastVisit(patientId: string): NoteHistoryEntry | undefined {
  const firstPage = useHistoryQueryState({ patientId }).currentData?.pages[0];
  const changes = useRowChanges(firstPage?.loadedAt, patientId);
  const storedVisit = firstPage?.overview?.lastVisit;
  // The page has the visit before `storedVisit`, which an undone tick can withdraw offline.
  const pageEntries = firstPage?.items ?? [];
  const isOnLaterPage = storedVisit && !pageEntries.some(({ id }) => id === storedVisit.id);
  const storedEntries = isOnLaterPage ? [...pageEntries, storedVisit] : pageEntries;
  return findLastVisit(mergeDatedRows<HistoryEntry>(storedEntries, changes));
}
