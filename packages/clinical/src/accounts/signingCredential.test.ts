import { expect, test } from "vitest";
import { pinSchema, unguessablePinSchema } from "./signingCredential";

test.each([
  "000000",
  "123456",
  "654321",
  "890123",
  "121212",
  "123123",
  "112233",
  "111222",
  "123321",
  " 123456 ",
])("%j is refused as a new PIN", (pin) => {
  expect(unguessablePinSchema.safeParse(pin).error?.message).toContain("too easy to guess");
});

test.each(["481926", "135790", "004817", "112358"])("%s is accepted as a new PIN", (pin) => {
  expect(unguessablePinSchema.parse(pin)).toBe(pin);
});

test("a guessable PIN is still accepted as the current one", () => {
  expect(pinSchema.parse("123456")).toBe("123456");
});
