import type { Patient } from "@rubrica/clinical/patients";
import type { DocumentDetail, ExportedDocument } from "@rubrica/clinical/recordExport";
import { sql, type Selectable } from "kysely";
import type { Database } from "../db/database";
import { limitPageBytes } from "../db/keyset";
import type { Tenant } from "../db/tenantScope";
import { MAX_EXPORT_PAGE_BYTES } from "../history/timeline";
import { PATIENT_BYTE_COUNT, toPatient } from "../patients/queries";

const EXPORTED_COLUMNS = [
  "id",
  "status",
  "body",
  "facts",
  "replaces_id",
  "replaced_by_id",
  "verification_code",
  "printout",
  "sort_at",
  "cancelled_date",
  "cancel_reason",
  "replacement_code",
] as const;

export type IssuedDocumentRow = Pick<
  Selectable<Database["documents"]>,
  (typeof EXPORTED_COLUMNS)[number]
>;

export async function listIssuedDocuments(
  tenant: Tenant,
  documentIds: string[],
): Promise<IssuedDocumentRow[]> {
  if (documentIds.length === 0) return [];
  return tenant.db
    .selectFrom("documents")
    .select(EXPORTED_COLUMNS)
    .where("professional_id", "=", tenant.professionalId)
    .where((expression) => expression("id", "=", expression.fn.any(expression.val(documentIds))))
    .orderBy("sort_at", "desc")
    .execute();
}

/** Keyed by document id. Printouts are read only when `detail` is "full". */
export async function getExportedDocuments(
  tenant: Tenant,
  documentIds: string[],
  detail: DocumentDetail,
): Promise<Map<string, ExportedDocument>> {
  if (documentIds.length === 0) return new Map();
  const rows = await tenant.db
    .selectFrom("documents")
    .select(["id", "cancelled_date", "cancel_reason"])
    .$if(detail === "full", (select) => select.select("printout"))
    .where("professional_id", "=", tenant.professionalId)
    .where((expression) => expression("id", "=", expression.fn.any(expression.val(documentIds))))
    .execute();
  return new Map(
    rows.map((row) => [
      row.id,
      {
        printout: row.printout ?? null,
        cancelledDate: row.cancelled_date,
        cancelReason: row.cancel_reason,
      },
    ]),
  );
}

/** In id order, archived patients included. The batch ends early when their records are large. */
export async function listPatientsAfter(
  tenant: Tenant,
  afterId: string | null,
  limit: number,
): Promise<Patient[]> {
  const isOfPatient = sql`professional_id = patients.professional_id AND patient_id = patients.id`;
  const recordBytes = sql`${PATIENT_BYTE_COUNT}
    + (SELECT coalesce(sum(byte_count), 0) FROM documents WHERE ${isOfPatient})
    + (SELECT coalesce(sum(byte_count), 0) FROM history_events WHERE ${isOfPatient})`;
  const patients = tenant.db
    .selectFrom("patients")
    .selectAll()
    .select(recordBytes.as("record_bytes"))
    .where("professional_id", "=", tenant.professionalId)
    .$if(afterId !== null, (select) => select.where("id", ">", afterId))
    .orderBy("id")
    .limit(limit);
  const rows = await limitPageBytes(tenant.db, patients, {
    order: sql`id`,
    byteCount: sql`record_bytes`,
    maxBytes: MAX_EXPORT_PAGE_BYTES,
  }).execute();
  return rows.map(toPatient);
}
