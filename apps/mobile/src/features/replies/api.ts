import type { TypedMutationOnQueryStarted } from "@reduxjs/toolkit/query/react";
import type { Page } from "@rubrica/clinical/common";
import { getReplyFilePath, type Reply, type ReplySummary } from "@rubrica/clinical/replies";
import { listPatientRecordTags } from "../../api/cacheTags";
import { baseApi } from "../../store/baseApi";
import type { sendApiRequest } from "../../store/baseQuery";
import { IMAGE_REQUEST } from "../attachments/api";

export type ReplyAction = "accept" | "dismiss" | "restore" | "strike";

type ReplyUpdate = { reply: Pick<Reply, "id" | "patientId" | "documentId">; action: ReplyAction };

type ImageRequest = { replyId: string; fileId: string; size: "full" | "thumbnail" };

const replyQueryApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getReply: build.query<Reply, string>({
      query: (id) => ({ url: `/replies/${id}` }),
      providesTags: (reply) => (reply ? [{ type: "History", id: reply.patientId }] : []),
    }),
    listDocumentReplies: build.query<Page<ReplySummary>, string>({
      query: (documentId) => ({ url: `/documents/${documentId}/replies` }),
      providesTags: (_page, _error, id) => [{ type: "Documents", id }],
    }),
    getReplyImage: build.query<string, ImageRequest>({
      query: ({ replyId, fileId, size }) => ({
        ...IMAGE_REQUEST,
        url: getReplyFilePath(replyId, fileId),
        params: { size },
      }),
      keepUnusedDataFor: 30,
    }),
  }),
});

export const { useGetReplyQuery, useListDocumentRepliesQuery, useGetReplyImageQuery } =
  replyQueryApi;

/** The screen shows the new state at once, also when the refetch fails. */
const storeUpdatedReply: TypedMutationOnQueryStarted<
  Reply,
  ReplyUpdate,
  typeof sendApiRequest
> = async ({ reply }, { dispatch, queryFulfilled }) => {
  // The calling component shows the error.
  const result = await queryFulfilled.catch(() => null);
  if (result) dispatch(replyQueryApi.util.updateQueryData("getReply", reply.id, () => result.data));
};

export const { useUpdateReplyMutation } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    updateReply: build.mutation<Reply, ReplyUpdate>({
      query: ({ reply: { id }, action }) => ({
        url: `/replies/${id}/${action}`,
        method: "POST",
        cacheAs: `/replies/${id}`,
      }),
      onQueryStarted: storeUpdatedReply,
      invalidatesTags: (_reply, _error, { reply }) => [
        ...listPatientRecordTags(reply.patientId),
        { type: "Documents", id: reply.documentId },
      ],
    }),
  }),
});
