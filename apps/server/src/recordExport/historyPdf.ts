import type { HistoryEntry } from "@rubrica/clinical/history";
import type { PdfSource } from "@rubrica/clinical/printouts";
import {
  buildHistoryPrintout,
  isExportedEntry,
  type ExportOptions,
} from "@rubrica/clinical/recordExport";
import { getIssuer } from "../account/issuer";
import type { Tenant } from "../db/tenantScope";
import { listHistory } from "../history/timeline";
import { createValidationError } from "../http/errors";
import { getPatientMedicines } from "../medicines/patientMedicines";
import { getPatient } from "../patients/queries";
import { renderPdfSource } from "../print/renderPrintoutHtml";

const ENTRY_PAGE_SIZE = 500;
/** Bounds the server's memory and the page count that a phone must lay out. */
const MAX_ENTRIES_JSON_LENGTH = 4_000_000;

async function listExportedEntries(
  tenant: Tenant,
  patientId: string,
  { from, to, sections }: ExportOptions,
): Promise<HistoryEntry[]> {
  const entries: HistoryEntry[] = [];
  let jsonLength = 0;
  let cursor: string | undefined;
  do {
    const page = await listHistory(tenant, patientId, { from, to, cursor, limit: ENTRY_PAGE_SIZE });
    const pageEntries = page.items.filter((entry) => isExportedEntry(entry, sections));
    jsonLength += JSON.stringify(pageEntries).length;
    if (jsonLength > MAX_ENTRIES_JSON_LENGTH) {
      throw createValidationError({
        from: "This is too much for one PDF. Choose a shorter period or fewer sections.",
      });
    }
    entries.push(...pageEntries);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return entries;
}

export async function getHistoryPdfSource(
  tenant: Tenant,
  patientId: string,
  options: ExportOptions,
): Promise<PdfSource> {
  const [patient, professional] = await Promise.all([
    getPatient(tenant, patientId),
    getIssuer(tenant),
  ]);
  const medicines = await getPatientMedicines(tenant, patient);
  const entries = await listExportedEntries(tenant, patientId, options);
  const context = { patient, professional, today: tenant.today };
  return renderPdfSource(tenant, buildHistoryPrintout({ entries, medicines }, options, context));
}
