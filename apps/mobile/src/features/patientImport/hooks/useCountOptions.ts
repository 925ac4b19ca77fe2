import { formatNumber } from "@rubrica/clinical/common";
import { useLanguage } from "../../../i18n/language";

/** Returns a function that gives `t` a count to choose the plural by, and its text: "20,000". */
export function useCountOptions(): (count: number) => { count: number; countText: string } {
  const language = useLanguage();
  return (count) => ({ count, countText: formatNumber(count, language) });
}
