import { expect, test } from "vitest";
import { buildExcerpt } from "./excerpt";

const LONG_NOTE = `${"The patient feels well. ".repeat(500)}Mild rash after Penicilína today.`;

function formatExcerpt(text: string, searchText?: string): string {
  return buildExcerpt(text, searchText)
    .map((part) => (part.isHit ? `[${part.text}]` : part.text))
    .join("");
}

test("without a search, the excerpt is the start of the text on one line", () => {
  expect(formatExcerpt("Sore throat.\n\nNo fever.")).toBe("Sore throat. No fever.");
});

test("a hit deep in a note shows the words around it", () => {
  expect(formatExcerpt(LONG_NOTE, "penicilina")).toBe(
    "… feels well. Mild rash after [Penicilína] today.",
  );
});

test("the rarest term of the search chooses the passage", () => {
  expect(formatExcerpt(LONG_NOTE, "patient rash")).toContain("[patient] feels well. Mild [rash]");
});

test("a text with no hit shows its start", () => {
  expect(formatExcerpt(LONG_NOTE, "visit")).toMatch(/^The patient feels well/);
});

test("a tooth is not highlighted inside a longer number", () => {
  expect(formatExcerpt("360 mg for tooth 36", "36")).toBe("360 mg for tooth [36]");
});
