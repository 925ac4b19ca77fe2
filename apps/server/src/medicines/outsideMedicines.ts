import { joinParts } from "@rubrica/clinical/common";
import {
  findStartDateError,
  formatMedicineName,
  formatRegimen,
  type CreateOutsideMedicineRequest,
  type MedicineList,
} from "@rubrica/clinical/medicines";
import type { Selectable } from "kysely";
import { assertWithinQuota, createOutsideMedicineQuota } from "../capacity/quotas";
import type { Tenant } from "../db/tenantScope";
import { appendHistoryEvent } from "../history/events";
import { createConflictError, createNotFoundError, createValidationError } from "../http/errors";
import { lockPatient } from "../patients/queries";
import { getPatientMedicines } from "./patientMedicines";
import type { MedicineTables } from "./tables";

function findOutsideMedicineRow(
  tenant: Tenant,
  medicineId: string,
): Promise<Selectable<MedicineTables["outside_medicines"]> | undefined> {
  return tenant.db
    .selectFrom("outside_medicines")
    .selectAll()
    .where("professional_id", "=", tenant.professionalId)
    .where("id", "=", medicineId)
    .executeTakeFirst();
}

/** A repeated `id` changes nothing. Returns the patient's medicines afterwards. */
export async function recordOutsideMedicine(
  tenant: Tenant,
  patientId: string,
  { id, prescriber, startDate = tenant.today, ...item }: CreateOutsideMedicineRequest,
): Promise<MedicineList> {
  const patient = await lockPatient(tenant, patientId);
  const dateError = findStartDateError(startDate, {
    birthDate: patient.birthDate,
    today: tenant.today,
  });
  if (dateError) throw createValidationError({ startDate: dateError });
  await assertWithinQuota(tenant, createOutsideMedicineQuota(patientId), id);

  const insertedRow = await tenant.db
    .insertInto("outside_medicines")
    .values({
      professional_id: tenant.professionalId,
      id,
      patient_id: patientId,
      item: JSON.stringify(item),
      prescriber,
      start_date: startDate,
      recorded_date: tenant.today,
      created_at: tenant.now,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning("id")
    .executeTakeFirst();

  if (insertedRow) {
    await appendHistoryEvent(tenant, {
      patientId,
      type: "medicine",
      action: "outside",
      courseId: id,
      medicineName: formatMedicineName(item),
      summary: joinParts([formatRegimen({ ...item, startDate }), prescriber]),
    });
  } else if ((await findOutsideMedicineRow(tenant, id))?.patient_id !== patientId) {
    throw createConflictError("id_in_use", "This medicine was recorded for another patient.");
  }
  return getPatientMedicines(tenant, patient);
}

/** For a medicine recorded by mistake. The row stays, because actions may refer to it. */
export async function removeOutsideMedicine(
  tenant: Tenant,
  patientId: string,
  medicineId: string,
): Promise<MedicineList> {
  const patient = await lockPatient(tenant, patientId);
  const row = await findOutsideMedicineRow(tenant, medicineId);
  if (row?.patient_id !== patientId) throw createNotFoundError("medicine");

  if (!row.removed_at) {
    await tenant.db
      .updateTable("outside_medicines")
      .set({ removed_at: tenant.now })
      .where("professional_id", "=", tenant.professionalId)
      .where("id", "=", medicineId)
      .execute();
    await appendHistoryEvent(tenant, {
      patientId,
      type: "medicine",
      action: "removed",
      courseId: medicineId,
      medicineName: formatMedicineName(row.item),
      summary: "",
    });
  }
  return getPatientMedicines(tenant, patient);
}
