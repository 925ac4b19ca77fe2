import type { CalendarDate } from "@rubrica/clinical/common";
import type {
  EntryIds,
  EntryType,
  MedicineAction,
  MedicineHistory,
  MedicineRecord,
} from "@rubrica/clinical/medicines";
import { sql, type RawBuilder, type NotNull } from "kysely";
import type { Tenant } from "../db/tenantScope";
import { RECORDED_ITEMS_SQL } from "./recordedItemsSql";

function matchIds(ids: string[] | undefined): RawBuilder<boolean> {
  return ids ? sql`id = any(${ids})` : sql`true`;
}

export async function listPrescriptions(
  tenant: Tenant,
  patientId: string,
  ids?: string[],
): Promise<MedicineRecord[]> {
  const rows = await tenant.db
    .selectFrom("documents")
    .select(["id", "status", "calendar_date", "issued_at", "replaces_id"])
    .select(RECORDED_ITEMS_SQL.as("items"))
    .select(sql<boolean>`medicine_changes IS NULL`.as("is_first_release"))
    .where("professional_id", "=", tenant.professionalId)
    .where("patient_id", "=", patientId)
    .where(matchIds(ids))
    .where("type", "=", "prescription")
    .where("issued_at", "is not", null)
    .$narrowType<{ issued_at: NotNull }>()
    // The order of the window in `RECORDED_ITEMS_SQL`, so that the rows are sorted once.
    .orderBy("issued_at", "desc")
    .orderBy("created_at", "desc")
    .orderBy("id", "desc")
    .execute();
  return rows.reverse().map((row) => ({
    id: row.id,
    source: "prescription",
    date: row.calendar_date,
    recordedAt: row.issued_at.getTime(),
    recordedDate: row.calendar_date,
    isFirstRelease: row.is_first_release,
    isCancelled: row.status === "cancelled",
    replacesId: row.replaces_id,
    prescriber: null,
    items: row.items,
  }));
}

async function listOutsideMedicines(
  tenant: Tenant,
  patientId: string,
  ids?: string[],
): Promise<MedicineRecord[]> {
  const rows = await tenant.db
    .selectFrom("outside_medicines")
    .selectAll()
    .where("professional_id", "=", tenant.professionalId)
    .where("patient_id", "=", patientId)
    .where(matchIds(ids))
    .orderBy("created_at")
    .orderBy("id")
    .execute();
  return rows.map((row) => ({
    id: row.id,
    source: "outside",
    date: row.start_date,
    recordedAt: row.created_at.getTime(),
    recordedDate: row.recorded_date,
    isFirstRelease: row.is_first_release,
    isCancelled: row.removed_at !== null,
    replacesId: null,
    prescriber: row.prescriber,
    recalledPeriod: row.recalled_period,
    items: [{ ...row.item, id: row.id }],
  }));
}

async function listMedicineActions(
  tenant: Tenant,
  patientId: string,
  ids?: string[],
): Promise<MedicineAction[]> {
  const rows = await tenant.db
    .selectFrom("medicine_actions")
    .selectAll()
    .where("professional_id", "=", tenant.professionalId)
    .where("patient_id", "=", patientId)
    .where(matchIds(ids))
    .where("undone_at", "is", null)
    .orderBy("created_at")
    .orderBy("id")
    .execute();
  return rows.map((row) => ({
    id: row.id,
    type: row.type,
    courseId: row.course_id,
    scope: row.scope,
    date: row.calendar_date,
    recordedAt: row.created_at.getTime(),
    reason: row.reason,
    note: row.note,
    recordedDate: row.recorded_date,
    endsLaterCourses: row.ends_later_courses,
    endsUpcomingCourses: row.ends_upcoming_courses,
    reactionGrade: row.reaction_grade,
    addedAllergies: row.added_allergies,
  }));
}

async function findDeathDate(tenant: Tenant, patientId: string): Promise<CalendarDate | null> {
  const row = await tenant.db
    .selectFrom("patients")
    .select("death_date")
    .where("professional_id", "=", tenant.professionalId)
    .where("id", "=", patientId)
    .executeTakeFirst();
  return row?.death_date ?? null;
}

/** With `entryIds`, it has only those records and actions. */
export async function loadMedicineHistory(
  tenant: Tenant,
  patientId: string,
  entryIds?: EntryIds[],
): Promise<MedicineHistory> {
  async function listEntries<Entry>(
    type: EntryType,
    listRows: (tenant: Tenant, patientId: string, ids?: string[]) => Promise<Entry[]>,
  ): Promise<Entry[]> {
    const ids = entryIds?.flatMap((idsByType) => idsByType[type] ?? []);
    return ids?.length === 0 ? [] : listRows(tenant, patientId, ids);
  }

  const [prescriptions, outsideMedicines, actions, deathDate] = await Promise.all([
    listEntries("prescription", listPrescriptions),
    listEntries("outside", listOutsideMedicines),
    listEntries("action", listMedicineActions),
    findDeathDate(tenant, patientId),
  ]);
  return { records: [...prescriptions, ...outsideMedicines], actions, deathDate };
}
