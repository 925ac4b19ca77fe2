import type { Page } from "@rubrica/clinical/common";
import type { DentalChart, ProcedureFee } from "@rubrica/clinical/dentistry";
import { addLoadTime, baseApi, type WithLoadTime } from "../../store/baseApi";

const dentistryApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getDentalChart: build.query<WithLoadTime<DentalChart>, string>({
      query: (patientId) => ({ url: `/patients/${patientId}/teeth` }),
      transformResponse: addLoadTime<DentalChart>,
      providesTags: (_chart, _error, patientId) => [{ type: "History", id: patientId }],
    }),
    // It has no tag: it reloads when a plan's editor opens.
    listProcedureFees: build.query<Page<ProcedureFee>, void>({
      query: () => ({ url: "/procedure-fees" }),
    }),
  }),
});

export const { useGetDentalChartQuery, useListProcedureFeesQuery } = dentistryApi;
