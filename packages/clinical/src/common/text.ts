import { z } from "zod";
import { defineSchemaMessage } from "./fieldErrors";
import type { Localized } from "./language";
import { MAX_FIELD_LENGTH, MAX_PROSE_LENGTH } from "./limits";
import { replacePastedCharacters } from "./pastedText";

// With the u flag this range matches only unpaired surrogates, which PostgreSQL rejects.
const UNPAIRED_SURROGATE = /[\uD800-\uDFFF]/u;

// Unicode's stream-safe limit. Normalising a longer run of combining marks takes quadratic time.
const COMBINING_MARK_RUN = /[\p{M}\uFF9E\uFF9F]{31}/u;
const EXCESS_COMBINING_MARKS = /([\p{M}\uFF9E\uFF9F]{30})[\p{M}\uFF9E\uFF9F]+/gu;

// Both patterns match only such characters. Without the u flag, this test is much faster than they are.
const NON_LATIN_CHARACTER = /[\u02FF-\uFFFF]/;

function hasNonLatinMatch(text: string, pattern: RegExp): boolean {
  return NON_LATIN_CHARACTER.test(text) && pattern.test(text);
}

const stringSchema = z.string({
  error: defineSchemaMessage({
    en: "Fill in this field with text.",
    "pt-BR": "Preencha este campo com texto.",
  }),
});

export const LINE_LENGTH_MESSAGE: Localized = {
  en: `Use at most ${MAX_FIELD_LENGTH} characters.`,
  "pt-BR": `Use no máximo ${MAX_FIELD_LENGTH} caracteres.`,
};

const storableTextSchema = stringSchema
  .overwrite(replacePastedCharacters)
  .refine(
    (text) => !text.includes("\0"),
    defineSchemaMessage({
      en: "Remove the NUL character from this text.",
      "pt-BR": "Remova o caractere NUL deste texto.",
    }),
  )
  .refine(
    (text) => !hasNonLatinMatch(text, UNPAIRED_SURROGATE),
    defineSchemaMessage({
      en: "Remove the broken character from this text.",
      "pt-BR": "Remova o caractere corrompido deste texto.",
    }),
  )
  .refine((text) => !hasNonLatinMatch(text, COMBINING_MARK_RUN), {
    error: defineSchemaMessage({
      en: "One letter in this text has too many accents.",
      "pt-BR": "Uma letra deste texto tem acentos demais.",
    }),
    abort: true,
  })
  .normalize("NFC");

/** Single-line text: NFC, trimmed, with whitespace runs collapsed. May be empty. */
export const lineSchema = storableTextSchema
  .overwrite((text) => text.replace(/\s+/g, " ").trim())
  .max(MAX_FIELD_LENGTH, defineSchemaMessage(LINE_LENGTH_MESSAGE));

/** Multi-line text: NFC with LF line endings, otherwise as typed. May be empty. */
export const proseSchema = storableTextSchema
  .overwrite((text) => text.replace(/\r\n?/g, "\n"))
  .max(
    MAX_PROSE_LENGTH,
    defineSchemaMessage({
      en: "Use at most 20,000 characters.",
      "pt-BR": "Use no máximo 20.000 caracteres.",
    }),
  );

/** Accepts null as an empty string. */
export function mapNullToEmpty(schema: z.ZodString): z.ZodType<string, string | null> {
  return schema
    .nullable()
    .transform((text) => text ?? "")
    .pipe(z.string());
}

/** Parses null and blank text as null, and any other text with `schema`. */
export function mapBlankToNull(
  schema: z.ZodType<string, string>,
): z.ZodType<string | null, string | null> {
  return stringSchema
    .nullable()
    .transform((text) => (text?.trim() ? text : null))
    .pipe(schema.nullable());
}

// Unicode has no decomposition for these letters. A change needs a migration of the stored keys.
const PLAIN_SPELLINGS: Record<string, string> = {
  ł: "l",
  ø: "o",
  đ: "d",
  ð: "d",
  ħ: "h",
  ı: "i",
  ŧ: "t",
  æ: "ae",
  œ: "oe",
  ß: "ss",
  þ: "th",
};
const UNDECOMPOSED_LETTER = new RegExp(`[${Object.keys(PLAIN_SPELLINGS).join("")}]`, "g");

/** For text that no schema has checked, such as a spreadsheet's cell. */
function limitCombiningMarks(text: string): string {
  return NON_LATIN_CHARACTER.test(text) ? text.replace(EXCESS_COMBINING_MARKS, "$1") : text;
}

/** Search key that ignores letter case, accents, apostrophe variants and extra whitespace. */
export function foldText(text: string): string {
  return limitCombiningMarks(text)
    .replace(/[‘’ʼ`´]/g, "'")
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]|[\u200b-\u200f]/g, "")
    .toLowerCase()
    .replace(UNDECOMPOSED_LETTER, (letter) => PLAIN_SPELLINGS[letter] ?? letter)
    .replace(/\s+/g, " ")
    .trim();
}

/** False for text that is empty or holds only spaces and invisible characters. */
export function hasVisibleText(text: string): boolean {
  return /[^\s\p{C}]/u.test(text);
}

/** Joins the non-empty parts. */
export function joinParts(
  parts: readonly (string | null | undefined | false)[],
  separator = " · ",
): string {
  return parts.filter(Boolean).join(separator);
}
