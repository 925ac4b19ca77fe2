import type { ClinicalDocument } from "@rubrica/clinical/documents";
import { baseApi } from "../../api/baseApi";
import type { RootState } from "../../store/createStore";

export const { useGetDocumentsByIdQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    /** Leaves out a deleted draft, and one that fails to load but has a copy in the outbox. */
    getDocumentsById: build.query<ClinicalDocument[], string[]>({
      async queryFn(ids, { getState }, _options, sendRequest) {
        const { entries } = (getState() as RootState).outbox;
        const responses = await Promise.all(
          ids.map(async (id) => ({ id, result: await sendRequest({ url: `/documents/${id}` }) })),
        );
        const documents: ClinicalDocument[] = [];
        for (const { id, result } of responses) {
          if (!result.error) documents.push(result.data as ClinicalDocument);
          else if (result.error.status !== 404 && !entries[id]) return result;
        }
        const fallback = responses.find(({ result }) => result.meta?.fallbackError);
        return { data: documents, meta: fallback?.result.meta };
      },
      providesTags: (documents = [], _error, ids) =>
        [...ids, ...documents.map(({ patientId }) => patientId)].map((id) => ({
          type: "Documents",
          id,
        })),
    }),
  }),
});
