import { useNavigation } from "@react-navigation/native";
import { toTemplateBody, type DocumentBody } from "@rubrica/clinical/documents";
import { useEffect, useState, type ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import { IconTile } from "../../../components/IconTile";
import { ListRow } from "../../../components/ListRow";
import { RequestErrorCard } from "../../../components/RequestErrorCard";
import { colors } from "../../../theme";
import type { MainNavigation } from "../../../types/navigation";
import { usePatientContext } from "../../editors/hooks/useDocumentContext";

/** `onOpen` must unmount the row. */
type Props = { body: DocumentBody; patientId: string; onOpen: () => void };

/** Waits for the patient and their medicines, which are needed to remove both from the text. */
export function SaveAsTemplateRow({ body, patientId, onOpen }: Props): ReactElement {
  const navigation = useNavigation<MainNavigation>();
  const { context, patientQuery, medicinesQuery } = usePatientContext(patientId);
  const [isRequested, setIsRequested] = useState(false);
  const completeContext = context?.areMedicinesLoaded ? context : null;
  const pendingQuery = context ? medicinesQuery : patientQuery;
  const isWaiting = isRequested && pendingQuery.isFetching;

  useEffect(() => {
    if (!isRequested || !completeContext) return;
    onOpen();
    navigation.navigate("TemplateEditor", {
      initialBody: toTemplateBody(body, completeContext),
    });
  }, [isRequested, completeContext, body, navigation, onOpen]);

  return (
    <>
      <ListRow
        flat
        title="Save as template"
        subtitle="Reuse it, without the patient's details"
        leading={<IconTile icon="bookmark-outline" />}
        trailing={
          isWaiting ? <ActivityIndicator color={colors.primary} aria-label="Working" /> : undefined
        }
        onPress={() => setIsRequested(true)}
      />
      {isRequested && !isWaiting && (
        <RequestErrorCard error={pendingQuery.error} onRetry={pendingQuery.refetch} />
      )}
    </>
  );
}
