import type { Suggestions } from "@rubrica/clinical/generalDocuments";
import { baseApi } from "../../store/baseApi";

export const suggestionsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    // It has no tag: it reloads when a picker or a form opens, not after each draft save.
    getSuggestions: build.query<Suggestions, void>({ query: () => ({ url: "/suggestions" }) }),
  }),
});

export const { useGetSuggestionsQuery } = suggestionsApi;
