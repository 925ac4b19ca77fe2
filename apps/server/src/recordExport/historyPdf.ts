import type { Language, Localized } from "@rubrica/clinical/common";
import { isDocumentEntry, isPrivateEntry } from "@rubrica/clinical/history";
import type { PdfSource } from "@rubrica/clinical/printouts";
import {
  buildExportedEntry,
  buildHistoryPrintout,
  isExportedEntry,
  type ExportedEntry,
  type ExportOptions,
} from "@rubrica/clinical/recordExport";
import { getImageDataUri } from "../account/images";
import { getIssuer } from "../account/issuer";
import { createValidationError } from "../common/errors";
import { listConditions } from "../conditions/queries";
import type { Tenant } from "../db/tenantScope";
import { listHistoryForExport } from "../history/timeline";
import { listMeasurementSeries } from "../measurements/queries";
import { getPatientMedicines } from "../medicines/patientMedicines";
import { getPatient } from "../patients/queries";
import { renderHistoryPdfSource } from "./historyPage";
import { getExportedDocuments } from "./queries";

const ENTRY_PAGE_SIZE = 100;
/** Bounds the server's memory and the page count that a phone must lay out. */
const MAX_ENTRIES_JSON_LENGTH = 4_000_000;

const TOO_LONG_MESSAGE: Localized = {
  en: "This is too much for one PDF, which holds 4 million characters. Choose a shorter period, fewer sections or summaries.",
  "pt-BR":
    "É conteúdo demais para um PDF, que comporta 4 milhões de caracteres. Escolha um período menor, menos seções ou resumos.",
};

async function listExportedEntries(
  tenant: Tenant,
  patientId: string,
  { from, to, sections, documentDetail, includePrivate }: ExportOptions,
  language: Language,
): Promise<ExportedEntry[]> {
  const entries: ExportedEntry[] = [];
  let jsonLength = 0;
  let cursor: string | undefined;
  do {
    const page = await listHistoryForExport(tenant, patientId, {
      from,
      to,
      cursor,
      limit: ENTRY_PAGE_SIZE,
    });
    const items = page.items
      .filter((entry) => isExportedEntry(entry, sections))
      .filter((entry) => includePrivate || !isPrivateEntry(entry));
    const documentIds = items.filter(isDocumentEntry).map((entry) => entry.id);
    const documents = await getExportedDocuments(tenant, documentIds, documentDetail);
    const pageEntries = items.map((entry) =>
      buildExportedEntry(entry, documents.get(entry.id), language),
    );
    jsonLength += JSON.stringify(pageEntries).length;
    if (jsonLength > MAX_ENTRIES_JSON_LENGTH) {
      throw createValidationError({ from: TOO_LONG_MESSAGE });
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
  const [conditions, seriesList] = await Promise.all([
    options.sections.includes("conditions") ? listConditions(tenant, patientId) : [],
    options.sections.includes("results") ? listMeasurementSeries(tenant, patientId) : [],
  ]);
  const language = options.language ?? professional.documentLanguage;
  const entries = await listExportedEntries(tenant, patientId, options, language);
  const hasFiles = entries.some(({ section }) => section === "files");
  const printout = buildHistoryPrintout({ medicines, conditions, seriesList, hasFiles }, options, {
    patient,
    professional: { ...professional, documentLanguage: language },
    today: tenant.today,
  });
  const logo = professional.logoUrl && (await getImageDataUri(tenant, professional.logoUrl));
  return renderHistoryPdfSource({ printout, entries, logo });
}
