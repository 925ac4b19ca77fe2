import type { SendDocumentRequest } from "@rubrica/clinical/deliveries";
import type { ClinicalDocument } from "@rubrica/clinical/documents";
import { baseApi } from "../../api/baseApi";

type SendArguments = SendDocumentRequest & { documentId: string; idempotencyKey: string };

const deliveryApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    sendDocument: build.mutation<ClinicalDocument, SendArguments>({
      query: ({ documentId, channels, idempotencyKey }) => ({
        url: `/documents/${documentId}/send`,
        method: "POST",
        body: { channels },
        idempotencyKey,
        cacheAs: `/documents/${documentId}`,
      }),
      invalidatesTags: ["Documents", "History"],
    }),
  }),
});

export const { useSendDocumentMutation } = deliveryApi;
