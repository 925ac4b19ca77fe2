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
import { addLoadTime, baseApi, cursorPagination, type WithLoadTime } from "../../api/baseApi";
import { DOCUMENT_LIST_TAG } from "../../api/cacheTags";
import { queueMissingPdf } from "../sync/kinds/pdf";
import {
  listWrittenDocumentTags,
  onDocumentWrite,
  storeWrittenDocuments,
  type WriteLifecycle,
} from "./storeWrittenDocuments";

type Idempotent = { idempotencyKey?: string };

async function onDocumentIssue(_argument: unknown, lifecycle: WriteLifecycle): Promise<void> {
  for (const document of await storeWrittenDocuments(lifecycle))
    lifecycle.dispatch(queueMissingPdf(document));
}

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
    listDocuments: build.infiniteQuery<
      WithLoadTime<Page<DocumentListItem>>,
      DocumentFilters,
      string
    >({
      infiniteQueryOptions: cursorPagination,
      query: ({ queryArg, pageParam }) => ({
        url: "/documents",
        params: { ...queryArg, cursor: pageParam || undefined },
      }),
      transformResponse: addLoadTime<Page<DocumentListItem>>,
      providesTags: [DOCUMENT_LIST_TAG],
    }),
    getDocument: build.query<ClinicalDocument, string>({
      query: (id) => ({ url: `/documents/${id}` }),
      providesTags: (document, _error, id) => [
        { type: "Documents", id },
        document && { type: "Documents", id: document.patientId },
      ],
    }),
    // A mutation, so that no cached fingerprint or alert is ever reused.
    loadPreviews: build.mutation<BatchPreview, string[]>({
      query: (ids) => ({
        url: "/documents/preview",
        params: { ids: ids.join(",") },
        skipOfflineCache: true,
      }),
      // An error that only the server finds means that this phone's copy of a record is stale.
      invalidatesTags: (batch) =>
        batch?.previews.some(({ issueErrors }) => issueErrors.length > 0)
          ? ["Profile", "Patients", "Medicines"]
          : [],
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
      }),
      onQueryStarted: onDocumentIssue,
      invalidatesTags: listWrittenDocumentTags,
    }),
    issueBatch: build.mutation<DocumentBatch, IssueBatchRequest & Idempotent>({
      query: ({ idempotencyKey, ...body }) => ({
        url: "/documents/issue",
        method: "POST",
        body,
        idempotencyKey,
      }),
      onQueryStarted: onDocumentIssue,
      invalidatesTags: listWrittenDocumentTags,
    }),
    cancelDocument: build.mutation<ClinicalDocument, Idempotent & { id: string; reason: string }>({
      query: ({ id, idempotencyKey, reason }) => ({
        url: `/documents/${id}/cancel`,
        method: "POST",
        body: { reason },
        idempotencyKey,
      }),
      onQueryStarted: onDocumentWrite,
      invalidatesTags: listWrittenDocumentTags,
    }),
    duplicateDocument: build.mutation<ClinicalDocument, { id: string; draftId: string }>({
      query: ({ id, draftId }) => ({
        url: `/documents/${id}/duplicate`,
        method: "POST",
        body: { id: draftId },
      }),
      onQueryStarted: onDocumentWrite,
      invalidatesTags: listWrittenDocumentTags,
    }),
  }),
});
