import type { ReactElement } from "react";
import { AlertReview } from "../../decisionSupport/components/AlertReview";
import type { PreviewReview } from "../hooks/usePreviewReview";

type Props = { documentId: string; allergyTags: string[]; preview: PreviewReview };

export function DraftAlerts({ documentId, allergyTags, preview }: Props): ReactElement | null {
  const review = preview.reviews?.find(({ id }) => id === documentId);
  if (!review) return null;
  return (
    <AlertReview
      report={review}
      allergyTags={allergyTags}
      reviewedAlertIds={review.reviewedAlertIds}
      onChange={(alertIds) => preview.setReviewedAlertIds(documentId, alertIds)}
    />
  );
}
