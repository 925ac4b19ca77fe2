import { defineTranslations } from "../../i18n/defineTranslations";

export const prescriptionsTranslations = defineTranslations({
  en: {},
  "pt-BR": {},
});
