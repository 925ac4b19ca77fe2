import { useNavigation } from "@react-navigation/native";
import { formatShortDate } from "@rubrica/clinical/common";
import { describeHistoryEntry, type DocumentHistoryEntry } from "@rubrica/clinical/history";
import { randomUUID } from "expo-crypto";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getErrorMessage } from "../../../api/errors";
import { IconButton } from "../../../components/buttons/IconButton";
import { showToast } from "../../../components/feedback/Toast";
import { useLanguage } from "../../../i18n/language";
import type { MainNavigation } from "../../../types/navigation";
import { useDuplicateDocumentMutation } from "../../documents/api";

type Props = { entry: DocumentHistoryEntry };

export function RepeatButton({ entry }: Props): ReactElement {
  const { t } = useTranslation("history");
  const language = useLanguage();
  const navigation = useNavigation<MainNavigation>();
  const [duplicateDocument, { isLoading, isError, originalArgs }] = useDuplicateDocumentMutation();

  async function repeatDocument(): Promise<void> {
    // A retry reuses the draft id, unless the list has recycled this row for another entry.
    const draftId = isError && originalArgs?.id === entry.id ? originalArgs.draftId : randomUUID();
    const { error } = await duplicateDocument({ id: entry.id, draftId });
    if (error) showToast(getErrorMessage(error), "error");
    else if (navigation.isFocused()) navigation.navigate("DocumentWizard", { draftId });
  }

  return (
    <IconButton
      icon="repeat"
      tone="neutral"
      label={t("timeline.repeat", {
        label: describeHistoryEntry(entry, language).label,
        date: formatShortDate(entry.date, language),
      })}
      disabled={isLoading}
      onPress={repeatDocument}
    />
  );
}
