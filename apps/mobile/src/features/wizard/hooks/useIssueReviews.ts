import type { SigningCredential } from "@rubrica/clinical/accounts";
import { useIssueBatchMutation, useIssueDocumentMutation } from "../../documents/api";
import type { DocumentReview } from "./usePreviewReview";

type IssueReviews = (reviews: DocumentReview[], credential: SigningCredential) => Promise<unknown>;

/** Issues all of the reviewed drafts or none. Repeating a call that succeeded changes nothing. */
export function useIssueReviews(): IssueReviews {
  const [issueDocument] = useIssueDocumentMutation();
  const [issueBatch] = useIssueBatchMutation();

  return (reviews, credential) => {
    const documents = reviews.map(({ id, fingerprint, reviewedAlertIds }) => ({
      id,
      fingerprint,
      reviewedAlertIds,
    }));
    const [firstDocument] = documents;
    return firstDocument && documents.length === 1
      ? issueDocument({ ...firstDocument, ...credential }).unwrap()
      : issueBatch({ documents, ...credential }).unwrap();
  };
}
