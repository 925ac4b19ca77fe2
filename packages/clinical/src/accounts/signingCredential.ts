import { z } from "zod";
import { lineSchema } from "../common";

export const PIN_LENGTH = 6;

export const pinSchema = z
  .string({ error: "Enter your 6-digit PIN." })
  .trim()
  .regex(/^\d{6}$/, "The PIN has 6 digits.");

/** One of the two is required. */
export const signingCredentialSchema = z.object({
  pin: pinSchema.nullish(),
  signingSecret: lineSchema.nullish(),
});
export type SigningCredential = z.infer<typeof signingCredentialSchema>;
