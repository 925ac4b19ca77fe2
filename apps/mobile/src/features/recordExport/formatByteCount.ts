import { formatNumber, type Language } from "@rubrica/clinical/common";

/** In decimal units, as phones show their storage: "12.5 MB". Any size above zero is 0.1 MB or more. */
export function formatByteCount(byteCount: number, language: Language): string {
  const [unit, unitBytes] = byteCount < 1e9 ? ["MB", 1e6] : ["GB", 1e9];
  return `${formatNumber(Math.ceil(byteCount / (unitBytes / 10)) / 10, language, 1)} ${unit}`;
}
