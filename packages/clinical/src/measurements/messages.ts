import { formatNumber, type Localized } from "../common";
import type { ValueRules } from "./definition";

export const MAX_NAME_LENGTH = 60;
export const MAX_UNIT_LENGTH = 20;

export const MESSAGES = {
  missingValue: { en: "Enter the value.", "pt-BR": "Informe o valor." },
  missingName: { en: "Enter the name.", "pt-BR": "Informe o nome." },
  missingUnit: {
    en: "Enter the unit, such as cm, mg/dL or points.",
    "pt-BR": "Informe a unidade, como cm, mg/dL ou pontos.",
  },
  longName: {
    en: `Use at most ${MAX_NAME_LENGTH} characters.`,
    "pt-BR": `Use no máximo ${MAX_NAME_LENGTH} caracteres.`,
  },
  longUnit: {
    en: `Use at most ${MAX_UNIT_LENGTH} characters.`,
    "pt-BR": `Use no máximo ${MAX_UNIT_LENGTH} caracteres.`,
  },
  derived: {
    en: "BMI is calculated from weight and height, and eGFR from creatinine. Enter those instead.",
    "pt-BR":
      "O IMC é calculado com peso e altura, e a TFGe com a creatinina. Informe esses valores.",
  },
  invalidNumber: { en: "Enter one number.", "pt-BR": "Informe um só número." },
  tooManyDigits: { en: "Use fewer digits.", "pt-BR": "Use menos dígitos." },
  notInteger: { en: "Enter a whole number.", "pt-BR": "Informe um número inteiro." },
  unexpectedComparator: {
    en: "Enter the exact value, without < or >.",
    "pt-BR": "Informe o valor exato, sem < ou >.",
  },
  invalidPressure: {
    en: "Write it like 130/80 or 13x8.",
    "pt-BR": "Escreva como 130/80 ou 13x8.",
  },
  mixedPressure: {
    en: "A digit seems to be missing. Write it like 160/100 or 16x10.",
    "pt-BR": "Parece faltar um dígito. Escreva como 160/100 ou 16x10.",
  },
  reversedPressure: {
    en: "The first number must be higher than the second.",
    "pt-BR": "O primeiro número deve ser maior que o segundo.",
  },
} satisfies Record<string, Localized>;

export function createImpossiblePressureMessage(systolic: number, diastolic: number): Localized {
  const english = `${systolic}/${diastolic}`;
  return {
    en: `${english} mmHg is not possible.`,
    "pt-BR": `${english.replaceAll(".", ",")} mmHg não é possível.`,
  };
}

/** A ratio has no unit, and a score's is its maximum, such as "/27". */
function isDimensionless(unit: string): boolean {
  return /^(\/\d+)?$/.test(unit);
}

export function createRangeMessage({ range: [min, max], unit }: ValueRules): Localized {
  const suffix = isDimensionless(unit) ? "" : ` ${unit}`;
  return {
    en: `Not possible. Enter ${formatNumber(min, "en")} to ${formatNumber(max, "en")}${suffix}.`,
    "pt-BR": `Valor impossível. Informe de ${formatNumber(min, "pt-BR")} a ${formatNumber(max, "pt-BR")}${suffix}.`,
  };
}

export function createUnitMessage(typedUnit: string, rules: ValueRules): Localized {
  const { unit } = rules;
  if (isDimensionless(unit)) return createRangeMessage(rules);
  return {
    en: `“${typedUnit}” is not converted. Enter the value in ${unit}.`,
    "pt-BR": `Não há conversão de “${typedUnit}”. Informe o valor em ${unit}.`,
  };
}

export function createRequiredUnitMessage(text: string, unit: string): Localized {
  return {
    en: `This looks like another unit. Convert it, or write “${text} ${unit}” to confirm.`,
    "pt-BR": `Parece estar em outra unidade. Converta, ou escreva “${text} ${unit}” para confirmar.`,
  };
}

export function createListedNameMessage(unit: string): Localized {
  return {
    en: `The list has this name in another unit. To record it in “${unit}”, change the name.`,
    "pt-BR": `A lista tem este nome em outra unidade. Para registrar em “${unit}”, mude o nome.`,
  };
}

export function createAmbiguityMessage(text: string, alternatives: string[]): Localized {
  return {
    en: `“${text}” can be read in two ways. Write ${alternatives.join(" or ")}.`,
    "pt-BR": `“${text}” pode ser lido de duas formas. Escreva ${alternatives.join(" ou ")}.`,
  };
}
