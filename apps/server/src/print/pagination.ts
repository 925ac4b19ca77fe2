import type { PrintoutBlock } from "@rubrica/clinical/printouts";

const CHARACTERS_PER_LINE = 90;
const MAX_UNBROKEN_LINE_COUNT = 10;

function estimateLineCount(texts: string[]): number {
  return texts
    .flatMap((text) => text.split("\n"))
    .reduce((count, line) => count + 1 + Math.floor(line.length / CHARACTERS_PER_LINE), 0);
}

function listRowTexts(block: PrintoutBlock): string[] {
  switch (block.type) {
    case "text":
      return [block.text];
    case "fields":
      return block.fields.map(({ value }) => value);
    case "list":
      return block.items.flatMap(({ text, details = [] }) => [text, ...details]);
    case "table":
      return block.rows.map((cells) => cells.join(" "));
    case "ruledLines":
    case "signatures":
      return [];
  }
}

/** True when moving `block` whole to the next page leaves only a small gap. */
export function isShortBlock(block: PrintoutBlock): boolean {
  return estimateLineCount(listRowTexts(block)) <= MAX_UNBROKEN_LINE_COUNT;
}

type BlockSplit = {
  leadingBlocks: PrintoutBlock[];
  /** Shares a page with the signature. */
  closingBlock: PrintoutBlock | null;
  /** True when `closingBlock` is the last paragraph of the last leading block. */
  isContinuation: boolean;
};

/** WebKit ignores `break-before: avoid`, so the signature is wrapped with the content before it. */
export function splitClosingBlock(blocks: PrintoutBlock[]): BlockSplit {
  const lastBlock = blocks.at(-1);
  const otherBlocks = blocks.slice(0, -1);
  if (lastBlock && isShortBlock(lastBlock)) {
    return { leadingBlocks: otherBlocks, closingBlock: lastBlock, isContinuation: false };
  }

  if (lastBlock?.type === "text" && !lastBlock.boxed) {
    const text = lastBlock.text.trimEnd();
    const paragraphIndex = text.lastIndexOf("\n") + 1;
    const closingBlock = { ...lastBlock, title: null, text: text.slice(paragraphIndex) };
    if (paragraphIndex > 0 && isShortBlock(closingBlock)) {
      const leadingBlocks = [...otherBlocks, { ...lastBlock, text: text.slice(0, paragraphIndex) }];
      return { leadingBlocks, closingBlock, isContinuation: true };
    }
    return {
      leadingBlocks: [...otherBlocks, { ...lastBlock, text }],
      closingBlock: null,
      isContinuation: false,
    };
  }

  return { leadingBlocks: blocks, closingBlock: null, isContinuation: false };
}
