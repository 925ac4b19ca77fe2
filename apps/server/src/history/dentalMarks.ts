import { isDeepStrictEqual } from "node:util";
import type { MarkPlanRequest, MarkTeethRequest } from "@rubrica/clinical/dentistry";
import {
  buildEventEntry,
  buildPlanFacts,
  type EventFacts,
  type PlanHistoryEntry,
  type ToothHistoryEntry,
} from "@rubrica/clinical/history";
import { createConflictError } from "../common/errors";
import type { Tenant } from "../db/tenantScope";
import { getIssuedPlan } from "../dentistry/treatmentPlans";
import { appendHistoryEvent, getEventTime } from "../historyEvents/events";
import { lockPatient } from "../patients/queries";
import { findEventEntry } from "./entryRows";

/** A repeated request returns the stored mark. A used id with other content is a 409. */
async function appendMark<Facts extends EventFacts>(
  tenant: Tenant,
  patientId: string,
  facts: Facts,
  { id, writtenAt }: { id: string; writtenAt?: string },
): Promise<ReturnType<typeof buildEventEntry<Facts>>> {
  await lockPatient(tenant, patientId);
  await appendHistoryEvent(tenant, patientId, facts, { id, ...getEventTime(tenant, writtenAt) });

  const storedEntry = await findEventEntry(tenant, patientId, id);
  const mark = storedEntry && buildEventEntry(id, storedEntry.date, facts, tenant.language);
  if (mark && isDeepStrictEqual(mark, storedEntry)) return mark;
  throw createConflictError("id_in_use", {
    en: "Already saved with other content.",
    "pt-BR": "Já foi salvo com outro conteúdo.",
  });
}

export function markTeeth(
  tenant: Tenant,
  patientId: string,
  { teeth, isMissing, ...request }: MarkTeethRequest,
): Promise<ToothHistoryEntry> {
  return appendMark(tenant, patientId, { type: "tooth", teeth, isMissing }, request);
}

export async function markPlan(
  tenant: Tenant,
  patientId: string,
  { planId, isArchived, ...request }: MarkPlanRequest,
): Promise<PlanHistoryEntry> {
  const plan = await getIssuedPlan(tenant, patientId, planId);
  return appendMark(tenant, patientId, buildPlanFacts(plan, isArchived), request);
}
