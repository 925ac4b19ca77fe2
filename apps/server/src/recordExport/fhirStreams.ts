import type { Language } from "@rubrica/clinical/common";
import { isDocumentEntry, type EventHistoryEntry } from "@rubrica/clinical/history";
import type { MeasurementSeries } from "@rubrica/clinical/measurements";
import {
  listAllCourses,
  listAllMedicines,
  listTreatmentPeriods,
  splitIntoSteps,
  type Medicine,
  type MedicineList,
} from "@rubrica/clinical/medicines";
import { getDisplayName, type Patient } from "@rubrica/clinical/patients";
import type { Issuer } from "@rubrica/clinical/printouts";
import { EXPORT_SECTIONS, isExportedEntry } from "@rubrica/clinical/recordExport";
import { getIssuer } from "../account/issuer";
import { getRequestIdsByEntryId } from "../answers/queries";
import { computeThenYield } from "../capacity/computeThenYield";
import { listConditionRows, type ConditionRow } from "../conditions/queries";
import type { Tenant } from "../db/tenantScope";
import { listHistoryForExport } from "../history/timeline";
import { listMeasurementSeries } from "../measurements/queries";
import { getPatientMedicines } from "../medicines/patientMedicines";
import { getPatient } from "../patients/queries";
import type { ExportSession } from "./exportQueue";
import { toAllergyResources } from "./fhir/allergies";
import { linkToAnsweredRequest, toAnsweredServiceRequest } from "./fhir/answers";
import { toConditionResource } from "./fhir/conditions";
import { toDocumentReference, toPatientNotesReferences, toServiceRequests } from "./fhir/documents";
import {
  createReference,
  serializeBundleEntry,
  type IdentifiedResource,
  type BundleContext,
} from "./fhir/elements";
import { toEventResources } from "./fhir/events";
import {
  toAdverseEvent,
  toItemOutcome,
  toMedicationRequests,
  toMedicationStatement,
  type ItemOutcome,
} from "./fhir/medications";
import { toObservation } from "./fhir/observations";
import { toPatientResource, toPractitionerResource } from "./fhir/people";
import { listIssuedDocuments, listPatientsAfter, type IssuedDocumentRow } from "./queries";

// Each page and each batch has its own short transaction, so a slow download holds no connection.
const ENTRY_PAGE_SIZE = 100;
const PATIENT_BATCH_SIZE = 10;

type ExportRequest = { session: ExportSession; publicUrl: string; language: Language };
type ExportContext = ExportRequest & { issuer: Issuer };

type RecordPage = {
  documents: IssuedDocumentRow[];
  events: EventHistoryEntry[];
  nextCursor: string | null;
};

type RecordStart = Pick<MedicineList, "today" | "reactions"> & {
  patient: Patient;
  conditions: ConditionRow[];
  seriesList: MeasurementSeries[];
  medicines: Medicine[];
  requestIdsByEntryId: Map<string, string>;
  firstPage: RecordPage;
  readAt: Date;
};

async function loadRecordPage(
  tenant: Tenant,
  patientId: string,
  cursor?: string,
): Promise<RecordPage> {
  const page = await listHistoryForExport(tenant, patientId, { cursor, limit: ENTRY_PAGE_SIZE });
  const entries = page.items.filter((entry) => isExportedEntry(entry, EXPORT_SECTIONS));
  const documentIds = entries.filter(isDocumentEntry).map((entry) => entry.id);
  return {
    documents: await listIssuedDocuments(tenant, documentIds),
    events: entries.filter((entry) => !isDocumentEntry(entry)),
    nextCursor: page.nextCursor,
  };
}

async function loadRecordStart(tenant: Tenant, patient: Patient): Promise<RecordStart> {
  // Medicines and answers are read first, so that every document they refer to is in the pages.
  const [list, requestIdsByEntryId] = await Promise.all([
    getPatientMedicines(tenant, patient),
    getRequestIdsByEntryId(tenant, patient.id),
  ]);
  const [firstPage, conditions, seriesList] = await Promise.all([
    loadRecordPage(tenant, patient.id),
    listConditionRows(tenant, patient.id),
    listMeasurementSeries(tenant, patient.id),
  ]);
  const { today, reactions } = list;
  return {
    patient,
    today,
    reactions,
    conditions,
    seriesList,
    medicines: listAllMedicines(list),
    requestIdsByEntryId,
    firstPage,
    readAt: tenant.now,
  };
}

function toPageResources(
  page: RecordPage,
  outcomesByItemId: Map<string, ItemOutcome>,
  bundle: BundleContext,
): IdentifiedResource[] {
  const answeredIds = new Set(bundle.requestIdsByEntryId.values());
  return [
    ...page.documents.flatMap((document) => [
      toDocumentReference(document, bundle),
      ...toMedicationRequests(document, outcomesByItemId, bundle),
      ...toServiceRequests(document, bundle),
      ...(answeredIds.has(document.id) ? [toAnsweredServiceRequest(document, bundle)] : []),
    ]),
    ...page.events
      .flatMap((event) => toEventResources(event, bundle))
      .map((resource) => linkToAnsweredRequest(resource, bundle)),
  ];
}

