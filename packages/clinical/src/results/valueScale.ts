const MAX_INTERVAL_COUNT = 4;
/** The scale spans at least this share of the values' size, so that 72.0 to 72.1 kg looks flat. */
const MIN_RELATIVE_SPAN = 0.05;
/** JavaScript writes a smaller number with an exponent. */
const MIN_STEP = 0.000001;

type ValueScale = { min: number; max: number; ticks: number[] };

/** The smallest of 1, 2, 3 and 5 times a power of ten that is at least `minStep`. */
function roundStepUp(minStep: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  return magnitude * ([1, 2, 3, 5].find((factor) => factor * magnitude >= minStep) ?? 10);
}

/** 3 × 0.1 is 0.30000000000000004 in floating point. */
function dropRoundingError(value: number): number {
  return Number(value.toPrecision(12));
}

/** Two to six round ticks that enclose `values`, which must not be empty. Whole values get whole ticks. */
export function buildValueScale(values: number[]): ValueScale {
  const lowest = values.reduce((first, second) => Math.min(first, second));
  const highest = values.reduce((first, second) => Math.max(first, second));
  const minStep = values.every(Number.isInteger) ? 1 : MIN_STEP;
  const span = Math.max(highest - lowest, Math.abs(highest) * MIN_RELATIVE_SPAN, minStep);
  const step = roundStepUp(Math.max(span / MAX_INTERVAL_COUNT, minStep));
  const padding = (span - (highest - lowest)) / 2;
  const lowerBound = lowest < 0 ? lowest - padding : Math.max(lowest - padding, 0);
  const firstIndex = Math.floor(dropRoundingError(lowerBound / step));
  const lastIndex = Math.ceil(dropRoundingError((highest + padding) / step));

  const getTick = (index: number): number => dropRoundingError(index * step);
  return {
    min: getTick(firstIndex),
    max: getTick(lastIndex),
    ticks: Array.from({ length: lastIndex - firstIndex + 1 }, (_tick, offset) =>
      getTick(firstIndex + offset),
    ),
  };
}
