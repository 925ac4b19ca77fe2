import { defineTranslations } from "../../i18n/defineTranslations";

export const wizardTranslations = defineTranslations({
  en: {},
  "pt-BR": {},
});
