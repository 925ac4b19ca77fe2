import type { Page } from "@rubrica/clinical/common";
import type {
  MarkPlanRequest,
  MarkTeethRequest,
  TickPlanRowRequest,
} from "@rubrica/clinical/dentistry";
import type {
  ClinicalDocument,
  CreateDocumentRequest,
  UpdateDocumentRequest,
} from "@rubrica/clinical/documents";
import type {
  AllergyHistoryEntry,
  CreateNoteRequest,
  MeasurementHistoryEntry,
  NoteHistoryEntry,
  PlanHistoryEntry,
  ToothHistoryEntry,
} from "@rubrica/clinical/history";
import type { CreateMeasurementsRequest } from "@rubrica/clinical/measurements";
import type {
  CreatePatientRequest,
  Patient,
  PatientMatchQuery,
  UpdatePatientRequest,
} from "@rubrica/clinical/patients";
import type { PdfSource } from "@rubrica/clinical/printouts";
import { baseApi } from "../../store/baseApi";
import { HEALTH_URL } from "../../store/baseQuery";
import { onDocumentWrite } from "../../store/storeWrittenDocuments";

export type PatientEditRequest = UpdatePatientRequest & { id: string };

/** One-off requests of the sync engine. Its reads are mutations too, which are never deduplicated. */
export const { endpoints: syncEndpoints } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    probeHealth: build.mutation<unknown, void>({
      query: () => ({ url: HEALTH_URL, skipOfflineCache: true }),
    }),
    loadDraft: build.mutation<ClinicalDocument, string>({
      query: (id) => ({ url: `/documents/${id}` }),
    }),
    /** Never answered from the offline cache, whose copy may name the patient before a merge. */
    reloadDraft: build.mutation<ClinicalDocument, string>({
      query: (id) => ({ url: `/documents/${id}`, skipOfflineCache: true }),
    }),
    uploadNewDraft: build.mutation<ClinicalDocument, CreateDocumentRequest>({
      query: (body) => ({ url: "/documents", method: "POST", body }),
      onQueryStarted: onDocumentWrite,
    }),
    uploadDraftEdit: build.mutation<ClinicalDocument, UpdateDocumentRequest & { id: string }>({
      query: ({ id, ...body }) => ({ url: `/documents/${id}`, method: "PATCH", body }),
      onQueryStarted: onDocumentWrite,
    }),
    uploadDraftDeletion: build.mutation<unknown, { id: string; revision: number | null }>({
      query: ({ id, revision }) => ({
        url: `/documents/${id}`,
        method: "DELETE",
        params: { revision },
      }),
    }),
    loadLatestPatient: build.mutation<Patient, string>({
      query: (id) => ({ url: `/patients/${id}`, skipOfflineCache: true }),
    }),
    loadMatchingPatients: build.mutation<Page<Patient>, PatientMatchQuery>({
      query: ({ name, socialName, birthDate }) => ({
        url: "/patients/matches",
        params: { name, birthDate, ...(socialName && { socialName }) },
        skipOfflineCache: true,
      }),
    }),
    loadAllergyEvents: build.mutation<
      Page<AllergyHistoryEntry>,
      { patientId: string; limit: number }
    >({
      query: ({ patientId, limit }) => ({
        url: `/patients/${patientId}/history`,
        params: { type: "allergy", limit },
        skipOfflineCache: true,
      }),
    }),
    uploadNewPatient: build.mutation<Patient, CreatePatientRequest>({
      query: (body) => ({
        url: "/patients",
        method: "POST",
        body,
        cacheAs: `/patients/${body.id}`,
      }),
    }),
    uploadPatientEdit: build.mutation<Patient, PatientEditRequest>({
      query: ({ id, ...body }) => ({
        url: `/patients/${id}`,
        method: "PATCH",
        body,
        cacheAs: `/patients/${id}`,
      }),
    }),
    uploadNote: build.mutation<NoteHistoryEntry, { patientId: string; note: CreateNoteRequest }>({
      query: ({ patientId, note }) => ({
        url: `/patients/${patientId}/notes`,
        method: "POST",
        body: note,
      }),
    }),
    uploadPlanTick: build.mutation<
      NoteHistoryEntry,
      { patientId: string; tick: TickPlanRowRequest }
    >({
      query: ({ patientId, tick }) => ({
        url: `/patients/${patientId}/plan-ticks`,
        method: "POST",
        body: tick,
      }),
    }),
    uploadPlanUntick: build.mutation<NoteHistoryEntry, { patientId: string; noteId: string }>({
      query: ({ patientId, noteId }) => ({
        url: `/patients/${patientId}/plan-ticks/${noteId}`,
        method: "DELETE",
      }),
    }),
    uploadPlanMark: build.mutation<PlanHistoryEntry, { patientId: string; mark: MarkPlanRequest }>({
      query: ({ patientId, mark }) => ({
        url: `/patients/${patientId}/plan-marks`,
        method: "POST",
        body: mark,
      }),
    }),
    uploadToothMark: build.mutation<
      ToothHistoryEntry,
      { patientId: string; mark: MarkTeethRequest }
    >({
      query: ({ patientId, mark }) => ({
        url: `/patients/${patientId}/tooth-marks`,
        method: "POST",
        body: mark,
      }),
    }),
    uploadValues: build.mutation<
      MeasurementHistoryEntry,
      CreateMeasurementsRequest & { patientId: string }
    >({
      query: ({ patientId, ...body }) => ({
        url: `/patients/${patientId}/measurements`,
        method: "POST",
        body,
      }),
    }),
    loadDocumentPdfSource: build.mutation<PdfSource, string>({
      query: (documentId) => ({ url: `/documents/${documentId}/html`, skipOfflineCache: true }),
    }),
    uploadDocumentPdf: build.mutation<unknown, { documentId: string; content: ArrayBuffer }>({
      query: ({ documentId, content }) => ({
        url: `/documents/${documentId}/pdf`,
        method: "PUT",
        body: content,
        contentType: "application/pdf",
      }),
    }),
  }),
});
