import { z } from "zod";
import { getProcedureKey } from "./procedureKey";

/** Stored in a tick's note, whose text and teeth complete the identity of the row. */
export const planRowReferenceSchema = z.object({
  firstPlanId: z.uuid(),
  /** The row's index among the plan's rows with the same procedure and teeth. */
  occurrenceIndex: z.int(),
});
export type PlanRowReference = z.output<typeof planRowReferenceSchema>;

const signedRowSchema = z.object({
  procedure: z.string(),
  /** Sorted. */
  teeth: z.array(z.string()),
  feeCents: z.int(),
});
export type SignedRow = z.output<typeof signedRowSchema>;

const treatmentPlanRowSchema = signedRowSchema.extend({
  /** Null until the row is done. */
  tick: z.object({ noteId: z.uuid(), date: z.iso.date() }).nullable(),
});
export type TreatmentPlanRow = z.output<typeof treatmentPlanRowSchema>;

/** An issued dental plan with its progress, which is derived from notes on each read. */
export const treatmentPlanSchema = z.object({
  /** The document's id. */
  id: z.uuid(),
  /** The first document in the plan's chain of corrections. */
  firstPlanId: z.uuid(),
  /** The day of issue. */
  date: z.iso.date(),
  /** True for a plan that is still a valid document, and is not being carried out. */
  isArchived: z.boolean(),
  rows: z.array(treatmentPlanRowSchema),
  doneCount: z.int(),
  doneCents: z.int(),
  remainingCents: z.int(),
});
export type TreatmentPlan = z.output<typeof treatmentPlanSchema>;

export type SignedPlan = Pick<TreatmentPlan, "id" | "firstPlanId" | "date" | "isArchived"> & {
  rows: SignedRow[];
};

/** A procedure note that ticks a row, and is not withdrawn. */
export type PlanTick = Pick<SignedRow, "procedure" | "teeth"> &
  NonNullable<TreatmentPlanRow["tick"]> & { planRow: PlanRowReference };

function getRowKey({ procedure, teeth }: Pick<SignedRow, "procedure" | "teeth">): string {
  return `${teeth.join(",")}:${getProcedureKey(procedure)}`;
}

function groupRowIndices(rows: SignedRow[]): Map<string, number[]> {
  const indicesByKey = new Map<string, number[]>();
  for (const [index, key] of rows.map(getRowKey).entries())
    indicesByKey.set(key, [...(indicesByKey.get(key) ?? []), index]);
  return indicesByKey;
}

/**
 * Each tick takes its own occurrence among the identical rows. When a correction removed that
 * occurrence, the tick takes the first one that is left open.
 */
function assignTicks(rows: SignedRow[], ticks: PlanTick[]): Map<number, PlanTick> {
  const indicesByKey = groupRowIndices(rows);
  const ticksByIndex = new Map<number, PlanTick>();
  const displacedTicks: PlanTick[] = [];
  for (const tick of ticks) {
    const index = indicesByKey.get(getRowKey(tick))?.[tick.planRow.occurrenceIndex];
    if (index === undefined) displacedTicks.push(tick);
    else if (!ticksByIndex.has(index)) ticksByIndex.set(index, tick);
  }
  for (const tick of displacedTicks) {
    const openIndex = indicesByKey.get(getRowKey(tick))?.find((index) => !ticksByIndex.has(index));
    if (openIndex !== undefined) ticksByIndex.set(openIndex, tick);
  }
  return ticksByIndex;
}

function sumCents(rows: SignedRow[]): number {
  return rows.reduce((sum, { feeCents }) => sum + feeCents, 0);
}

/** `ticks` are oldest first, and may include those of other plans. */
export function deriveTreatmentPlan(plan: SignedPlan, ticks: PlanTick[]): TreatmentPlan {
  const chainTicks = ticks.filter(({ planRow }) => planRow.firstPlanId === plan.firstPlanId);
  const ticksByIndex = assignTicks(plan.rows, chainTicks);
  const rows = plan.rows.map((row, index) => {
    const tick = ticksByIndex.get(index);
    return { ...row, tick: tick ? { noteId: tick.noteId, date: tick.date } : null };
  });
  const doneRows = rows.filter(({ tick }) => tick !== null);
  const doneCents = sumCents(doneRows);
  const remainingCents = sumCents(rows) - doneCents;
  return { ...plan, rows, doneCount: doneRows.length, doneCents, remainingCents };
}

export function isPlanActive({ rows, doneCount, isArchived }: TreatmentPlan): boolean {
  return !isArchived && doneCount < rows.length;
}

export function getPlanRowReference(plan: SignedPlan, rowIndex: number): PlanRowReference {
  const keys = plan.rows.map(getRowKey);
  const occurrenceIndex = keys.slice(0, rowIndex).filter((key) => key === keys[rowIndex]).length;
  return { firstPlanId: plan.firstPlanId, occurrenceIndex };
}

function listTicks(plan: TreatmentPlan): PlanTick[] {
  return plan.rows.flatMap(({ procedure, teeth, tick }, rowIndex) =>
    tick ? { procedure, teeth, ...tick, planRow: getPlanRowReference(plan, rowIndex) } : [],
  );
}

/** `plan` after a phone's own ticks and withdrawals, which the server's copy may lack. */
export function applyTickChanges(
  plan: TreatmentPlan,
  addedTicks: PlanTick[],
  withdrawnNoteIds: string[],
): TreatmentPlan {
  const ticksById = new Map<string, PlanTick>();
  for (const tick of [...listTicks(plan), ...addedTicks]) ticksById.set(tick.noteId, tick);
  for (const noteId of withdrawnNoteIds) ticksById.delete(noteId);
  return deriveTreatmentPlan(plan, [...ticksById.values()]);
}

/** The done rows of `plan` whose ticks would have no row in a correction with `correctedRows`. */
export function listRowsLosingTicks(
  plan: TreatmentPlan,
  correctedRows: SignedRow[],
): TreatmentPlanRow[] {
  const keptTicks = assignTicks(correctedRows, listTicks(plan));
  const keptNoteIds = new Set([...keptTicks.values()].map(({ noteId }) => noteId));
  return plan.rows.filter(({ tick }) => tick !== null && !keptNoteIds.has(tick.noteId));
}
