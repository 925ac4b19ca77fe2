import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ChoiceChips } from "../../../components/fields/ChoiceChips";
import { ListRow } from "../../../components/lists/ListRow";
import { IconTile } from "../../../components/primitives/IconTile";
import { Sheet } from "../../../components/sheets/Sheet";
import { useAppDispatch, useAppSelector } from "../../../store/hooks";
import type { LanguageChoice } from "../../../store/languageSlice";
import { saveLanguageChoice } from "../appLanguage";
import { LANGUAGE_NAMES, LANGUAGE_OPTIONS } from "../languageOptions";

export function AppLanguageRow(): ReactElement {
  const { t } = useTranslation("settings");
  const dispatch = useAppDispatch();
  const choice = useAppSelector((state) => state.language.choice) ?? "phone";
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  function saveChoice(nextChoice: LanguageChoice): void {
    setHasSaveFailed(false);
    dispatch(saveLanguageChoice(nextChoice)).then(
      () => setIsSheetOpen(false),
      () => setHasSaveFailed(true),
    );
  }

  return (
    <>
      <ListRow
        flat
        title={t("appLanguage.title")}
        subtitle={choice === "phone" ? t("appLanguage.phone") : LANGUAGE_NAMES[choice]}
        leading={<IconTile icon="language-outline" />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t("appLanguage.title")} onClose={() => setIsSheetOpen(false)}>
          <ChoiceChips<LanguageChoice>
            hideLabel
            label={t("appLanguage.title")}
            hint={t("appLanguage.hint")}
            error={hasSaveFailed ? t("appLanguage.notStored") : undefined}
            options={[{ value: "phone", label: t("appLanguage.phone") }, ...LANGUAGE_OPTIONS]}
            value={choice}
            onChange={saveChoice}
          />
        </Sheet>
      )}
    </>
  );
}
