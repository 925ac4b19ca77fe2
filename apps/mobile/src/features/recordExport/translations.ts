import { defineTranslations } from "../../i18n/defineTranslations";

export const recordExportTranslations = defineTranslations({
  en: {},
  "pt-BR": {},
});
