import type { MergedPair, MergeUndo } from "@rubrica/clinical/patientMerge";
import { getDisplayName, getTaxIdKey, type Patient } from "@rubrica/clinical/patients";
import { createConflictError } from "../common/errors";
import type { Tenant } from "../db/tenantScope";
import { revokeMixedMessages } from "../delivery/queries";
import {
  findPatientByTaxIdKey,
  getPatient,
  lockPatientForDeletion,
  lockPatientList,
} from "../patients/queries";
import { lockTaxId, revokeOutdatedLinks } from "../patients/savePatient";
import { restoreDeathEntry } from "./deathEntries";
import { describeLaterEntries } from "./laterEntries";
import { moveRows, refreshDerivedRows } from "./patientRows";
import { insertDuplicate, writeKeptPatient } from "./patientWrites";
import {
  getLatestMergeIndex,
  getMergeRow,
  snapshotSchema,
  undoResultSchema,
  type MergeRow,
  type UndoResult,
} from "./queries";
import { findRefusal, MERGE_MESSAGES } from "./refusals";
import { planUndo, type UndoPlan } from "./undoPlan";

type MergeKey = { id: string; mergeId: string };

async function assertTaxIdIsFree(tenant: Tenant, keptId: string, patient: Patient): Promise<void> {
  const taxIdKey = getTaxIdKey(patient.taxId);
  const holder = taxIdKey && (await findPatientByTaxIdKey(tenant, taxIdKey));
  if (!holder || holder.id === keptId) return;
  const [holderName, name] = [holder, patient].map(getDisplayName);
  throw createConflictError("duplicate_tax_id", {
    en: `${holderName} now has the tax ID that ${name} had. Remove it from that record first.`,
    "pt-BR": `${holderName} agora tem o CPF que era de ${name}. Remova-o desse cadastro primeiro.`,
  });
}

async function assertUndoable(
  tenant: Tenant,
  merge: MergeRow,
  patients: MergedPair<Patient>,
): Promise<void> {
  for (const patient of [patients.kept, patients.duplicate]) {
    await assertTaxIdIsFree(tenant, merge.patient_id, patient);
  }
  const { birthDate, deathDate } = patients.kept;
  if (deathDate && deathDate < birthDate) {
    throw createConflictError("death_before_birth", MERGE_MESSAGES.deathBeforeBirth);
  }
}

/** A later merge built on the fields and rows that this one left. */
async function assertLatestMerge(tenant: Tenant, merge: MergeRow): Promise<void> {
  if (merge.merge_index < (await getLatestMergeIndex(tenant, [merge.patient_id]))) {
    throw createConflictError("later_merge", MERGE_MESSAGES.laterMerge);
  }
}

async function describeUndo(
  tenant: Tenant,
  { patients, result, medicineChanges }: Pick<UndoPlan, "patients" | "result" | "medicineChanges">,
): Promise<MergeUndo> {
  const laterEntries = await describeLaterEntries(tenant, result.laterEntries);
  return { ...patients, ...result, laterEntries, medicineChanges, refusal: null };
}

async function describeEarlierUndo(
  tenant: Tenant,
  kept: Patient,
  merge: MergeRow,
): Promise<MergeUndo> {
  return describeUndo(tenant, {
    patients: { kept, duplicate: await getPatient(tenant, merge.duplicate_id) },
    result: undoResultSchema.parse(merge.undo_result),
    medicineChanges: { kept: [], duplicate: [] },
  });
}

/** For a merge that has been undone, it describes that undo. */
export async function previewUndo(tenant: Tenant, { id, mergeId }: MergeKey): Promise<MergeUndo> {
  const current = await getPatient(tenant, id);
  const merge = await getMergeRow(tenant, id, mergeId);
  if (merge.undone_at) return describeEarlierUndo(tenant, current, merge);

  await assertLatestMerge(tenant, merge);
  const plan = await planUndo(tenant, current, merge);
  const refusal = await findRefusal(tenant, () => assertUndoable(tenant, merge, plan.patients));
  return { ...(await describeUndo(tenant, plan)), refusal };
}

async function markUndone(tenant: Tenant, mergeId: string, result: UndoResult): Promise<void> {
  await tenant.db
    .updateTable("patient_merges")
    .set({
      undone_at: tenant.now,
      undo_result: JSON.stringify(result),
      kept_folded_name: null,
      kept_birth_date: null,
      duplicate_folded_name: null,
      duplicate_birth_date: null,
      snapshot: null,
      row_ids: null,
    })
    .where("professional_id", "=", tenant.professionalId)
    .where("id", "=", mergeId)
    .execute();
}

/** A retry changes nothing. The caller verifies the signing credential first. */
export async function undoMerge(tenant: Tenant, { id, mergeId }: MergeKey): Promise<MergeUndo> {
  await lockPatientList(tenant, "shared");
  const current = await lockPatientForDeletion(tenant, id);
  const merge = await getMergeRow(tenant, id, mergeId);
  if (merge.undone_at) return describeEarlierUndo(tenant, current, merge);

  await assertLatestMerge(tenant, merge);
  const plan = await planUndo(tenant, current, merge);
  for (const { taxId } of Object.values(plan.patients)) await lockTaxId(tenant, taxId);
  await assertUndoable(tenant, merge, plan.patients);

  // The kept record first, because it may hold the duplicate's tax ID.
  const kept = await writeKeptPatient(tenant, plan.patients.kept);
  const duplicate = await insertDuplicate(tenant, plan.patients.duplicate, plan.duplicateColumns);
  await moveRows(tenant, plan.returningIds, { fromId: id, toId: duplicate.id });
  await markUndone(tenant, mergeId, plan.result);

  const { duplicateDeathEntry } = snapshotSchema.parse(merge.snapshot);
  await restoreDeathEntry(tenant, duplicate, duplicateDeathEntry);
  await revokeMixedMessages(tenant, [kept.id, duplicate.id]);
  for (const patient of [kept, duplicate]) {
    await revokeOutdatedLinks(tenant, current, patient);
    await refreshDerivedRows(tenant, patient.id);
  }
  return describeUndo(tenant, { ...plan, patients: { kept, duplicate } });
}
