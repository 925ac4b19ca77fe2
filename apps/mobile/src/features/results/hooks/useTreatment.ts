import { deriveMedicines, isTruncatedList, type MedicineList } from "@rubrica/clinical/medicines";
import { useToday } from "../../../store/hooks";
import { useIsLocalOnlyPatient } from "../../../store/outboxHooks";
import { useCompleteMedicines, useMedicines } from "../../medicines/hooks/useMedicines";

export type Treatment = {
  /** Empty while `status` is "notLoaded". */
  list: MedicineList;
  status: "complete" | "truncated" | "notLoaded";
};

/** Every course that the phone can get. Offline, a very long history lacks its oldest ones. */
export function useTreatment(patientId: string): Treatment {
  const today = useToday();
  const isLocalOnly = useIsLocalOnlyPatient(patientId);
  const recentList = useMedicines(patientId).list;
  const list = useCompleteMedicines(patientId).list ?? recentList;
  if (!list) {
    const emptyList = deriveMedicines({ records: [], actions: [] }, { today });
    return { list: emptyList, status: isLocalOnly ? "complete" : "notLoaded" };
  }

  return {
    // A list that was cached on an earlier day would end the axis before today's values.
    list: list.today < today ? { ...list, today } : list,
    status: isTruncatedList(list) ? "truncated" : "complete",
  };
}
