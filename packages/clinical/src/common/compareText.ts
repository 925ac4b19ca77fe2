/** Code-unit order, which for calendar dates is chronological. */
export function compareText(first: string, second: string): number {
  return first < second ? -1 : Number(first > second);
}
