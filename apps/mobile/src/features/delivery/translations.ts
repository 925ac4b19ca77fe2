import { defineTranslations } from "../../i18n/defineTranslations";

export const deliveryTranslations = defineTranslations({
  en: {},
  "pt-BR": {},
});
