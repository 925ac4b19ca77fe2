import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { languageSchema } from "../common";
import {
  getCatalogMeasurement,
  MEASUREMENT_CODES,
  MEASUREMENT_DEFINITIONS,
  type MeasurementCode,
} from "./catalog";
import { formatMeasuredQuantity, formatUnambiguousQuantity } from "./formatting";
import { parseQuantity } from "./parseQuantity";

const WAIST = { code: "Waist", unit: "cm", isCustom: true };

function parseText(code: MeasurementCode, text: string, defaultUnit?: string) {
  return parseQuantity(getCatalogMeasurement(code), text, defaultUnit);
}

describe("a blood pressure", () => {
  test.each([
    ["130/80", 130, 80],
    ["13x8", 130, 80],
    ["13/8", 130, 80],
    ["130x80", 130, 80],
    ["13 X 8", 130, 80],
    ["12,5x8", 125, 80],
    ["11.1×7.3", 111, 73],
    ["130 por 80", 130, 80],
    ["130 80", 130, 80],
    ["130-80", 130, 80],
    ["\u00A0130 / 80\u200B mmhg\n", 130, 80],
    ["13x8 mmHg", 130, 80],
    ["32x18 cmHg", 320, 180],
    ["30/20", 300, 200],
    ["31/20", 31, 20],
    ["60/30", 60, 30],
    ["160/0", 160, 0],
    ["180/20", 180, 20],
    ["PA: 140x90mmHg", 140, 90],
  ])("%j is %i/%i", (text, value, secondValue) => {
    expect(parseText("blood-pressure", text)).toEqual({ quantity: { value, secondValue } });
  });

  test.each([
    ["80/130", "The first number must be higher than the second."],
    ["13/80", "The first number must be higher than the second."],
    ["120/120", "The first number must be higher than the second."],
    ["130/8", "A digit seems to be missing. Write it like 160/100 or 16x10."],
    ["160/10", "A digit seems to be missing. Write it like 160/100 or 16x10."],
    ["180x11", "A digit seems to be missing. Write it like 160/100 or 16x10."],
    ["60/8", "60/8 mmHg is not possible."],
    ["1300/80", "1300/80 mmHg is not possible."],
    ["130/80 cmHg", "1300/800 mmHg is not possible."],
    ["17/11 kPa", "“kPa” is not converted. Enter the value in mmHg."],
    ["130", "Write it like 130/80 or 13x8."],
    ["130,80", "Write it like 130/80 or 13x8."],
    ["130/80/72", "Write it like 130/80 or 13x8."],
    [">180/110", "Enter the exact value, without < or >."],
  ])("%j is refused", (text, expected) => {
    expect(parseText("blood-pressure", text).error?.en).toBe(expected);
  });
});

test.each<[MeasurementCode, string, number]>([
  ["hba1c", "7,2", 7.2],
  ["hba1c", "7.2 %", 7.2],
  ["weight", "72 kg", 72],
  ["weight", "72,", 72],
  ["weight", "3250 g", 3.25],
  ["weight", "3.250", 3.25],
  ["weight", "3.250g", 3.25],
  ["weight", "3kg250", 3.25],
  ["weight", "3 kg e 050 g", 3.05],
  ["weight", "Peso: 81,3 kg", 81.3],
  ["hba1c", "HbA1c 6,8%", 6.8],
  ["phq-9", "PHQ-9: 14", 14],
  ["height", "172", 172],
  ["height", "1,72", 172],
  ["height", "1.72 m", 172],
  ["height", "1,72 cm", 172],
  ["height", "1m72", 172],
  ["height", "1m05", 105],
  ["height", "1,1", 110],
  ["height", "0,495", 49.5],
  ["temperature", "36,5°C", 36.5],
  ["temperature", "36,5 ºC", 36.5],
  ["temperature", "36.5℃", 36.5],
  ["oxygen-saturation", "98%", 98],
  ["triglycerides", "1.234,5", 1234.5],
  ["triglycerides", "1,234.5", 1234.5],
  ["creatinine", ",9", 0.9],
  ["platelets", "250.000", 250_000],
  ["platelets", "250\u202F000", 250_000],
  ["platelets", "250 mil", 250_000],
  ["platelets", "250 x10^3/uL", 250_000],
  ["platelets", "1.250.000/mm3", 1_250_000],
  ["platelets", "250 103/µL", 250_000],
  ["leukocytes", "3.250", 3250],
  ["leukocytes", "7,3 ×10⁹/L", 7300],
  ["tsh", "0,250 µUI/mL", 0.25],
  ["crp", "0,57 mg/dl", 5.7],
  ["pain", "7/10", 7],
  ["pain", "7 de 10", 7],
  ["phq-9", "0", 0],
])("%s %j is %d", (code, text, value) => {
  expect(parseText(code, text)).toEqual({ quantity: { value } });
});

