import { randomUUID } from "node:crypto";
import type { Localized } from "@rubrica/clinical/common";
import type { PatientImportQuery, SheetRow } from "@rubrica/clinical/patientImport";
import { createConflictError } from "../common/errors";
import type { Tenant } from "../db/tenantScope";
import { lockPatientList } from "../patients/queries";
import type { ImportResult } from "./importReport";
import type { Pacer } from "./pacer";
import { planImport } from "./planImport";
import { deleteExpiredImports, findImportRow, type PatientImportRow } from "./queries";
import { appendAllergies, insertNewPatients } from "./writeImport";

const MESSAGES = {
  idInUse: {
    en: "An earlier try already imported patients, with another file or other choices. Check the list of patients.",
    "pt-BR":
      "Uma tentativa anterior já importou pacientes, com outro arquivo ou outras opções. Confira a lista de pacientes.",
  },
  undone: {
    en: "This import was undone. Choose the file again.",
    "pt-BR": "Esta importação foi desfeita. Escolha o arquivo de novo.",
  },
} satisfies Record<string, Localized>;

export type ImportRequest = Pick<PatientImportQuery, "id" | "addAllergies"> & {
  rows: Iterable<SheetRow>;
  pacer: Pacer;
  /** Of the file, the options that change its outcomes, and any `Idempotency-Key`. */
  requestHash: Buffer;
  hasIdempotencyKey: boolean;
};

function mapIdsByRowNumber(ids: string[], rowNumbers: number[]): Map<number, string> {
  return new Map(ids.map((id, index) => [rowNumbers[index] as number, id]));
}

export async function previewImport(
  tenant: Tenant,
  { rows, pacer }: ImportRequest,
): Promise<ImportResult> {
  const options = { addAllergies: false, isLocking: false, ignoredIds: new Set<string>(), pacer };
  const plan = await planImport(tenant, rows, options);
  return { id: null, plan, patientIds: new Map(), newAllergyPatientCount: plan.newAllergies.size };
}

async function findEarlierTry(
  tenant: Tenant,
  { id, requestHash, hasIdempotencyKey }: ImportRequest,
): Promise<PatientImportRow | undefined> {
  if (id) return findImportRow(tenant, { id });
  return hasIdempotencyKey ? findImportRow(tenant, { request_hash: requestHash }) : undefined;
}

/** Plans the file again without the patients that it added, which gives the first try's outcomes. */
async function replayImport(
  tenant: Tenant,
  { rows, addAllergies, requestHash, pacer }: ImportRequest,
  earlierTry: PatientImportRow,
): Promise<ImportResult> {
  if (!earlierTry.request_hash.equals(requestHash)) {
    throw createConflictError("id_in_use", MESSAGES.idInUse);
  }
  if (earlierTry.undone_at) throw createConflictError("import_undone", MESSAGES.undone);

  const ignoredIds = new Set(earlierTry.patient_ids);
  const plan = await planImport(tenant, rows, {
    addAllergies,
    isLocking: false,
    ignoredIds,
    pacer,
  });
  return {
    id: earlierTry.id,
    plan,
    patientIds: mapIdsByRowNumber(earlierTry.patient_ids, earlierTry.row_numbers),
    newAllergyPatientCount: earlierTry.allergy_patient_count,
  };
}

/** Stores every new patient, or none on a throw. A retry changes nothing. */
export async function importPatients(
  tenant: Tenant,
  request: ImportRequest,
): Promise<ImportResult> {
  await lockPatientList(tenant, "exclusive");
  const earlierTry = await findEarlierTry(tenant, request);
  if (earlierTry) return replayImport(tenant, request, earlierTry);

  const { id = randomUUID(), addAllergies, pacer } = request;
  const options = { addAllergies, isLocking: addAllergies, ignoredIds: new Set<string>(), pacer };
  const plan = await planImport(tenant, request.rows, options);
  const inserted = await insertNewPatients(tenant, plan.newPatients, pacer);
  if (addAllergies) await appendAllergies(tenant, plan.newAllergies, pacer);

  await deleteExpiredImports(tenant);
  await tenant.db
    .insertInto("patient_imports")
    .values({
      professional_id: tenant.professionalId,
      id,
      request_hash: request.requestHash,
      patient_ids: inserted.ids,
      row_numbers: inserted.rowNumbers,
      event_counts: inserted.eventCounts,
      allergy_patient_count: plan.newAllergies.size,
      created_at: tenant.now,
    })
    .execute();
  return {
    id,
    plan,
    patientIds: mapIdsByRowNumber(inserted.ids, inserted.rowNumbers),
    newAllergyPatientCount: plan.newAllergies.size,
  };
}
