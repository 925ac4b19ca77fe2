import type { Page } from "@rubrica/clinical/common";
import type { DocumentBatch } from "@rubrica/clinical/documents";
import type {
  ApplyProtocolRequest,
  CreateProtocolRequest,
  Protocol,
  UpdateProtocolRequest,
} from "@rubrica/clinical/protocols";
import { baseApi, cursorPagination } from "../../store/baseApi";
import { listWrittenDocumentTags, onDocumentWrite } from "../../store/storeWrittenDocuments";

export const {
  useListProtocolsInfiniteQuery,
  useLoadProtocolMutation,
  useCreateProtocolMutation,
  useUpdateProtocolMutation,
  useDeleteProtocolMutation,
  useApplyProtocolMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listProtocols: build.infiniteQuery<Page<Protocol>, void, string>({
      infiniteQueryOptions: cursorPagination,
      query: ({ pageParam }) => ({ url: "/protocols", params: { cursor: pageParam || undefined } }),
      providesTags: ["Protocols"],
    }),
    /** For a save conflict, which also shows that the cached lists are stale. */
    loadProtocol: build.mutation<Protocol, string>({
      query: (id) => ({ url: `/protocols/${id}`, skipOfflineCache: true }),
      invalidatesTags: ["Protocols", "Templates"],
    }),
    createProtocol: build.mutation<Protocol, CreateProtocolRequest>({
      query: (body) => ({ url: "/protocols", method: "POST", body }),
      invalidatesTags: ["Protocols"],
    }),
    updateProtocol: build.mutation<Protocol, UpdateProtocolRequest & { id: string }>({
      query: ({ id, ...body }) => ({ url: `/protocols/${id}`, method: "PATCH", body }),
      invalidatesTags: ["Protocols"],
    }),
    deleteProtocol: build.mutation<unknown, string>({
      query: (id) => ({ url: `/protocols/${id}`, method: "DELETE" }),
      invalidatesTags: ["Protocols"],
    }),
    applyProtocol: build.mutation<
      DocumentBatch,
      ApplyProtocolRequest & { id: string; idempotencyKey: string }
    >({
      query: ({ id, idempotencyKey, ...body }) => ({
        url: `/protocols/${id}/apply`,
        method: "POST",
        body,
        idempotencyKey,
      }),
      onQueryStarted: onDocumentWrite,
      invalidatesTags: listWrittenDocumentTags,
    }),
  }),
});
