import type { Page } from "@rubrica/clinical/common";
import type {
  CreateTemplateRequest,
  Template,
  UpdateTemplateRequest,
} from "@rubrica/clinical/templates";
import { baseApi, cursorPagination } from "../../store/baseApi";

export const {
  useListTemplatesInfiniteQuery,
  useLoadTemplateMutation,
  useCreateTemplateMutation,
  useUpdateTemplateMutation,
  useDeleteTemplateMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listTemplates: build.infiniteQuery<Page<Template>, void, string>({
      infiniteQueryOptions: cursorPagination,
      query: ({ pageParam }) => ({ url: "/templates", params: { cursor: pageParam || undefined } }),
      providesTags: ["Templates"],
    }),
    /** For a save conflict, which also shows that the cached list is stale. */
    loadTemplate: build.mutation<Template, string>({
      query: (id) => ({ url: `/templates/${id}`, skipOfflineCache: true }),
      invalidatesTags: ["Templates"],
    }),
    createTemplate: build.mutation<Template, CreateTemplateRequest>({
      query: (body) => ({ url: "/templates", method: "POST", body }),
      invalidatesTags: ["Templates"],
    }),
    updateTemplate: build.mutation<Template, UpdateTemplateRequest & { id: string }>({
      query: ({ id, ...body }) => ({ url: `/templates/${id}`, method: "PATCH", body }),
      invalidatesTags: ["Templates"],
    }),
    deleteTemplate: build.mutation<unknown, string>({
      query: (id) => ({ url: `/templates/${id}`, method: "DELETE" }),
      invalidatesTags: ["Templates", "Protocols"],
    }),
  }),
});
