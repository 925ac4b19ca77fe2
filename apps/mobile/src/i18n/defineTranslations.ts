type Messages = { readonly [key: string]: string | Messages };

type Translation<Source> = {
  [Key in keyof Source]: Source[Key] extends string ? string : Translation<Source[Key]>;
};

/**
 * CLDR counts 0 as singular in Portuguese, and gives millions a category of their own.
 * Brazilians use the plural for both.
 */
function addPluralForms(messages: Messages): Messages {
  return Object.fromEntries(
    Object.entries(messages).flatMap(([key, value]): [string, string | Messages][] => {
      if (typeof value !== "string") return [[key, addPluralForms(value)]];
      if (!key.endsWith("_other")) return [[key, value]];
      return ["_zero", "_many", "_other"].map((suffix) => [key.replace(/_other$/, suffix), value]);
    }),
  );
}

/** One feature's catalogue. A key that only one language has fails the type check. */
export function defineTranslations<const English extends Messages>(translations: {
  en: English;
  "pt-BR": NoInfer<Translation<English>>;
}): { en: English; "pt-BR": Messages } {
  return { en: translations.en, "pt-BR": addPluralForms(translations["pt-BR"] as Messages) };
}
