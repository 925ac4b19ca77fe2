import type { MedicineList } from "@rubrica/clinical/medicines";
import { useGetMedicinesQuery } from "../api";

type Medicines = {
  list: MedicineList | undefined;
  query: { error?: unknown; isFetching: boolean; refetch: () => unknown };
};

/** Shares the request that the patient's screen makes when it opens. */
export function useMedicines(patientId: string): Medicines {
  const query = useGetMedicinesQuery(patientId, { refetchOnMountOrArgChange: false });
  return { list: query.currentData, query };
}
