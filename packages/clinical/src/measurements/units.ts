import { foldText } from "../common";
import type { ValueRules } from "./definition";

/** One key for the spellings of a unit: `µUI/mL` and `mcIU/ml`, or `×10³/µL` and `10^3/uL`. */
export function foldUnit(unit: string): string {
  // Brazilian keyboards offer the ordinal indicator more readily than the degree sign.
  return foldText(unit.replace(/[º˚]/g, "°"))
    .replace(/[\s^*[\]]/g, "")
    .replace(/^[x×](?=10)/, "")
    .replace(/μ|mc(?=g|l|mol|iu|u)/g, "u")
    .replace(/ui(?=\/|$)/, "iu");
}

/** The power of ten that converts `typedUnit` to `rules.unit`, or undefined when none does. */
export function findUnitExponent(
  rules: ValueRules & { ucumCode?: string },
  typedUnit: string,
): number | undefined {
  const { unit, ucumCode = unit, unitExponents } = rules;
  const foldedUnit = foldUnit(typedUnit);
  const exponents = Object.entries({ [unit]: 0, [ucumCode]: 0, ...unitExponents });
  return exponents.find(([candidate]) => foldUnit(candidate) === foldedUnit)?.[1];
}
