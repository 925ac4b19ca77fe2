import type { Page } from "@rubrica/clinical/common";
import type {
  ClinicalDocument,
  CreateDocumentRequest,
  UpdateDocumentRequest,
} from "@rubrica/clinical/documents";
import type {
  CreatePatientRequest,
  Patient,
  UpdatePatientRequest,
} from "@rubrica/clinical/patients";
import { baseApi } from "../../api/baseApi";
import type { NoteContent } from "../../store/outboxEntries";

/** One-off requests of the sync engine. Its reads are mutations too, which are never deduplicated. */
export const { endpoints: syncEndpoints } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    probeHealth: build.mutation<unknown, void>({
      query: () => ({ url: "/health", skipOfflineCache: true }),
    }),
    loadDraft: build.mutation<ClinicalDocument, string>({
      query: (id) => ({ url: `/documents/${id}` }),
    }),
    uploadNewDraft: build.mutation<ClinicalDocument, CreateDocumentRequest>({
      query: (body) => ({
        url: "/documents",
        method: "POST",
        body,
        cacheAs: `/documents/${body.id}`,
      }),
    }),
    uploadDraftEdit: build.mutation<ClinicalDocument, UpdateDocumentRequest & { id: string }>({
      query: ({ id, ...body }) => ({
        url: `/documents/${id}`,
        method: "PATCH",
        body,
        cacheAs: `/documents/${id}`,
      }),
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
    loadMatchingPatients: build.mutation<Page<Patient>, Pick<Patient, "name" | "birthDate">>({
      query: ({ name, birthDate }) => ({
        url: "/patients/matches",
        params: { name, birthDate },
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
    uploadPatientEdit: build.mutation<Patient, UpdatePatientRequest & { id: string }>({
      query: ({ id, ...body }) => ({
        url: `/patients/${id}`,
        method: "PATCH",
        body,
        cacheAs: `/patients/${id}`,
      }),
    }),
    uploadNote: build.mutation<unknown, NoteContent>({
      query: ({ patientId, note }) => ({
        url: `/patients/${patientId}/notes`,
        method: "POST",
        body: note,
      }),
    }),
  }),
});

/** Keeps a one-off request's result out of the store. */
export const UNTRACKED = { track: false };

/** A repeated create returns the current record, so its revision is not the base of local content. */
export const FIRST_REVISION = 1;
