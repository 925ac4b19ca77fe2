import {
  mergeFieldNameSchema,
  mergeSideSchema,
  type MergedPatients,
  type PatientMergeList,
} from "@rubrica/clinical/patientMerge";
import { patientSchema } from "@rubrica/clinical/patients";
import type { Selectable, SelectQueryBuilder } from "kysely";
import { z } from "zod";
import { createNotFoundError } from "../common/errors";
import type { Database } from "../db/database";
import type { Tenant } from "../db/tenantScope";
import { getPatient } from "../patients/queries";
import { rowIdsSchema } from "./patientRows";

const MAX_LISTED_MERGE_COUNT = 100;
const MAX_MERGED_ID_COUNT = 1000;

export type MergeRow = Selectable<Database["patient_merges"]>;

/** `patient_merges.snapshot`. The schema's defaults complete one that an earlier release stored. */
export const snapshotSchema = z.object({
  kept: patientSchema,
  duplicate: patientSchema,
  merged: patientSchema,
  /** The columns of the duplicate that a `Patient` does not show. */
  duplicateColumns: z.object({ archived_before_death: z.boolean() }),
  /** The kept record has an entry of the same death, so this one does not move. */
  duplicateDeathEntry: z.object({ id: z.string(), createdAt: z.string() }).nullable().default(null),
});
export type Snapshot = z.output<typeof snapshotSchema>;

/** `patient_merges.row_ids`. */
export const mergedRowIdsSchema = z.object({
  kept: rowIdsSchema,
  duplicate: rowIdsSchema,
  /** The documents of either record that were drafts. */
  draftIds: z.array(z.string()),
});
export type MergedRowIds = z.output<typeof mergedRowIdsSchema>;

/** `patient_merges.undo_result`, which a retry of the undo is answered from. */
export const undoResultSchema = z.object({
  laterEntries: z.array(z.object({ id: z.string(), side: mergeSideSchema })),
  laterEntryCount: z.int(),
  editedFields: z.array(mergeFieldNameSchema),
});
export type UndoResult = z.output<typeof undoResultSchema>;

/** The merges that have not been undone. */
function selectMerges({
  db,
  professionalId,
}: Tenant): SelectQueryBuilder<Database, "patient_merges", object> {
  return db
    .selectFrom("patient_merges")
    .where("professional_id", "=", professionalId)
    .where("undone_at", "is", null);
}

/** Finds a merge that was undone too. */
export function getMergeRow(tenant: Tenant, patientId: string, id: string): Promise<MergeRow> {
  return tenant.db
    .selectFrom("patient_merges")
    .selectAll()
    .where("professional_id", "=", tenant.professionalId)
    .where("patient_id", "=", patientId)
    .where("id", "=", id)
    .executeTakeFirstOrThrow(() => createNotFoundError("change"));
}

/** Zero when none of `patientIds` holds a merge. */
export async function getLatestMergeIndex(tenant: Tenant, patientIds: string[]): Promise<number> {
  const row = await selectMerges(tenant)
    .select("merge_index")
    .where("patient_id", "in", patientIds)
    .orderBy("merge_index", "desc")
    .limit(1)
    .executeTakeFirst();
  return row?.merge_index ?? 0;
}

export async function listMerges(tenant: Tenant, patientId: string): Promise<PatientMergeList> {
  const [rows] = await Promise.all([
    selectMerges(tenant)
      .select(["id", "merged_at", "snapshot"])
      .where("patient_id", "=", patientId)
      .orderBy("merge_index", "desc")
      .orderBy("merged_at", "desc")
      .limit(MAX_LISTED_MERGE_COUNT)
      .execute(),
    getPatient(tenant, patientId),
  ]);
  const items = rows.map((row) => {
    const { id, name, socialName, birthDate } = snapshotSchema.parse(row.snapshot).duplicate;
    const duplicate = { id, name, socialName, birthDate };
    return { id: row.id, mergedAt: row.merged_at.toISOString(), duplicate };
  });
  return { items };
}

export async function listMergedPatients(tenant: Tenant): Promise<MergedPatients> {
  const items = await selectMerges(tenant)
    .select(["duplicate_id as duplicateId", "patient_id as keptId"])
    .orderBy("merged_at", "desc")
    .limit(MAX_MERGED_ID_COUNT)
    .execute();
  return { items };
}
