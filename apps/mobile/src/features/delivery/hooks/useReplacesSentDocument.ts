import { useGetDocumentsByIdQuery } from "../../documents/api";

/** True when one of the documents cancelled an original whose link was sent or shared. */
export function useReplacesSentDocument(documentIds: string[]): boolean {
  const documents = useGetDocumentsByIdQuery(documentIds).currentData ?? [];
  const originalIds = documents.flatMap(({ replacesId }) => replacesId ?? []);
  const originals = useGetDocumentsByIdQuery(originalIds).currentData ?? [];
  return originals.some(({ deliveries }) =>
    deliveries.some(({ status }) => status === "delivered" || status === "shared"),
  );
}
