import { useEffect } from "react";
import { useAppDispatch } from "../../../store/hooks";
import { useListMergedPatientsQuery } from "../api";
import { applyMergedPatients } from "../mergeThunks";

/** Learns of other phones' merges at launch, on reconnecting and on each return to the foreground. */
export function MergedPatientSync(): null {
  const dispatch = useAppDispatch();
  const { currentData, fulfilledTimeStamp } = useListMergedPatientsQuery();

  // An unchanged reply counts too: this phone's own merge may have been undone elsewhere since.
  useEffect(() => {
    if (currentData) void dispatch(applyMergedPatients(currentData));
  }, [dispatch, currentData, fulfilledTimeStamp]);

  return null;
}
