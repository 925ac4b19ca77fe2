import { IMPORT_UNDO_DAYS, type ImportUndoResult } from "@rubrica/clinical/patientImport";
import { sql } from "kysely";
import { createConflictError, createNotFoundError } from "../common/errors";
import type { Tenant } from "../db/tenantScope";
import { recordDeletionsInSessions } from "../patients/deletePatient";
import { lockPatientList } from "../patients/queries";
import { splitIntoBatches } from "./batches";
import { findImportRow, getUndoCutoff, listUntouchedIds } from "./queries";

const EXPIRED_MESSAGE = {
  en: `An import can be undone for ${IMPORT_UNDO_DAYS} days.`,
  "pt-BR": `Uma importação pode ser desfeita por ${IMPORT_UNDO_DAYS} dias.`,
};

/** Locks as `lockPatientForDeletion` does, and returns how many of `ids` are still stored. */
async function lockPatientsForDeletion(tenant: Tenant, ids: string[]): Promise<number> {
  let storedCount = 0;
  for (const batch of splitIntoBatches(ids.toSorted())) {
    const rows = await tenant.db
      .selectFrom("patients")
      .select("id")
      .where("professional_id", "=", tenant.professionalId)
      .where(sql<boolean>`id = any(${batch})`)
      .orderBy("id")
      .forUpdate()
      .execute();
    storedCount += rows.length;
  }
  return storedCount;
}

async function deletePatients(tenant: Tenant, ids: string[]): Promise<void> {
  for (const batch of splitIntoBatches(ids)) {
    await tenant.db
      .deleteFrom("patients")
      .where("professional_id", "=", tenant.professionalId)
      .where(sql<boolean>`id = any(${batch})`)
      .execute();
  }
  await recordDeletionsInSessions(tenant, ids);
}

/** Deletes the import's patients whose records are as it left them. A retry changes nothing. */
export async function undoImport(tenant: Tenant, id: string): Promise<ImportUndoResult> {
  await lockPatientList(tenant, "exclusive");
  const row = await findImportRow(tenant, { id });
  if (!row) throw createNotFoundError("patientImport");
  if (row.undone_at) return { removedCount: row.removed_count, keptCount: row.kept_count };
  if (row.created_at < getUndoCutoff(tenant)) {
    throw createConflictError("import_expired", EXPIRED_MESSAGE);
  }

  // Under these locks, no entry can arrive between the check and the deletion.
  const storedCount = await lockPatientsForDeletion(tenant, row.patient_ids);
  const untouchedIds = await listUntouchedIds(tenant, id);
  await deletePatients(tenant, untouchedIds);

  const result = {
    removedCount: untouchedIds.length,
    keptCount: storedCount - untouchedIds.length,
  };
  await tenant.db
    .updateTable("patient_imports")
    .set({
      undone_at: tenant.now,
      removed_count: result.removedCount,
      kept_count: result.keptCount,
    })
    .where("professional_id", "=", tenant.professionalId)
    .where("id", "=", id)
    .execute();
  return result;
}
