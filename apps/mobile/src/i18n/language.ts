import type { Language } from "@rubrica/clinical/common";
import i18next from "i18next";
import { useSyncExternalStore } from "react";

/** The app's language, for handlers and thunks. A render that called this would go stale. */
export function getLanguage(): Language {
  return i18next.language as Language;
}

function subscribeToLanguage(onChange: () => void): () => void {
  i18next.on("languageChanged", onChange);
  return () => i18next.off("languageChanged", onChange);
}

/** The app's language. Printed text follows the professional's `documentLanguage` instead. */
export function useLanguage(): Language {
  return useSyncExternalStore(subscribeToLanguage, getLanguage);
}
