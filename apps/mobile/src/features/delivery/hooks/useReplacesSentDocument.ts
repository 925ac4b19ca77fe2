import { useGetDocumentsByIdQuery } from "../../documents/api";

type Replacement = {
  /** True when one of the documents cancelled an original whose link was sent or shared. */
  hasDeadLink: boolean;
  isLoading: boolean;
};

export function useReplacesSentDocument(documentIds: string[]): Replacement {
  const documentsQuery = useGetDocumentsByIdQuery(documentIds);
  const originalIds = documentsQuery.currentData?.flatMap(({ replacesId }) => replacesId ?? []);
  const originalsQuery = useGetDocumentsByIdQuery(originalIds ?? []);
  const deliveries = originalsQuery.currentData?.flatMap((original) => original.deliveries) ?? [];
  return {
    hasDeadLink: deliveries.some(({ status }) => status === "delivered" || status === "shared"),
    isLoading: [documentsQuery, originalsQuery].some(
      ({ isFetching, currentData }) => isFetching && !currentData,
    ),
  };
}
