import { defineTranslations } from "../../i18n/defineTranslations";

export const documentDetailTranslations = defineTranslations({
  en: {},
  "pt-BR": {},
});
