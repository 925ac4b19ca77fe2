/** A LIKE pattern that matches any value containing `text`, with its wildcards taken literally. */
export function toContainsPattern(text: string): string {
  return `%${text.replace(/[\\%_]/g, "\\$&")}%`;
}
