import { defineTranslations } from "../../i18n/defineTranslations";

export const printoutTranslations = defineTranslations({
  en: {},
  "pt-BR": {},
});
