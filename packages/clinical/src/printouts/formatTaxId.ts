import type { Language } from "../common";

const CPF_LABEL = /^cpf/i;
const CPF_GROUPS = /^(\d{3})(\d{3})(\d{3})(\d{2})$/;

function computeCheckDigit(digits: string): number {
  const sum = [...digits].reduce(
    (total, digit, index) => total + Number(digit) * (digits.length + 1 - index),
    0,
  );
  return ((sum * 10) % 11) % 10;
}

export function hasCpfCheckDigits(digits: string): boolean {
  return [9, 10].every(
    (index) => computeCheckDigit(digits.slice(0, index)) === Number(digits[index]),
  );
}

/** A CPF as `111.444.777-35`. Other countries also use 11 digits, and those print as typed. */
export function formatTaxId(taxId: string, language: Language): string {
  const digits = taxId.replace(CPF_LABEL, "").replace(/[\s.:/–-]/g, "");
  if (!CPF_GROUPS.test(digits)) return taxId;
  // A Portuguese document labels every tax ID as a CPF.
  const isCpf = language === "pt-BR" || CPF_LABEL.test(taxId) || hasCpfCheckDigits(digits);
  return isCpf ? digits.replace(CPF_GROUPS, "$1.$2.$3-$4") : taxId;
}
