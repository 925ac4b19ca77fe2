// Hermes has no Intl.PluralRules, which i18next requires.
import "intl-pluralrules";
import { createLocalized, type Language } from "@rubrica/clinical/common";
import i18next from "i18next";
import { initReactI18next } from "react-i18next";
import { commonTranslations } from "./i18n/commonTranslations";

const NAMESPACES = {
  common: commonTranslations,
};

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: { [Name in keyof typeof NAMESPACES]: (typeof NAMESPACES)[Name]["en"] };
    strictKeyChecks: true;
  }
}

export function initializeTranslations(initialLanguage: Language): void {
  void i18next.use(initReactI18next).init({
    lng: initialLanguage,
    fallbackLng: false,
    load: "currentOnly",
    defaultNS: "common",
    ns: Object.keys(NAMESPACES),
    resources: createLocalized((language) =>
      Object.fromEntries(
        Object.entries(NAMESPACES).map(([name, translations]) => [name, translations[language]]),
      ),
    ),
    // React escapes what it renders.
    interpolation: { escapeValue: false },
  });
}
