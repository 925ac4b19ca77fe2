import { SIGNATURE_VIEW_BOX } from "@rubrica/clinical/printouts";

export type Point = { x: number; y: number };
export type Stroke = Point[];

/** Keeps the path below the 50,000 characters that the API accepts. */
export const MAX_POINT_COUNT = 5000;

/** A smaller mark is a stray touch, not a signature. */
const MIN_SIGNATURE_SIZE = 24;
const VIEW_BOX_MARGIN = 10;

export function formatStrokes(strokes: readonly Stroke[]): string {
  return strokes
    .map((stroke) => `M${stroke.map(({ x, y }) => `${Math.round(x)},${Math.round(y)}`).join("L")}`)
    .join("");
}

/** SVG path data of `strokes`, centered and scaled to the view box. Null for a stray touch. */
export function createSignaturePath(strokes: readonly Stroke[]): string | null {
  const points = strokes.flat();
  const left = Math.min(...points.map(({ x }) => x));
  const top = Math.min(...points.map(({ y }) => y));
  const width = Math.max(...points.map(({ x }) => x)) - left;
  const height = Math.max(...points.map(({ y }) => y)) - top;
  if (Math.max(width, height) < MIN_SIGNATURE_SIZE) return null;

  const scale = Math.min(
    (SIGNATURE_VIEW_BOX.width - 2 * VIEW_BOX_MARGIN) / width,
    (SIGNATURE_VIEW_BOX.height - 2 * VIEW_BOX_MARGIN) / height,
  );
  return formatStrokes(
    strokes.map((stroke) =>
      stroke.map(({ x, y }) => ({
        x: SIGNATURE_VIEW_BOX.width / 2 + (x - left - width / 2) * scale,
        y: SIGNATURE_VIEW_BOX.height / 2 + (y - top - height / 2) * scale,
      })),
    ),
  );
}
