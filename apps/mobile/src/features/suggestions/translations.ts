import { defineTranslations } from "../../i18n/defineTranslations";

export const suggestionsTranslations = defineTranslations({
  en: {
    typeDescriptions: {
      certificate: "Days of leave",
      exam: "Laboratory tests and imaging",
      prescription: "Medicines, checked as you write",
    },
  },
  "pt-BR": {
    typeDescriptions: {
      certificate: "Dias de afastamento",
      exam: "Laboratório e imagem",
      prescription: "Medicamentos, verificados ao digitar",
    },
  },
});
