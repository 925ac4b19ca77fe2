import { calendarDateSchema, idSchema, type Page, type PageQuery } from "@rubrica/clinical/common";
import type { PlannedRenewal } from "@rubrica/clinical/medicines";
import type { RenewalItem } from "@rubrica/clinical/worklist";
import { sql } from "kysely";
import { z } from "zod";
import { createNotFoundError } from "../common/errors";
import { createPage, decodeCursor, limitPageBytes } from "../db/keyset";
import { DISPLAY_NAME_SQL, selectFromPatient } from "../db/patientNames";
import type { Tenant } from "../db/tenantScope";
import { refreshRenewals, sortByDueDate } from "../medicines/renewals";
import { lockPatient } from "../patients/queries";
import { selectDueRenewals } from "./listedRows";

const sortKeySchema = z.tuple([calendarDateSchema, idSchema]);

const PATIENT_NAME_COLUMN = selectFromPatient(DISPLAY_NAME_SQL, "patient_renewals").as(
  "patient_name",
);

function filterDueRenewals({ today }: Tenant, renewals: PlannedRenewal[]): PlannedRenewal[] {
  return renewals.filter(({ noticeDate }) => noticeDate <= today);
}

/** One row for each patient, the longest overdue first. */
export async function listDueRenewals(
  tenant: Tenant,
  { cursor, limit }: PageQuery,
): Promise<Page<RenewalItem>> {
  const sortKey = decodeCursor(cursor, sortKeySchema);
  const order = sql`due_date, patient_id`;
  let query = selectDueRenewals(tenant, tenant.today)
    .select(["id", "patient_id", "due_date", "renewals", PATIENT_NAME_COLUMN])
    .orderBy(order)
    .limit(limit + 1);
  if (sortKey) query = query.where(sql<boolean>`(due_date, patient_id) > (${sql.join(sortKey)})`);

  const byteCount = sql`octet_length(renewals::text)`;
  const rows = await limitPageBytes(tenant.db, query, { order, byteCount }).execute();
  return createPage(rows, limit, {
    getSortKey: (row) => [row.due_date, row.patient_id],
    toItem(row) {
      const renewals = sortByDueDate(filterDueRenewals(tenant, row.renewals));
      return {
        id: row.id,
        patientId: row.patient_id,
        patientName: row.patient_name,
        dueDate: renewals[0]?.dueDate ?? row.due_date,
        medicines: renewals.map(({ courseId, name, dueDate }) => ({ courseId, name, dueDate })),
      };
    },
  });
}

/** Locks the patient of the row, whether it is listed or dismissed, and returns their id. */
async function lockPatientOfRow(tenant: Tenant, rowId: string): Promise<string> {
  const dismissal = tenant.db
    .selectFrom("renewal_dismissals")
    .select("patient_id")
    .where("professional_id", "=", tenant.professionalId)
    .where("course_origin_id", "=", rowId);
  const row = await selectDueRenewals(tenant, tenant.today)
    .select("patient_id")
    .where("id", "=", rowId)
    .unionAll(dismissal)
    .executeTakeFirstOrThrow(() => createNotFoundError("worklistRow"));
  await lockPatient(tenant, row.patient_id);
  return row.patient_id;
}

/** Dismisses the medicines that the row lists today. A repeat changes nothing. */
export async function dismissRenewals(tenant: Tenant, rowId: string): Promise<void> {
  const patientId = await lockPatientOfRow(tenant, rowId);
  const row = await selectDueRenewals(tenant, tenant.today)
    .select("renewals")
    .where("id", "=", rowId)
    .executeTakeFirst();
  if (!row) return;

  const dismissals = filterDueRenewals(tenant, row.renewals).map(({ originId, dueDate }) => ({
    professional_id: tenant.professionalId,
    course_origin_id: originId,
    patient_id: patientId,
    row_id: rowId,
    due_date: dueDate,
  }));
  await tenant.db
    .insertInto("renewal_dismissals")
    .values(dismissals)
    .onConflict((conflict) =>
      conflict
        .columns(["professional_id", "course_origin_id"])
        .doUpdateSet({ row_id: rowId, due_date: sql`excluded.due_date` }),
    )
    .execute();
  await refreshRenewals(tenant, patientId);
}

/** Undoes `dismissRenewals` of the same row. */
export async function restoreRenewals(tenant: Tenant, rowId: string): Promise<void> {
  const patientId = await lockPatientOfRow(tenant, rowId);
  await tenant.db
    .deleteFrom("renewal_dismissals")
    .where("professional_id", "=", tenant.professionalId)
    .where("patient_id", "=", patientId)
    .where("row_id", "=", rowId)
    .execute();
  await refreshRenewals(tenant, patientId);
}