test.each<[MeasurementCode, string]>([
  ["weight", "245 g"],
  ["weight", "420"],
  ["height", "24"],
  ["pulse", "300"],
  ["temperature", "13,7"],
  ["oxygen-saturation", "35"],
  ["glucose", "2656"],
  ["hba1c", "21"],
  ["creatinine", "32"],
  ["potassium", "1,1"],
  ["hemoglobin", "1,5"],
  ["platelets", "0"],
  ["leukocytes", "100"],
])("the extreme %s %j is accepted", (code, text) => {
  expect(parseText(code, text).error).toBeUndefined();
});

test.each<[MeasurementCode, string, string]>([
  ["weight", "725", "Not possible. Enter 0.2 to 650 kg."],
  ["weight", "-72", "Not possible. Enter 0.2 to 650 kg."],
  ["weight", "72 g", "Not possible. Enter 0.2 to 650 kg."],
  ["weight", "160 lb", "“lb” is not converted. Enter the value in kg."],
  ["weight", "72 5", "Enter one number."],
  ["weight", "70-72", "Enter one number."],
  ["weight", "72½", "Enter one number."],
  ["weight", "1.2.3", "Enter one number."],
  ["weight", "heavy", "Enter one number."],
  ["weight", "3kg25", "“kg25” is not converted. Enter the value in kg."],
  ["ldl", "HDL 45", "Enter one number."],
  ["phq-9", "PHQ 9", "Enter one number."],
  ["weight", ">150", "Enter the exact value, without < or >."],
  ["height", "172 m", "Not possible. Enter 20 to 275 cm."],
  ["height", "17,2", "Not possible. Enter 20 to 275 cm."],
  ["temperature", "98.6 °F", "“°F” is not converted. Enter the value in °C."],
  ["oxygen-saturation", "101", "Not possible. Enter 10 to 100 %."],
  ["glucose", "5,5 mmol/L", "“mmol/L” is not converted. Enter the value in mg/dL."],
  ["platelets", "250", "Not possible. Enter 1,000 to 15,000,000 /mm³."],
  ["phq-9", "28", "Not possible. Enter 0 to 27."],
  ["pain", "3/5", "Not possible. Enter 0 to 10."],
  ["gad-7", "7,5", "Enter a whole number."],
  ["tsh", "0,00000001", "Use fewer digits."],
])("%s %j is refused", (code, text, expected) => {
  expect(parseText(code, text).error?.en).toBe(expected);
});

describe.each<[MeasurementCode, number, string]>([
  ["fasting-glucose", 5.5, "mg/dL"],
  ["glucose", 12.4, "mg/dL"],
  ["creatinine", 62, "mg/dL"],
  ["urea", 5.2, "mg/dL"],
  ["total-cholesterol", 5.2, "mg/dL"],
  ["ldl", 3.4, "mg/dL"],
  ["hdl", 1.2, "mg/dL"],
  ["triglycerides", 1.7, "mg/dL"],
  ["uric-acid", 0.36, "mg/dL"],
  ["free-t4", 15, "ng/dL"],
])("%s %d, which is usual in SI units,", (code, value, unit) => {
  test("is refused without a unit", () => {
    expect(parseText(code, String(value)).error?.en).toBe(
      `This looks like another unit. Convert it, or write “${value} ${unit}” to confirm.`,
    );
  });

  test("is accepted with its unit", () => {
    expect(parseText(code, `${value} ${unit}`)).toEqual({ quantity: { value } });
  });
});

test.each([
  ["Inferior a 0,008", { comparator: "<", value: 0.008 }],
  ["TSH: greater than 100", { comparator: ">", value: 100 }],
  ["<0,01", { comparator: "<", value: 0.01 }],
  ["> 100", { comparator: ">", value: 100 }],
  ["≤0.005 mUI/L", { comparator: "<=", value: 0.005 }],
])("the result %j keeps its comparator", (text, quantity) => {
  expect(parseText("tsh", text)).toEqual({ quantity });
});

