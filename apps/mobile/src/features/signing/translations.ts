import { defineTranslations } from "../../i18n/defineTranslations";

export const signingTranslations = defineTranslations({
  en: {},
  "pt-BR": {},
});
