import type { PdfSource } from "@rubrica/clinical/printouts";
import type { ArchiveContents, ExportOptions } from "@rubrica/clinical/recordExport";
import { baseApi } from "../../store/baseApi";

export const { useGetArchiveContentsQuery, useLoadHistoryPdfSourceMutation } =
  baseApi.injectEndpoints({
    endpoints: (build) => ({
      getArchiveContents: build.query<ArchiveContents, void>({
        query: () => ({ url: "/me/archive/contents", skipOfflineCache: true }),
      }),
      loadHistoryPdfSource: build.mutation<PdfSource, ExportOptions & { patientId: string }>({
        query: ({ patientId, sections, ...params }) => ({
          url: `/patients/${patientId}/export`,
          params: { ...params, sections: sections.join(",") },
          skipOfflineCache: true,
        }),
      }),
    }),
  });
