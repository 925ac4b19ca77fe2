import fc from "fast-check";
import { expect, test } from "vitest";
import { createPathReserver, toSlug } from "./paths";

test.each([
  ["Conceição D'Ávila", "conceicao-d-avila"],
  ["../../etc/passwd", "etc-passwd"],
  ['RX: "tórax" <PA>?.', "rx-torax-pa"],
  ["李小龍", "fallback"],
])("the slug of %s is %s", (text, expectedSlug) => {
  expect(toSlug(text, "fallback")).toBe(expectedSlug);
});

test("a slug is short, and holds only lower-case ASCII words", () => {
  fc.assert(
    fc.property(fc.string({ unit: "binary", maxLength: 200, size: "max" }), (text) => {
      expect(toSlug(text, "fallback")).toMatch(/^(?=.{1,48}$)[a-z0-9]+(-[a-z0-9]+)*$/);
    }),
  );
});

test("reserved paths never repeat", () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom("a", "A", "2", "_", " "), maxLength: 3 });
  fc.assert(
    fc.property(fc.array(textArbitrary, { maxLength: 60, size: "max" }), (texts) => {
      const reservePath = createPathReserver();
      const paths = texts.map((text) => reservePath(toSlug(text, "a")));
      expect(new Set(paths).size).toBe(texts.length);
    }),
  );
});
