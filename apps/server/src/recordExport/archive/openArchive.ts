import type { Readable } from "node:stream";
import type { Language } from "@rubrica/clinical/common";
import { getDisplayName } from "@rubrica/clinical/patients";
import { getIssuer } from "../../account/issuer";
import type { ServerContext } from "../../context";
import type { ExportSession } from "../exportQueue";
import type { ArchiveSession } from "./archiveSession";
import { createIndexEntry, toIndexRow, type IndexRow } from "./indexPage";
import { createPathReserver, toSlug } from "./paths";
import { findPatientContents, generatePatientEntries } from "./patientDirectory";
import { addSheetRow, createPendingSheet, isSheetFull, writeWorkbook } from "./patientSheet";
import { listPatientIds } from "./queries";
import { listTemplateEntries } from "./templates";
import { ARCHIVE_FILE_NAMES } from "./wording";
import { createZipStream, type ZipEntry } from "./zipStream";

async function* generateEntries(
  session: ArchiveSession,
  patientIds: string[],
): AsyncGenerator<ZipEntry> {
  const { language } = session;
  const names = ARCHIVE_FILE_NAMES[language];
  const reservePath = createPathReserver();
  const indexRows: IndexRow[] = [];
  const sheetPaths: string[] = [];
  let sheet = createPendingSheet();

  async function finishSheet(): Promise<ZipEntry> {
    const path = `${reservePath(names.patients)}.xlsx`;
    const workbook = await writeWorkbook(sheet, language);
    sheetPaths.push(path);
    sheet = createPendingSheet();
    return { path, chunks: [workbook], isCompressed: true };
  }

  for (const id of patientIds) {
    const contents = await session.runAsTenant((tenant) => findPatientContents(tenant, id));
    if (!contents) continue;
    const { patient, conditions } = contents;
    // With the date, no name is one that Windows reserves, such as "aux".
    const slug = toSlug(getDisplayName(patient), names.patient);
    const directory = reservePath(`${names.patients}/${slug}-${patient.birthDate}`);
    for await (const entry of generatePatientEntries(session, contents)) {
      yield { ...entry, path: `${directory}/${entry.path}` };
    }
    indexRows.push(toIndexRow(patient, directory, language));
    if (isSheetFull(sheet)) yield await finishSheet();
    addSheetRow(sheet, { patient, conditions, directory }, language);
  }
  yield await finishSheet();
  yield* listTemplateEntries(session);
  yield createIndexEntry(session, { rows: indexRows, sheetPaths });
}

/** Rejects before the first byte when the session is not valid. `language` defaults to the documents'. */
export async function openArchive(
  context: ServerContext,
  exportSession: ExportSession,
  requestedLanguage?: Language,
): Promise<{ fileName: string; stream: Readable }> {
  const { issuer, patientIds, today, now } = await exportSession.runAsTenant(async (tenant) => ({
    issuer: await getIssuer(tenant),
    patientIds: await listPatientIds(tenant),
    today: tenant.today,
    now: tenant.now,
  }));
  const language = requestedLanguage ?? issuer.documentLanguage;
  const session: ArchiveSession = {
    runAsTenant: (work) => exportSession.runAsTenant((tenant) => work({ ...tenant, language })),
    context,
    issuer: { ...issuer, documentLanguage: language },
    language,
    today,
  };
  return {
    fileName: `${ARCHIVE_FILE_NAMES[language].archive}-${today}.zip`,
    stream: createZipStream(generateEntries(session, patientIds), now),
  };
}
