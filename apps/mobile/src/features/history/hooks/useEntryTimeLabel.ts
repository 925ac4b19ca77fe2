import { isDocumentEntry, type HistoryEntry } from "@rubrica/clinical/history";
import { useProfessional } from "../../../store/hooks";
import { getZonedDateTime } from "../../../utils/zonedTime";
import { useConflictCopyLabel } from "../../documents/hooks/useConflictCopyLabel";

/** When a draft's copy was made, or the time of a note that is not backdated. */
export function useEntryTimeLabel(entry: HistoryEntry): string | undefined {
  const { utcOffsetMinutes } = useProfessional();
  const getCopyLabel = useConflictCopyLabel();
  if (isDocumentEntry(entry)) return getCopyLabel(entry);
  if (entry.type !== "note" || !entry.writtenAt) return undefined;

  const [date, time] = getZonedDateTime(entry.writtenAt, utcOffsetMinutes).split("T");
  return date === entry.date ? time : undefined;
}
