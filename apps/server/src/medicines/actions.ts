import {
  findCourse,
  findStopDateError,
  formatMedicineName,
  formatStopReason,
  isActiveCourse,
  type CreateMedicineActionRequest,
  type MedicineList,
} from "@rubrica/clinical/medicines";
import type { Tenant } from "../db/tenantScope";
import { appendHistoryEvent } from "../history/events";
import {
  createConflictError,
  createNotFoundError,
  createValidationError,
  type ApiError,
} from "../http/errors";
import { lockPatient } from "../patients/queries";
import { getPatientMedicines } from "./patientMedicines";

function createCourseChangedError(): ApiError {
  return createConflictError(
    "course_changed",
    "This medicine has changed since you opened it. Check the list again.",
  );
}

function findActionRow(
  tenant: Tenant,
  actionId: string,
): Promise<{ patient_id: string; undone_at: Date | null } | undefined> {
  return tenant.db
    .selectFrom("medicine_actions")
    .select(["patient_id", "undone_at"])
    .where("professional_id", "=", tenant.professionalId)
    .where("id", "=", actionId)
    .executeTakeFirst();
}

/** A repeated `action.id` changes nothing. Returns the patient's medicines afterwards. */
export async function recordMedicineAction(
  tenant: Tenant,
  patientId: string,
  action: CreateMedicineActionRequest,
): Promise<MedicineList> {
  const patient = await lockPatient(tenant, patientId);
  const [existingRow, list] = await Promise.all([
    findActionRow(tenant, action.id),
    getPatientMedicines(tenant, patient),
  ]);
  if (existingRow?.patient_id === patientId) return list;

  const course = findCourse(list, ({ id }) => id === action.courseId);
  if (!course) throw createNotFoundError("medicine");
  if (!isActiveCourse(course) && course.status !== "ended") throw createCourseChangedError();

  const stop = action.type === "stop" ? action : null;
  const date = stop?.date ?? tenant.today;
  const dateError = stop && findStopDateError(date, course, tenant.today);
  if (dateError) throw createValidationError({ date: dateError });

  await tenant.db
    .insertInto("medicine_actions")
    .values({
      professional_id: tenant.professionalId,
      id: action.id,
      patient_id: patientId,
      course_id: course.id,
      type: action.type,
      scope: stop?.scope ?? "course",
      calendar_date: date,
      reason: stop?.reason ?? null,
      note: stop?.note ?? null,
      recorded_date: tenant.today,
      created_at: tenant.now,
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();

  // The replay decides which actions apply to which course; one that had no effect rolls back.
  const updatedList = await getPatientMedicines(tenant, patient);
  const updatedCourse = findCourse(updatedList, ({ id }) => id === course.id);
  if (updatedCourse?.actionId !== action.id) throw createCourseChangedError();

  if (stop) {
    await appendHistoryEvent(tenant, {
      patientId,
      date,
      type: "medicine",
      action: "stopped",
      courseId: course.id,
      medicineName: formatMedicineName(course),
      summary: formatStopReason(updatedCourse),
    });
  }
  return updatedList;
}

export async function undoMedicineAction(
  tenant: Tenant,
  patientId: string,
  actionId: string,
): Promise<MedicineList> {
  const patient = await lockPatient(tenant, patientId);
  const [row, list] = await Promise.all([
    findActionRow(tenant, actionId),
    getPatientMedicines(tenant, patient),
  ]);
  if (row?.patient_id !== patientId) throw createNotFoundError("change");
  if (row.undone_at) return list;

  const course = findCourse(list, (candidate) => candidate.actionId === actionId);
  if (!course) throw createCourseChangedError();

  await tenant.db
    .updateTable("medicine_actions")
    .set({ undone_at: tenant.now })
    .where("professional_id", "=", tenant.professionalId)
    .where("id", "=", actionId)
    .execute();
  if (course.status === "stopped") {
    await appendHistoryEvent(tenant, {
      patientId,
      type: "medicine",
      action: "resumed",
      courseId: course.id,
      medicineName: formatMedicineName(course),
      summary: "",
    });
  }
  return getPatientMedicines(tenant, patient);
}
