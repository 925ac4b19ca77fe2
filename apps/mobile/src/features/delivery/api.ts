import type {
  DeliveryActivity,
  PushToken,
  SendDocumentRequest,
} from "@rubrica/clinical/deliveries";
import type { ClinicalDocument } from "@rubrica/clinical/documents";
import { listDocumentTags } from "../../api/cacheTags";
import { baseApi } from "../../store/baseApi";
import { onDocumentWrite } from "../../store/storeWrittenDocuments";

type SendArguments = SendDocumentRequest & { documentId: string; idempotencyKey: string };

const deliveryApi = baseApi
  .enhanceEndpoints({ addTagTypes: ["DeliveryActivity"] })
  .injectEndpoints({
    endpoints: (build) => ({
      sendDocument: build.mutation<ClinicalDocument, SendArguments>({
        query: ({ documentId, channels, idempotencyKey }) => ({
          url: `/documents/${documentId}/send`,
          method: "POST",
          body: { channels },
          idempotencyKey,
        }),
        onQueryStarted: onDocumentWrite,
        invalidatesTags: (document) =>
          document
            ? ["DeliveryActivity", ...listDocumentTags(document)]
            : ["DeliveryActivity", "Documents"],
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

export const { useSendDocumentMutation, useGetDeliveryActivityQuery, useSavePushTokenMutation } =
  deliveryApi;
