import type { AlertReport, DrugListCheckRequest, DrugRules } from "@rubrica/clinical/alerts";
import type { PrescriptionItem } from "@rubrica/clinical/documents";
import type { DrugFactsReport } from "@rubrica/clinical/drugs";
import { LANGUAGE_TAG } from "../../api/cacheTags";
import { baseApi } from "../../store/baseApi";

export type PrescriptionCheckRequest = {
  /** Null in a template or protocol, whose items are checked only against each other. */
  patientId: string | null;
  replacesId: string | null;
  items: PrescriptionItem[];
};

export type PrescriptionCheck = { request: PrescriptionCheckRequest; report: AlertReport };

export const {
  useCheckPrescriptionQuery,
  useCheckDrugListQuery,
  useGetDrugRulesQuery,
  useGetDrugFactsQuery,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    checkPrescription: build.query<PrescriptionCheck, PrescriptionCheckRequest>({
      query: (body) => ({ method: "POST", url: "/decision-support/check-prescription", body }),
      transformResponse: (report: AlertReport, _meta, request) => ({ request, report }),
      providesTags: (_check, _error, { patientId }) =>
        patientId ? [{ type: "Medicines", id: patientId }] : [LANGUAGE_TAG],
      keepUnusedDataFor: 0,
    }),
    checkDrugList: build.query<AlertReport, DrugListCheckRequest>({
      query: (body) => ({ method: "POST", url: "/decision-support/check", body }),
      providesTags: [LANGUAGE_TAG],
      keepUnusedDataFor: 0,
    }),
    getDrugRules: build.query<DrugRules, string>({
      query: (name) => ({ url: "/decision-support/rules", params: { name } }),
      providesTags: [LANGUAGE_TAG],
    }),
    getDrugFacts: build.query<DrugFactsReport, string>({
      query: (name) => ({ url: "/decision-support/facts", params: { name } }),
      providesTags: [LANGUAGE_TAG],
    }),
  }),
});
