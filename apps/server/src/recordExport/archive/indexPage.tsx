import {
  formatLongDate,
  formatNumber,
  isolateDirection,
  joinParts,
  type Language,
} from "@rubrica/clinical/common";
import { getDisplayName, getSecondaryName, type Patient } from "@rubrica/clinical/patients";
import { formatRegistration } from "@rubrica/clinical/printouts";
import { EXPORT_WORDING } from "@rubrica/clinical/recordExport";
import type { ComponentChildren, VNode } from "preact";
import { BlockSection } from "../../print/BlockSection";
import { generateHtmlPage, LinkList, type Link } from "./archivePage";
import type { ArchiveSession } from "./archiveSession";
import { ARCHIVE_FILE_NAMES, ARCHIVE_WORDING } from "./wording";
import type { ZipEntry } from "../../common/generateZip";

const ROW_BATCH_SIZE = 200;

export type IndexRow = Link & { details: string };

type IndexContents = { rows: IndexRow[]; sheetPaths: string[] };

export function toIndexRow(patient: Patient, directory: string, language: Language): IndexRow {
  const wording = ARCHIVE_WORDING[language];
  const civilName = getSecondaryName(patient);
  const status = patient.deathDate ? wording.deceased : patient.archived && wording.archived;
  return {
    label: getDisplayName(patient),
    path: `${directory}/${ARCHIVE_FILE_NAMES[language].record}.html`,
    details: joinParts([
      civilName && `${wording.civilName}: ${isolateDirection(civilName)}`,
      `${wording.born}: ${formatLongDate(patient.birthDate, language)}`,
      status,
    ]),
  };
}

function PatientRow({ label, path, details }: IndexRow): VNode {
  return (
    <div class="index-row">
      <p>
        <a href={path}>
          <bdi>{label}</bdi>
        </a>
      </p>
      <p class="secondary">{details}</p>
    </div>
  );
}

function* generateParts(
  { language, issuer, today }: ArchiveSession,
  { rows, sheetPaths }: IndexContents,
): Generator<ComponentChildren> {
  const wording = ARCHIVE_WORDING[language];
  const names = ARCHIVE_FILE_NAMES[language];
  const links = [
    ...sheetPaths.map((path, index) => ({
      label:
        sheetPaths.length > 1
          ? `${wording.sheet} (${index + 1}/${sheetPaths.length})`
          : wording.sheet,
      path,
    })),
    { label: wording.templates, path: `${names.templates}.html` },
    { label: wording.protocols, path: `${names.protocols}.html` },
  ];
  yield (
    <>
      <h1>{wording.title}</h1>
      <p class="patient-name">
        <bdi>{issuer.name}</bdi> · {formatRegistration(issuer)}
      </p>
      <p class="secondary">
        {EXPORT_WORDING[language].exportDate} {formatLongDate(today, language)}.{" "}
        {wording.unpackFirst}
      </p>
      <BlockSection
        block={{ type: "text", title: null, text: wording.confidential, boxed: true }}
      />
      <LinkList links={links} />
      <h2 class="timeline-title">
        {wording.patients} ({formatNumber(rows.length, language)})
      </h2>
    </>
  );
  for (let index = 0; index < rows.length; index += ROW_BATCH_SIZE) {
    yield rows.slice(index, index + ROW_BATCH_SIZE).map((row) => <PatientRow {...row} />);
  }
}

export function createIndexEntry(session: ArchiveSession, contents: IndexContents): ZipEntry {
  const { language } = session;
  const { title } = ARCHIVE_WORDING[language];
  return {
    path: `${ARCHIVE_FILE_NAMES[language].index}.html`,
    chunks: generateHtmlPage(
      { language, title, footerText: title },
      generateParts(session, contents),
    ),
  };
}
