import type { AlertReport } from "@rubrica/clinical/alerts";
import { baseApi } from "../../api/baseApi";

export const { useGetSignedAlertsQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    // The preview of an issued document is the one that was signed, so it never goes stale.
    getSignedAlerts: build.query<AlertReport, string>({
      query: (documentId) => ({ url: `/documents/${documentId}/preview` }),
    }),
  }),
});
