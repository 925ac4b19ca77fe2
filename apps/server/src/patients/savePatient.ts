import { normalizePhone } from "@rubrica/clinical/common";
import {
  findAllergyChange,
  foldPatientNames,
  getDisplayName,
  getTaxIdKey,
  normalizeAllergies,
  validatePatientFields,
  type CreatePatientRequest,
  type Patient,
  type PatientFields,
  type UpdatePatientRequest,
} from "@rubrica/clinical/patients";
import { type Insertable } from "kysely";
import { ApiError, createStaleRevisionError, createValidationError } from "../common/errors";
import { acquireAdvisoryLock } from "../db/advisoryLock";
import type { Database } from "../db/database";
import type { Tenant } from "../db/tenantScope";
import { revokeLinks } from "../delivery/queries";
import { appendHistoryEvent } from "../historyEvents/events";
import { findPatientByTaxIdKey, getPatient, lockPatient, toPatient } from "./queries";

type EditableColumns = Omit<
  Insertable<Database["patients"]>,
  "professional_id" | "id" | "created_at" | "updated_at"
>;

const OPTIONAL_FIELD_DEFAULTS = {
  socialName: null,
  taxId: null,
  email: null,
  phone: null,
  guardianName: null,
  guardianRelationship: null,
  allergies: [],
  noKnownAllergies: false,
  notes: null,
  archived: false,
} satisfies Partial<PatientFields>;

function assertValidFields(
  tenant: Tenant,
  fields: Partial<PatientFields>,
  phoneRegion: string,
): void {
  const errors = validatePatientFields(fields, { today: tenant.today, phoneRegion });
  if (Object.keys(errors).length > 0) throw createValidationError(errors);
}

function toColumns(fields: PatientFields, phoneRegion: string): EditableColumns {
  const { allergies, noKnownAllergies } = normalizeAllergies(fields);
  return {
    name: fields.name,
    social_name: fields.socialName,
    folded_name: foldPatientNames(fields),
    birth_date: fields.birthDate,
    sex: fields.sex,
    tax_id: fields.taxId,
    tax_id_key: getTaxIdKey(fields.taxId),
    email: fields.email,
    phone: fields.phone && normalizePhone(fields.phone, phoneRegion),
    guardian_name: fields.guardianName,
    guardian_relationship: fields.guardianName && fields.guardianRelationship,
    allergies,
    no_known_allergies: noKnownAllergies,
    notes: fields.notes,
    archived: fields.archived,
  };
}

/** Throws a 409 with `existingId` when a patient other than `patientId` has `taxId`. */
async function reserveTaxId(tenant: Tenant, patientId: string, taxId: string): Promise<void> {
  const taxIdKey = getTaxIdKey(taxId);
  if (taxIdKey === null) return;

  // A concurrent save waits here and gets the 409, instead of violating the unique index.
  const lockName = `tax-id ${tenant.professionalId} ${taxIdKey}`;
  await acquireAdvisoryLock(tenant.db, lockName);

  const existing = await findPatientByTaxIdKey(tenant, taxIdKey);
  if (!existing || existing.id === patientId) return;
  const name = getDisplayName(existing);
  const message = {
    en: `${name}${existing.archived ? " (archived)" : ""} already has this tax ID.`,
    "pt-BR": `${name}${existing.archived ? " (cadastro arquivado)" : ""} já tem este CPF.`,
  };
  throw new ApiError(409, {
    code: "duplicate_tax_id",
    message,
    fields: { taxId: message },
    existingId: existing.id,
  });
}

/** A repeated `request.id` returns the stored patient unchanged. */
export async function createPatient(
  tenant: Tenant,
  request: CreatePatientRequest,
  phoneRegion: string,
): Promise<Patient> {
  assertValidFields(tenant, request, phoneRegion);
  if (request.taxId) await reserveTaxId(tenant, request.id, request.taxId);

  const row = await tenant.db
    .insertInto("patients")
    .values({
      ...toColumns({ ...OPTIONAL_FIELD_DEFAULTS, ...request }, phoneRegion),
      professional_id: tenant.professionalId,
      id: request.id,
      created_at: tenant.now,
      updated_at: tenant.now,
    })
    .onConflict((conflict) => conflict.columns(["professional_id", "id"]).doNothing())
    .returningAll()
    .executeTakeFirst();
  return row ? toPatient(row) : getPatient(tenant, request.id);
}

export async function updatePatient(
  tenant: Tenant,
  id: string,
  { revision, ...changes }: UpdatePatientRequest,
  phoneRegion: string,
): Promise<Patient> {
  const before = await lockPatient(tenant, id);
  if (revision !== before.revision) throw createStaleRevisionError("patient");
  assertValidFields(tenant, { guardianName: before.guardianName, ...changes }, phoneRegion);
  if (changes.noKnownAllergies && !changes.allergies && before.allergies.length > 0) {
    throw createValidationError({
      allergies: {
        en: "Remove the listed allergies first.",
        "pt-BR": "Remova primeiro as alergias listadas.",
      },
    });
  }
  if (changes.taxId) await reserveTaxId(tenant, id, changes.taxId);

  const row = await tenant.db
    .updateTable("patients")
    .set({
      ...toColumns({ ...before, ...changes }, phoneRegion),
      revision: revision + 1,
      updated_at: tenant.now,
    })
    .where("professional_id", "=", tenant.professionalId)
    .where("id", "=", id)
    .returningAll()
    .executeTakeFirstOrThrow();
  const after = toPatient(row);

  const allergyChange = findAllergyChange(before, after);
  if (allergyChange) {
    await appendHistoryEvent(tenant, id, { type: "allergy", ...allergyChange });
  }
  for (const contact of ["email", "phone"] as const) {
    const oldDestination = before[contact];
    if (oldDestination && oldDestination !== after[contact]) {
      await revokeLinks(tenant, id, oldDestination);
    }
  }
  return after;
}
