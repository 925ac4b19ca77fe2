import type { PrintoutBlock } from "@rubrica/clinical/printouts";
import fc from "fast-check";
import { expect, test } from "vitest";
import { splitClosingBlocks } from "./pagination";

function buildTextBlock(text: string): PrintoutBlock {
  return { type: "text", title: null, text };
}

test("a long text gives its last paragraph to the signature's page", () => {
  const { closingBlocks } = splitClosingBlocks([
    buildTextBlock(`${"Line\n".repeat(40)}Kind regards\n\n`),
  ]);
  expect(closingBlocks).toEqual([buildTextBlock("Kind regards")]);
});

test("a long last paragraph stays free to break across pages", () => {
  expect(
    splitClosingBlocks([buildTextBlock(`Dear colleague,\n${"word ".repeat(2000)}`)]).closingBlocks,
  ).toEqual([]);
});

test("a patient's signature stays with the declaration before it", () => {
  const declaration = buildTextBlock("I agree to the procedure.");
  const signatures: PrintoutBlock = { type: "signatures", title: null, signers: [] };
  const { closingBlocks } = splitClosingBlocks([buildTextBlock("Risks"), declaration, signatures]);
  expect(closingBlocks).toEqual([declaration, signatures]);
});

test("a correction's notice does not part the declaration from the patient's signature", () => {
  const blocks: PrintoutBlock[] = [
    buildTextBlock("I agree to the procedure."),
    { type: "signatures", title: null, signers: [] },
    buildTextBlock("This document replaces 23ABCD45."),
  ];
  expect(splitClosingBlocks(blocks).closingBlocks).toEqual(blocks);
});

test("splitting loses and repeats no text", () => {
  fc.assert(
    fc.property(fc.array(fc.string(), { maxLength: 40, size: "max" }), (lines) => {
      const text = lines.join("\n");
      const { leadingBlocks, closingBlocks } = splitClosingBlocks([buildTextBlock(text)]);
      const parts = [...leadingBlocks, ...closingBlocks].map((block) =>
        block.type === "text" ? block.text : "",
      );
      expect(parts.join("").trimEnd()).toBe(text.trimEnd());
    }),
  );
});
