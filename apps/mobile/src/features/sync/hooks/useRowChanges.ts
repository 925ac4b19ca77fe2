import { shallowEqual } from "react-redux";
import { useLanguage } from "../../../i18n/language";
import { useAppSelector, useIsOffline, useProfessional } from "../../../store/hooks";
import { selectKeptPatientIds } from "../../../store/mergedPatients";
import { selectClosedItems } from "../../../store/outboxSelectors";
import { listRowChanges, selectWritesSince, type RecordRowChange } from "../rowChanges";

/**
 * What this phone changed since a list was requested, for one patient or all of them. `loadedAt`
 * is undefined while the list has no data.
 */
export function useRowChanges(loadedAt: number | undefined, patientId?: string): RecordRowChange[] {
  const language = useLanguage();
  const { utcOffsetMinutes } = useProfessional();
  // Online, a list without data is about to load, and would only flash rows that may be outdated.
  const emptyListTime = useIsOffline() ? 0 : Infinity;
  const writes = useAppSelector(
    (state) => selectWritesSince(state, loadedAt ?? emptyListTime),
    shallowEqual,
  );
  const items = useAppSelector(selectClosedItems, shallowEqual);
  const keptPatientIds = useAppSelector(selectKeptPatientIds);
  const changes = listRowChanges(writes, items, utcOffsetMinutes, language);
  if (!patientId) return changes;
  // A form that was open during a merge still names the duplicate.
  const currentId = keptPatientIds[patientId] ?? patientId;
  return changes.filter(
    (change) => (keptPatientIds[change.patientId] ?? change.patientId) === currentId,
  );
}
