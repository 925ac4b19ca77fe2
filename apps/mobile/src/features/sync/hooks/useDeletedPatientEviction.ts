import { useEffect } from "react";
import { useAppDispatch } from "../../../store/hooks";
import { useListDeletedPatientsQuery } from "../../patients/api";
import { evictDeletedPatients } from "../forgetPatient";

/** Runs at launch, on reconnecting and on each return to the foreground. */
export function useDeletedPatientEviction(): void {
  const dispatch = useAppDispatch();
  const deletedIds = useListDeletedPatientsQuery().currentData?.ids;

  useEffect(() => {
    if (deletedIds) void dispatch(evictDeletedPatients(deletedIds));
  }, [dispatch, deletedIds]);
}
