import { addCalendarDays, type CalendarDate } from "@rubrica/clinical/common";
import type { WorklistCounts } from "@rubrica/clinical/worklist";
import { sql } from "kysely";
import { createSignedOutError } from "../common/errors";
import { getZonedDate } from "../common/timeZones";
import { precompileQuery, type BindValue } from "../db/precompiledQuery";
import type { TenantReader } from "../db/tenantScope";
import {
  selectAwaitedRequests,
  selectDrafts,
  selectDueRenewals,
  selectNewReplies,
  selectSendProblems,
} from "./listedRows";

const ROW_COUNT = sql<number>`count(*)`.as("row_count");

/** In every time zone, today is one of the three days from `firstDate` to `lastDate`. */
type DateRange = { firstDate: CalendarDate; lastDate: CalendarDate };

// PostgreSQL and Node know different time zones, so the query counts renewals for each possible day.
const queryCounts = precompileQuery((tenant, bind: BindValue<DateRange>) => {
  const renewalCounts = sql<Record<CalendarDate, number>>`jsonb_build_object(
    ${bind("firstDate")}::date, count(*) FILTER (WHERE notice_date <= ${bind("firstDate")}),
    ${bind("lastDate")}::date - 1, count(*) FILTER (WHERE notice_date < ${bind("lastDate")}),
    ${bind("lastDate")}::date, count(*))`;
  return tenant.db
    .selectFrom("professionals")
    .select([
      "time_zone",
      selectDrafts(tenant).select(ROW_COUNT).as("drafts"),
      selectSendProblems(tenant).select(ROW_COUNT).as("failedDeliveries"),
      selectNewReplies(tenant).select(ROW_COUNT).as("replies"),
      selectAwaitedRequests(tenant).select(ROW_COUNT).as("awaiting"),
      selectDueRenewals(tenant, bind("lastDate"))
        .select(renewalCounts.as("counts"))
        .as("renewalsByDate"),
    ])
    .where("id", "=", tenant.professionalId);
});

export async function countWorklistRows(tenant: TenantReader, now: Date): Promise<WorklistCounts> {
  const utcDate = getZonedDate(now, "UTC");
  const [row] = await queryCounts(tenant, {
    firstDate: addCalendarDays(utcDate, -1),
    lastDate: addCalendarDays(utcDate, 1),
  });
  if (!row) throw createSignedOutError();
  return {
    drafts: row.drafts ?? 0,
    failedDeliveries: row.failedDeliveries ?? 0,
    replies: row.replies ?? 0,
    awaiting: row.awaiting ?? 0,
    renewals: row.renewalsByDate?.[getZonedDate(now, row.time_zone)] ?? 0,
  };
}
