import type { RequestAnswers } from "@rubrica/clinical/history";
import { DOCUMENT_LIST_TAG } from "../../api/cacheTags";
import { addLoadTime, baseApi, type WithLoadTime } from "../../store/baseApi";

type RequestReference = { documentId: string; patientId: string };

export const { useGetAnswersQuery, useSetAnswerExpectedMutation } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getAnswers: build.query<WithLoadTime<RequestAnswers>, RequestReference>({
      query: ({ documentId }) => ({ url: `/documents/${documentId}/answers` }),
      transformResponse: addLoadTime<RequestAnswers>,
      providesTags: (_answers, _error, { documentId, patientId }) => [
        { type: "Documents", id: documentId },
        { type: "History", id: patientId },
      ],
    }),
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
