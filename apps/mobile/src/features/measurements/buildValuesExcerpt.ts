import type { Language } from "@rubrica/clinical/common";
import {
  buildExcerpt,
  type ExcerptPart,
  type MeasurementHistoryEntry,
} from "@rubrica/clinical/history";
import { findStrikeDate, formatNamedValue } from "@rubrica/clinical/measurements";
import { getFixedT } from "i18next";

/** An entry's summary on the timeline. A screen reader cannot see a line, so a strike is also worded. */
export function buildValuesExcerpt(
  entry: MeasurementHistoryEntry,
  language: Language,
  searchText?: string,
): ExcerptPart[] {
  const strikeMark = getFixedT(language, "measurements")("timeline.struck");
  return entry.values.flatMap((value, valueIndex) => {
    const separator = { text: valueIndex === 0 ? "" : " · ", isHit: false };
    const parts = buildExcerpt(formatNamedValue(value, language), searchText);
    if (!findStrikeDate(entry, valueIndex)) return [separator, ...parts];
    const struckParts = parts.map((part) => ({ ...part, isStruck: true }));
    return [separator, ...struckParts, { text: ` (${strikeMark})`, isHit: false }];
  });
}
