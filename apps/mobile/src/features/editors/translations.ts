import { defineTranslations } from "../../i18n/defineTranslations";

export const editorsTranslations = defineTranslations({
  en: {},
  "pt-BR": {},
});
