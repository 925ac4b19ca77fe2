import {
  listLeavingCourses,
  listSeparationChanges,
  type MedicineHistory,
} from "@rubrica/clinical/medicines";
import {
  listEditedFields,
  restoreKeptFields,
  type MergedPair,
  type MergeUndo,
} from "@rubrica/clinical/patientMerge";
import { normalizeAllergies, type Patient } from "@rubrica/clinical/patients";
import type { Tenant } from "../db/tenantScope";
import { replayMedicineHistory } from "../medicines/patientMedicines";
import { loadMedicineHistory } from "../medicines/queries";
import { listLaterEntrySides } from "./laterEntries";
import type { RowIds } from "./patientRows";
import {
  mergedRowIdsSchema,
  snapshotSchema,
  type MergeRow,
  type Snapshot,
  type UndoResult,
} from "./queries";
import { assertRestoredNotesFit, assertWithinAllergyLimit } from "./refusals";
import { splitRows } from "./returningRows";

export type UndoPlan = {
  /** As they are after the undo. */
  patients: MergedPair<Patient>;
  duplicateColumns: Snapshot["duplicateColumns"];
  returningIds: RowIds;
  result: UndoResult;
  medicineChanges: MergeUndo["medicineChanges"];
};

function filterHistory(
  history: MedicineHistory,
  isIncluded: (entry: { id: string }) => boolean,
): MedicineHistory {
  const { records, actions } = history;
  return { ...history, records: records.filter(isIncluded), actions: actions.filter(isIncluded) };
}

async function listUndoChanges(
  tenant: Tenant,
  { kept: { id: patientId }, duplicate: { deathDate } }: Snapshot,
  { documents, outside_medicines: outsideMedicines, medicine_actions: actions }: RowIds,
): Promise<MergeUndo["medicineChanges"]> {
  const returningIds = new Set([documents, outsideMedicines, actions].flat());
  const history = await loadMedicineHistory(tenant, patientId);
  const keptHistory = filterHistory(history, ({ id }) => !returningIds.has(id));
  const duplicateHistory = filterHistory({ ...history, deathDate }, ({ id }) =>
    returningIds.has(id),
  );

  const combined = await replayMedicineHistory(tenant, history);
  const kept = await replayMedicineHistory(tenant, keptHistory);
  const duplicate = await replayMedicineHistory(tenant, duplicateHistory);
  return {
    kept: [
      ...listSeparationChanges(combined, kept, tenant.language),
      ...listLeavingCourses(combined, kept, tenant.language),
    ],
    duplicate: listSeparationChanges(combined, duplicate, tenant.language),
  };
}

/** `merge` has not been undone, and `current` is the patient that holds it. Throws a 409 past a limit. */
export async function planUndo(
  tenant: Tenant,
  current: Patient,
  merge: MergeRow,
): Promise<UndoPlan> {
  const snapshot = snapshotSchema.parse(merge.snapshot);
  const split = await splitRows(tenant, current.id, mergedRowIdsSchema.parse(merge.row_ids));
  const { duplicate } = snapshot;
  const allergies = [...duplicate.allergies, ...split.returningAllergies];
  // The duplicate's too, because a phone can hold the merged record under either id.
  const revision = current.revision + 1;
  const patients = {
    kept: { ...restoreKeptFields(snapshot, current), revision },
    duplicate: { ...duplicate, ...normalizeAllergies({ ...duplicate, allergies }), revision },
  };
  for (const patient of Object.values(patients)) assertWithinAllergyLimit(patient.allergies);
  assertRestoredNotesFit(patients.kept.notes);
  return {
    patients,
    duplicateColumns: snapshot.duplicateColumns,
    returningIds: split.returningIds,
    result: {
      laterEntries: await listLaterEntrySides(tenant, split),
      laterEntryCount: split.laterEntryIds.length,
      editedFields: listEditedFields(snapshot, current),
    },
    medicineChanges: await listUndoChanges(tenant, snapshot, split.returningIds),
  };
}
