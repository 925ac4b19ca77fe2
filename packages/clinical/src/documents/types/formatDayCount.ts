import type { Language } from "../../common";

export function formatDayCount(dayCount: number, language: Language): string {
  const unit = language === "en" ? "day" : "dia";
  return `${dayCount} ${unit}${dayCount === 1 ? "" : "s"}`;
}
