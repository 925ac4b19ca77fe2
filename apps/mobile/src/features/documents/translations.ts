import { defineTranslations } from "../../i18n/defineTranslations";

export const documentsTranslations = defineTranslations({
  en: {},
  "pt-BR": {},
});
