import type { Page } from "@rubrica/clinical/common";
import {
  formatColumnFields,
  type ColumnFields,
  type DateOrder,
  type ImportUndoResult,
  type PatientImport,
  type PatientImportReport,
} from "@rubrica/clinical/patientImport";
import type { HttpRequest } from "../../api/httpClient";
import { baseApi } from "../../store/baseApi";

/** The server's two minutes for a transfer, and its time to queue, read and store the rows. */
const IMPORT_TIMEOUT_MS = 180_000;

/** What the professional decided about a file. */
export type ImportChoices = { columnFields: ColumnFields; dateOrder?: DateOrder };

type CheckRequest = ImportChoices & { content: ArrayBuffer };
type ImportRequest = CheckRequest & { id: string; addAllergies: boolean };

function buildFileRequest(
  { content, columnFields, dateOrder }: CheckRequest,
  params: HttpRequest["params"],
): HttpRequest {
  const columns = formatColumnFields(columnFields) || undefined;
  return {
    url: "/patients/import",
    method: "POST",
    params: { ...params, columns, dateOrder, rows: "flagged" },
    body: content,
    contentType: "application/octet-stream",
    timeoutMs: IMPORT_TIMEOUT_MS,
  };
}

export const importApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    checkImport: build.mutation<PatientImportReport, CheckRequest>({
      query: (request) => buildFileRequest(request, { dryRun: true }),
    }),
    importPatients: build.mutation<PatientImportReport, ImportRequest>({
      query: ({ id, addAllergies, ...request }) => buildFileRequest(request, { id, addAllergies }),
      // An added allergy changes that patient's record, timeline and medicine flags.
      invalidatesTags: ["Patients", "History", "Medicines"],
    }),
    listImports: build.query<Page<PatientImport>, void>({
      query: () => ({
        url: "/patients/imports",
        skipOfflineCache: true,
        timeoutMs: IMPORT_TIMEOUT_MS,
      }),
      providesTags: [{ type: "Patients", id: "imports" }],
      keepUnusedDataFor: 0,
    }),
    undoImport: build.mutation<ImportUndoResult, string>({
      query: (id) => ({
        url: `/patients/imports/${id}/undo`,
        method: "POST",
        timeoutMs: IMPORT_TIMEOUT_MS,
      }),
      invalidatesTags: ["Patients"],
    }),
  }),
});

export const { useListImportsQuery } = importApi;
