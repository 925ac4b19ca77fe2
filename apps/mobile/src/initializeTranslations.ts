// Hermes has no Intl.PluralRules, which i18next requires.
import "intl-pluralrules";
import { createLocalized, type Language } from "@rubrica/clinical/common";
import i18next from "i18next";
import { initReactI18next } from "react-i18next";
import { answersTranslations } from "./features/answers/translations";
import { attachmentsTranslations } from "./features/attachments/translations";
import { authTranslations } from "./features/auth/translations";
import { conditionsTranslations } from "./features/conditions/translations";
import { decisionSupportTranslations } from "./features/decisionSupport/translations";
import { deliveryTranslations } from "./features/delivery/translations";
import { dentistryTranslations } from "./features/dentistry/translations";
import { documentDetailTranslations } from "./features/documentDetail/translations";
import { documentsTranslations } from "./features/documents/translations";
import { editorsTranslations } from "./features/editors/translations";
import { historyTranslations } from "./features/history/translations";
import { homeTranslations } from "./features/home/translations";
import { lockTranslations } from "./features/lock/translations";
import { measurementsTranslations } from "./features/measurements/translations";
import { medicinesTranslations } from "./features/medicines/translations";
import { patientImportTranslations } from "./features/patientImport/translations";
import { patientMergeTranslations } from "./features/patientMerge/translations";
import { patientsTranslations } from "./features/patients/translations";
import { prescriptionsTranslations } from "./features/prescriptions/translations";
import { printoutTranslations } from "./features/printout/translations";
import { recordExportTranslations } from "./features/recordExport/translations";
import { repliesTranslations } from "./features/replies/translations";
import { resultsTranslations } from "./features/results/translations";
import { settingsTranslations } from "./features/settings/translations";
import { signingTranslations } from "./features/signing/translations";
import { suggestionsTranslations } from "./features/suggestions/translations";
import { syncTranslations } from "./features/sync/translations";
import { templatesTranslations } from "./features/templates/translations";
import { wizardTranslations } from "./features/wizard/translations";
import { worklistTranslations } from "./features/worklist/translations";
import { commonTranslations } from "./i18n/commonTranslations";

const NAMESPACES = {
  common: commonTranslations,
  answers: answersTranslations,
  attachments: attachmentsTranslations,
  auth: authTranslations,
  conditions: conditionsTranslations,
  decisionSupport: decisionSupportTranslations,
  delivery: deliveryTranslations,
  dentistry: dentistryTranslations,
  documentDetail: documentDetailTranslations,
  documents: documentsTranslations,
  editors: editorsTranslations,
  history: historyTranslations,
  home: homeTranslations,
  lock: lockTranslations,
  measurements: measurementsTranslations,
  medicines: medicinesTranslations,
  patientImport: patientImportTranslations,
  patientMerge: patientMergeTranslations,
  patients: patientsTranslations,
  prescriptions: prescriptionsTranslations,
  printout: printoutTranslations,
  recordExport: recordExportTranslations,
  replies: repliesTranslations,
  results: resultsTranslations,
  settings: settingsTranslations,
  signing: signingTranslations,
  suggestions: suggestionsTranslations,
  sync: syncTranslations,
  templates: templatesTranslations,
  wizard: wizardTranslations,
  worklist: worklistTranslations,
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
