import type { MedicineKeys } from "./medicineKeys";
import { createKeyResolver } from "./medicineKeys";
import type { MedicineRecord, RecordedItem } from "./records";

/** An item, linked to the same item in the documents that it corrects or is corrected by. */
export type TracedItem = {
  item: RecordedItem;
  keys: MedicineKeys;
  record: MedicineRecord;
  /** Id of the first item of the chain; shared by all its versions. */
  lineageId: string;
  /** The record that first prescribed the item. It sets the start date and the replay order. */
  origin: MedicineRecord;
};

type Matcher = (original: TracedItem, corrected: TracedItem, hasSameIndex: boolean) => boolean;

/** Strictest first. The last one pairs a misspelt name with its correction. */
const MATCHERS: Matcher[] = [
  ({ keys: original }, { keys: corrected }) =>
    original.medicine === corrected.medicine && original.regimen === corrected.regimen,
  (original, corrected) => original.keys.medicine === corrected.keys.medicine,
  (original, corrected) => original.keys.ingredients === corrected.keys.ingredients,
  (original, corrected, hasSameIndex) =>
    hasSameIndex && !original.keys.isRecognised && original.keys.product === corrected.keys.product,
];

function inheritLineage(originalItems: TracedItem[], correctedItems: TracedItem[]): void {
  const matchedItems = new Set<TracedItem>();
  for (const isMatch of MATCHERS) {
    for (const [correctedIndex, corrected] of correctedItems.entries()) {
      if (matchedItems.has(corrected)) continue;
      const original = originalItems.find(
        (candidate, index) =>
          !matchedItems.has(candidate) && isMatch(candidate, corrected, index === correctedIndex),
      );
      if (!original) continue;
      matchedItems.add(original).add(corrected);
      corrected.lineageId = original.lineageId;
      corrected.origin = original.origin;
    }
  }
}

/** `records` ordered so that each replacement follows the record that it replaces. */
function sortByChain(records: MedicineRecord[]): MedicineRecord[] {
  const pendingRecords = new Map(records.map((record) => [record.id, record]));
  return records.flatMap(({ id }) => {
    const chain: MedicineRecord[] = [];
    let record = pendingRecords.get(id);
    while (record) {
      chain.push(record);
      pendingRecords.delete(record.id);
      record = record.replacesId ? pendingRecords.get(record.replacesId) : undefined;
    }
    return chain.reverse();
  });
}

/** Every item of `records`, cancelled ones included. */
export function traceItems(records: MedicineRecord[]): TracedItem[] {
  const getKeys = createKeyResolver();
  const itemsByRecordId = new Map<string, TracedItem[]>();
  for (const record of sortByChain(records)) {
    const items = record.items.map((item) => ({
      item,
      keys: getKeys(item),
      record,
      lineageId: item.id,
      origin: record,
    }));
    if (record.replacesId) inheritLineage(itemsByRecordId.get(record.replacesId) ?? [], items);
    itemsByRecordId.set(record.id, items);
  }
  return [...itemsByRecordId.values()].flat();
}
