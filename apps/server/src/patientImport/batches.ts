import { setImmediate } from "node:timers/promises";

/** Small enough that work on one batch does not stall other requests. */
const BATCH_SIZE = 500;

export function splitIntoBatches<Item>(items: Item[]): Item[][] {
  const batchCount = Math.ceil(items.length / BATCH_SIZE);
  return Array.from({ length: batchCount }, (_value, index) =>
    items.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
}

/** As `items.map`, and lets other requests run between batches. */
export async function mapInBatches<Item, Result>(
  items: Item[],
  mapItem: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const batch of splitIntoBatches(items)) {
    results.push(...batch.map(mapItem));
    await setImmediate();
  }
  return results;
}
