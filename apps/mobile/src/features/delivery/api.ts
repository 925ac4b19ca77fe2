import type { DeliveryActivity, PushToken } from "@rubrica/clinical/deliveries";
import type {
  DocumentBatch,
  SendBatchRequest,
  SharedLink,
  ShareLinkRequest,
} from "@rubrica/clinical/documents";
import { listDocumentTags, type CacheTag } from "../../api/cacheTags";
import type { WithIdempotencyKey } from "../../api/useIdempotencyKey";
import { baseApi } from "../../store/baseApi";
import { onDocumentWrite } from "../../store/storeWrittenDocuments";

/** After a failure the documents are unknown, and a lost response may hide a write. */
function listSentDocumentTags(batch: DocumentBatch | undefined): (CacheTag | CacheTag["type"])[] {
  return batch ? batch.documents.flatMap(listDocumentTags) : ["Documents"];
}

const deliveryApi = baseApi
  .enhanceEndpoints({ addTagTypes: ["DeliveryActivity"] })
  .injectEndpoints({
    endpoints: (build) => ({
      sendDocuments: build.mutation<DocumentBatch, WithIdempotencyKey<SendBatchRequest>>({
        query: ({ idempotencyKey, ...body }) => ({
          url: "/documents/send",
          method: "POST",
          body,
          idempotencyKey,
        }),
        onQueryStarted: onDocumentWrite,
        invalidatesTags: (batch) => ["DeliveryActivity", ...listSentDocumentTags(batch)],
      }),
      createSharedLink: build.mutation<SharedLink, ShareLinkRequest>({
        query: (body) => ({ url: "/documents/link", method: "POST", body }),
        onQueryStarted: onDocumentWrite,
        invalidatesTags: listSentDocumentTags,
      }),
      revokeSharedLink: build.mutation<DocumentBatch, string>({
        query: (deliveryId) => ({ url: `/deliveries/${deliveryId}/revoke`, method: "POST" }),
        onQueryStarted: onDocumentWrite,
        invalidatesTags: listSentDocumentTags,
      }),
      getDeliveryActivity: build.query<DeliveryActivity, void>({
        query: () => ({ url: "/deliveries/activity", skipOfflineCache: true }),
        providesTags: ["DeliveryActivity"],
      }),
      savePushToken: build.mutation<void, PushToken>({
        query: (body) => ({ url: "/me/push-token", method: "PUT", body }),
      }),
    }),
  });

export const {
  useSendDocumentsMutation,
  useCreateSharedLinkMutation,
  useRevokeSharedLinkMutation,
  useGetDeliveryActivityQuery,
  useSavePushTokenMutation,
} = deliveryApi;
