import type { PrintoutBlock } from "../printouts";

// Each function returns null for an empty section, which then does not print.

export const TYPED_LIST_MARKER = /^[ \t]*([-*•–]|\d+[.)])\s/m;

export function createTextBlock(
  title: string | null,
  text: string,
  { boxed = false } = {},
): PrintoutBlock | null {
  if (text.trim() === "") return null;
  return { type: "text", title, text, ...(boxed && { boxed }) };
}

/** One item for each line of `text`. Text with its own bullets or numbers prints as typed. */
export function createListBlock(
  title: string | null,
  text: string,
  { ordered = false, boxed = false } = {},
): PrintoutBlock | null {
  if (TYPED_LIST_MARKER.test(text)) return createTextBlock(title, text, { boxed });
  const items = text
    .split("\n")
    .map((line) => ({ text: line.trim() }))
    .filter((item) => item.text !== "");
  if (items.length === 0) return null;
  return { type: "list", title, ordered, items, ...(boxed && { boxed }) };
}

export function createFieldsBlock(
  entries: readonly [label: string, value: string][],
): PrintoutBlock | null {
  const fields = entries.filter(([, value]) => value).map(([label, value]) => ({ label, value }));
  return fields.length > 0 ? { type: "fields", title: null, fields } : null;
}
