import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEventAsync, screen } from "@testing-library/react-native";
import { changeLanguage } from "i18next";
import { renderInApp } from "../../../../../../test/native/renderInApp";
import { useLanguage } from "../../../i18n/language";
import { useAppLanguage } from "../hooks/useAppLanguage";
import { AppLanguageRow } from "./AppLanguageRow";

const recordRenderedLanguage = jest.fn();

function RestoredRow() {
  const { isLanguageRestored } = useAppLanguage();
  const language = useLanguage();
  if (!isLanguageRestored) return null;
  recordRenderedLanguage(language);
  return <AppLanguageRow />;
}

beforeEach(async () => {
  recordRenderedLanguage.mockClear();
  await Promise.all([AsyncStorage.clear(), changeLanguage("en")]);
});

test("nothing is rendered in the phone's language before a stored choice applies", async () => {
  await AsyncStorage.setItem("rubrica/language", "pt-BR");

  await renderInApp(<RestoredRow />);

  expect(await screen.findByText("Idioma do aplicativo")).toBeOnTheScreen();
  expect(recordRenderedLanguage).not.toHaveBeenCalledWith("en");
});

test("an unknown stored choice follows the phone", async () => {
  await AsyncStorage.setItem("rubrica/language", "fr");

  await renderInApp(<RestoredRow />);

  expect(await screen.findByText("Phone's language")).toBeOnTheScreen();
});

test("a choice that cannot be stored applies, and says so", async () => {
  await renderInApp(<RestoredRow />);
  await fireEventAsync.press(await screen.findByText("App language"));
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error("Storage is full"));

  await fireEventAsync.press(screen.getByRole("radio", { name: "Português (Brasil)" }));

  expect(await screen.findByText(/^Não foi possível salvar o idioma/)).toBeOnTheScreen();
});
