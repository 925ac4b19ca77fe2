import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { LoadQuery } from "../../../components/feedback/LoadStateCard";
import { RequestErrorCard } from "../../../components/feedback/RequestErrorCard";
import { StaleDataNotice } from "../../../components/feedback/StaleDataNotice";
import { StateCard } from "../../../components/feedback/StateCard";
import { Screen } from "../../../components/layout/Screen";
import type { PatientDraft } from "../../documents/hooks/usePatientDrafts";
import type { PatientContext } from "../../editors/hooks/usePatientContext";
import { ArchivedPatientNotice } from "../../patients/components/ArchivedPatientNotice";
import { UnsyncedWorkNotice } from "../../sync/components/UnsyncedWorkNotice";
import { useBatchPreview } from "../hooks/useBatchPreview";
import { BatchChecklist } from "./BatchChecklist";
import { DraftPreview } from "./DraftPreview";
import { IssueFooter } from "./IssueFooter";
import { LocalPreviewNotice } from "./LocalPreviewNotice";
import { PatientHeader } from "./PatientHeader";
import { ReviewChanges } from "./ReviewChanges";
import { StaleRecordNotices } from "./StaleRecordNotices";

type Props = {
  drafts: PatientDraft[];
  context: PatientContext;
  query: LoadQuery;
  onSelectionChange: (id: string, isSelected: boolean) => void;
};

export function BatchReview({ drafts, context, query, onSelectionChange }: Props): ReactElement {
  const { t } = useTranslation("wizard");
  const { items, selectedCount, preview, blockingReason } = useBatchPreview(drafts, context);
  const isUploading =
    !preview.error && items.some(({ isSelected, revision }) => isSelected && revision === null);
  const prescriptions = items.filter(
    ({ isSelected, body }) => isSelected && body.type === "prescription",
  );

  return (
    <Screen
      header={
        <PatientHeader
          title={t("batch.title")}
          context={context}
          isPrescribing={prescriptions.length > 0}
        />
      }
      footer={
        <>
          <RequestErrorCard error={preview.error} onRetry={preview.reloadPreviews} />
          <IssueFooter
            label={selectedCount > 1 ? t("batch.issue", { selectedCount }) : t("issue.submit")}
            patient={context.patient}
            preview={preview}
            blockingReason={blockingReason}
            isRefreshing={query.isFetching || isUploading}
          />
        </>
      }
    >
      <StaleDataNotice subject={t("batch.subject")} query={query} />
      <StaleRecordNotices context={context} />
      <ArchivedPatientNotice patient={context.patient} />
      {items.length > 0 ? (
        <BatchChecklist
          items={items}
          context={context}
          preview={preview}
          onSelectionChange={onSelectionChange}
        />
      ) : (
        <StateCard
          icon="documents-outline"
          title={t("batch.emptyTitle")}
          message={t("batch.emptyMessage")}
        />
      )}
      {prescriptions.length > 0 && (
        <ReviewChanges
          patientId={context.patient.id}
          preview={preview}
          newItems={prescriptions.flatMap(({ body, original }) =>
            original ? [] : body.prescriptionItems,
          )}
        />
      )}
      {preview.error ? <UnsyncedWorkNotice /> : null}
      <LocalPreviewNotice preview={preview} context={context} />
      {items
        .filter(({ isSelected }) => isSelected)
        .map(({ id, body, original }) => (
          <DraftPreview
            key={id}
            documentId={id}
            body={body}
            original={original}
            context={context}
            preview={preview}
          />
        ))}
    </Screen>
  );
}
