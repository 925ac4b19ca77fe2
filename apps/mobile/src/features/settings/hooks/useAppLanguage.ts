import { useLocales } from "expo-localization";
import { useEffect } from "react";
import { useAppDispatch, useAppSelector } from "../../../store/hooks";
import { applyLanguageChoice, restoreLanguageChoice } from "../appLanguage";

/** Restores the stored choice, and applies it again whenever the phone's languages change. */
export function useAppLanguage(): { isLanguageRestored: boolean } {
  const dispatch = useAppDispatch();
  const choice = useAppSelector((state) => state.language.choice);
  const phoneLocales = useLocales();

  useEffect(() => {
    if (choice) dispatch(applyLanguageChoice(choice));
    else void dispatch(restoreLanguageChoice());
  }, [dispatch, choice, phoneLocales]);

  return { isLanguageRestored: choice !== null };
}
