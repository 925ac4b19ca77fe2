import type { Language } from "@rubrica/clinical/common";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RequestErrorCard } from "../../../components/feedback/RequestErrorCard";
import { ChoiceChips } from "../../../components/fields/ChoiceChips";
import { ListRow } from "../../../components/lists/ListRow";
import { IconTile } from "../../../components/primitives/IconTile";
import { Sheet } from "../../../components/sheets/Sheet";
import { useProfessional } from "../../../store/hooks";
import { useRetryableTask } from "../../../utils/useRetryableTask";
import { useUpdateProfileMutation } from "../api";
import { LANGUAGE_NAMES, LANGUAGE_OPTIONS } from "../languageOptions";

export function DocumentLanguageRow(): ReactElement {
  const { t } = useTranslation("settings");
  const professional = useProfessional();
  const [updateProfile] = useUpdateProfileMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const save = useRetryableTask(async (documentLanguage: Language) => {
    await updateProfile({ documentLanguage }).unwrap();
    setIsSheetOpen(false);
  });

  return (
    <>
      <ListRow
        flat
        title={t("documentLanguage.title")}
        subtitle={LANGUAGE_NAMES[professional.documentLanguage]}
        leading={<IconTile icon="document-text-outline" tone="warning" />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t("documentLanguage.title")} onClose={() => setIsSheetOpen(false)}>
          <ChoiceChips
            hideLabel
            label={t("documentLanguage.title")}
            hint={t("documentLanguage.hint")}
            options={LANGUAGE_OPTIONS}
            value={professional.documentLanguage}
            onChange={save.runTask}
          />
          <RequestErrorCard error={save.error} onRetry={save.retryTask} />
        </Sheet>
      )}
    </>
  );
}
