import fc from "fast-check";
import { expect, test } from "vitest";
import { createPackedList } from "./packedList";

test("every iteration gives the items in their order, across blocks", () => {
  const itemArbitrary = fc
    .tuple(fc.string({ unit: "binary" }), fc.nat(2000))
    .map(([text, count]) => ({ text: text.repeat(count) }));
  fc.assert(
    fc.property(fc.array(itemArbitrary), (items) => {
      const list = createPackedList<{ text: string }>();
      for (const item of items) list.push(item);
      expect([[...list], [...list]]).toEqual([items, items]);
    }),
  );
});
