import type { Patient } from "@rubrica/clinical/patients";
import type { DocumentDetail, ExportedDocument } from "@rubrica/clinical/recordExport";
import type { Selectable } from "kysely";
import type { Database } from "../db/database";
import type { Tenant } from "../db/tenantScope";
import { toPatient } from "../patients/queries";

const DOCUMENT_COLUMNS = [
  "id",
  "status",
  "body",
  "label",
  "summary",
  "replaces_id",
  "replaced_by_id",
  "verification_code",
  "printout",
  "sort_at",
  "cancelled_date",
  "cancel_reason",
] as const;

export type IssuedDocumentRow = Pick<
  Selectable<Database["documents"]>,
  (typeof DOCUMENT_COLUMNS)[number]
>;

export async function listIssuedDocuments(
  tenant: Tenant,
  documentIds: string[],
): Promise<IssuedDocumentRow[]> {
  if (documentIds.length === 0) return [];
  return tenant.db
    .selectFrom("documents")
    .select(DOCUMENT_COLUMNS)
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
    .select(["id", "cancelled_date"])
    .$if(detail === "full", (select) => select.select("printout"))
    .where("professional_id", "=", tenant.professionalId)
    .where((expression) => expression("id", "=", expression.fn.any(expression.val(documentIds))))
    .execute();
  return new Map(
    rows.map((row) => [
      row.id,
      { printout: row.printout ?? null, cancelledDate: row.cancelled_date },
    ]),
  );
}

/** Archived patients included, in id order. */
export async function listPatientsAfter(
  tenant: Tenant,
  afterId: string | null,
  limit: number,
): Promise<Patient[]> {
  const rows = await tenant.db
    .selectFrom("patients")
    .selectAll()
    .where("professional_id", "=", tenant.professionalId)
    .$if(afterId !== null, (select) => select.where("id", ">", afterId))
    .orderBy("id")
    .limit(limit)
    .execute();
  return rows.map(toPatient);
}
