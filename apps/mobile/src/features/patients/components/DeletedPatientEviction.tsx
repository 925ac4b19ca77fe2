import { useEffect } from "react";
import { useAppDispatch } from "../../../store/hooks";
import { useListDeletedPatientsQuery } from "../api";
import { evictDeletedPatients } from "../forgetPatient";

/** Erases deleted patients from this phone at launch, on reconnecting and on each return to the foreground. */
export function DeletedPatientEviction(): null {
  const dispatch = useAppDispatch();
  const deletedIds = useListDeletedPatientsQuery().currentData?.ids;

  useEffect(() => {
    if (deletedIds) void dispatch(evictDeletedPatients(deletedIds));
  }, [dispatch, deletedIds]);

  return null;
}
