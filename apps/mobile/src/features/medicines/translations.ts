import { defineTranslations } from "../../i18n/defineTranslations";

export const medicinesTranslations = defineTranslations({
  en: {},
  "pt-BR": {},
});
