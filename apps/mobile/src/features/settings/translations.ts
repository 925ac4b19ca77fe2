import { defineTranslations } from "../../i18n/defineTranslations";

export const settingsTranslations = defineTranslations({
  en: {},
  "pt-BR": {},
});
