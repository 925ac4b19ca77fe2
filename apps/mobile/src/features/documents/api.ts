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
import { DOCUMENT_LIST_TAG } from "../../api/cacheTags";
import { addLoadTime, baseApi, cursorPagination, type WithLoadTime } from "../../store/baseApi";
import type { RootState } from "../../store/createStore";
import {
  listWrittenDocumentTags,
  onDocumentWrite,
  storeWrittenDocuments,
  type WriteLifecycle,
} from "../../store/storeWrittenDocuments";
import { queueMissingPdf } from "../sync/kinds/pdf";

type Idempotent = { idempotencyKey?: string };

async function onDocumentIssue(_argument: unknown, lifecycle: WriteLifecycle): Promise<void> {
  for (const document of await storeWrittenDocuments(lifecycle))
    lifecycle.dispatch(queueMissingPdf(document));
}

export const {
  useListDocumentsInfiniteQuery,
  useGetDocumentQuery,
  useGetDocumentsByIdQuery,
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
    /** Leaves out a deleted draft, and one that fails to load but has a copy in the outbox. */
    getDocumentsById: build.query<ClinicalDocument[], string[]>({
      async queryFn(ids, { getState }, _options, sendRequest) {
        const { items } = (getState() as RootState).outbox;
        const responses = await Promise.all(
          ids.map(async (id) => ({ id, result: await sendRequest({ url: `/documents/${id}` }) })),
        );
        const documents: ClinicalDocument[] = [];
        for (const { id, result } of responses) {
          if (!result.error) documents.push(result.data as ClinicalDocument);
          else if (result.error.status !== 404 && !items[id]) return result;
        }
        const fallback = responses.find(({ result }) => result.meta?.fallbackError);
        return { data: documents, meta: fallback?.result.meta };
      },
      providesTags: (documents = [], _error, ids) =>
        [...ids, ...documents.map(({ patientId }) => patientId)].map((id) => ({
          type: "Documents",
          id,
        })),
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
