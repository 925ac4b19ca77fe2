/** A long computation. It yields after each short step, where its caller can let other work run. */
export type Steps<Result> = Generator<void, Result>;

export function* mapInSteps<Item, Result>(
  items: Item[],
  mapItem: (item: Item) => Result,
): Steps<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(mapItem(item));
    yield;
  }
  return results;
}
