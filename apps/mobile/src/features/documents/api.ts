import type { Page } from "@rubrica/clinical/common";
import type {
  BatchPreview,
  ClinicalDocument,
  DocumentBatch,
  DocumentFilters,
  DocumentListItem,
  IssueBatchRequest,
  IssueDocumentRequest,
} from "@rubrica/clinical/documents";
import { baseApi, cursorPagination } from "../../api/baseApi";

type Idempotent = { idempotencyKey?: string };

const STATUS_CHANGE_TAGS = ["Documents", "History", "Medicines"] as const;

export const {
  useListDocumentsInfiniteQuery,
  useGetDocumentQuery,
  useLoadPreviewsMutation,
  useIssueDocumentMutation,
  useIssueBatchMutation,
  useCancelDocumentMutation,
  useDuplicateDocumentMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listDocuments: build.infiniteQuery<Page<DocumentListItem>, DocumentFilters, string>({
      infiniteQueryOptions: cursorPagination,
      query: ({ queryArg, pageParam }) => ({
        url: "/documents",
        params: { ...queryArg, cursor: pageParam || undefined },
      }),
      providesTags: ["Documents"],
    }),
    getDocument: build.query<ClinicalDocument, string>({
      query: (id) => ({ url: `/documents/${id}` }),
      providesTags: ["Documents"],
    }),
    // A mutation, so that no cached fingerprint or alert is ever reused.
    loadPreviews: build.mutation<BatchPreview, string[]>({
      query: (ids) => ({
        url: "/documents/preview",
        params: { ids: ids.join(",") },
        skipOfflineCache: true,
      }),
    }),
    issueDocument: build.mutation<
      ClinicalDocument,
      IssueDocumentRequest & Idempotent & { id: string }
    >({
      query: ({ id, idempotencyKey, ...body }) => ({
        url: `/documents/${id}/issue`,
        method: "POST",
        body,
        idempotencyKey,
        cacheAs: `/documents/${id}`,
      }),
      invalidatesTags: STATUS_CHANGE_TAGS,
    }),
    issueBatch: build.mutation<DocumentBatch, IssueBatchRequest & Idempotent>({
      query: ({ idempotencyKey, ...body }) => ({
        url: "/documents/issue",
        method: "POST",
        body,
        idempotencyKey,
      }),
      invalidatesTags: STATUS_CHANGE_TAGS,
    }),
    cancelDocument: build.mutation<ClinicalDocument, Idempotent & { id: string; reason: string }>({
      query: ({ id, idempotencyKey, reason }) => ({
        url: `/documents/${id}/cancel`,
        method: "POST",
        body: { reason },
        idempotencyKey,
        cacheAs: `/documents/${id}`,
      }),
      invalidatesTags: STATUS_CHANGE_TAGS,
    }),
    duplicateDocument: build.mutation<ClinicalDocument, { id: string; draftId: string }>({
      query: ({ id, draftId }) => ({
        url: `/documents/${id}/duplicate`,
        method: "POST",
        body: { id: draftId },
        cacheAs: `/documents/${draftId}`,
      }),
      invalidatesTags: ["Documents", "History"],
    }),
  }),
});
