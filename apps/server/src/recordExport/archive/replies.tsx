import { FILE_EXTENSIONS } from "@rubrica/clinical/attachments";
import { formatLongDate, joinParts } from "@rubrica/clinical/common";
import { EVENT_DEFINITIONS } from "@rubrica/clinical/history";
import { getDisplayName, type Patient } from "@rubrica/clinical/patients";
import type { ComponentChildren } from "preact";
import { BlockSection } from "../../print/BlockSection";
import { getReply, listReplyFiles } from "../../replies/queries";
import { EntryLink, generateHtmlPage, ListedSection, PatientPageHeader } from "./archivePage";
import type { ArchiveSession } from "./archiveSession";
import { readStoredFile } from "./patientFiles";
import { createPathReserver } from "./paths";
import { ARCHIVE_FILE_NAMES, ARCHIVE_WORDING } from "./wording";
import type { ZipEntry } from "../../common/generateZip";

async function* generateParts(
  session: ArchiveSession,
  patient: Patient,
  filePathsByReplyId: Map<string, string[]>,
): AsyncGenerator<ComponentChildren> {
  const { language } = session;
  const wording = ARCHIVE_WORDING[language];
  yield (
    <PatientPageHeader title={wording.replies} patient={patient} notice={wording.replyNotice} />
  );
  for (const [id, filePaths] of filePathsByReplyId) {
    const reply = await session.runAsTenant((tenant) => getReply(tenant, id));
    const { title, details } = EVENT_DEFINITIONS.reply.buildLines(
      { ...reply, type: "reply", fileCount: 0, amendments: [] },
      language,
    );
    yield (
      <ListedSection title={title} aside={formatLongDate(reply.date, language)}>
        {[reply.documentLabel, ...details].filter(Boolean).map((text) => (
          <BlockSection block={{ type: "text", title: null, text }} />
        ))}
        {filePaths.map((path, index) => (
          <EntryLink label={`${wording.file} ${index + 1}`} path={path} />
        ))}
      </ListedSection>
    );
  }
}

/** The files of the replies that await review, then the page that shows those replies. */
export async function* generateReplyEntries(
  session: ArchiveSession,
  patient: Patient,
  replyIds: string[],
): AsyncGenerator<ZipEntry> {
  const { language } = session;
  const names = ARCHIVE_FILE_NAMES[language];
  const reservePath = createPathReserver();
  const filePathsByReplyId = new Map<string, string[]>();
  for (const id of replyIds) {
    const files = await session.runAsTenant((tenant) => listReplyFiles(tenant, id));
    const entries = files.map(({ file_id, mediaType, byteCount }) => ({
      path: `${reservePath(`${names.replies}/${names.file}`)}.${FILE_EXTENSIONS[mediaType]}`,
      ...readStoredFile(session, patient, { id: file_id, byteCount }),
    }));
    filePathsByReplyId.set(
      id,
      entries.map(({ path }) => path),
    );
    yield* entries;
  }
  const title = joinParts([getDisplayName(patient), ARCHIVE_WORDING[language].replies]);
  const parts = generateParts(session, patient, filePathsByReplyId);
  yield {
    path: `${names.replies}.html`,
    chunks: generateHtmlPage({ language, title, footerText: title }, parts),
  };
}
