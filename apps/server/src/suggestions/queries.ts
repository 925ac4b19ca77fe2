import type { DocumentKind, FieldValues } from "@rubrica/clinical/generalDocuments";
import { sql } from "kysely";
import { ALL_NAMES_SQL, selectFromPatient } from "../db/patientNames";
import type { Tenant } from "../db/tenantScope";

const RECENT_DOCUMENT_COUNT = 300;

export type RecentGeneralDocument = {
  kind: DocumentKind;
  patientNames: string;
  fields: FieldValues;
};

/** The valid general documents among the latest ones, newest first, with only `fieldKeys` loaded. */
export async function listRecentGeneralDocuments(
  tenant: Tenant,
  fieldKeys: string[],
): Promise<RecentGeneralDocument[]> {
  // The limit applies before the filters, so the index scan is bounded whatever the documents are.
  const latestDocuments = tenant.db
    .selectFrom("documents")
    .select(["professional_id", "patient_id", "kind", "status", "body", "sort_at"])
    .where("professional_id", "=", tenant.professionalId)
    .orderBy("calendar_date", "desc")
    .orderBy("sort_at", "desc")
    .limit(RECENT_DOCUMENT_COUNT);

  return tenant.db
    .selectFrom(latestDocuments.as("latest"))
    .select([
      "latest.kind",
      selectFromPatient(ALL_NAMES_SQL, "latest").as("patientNames"),
      sql<FieldValues>`(
        SELECT coalesce(jsonb_object_agg(key, value), '{}')
        FROM jsonb_each(latest.body -> 'fields')
        WHERE key = any(${fieldKeys})
      )`.as("fields"),
    ])
    .where("latest.kind", "is not", null)
    .where("latest.status", "not in", ["draft", "cancelled"])
    .orderBy("latest.sort_at", "desc")
    .$narrowType<{ kind: DocumentKind }>()
    .execute();
}
