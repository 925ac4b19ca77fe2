import { getAttachmentFileName, getAttachmentPath } from "@rubrica/clinical/attachments";
import { formatLongDate, joinParts } from "@rubrica/clinical/common";
import { describeHistoryEntry } from "@rubrica/clinical/history";
import { getDisplayName } from "@rubrica/clinical/patients";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { RequestErrorCard } from "../../components/feedback/RequestErrorCard";
import { StateCard } from "../../components/feedback/StateCard";
import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { AppText } from "../../components/primitives/AppText";
import { Row } from "../../components/primitives/Row";
import { AnsweredRequestRow } from "../../features/answers/components/AnsweredRequestRow";
import { PhotoView } from "../../features/attachments/components/PhotoView";
import { WithdrawFileButton } from "../../features/attachments/components/WithdrawFileButton";
import { usePatient } from "../../features/patients/hooks/usePatient";
import { useShareDownload } from "../../features/recordExport/hooks/useShareDownload";
import { useLanguage } from "../../i18n/language";
import type { MainScreenProps } from "../../types/navigation";

export function AttachmentViewerScreen({
  route,
  navigation,
}: MainScreenProps<"AttachmentViewer">): ReactElement {
  const { t } = useTranslation("attachments");
  const language = useLanguage();
  const { patientId, entry } = route.params;
  const { patient } = usePatient(patientId);
  const { shareDownload, isSharing, error } = useShareDownload();
  const { label, summary } = describeHistoryEntry(entry, language);
  const isPhoto = entry.mediaType === "image/jpeg";

  function shareFile(): void {
    void shareDownload({
      path: getAttachmentPath(patientId, entry.id),
      fileName: getAttachmentFileName(entry),
      mimeType: entry.mediaType,
    });
  }

  function closeViewer(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen
      disableScroll={isPhoto}
      header={<ScreenHeader title={label} subtitle={patient && getDisplayName(patient)} />}
      footer={
        <>
          <RequestErrorCard error={error} onRetry={shareFile} />
          <AnsweredRequestRow entry={entry} />
          <AppText variant="secondary">
            {joinParts([formatLongDate(entry.date, language), summary])}
          </AppText>
          <Row>
            <WithdrawFileButton patientId={patientId} id={entry.id} onWithdrawn={closeViewer} />
            <Button
              grow
              variant={isPhoto ? "tinted" : "solid"}
              icon="share-outline"
              label={isPhoto ? t("viewer.share") : t("viewer.openPdf")}
              isLoading={isSharing}
              onPress={shareFile}
            />
          </Row>
        </>
      }
    >
      {isPhoto ? (
        <PhotoView patientId={patientId} id={entry.id} label={label} />
      ) : (
        <StateCard icon="document-text-outline" title={label} message={t("viewer.pdfHint")} />
      )}
    </Screen>
  );
}
