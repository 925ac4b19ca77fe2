import { useMemo } from "react";
import { shallowEqual } from "react-redux";
import { useAppSelector, useIsOffline, useProfessional } from "../../../store/hooks";
import {
  listRowChanges,
  selectClosedEntries,
  selectWritesSince,
  type ListRowChange,
} from "../rowChanges";

/**
 * What this phone changed since a list was requested, for one patient or all of them. `loadedAt`
 * is undefined while the list has no data.
 */
export function useRowChanges(loadedAt: number | undefined, patientId?: string): ListRowChange[] {
  const { utcOffsetMinutes } = useProfessional();
  // Online, a list without data is about to load, and would only flash rows that may be outdated.
  const emptyListTime = useIsOffline() ? 0 : Infinity;
  const writes = useAppSelector(
    (state) => selectWritesSince(state, loadedAt ?? emptyListTime),
    shallowEqual,
  );
  const entries = useAppSelector(selectClosedEntries, shallowEqual);
  return useMemo(
    () =>
      listRowChanges(writes, entries, utcOffsetMinutes).filter(
        (change) => !patientId || change.patientId === patientId,
      ),
    [writes, entries, utcOffsetMinutes, patientId],
  );
}
