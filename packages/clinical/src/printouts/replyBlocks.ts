import type { PrintoutBlock } from "./printout";

/** `replyBlocks` print below the issuer's signature, which must not cover what others write later. */
export function splitReplyBlocks(blocks: PrintoutBlock[]): {
  signedBlocks: PrintoutBlock[];
  replyBlocks: PrintoutBlock[];
} {
  return {
    signedBlocks: blocks.filter(({ type }) => type !== "ruledLines"),
    replyBlocks: blocks.filter(({ type }) => type === "ruledLines"),
  };
}
