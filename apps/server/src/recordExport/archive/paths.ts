import { foldText } from "@rubrica/clinical/common";

/** Keeps the longest path well below the 260 characters of Windows. */
const MAX_SLUG_LENGTH = 48;

/** Lower-case ASCII words joined by hyphens, or `fallback` when `text` has none. */
export function toSlug(text: string, fallback: string): string {
  const words = foldText(text)
    .slice(0, MAX_SLUG_LENGTH)
    .match(/[a-z0-9]+/g);
  return words?.join("-") ?? fallback;
}

export type ReservePath = (stem: string) => string;

/** A repeated `stem` gets the suffix `_2`, then `_3`. No slug has an underscore, so none collides. */
export function createPathReserver(): ReservePath {
  const countsByStem = new Map<string, number>();
  return (stem) => {
    const count = (countsByStem.get(stem) ?? 0) + 1;
    countsByStem.set(stem, count);
    return count === 1 ? stem : `${stem}_${count}`;
  };
}
