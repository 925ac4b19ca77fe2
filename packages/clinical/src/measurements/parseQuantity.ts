import type { Localized } from "../common";
import { findMeasurementDefinition } from "./catalog";
import type { ValueRules } from "./definition";
import {
  createAmbiguityMessage,
  createImpossiblePressureMessage,
  createRangeMessage,
  createRequiredUnitMessage,
  createUnitMessage,
  MESSAGES,
} from "./messages";
import { normalizeValueText } from "./normalizeValueText";
import {
  formatUnambiguousNumber,
  isStorableNumber,
  listDecimalTexts,
  shiftDecimal,
} from "./numberText";
import { findUnitExponent } from "./units";
import { comparatorSchema, type MeasuredQuantity, type Measurement } from "./values";

/** One meaning of an ambiguous text, with a `text` that has only that meaning. */
export type Alternative = { quantity: MeasuredQuantity; text: string };

type ParsedQuantity =
  | { quantity: MeasuredQuantity; error?: never; alternatives?: never }
  | { quantity?: never; error: Localized; alternatives?: Alternative[] };

/** Captures the comparator, the number and the unit. Text copied from a PDF has "103/µL" for "10³/µL". */
const QUANTITY = /^([<>]=?)? ?(-?(?:\d+(?:[.,]\d+| (?!10[39]\/)\d{3}(?!\d))*[.,]?|[.,]\d+)) ?(.*)$/;
/** Captures the systolic, the diastolic and the unit. */
const PRESSURE = /^(\d+(?:[.,]\d+)?)(?: ?(?:[/\\x×*-]|por|over) ?| )(\d+(?:[.,]\d+)?) ?(.*)$/i;

/** Up to this, both numbers of a pressure are in cmHg, as in "13x8". */
const MAX_ABBREVIATED_PRESSURE = 30;
const DIASTOLIC_RULES: ValueRules = {
  unit: "mmHg",
  range: [10, 400],
  allowsZero: true,
  isInteger: true,
};

function isInRange(value: number, { range: [min, max], allowsZero = false }: ValueRules): boolean {
  return (value >= min && value <= max) || (allowsZero && value === 0);
}

function isPossible(value: number, rules: ValueRules): boolean {
  return isInRange(value, rules) && (!rules.isInteger || Number.isInteger(value));
}

function requiresUnit(value: number, { unitlessRange }: ValueRules): boolean {
  return unitlessRange !== undefined && (value < unitlessRange[0] || value > unitlessRange[1]);
}

/** False for what is left of a mistyped number, such as the "5" of "72 5". */
function hasUnitSymbol(text: string): boolean {
  return /[\p{L}%°]/u.test(text);
}

function parsePressure(text: string, rules: ValueRules, defaultUnit: string): ParsedQuantity {
  const [, systolicText, diastolicText, typedUnit] = PRESSURE.exec(text) ?? [];
  if (!systolicText || !diastolicText) return { error: MESSAGES.invalidPressure };
  const unit = typedUnit || defaultUnit || rules.unit;
  const unitExponent = findUnitExponent(rules, unit);
  if (unitExponent === undefined) {
    return {
      error: hasUnitSymbol(unit) ? createUnitMessage(unit, rules) : MESSAGES.invalidPressure,
    };
  }

  const systolic = systolicText.replace(",", ".");
  const diastolic = diastolicText.replace(",", ".");
  const isAbbreviated = Math.max(Number(systolic), Number(diastolic)) <= MAX_ABBREVIATED_PRESSURE;
  const exponent = isAbbreviated ? 1 : unitExponent;
  const value = shiftDecimal(systolic, exponent);
  const secondValue = shiftDecimal(diastolic, exponent);
  if (secondValue >= value) return { error: MESSAGES.reversedPressure };
  // "160/10" is 160/100 with only its diastolic abbreviated.
  if (secondValue > 0 && secondValue * 10 < value && isPossible(value, rules)) {
    return { error: MESSAGES.mixedPressure };
  }
  return isPossible(value, rules) && isPossible(secondValue, DIASTOLIC_RULES)
    ? { quantity: { value, secondValue } }
    : { error: createImpossiblePressureMessage(value, secondValue) };
}

/** The powers of ten by which a number in `unit` may convert. Empty when the unit is not accepted. */
function listExponents(rules: ValueRules, unit: string): number[] {
  const unitExponent = unit ? findUnitExponent(rules, unit) : 0;
  const exponents = unitExponent === 0 ? [0, rules.impliedExponent] : [unitExponent];
  return exponents.filter((exponent) => exponent !== undefined);
}

function parseNumber(text: string, rules: ValueRules, defaultUnit: string): ParsedQuantity {
  const [, comparatorText, numberText = "", typedUnit] = QUANTITY.exec(text) ?? [];
  const decimalTexts = numberText ? listDecimalTexts(numberText) : [];
  if (decimalTexts.length === 0) return { error: MESSAGES.invalidNumber };
  const unit = typedUnit || defaultUnit;
  const exponents = listExponents(rules, unit);
  if (exponents.length === 0) {
    // A score out of another maximum, such as "3/5", is in another unit too.
    const isUnit = hasUnitSymbol(unit) || (unit.startsWith("/") && rules.unit.startsWith("/"));
    return { error: isUnit ? createUnitMessage(unit, rules) : MESSAGES.invalidNumber };
  }

  const comparator = comparatorSchema.safeParse(comparatorText).data;
  const decimalSeparator = numberText.includes(",") ? "," : ".";
  const candidates = decimalTexts.flatMap((decimalText) =>
    exponents.map((exponent) => ({
      quantity: { value: shiftDecimal(decimalText, exponent), ...(comparator && { comparator }) },
      text: text.replace(
        numberText,
        formatUnambiguousNumber(Number(decimalText), decimalSeparator),
      ),
    })),
  );
  const alternatives = candidates.filter(({ quantity }) => isPossible(quantity.value, rules));
  if (alternatives.length > 1) {
    const texts = alternatives.map((alternative) => alternative.text);
    return { error: createAmbiguityMessage(text, texts), alternatives };
  }

  const quantity = alternatives[0]?.quantity;
  if (quantity && !unit && requiresUnit(quantity.value, rules)) {
    return { error: createRequiredUnitMessage(text, rules.unit) };
  }
  if (quantity) {
    return isStorableNumber(quantity.value) ? { quantity } : { error: MESSAGES.tooManyDigits };
  }
  const isFraction = candidates.some((candidate) => isInRange(candidate.quantity.value, rules));
  return { error: isFraction ? MESSAGES.notInteger : createRangeMessage(rules) };
}

/**
 * Reads a value as people type it, into `measurement.unit`. `defaultUnit` applies when the text
 * names no unit of its own.
 */
export function parseQuantity(
  measurement: Measurement,
  typedText: string,
  defaultUnit = "",
): ParsedQuantity {
  const text = normalizeValueText(typedText, measurement.code);
  if (text === "") return { error: MESSAGES.missingValue };

  const definition = findMeasurementDefinition(measurement);
  if (!definition) {
    return parseNumber(text, { unit: measurement.unit, range: [-Infinity, Infinity] }, defaultUnit);
  }
  if (definition.category !== "laboratory" && /^[<>]/.test(text)) {
    return { error: MESSAGES.unexpectedComparator };
  }
  const parse = measurement.code === "blood-pressure" ? parsePressure : parseNumber;
  return parse(text, definition, defaultUnit);
}
