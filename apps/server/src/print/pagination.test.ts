import type { PrintoutBlock } from "@rubrica/clinical/printouts";
import fc from "fast-check";
import { expect, test } from "vitest";
import { splitClosingBlock } from "./pagination";

function buildTextBlock(text: string): PrintoutBlock {
  return { type: "text", title: null, text };
}

test("a long text gives its last paragraph to the signature's page", () => {
  const { closingBlock } = splitClosingBlock([
    buildTextBlock(`${"Line\n".repeat(40)}Kind regards\n\n`),
  ]);
  expect(closingBlock).toEqual(buildTextBlock("Kind regards"));
});

test("a long last paragraph stays free to break across pages", () => {
  expect(
    splitClosingBlock([buildTextBlock(`Dear colleague,\n${"word ".repeat(2000)}`)]).closingBlock,
  ).toBeNull();
});

test("splitting loses and repeats no text", () => {
  fc.assert(
    fc.property(fc.array(fc.string(), { maxLength: 40, size: "max" }), (lines) => {
      const text = lines.join("\n");
      const { leadingBlocks, closingBlock } = splitClosingBlock([buildTextBlock(text)]);
      const parts = [...leadingBlocks, closingBlock].map((block) =>
        block?.type === "text" ? block.text : "",
      );
      expect(parts.join("").trimEnd()).toBe(text.trimEnd());
    }),
  );
});
