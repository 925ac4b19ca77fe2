import { FILE_EXTENSIONS } from "@rubrica/clinical/attachments";
import type { Patient } from "@rubrica/clinical/patients";
import { getBodyTypeLabel } from "@rubrica/clinical/templates";
import { getDocument } from "../../documents/queries";
import { generateChunks } from "../../files/downloads";
import { getIssuedPrintout } from "../../print/documentPdfs";
import { renderHtmlPage } from "../../print/htmlPage";
import { buildPrintoutPage } from "../../print/renderPrintoutHtml";
import { SCREEN_STYLESHEET, type Link } from "./archivePage";
import type { ArchiveSession } from "./archiveSession";
import { createPathReserver, toSlug } from "./paths";
import type { AttachmentFileRow, DocumentFileRow } from "./queries";
import { ARCHIVE_FILE_NAMES, ARCHIVE_WORDING } from "./wording";
import type { ZipEntry } from "../../common/generateZip";

/** `path` is within the patient's directory. `entryId` is the timeline entry that links to it. */
export type PatientFile = ZipEntry & Link & { entryId: string };

export function readStoredFile(
  { context }: ArchiveSession,
  { professionalId }: Patient,
  file: { id: string; byteCount: number },
): Omit<ZipEntry, "path"> {
  return { chunks: generateChunks(context, { professionalId, ...file }), isCompressed: true };
}

async function* generatePrintout(session: ArchiveSession, id: string): AsyncGenerator<string> {
  const page = await session.runAsTenant(async (tenant) =>
    buildPrintoutPage(tenant, getIssuedPrintout(await getDocument(tenant, id))),
  );
  yield renderHtmlPage({ ...page, stylesheet: page.stylesheet + SCREEN_STYLESHEET });
}

/** No content is read until a file's `chunks` are. */
export function toDocumentFiles(
  session: ArchiveSession,
  patient: Patient,
  documents: DocumentFileRow[],
): PatientFile[] {
  const names = ARCHIVE_FILE_NAMES[session.language];
  const wording = ARCHIVE_WORDING[session.language];
  const reservePath = createPathReserver();
  return documents.map((document) => {
    const { id, date, fileId, byteCount } = document;
    const isCancelled = document.status === "cancelled";
    const directory = isCancelled ? `${names.documents}/${names.cancelled}` : names.documents;
    const slug = toSlug(getBodyTypeLabel(document, session.language), names.document);
    const stem = reservePath(`${directory}/${date}-${slug}`);
    const label = isCancelled ? wording.openCancelledDocument : wording.openDocument;
    // A PDF is made before any cancellation, so only the printout can carry the notice.
    const content =
      fileId && byteCount && !isCancelled
        ? { path: `${stem}.pdf`, ...readStoredFile(session, patient, { id: fileId, byteCount }) }
        : { path: `${stem}.html`, chunks: generatePrintout(session, id) };
    return { entryId: id, label, ...content };
  });
}

export function toAttachmentFiles(
  session: ArchiveSession,
  patient: Patient,
  attachments: AttachmentFileRow[],
): PatientFile[] {
  const names = ARCHIVE_FILE_NAMES[session.language];
  const reservePath = createPathReserver();
  return attachments.map(({ id, date, title, fileId, mediaType, byteCount }) => {
    const stem = reservePath(`${names.files}/${date}-${toSlug(title, names.file)}`);
    return {
      entryId: id,
      label: ARCHIVE_WORDING[session.language].openFile,
      path: `${stem}.${FILE_EXTENSIONS[mediaType]}`,
      ...readStoredFile(session, patient, { id: fileId, byteCount }),
    };
  });
}
