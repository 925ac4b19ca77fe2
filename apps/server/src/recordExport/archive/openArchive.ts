import { Readable } from "node:stream";
import { TZDate } from "@date-fns/tz";
import type { Language } from "@rubrica/clinical/common";
import { getDisplayName } from "@rubrica/clinical/patients";
import { getIssuer } from "../../account/issuer";
import type { ServerContext } from "../../context";
import type { ExportSession } from "../exportQueue";
import type { ArchiveSession } from "./archiveSession";
import { generateZip, type ZipEntry } from "../../common/generateZip";
import { createIndexEntry, toIndexRow, type IndexRow } from "./indexPage";
import { createPathReserver, toSlug } from "./paths";
import { findPatientContents, generatePatientEntries } from "./patientDirectory";
import { addSheetRow, createPendingSheet, generateSheetFile, isSheetFull } from "./patientSheet";
import { countMergeSteps, listPatientIds } from "./queries";
import { listTemplateEntries } from "./templates";
import { ARCHIVE_FILE_NAMES } from "./wording";

/** As it was when the download began. */
type AccountState = { patientIds: string[]; mergeStepCount: number };

async function* generateEntries(
  session: ArchiveSession,
  { patientIds, mergeStepCount }: AccountState,
): AsyncGenerator<ZipEntry> {
  const { language } = session;
  const names = ARCHIVE_FILE_NAMES[language];
  const reservePath = createPathReserver();
  const indexRows: IndexRow[] = [];
  const sheetPaths: string[] = [];
  let sheet = createPendingSheet();

  function finishSheet(): ZipEntry {
    const path = `${reservePath(names.patients)}.xlsx`;
    const chunks = generateSheetFile(sheet, language, session.now);
    sheetPaths.push(path);
    sheet = createPendingSheet();
    return { path, chunks, isCompressed: true };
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
    if (isSheetFull(sheet)) yield finishSheet();
    addSheetRow(sheet, { patient, conditions, directory }, language);
  }
  // A merge or its undo can move rows to a record that is already written, or is not in the list.
  if ((await session.runAsTenant(countMergeSteps)) !== mergeStepCount) {
    throw new Error("Patients were merged or separated while the archive was written");
  }
  yield finishSheet();
  yield* listTemplateEntries(session);
  yield createIndexEntry(session, { rows: indexRows, sheetPaths });
}

/** Rejects before the first byte when the session is not valid. `language` defaults to the documents'. */
export async function openArchive(
  context: ServerContext,
  exportSession: ExportSession,
  requestedLanguage?: Language,
): Promise<{ fileName: string; stream: Readable }> {
  const { issuer, today, now, ...state } = await exportSession.runAsTenant(async (tenant) => ({
    issuer: await getIssuer(tenant),
    mergeStepCount: await countMergeSteps(tenant),
    patientIds: await listPatientIds(tenant),
    today: tenant.today,
    now: new TZDate(tenant.now, tenant.timeZone),
  }));
  const language = requestedLanguage ?? issuer.documentLanguage;
  const session: ArchiveSession = {
    runAsTenant: (work) => exportSession.runAsTenant((tenant) => work({ ...tenant, language })),
    context,
    issuer: { ...issuer, documentLanguage: language },
    language,
    today,
    now,
  };
  return {
    fileName: `${ARCHIVE_FILE_NAMES[language].archive}-${today}.zip`,
    stream: Readable.from(generateZip(generateEntries(session, state), now), { objectMode: false }),
  };
}
