import { defineTranslations } from "../../i18n/defineTranslations";

export const homeTranslations = defineTranslations({
  en: {},
  "pt-BR": {},
});