test.each<[MeasurementCode, string, number[]]>([
  ["leukocytes", "250.000", [250, 250_000]],
  ["ferritin", "3.250", [3.25, 3250]],
  ["psa", ">1,125", [1.125, 1125]],
])("%s %j is ambiguous", (code, text, expected) => {
  const { alternatives } = parseText(code, text);
  expect(alternatives?.map(({ quantity }) => quantity.value)).toEqual(expected);
});

test.each([
  [3250, "3 250 cm"],
  [3.25, "3,25 cm"],
  [-1_234_567.5, "-1 234 567,5 cm"],
  [-0.5, "-0,5 cm"],
])("%d is confirmed as %j", (value, expected) => {
  expect(formatUnambiguousQuantity(WAIST, { value }, "pt-BR")).toBe(expected);
});

test("the default unit applies to a text without one", () => {
  expect(parseText("weight", "3250", "g").quantity).toEqual({ value: 3.25 });
});

test("a unit in the text overrides the default unit", () => {
  expect(parseText("weight", "3250 g", "kg").quantity).toEqual({ value: 3.25 });
});

test.each([
  ["88,5 CM", { value: 88.5 }],
  ["−2,5", { value: -2.5 }],
  ["35 in", undefined],
  ["10³", undefined],
  ["3.250", undefined],
  ["1e3", undefined],
  ["12345678901234567", undefined],
])("the custom value %j gives %j", (text, expected) => {
  expect(parseQuantity(WAIST, text).quantity).toEqual(expected);
});

describe("properties", () => {
  const codeArbitrary = fc.constantFrom(
    ...MEASUREMENT_CODES.filter(
      (code) => code !== "blood-pressure" && !MEASUREMENT_DEFINITIONS[code].isDerived,
    ),
  );
  const possibleValueArbitrary = codeArbitrary.chain((code) => {
    const { range, isInteger } = MEASUREMENT_DEFINITIONS[code];
    const scale = isInteger ? 1 : 1000;
    return fc
      .integer({ min: Math.round(range[0] * scale), max: range[1] * scale })
      .map((scaledValue) => ({ code, value: scaledValue / scale }));
  });
  const textArbitrary = fc.string({
    unit: fc.constantFrom(..."0123456789012..,, <-/", "000", "g", "m"),
    maxLength: 7,
  });

  test("a formatted value is read back exactly, or is one of the alternatives", () => {
    const languageArbitrary = fc.constantFrom(...languageSchema.options);
    fc.assert(
      fc.property(possibleValueArbitrary, languageArbitrary, ({ code, value }, language) => {
        const text = formatMeasuredQuantity(getCatalogMeasurement(code), { value }, language);
        const { quantity, alternatives = [{ quantity }] } = parseText(code, text);
        expect(alternatives.map((alternative) => alternative.quantity)).toContainEqual({ value });
      }),
      { numRuns: 1000 },
    );
  });

  test("an alternative's text has only that meaning", () => {
    const ambiguousTextArbitrary = fc.stringMatching(/^[<>]?-?[1-9]\d{0,2}[.,]\d{3}( cm)?$/);
    fc.assert(
      fc.property(ambiguousTextArbitrary, (text) => {
        const { alternatives = [] } = parseQuantity(WAIST, text);
        expect(alternatives).toHaveLength(2);
        for (const alternative of alternatives) {
          expect(parseQuantity(WAIST, alternative.text).quantity).toEqual(alternative.quantity);
        }
      }),
    );
  });

  test("an accepted value has the significant digits that were typed", () => {
    function extractDigits(text: string) {
      return text.replace(/\D/g, "").replace(/^0+|0+$/g, "");
    }
    fc.assert(
      fc.property(codeArbitrary, textArbitrary, (code, text) => {
        const { quantity } = parseText(code, text);
        fc.pre(quantity !== undefined);
        const numberText = text.split("/")[0]!;
        expect(extractDigits(String(quantity.value))).toBe(extractDigits(numberText));
      }),
      { numRuns: 500 },
    );
  });

  test("a pressure is multiplied by ten only when both numbers are 30 or less", () => {
    fc.assert(
      fc.property(fc.nat(80), fc.nat(80), (systolic, diastolic) => {
        const { quantity } = parseText("blood-pressure", `${systolic}x${diastolic}`);
        fc.pre(quantity !== undefined);
        const factor = systolic <= 30 && diastolic <= 30 ? 10 : 1;
        expect(quantity).toEqual({ value: systolic * factor, secondValue: diastolic * factor });
      }),
    );
  });
});
