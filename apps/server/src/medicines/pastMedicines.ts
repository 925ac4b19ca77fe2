import { isDeepStrictEqual } from "node:util";
import { prescriptionItemSchema, type PrescriptionItem } from "@rubrica/clinical/documents";
import {
  findRecalledPeriodErrors,
  formatMedicineName,
  getPeriodBounds,
  type CreatePastMedicineRequest,
  type MedicineList,
} from "@rubrica/clinical/medicines";
import { assertWithinQuota, createOutsideMedicineQuota } from "../capacity/quotas";
import { createConflictError, createValidationError } from "../common/errors";
import type { Tenant } from "../db/tenantScope";
import { appendHistoryEvent } from "../historyEvents/events";
import { lockPatient } from "../patients/queries";
import { findActionRow, toActionColumns, type ActionColumns } from "./actions";
import { CONFLICT_MESSAGES, describeStoredMedicine } from "./conflictMessages";
import { findOutsideMedicineRow } from "./outsideMedicines";
import { getListReply } from "./listReply";
import { refreshDerivedMedicineRows } from "./renewals";

function toStoredItem(medicine: CreatePastMedicineRequest): PrescriptionItem {
  const { drugName, strength, form, dose, route, frequency } = medicine;
  return prescriptionItemSchema.parse({ drugName, strength, form, dose, route, frequency });
}

/** The stop has the id of its medicine. */
function toStopColumns(
  patientId: string,
  medicine: CreatePastMedicineRequest,
  recordedDate: string,
): ActionColumns {
  const { endDate } = getPeriodBounds(medicine, recordedDate);
  const stop = { ...medicine, type: "stop", courseId: medicine.id, scope: "course" } as const;
  return toActionColumns(patientId, stop, endDate);
}

/** False when `medicine.id` is unused. Throws when it holds anything but `medicine`. */
async function isAlreadyStored(
  tenant: Tenant,
  patientId: string,
  medicine: CreatePastMedicineRequest,
): Promise<boolean> {
  const { id, start, end } = medicine;
  const [row, stopRow] = await Promise.all([
    findOutsideMedicineRow(tenant, id),
    findActionRow(tenant, id),
  ]);
  if (!row && !stopRow) return false;
  if (row?.patient_id !== patientId) {
    throw createConflictError("id_in_use", CONFLICT_MESSAGES.otherPatientMedicine);
  }
  const expectedStopRow = { ...stopRow, ...toStopColumns(patientId, medicine, row.recorded_date) };
  const isSame = isDeepStrictEqual(
    [row.item, row.recalled_period, stopRow],
    [toStoredItem(medicine), { start, end }, expectedStopRow],
  );
  if (!isSame) throw createConflictError("id_in_use", describeStoredMedicine(row.item));
  return true;
}

async function insertPastMedicine(
  tenant: Tenant,
  patientId: string,
  medicine: CreatePastMedicineRequest,
): Promise<void> {
  const { id, start, end, reason, note } = medicine;
  const item = toStoredItem(medicine);
  const entryColumns = {
    professional_id: tenant.professionalId,
    recorded_date: tenant.today,
    created_at: tenant.now,
  };
  await tenant.db
    .insertInto("outside_medicines")
    .values({
      ...entryColumns,
      id,
      patient_id: patientId,
      item: JSON.stringify(item),
      start_date: getPeriodBounds(medicine, tenant.today).startDate,
      recalled_period: JSON.stringify({ start, end }),
    })
    .execute();
  await tenant.db
    .insertInto("medicine_actions")
    .values({ ...entryColumns, ...toStopColumns(patientId, medicine, tenant.today) })
    .execute();

  const { dose, route, frequency, asNeeded } = item;
  await appendHistoryEvent(tenant, patientId, {
    type: "medicine",
    action: "past",
    courseId: id,
    medicineName: formatMedicineName(item),
    regimen: { dose, route, frequency, asNeeded },
    recalledPeriod: { start, end },
    stop: { reason, note },
  });
}

/** Stores the medicine and its stop. An identical retry changes nothing. */
export async function recordPastMedicine(
  tenant: Tenant,
  patientId: string,
  medicine: CreatePastMedicineRequest,
): Promise<MedicineList> {
  const patient = await lockPatient(tenant, patientId);
  if (!(await isAlreadyStored(tenant, patientId, medicine))) {
    const errors = findRecalledPeriodErrors(medicine, patient, tenant.today);
    if (Object.keys(errors).length > 0) throw createValidationError(errors);
    await assertWithinQuota(tenant, createOutsideMedicineQuota(patientId), medicine.id);
    await insertPastMedicine(tenant, patientId, medicine);
    await refreshDerivedMedicineRows(tenant, patientId);
  }
  return getListReply(tenant, patient);
}
