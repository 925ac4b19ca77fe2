import { findMeasurementCode } from "./catalog";

/** Text before the number, such as "PA: " or "HbA1c ". Captures it without the separator. */
const LEADING_NAME = /^(\p{L}.*?)[ :=]+(?=[<>]|[.,]?\d)/u;

const REPLACEMENTS: [pattern: RegExp, replacement: string][] = [
  [/\p{Cf}/gu, ""],
  [/\s+/g, " "],
  [/[−–]/g, "-"],
  [/≤/, "<="],
  [/≥/, ">="],
  [/\b(?:inferior a|menor que|less than) /i, "<"],
  [/\b(?:superior a|maior que|greater than) /i, ">"],
];

const METRES_AND_CENTIMETRES = /^(\d) ?m ?(\d\d)(?: ?cm)?$/i;
const KILOGRAMS_AND_GRAMS = /^(\d+) ?kg ?(?:e )?(\d{3})(?: ?g)?$/i;

/** Rewrites a typed or pasted value of the measurement `code` as a comparator, numbers and one unit. */
export function normalizeValueText(typedText: string, code: string): string {
  let text = typedText;
  for (const [pattern, replacement] of REPLACEMENTS) text = text.replace(pattern, replacement);
  return text
    .trim()
    .replace(LEADING_NAME, (prefix, name: string) =>
      findMeasurementCode(name) === code ? "" : prefix,
    )
    .replace(METRES_AND_CENTIMETRES, "$1.$2 m")
    .replace(KILOGRAMS_AND_GRAMS, "$1$2 g");
}
