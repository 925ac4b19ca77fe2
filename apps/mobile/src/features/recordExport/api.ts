import type { PdfSource } from "@rubrica/clinical/printouts";
import type { ExportOptions } from "@rubrica/clinical/recordExport";
import { baseApi } from "../../store/baseApi";

export const { useLoadHistoryPdfSourceMutation } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    loadHistoryPdfSource: build.mutation<PdfSource, ExportOptions & { patientId: string }>({
      query: ({ patientId, sections, ...params }) => ({
        url: `/patients/${patientId}/export`,
        params: { ...params, sections: sections.join(",") },
        skipOfflineCache: true,
      }),
    }),
  }),
});
