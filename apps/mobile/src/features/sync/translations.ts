import { defineTranslations } from "../../i18n/defineTranslations";

export const syncTranslations = defineTranslations({
  en: {},
  "pt-BR": {},
});
