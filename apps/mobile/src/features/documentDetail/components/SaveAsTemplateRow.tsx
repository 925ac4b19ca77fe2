import { useNavigation } from "@react-navigation/native";
import { toTemplateBody, type ClinicalDocument } from "@rubrica/clinical/documents";
import { useEffect, useState, type ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import { IconTile } from "../../../components/IconTile";
import { ListRow } from "../../../components/ListRow";
import { RequestErrorCard } from "../../../components/RequestErrorCard";
import { colors } from "../../../theme";
import type { MainNavigation } from "../../../types/navigation";
import { usePatientContext } from "../../editors/hooks/useDocumentContext";
import { useGetMedicinesQuery } from "../../medicines/api";

/** `onOpen` must unmount the row. */
type Props = { document: ClinicalDocument; onOpen: () => void };

/** Waits for the patient and their medicines, which are needed to remove both from the text. */
export function SaveAsTemplateRow({ document, onOpen }: Props): ReactElement {
  const navigation = useNavigation<MainNavigation>();
  const { context, patientQuery } = usePatientContext(document.patientId);
  const medicinesQuery = useGetMedicinesQuery(document.patientId);
  const [isRequested, setIsRequested] = useState(false);
  const completeContext = medicinesQuery.currentData && context;
  const pendingQuery = context ? medicinesQuery : patientQuery;
  const isWaiting = isRequested && pendingQuery.isFetching;

  useEffect(() => {
    if (!isRequested || !completeContext) return;
    onOpen();
    navigation.navigate("TemplateEditor", {
      initialBody: toTemplateBody(document, completeContext),
    });
  }, [isRequested, completeContext, document, navigation, onOpen]);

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
