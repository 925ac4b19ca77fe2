import fc from "fast-check";
import { expect, test } from "vitest";
import { emailSchema, normalizePhone } from "./contacts";
import { foldText, lineSchema, mapBlankToNull, proseSchema } from "./text";

test("a line loses stray whitespace and is stored as NFC", () => {
  expect(lineSchema.parse(" Joa\u0303o\u00a0 Reis\n")).toBe("João Reis");
});

test("prose keeps its blank lines and symbols", () => {
  expect(proseSchema.parse("INR <3.5 & R$ 200\r\n\r\n  Call")).toBe("INR <3.5 & R$ 200\n\n  Call");
});

test.each([
  [200, lineSchema],
  [20_000, proseSchema],
])("text of %i characters is the longest accepted", (maxLength, schema) => {
  expect(schema.safeParse("a".repeat(maxLength)).success).toBe(true);
  expect(schema.safeParse("a".repeat(maxLength + 1)).success).toBe(false);
});

test.each([
  ["a\0b", "NUL"],
  ["a\ud83d", "broken character"],
  [`a${"\u0301".repeat(31)}`, "too many accents"],
])("unstorable text %j is refused by cause", (text, expectedCause) => {
  expect(() => proseSchema.parse(text)).toThrow(expectedCause);
});

test("an emoji is not mistaken for a broken character", () => {
  expect(proseSchema.parse("Get well 🙂")).toBe("Get well 🙂");
});

test("parsing a line twice gives the same text", () => {
  fc.assert(
    fc.property(fc.string({ unit: "grapheme" }), (text) => {
      const parsedText = lineSchema.parse(text);
      expect(lineSchema.parse(parsedText)).toBe(parsedText);
    }),
  );
});

test.each(["D'Ávila", "d’avila", " D´AVILA "])("%s folds to one search key", (name) => {
  expect(foldText(name)).toBe("d'avila");
});

test.each([
  ["Łukasz", "lukasz"],
  ["Øster", "oster"],
  ["Đặng", "dang"],
  ["Yıldız", "yildiz"],
  ["Weiß", "weiss"],
  ["Sæther", "saether"],
])("%s folds to plain letters", (name, expectedKey) => {
  expect(foldText(name)).toBe(expectedKey);
});

test("folding keeps at most 30 combining marks in a run", () => {
  expect(foldText(`a${"\u20D0\u20D2".repeat(5000)}b`)).toHaveLength(32);
});

test("a blank optional field is null", () => {
  expect(mapBlankToNull(emailSchema).parse("  ")).toBeNull();
});

test("an e-mail address is trimmed and lower-cased", () => {
  expect(emailSchema.parse(" Ana@Example.Test ")).toBe("ana@example.test");
});

test.each(["(11) 98765-4321", "11987654321", "+55 11 98765 4321", "011 98765-4321"])(
  "phone %s is stored as E.164",
  (phone) => {
    expect(normalizePhone(phone, "BR")).toBe("+5511987654321");
  },
);
