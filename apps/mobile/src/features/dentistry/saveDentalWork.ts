import type { CalendarDate } from "@rubrica/clinical/common";
import {
  getPlanRowReference,
  type TreatmentPlan,
  type TreatmentPlanRow,
} from "@rubrica/clinical/dentistry";
import { buildPlanFacts } from "@rubrica/clinical/history";
import { getDisplayName, type Patient } from "@rubrica/clinical/patients";
import { randomUUID } from "expo-crypto";
import { getErrorMessage } from "../../api/errors";
import { showToast } from "../../components/feedback/Toast";
import type { AppThunk } from "../../store/createStore";
import {
  createItem,
  mayExistOnServer,
  type OutboxContents,
  type OutboxItem,
} from "../../store/outboxItems";
import { removeItem } from "../../store/outboxSlice";
import { saveItem } from "../sync/saveRecords";

type NamedPatient = Pick<Patient, "id" | "name" | "socialName">;

export type PlanRowTarget = { plan: TreatmentPlan; row: TreatmentPlanRow; rowIndex: number };

type TickDetails = { noteId: string; date: CalendarDate; isExtraction?: boolean };

/** Screens show the item at once, and do not wait for its upload. */
function queueItem(item: OutboxItem): AppThunk<void> {
  return (dispatch) => {
    dispatch(saveItem(item)).catch((error: unknown) => showToast(getErrorMessage(error), "error"));
  };
}

function buildTickContent(
  patient: NamedPatient,
  { plan, row, rowIndex }: PlanRowTarget,
  { date, isExtraction = false }: TickDetails,
): OutboxContents["planTick"] {
  return {
    patientId: patient.id,
    patientName: getDisplayName(patient),
    tick: { planId: plan.id, rowIndex, date, isExtraction },
    note: { text: row.procedure, teeth: row.teeth, planRow: getPlanRowReference(plan, rowIndex) },
    isUndone: false,
  };
}

/** A second call with the same `noteId` adds nothing. */
export function tickPlanRow(
  patient: NamedPatient,
  target: PlanRowTarget,
  tick: TickDetails,
): AppThunk<void> {
  return (dispatch, getState) => {
    if (tick.noteId in getState().outbox.items) return;
    dispatch(
      queueItem(createItem("planTick", tick.noteId, buildTickContent(patient, target, tick))),
    );
  };
}

/** A tick that never left this phone is dropped, and so leaves no withdrawn note. */
export function undoPlanTick(
  patient: NamedPatient,
  target: PlanRowTarget,
  tick: TickDetails,
): AppThunk<void> {
  return (dispatch, getState) => {
    const pendingItem = getState().outbox.items[tick.noteId];
    const content = { ...buildTickContent(patient, target, tick), isUndone: true };
    if (pendingItem?.kind !== "planTick") {
      dispatch(queueItem(createItem("planTick", tick.noteId, content)));
    } else if (pendingItem.content.isUndone || mayExistOnServer(pendingItem)) {
      dispatch(queueItem({ ...pendingItem, content }));
    } else {
      dispatch(removeItem(tick.noteId));
    }
  };
}

export function markPlan(
  patient: NamedPatient,
  plan: TreatmentPlan,
  isArchived: boolean,
): AppThunk<void> {
  const facts = buildPlanFacts(plan, isArchived);
  const content = { patientId: patient.id, patientName: getDisplayName(patient), facts };
  return queueItem(createItem("planMark", randomUUID(), content));
}

/** Does nothing when `teeth` is empty. */
export function markTeeth(
  patient: NamedPatient,
  teeth: string[],
  isMissing: boolean,
): AppThunk<void> {
  const content = {
    patientId: patient.id,
    patientName: getDisplayName(patient),
    mark: { teeth, isMissing },
  };
  return (dispatch) => {
    if (teeth.length > 0) dispatch(queueItem(createItem("toothMark", randomUUID(), content)));
  };
}
