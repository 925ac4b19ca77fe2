import AsyncStorage from "@react-native-async-storage/async-storage";
import { chooseLanguage, languageSchema, type Language } from "@rubrica/clinical/common";
import { getLocales } from "expo-localization";
import { changeLanguage } from "i18next";
import { CACHE_TAGS, LANGUAGE_TAG } from "../../api/cacheTags";
import { getLanguage } from "../../i18n/language";
import { baseApi } from "../../store/baseApi";
import type { AppThunk } from "../../store/createStore";
import { setLanguageChoice, type LanguageChoice } from "../../store/languageSlice";

/** Outside every account's encrypted records, because the sign-in screen needs it. */
const STORAGE_KEY = "rubrica/language";

export function getPhoneLanguage(): Language {
  return chooseLanguage(getLocales().map((locale) => locale.languageTag));
}

export function applyLanguageChoice(choice: LanguageChoice): AppThunk<void> {
  return (dispatch) => {
    const language = choice === "phone" ? getPhoneLanguage() : choice;
    if (language !== getLanguage()) {
      // Takes effect synchronously, because both catalogues are bundled.
      void changeLanguage(language);
      // The server worded the loaded rows and alerts.
      dispatch(baseApi.util.invalidateTags([...CACHE_TAGS, LANGUAGE_TAG]));
    }
    dispatch(setLanguageChoice(choice));
  };
}

export function restoreLanguageChoice(): AppThunk {
  return async (dispatch) => {
    // A failed read must not keep the app from opening.
    const storedChoice = await AsyncStorage.getItem(STORAGE_KEY).catch(() => null);
    dispatch(applyLanguageChoice(languageSchema.safeParse(storedChoice).data ?? "phone"));
  };
}

/** Applies `choice` at once. Rejects when it could not be stored. */
export function saveLanguageChoice(choice: LanguageChoice): AppThunk {
  return (dispatch) => {
    dispatch(applyLanguageChoice(choice));
    return AsyncStorage.setItem(STORAGE_KEY, choice);
  };
}
