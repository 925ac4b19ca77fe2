import { defineTranslations } from "../../i18n/defineTranslations";

export const suggestionsTranslations = defineTranslations({
  en: {},
  "pt-BR": {},
});
