import type { BodyValue } from "./bodyValues";

export type ComparedValue = Pick<BodyValue, "path" | "label" | "text">;

/** Both texts omit the lines with which they start and end alike. */
export type ValueDifference = {
  path: string;
  label: string;
  savedText: string;
  editedText: string;
};

function countEqualLines(firstLines: string[], secondLines: string[]): number {
  const index = firstLines.findIndex((line, lineIndex) => line !== secondLines[lineIndex]);
  return index === -1 ? firstLines.length : index;
}

/** The lines of `text` that differ from `otherText`, with "…" for the equal ones around them. */
function getChangedLines(text: string, otherText: string): string {
  const lines = text.split("\n");
  const otherLines = otherText.split("\n");
  const leadingCount = countEqualLines(lines, otherLines);
  const trailingCount = countEqualLines(
    lines.slice(leadingCount).reverse(),
    otherLines.slice(leadingCount).reverse(),
  );
  return [
    ...(leadingCount > 0 ? ["…"] : []),
    ...lines.slice(leadingCount, lines.length - trailingCount),
    ...(trailingCount > 0 ? ["…"] : []),
  ].join("\n");
}

export function listDifferences(
  savedValues: ComparedValue[],
  editedValues: ComparedValue[],
): ValueDifference[] {
  const labelsByPath = new Map(
    [...savedValues, ...editedValues].map(({ path, label }) => [path, label]),
  );
  return [...labelsByPath].flatMap(([path, label]) => {
    const saved = savedValues.find((value) => value.path === path)?.text ?? "";
    const edited = editedValues.find((value) => value.path === path)?.text ?? "";
    if (saved === edited) return [];
    return {
      path,
      label,
      savedText: getChangedLines(saved, edited),
      editedText: getChangedLines(edited, saved),
    };
  });
}
