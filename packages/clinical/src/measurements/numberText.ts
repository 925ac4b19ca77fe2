const PLAIN_NUMBER = /^(-?\d*)(?:[.,](\d*))?$/;
/** The group separator is a point, a comma or a space, and the decimal separator differs from it. */
const GROUPED_NUMBER = /^(-?[1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;

/** Within these, a double holds the typed digits exactly, and prints with no exponent. */
const STORABLE_NUMBER = /^-?(?=[\d.]{1,15}$)\d+(\.\d{1,6})?$/;

/**
 * What `numberText` means in Brazilian or English notation, as decimals with a point. Only one
 * separator before exactly three digits gives two: "3.250" is "3.250" or "3250".
 */
export function listDecimalTexts(numberText: string): string[] {
  const plain = PLAIN_NUMBER.exec(numberText);
  const grouped = GROUPED_NUMBER.exec(numberText);
  return [
    plain && `${plain[1]}.${plain[2] ?? ""}`,
    grouped && `${grouped[1]?.replace(/[., ]/g, "")}.${grouped[3] ?? ""}`,
  ].filter((decimalText) => decimalText !== null);
}

/** Moves the decimal point, because multiplying is inexact: 1.1 × 100 is 110.00000000000001. */
export function shiftDecimal(decimalText: string, exponent: number): number {
  // Adding zero turns -0 into 0.
  return Number(`${decimalText}e${exponent}`) + 0;
}

export function isStorableNumber(value: number): boolean {
  return STORABLE_NUMBER.test(String(value));
}

/** A text for which `listDecimalTexts` gives only `value`. */
export function formatUnambiguousNumber(value: number, decimalSeparator = "."): string {
  return String(value)
    .replace(/\.\d{3}$/, "$&0")
    .replace(".", decimalSeparator);
}
