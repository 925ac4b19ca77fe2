import { erasesMoreThanDrafts, type DeletionCounts } from "@rubrica/clinical/patients";
import { sql, type RawBuilder } from "kysely";
import { getProfessionalRow } from "../account/professionals";
import { ApiError, createConflictError, createNotFoundError } from "../common/errors";
import type { Tenant } from "../db/tenantScope";
import { lockPatientForDeletion } from "./queries";

/** Above the 20,000 patients that undoing one import can delete. */
const MAX_DELETED_ID_COUNT = 21_000;

const PIN_MESSAGES = {
  notesOrMedicines: {
    en: "This patient has notes or medicines. Enter your PIN to delete them.",
    "pt-BR": "Este paciente tem anotações ou medicamentos. Digite seu PIN para excluí-lo.",
  },
  otherEntries: {
    en: "This patient has entries in their history. Enter your PIN to delete them.",
    "pt-BR": "Este paciente tem registros no histórico. Digite seu PIN para excluí-lo.",
  },
};

export function countErasedRecords(tenant: Tenant, id: string): Promise<DeletionCounts> {
  function countRows(tableName: string, condition: RawBuilder<unknown>): RawBuilder<number> {
    return sql`(
      SELECT count(*)::integer FROM ${sql.table(tableName)}
      WHERE professional_id = ${tenant.professionalId} AND patient_id = ${id} AND ${condition})`;
  }

  return tenant.db
    .selectFrom("patients")
    .select([
      countRows("documents", sql`issued_at IS NULL`).as("draftCount"),
      countRows("history_events", sql`type = 'note'`).as("noteCount"),
      countRows("conditions", sql`removed_at IS NULL`).as("conditionCount"),
      countRows("history_events", sql`type = 'measurement'`).as("measurementCount"),
      countRows("outside_medicines", sql`removed_at IS NULL`).as("medicineCount"),
      countRows("attachments", sql`withdrawn_at IS NULL`).as("fileCount"),
      countRows("history_events", sql`type = 'tooth'`).as("toothMarkCount"),
    ])
    .where("professional_id", "=", tenant.professionalId)
    .where("id", "=", id)
    .executeTakeFirstOrThrow(() => createNotFoundError("patient"));
}

async function assertNoPinRequired(tenant: Tenant, id: string): Promise<void> {
  const { pin_hash: pinHash } = await getProfessionalRow(tenant);
  if (!pinHash) return;
  const counts = await countErasedRecords(tenant, id);
  if (!erasesMoreThanDrafts(counts)) return;

  const hasNotesOrMedicines = counts.noteCount + counts.medicineCount > 0;
  const message = hasNotesOrMedicines ? PIN_MESSAGES.notesOrMedicines : PIN_MESSAGES.otherEntries;
  throw new ApiError(403, { code: "pin_required", message, fields: { pin: message } });
}

export async function recordDeletionsInSessions(
  { db, professionalId }: Tenant,
  ids: string[],
): Promise<void> {
  await db
    .updateTable("sessions")
    .set({
      deleted_patient_ids: sql`(${ids}::uuid[] || deleted_patient_ids)[1:${MAX_DELETED_ID_COUNT}]`,
    })
    .where("professional_id", "=", professionalId)
    .execute();
}

/** Deletes the patient with their drafts and history events. Throws a 409 once any document is issued. */
export async function deletePatient(
  tenant: Tenant,
  id: string,
  { isPinConfirmed }: { isPinConfirmed: boolean },
): Promise<void> {
  const { db, professionalId } = tenant;
  // Issuing locks the patient too, so no document can be issued between the check and the deletion.
  await lockPatientForDeletion(tenant, id);

  const issuedDocument = await db
    .selectFrom("documents")
    .select("id")
    .where("professional_id", "=", professionalId)
    .where("patient_id", "=", id)
    .where("issued_at", "is not", null)
    .limit(1)
    .executeTakeFirst();
  if (issuedDocument) {
    throw createConflictError("has_issued_documents", {
      en: "A patient with issued documents cannot be deleted. Archive them instead.",
      "pt-BR": "Não é possível excluir um paciente com documentos emitidos. Você pode arquivá-lo.",
    });
  }
  if (!isPinConfirmed) await assertNoPinRequired(tenant, id);

  const merges = await db
    .deleteFrom("patient_merges")
    .where("professional_id", "=", professionalId)
    .where("patient_id", "=", id)
    .where("undone_at", "is", null)
    .returning("duplicate_id")
    .execute();
  await db
    .deleteFrom("documents")
    .where("professional_id", "=", professionalId)
    .where("patient_id", "=", id)
    .execute();
  await db
    .deleteFrom("patients")
    .where("professional_id", "=", professionalId)
    .where("id", "=", id)
    .execute();
  await recordDeletionsInSessions(tenant, [id, ...merges.map((merge) => merge.duplicate_id)]);
}
