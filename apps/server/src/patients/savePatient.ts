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
  type PatientValidationContext,
  type UpdatePatientRequest,
} from "@rubrica/clinical/patients";
import { type Insertable } from "kysely";
import {
  ApiError,
  createConflictError,
  createStaleRevisionError,
  createValidationError,
} from "../common/errors";
import { acquireAdvisoryLock } from "../db/advisoryLock";
import type { Database } from "../db/database";
import { findKeptPatientId } from "../db/mergedPatients";
import type { Tenant } from "../db/tenantScope";
import { revokeLinks } from "../delivery/queries";
import { appendHistoryEvent } from "../historyEvents/events";
import {
  findPatientByTaxIdKey,
  getPatient,
  lockPatient,
  lockPatientList,
  toPatient,
} from "./queries";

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
  context: Omit<PatientValidationContext, "today">,
): void {
  const errors = validatePatientFields(fields, { ...context, today: tenant.today });
  if (Object.keys(errors).length > 0) throw createValidationError(errors);
}

/** `fields.phone` is in E.164 form already. */
export function toPatientColumns(fields: PatientFields): EditableColumns {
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
    phone: fields.phone,
    guardian_name: fields.guardianName,
    guardian_relationship: fields.guardianName && fields.guardianRelationship,
    allergies,
    no_known_allergies: noKnownAllergies,
    notes: fields.notes,
    archived: fields.archived,
  };
}

function toColumns(fields: PatientFields, phoneRegion: string): EditableColumns {
  const phone = fields.phone && normalizePhone(fields.phone, phoneRegion);
  return toPatientColumns({ ...fields, phone });
}

/** A concurrent save waits here and gets a 409, instead of violating the unique index. */
export async function lockTaxId(tenant: Tenant, taxId: string | null): Promise<void> {
  const taxIdKey = getTaxIdKey(taxId);
  if (taxIdKey === null) return;
  await lockPatientList(tenant, "shared");
  await acquireAdvisoryLock(tenant.db, `tax-id ${tenant.professionalId} ${taxIdKey}`);
}

/** Throws a 409 with `existingId` when a patient other than `patientId` has `taxId`. */
async function reserveTaxId(tenant: Tenant, patientId: string, taxId: string): Promise<void> {
  const taxIdKey = getTaxIdKey(taxId);
  if (taxIdKey === null) return;

  await lockTaxId(tenant, taxId);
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

/** The id of the record that holds the patient `id`, if it was stored before. */
async function findStoredPatientId(tenant: Tenant, id: string): Promise<string | undefined> {
  // Waits for a merge that is deleting the row, so that the next query sees its tombstone.
  const row = await tenant.db
    .selectFrom("patients")
    .select("id")
    .where("professional_id", "=", tenant.professionalId)
    .where("id", "=", id)
    .forKeyShare()
    .executeTakeFirst();
  return row?.id ?? findKeptPatientId(tenant, id);
}

/** Revokes the links of `after` that were sent to a contact of `before` that it lacks. */
export async function revokeOutdatedLinks(
  tenant: Tenant,
  before: Patient,
  after: Patient,
): Promise<void> {
  for (const contact of ["email", "phone"] as const) {
    const oldDestination = before[contact];
    if (oldDestination && oldDestination !== after[contact]) {
      await revokeLinks(tenant, after.id, oldDestination);
    }
  }
}

/** A repeated `request.id` returns the stored patient unchanged, or the one it was merged into. */
export async function createPatient(
  tenant: Tenant,
  request: CreatePatientRequest,
  phoneRegion: string,
): Promise<Patient> {
  assertValidFields(tenant, request, { phoneRegion });
  const storedId = await findStoredPatientId(tenant, request.id);
  if (storedId) return getPatient(tenant, storedId);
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
  if (changes.taxId) await lockPatientList(tenant, "shared");
  const before = await lockPatient(tenant, id);
  if (revision !== before.revision) throw createStaleRevisionError("patient");
  const { guardianName, deathDate } = before;
  assertValidFields(tenant, { guardianName, ...changes }, { phoneRegion, deathDate });
  if (deathDate && changes.archived === false) {
    throw createConflictError("patient_deceased", {
      en: "This patient has died. To restore them, undo the death.",
      "pt-BR": "Há um óbito registrado. Para restaurar o cadastro, desfaça o registro do óbito.",
    });
  }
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
  await revokeOutdatedLinks(tenant, before, after);
  return after;
}
