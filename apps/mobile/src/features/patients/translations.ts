import { defineTranslations } from "../../i18n/defineTranslations";

export const patientsTranslations = defineTranslations({
  en: {},
  "pt-BR": {},
});
