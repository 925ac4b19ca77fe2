import { useNavigation } from "@react-navigation/native";
import { formatShortDate } from "@rubrica/clinical/common";
import { describeHistoryEntry, type DocumentHistoryEntry } from "@rubrica/clinical/history";
import { randomUUID } from "expo-crypto";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { getErrorMessage } from "../../../api/errors";
import { showToast } from "../../../components/feedback/Toast";
import { Icon } from "../../../components/primitives/Icon";
import { Touchable } from "../../../components/primitives/Touchable";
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
    <Touchable
      role="button"
      label={t("timeline.repeat", {
        label: describeHistoryEntry(entry, language).label,
        date: formatShortDate(entry.date, language),
      })}
      disabled={isLoading}
      onPress={repeatDocument}
      style={styles.button}
    >
      <Icon name="repeat" color="primary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: "center", justifyContent: "center" } });
