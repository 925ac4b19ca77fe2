import { defineTranslations } from "../../i18n/defineTranslations";

export const decisionSupportTranslations = defineTranslations({
  en: {},
  "pt-BR": {},
});
