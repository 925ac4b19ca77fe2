import { DOCUMENT_LIST_TAG } from "../../api/cacheTags";
import { baseApi } from "../../store/baseApi";

export const { useSetAnswerExpectedMutation } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    /** `isExpected: false` is "No answer expected", and true undoes it. */
    setAnswerExpected: build.mutation<void, { documentId: string; isExpected: boolean }>({
      query: ({ documentId, isExpected }) => ({
        url: `/documents/${documentId}/answer-expectation`,
        method: "PUT",
        body: { isExpected },
      }),
      invalidatesTags: (_result, _error, { documentId }) => [
        DOCUMENT_LIST_TAG,
        { type: "Documents", id: documentId },
      ],
    }),
  }),
});
