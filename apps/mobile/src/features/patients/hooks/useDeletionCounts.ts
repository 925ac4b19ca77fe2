import type { DeletionCounts } from "@rubrica/clinical/patients";
import { isNotFoundError } from "../../../api/errors";
import type { LoadQuery } from "../../../components/feedback/LoadStateCard";
import type { RootState } from "../../../store/createStore";
import { useAppSelector } from "../../../store/hooks";
import type { OutboxKind } from "../../../store/outboxItems";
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

type DeletionCountsResult = {
  counts?: DeletionCounts;
  query: LoadQuery;
};

function countUnsyncedRecords(state: RootState, patientId: string, kind: OutboxKind): number {
  return selectPatientWork(state, patientId).filter(
    (item) => item.kind === kind && item.baseRevision === null,
  ).length;
}

/** What the server stores for the patient, plus what only this phone does. */
export function useDeletionCounts(patientId: string): DeletionCountsResult {
  const isLocalOnly = useAppSelector((state) => selectIsLocalOnly(state, patientId));
  const localDraftCount = useAppSelector((state) =>
    countUnsyncedRecords(state, patientId, "draft"),
  );
  const localNoteCount = useAppSelector(
    (state) =>
      countUnsyncedRecords(state, patientId, "note") +
      countUnsyncedRecords(state, patientId, "visit"),
  );
  const localMarkCount = useAppSelector((state) =>
    countUnsyncedRecords(state, patientId, "toothMark"),
  );
  const localConditionCount = useAppSelector((state) =>
    countUnsyncedRecords(state, patientId, "condition"),
  );
  const localMeasurementCount = useAppSelector((state) =>
    countUnsyncedRecords(state, patientId, "measurement"),
  );
  const query = useGetDeletionCountsQuery(patientId, { skip: isLocalOnly });

  // The server has no patient that it refused, or that another phone deleted.
  const isNotStored = isLocalOnly || isNotFoundError(query.error);
  const storedCounts = isNotStored ? NO_RECORDS : query.currentData;
  const counts = storedCounts && {
    ...storedCounts,
    draftCount: storedCounts.draftCount + localDraftCount,
    noteCount: storedCounts.noteCount + localNoteCount,
    conditionCount: storedCounts.conditionCount + localConditionCount,
    measurementCount: storedCounts.measurementCount + localMeasurementCount,
    toothMarkCount: storedCounts.toothMarkCount + localMarkCount,
  };
  return { counts, query };
}
