import { addCalendarDays, type CalendarDate } from "@rubrica/clinical/common";
import type { WorklistCounts } from "@rubrica/clinical/worklist";
import { sql } from "kysely";
import { jsonArrayFrom } from "kysely/helpers/postgres";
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

// PostgreSQL and Node know different time zones, so the query counts the renewals that are due
// in all of them, and apart from those, the renewals of each later day.
const queryCounts = precompileQuery((tenant, bind: BindValue<DateRange>) => {
  const laterRenewals = selectDueRenewals(tenant, bind("lastDate"))
    .select(["notice_date", ROW_COUNT])
    .where("notice_date", ">", bind("firstDate"))
    .groupBy("notice_date");
  return tenant.db
    .selectFrom("professionals")
    .select([
      "time_zone",
      selectDrafts(tenant).select(ROW_COUNT).as("drafts"),
      selectSendProblems(tenant).select(ROW_COUNT).as("failedDeliveries"),
      selectNewReplies(tenant).select(ROW_COUNT).as("replies"),
      selectAwaitedRequests(tenant).select(ROW_COUNT).as("awaiting"),
      selectDueRenewals(tenant, bind("firstDate")).select(ROW_COUNT).as("renewals"),
      jsonArrayFrom(laterRenewals).as("laterRenewals"),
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
  const today = getZonedDate(now, row.time_zone);
  const laterRenewalCount = row.laterRenewals
    .filter((day) => day.notice_date <= today)
    .reduce((sum, day) => sum + day.row_count, 0);
  return {
    drafts: row.drafts ?? 0,
    failedDeliveries: row.failedDeliveries ?? 0,
    replies: row.replies ?? 0,
    awaiting: row.awaiting ?? 0,
    renewals: (row.renewals ?? 0) + laterRenewalCount,
  };
}
