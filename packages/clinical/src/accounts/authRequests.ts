import { z } from "zod";
import {
  defineSchemaMessage,
  emailSchema,
  idSchema,
  languageSchema,
  LINE_LENGTH_MESSAGE,
  lineSchema,
  mapBlankToNull,
  MAX_FIELD_LENGTH,
} from "../common";
import { professionalSchema } from "./professional";
import { registrationSchema } from "./profile";
import { pinSchema, unguessablePinSchema } from "./signingCredential";

export const EMAIL_CODE_LENGTH = 6;
export const EMAIL_CODE_LIFETIME_MINUTES = 10;
export const MIN_PASSWORD_LENGTH = 8;

const MISSING_PASSWORD_MESSAGE = defineSchemaMessage({
  en: "Enter your password.",
  "pt-BR": "Informe sua senha.",
});

const passwordTextSchema = z
  .string({ error: MISSING_PASSWORD_MESSAGE })
  .max(MAX_FIELD_LENGTH, defineSchemaMessage(LINE_LENGTH_MESSAGE))
  .refine(
    (text) => !text.includes("\0"),
    defineSchemaMessage({
      en: "Remove the NUL character from this password.",
      "pt-BR": "Remova o caractere NUL desta senha.",
    }),
  );

const currentPasswordSchema = passwordTextSchema.min(1, MISSING_PASSWORD_MESSAGE);

const newPasswordSchema = passwordTextSchema.min(
  MIN_PASSWORD_LENGTH,
  defineSchemaMessage({
    en: `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
    "pt-BR": `Use pelo menos ${MIN_PASSWORD_LENGTH} caracteres.`,
  }),
);

export const emailCodeSchema = z
  .string({
    error: defineSchemaMessage({
      en: "Enter the code from the e-mail.",
      "pt-BR": "Digite o código recebido por e-mail.",
    }),
  })
  .overwrite((text) => text.replace(/[\s-]/g, ""))
  .regex(
    /^\d{6}$/,
    defineSchemaMessage({ en: "The code has 6 digits.", "pt-BR": "O código tem 6 dígitos." }),
  );

export const signUpSchema = registrationSchema.extend({
  email: emailSchema,
  password: newPasswordSchema,
  timeZone: lineSchema,
  /** Defaults to the language of the request. */
  documentLanguage: languageSchema.optional(),
});
export type SignUpRequest = z.output<typeof signUpSchema>;

export const signInSchema = z.object({ email: emailSchema, password: currentPasswordSchema });
export type SignInRequest = z.output<typeof signInSchema>;

export const challengeSchema = z.object({ challengeId: idSchema });
export type Challenge = z.output<typeof challengeSchema>;

export const challengeAnswerSchema = challengeSchema.extend({ code: emailCodeSchema });
export type ChallengeAnswer = z.output<typeof challengeAnswerSchema>;

export const signInAnswerSchema = challengeAnswerSchema.extend({
  /** Names the new session in the list of signed-in phones. */
  deviceName: mapBlankToNull(lineSchema).optional(),
});
export type SignInAnswer = z.output<typeof signInAnswerSchema>;

export const signInResultSchema = z.object({ token: z.string(), professional: professionalSchema });
export type SignInResult = z.output<typeof signInResultSchema>;

export const passwordRecoverySchema = z.object({ email: emailSchema });

export const passwordResetSchema = signInAnswerSchema.extend({
  password: newPasswordSchema,
  /** Required when the account has a PIN. */
  pin: mapBlankToNull(pinSchema).optional(),
});
export type PasswordResetRequest = z.output<typeof passwordResetSchema>;

export const passwordConfirmationSchema = z.object({ password: currentPasswordSchema });
export type PasswordConfirmation = z.output<typeof passwordConfirmationSchema>;

export const passwordChangeSchema = z.object({
  currentPassword: currentPasswordSchema,
  password: newPasswordSchema,
});
export type PasswordChange = z.output<typeof passwordChangeSchema>;

export const emailChangeSchema = passwordConfirmationSchema.extend({ email: emailSchema });
export type EmailChange = z.output<typeof emailChangeSchema>;

export const setPinSchema = passwordConfirmationSchema.extend({
  pin: unguessablePinSchema,
  /** Required when the account has a PIN. */
  currentPin: pinSchema.nullish(),
});
export type SetPinRequest = z.output<typeof setPinSchema>;

export const pinResetSchema = challengeAnswerSchema.extend({ pin: unguessablePinSchema });
export type PinResetRequest = z.output<typeof pinResetSchema>;
