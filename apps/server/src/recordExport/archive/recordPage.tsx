import {
  formatPhone,
  joinParts,
  type Language,
  type Page,
  type PageQuery,
} from "@rubrica/clinical/common";
import type { Condition } from "@rubrica/clinical/conditions";
import { isDocumentEntry, isPrivateEntry } from "@rubrica/clinical/history";
import { IMPORT_FIELD_LABELS } from "@rubrica/clinical/patientImport";
import { getDisplayName, type Patient } from "@rubrica/clinical/patients";
import { formatFooterText, type LabelledValue, type Printout } from "@rubrica/clinical/printouts";
import {
  buildExportedEntry,
  buildHistoryPrintout,
  EXPORT_SECTIONS,
  EXPORT_WORDING,
  isExportedEntry,
  type ExportedEntry,
  type ExportOptions,
} from "@rubrica/clinical/recordExport";
import type { ComponentChildren } from "preact";
import type { Tenant } from "../../db/tenantScope";
import { listHistoryForExport } from "../../history/timeline";
import { listMeasurementSeries } from "../../measurements/queries";
import { getPatientMedicines } from "../../medicines/patientMedicines";
import { BlockSection } from "../../print/BlockSection";
import { PrintoutHeader } from "../../print/PrintoutHeader";
import { EntrySection } from "../historyPage";
import { getExportedDocuments } from "../queries";
import { EntryLink, generateHtmlPage, LinkList, type Link } from "./archivePage";
import { generatePages, type ArchiveSession } from "./archiveSession";
import { ARCHIVE_WORDING, markPrivate, markPrivateConditions } from "./wording";

const WHOLE_RECORD: ExportOptions = {
  sections: EXPORT_SECTIONS,
  documentDetail: "full",
  includePrivate: true,
};

type ArchivedRecord = {
  patient: Patient;
  conditions: Condition[];
  hasFiles: boolean;
  /** To the other pages of the patient's directory. */
  pageLinks: Link[];
  linksByEntryId: Map<string, Link>;
};

type IdentifiedEntry = ExportedEntry & { id: string };

/** What a printout omits of the patient's details. */
function listOtherDetails(
  { sex, phone, email, archived }: Patient,
  language: Language,
): LabelledValue[] {
  const wording = ARCHIVE_WORDING[language];
  return [
    { label: IMPORT_FIELD_LABELS.sex[language], value: wording.sexes[sex] },
    { label: IMPORT_FIELD_LABELS.phone[language], value: phone ? formatPhone(phone) : "" },
    { label: IMPORT_FIELD_LABELS.email[language], value: email ?? "" },
    { label: wording.archived, value: archived ? wording.yes : "" },
  ].filter(({ value }) => value);
}

async function loadSummary(
  tenant: Tenant,
  { issuer, language, today }: ArchiveSession,
  { patient, conditions, hasFiles }: ArchivedRecord,
): Promise<Printout> {
  const [medicines, seriesList] = await Promise.all([
    getPatientMedicines(tenant, patient),
    listMeasurementSeries(tenant, patient.id),
  ]);
  const printout = buildHistoryPrintout(
    {
      medicines,
      conditions: markPrivateConditions(conditions, language),
      seriesList,
      hasFiles,
      fileDetails: ARCHIVE_WORDING[language].fileDetails,
    },
    WHOLE_RECORD,
    { patient, professional: issuer, today },
  );
  printout.patient.details.push(...listOtherDetails(patient, language));
  return printout;
}

async function loadEntries(
  tenant: Tenant,
  patientId: string,
  query: PageQuery,
  language: Language,
): Promise<Page<IdentifiedEntry>> {
  const page = await listHistoryForExport(tenant, patientId, query);
  const entries = page.items.filter((entry) => isExportedEntry(entry, EXPORT_SECTIONS));
  const documentIds = entries.filter(isDocumentEntry).map(({ id }) => id);
  const documents = await getExportedDocuments(tenant, documentIds, "full");
  const items = entries.map((entry) => {
    const exported = buildExportedEntry(entry, documents.get(entry.id), language);
    const title = isPrivateEntry(entry) ? markPrivate(exported.title, language) : exported.title;
    return { ...exported, id: entry.id, title };
  });
  return { ...page, items };
}

async function* generateParts(
  session: ArchiveSession,
  { patient, pageLinks, linksByEntryId }: ArchivedRecord,
  summary: Printout,
): AsyncGenerator<ComponentChildren> {
  const { language } = session;
  const wording = EXPORT_WORDING[language];
  yield (
    <>
      <PrintoutHeader printout={summary} logo={null} />
      {summary.blocks.map((block) => (
        <BlockSection block={block} />
      ))}
      <LinkList links={pageLinks} />
      <h2 class="timeline-title">{wording.timeline}</h2>
    </>
  );
  const pages = generatePages(session, (tenant, query) =>
    loadEntries(tenant, patient.id, query, language),
  );
  for await (const entries of pages) {
    yield entries.map((entry) => {
      const link = linksByEntryId.get(entry.id);
      return (
        <EntrySection entry={entry} copyMark={wording.recordCopy}>
          {link && <EntryLink {...link} />}
        </EntrySection>
      );
    });
  }
  yield <p class="timeline-end secondary">{wording.endOfExport}</p>;
}

/** What the record PDF prints of the whole record, with no limit on its length. */
export async function* generateRecordPage(
  session: ArchiveSession,
  record: ArchivedRecord,
): AsyncGenerator<string> {
  const { language } = session;
  const summary = await session.runAsTenant((tenant) => loadSummary(tenant, session, record));
  const page = {
    language,
    title: joinParts([getDisplayName(record.patient), summary.title]),
    footerText: joinParts([formatFooterText(summary), EXPORT_WORDING[language].recordCopy]),
  };
  yield* generateHtmlPage(page, generateParts(session, record, summary));
}
