import { languageSchema, type Localized } from "@rubrica/clinical/common";

/** Each in its own language, so that a reader finds theirs whatever the app shows. */
export const LANGUAGE_NAMES: Localized = { en: "English", "pt-BR": "Português (Brasil)" };

export const LANGUAGE_OPTIONS = languageSchema.options.map((value) => ({
  value,
  label: LANGUAGE_NAMES[value],
}));
