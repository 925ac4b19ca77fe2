import type { LastExamRequest } from "@rubrica/clinical/documents";
import type { Suggestions } from "@rubrica/clinical/generalDocuments";
import { baseApi } from "../../store/baseApi";

export const suggestionsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    // It has no tag: it reloads when a picker or a form opens, not after each draft save.
    getSuggestions: build.query<Suggestions, void>({ query: () => ({ url: "/suggestions" }) }),
    getLastExamRequest: build.query<LastExamRequest, string>({
      // It loads before the next request is signed, so a stored copy is outdated or even cancelled.
      query: (patientId) => ({
        url: `/patients/${patientId}/last-exam-request`,
        skipOfflineCache: true,
      }),
      providesTags: (_request, _error, id) => [{ type: "Documents", id }],
    }),
  }),
});

export const { useGetSuggestionsQuery, useGetLastExamRequestQuery } = suggestionsApi;
