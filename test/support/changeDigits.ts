/** Six digits that differ from `digits`: a wrong PIN or code. */
export function changeDigits(digits: string): string {
  return String((Number(digits) + 1) % 1_000_000).padStart(6, "0");
}
