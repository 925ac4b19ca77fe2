import { isDeepStrictEqual } from "node:util";
import type { CalendarDate } from "@rubrica/clinical/common";
import type { EventFacts } from "@rubrica/clinical/history";
import {
  findStopDateError,
  formatDoseNames,
  formatMedicineName,
  listCourses,
  type Course,
  type CreateMedicineActionRequest,
  type MedicineList,
  type ReactionGrade,
} from "@rubrica/clinical/medicines";
import type { Selectable } from "kysely";
import {
  createConflictError,
  createNotFoundError,
  createValidationError,
  type ApiError,
} from "../common/errors";
import type { MedicineTables } from "../db/tables/medicines";
import type { Tenant } from "../db/tenantScope";
import { appendHistoryEvent } from "../historyEvents/events";
import { lockPatient } from "../patients/queries";
import { CONFLICT_MESSAGES, describeStoredAction } from "./conflictMessages";
import { getListReply } from "./listReply";
import { getPatientMedicines } from "./patientMedicines";
import { refreshDerivedMedicineRows } from "./renewals";

type ActionRow = Selectable<MedicineTables["medicine_actions"]>;

/** The columns that the request decides. */
export type ActionColumns = Omit<
  ActionRow,
  "professional_id" | "recorded_date" | "created_at" | "undone_at"
>;

function createCourseChangedError(): ApiError {
  return createConflictError("course_changed", CONFLICT_MESSAGES.courseChanged);
}

export function findActionRow(tenant: Tenant, actionId: string): Promise<ActionRow | undefined> {
  return tenant.db
    .selectFrom("medicine_actions")
    .selectAll()
    .where("professional_id", "=", tenant.professionalId)
    .where("id", "=", actionId)
    .executeTakeFirst();
}

export function toActionColumns(
  patientId: string,
  action: CreateMedicineActionRequest,
  defaultDate: CalendarDate,
): ActionColumns {
  const stop = action.type === "stop" ? action : null;
  const reaction = stop?.reason === "adverse-reaction" ? stop : null;
  return {
    id: action.id,
    patient_id: patientId,
    course_id: action.courseId,
    type: action.type,
    scope: stop?.scope ?? "course",
    calendar_date: stop?.date ?? defaultDate,
    reason: stop?.reason ?? null,
    note: stop?.note ?? null,
    ends_later_courses: stop?.laterPrescriptions === "ended",
    ends_upcoming_courses: stop?.upcomingCourses === "ended",
    reaction_grade: reaction?.reactionGrade ?? null,
    added_allergies: reaction?.addedAllergies ?? [],
  };
}

function assertSameAction(
  row: ActionRow,
  patientId: string,
  action: CreateMedicineActionRequest,
): void {
  if (isDeepStrictEqual(row, { ...row, ...toActionColumns(patientId, action, row.calendar_date) }))
    return;
  if (row.patient_id !== patientId) {
    throw createConflictError("id_in_use", CONFLICT_MESSAGES.otherPatientAction);
  }
  const stop = { stopReason: row.reason, stopNote: row.note };
  throw createConflictError("id_in_use", describeStoredAction(row.calendar_date, stop));
}

/** False when the caller's list is out of date. A reaction can be added to a course that is over. */
function canStop(course: Course, { reason, calendar_date: date }: ActionColumns): boolean {
  switch (course.status) {
    case "not-started":
      return false;
    case "renewed":
    case "changed":
      return course.endDate !== null && date <= course.endDate;
    case "stopped":
    case "finished":
      return reason === "adverse-reaction" && course.stopReason !== reason;
    default:
      return course.stopReason === null;
  }
}

function assertValidStop(list: MedicineList, course: Course, columns: ActionColumns): void {
  if (!canStop(course, columns)) throw createCourseChangedError();
  const { scope, reason, calendar_date: date } = columns;
  const dateError = findStopDateError(list, { course, scope, reason, date });
  if (dateError) throw createValidationError({ date: dateError });
}

/** An identical retry changes nothing. Returns the patient's medicines afterwards. */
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
  if (existingRow) {
    assertSameAction(existingRow, patientId, action);
    return getListReply(tenant, patient);
  }

  const course = listCourses(list).find((candidate) =>
    [candidate, ...candidate.steps].some(({ id }) => id === action.courseId),
  );
  if (!course) throw createNotFoundError("medicine");
  const columns = toActionColumns(patientId, action, tenant.today);
  if (action.type === "stop") assertValidStop(list, course, columns);

  await tenant.db
    .insertInto("medicine_actions")
    .values({
      ...columns,
      professional_id: tenant.professionalId,
      recorded_date: tenant.today,
      created_at: tenant.now,
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();

  // The replay decides which actions apply to which course; one that had no effect rolls back.
  const updatedList = await refreshDerivedMedicineRows(tenant, patientId);
  const effect = findActionEffect(updatedList, action.id);
  if (!effect) throw createCourseChangedError();

  if (action.type === "stop") {
    const facts: EventFacts = {
      ...effect,
      type: "medicine",
      action: hasEndedCourse(updatedList, action.id) ? "stopped" : "reaction",
      stop: { reason: action.reason, note: action.note },
    };
    await appendHistoryEvent(tenant, patientId, facts, { date: columns.calendar_date });
  }
  return getListReply(tenant, patient);
}

/** Names every dose that an action changed, or else the drug of its reaction. */
function findActionEffect(
  list: MedicineList,
  actionId: string,
): { courseId: string; medicineName: string } | undefined {
  const courses = listCourses(list).filter((course) => course.actionId === actionId);
  if (courses[0]) return { courseId: courses[0].id, medicineName: formatDoseNames(courses) };
  const reaction = list.reactions.find(({ id }) => id === actionId);
  return reaction && { courseId: reaction.courseId, medicineName: formatMedicineName(reaction) };
}

/** False for a stop that only records a reaction, because its course is over, past or cancelled. */
function hasEndedCourse(list: MedicineList, stopId: string): boolean {
  return listCourses(list).some(
    ({ actionId, status, recalledPeriod }) =>
      actionId === stopId && !recalledPeriod && (status === "stopped" || status === "not-started"),
  );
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
  if (row.undone_at) return getListReply(tenant, patient);

  const effect = findActionEffect(list, actionId);
  if (!effect) throw createCourseChangedError();

  await tenant.db
    .updateTable("medicine_actions")
    .set({ undone_at: tenant.now })
    .where("professional_id", "=", tenant.professionalId)
    .where("id", "=", actionId)
    .execute();
  const isResumed = hasEndedCourse(list, actionId);
  if (isResumed || row.reason === "adverse-reaction") {
    await appendHistoryEvent(tenant, patientId, {
      ...effect,
      type: "medicine",
      action: isResumed ? "resumed" : "reaction-removed",
    });
  }
  await refreshDerivedMedicineRows(tenant, patientId);
  return getListReply(tenant, patient);
}

export async function gradeReaction(
  tenant: Tenant,
  patientId: string,
  actionId: string,
  grade: ReactionGrade,
): Promise<MedicineList> {
  // The lock keeps the grade from changing between a signature's alert check and its issue.
  const patient = await lockPatient(tenant, patientId);
  const { numUpdatedRows } = await tenant.db
    .updateTable("medicine_actions")
    .set({ reaction_grade: grade })
    .where("professional_id", "=", tenant.professionalId)
    .where("patient_id", "=", patientId)
    .where("id", "=", actionId)
    .where("reason", "=", "adverse-reaction")
    .where("undone_at", "is", null)
    .executeTakeFirst();
  if (numUpdatedRows === 0n) throw createNotFoundError("reaction");
  return getListReply(tenant, patient);
}
