/** Bounds the memory of one step, and keeps each statement far below its timeout. */
const BATCH_SIZE = 500;

export function splitIntoBatches<Item>(items: Item[]): Item[][] {
  const batchCount = Math.ceil(items.length / BATCH_SIZE);
  return Array.from({ length: batchCount }, (_value, index) =>
    items.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
}
