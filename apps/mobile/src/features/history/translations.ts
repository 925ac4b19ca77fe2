import { defineTranslations } from "../../i18n/defineTranslations";

export const historyTranslations = defineTranslations({
  en: {},
  "pt-BR": {},
});
