import { useNavigation } from "@react-navigation/native";
import {
  describeDocumentRow,
  isIssuableAfterDeath,
  type ClinicalDocument,
} from "@rubrica/clinical/documents";
import { randomUUID } from "expo-crypto";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RequestErrorCard } from "../../../components/feedback/RequestErrorCard";
import { ListRow } from "../../../components/lists/ListRow";
import { IconTile } from "../../../components/primitives/IconTile";
import { Spinner } from "../../../components/primitives/Spinner";
import { Sheet } from "../../../components/sheets/Sheet";
import { useLanguage } from "../../../i18n/language";
import type { MainNavigation } from "../../../types/navigation";
import { useDuplicateDocumentMutation } from "../../documents/api";
import { ArchivedPatientNotice } from "../../patients/components/ArchivedPatientNotice";
import { usePatient } from "../../patients/hooks/usePatient";
import { SaveAsTemplateRow } from "../../templates/components/SaveAsTemplateRow";

type Props = { document: ClinicalDocument; onClose: () => void };

export function MoreActionsSheet({ document, onClose }: Props): ReactElement {
  const { t } = useTranslation("documentDetail");
  const language = useLanguage();
  const navigation = useNavigation<MainNavigation>();
  const { patient } = usePatient(document.patientId);
  const isIssuable = !patient?.deathDate || isIssuableAfterDeath(document.type);
  const [duplicateDocument, duplication] = useDuplicateDocumentMutation();
  // Fixed while the sheet is open, so a retry makes no second draft.
  const [draftId] = useState(randomUUID);

  async function openDuplicate(): Promise<void> {
    if (duplication.isLoading) return;
    const { error } = await duplicateDocument({ id: document.id, draftId });
    if (error) return;
    onClose();
    navigation.navigate("DocumentWizard", { draftId });
  }

  function openCancelScreen(): void {
    onClose();
    navigation.navigate("CancelDocument", {
      documentId: document.id,
      type: document.type,
      label: describeDocumentRow(document, language).label,
      patientName: document.patientName,
    });
  }

  return (
    <Sheet title={t("moreActions.title")} subtitle={t("moreActions.subtitle")} onClose={onClose}>
      {patient && <ArchivedPatientNotice patient={patient} />}
      <RequestErrorCard error={duplication.error} onRetry={openDuplicate} />
      {isIssuable && (
        <ListRow
          flat
          title={t("moreActions.duplicate")}
          subtitle={t("moreActions.duplicateHint")}
          leading={<IconTile icon="duplicate-outline" />}
          trailing={duplication.isLoading ? <Spinner /> : undefined}
          onPress={openDuplicate}
        />
      )}
      <SaveAsTemplateRow body={document} patientId={document.patientId} onOpen={onClose} />
      {document.status !== "cancelled" && (
        <ListRow
          flat
          title={t("moreActions.cancel")}
          subtitle={t("moreActions.cancelHint")}
          leading={<IconTile icon="close-circle-outline" tone="danger" />}
          onPress={openCancelScreen}
        />
      )}
    </Sheet>
  );
}
