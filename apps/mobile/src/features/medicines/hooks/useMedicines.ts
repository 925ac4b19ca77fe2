import { isTruncatedList, type MedicineList } from "@rubrica/clinical/medicines";
import { useIsLocalOnlyPatient } from "../../../store/outboxHooks";
import { useGetCompleteMedicinesQuery, useGetMedicinesQuery } from "../api";

type Medicines = {
  list: MedicineList | undefined;
  query: { requestId?: string; error?: unknown; isFetching: boolean; refetch: () => unknown };
};

/** Shares the request that the patient's screen makes when it opens. */
export function useMedicines(patientId: string): Medicines {
  const skip = useIsLocalOnlyPatient(patientId);
  const query = useGetMedicinesQuery(patientId, { skip, refetchOnMountOrArgChange: false });
  return { list: query.currentData, query };
}

/** For a letter, whose dates need every course. Only a truncated list costs a second request. */
export function useCompleteMedicines(patientId: string): Medicines {
  const medicines = useMedicines(patientId);
  const isTruncated = medicines.list !== undefined && isTruncatedList(medicines.list);
  const query = useGetCompleteMedicinesQuery(patientId, { skip: !isTruncated });
  return isTruncated ? { list: query.currentData, query } : medicines;
}
