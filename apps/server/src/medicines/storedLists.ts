import {
  findNextChangeDate,
  indexEntryIds,
  limitMedicineList,
  summarizeMedicines,
  type EntryIds,
  type FlaggedDrug,
  type MedicineHistory,
  type MedicineList,
  type MedicineSummary,
} from "@rubrica/clinical/medicines";
import { sql, type SelectQueryBuilder } from "kysely";
import { computeThenYield } from "../capacity/computeThenYield";
import type { Database } from "../db/database";
import type { Tenant } from "../db/tenantScope";
import { hasExcerpts } from "./excerpts";
import { replayMedicineHistory } from "./patientMedicines";
import { loadMedicineHistory } from "./queries";
import { SOURCE_HASH } from "./sourceHash";
import { parseSummary, serializeSummary } from "./summaryJson";

/** `list` is complete, and has no allergy flags. */
type Replay = { history: MedicineHistory; list: MedicineList };

type LimitedListColumns = { limited_list: string; leading_drugs: FlaggedDrug[] };

/** Never waits, so a read may call it whatever it has locked. True if this transaction holds the lock. */
async function tryLockPatient(tenant: Tenant, patientId: string): Promise<boolean> {
  const row = await tenant.db
    .selectFrom("patients")
    .select("id")
    .where("professional_id", "=", tenant.professionalId)
    .where("id", "=", patientId)
    .forNoKeyUpdate()
    .skipLocked()
    .executeTakeFirst();
  return row !== undefined;
}

function toLimitedListColumns(list: MedicineList): LimitedListColumns {
  const { current, unstated, upcoming, past, pastCount, reactions } = limitMedicineList(list);
  const undatedList: Omit<MedicineList, "today"> = {
    current,
    unstated,
    upcoming,
    past,
    pastCount,
    reactions,
  };
  return {
    limited_list: JSON.stringify(undatedList),
    leading_drugs: [...current, ...unstated, ...upcoming, ...past].map(
      ({ drugName, strength, status }) => ({ drugName, strength, status }),
    ),
  };
}

async function storeList(tenant: Tenant, patientId: string, replay: Replay): Promise<void> {
  const { history, list } = replay;
  const columns = await computeThenYield(() => {
    const { limited_list, leading_drugs } = toLimitedListColumns(list);
    return {
      source_hash: SOURCE_HASH,
      valid_dates: `[${list.today},${findNextChangeDate(list) ?? ""})`,
      limited_list,
      leading_drugs: JSON.stringify(leading_drugs),
      summary: serializeSummary(summarizeMedicines(list)),
      entry_ids: JSON.stringify(indexEntryIds(history)),
    };
  });
  await tenant.db
    .insertInto("medicine_lists")
    .values({ professional_id: tenant.professionalId, patient_id: patientId, ...columns })
    .onConflict((conflict) =>
      conflict.columns(["professional_id", "patient_id"]).doUpdateSet(({ ref }) => ({
        source_hash: ref("excluded.source_hash"),
        valid_dates: ref("excluded.valid_dates"),
        limited_list: ref("excluded.limited_list"),
        leading_drugs: ref("excluded.leading_drugs"),
        summary: ref("excluded.summary"),
        entry_ids: ref("excluded.entry_ids"),
      })),
    )
    .execute();
}

/**
 * Replays the patient's history, and stores the result unless another transaction has locked the
 * patient. This is the only writer of `medicine_lists`. Triggers delete a row when its history changes.
 */
export async function replayAndStoreList(tenant: Tenant, patientId: string): Promise<Replay> {
  // Before the history is read, so that it cannot change until the list is committed.
  const isLocked = await tryLockPatient(tenant, patientId);
  const history = await loadMedicineHistory(tenant, patientId);
  const replay = { history, list: await replayMedicineHistory(tenant, history) };
  // An excerpt is worded in the document language, which no trigger watches.
  if (isLocked && !hasExcerpts(history)) await storeList(tenant, patientId, replay);
  return replay;
}

function selectValidRow(
  tenant: Tenant,
  patientId: string,
): SelectQueryBuilder<Database, "medicine_lists", object> {
  return tenant.db
    .selectFrom("medicine_lists")
    .where("professional_id", "=", tenant.professionalId)
    .where("patient_id", "=", patientId)
    .where("source_hash", "=", SOURCE_HASH)
    .where(sql<boolean>`valid_dates @> ${tenant.today}::date`);
}

/** Today's list as `limitMedicineList` cuts it, with no allergy flags, and the drug of each row. */
export async function getLimitedList(
  tenant: Tenant,
  patientId: string,
): Promise<{ json: string; leadingDrugs: FlaggedDrug[] }> {
  const storedRow = await selectValidRow(tenant, patientId)
    .select(["limited_list", "leading_drugs"])
    .executeTakeFirst();
  const row = storedRow ?? toLimitedListColumns((await replayAndStoreList(tenant, patientId)).list);
  const json = `{"today":"${tenant.today}",${row.limited_list.slice(1)}`;
  return { json, leadingDrugs: row.leading_drugs };
}

/** `entryIds` has the result of `indexEntryIds` for each of `ingredientKeys` that is on record. */
export async function findStoredSummary(
  tenant: Tenant,
  patientId: string,
  ingredientKeys: string[],
): Promise<{ summary: MedicineSummary; entryIds: EntryIds[] } | undefined> {
  const row = await selectValidRow(tenant, patientId)
    .select("summary")
    .select(
      sql<(EntryIds | null)[] | null>`(
        SELECT json_agg(entry_ids -> key) FROM unnest(${ingredientKeys}::text[]) AS key)`.as(
        "entry_ids",
      ),
    )
    .executeTakeFirst();
  if (!row) return undefined;
  const entryIds = (row.entry_ids ?? []).filter((ids) => ids !== null);
  return { summary: parseSummary(row.summary, tenant.today), entryIds };
}
