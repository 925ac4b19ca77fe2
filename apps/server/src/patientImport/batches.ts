/** Bounds the memory of one step, and keeps each statement far below its timeout. */
export const BATCH_SIZE = 500;

/** Takes from `items` only as each batch is requested. */
export function* splitIntoBatches<Item>(items: Iterable<Item>): Generator<Item[]> {
  let batch: Item[] = [];
  for (const item of items) {
    if (batch.push(item) < BATCH_SIZE) continue;
    yield batch;
    batch = [];
  }
  if (batch.length > 0) yield batch;
}
