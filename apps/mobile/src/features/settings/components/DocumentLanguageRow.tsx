import { languageSchema, type Language, type Localized } from "@rubrica/clinical/common";
import { useState, type ReactElement } from "react";
import { RequestErrorCard } from "../../../components/feedback/RequestErrorCard";
import { ChoiceChips } from "../../../components/fields/ChoiceChips";
import { ListRow } from "../../../components/lists/ListRow";
import { IconTile } from "../../../components/primitives/IconTile";
import { Sheet } from "../../../components/sheets/Sheet";
import { useProfessional } from "../../../store/hooks";
import { useRetryableTask } from "../../../utils/useRetryableTask";
import { useUpdateProfileMutation } from "../api";

const TITLE = "Document language";
const LANGUAGE_NAMES: Localized = { en: "English", "pt-BR": "Português (Brasil)" };
const LANGUAGE_OPTIONS = languageSchema.options.map((value) => ({
  value,
  label: LANGUAGE_NAMES[value],
}));

export function DocumentLanguageRow(): ReactElement {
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
        title={TITLE}
        subtitle={LANGUAGE_NAMES[professional.documentLanguage]}
        leading={<IconTile icon="language-outline" tone="warning" />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={TITLE} onClose={() => setIsSheetOpen(false)}>
          <ChoiceChips
            hideLabel
            label={TITLE}
            hint="Used for the printed wording and for messages to patients. Issued documents keep their language."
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
