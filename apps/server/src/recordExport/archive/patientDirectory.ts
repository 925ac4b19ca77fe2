import type { Condition } from "@rubrica/clinical/conditions";
import type { Patient } from "@rubrica/clinical/patients";
import { listConditions } from "../../conditions/queries";
import type { Tenant } from "../../db/tenantScope";
import { generatePatientBundle } from "../fhirStreams";
import type { Link } from "./archivePage";
import type { ArchiveSession } from "./archiveSession";
import { listDraftEntries } from "./drafts";
import { toAttachmentFiles, toDocumentFiles } from "./patientFiles";
import {
  findPatient,
  listAttachmentFiles,
  listDocumentFiles,
  listNewReplyIds,
  type AttachmentFileRow,
  type DocumentFileRow,
} from "./queries";
import { generateRecordPage } from "./recordPage";
import { generateReplyEntries } from "./replies";
import { ARCHIVE_FILE_NAMES, ARCHIVE_WORDING } from "./wording";
import type { ZipEntry } from "../../common/generateZip";

const FHIR_PATH = "fhir.json";

type PatientContents = {
  patient: Patient;
  conditions: Condition[];
  documents: DocumentFileRow[];
  attachments: AttachmentFileRow[];
  replyIds: string[];
};

/** Null for a patient who was deleted after the download began. */
export async function findPatientContents(
  tenant: Tenant,
  patientId: string,
): Promise<PatientContents | null> {
  const [patient, conditions, documents, attachments, replyIds] = await Promise.all([
    findPatient(tenant, patientId),
    listConditions(tenant, patientId),
    listDocumentFiles(tenant, patientId),
    listAttachmentFiles(tenant, patientId),
    listNewReplyIds(tenant, patientId),
  ]);
  return patient ? { patient, conditions, documents, attachments, replyIds } : null;
}

/** Paths are within the patient's directory. */
export async function* generatePatientEntries(
  session: ArchiveSession,
  { patient, conditions, documents, attachments, replyIds }: PatientContents,
): AsyncGenerator<ZipEntry> {
  const { language, context, issuer } = session;
  const names = ARCHIVE_FILE_NAMES[language];
  const wording = ARCHIVE_WORDING[language];
  const issuedDocuments = documents.filter(({ status }) => status !== "draft");
  const files = [
    ...toDocumentFiles(session, patient, issuedDocuments),
    ...toAttachmentFiles(session, patient, attachments),
  ];
  const pageLinks: Link[] = [];

  if (issuedDocuments.length < documents.length) {
    yield* listDraftEntries(session, patient);
    pageLinks.push({ label: wording.drafts, path: `${names.drafts}.html` });
  }
  if (replyIds.length > 0) {
    yield* generateReplyEntries(session, patient, replyIds);
    pageLinks.push({ label: wording.replies, path: `${names.replies}.html` });
  }
  const { publicUrl } = context.settings;
  const bundleChunks = generatePatientBundle({ session, issuer, publicUrl, language }, patient);
  yield { path: FHIR_PATH, chunks: bundleChunks };
  pageLinks.push({ label: wording.fhir, path: FHIR_PATH });

  const record = {
    patient,
    conditions,
    hasFiles: attachments.length > 0,
    pageLinks,
    linksByEntryId: new Map(files.map((file) => [file.entryId, file])),
  };
  yield { path: `${names.record}.html`, chunks: generateRecordPage(session, record) };
  yield* files;
}
