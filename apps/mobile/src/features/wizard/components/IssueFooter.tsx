import { useNavigation } from "@react-navigation/native";
import type { SigningCredential } from "@rubrica/clinical/accounts";
import type { Patient } from "@rubrica/clinical/patients";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { isRequestError } from "../../../api/errors";
import { Button } from "../../../components/buttons/Button";
import { AlertCard } from "../../../components/feedback/AlertCard";
import { AppText } from "../../../components/primitives/AppText";
import type { MainNavigation } from "../../../types/navigation";
import { useDebouncedValue } from "../../../utils/useDebouncedValue";
import { SigningSheet } from "../../signing/components/SigningSheet";
import { useIssueReviews } from "../hooks/useIssueReviews";
import type { DocumentReview, PreviewReview } from "../hooks/usePreviewReview";

/** Issue appears where Preview was, so with biometrics a double tap could sign an unread preview. */
const DOUBLE_TAP_GUARD_MS = 500;

function countUnreviewedAlerts(reviews: DocumentReview[]): number {
  return reviews.flatMap(({ alerts, reviewedAlertIds }) =>
    alerts.filter(({ id, severity }) => severity === "major" && !reviewedAlertIds.includes(id)),
  ).length;
}

type Props = {
  patient: Patient;
  preview: PreviewReview;
  label: string;
  /** Disables the button, and is shown above it. */
  blockingReason?: string | null;
  /** True while `preview` may be about to reload. */
  isRefreshing?: boolean;
};

/** Signs what `preview` shows, then moves on to sending. */
export function IssueFooter({
  patient,
  preview,
  label,
  blockingReason,
  isRefreshing,
}: Props): ReactElement {
  const { t } = useTranslation("wizard");
  const navigation = useNavigation<MainNavigation>();
  const issueReviews = useIssueReviews();
  // Fixed when the sheet opens, so that nothing loaded behind it can be signed unseen.
  const [reviewsToSign, setReviewsToSign] = useState<DocumentReview[] | null>(null);
  const [wasPressedOffline, setWasPressedOffline] = useState(false);
  const [rejectionMessage, setRejectionMessage] = useState<string | null>(null);
  const { reviews, isDisconnected, reloadPreviews } = preview;
  const wasPreviewShown = useDebouncedValue(reviews !== null, DOUBLE_TAP_GUARD_MS);
  const canSign = reviews !== null && wasPreviewShown;
  const [issueError] = reviews?.flatMap(({ issueErrors }) => issueErrors) ?? [];
  const alertCount = countUnreviewedAlerts(reviews ?? []);
  const alertReason = alertCount > 0 ? t("issue.unreviewedAlerts", { count: alertCount }) : null;
  const disabledReason =
    patient.archived && !patient.deathDate
      ? t("issue.archivedPatient")
      : (blockingReason ?? issueError ?? alertReason);

  function startSigning(): void {
    setRejectionMessage(null);
    setWasPressedOffline(isDisconnected);
    if (!isDisconnected) setReviewsToSign(reviews);
  }

  async function signReviews(
    signedReviews: DocumentReview[],
    credential: SigningCredential,
  ): Promise<void> {
    try {
      await issueReviews(signedReviews, credential);
    } catch (error) {
      if (!isRequestError(error)) throw error;
      if (error.code === "unreachable") throw { ...error, message: t("issue.offlineTitle") };
      if (error.status !== 409 && error.status !== 422) throw error;
      setReviewsToSign(null);
      setRejectionMessage(error.message);
      reloadPreviews();
      return;
    }
    setReviewsToSign(null);
    navigation.replace("SendDocuments", {
      patientId: patient.id,
      documentIds: signedReviews.map(({ id }) => id),
    });
  }

  return (
    <>
      {rejectionMessage ? (
        <AlertCard tone="danger" title={t("issue.rejectedTitle")} message={rejectionMessage} />
      ) : null}
      {wasPressedOffline && isDisconnected && (
        <AlertCard
          tone="warning"
          title={t("issue.offlineTitle")}
          message={t("issue.offlineMessage")}
        />
      )}
      {disabledReason ? (
        <AppText variant="label" color="danger" aria-live="polite">
          {disabledReason}
        </AppText>
      ) : null}
      <Button
        icon="finger-print"
        label={label}
        disabled={disabledReason !== null || (!canSign && !isDisconnected)}
        isLoading={isRefreshing && !isDisconnected}
        onPress={startSigning}
      />
      {reviewsToSign && (
        <SigningSheet
          title={t("issue.signingTitle")}
          onSign={(credential) => signReviews(reviewsToSign, credential)}
          onClose={() => setReviewsToSign(null)}
        />
      )}
    </>
  );
}
