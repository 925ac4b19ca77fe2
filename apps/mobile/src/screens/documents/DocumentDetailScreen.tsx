import { isRequestDocument } from "@rubrica/clinical/answers";
import { formatShortDate, isolateDirection, joinParts } from "@rubrica/clinical/common";
import { describeDocumentRow } from "@rubrica/clinical/documents";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LoadStateCard } from "../../components/feedback/LoadStateCard";
import { StaleDataNotice } from "../../components/feedback/StaleDataNotice";
import { StateCard } from "../../components/feedback/StateCard";
import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { AnswersCard } from "../../features/answers/components/AnswersCard";
import { DeliveryLog } from "../../features/delivery/components/DeliveryLog";
import { DocumentActionBar } from "../../features/documentDetail/components/DocumentActionBar";
import { DocumentLinks } from "../../features/documentDetail/components/DocumentLinks";
import { DocumentNotices } from "../../features/documentDetail/components/DocumentNotices";
import { DocumentStatusBar } from "../../features/documentDetail/components/DocumentStatusBar";
import { SignedAlertsCard } from "../../features/documentDetail/components/SignedAlertsCard";
import { usePdfUpload } from "../../features/documentDetail/hooks/usePdfUpload";
import { useGetDocumentQuery } from "../../features/documents/api";
import { PrintoutView } from "../../features/printout/components/PrintoutView";
import { DocumentReplies } from "../../features/replies/components/DocumentReplies";
import { useLanguage } from "../../i18n/language";
import type { MainScreenProps } from "../../types/navigation";

export function DocumentDetailScreen({
  route,
  navigation,
}: MainScreenProps<"DocumentDetail">): ReactElement {
  const { t } = useTranslation("documentDetail");
  const language = useLanguage();
  const { documentId } = route.params;
  const query = useGetDocumentQuery(documentId);
  const document = query.currentData;
  usePdfUpload(document);

  const header = (
    <ScreenHeader
      title={document ? describeDocumentRow(document, language).label : t("screen.title")}
      subtitle={
        document &&
        joinParts([
          isolateDirection(document.patientName),
          formatShortDate(document.date, language),
        ])
      }
    />
  );

  if (!document?.printout) {
    const isDraft = document && !query.isFetching && !query.error;
    return (
      <Screen header={header}>
        {isDraft ? (
          <StateCard
            icon="create-outline"
            title={t("screen.draftTitle")}
            action={{
              label: t("screen.openDraft"),
              onPress: () => navigation.replace("DocumentWizard", { draftId: documentId }),
            }}
          />
        ) : (
          <LoadStateCard subject={t("screen.subject")} query={query} />
        )}
      </Screen>
    );
  }

  return (
    <Screen header={header} footer={<DocumentActionBar document={document} />}>
      <StaleDataNotice subject={t("screen.subject")} query={query} />
      <DocumentStatusBar document={document} />
      <DocumentNotices document={document} />
      {document.printout.issuance?.replyPrompt && <DocumentReplies documentId={documentId} />}
      {isRequestDocument(document) && <AnswersCard request={document} />}
      <PrintoutView printout={document.printout} />
      {document.type === "prescription" && <SignedAlertsCard documentId={documentId} />}
      <DeliveryLog deliveries={document.deliveries} />
      <DocumentLinks document={document} />
    </Screen>
  );
}
