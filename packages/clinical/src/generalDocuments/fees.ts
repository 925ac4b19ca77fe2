import { formatNumber, type Language, type Localized } from "../common";

type ParsedFee = { cents: number; error?: never } | { cents?: never; error: Localized };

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

const MESSAGES = {
  missing: {
    en: "Enter the fee, or 0 for no charge.",
    "pt-BR": "Informe o valor, ou 0 se não houver cobrança.",
  },
  formatAmbiguous: (fee: string, digits: number): Localized => ({
    en: `“${fee}” can be read in two ways. Write ${digits}, or use two decimals.`,
    "pt-BR": `“${fee}” pode ser lido de duas formas. Escreva ${digits} ou inclua os centavos.`,
  }),
  formatInvalid: (fee: string): Localized => ({
    en: `“${fee}” is not a fee. Write it like 200 or 1.234,50.`,
    "pt-BR": `“${fee}” não é um valor válido. Escreva como 200 ou 1.234,50.`,
  }),
  formatTooLarge: (fee: string): Localized => ({
    en: `“${fee}” is too large for a fee.`,
    "pt-BR": `“${fee}” é um valor alto demais.`,
  }),
};

/** Parses an amount in reais, in Brazilian or English notation, to integer cents. */
export function parseFee(text: string): ParsedFee {
  const typedFee = text.trim();
  const amount = typedFee.replace(/^R\$\s*/i, "");
  if (amount === "") return { error: MESSAGES.missing };
  if (AMBIGUOUS_FEE.test(amount)) {
    const digits = Number(amount.replace(/\D/g, ""));
    return { error: MESSAGES.formatAmbiguous(typedFee, digits) };
  }

  const match = FEE_PATTERNS.map((pattern) => pattern.exec(amount)).find(Boolean);
  if (!match) return { error: MESSAGES.formatInvalid(typedFee) };
  const [, wholePart = "", decimals = ""] = match;
  const cents = Number(wholePart.replace(/\D/g, "") + decimals.padEnd(2, "0"));
  return cents > MAX_FEE_CENTS ? { error: MESSAGES.formatTooLarge(typedFee) } : { cents };
}

export function formatFee(cents: number, language: Language): string {
  return `R$ ${formatNumber(cents / 100, language, 2)}`;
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
