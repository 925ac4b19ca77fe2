import { defineTranslations } from "../../i18n/defineTranslations";

export const templatesTranslations = defineTranslations({
  en: {},
  "pt-BR": {},
});
