import { createHash } from "node:crypto";

/** A version 8 UUID that is the same in every export, for a resource with no row of its own. */
export function deriveResourceId(ownerId: string, name: string): string {
  const digest = createHash("sha256").update(`${ownerId} ${name}`).digest("hex");
  return digest.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, "$1-$2-8$3-8$4-$5");
}
