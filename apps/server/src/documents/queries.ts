import type { Language } from "@rubrica/clinical/common";
import type { SendProblem } from "@rubrica/clinical/deliveries";
import { describeStoredFacts, type ClinicalDocument } from "@rubrica/clinical/documents";
import { formatCancellationNotice, type Printout } from "@rubrica/clinical/printouts";
import { type Expression, type Selectable, type SelectQueryBuilder } from "kysely";
import { jsonArrayFrom, jsonObjectFrom } from "kysely/helpers/postgres";
import { createNotFoundError } from "../common/errors";
import type { Database } from "../db/database";
import { toTimestamp, type WithJsonTimestamps } from "../db/jsonRows";
import { DISPLAY_NAME_SQL, selectFromPatient } from "../db/patientNames";
import { precompileQuery, type BindValue } from "../db/precompiledQuery";
import type { DocumentTables } from "../db/tables/documents";
import type { LocalizedReader, Tenant, TenantReader } from "../db/tenantScope";
import { listDeliveries, selectDeliveries, toDelivery } from "../delivery/queries";
import { SEND_PROBLEM_COLUMN } from "../delivery/sendProblems";
import { readCancelReason } from "./descriptionColumns";

/** The current name, which may differ from the one in a frozen printout. */
export const PATIENT_NAME_COLUMN = selectFromPatient(DISPLAY_NAME_SQL, "documents").as(
  "patient_name",
);

const STORED_COLUMNS = [
  "professional_id",
  "id",
  "patient_id",
  "revision",
  "status",
  "body",
  "facts",
  "calendar_date",
  "conflict_copy_at",
  "template_id",
  "protocol_id",
  "replaces_id",
  "replaced_by_id",
  "verification_code",
  "printout",
  "has_pdf",
  "issued_at",
  "cancelled_at",
  "cancelled_date",
  "cancel_reason",
  "replacement_code",
  "created_at",
] as const;

/** The selection that `toDocument` reads. */
export const DOCUMENT_COLUMNS = [
  ...STORED_COLUMNS,
  PATIENT_NAME_COLUMN,
  SEND_PROBLEM_COLUMN,
] as const;

type DocumentRow = WithJsonTimestamps<
  Pick<Selectable<DocumentTables["documents"]>, (typeof STORED_COLUMNS)[number]>
> & {
  patient_name: string;
  send_problem: SendProblem | null;
};

function toPrintout({ printout, cancelled_date }: DocumentRow): Printout | null {
  if (!printout || !cancelled_date) return printout;
  return {
    ...printout,
    cancellationNotice: formatCancellationNotice(cancelled_date, printout.language),
  };
}

export function toDocument(
  row: DocumentRow,
  language: Language,
  deliveries: ClinicalDocument["deliveries"] = [],
): ClinicalDocument {
  return {
    id: row.id,
    professionalId: row.professional_id,
    patientId: row.patient_id,
    patientName: row.patient_name,
    revision: row.revision,
    status: row.status,
    ...describeStoredFacts(row.facts, language),
    date: row.calendar_date,
    conflictCopyAt: toTimestamp(row.conflict_copy_at) ?? undefined,
    sendProblem: row.send_problem ?? undefined,
    verificationCode: row.verification_code,
    pdfUrl: row.has_pdf && row.status !== "cancelled" ? `/documents/${row.id}/pdf` : null,
    templateId: row.template_id,
    protocolId: row.protocol_id,
    replacesId: row.replaces_id,
    replacedById: row.replaced_by_id,
    issuedAt: toTimestamp(row.issued_at),
    cancelledAt: toTimestamp(row.cancelled_at),
    cancelReason: readCancelReason(row, language),
    createdAt: toTimestamp(row.created_at),
    printout: toPrintout(row),
    deliveries,
    // Last, because V8 is several times slower at adding properties after a spread.
    ...row.body,
  };
}

function selectDocument(
  tenant: TenantReader,
  id: Expression<string>,
): SelectQueryBuilder<Database, "documents", DocumentRow> {
  return tenant.db
    .selectFrom("documents")
    .select(DOCUMENT_COLUMNS)
    .where("professional_id", "=", tenant.professionalId)
    .where("id", "=", id);
}

// The driver parses one JSON value faster than a field for each column.
const queryDocument = precompileQuery((tenant, bind: BindValue<{ id: string }>) => {
  const deliveries = jsonArrayFrom(selectDeliveries(tenant, bind("id")));
  const document = jsonObjectFrom(selectDocument(tenant, bind("id")));
  return tenant.db.selectNoFrom([
    document.$castTo<DocumentRow | null>().as("document"),
    deliveries.as("deliveries"),
  ]);
});

const queryDocumentForUpdate = precompileQuery((tenant, bind: BindValue<{ id: string }>) => {
  const document = jsonObjectFrom(selectDocument(tenant, bind("id")).forNoKeyUpdate());
  return tenant.db.selectNoFrom(document.$castTo<DocumentRow | null>().as("document"));
});

export async function findDocument(
  tenant: LocalizedReader,
  id: string,
): Promise<ClinicalDocument | null> {
  const [row] = await queryDocument(tenant, { id });
  if (!row?.document) return null;
  const deliveries = row.deliveries.map((delivery) => toDelivery(delivery, tenant.language));
  return toDocument(row.document, tenant.language, deliveries);
}

export async function getDocument(tenant: LocalizedReader, id: string): Promise<ClinicalDocument> {
  const document = await findDocument(tenant, id);
  if (!document) throw createNotFoundError("document");
  return document;
}

/** As `getDocument`, and locks the row until the transaction ends. */
export async function lockDocument(tenant: Tenant, id: string): Promise<ClinicalDocument> {
  const [row] = await queryDocumentForUpdate(tenant, { id });
  if (!row?.document) throw createNotFoundError("document");
  const deliveries = row.document.status === "draft" ? [] : await listDeliveries(tenant, id);
  return toDocument(row.document, tenant.language, deliveries);
}
