import { getMedicineKeys } from "./medicineKeys";
import type { MedicineHistory, MedicineRecord } from "./records";

export type EntryType = MedicineRecord["source"] | "action";

export type EntryIds = Partial<Record<EntryType, string[]>>;

type Entry = { type: EntryType; id: string };

/** Maps each record's id to that of the first record in its chain of corrections. */
function findChainIds(records: MedicineRecord[]): Map<string, string> {
  const replacedIds = new Map(records.map(({ id, replacesId }) => [id, replacesId]));
  return new Map(
    records.map(({ id }) => {
      let chainId = id;
      for (let nextId = replacedIds.get(id); nextId; nextId = replacedIds.get(nextId)) {
        chainId = nextId;
      }
      return [id, chainId];
    }),
  );
}

function addToSet<Value>(sets: Map<string, Set<Value>>, key: string, value: Value): void {
  sets.set(key, (sets.get(key) ?? new Set<Value>()).add(value));
}

function groupIdsByType(entries: Entry[]): EntryIds {
  const entryIds: EntryIds = {};
  for (const { type, id } of entries) (entryIds[type] ??= []).push(id);
  return entryIds;
}

/**
 * For each value of `getIngredientKey`, the ids of the records and actions from which
 * `deriveMedicines` gives the same rows as from all of `history`: every chain of corrections that
 * holds the medicine or a course that it names, and the actions on those chains.
 */
export function indexEntryIds({ records, actions }: MedicineHistory): Record<string, EntryIds> {
  const chainIdsByRecordId = findChainIds(records);
  const chainIdsByItemId = new Map<string, string>();
  const entriesByChainId = new Map<string, Set<Entry>>();
  for (const { id, source, items } of records) {
    const chainId = chainIdsByRecordId.get(id) ?? id;
    addToSet(entriesByChainId, chainId, { type: source, id });
    for (const item of items) chainIdsByItemId.set(item.id, chainId);
  }
  for (const { id, courseId } of actions) {
    const chainId = chainIdsByItemId.get(courseId);
    if (chainId) addToSet(entriesByChainId, chainId, { type: "action", id });
  }

  const chainIdsByKey = new Map<string, Set<string>>();
  for (const { id, items } of records) {
    for (const item of items) {
      const key = getMedicineKeys(item).ingredients;
      addToSet(chainIdsByKey, key, chainIdsByRecordId.get(id) ?? id);
      const namedChainId = chainIdsByItemId.get(item.replacedCourseId ?? "");
      if (namedChainId) addToSet(chainIdsByKey, key, namedChainId);
    }
  }
  return Object.fromEntries(
    [...chainIdsByKey].map(([key, chainIds]) => [
      key,
      groupIdsByType(
        [...chainIds].flatMap((chainId) => [...(entriesByChainId.get(chainId) ?? [])]),
      ),
    ]),
  );
}
