import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  type CountryCode,
} from "libphonenumber-js/max";
import { z } from "zod";
import { defineSchemaMessage } from "./fieldErrors";
import type { Localized } from "./language";
import { lineSchema } from "./text";

export const INVALID_PHONE_MESSAGE: Localized = {
  en: "Enter a valid phone number, with its area code.",
  "pt-BR": "Informe um telefone válido, com DDD.",
};

export const phoneRegionSchema = z
  .string()
  .trim()
  .toUpperCase()
  .refine(
    isSupportedCountry,
    defineSchemaMessage({
      en: "Expected an ISO 3166 country code, such as BR",
      "pt-BR": "Informe um código de país ISO 3166, como BR",
    }),
  );

export const emailSchema = lineSchema
  // An address pasted from a chat or a contact card can carry invisible formatting characters.
  .overwrite((text) => text.replace(/\p{Cf}/gu, "").trim())
  .toLowerCase()
  .pipe(
    z.email({
      error: defineSchemaMessage({
        en: "Enter a valid e-mail address.",
        "pt-BR": "Informe um e-mail válido.",
      }),
    }),
  );

/** E.164 form of `text`, or null when it is not a valid number. `region` is an ISO 3166 code. */
export function normalizePhone(text: string, region: string): string | null {
  const phone = parsePhoneNumberFromString(text, region as CountryCode);
  return phone?.isValid() ? phone.number : null;
}

export function formatPhone(e164Number: string): string {
  return parsePhoneNumberFromString(e164Number)?.formatInternational() ?? e164Number;
}
