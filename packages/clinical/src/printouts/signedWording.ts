import { sha256 } from "@noble/hashes/sha2";
import { bytesToHex } from "@noble/hashes/utils";
import type { Printout, PrintoutBlock } from "./printout";

/** Leaves each signer a line for ink. */
export function removePatientSignature(blocks: PrintoutBlock[]): PrintoutBlock[] {
  return blocks.map((block) =>
    block.type === "signatures"
      ? { ...block, signers: block.signers.map((signer) => ({ ...signer, path: null })) }
      : block,
  );
}

export function hasPatientSignature({ blocks }: Printout): boolean {
  return blocks.some(
    (block) => block.type === "signatures" && block.signers.some(({ path }) => path !== null),
  );
}

/** Covers what the signer reads. A birthday or a new letterhead does not change it. */
export function hashSignedWording({ title, blocks }: Printout): string {
  return bytesToHex(sha256(JSON.stringify([title, removePatientSignature(blocks)])));
}
