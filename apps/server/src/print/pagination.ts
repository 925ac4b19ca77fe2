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
  /** These share a page with the issuer's signature. */
  closingBlocks: PrintoutBlock[];
  /** True when the first closing block is the last paragraph of the last leading block. */
  isContinuation: boolean;
};

function splitBlock(block: PrintoutBlock): BlockSplit {
  if (isShortBlock(block))
    return { leadingBlocks: [], closingBlocks: [block], isContinuation: false };
  if (block.type !== "text" || block.boxed) {
    return { leadingBlocks: [block], closingBlocks: [], isContinuation: false };
  }

  const text = block.text.trimEnd();
  const paragraphIndex = text.lastIndexOf("\n") + 1;
  const lastParagraph = { ...block, title: null, text: text.slice(paragraphIndex) };
  if (paragraphIndex === 0 || !isShortBlock(lastParagraph)) {
    return { leadingBlocks: [{ ...block, text }], closingBlocks: [], isContinuation: false };
  }
  return {
    leadingBlocks: [{ ...block, text: text.slice(0, paragraphIndex) }],
    closingBlocks: [lastParagraph],
    isContinuation: true,
  };
}

/** A consent or a request for a reply is a form, which is set tighter so that it fits one page. */
export function isForm(blocks: PrintoutBlock[]): boolean {
  return blocks.some(({ type }) => type === "signatures" || type === "ruledLines");
}

/** WebKit ignores `break-before: avoid`, so signatures are wrapped with the content before them. */
export function splitClosingBlocks(blocks: PrintoutBlock[]): BlockSplit {
  const signaturesIndex = blocks.findIndex(({ type }) => type === "signatures");
  const contentIndex = (signaturesIndex === -1 ? blocks.length : signaturesIndex) - 1;
  const lastContentBlock = blocks[contentIndex];
  if (!lastContentBlock) return { leadingBlocks: [], closingBlocks: blocks, isContinuation: false };

  const { leadingBlocks, closingBlocks, isContinuation } = splitBlock(lastContentBlock);
  return {
    leadingBlocks: [...blocks.slice(0, contentIndex), ...leadingBlocks],
    closingBlocks: [...closingBlocks, ...blocks.slice(contentIndex + 1)],
    isContinuation,
  };
}
