import type { DocumentPreview } from "@rubrica/clinical/documents";
import { useEffect, useEffectEvent, useState } from "react";
import { isConnectionError } from "../../../api/errors";
import { useLanguage } from "../../../i18n/language";
import { useAppSelector, useIsOffline } from "../../../store/hooks";
import { useLoadPreviewsMutation } from "../../documents/api";

/** The server's preview of one draft, with the alerts that have been ticked on it. */
export type DocumentReview = DocumentPreview & { reviewedAlertIds: string[] };

export type PreviewReview = {
  /** Null until every preview has loaded. */
  reviews: DocumentReview[] | null;
  /** A failure other than a lost connection. */
  error: unknown;
  isDisconnected: boolean;
  /** Clears the ticks too. */
  reloadPreviews: () => void;
  setReviewedAlertIds: (documentId: string, reviewedAlertIds: string[]) => void;
};

type LoadResult = { contentKey: string; reviews?: DocumentReview[]; error?: unknown };

/**
 * Loads the previews afresh when `draftsKey` or the language changes. Retries on reconnection, and
 * once a refused upload is resolved. `uploadDrafts` resolves to the drafts' ids once the server has
 * their latest content.
 */
export function usePreviewReview(
  draftsKey: string,
  uploadDrafts: () => Promise<string[]>,
): PreviewReview {
  const language = useLanguage();
  const contentKey = `${language}/${draftsKey}`;
  const isOffline = useIsOffline();
  const rejectionCount = useAppSelector(
    ({ outbox }) => Object.values(outbox.items).filter(({ rejection }) => rejection).length,
  );
  const [loadPreviews] = useLoadPreviewsMutation();
  const [attemptCount, setAttemptCount] = useState(0);
  const [lastResult, setLastResult] = useState<LoadResult | null>(null);
  const result = lastResult?.contentKey === contentKey ? lastResult : null;
  // Dropped at once, so that a key that returns later cannot bring back an old preview.
  if (lastResult && !result) setLastResult(null);
  const reviews = result?.reviews ?? null;
  const isLoaded = reviews !== null;

  const loadReviews = useEffectEvent(async (): Promise<DocumentReview[]> => {
    const ids = await uploadDrafts();
    if (ids.length === 0) return [];
    const { previews } = await loadPreviews(ids).unwrap();
    return previews.map((preview) => ({ ...preview, reviewedAlertIds: [] }));
  });

  useEffect(() => {
    if (isLoaded) return undefined;
    let isCurrent = true;
    loadReviews().then(
      (loadedReviews) => isCurrent && setLastResult({ contentKey, reviews: loadedReviews }),
      (error: unknown) => isCurrent && setLastResult({ contentKey, error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [contentKey, isLoaded, isOffline, rejectionCount, attemptCount]);

  const hasConnectionError = isConnectionError(result?.error);
  return {
    reviews,
    error: hasConnectionError ? null : result?.error,
    isDisconnected: isOffline || hasConnectionError,
    reloadPreviews() {
      setLastResult(null);
      setAttemptCount((count) => count + 1);
    },
    setReviewedAlertIds(documentId, reviewedAlertIds) {
      setLastResult({
        contentKey,
        reviews: reviews?.map((review) =>
          review.id === documentId ? { ...review, reviewedAlertIds } : review,
        ),
      });
    },
  };
}
