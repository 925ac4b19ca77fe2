import { addCalendarDays, type CalendarDate } from "@rubrica/clinical/common";
import type { WorklistCounts, WorklistCountsQuery } from "@rubrica/clinical/worklist";
import { sql, type Expression, type RawBuilder } from "kysely";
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

type CountValues = {
  /** In every time zone, today is one of the three days from `firstDate` to `lastDate`. */
  firstDate: CalendarDate;
  lastDate: CalendarDate;
  /** Null counts every row. */
  maxCount: number | null;
};

// PostgreSQL and Node know different time zones, so the query counts the renewals that are due
// in all of them, and apart from those, the renewals of each later day.
const queryCounts = precompileQuery((tenant, bind: BindValue<CountValues>) => {
  function countRows(rows: Expression<unknown>): RawBuilder<number> {
    return sql`(SELECT count(*) FROM (${rows} LIMIT ${bind("maxCount")}) AS counted_rows)`;
  }
  const laterRenewals = selectDueRenewals(tenant, bind("lastDate"))
    .select(["notice_date", ROW_COUNT])
    .where("notice_date", ">", bind("firstDate"))
    .groupBy("notice_date");
  return tenant.db
    .selectFrom("professionals")
    .select([
      "time_zone",
      countRows(selectDrafts(tenant)).as("drafts"),
      countRows(selectSendProblems(tenant)).as("failedDeliveries"),
      countRows(selectNewReplies(tenant)).as("replies"),
      countRows(selectAwaitedRequests(tenant)).as("awaiting"),
      countRows(selectDueRenewals(tenant, bind("firstDate"))).as("renewals"),
      jsonArrayFrom(laterRenewals).as("laterRenewals"),
    ])
    .where("id", "=", tenant.professionalId);
});

export async function countWorklistRows(
  tenant: TenantReader,
  now: Date,
  { maxCount }: WorklistCountsQuery,
): Promise<WorklistCounts> {
  const utcDate = getZonedDate(now, "UTC");
  const [row] = await queryCounts(tenant, {
    firstDate: addCalendarDays(utcDate, -1),
    lastDate: addCalendarDays(utcDate, 1),
    maxCount: maxCount ?? null,
  });
  if (!row) throw createSignedOutError();
  const today = getZonedDate(now, row.time_zone);
  const laterRenewalCount = row.laterRenewals
    .filter((day) => day.notice_date <= today)
    .reduce((sum, day) => sum + day.row_count, 0);
  return {
    drafts: row.drafts,
    failedDeliveries: row.failedDeliveries,
    replies: row.replies,
    awaiting: row.awaiting,
    renewals: Math.min(row.renewals + laterRenewalCount, maxCount ?? Infinity),
  };
}
