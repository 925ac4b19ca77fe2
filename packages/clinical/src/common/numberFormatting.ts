import type { Language, Localized } from "./language";

export const NUMBER_SEPARATORS: Localized<{ group: string; decimal: string }> = {
  en: { group: ",", decimal: "." },
  "pt-BR": { group: ".", decimal: "," },
};

/** "1,234.5" or "1.234,5". It never rounds, so `value` must have at most six decimals. */
export function formatNumber(value: number, language: Language, minDecimalCount = 0): string {
  const { group, decimal } = NUMBER_SEPARATORS[language];
  const [wholeDigits = "", decimalDigits = ""] = String(value).split(".");
  const wholePart = wholeDigits.replace(/\B(?=(\d{3})+$)/g, group);
  const decimals = decimalDigits.padEnd(minDecimalCount, "0");
  return decimals ? `${wholePart}${decimal}${decimals}` : wholePart;
}
