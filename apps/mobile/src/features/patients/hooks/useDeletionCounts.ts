import type { DeletionCounts } from "@rubrica/clinical/patients";
import { shallowEqual } from "react-redux";
import { isNotFoundError } from "../../../api/errors";
import type { LoadQuery } from "../../../components/feedback/LoadStateCard";
import { useAppSelector } from "../../../store/hooks";
import type { OutboxItem, OutboxKind } from "../../../store/outboxItems";
import { selectPatientWork } from "../../sync/patientWork";
import { useGetDeletionCountsQuery } from "../api";
import { selectIsLocalOnly } from "../deletePatient";

const NO_RECORDS: DeletionCounts = {
  draftCount: 0,
  noteCount: 0,
  conditionCount: 0,
  measurementCount: 0,
  medicineCount: 0,
  fileCount: 0,
  toothMarkCount: 0,
};

/** Null for a kind that adds no record, or that needs an issued document, which blocks deletion. */
const COUNT_NAMES: Record<OutboxKind, keyof DeletionCounts | null> = {
  amendment: null,
  condition: "conditionCount",
  conflictNotice: null,
  draft: "draftCount",
  measurement: "measurementCount",
  note: "noteCount",
  patient: null,
  pdf: null,
  planMark: null,
  planTick: null,
  toothMark: "toothMarkCount",
  visit: "noteCount",
};

type DeletionCountsResult = {
  counts?: DeletionCounts;
  query: LoadQuery;
};

function addUnsyncedRecords(storedCounts: DeletionCounts, work: OutboxItem[]): DeletionCounts {
  const counts = { ...storedCounts };
  for (const { kind, baseRevision } of work) {
    const countName = COUNT_NAMES[kind];
    if (countName && baseRevision === null) counts[countName] += 1;
  }
  return counts;
}

/** What the server stores for the patient, plus what only this phone does. */
export function useDeletionCounts(patientId: string): DeletionCountsResult {
  const isLocalOnly = useAppSelector((state) => selectIsLocalOnly(state, patientId));
  const work = useAppSelector((state) => selectPatientWork(state, patientId), shallowEqual);
  const query = useGetDeletionCountsQuery(patientId, { skip: isLocalOnly });

  // The server has no patient that it refused, or that another phone deleted.
  const isNotStored = isLocalOnly || isNotFoundError(query.error);
  const storedCounts = isNotStored ? NO_RECORDS : query.currentData;
  return { counts: storedCounts && addUnsyncedRecords(storedCounts, work), query };
}
