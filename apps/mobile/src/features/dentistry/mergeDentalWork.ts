import {
  applyTickChanges,
  getToothEffect,
  type PlanTick,
  type ToothReference,
  type TreatmentPlan,
} from "@rubrica/clinical/dentistry";
import { isVoidEntry, listEntryTeeth, type HistoryEntry } from "@rubrica/clinical/history";

// `changedRows` are what this phone wrote since the server's copy was requested, oldest first.

function listPlanTicks(entries: HistoryEntry[]): PlanTick[] {
  return entries.flatMap((entry) => {
    if (entry.type !== "note" || !entry.planRow) return [];
    const { id, date, summary, teeth, planRow } = entry;
    return { noteId: id, date, procedure: summary, teeth, planRow };
  });
}

function applyPlanMarks(plan: TreatmentPlan, changedRows: HistoryEntry[]): TreatmentPlan {
  const lastMark = changedRows
    .filter((row) => row.type === "plan")
    .filter(({ planId }) => planId === plan.id)
    .at(-1);
  return lastMark ? { ...plan, isArchived: lastMark.isArchived } : plan;
}

export function mergeTreatmentPlans(
  plans: TreatmentPlan[],
  changedRows: HistoryEntry[],
): TreatmentPlan[] {
  const voidIds = changedRows.filter(isVoidEntry).map(({ id }) => id);
  const cancelledIds = changedRows
    .filter((row) => row.type === "other" && row.status === "cancelled")
    .map(({ id }) => id);
  const ticks = listPlanTicks(changedRows);
  return plans
    .filter(({ id }) => !cancelledIds.includes(id))
    .map((plan) => applyTickChanges(applyPlanMarks(plan, changedRows), ticks, voidIds));
}

export function mergeToothReferences(
  references: ToothReference[],
  changedRows: HistoryEntry[],
): ToothReference[] {
  const changedReferences = changedRows.map((row) => ({
    id: row.id,
    teeth: listEntryTeeth(row),
    effect: getToothEffect(row),
  }));
  // A changed reference keeps its position, because the order decides whether a tooth is missing.
  const referencesById = new Map(
    [...references, ...changedReferences].map((reference) => [reference.id, reference]),
  );
  return [...referencesById.values()];
}
