import { isDeepStrictEqual } from "node:util";
import type { MarkTeethRequest } from "@rubrica/clinical/dentistry";
import type { ToothHistoryEntry } from "@rubrica/clinical/history";
import { createConflictError } from "../common/errors";
import { getZonedDate } from "../common/timeZones";
import { getWritingTime } from "../common/writingTime";
import type { Tenant } from "../db/tenantScope";
import { appendHistoryEvent } from "../historyEvents/events";
import { lockPatient } from "../patients/queries";
import { findEventEntry } from "./entryRows";

/** A repeated request returns the stored mark. A used id with other content is a 409. */
export async function markTeeth(
  tenant: Tenant,
  patientId: string,
  { id, teeth, isMissing, writtenAt }: MarkTeethRequest,
): Promise<ToothHistoryEntry> {
  await lockPatient(tenant, patientId);
  const createdAt = getWritingTime(writtenAt, tenant.now);
  const options = { id, createdAt, date: getZonedDate(createdAt, tenant.timeZone) };
  await appendHistoryEvent(tenant, patientId, { type: "tooth", teeth, isMissing }, options);

  const mark = await findEventEntry(tenant, patientId, id);
  if (mark?.type === "tooth" && isDeepStrictEqual([mark.teeth, mark.isMissing], [teeth, isMissing]))
    return mark;
  throw createConflictError("id_in_use", {
    en: "Already saved with other content.",
    "pt-BR": "Já foi salvo com outro conteúdo.",
  });
}
