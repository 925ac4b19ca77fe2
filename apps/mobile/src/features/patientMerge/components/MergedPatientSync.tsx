import { useEffect } from "react";
import type { RootState } from "../../../store/createStore";
import { useAppDispatch, useAppSelector } from "../../../store/hooks";
import { useListMergedPatientsQuery } from "../api";
import { applyMergedPatients } from "../mergeThunks";

const POLLING_INTERVAL_MS = 15_000;

function selectNeedsPolling({ outbox, connectivity }: RootState): boolean {
  const hasOpenDraft = Object.values(outbox.items).some(
    ({ kind, editorKeys }) => kind === "draft" && editorKeys.length > 0,
  );
  return hasOpenDraft && !connectivity.isOffline;
}

/**
 * Learns of other phones' merges at launch, on reconnecting and on each return to the foreground.
 * It polls while a draft is open, whose patient a merge or its undo can change.
 */
export function MergedPatientSync(): null {
  const dispatch = useAppDispatch();
  const needsPolling = useAppSelector(selectNeedsPolling);
  const { currentData, fulfilledTimeStamp } = useListMergedPatientsQuery(undefined, {
    pollingInterval: needsPolling ? POLLING_INTERVAL_MS : 0,
  });

  // An unchanged reply counts too: this phone's own merge may have been undone elsewhere since.
  useEffect(() => {
    if (currentData) void dispatch(applyMergedPatients(currentData));
  }, [dispatch, currentData, fulfilledTimeStamp]);

  return null;
}
