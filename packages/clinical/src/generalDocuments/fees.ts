import type { Language, Localized } from "../common";

type ParsedFee = { cents: number; error?: never } | { cents?: never; error: string };

const MAX_FEE_CENTS = 9_999_999_999;

/** One separator before exactly three digits may mark thousands or decimals. */
const AMBIGUOUS_FEE = /^\d{1,3}[.,]\d{3}$/;

/** Each pattern captures the whole part and the optional decimals. */
const FEE_PATTERNS = [
  /^(\d+)(?:[.,](\d{1,2}))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d{1,2}))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{1,2}))?$/,
  /^([1-9]\d{0,2}(?:\s\d{3})+)(?:[.,](\d{1,2}))?$/,
];

const SEPARATORS: Localized<{ group: string; decimal: string }> = {
  en: { group: ",", decimal: "." },
  "pt-BR": { group: ".", decimal: "," },
};

/** Parses an amount in reais, in Brazilian or English notation, to integer cents. */
export function parseFee(text: string): ParsedFee {
  const typedFee = text.trim();
  const amount = typedFee.replace(/^R\$\s*/i, "");
  if (amount === "") return { error: "Enter the fee, or 0 for no charge." };
  if (AMBIGUOUS_FEE.test(amount)) {
    const digits = Number(amount.replace(/\D/g, ""));
    return {
      error: `“${typedFee}” can be read in two ways. Write ${digits}, or use two decimals.`,
    };
  }

  const match = FEE_PATTERNS.map((pattern) => pattern.exec(amount)).find(Boolean);
  if (!match) return { error: `“${typedFee}” is not a fee. Write it like 200 or 1.234,50.` };
  const [, wholePart = "", decimals = ""] = match;
  const cents = Number(wholePart.replace(/\D/g, "") + decimals.padEnd(2, "0"));
  return cents > MAX_FEE_CENTS ? { error: `“${typedFee}” is too large for a fee.` } : { cents };
}

export function formatFee(cents: number, language: Language): string {
  const { group, decimal } = SEPARATORS[language];
  const digits = String(cents).padStart(3, "0");
  const wholePart = digits.slice(0, -2).replace(/\B(?=(\d{3})+$)/g, group);
  return `R$ ${wholePart}${decimal}${digits.slice(-2)}`;
}

/** The total in cents, or null when any of `fees` cannot be parsed. */
export function sumFees(fees: readonly string[]): number | null {
  let totalCents = 0;
  for (const fee of fees) {
    const { cents } = parseFee(fee);
    if (cents === undefined) return null;
    totalCents += cents;
  }
  return totalCents;
}
