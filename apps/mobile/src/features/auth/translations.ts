import { defineTranslations } from "../../i18n/defineTranslations";

export const authTranslations = defineTranslations({
  en: {},
  "pt-BR": {},
});