/** One Bundle as chunks of JSON on a single line. */
async function* generateBundle(
  { session, issuer, publicUrl, language }: ExportContext,
  {
    patient,
    today,
    reactions,
    conditions,
    seriesList,
    medicines,
    requestIdsByEntryId,
    firstPage,
    readAt,
  }: RecordStart,
): AsyncGenerator<string> {
  const bundle = {
    patientId: patient.id,
    patient: createReference("Patient", patient.id, getDisplayName(patient)),
    practitioner: createReference("Practitioner", patient.professionalId, issuer.name),
    language,
    publicUrl,
    requestIdsByEntryId,
  };
  const outcomesByItemId = new Map(
    medicines
      .flatMap(listAllCourses)
      .flatMap((course) => splitIntoSteps(course, today))
      .map((step) => [step.id, toItemOutcome(step, bundle.language)]),
  );

  function serializeNextEntries(resources: IdentifiedResource[]): string {
    return resources.map((resource) => `,${serializeBundleEntry(resource, publicUrl)}`).join("");
  }

  function serializePage(page: RecordPage): Promise<string> {
    return computeThenYield(() =>
      serializeNextEntries(toPageResources(page, outcomesByItemId, bundle)),
    );
  }

  const header = `"resourceType":"Bundle","type":"collection","timestamp":"${readAt.toISOString()}"`;
  yield `{${header},"entry":[${serializeBundleEntry(toPatientResource(patient, bundle), publicUrl)}`;
  yield serializeNextEntries([
    toPractitionerResource(patient.professionalId, issuer, language),
    ...toAllergyResources(patient, bundle),
    ...conditions.map((condition) => toConditionResource(condition, bundle)),
    ...reactions.map((reaction) => toAdverseEvent(reaction, bundle)),
    ...toPatientNotesReferences(patient, bundle),
  ]);
  // Emptying the arrays frees the values and the courses for the rest of a long download.
  for (const series of seriesList) {
    while (series.points.length > 0) {
      const points = series.points.splice(0, ENTRY_PAGE_SIZE);
      yield await computeThenYield(() =>
        serializeNextEntries(points.map((point) => toObservation(series, point, bundle))),
      );
    }
  }
  for (const medicine of medicines.splice(0)) {
    const periods = listTreatmentPeriods(medicine).flatMap((period) =>
      splitIntoSteps(period, today),
    );
    yield serializeNextEntries(periods.map((period) => toMedicationStatement(period, bundle)));
  }
  yield await serializePage(firstPage);
  let { nextCursor } = firstPage;
  while (nextCursor) {
    const cursor = nextCursor;
    const page = await session.runAsTenant((tenant) => loadRecordPage(tenant, patient.id, cursor));
    yield await serializePage(page);
    nextCursor = page.nextCursor;
  }
  yield "]}";
}

async function* generateAllBundles(context: ExportContext): AsyncGenerator<string> {
  let lastPatientId: string | null = null;
  do {
    const afterId: string | null = lastPatientId;
    const records: RecordStart[] = await context.session.runAsTenant(async (tenant) => {
      const patients = await listPatientsAfter(tenant, afterId, PATIENT_BATCH_SIZE);
      return Promise.all(patients.map((patient) => loadRecordStart(tenant, patient)));
    });
    for (const record of records) {
      yield* generateBundle(context, record);
      yield "\n";
    }
    lastPatientId = records.at(-1)?.patient.id ?? null;
  } while (lastPatientId);
}

/** Rejects before the first chunk when the session or `patientId` is not valid. */
export async function openPatientBundle(
  request: ExportRequest,
  patientId: string,
): Promise<AsyncIterable<string>> {
  const { issuer, record } = await request.session.runAsTenant(async (tenant) => ({
    issuer: await getIssuer(tenant),
    record: await loadRecordStart(tenant, await getPatient(tenant, patientId)),
  }));
  return generateBundle({ ...request, issuer }, record);
}

/** For a caller that has read the issuer and `patient`. Reads nothing until the first chunk. */
export async function* generatePatientBundle(
  context: ExportContext,
  patient: Patient,
): AsyncGenerator<string> {
  const record = await context.session.runAsTenant((tenant) => loadRecordStart(tenant, patient));
  yield* generateBundle(context, record);
}

/** One Bundle on each line. Rejects before the first chunk when the session is not valid. */
export async function openAccountBundles(request: ExportRequest): Promise<AsyncIterable<string>> {
  return generateAllBundles({ ...request, issuer: await request.session.runAsTenant(getIssuer) });
}
