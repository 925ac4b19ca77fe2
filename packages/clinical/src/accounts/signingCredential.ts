import { z } from "zod";
import { defineSchemaMessage, lineSchema, type Localized } from "../common";

export const PIN_LENGTH = 6;

export const MISSING_PIN_MESSAGE: Localized = {
  en: "Enter your 6-digit PIN.",
  "pt-BR": "Digite seu PIN de 6 dígitos.",
};

export const pinSchema = z
  .string({ error: defineSchemaMessage(MISSING_PIN_MESSAGE) })
  .trim()
  .regex(
    /^\d{6}$/,
    defineSchemaMessage({ en: "The PIN has 6 digits.", "pt-BR": "O PIN tem 6 dígitos." }),
  );

const DIGIT_RUNS = ["012345678901234", "987654321098765"];
/** 121212, 123123, 112233, 111222 and 123321, with any digits. */
const REPEATED_DIGITS = [/^(..)\1\1$/, /^(...)\1$/, /^(?:(.)\1+)+$/, /^(.)(.)(.)\3\2\1$/];

function isGuessablePin(pin: string): boolean {
  return (
    DIGIT_RUNS.some((digitRun) => digitRun.includes(pin)) ||
    REPEATED_DIGITS.some((pattern) => pattern.test(pin))
  );
}

/** For a PIN that is being set. One that is already stored keeps working. */
export const unguessablePinSchema = pinSchema.refine(
  (pin) => pin.length !== PIN_LENGTH || !isGuessablePin(pin),
  defineSchemaMessage({
    en: "This PIN is too easy to guess. Avoid repeats and runs, such as 000000 or 123456.",
    "pt-BR": "Este PIN é fácil de adivinhar. Evite repetições e sequências, como 000000 ou 123456.",
  }),
);

/** One of the two is required. */
export const signingCredentialSchema = z.object({
  pin: pinSchema.nullish(),
  signingSecret: lineSchema.nullish(),
});
export type SigningCredential = z.infer<typeof signingCredentialSchema>;
