import type { AlertReport } from "@rubrica/clinical/alerts";
import type { CancellationPreview } from "@rubrica/clinical/documents";
import { LANGUAGE_TAG } from "../../api/cacheTags";
import { baseApi } from "../../store/baseApi";

export const { useGetSignedAlertsQuery, usePreviewCancellationQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    // The preview of an issued document is the one that was signed, so it never goes stale.
    getSignedAlerts: build.query<AlertReport, string>({
      query: (documentId) => ({ url: `/documents/${documentId}/preview` }),
      providesTags: [LANGUAGE_TAG],
    }),
    previewCancellation: build.query<CancellationPreview, string>({
      query: (documentId) => ({
        url: `/documents/${documentId}/cancellation`,
        skipOfflineCache: true,
      }),
      providesTags: [LANGUAGE_TAG],
      keepUnusedDataFor: 0,
    }),
  }),
});
