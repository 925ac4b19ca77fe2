import { expect, test, vi } from "vitest";
import { memoizeByText } from "./memoize";

function setUpMemoized() {
  const compute = vi.fn((text: string) => text.length);
  return { compute, getLength: memoizeByText(compute) };
}

test("computes each text once", () => {
  const { compute, getLength } = setUpMemoized();

  expect(["a", "bb", "a"].map(getLength)).toEqual([1, 2, 1]);
  expect(compute).toHaveBeenCalledTimes(2);
});

test.each([
  { name: "many texts", texts: Array.from({ length: 2000 }, (_value, index) => `${index}`) },
  { name: "long texts", texts: ["x".repeat(500_000), "y"] },
])("drops an entry after $name", ({ texts }) => {
  const { compute, getLength } = setUpMemoized();

  ["first", ...texts, "first"].forEach(getLength);

  expect(compute).toHaveBeenCalledTimes(texts.length + 2);
});
