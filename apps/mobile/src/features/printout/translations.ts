import { defineTranslations } from "../../i18n/defineTranslations";

export const printoutTranslations = defineTranslations({
  en: {
    images: {
      logo: "Clinic logo",
      signature: "Signature",
    },
  },
  "pt-BR": {
    images: {
      logo: "Logotipo da clínica",
      signature: "Assinatura",
    },
  },
});
