import { useNavigation } from "@react-navigation/native";
import { listUnusableDeliveries } from "@rubrica/clinical/deliveries";
import { describeDocumentRow, type ClinicalDocument } from "@rubrica/clinical/documents";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { IconButton } from "../../../components/buttons/IconButton";
import { RequestErrorCard } from "../../../components/feedback/RequestErrorCard";
import { Row } from "../../../components/primitives/Row";
import { useLanguage } from "../../../i18n/language";
import { useSharePdf } from "../../../services/useSharePdf";
import { useAppDispatch } from "../../../store/hooks";
import type { MainNavigation } from "../../../types/navigation";
import { useShareLink } from "../../delivery/hooks/useShareLink";
import { usePatient } from "../../patients/hooks/usePatient";
import { loadDocumentPdfSource } from "../../sync/loadDocumentPdfSource";
import { MoreActionsSheet } from "./MoreActionsSheet";

type Props = { document: ClinicalDocument };

export function DocumentActionBar({ document }: Props): ReactElement {
  const { t } = useTranslation("documentDetail");
  const language = useLanguage();
  const navigation = useNavigation<MainNavigation>();
  const dispatch = useAppDispatch();
  const { sharePdf, isSharing, error } = useSharePdf();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { id: documentId, patientId, status, deliveries } = document;
  const { patient } = usePatient(patientId);
  const isSendable = status !== "cancelled" && !patient?.deathDate;
  const linkSharing = useShareLink([documentId]);
  const wasSent = deliveries.some(({ channel }) => channel !== "share");

  function openSendScreen(): void {
    const { label } = describeDocumentRow(document, language);
    const failedChannels = listUnusableDeliveries(deliveries)
      .map(({ channel }) => channel)
      .filter((channel) => channel !== "share");
    navigation.navigate("ResendDocument", {
      documentIds: [documentId],
      patientId,
      label,
      failedChannels,
    });
  }

  function shareDocument(): void {
    void sharePdf(() => dispatch(loadDocumentPdfSource(documentId)));
  }

  return (
    <>
      <RequestErrorCard error={error} onRetry={shareDocument} />
      <RequestErrorCard error={linkSharing.error} onRetry={linkSharing.shareLink} />
      <Row wrap>
        {isSendable && (
          <>
            <Button
              grow
              compact
              label={wasSent ? t("actionBar.resend") : t("actionBar.send")}
              onPress={openSendScreen}
            />
            <Button
              grow
              compact
              variant="tinted"
              icon="share-outline"
              label={t("actionBar.shareLinkShort")}
              accessibleName={t("actionBar.shareLink")}
              isLoading={linkSharing.isSharing}
              onPress={linkSharing.shareLink}
            />
          </>
        )}
        <Button
          grow
          compact
          icon="share-outline"
          variant="tinted"
          label={t("actionBar.sharePdfShort")}
          accessibleName={t("actionBar.sharePdf")}
          isLoading={isSharing}
          onPress={shareDocument}
        />
        <IconButton
          icon="ellipsis-horizontal"
          tone="neutral"
          label={t("moreActions.title")}
          onPress={() => setIsSheetOpen(true)}
        />
      </Row>
      {isSheetOpen && (
        <MoreActionsSheet document={document} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
