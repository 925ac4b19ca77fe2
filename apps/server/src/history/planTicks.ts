import { randomUUID } from "node:crypto";
import { getPlanRowReference, type TickPlanRowRequest } from "@rubrica/clinical/dentistry";
import {
  buildUntickAmendment,
  isEnteredInError,
  type NoteHistoryEntry,
} from "@rubrica/clinical/history";
import { createNotFoundError, createValidationError } from "../common/errors";
import type { Tenant } from "../db/tenantScope";
import { getDentalChart } from "../dentistry/dentalChart";
import { getIssuedPlan } from "../dentistry/treatmentPlans";
import { lockPatient } from "../patients/queries";
import { markTeeth } from "./dentalMarks";
import { findEventEntry } from "./entryRows";
import { amendNote, createNote, getNote } from "./notes";

const UNKNOWN_ROW_MESSAGE = {
  en: "The plan has no such row.",
  "pt-BR": "O plano não tem este procedimento.",
};

async function markExtractedTeeth(
  tenant: Tenant,
  patientId: string,
  extractedTeeth: string[],
  writtenAt: string | undefined,
): Promise<void> {
  const chart = await getDentalChart(tenant, patientId);
  const missingTeeth = chart.teeth.filter(({ isMissing }) => isMissing).map(({ tooth }) => tooth);
  const teeth = extractedTeeth.filter((tooth) => !missingTeeth.includes(tooth));
  if (teeth.length > 0)
    await markTeeth(tenant, patientId, { id: randomUUID(), teeth, isMissing: true, writtenAt });
}

/**
 * Writes the row's procedure note. For a row that another request ticked, it returns that note.
 * A corrected or cancelled plan takes a tick too, because an offline phone recorded real work.
 */
export async function tickPlanRow(
  tenant: Tenant,
  patientId: string,
  { planId, rowIndex, ...request }: TickPlanRowRequest,
): Promise<NoteHistoryEntry> {
  await lockPatient(tenant, patientId);
  const plan = await getIssuedPlan(tenant, patientId, planId);
  const row = plan.rows[rowIndex];
  if (!row) throw createValidationError({ rowIndex: UNKNOWN_ROW_MESSAGE });
  const isExtraction = request.isExtraction && row.teeth.length > 0;

  const isRetry = (await findEventEntry(tenant, patientId, request.id)) !== undefined;
  if (row.tick && !isRetry) {
    const note = await getNote(tenant, patientId, row.tick.noteId);
    // The first tick stands, and an extraction that only the second one reports is kept.
    if (isExtraction && !note.isExtraction)
      await markExtractedTeeth(tenant, patientId, row.teeth, request.writtenAt);
    return note;
  }

  return createNote(tenant, patientId, {
    ...request,
    category: "procedure",
    text: row.procedure,
    teeth: row.teeth,
    planRow: getPlanRowReference(plan, rowIndex),
    isExtraction,
  });
}

/** Withdraws the tick's note. A note that is already withdrawn is returned as it is. */
export async function undoPlanTick(
  tenant: Tenant,
  patientId: string,
  noteId: string,
): Promise<NoteHistoryEntry> {
  await lockPatient(tenant, patientId);
  const note = await getNote(tenant, patientId, noteId);
  if (!note.planRow) throw createNotFoundError("note");
  if (isEnteredInError(note)) return note;
  return amendNote(tenant, patientId, noteId, buildUntickAmendment(randomUUID()));
}
