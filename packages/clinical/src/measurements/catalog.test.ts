import { expect, test } from "vitest";
import { findMeasurementCode, MEASUREMENT_CODES, MEASUREMENT_DEFINITIONS } from "./catalog";

/** LOINC's check digit is Luhn's. */
function hasValidCheckDigit(loincCode: string): boolean {
  const digits = [...loincCode.replace("-", "")].reverse().map(Number);
  const weightedDigits = digits.map((digit, index) => digit * (1 + (index % 2))).join("");
  return [...weightedDigits].reduce((sum, digit) => sum + Number(digit), 0) % 10 === 0;
}

test.each(MEASUREMENT_CODES)("the LOINC code of %s has a valid check digit", (code) => {
  expect(hasValidCheckDigit(MEASUREMENT_DEFINITIONS[code].loincCode)).toBe(true);
});

test.each(MEASUREMENT_CODES)("no name of %s belongs to another measurement", (code) => {
  const { name, shortName = name } = MEASUREMENT_DEFINITIONS[code];
  const names = [code, ...Object.values(name), ...Object.values(shortName)];
  expect(new Set(names.map(findMeasurementCode))).toEqual(new Set([code]));
});
