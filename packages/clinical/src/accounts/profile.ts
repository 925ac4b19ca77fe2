import { z } from "zod";
import {
  defineSchemaMessage,
  hasVisibleText,
  INVALID_PHONE_MESSAGE,
  languageSchema,
  lineSchema,
  mapBlankToNull,
  normalizePhone,
} from "../common";
import { professionSchema } from "./professional";

/** What a document prints about its issuer. */
export const registrationSchema = z.object({
  name: lineSchema.refine(
    hasVisibleText,
    defineSchemaMessage({ en: "Enter your full name.", "pt-BR": "Informe seu nome completo." }),
  ),
  profession: professionSchema,
  councilNumber: lineSchema
    .overwrite((text) => text.replace(/[ .-]/g, ""))
    .regex(
      /^\d{4,10}$/,
      defineSchemaMessage({
        en: "The council number has 4 to 10 digits.",
        "pt-BR": "O número do conselho tem de 4 a 10 dígitos.",
      }),
    ),
  councilState: lineSchema.toUpperCase().regex(
    /^[A-Z]{2}$/,
    defineSchemaMessage({
      en: "Use two letters, such as SP.",
      "pt-BR": "Use duas letras, como SP.",
    }),
  ),
  specialty: mapBlankToNull(lineSchema).optional(),
});

export const letterheadSchema = z.object({
  letterheadName: mapBlankToNull(lineSchema),
  letterheadLine: mapBlankToNull(lineSchema),
});

/** Parses blank text as null, and a number as dialled in `region` as E.164. */
export function createOptionalPhoneSchema(region: string): z.ZodType<string | null, string | null> {
  return mapBlankToNull(
    lineSchema
      .transform((text) => normalizePhone(text, region))
      .pipe(z.string({ error: defineSchemaMessage(INVALID_PHONE_MESSAGE) })),
  );
}

/** The server narrows `phone` and `timeZone`, which depend on its region and zone data. */
export const profileChangesSchema = z
  .object({
    ...registrationSchema.shape,
    ...letterheadSchema.shape,
    phone: mapBlankToNull(lineSchema),
    timeZone: lineSchema,
    documentLanguage: languageSchema,
    notificationsEnabled: z.boolean(),
  })
  .partial();
export type ProfileChanges = z.output<typeof profileChangesSchema>;

export const PROFILE_IMAGE_KINDS = ["logo", "signature"] as const;
export type ProfileImageKind = (typeof PROFILE_IMAGE_KINDS)[number];
