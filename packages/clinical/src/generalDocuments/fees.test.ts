import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { formatFee, parseFee, sumFees } from "./fees";

const centsArbitrary = fc.integer({ min: 0, max: 9_999_999_999 });
const languageArbitrary = fc.constantFrom("en" as const, "pt-BR" as const);

describe("parseFee", () => {
  it.each([
    ["1.234,50", 123_450],
    ["1,234.50", 123_450],
    ["1234.5", 123_450],
    ["1234,5", 123_450],
    ["1 234,50", 123_450],
    ["R$ 200", 20_000],
    [" r$200,00 ", 20_000],
    ["R$\u00a01.234,50", 123_450],
    ["1.234.567", 123_456_700],
    ["0", 0],
    ["0,05", 5],
  ])("reads %j as %i cents", (text, cents) => {
    expect(parseFee(text)).toEqual({ cents });
  });

  it.each(["1.234", "1,234", "R$ 2.500"])("refuses the ambiguous %j by name", (text) => {
    expect(parseFee(text).error?.en).toContain(`“${text}” can be read in two ways`);
  });

  it.each(["-5", "1e3", "12,34,56", "1.23.4", "1234,567", "$200", "two", "1.234.50"])(
    "refuses %j by name",
    (text) => {
      expect(parseFee(text).error?.en).toContain(`“${text}” is not a fee`);
    },
  );

  it("refuses an amount that could not be added exactly", () => {
    expect(parseFee("9".repeat(20)).error?.en).toContain("too large");
  });

  it("reads back any formatted fee", () => {
    fc.assert(
      fc.property(centsArbitrary, languageArbitrary, (cents, language) => {
        expect(parseFee(formatFee(cents, language))).toEqual({ cents });
      }),
    );
  });
});

describe("formatFee", () => {
  it("uses each language's separators", () => {
    expect([formatFee(123_450, "en"), formatFee(123_450, "pt-BR")]).toEqual([
      "R$ 1,234.50",
      "R$ 1.234,50",
    ]);
  });
});

describe("sumFees", () => {
  it("adds fees in mixed notations exactly", () => {
    fc.assert(
      fc.property(
        fc.array(fc.tuple(centsArbitrary, languageArbitrary), { maxLength: 100 }),
        (fees) => {
          const expectedTotal = fees.reduce((total, [cents]) => total + BigInt(cents), 0n);
          const total = sumFees(fees.map(([cents, language]) => formatFee(cents, language)));
          expect(BigInt(total!)).toBe(expectedTotal);
        },
      ),
    );
  });

  it("gives no total while one fee is unreadable", () => {
    expect(sumFees(["200", "1.234"])).toBeNull();
  });
});
