import { z } from "zod";

export const languageSchema = z.enum(["en", "pt-BR"]);
export type Language = z.infer<typeof languageSchema>;

/** One value for each language. */
export type Localized<Value = string> = Record<Language, Value>;

export function createLocalized<Value>(getValue: (language: Language) => Value): Localized<Value> {
  return { en: getValue("en"), "pt-BR": getValue("pt-BR") };
}

/** One entry of a table of wording, in each language. */
export function pickLocalized<Key extends string>(
  wording: Localized<Record<NoInfer<Key>, string>>,
  key: Key,
): Localized {
  return createLocalized((language) => wording[language][key]);
}

/** `languageTags` are BCP 47 tags in order of preference. Every Portuguese reads as pt-BR. */
export function chooseLanguage(languageTags: readonly string[]): Language {
  const supportedCode = languageTags
    .map((tag) => tag.toLowerCase().split(/[-_]/)[0])
    .find((code) => code === "en" || code === "pt");
  return supportedCode === "pt" ? "pt-BR" : "en";
}
