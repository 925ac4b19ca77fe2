import { defineTranslations } from "../../i18n/defineTranslations";

export const lockTranslations = defineTranslations({
  en: {},
  "pt-BR": {},
});
