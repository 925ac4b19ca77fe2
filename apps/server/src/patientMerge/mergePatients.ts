import { randomUUID } from "node:crypto";
import { MAX_PROSE_LENGTH } from "@rubrica/clinical/common";
import {
  combinePatientFields,
  listIdentityConflicts,
  type MergePatientsRequest,
} from "@rubrica/clinical/patientMerge";
import { foldPatientNames, type Patient } from "@rubrica/clinical/patients";
import { createConflictError, createValidationError } from "../common/errors";
import { updateCondition } from "../conditions/saveCondition";
import { findKeptPatientId } from "../db/mergedPatients";
import type { Tenant } from "../db/tenantScope";
import { getPatient, lockPatientList } from "../patients/queries";
import { revokeOutdatedLinks } from "../patients/savePatient";
import { assertMergeable, compareRecords, type Comparison } from "./comparison";
import { findDeathEntry } from "./deathEntries";
import { getPatientPair, lockPatients } from "./patientPair";
import { listRowIds, moveRows, refreshDerivedRows } from "./patientRows";
import { deleteDuplicate, getDuplicateColumns, writeKeptPatient } from "./patientWrites";
import { getLatestMergeIndex, type MergedRowIds, type Snapshot } from "./queries";
import { MERGE_MESSAGES } from "./refusals";

function assertReviewed(
  { patients, fingerprint }: Comparison,
  request: MergePatientsRequest,
): void {
  if (request.fingerprint !== undefined && request.fingerprint !== fingerprint) {
    throw createConflictError("stale_preview", MERGE_MESSAGES.stalePreview);
  }
  if (listIdentityConflicts(patients).length > 0 && !request.isSamePersonConfirmed) {
    throw createConflictError("identity_differs", MERGE_MESSAGES.identityDiffers);
  }
}

async function buildSnapshot(
  tenant: Tenant,
  { patients }: Comparison,
  { choices }: MergePatientsRequest,
): Promise<Snapshot> {
  const fields = combinePatientFields(patients, choices);
  if (fields.notes && fields.notes.length > MAX_PROSE_LENGTH) {
    throw createValidationError({ "choices.notes": MERGE_MESSAGES.notesTooLong });
  }
  // Above both, so that an edit that a phone based on either record is stale.
  const revision = Math.max(patients.kept.revision, patients.duplicate.revision) + 1;
  return {
    ...patients,
    merged: { ...patients.kept, ...fields, revision },
    duplicateColumns: await getDuplicateColumns(tenant, patients.duplicate.id),
    duplicateDeathEntry: await findDeathEntry(tenant, patients.duplicate.id),
  };
}

async function listMergedRowIds(
  tenant: Tenant,
  { kept, duplicate, duplicateDeathEntry }: Snapshot,
): Promise<MergedRowIds> {
  const drafts = await tenant.db
    .selectFrom("documents")
    .select("id")
    .where("professional_id", "=", tenant.professionalId)
    .where("patient_id", "in", [kept.id, duplicate.id])
    .where("status", "=", "draft")
    .execute();
  const duplicateIds = await listRowIds(tenant, duplicate.id);
  const eventIds = duplicateIds.history_events?.filter((id) => id !== duplicateDeathEntry?.id);
  return {
    kept: await listRowIds(tenant, kept.id),
    duplicate: { ...duplicateIds, history_events: eventIds },
    draftIds: drafts.map(({ id }) => id),
  };
}

async function insertTombstone(
  tenant: Tenant,
  snapshot: Snapshot,
  rowIds: MergedRowIds,
): Promise<void> {
  const { kept, duplicate } = snapshot;
  await tenant.db
    .insertInto("patient_merges")
    .values({
      professional_id: tenant.professionalId,
      id: randomUUID(),
      patient_id: kept.id,
      duplicate_id: duplicate.id,
      merge_index: (await getLatestMergeIndex(tenant, [kept.id, duplicate.id])) + 1,
      kept_folded_name: foldPatientNames(kept),
      kept_birth_date: kept.birthDate,
      duplicate_folded_name: foldPatientNames(duplicate),
      duplicate_birth_date: duplicate.birthDate,
      snapshot: JSON.stringify(snapshot),
      row_ids: JSON.stringify(rowIds),
      merged_at: tenant.now,
    })
    .execute();
}

/** Returns the kept patient, also for a retry. The caller verifies the signing credential first. */
export async function mergePatients(
  tenant: Tenant,
  keptId: string,
  request: MergePatientsRequest,
): Promise<Patient> {
  const { duplicateId } = request;
  // An import matches rows to patients before it locks them.
  await lockPatientList(tenant, "shared");
  await lockPatients(tenant, [keptId, duplicateId]);
  if ((await findKeptPatientId(tenant, duplicateId)) === keptId) return getPatient(tenant, keptId);

  const patients = await getPatientPair(tenant, { kept: keptId, duplicate: duplicateId });
  const comparison = await compareRecords(tenant, patients);
  await assertMergeable(tenant, comparison);
  assertReviewed(comparison, request);
  const snapshot = await buildSnapshot(tenant, comparison, request);

  // An ordinary edit of its own record, so an undo leaves the condition private.
  for (const { id, patientId, revision } of comparison.conditionsToMakePrivate) {
    await updateCondition(tenant, patientId, id, { revision, isPrivate: true });
  }

  const rowIds = await listMergedRowIds(tenant, snapshot);
  await insertTombstone(tenant, snapshot, rowIds);
  await moveRows(tenant, rowIds.duplicate, { fromId: duplicateId, toId: keptId });
  await deleteDuplicate(tenant, duplicateId);

  const merged = await writeKeptPatient(tenant, snapshot.merged);
  await revokeOutdatedLinks(tenant, patients.kept, merged);
  await revokeOutdatedLinks(tenant, patients.duplicate, merged);
  await refreshDerivedRows(tenant, keptId);
  return merged;
}
