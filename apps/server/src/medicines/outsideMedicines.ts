import { isDeepStrictEqual } from "node:util";
import type { PrescriptionItem } from "@rubrica/clinical/documents";
import { extractOutsideMedicineFacts } from "@rubrica/clinical/history";
import {
  findStartDateError,
  formatMedicineName,
  type CreateOutsideMedicineRequest,
  type MedicineList,
} from "@rubrica/clinical/medicines";
import type { Selectable } from "kysely";
import { assertWithinQuota, createOutsideMedicineQuota } from "../capacity/quotas";
import { createConflictError, createNotFoundError, createValidationError } from "../common/errors";
import type { MedicineTables } from "../db/tables/medicines";
import type { Tenant } from "../db/tenantScope";
import { appendHistoryEvent } from "../historyEvents/events";
import { lockPatient } from "../patients/queries";
import { CONFLICT_MESSAGES, describeStoredMedicine } from "./conflictMessages";
import { getListReply } from "./listReply";
import { refreshDerivedMedicineRows } from "./renewals";

type OutsideMedicineRow = Selectable<MedicineTables["outside_medicines"]>;

export function findOutsideMedicineRow(
  tenant: Tenant,
  medicineId: string,
): Promise<OutsideMedicineRow | undefined> {
  return tenant.db
    .selectFrom("outside_medicines")
    .selectAll()
    .where("professional_id", "=", tenant.professionalId)
    .where("id", "=", medicineId)
    .executeTakeFirst();
}

/** The start date has a column of its own, and an outside medicine has no steps. */
function toStoredItem(medicine: CreateOutsideMedicineRequest): PrescriptionItem {
  const {
    id: _id,
    prescriber: _prescriber,
    rejectedDaysText: _rejectedDaysText,
    ...item
  } = medicine;
  return { ...item, startDate: null, startDelayDays: null, followsPrevious: false };
}

function assertSameMedicine(
  row: OutsideMedicineRow | undefined,
  patientId: string,
  medicine: CreateOutsideMedicineRequest,
): void {
  if (row?.patient_id !== patientId) {
    throw createConflictError("id_in_use", CONFLICT_MESSAGES.otherPatientMedicine);
  }
  const isSame = isDeepStrictEqual(
    [row.item, row.prescriber, row.start_date],
    [toStoredItem(medicine), medicine.prescriber, medicine.startDate ?? row.start_date],
  );
  if (!isSame) throw createConflictError("id_in_use", describeStoredMedicine(row.item));
}

/** An identical retry changes nothing. Returns the patient's medicines afterwards. */
export async function recordOutsideMedicine(
  tenant: Tenant,
  patientId: string,
  medicine: CreateOutsideMedicineRequest,
): Promise<MedicineList> {
  const { id, prescriber, startDate = tenant.today } = medicine;
  const patient = await lockPatient(tenant, patientId);
  const dateError = findStartDateError(startDate, {
    birthDate: patient.birthDate,
    deathDate: patient.deathDate,
    today: tenant.today,
  });
  if (dateError) throw createValidationError({ startDate: dateError });
  await assertWithinQuota(tenant, createOutsideMedicineQuota(patientId), id);

  const item = toStoredItem(medicine);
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
    await appendHistoryEvent(tenant, patientId, {
      type: "medicine",
      action: "outside",
      courseId: id,
      medicineName: formatMedicineName(item),
      prescriber,
      ...extractOutsideMedicineFacts(item, startDate),
    });
    await refreshDerivedMedicineRows(tenant, patientId);
  } else {
    assertSameMedicine(await findOutsideMedicineRow(tenant, id), patientId, medicine);
  }
  return getListReply(tenant, patient);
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
    await appendHistoryEvent(tenant, patientId, {
      type: "medicine",
      action: "removed",
      courseId: medicineId,
      medicineName: formatMedicineName(row.item),
    });
    await refreshDerivedMedicineRows(tenant, patientId);
  }
  return getListReply(tenant, patient);
}
