import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LoadStateCard } from "../../../components/feedback/LoadStateCard";
import { Screen } from "../../../components/layout/Screen";
import { useAppDispatch } from "../../../store/hooks";
import { ArchivedPatientNotice } from "../../patients/components/ArchivedPatientNotice";
import { hasRequiredQuestion, listOpenQuestions } from "../../prescriptions/openQuestions";
import { UnsyncedWorkNotice } from "../../sync/components/UnsyncedWorkNotice";
import { useDraftBody } from "../hooks/useDraft";
import { usePreviewReview } from "../hooks/usePreviewReview";
import type { WizardDraft } from "../hooks/useWizardDraft";
import { uploadLetterSources } from "../uploadPatientDrafts";
import { DraftAlerts } from "./DraftAlerts";
import { DraftPreview } from "./DraftPreview";
import { IssueFooter } from "./IssueFooter";
import { LocalPreviewNotice } from "./LocalPreviewNotice";
import { PatientHeader } from "./PatientHeader";
import { ReviewChanges } from "./ReviewChanges";

type Props = { draft: WizardDraft };

export function PreviewStep({ draft }: Props): ReactElement {
  const { t } = useTranslation("wizard");
  const dispatch = useAppDispatch();
  const body = useDraftBody(draft);
  const { id, actions, context, original } = draft;
  // The patient changes when a duplicate that was added offline is merged into the existing record.
  const contentKey = `${id}/${context.patient.id}`;
  const preview = usePreviewReview(contentKey, async () => {
    const draftId = await actions.flushDraft();
    await dispatch(uploadLetterSources(context.patient.id, [body]));
    return [draftId];
  });
  // The medicine list can arrive after the editor was left, as for a draft written offline.
  const questions = listOpenQuestions(body.prescriptionItems, context.medicineList, draft);
  const blockingReason = hasRequiredQuestion(questions) ? t("preview.openQuestion") : null;

  return (
    <Screen
      header={
        <PatientHeader
          title={t("preview.title")}
          context={context}
          isPrescribing={body.type === "prescription"}
        />
      }
      footer={
        <IssueFooter
          label={t("issue.submit")}
          patient={context.patient}
          preview={preview}
          blockingReason={blockingReason}
        />
      }
    >
      <ArchivedPatientNotice patient={context.patient} />
      {preview.error ? <UnsyncedWorkNotice /> : null}
      <LocalPreviewNotice preview={preview} context={context} />
      {preview.reviews || preview.isDisconnected ? (
        <DraftPreview
          documentId={id}
          body={body}
          original={original}
          context={context}
          preview={preview}
        >
          <DraftAlerts documentId={id} allergyTags={context.patient.allergies} preview={preview} />
          {body.type === "prescription" && (
            <ReviewChanges
              patientId={context.patient.id}
              preview={preview}
              newItems={original ? [] : body.prescriptionItems}
            />
          )}
        </DraftPreview>
      ) : (
        <LoadStateCard
          subject={t("preview.subject")}
          query={{
            error: preview.error,
            isFetching: !preview.error,
            refetch: preview.reloadPreviews,
          }}
        />
      )}
    </Screen>
  );
}
