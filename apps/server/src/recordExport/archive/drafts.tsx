import { formatLongDate, joinParts } from "@rubrica/clinical/common";
import { describeDocumentRow, type ClinicalDocument } from "@rubrica/clinical/documents";
import { getDisplayName, type Patient } from "@rubrica/clinical/patients";
import { listBodyValues } from "@rubrica/clinical/templates";
import type { ComponentChildren } from "preact";
import { generateHtmlPage, ListedSection, PatientPageHeader, ValueList } from "./archivePage";
import { generateJsonArray, generatePages, type ArchiveSession } from "./archiveSession";
import { listDrafts } from "./queries";
import { ARCHIVE_FILE_NAMES, ARCHIVE_WORDING } from "./wording";
import type { ZipEntry } from "../../common/generateZip";

function generateDrafts(
  session: ArchiveSession,
  patient: Patient,
): AsyncIterable<ClinicalDocument[]> {
  return generatePages(session, (tenant, query) => listDrafts(tenant, patient.id, query));
}

// A draft is listed as its form's values. Its preview would omit some, and could be signed in ink.
async function* generateParts(
  session: ArchiveSession,
  patient: Patient,
): AsyncGenerator<ComponentChildren> {
  const { language } = session;
  const { drafts: title, draftNotice } = ARCHIVE_WORDING[language];
  yield <PatientPageHeader title={title} patient={patient} notice={draftNotice} />;
  for await (const drafts of generateDrafts(session, patient)) {
    yield drafts.map((draft) => (
      <ListedSection
        title={describeDocumentRow(draft, language).label}
        aside={formatLongDate(draft.date, language)}
      >
        <ValueList values={listBodyValues(draft, language)} />
      </ListedSection>
    ));
  }
}

export function listDraftEntries(session: ArchiveSession, patient: Patient): ZipEntry[] {
  const { language } = session;
  const wording = ARCHIVE_WORDING[language];
  const stem = ARCHIVE_FILE_NAMES[language].drafts;
  const title = joinParts([getDisplayName(patient), wording.drafts]);
  const page = { language, title, footerText: joinParts([title, wording.draftNotice]) };
  return [
    { path: `${stem}.html`, chunks: generateHtmlPage(page, generateParts(session, patient)) },
    { path: `${stem}.json`, chunks: generateJsonArray(generateDrafts(session, patient)) },
  ];
}
