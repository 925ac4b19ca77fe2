import { formatShortDate } from "@rubrica/clinical/common";
import { isDocumentEntry, type HistoryEntry } from "@rubrica/clinical/history";
import { useLanguage } from "../../../i18n/language";
import { useProfessional } from "../../../store/hooks";
import { formatTimestamp, getZonedDate } from "../../../utils/zonedTime";
import { useConflictCopyLabel } from "../../documents/hooks/useConflictCopyLabel";

/** The entry's day, with the time for a draft's copy and for a note that is not backdated. */
export function useEntryDateLabel(entry: HistoryEntry): string {
  const language = useLanguage();
  const { utcOffsetMinutes } = useProfessional();
  const getCopyLabel = useConflictCopyLabel();
  if (isDocumentEntry(entry)) return getCopyLabel(entry) ?? formatShortDate(entry.date, language);

  const writtenAt = entry.type === "note" ? entry.writtenAt : undefined;
  return writtenAt && getZonedDate(writtenAt, utcOffsetMinutes) === entry.date
    ? formatTimestamp(writtenAt, utcOffsetMinutes, language)
    : formatShortDate(entry.date, language);
}
