import { useNavigation } from "@react-navigation/native";
import { formatShortDate } from "@rubrica/clinical/common";
import type { DocumentHistoryEntry } from "@rubrica/clinical/history";
import { randomUUID } from "expo-crypto";
import type { ReactElement } from "react";
import { getErrorMessage } from "../../../api/errors";
import { IconButton } from "../../../components/buttons/IconButton";
import { showToast } from "../../../components/feedback/Toast";
import type { MainNavigation } from "../../../types/navigation";
import { useDuplicateDocumentMutation } from "../../documents/api";

type Props = { entry: DocumentHistoryEntry };

export function RepeatButton({ entry }: Props): ReactElement {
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
      label={`Repeat ${entry.label} of ${formatShortDate(entry.date)}`}
      disabled={isLoading}
      onPress={repeatDocument}
    />
  );
}
