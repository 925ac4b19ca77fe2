import type { Patient } from "@rubrica/clinical/patients";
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
