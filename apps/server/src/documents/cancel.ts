import { foldText } from "@rubrica/clinical/common";
import { formatReplacementReason, type ClinicalDocument } from "@rubrica/clinical/documents";
import { sql } from "kysely";
import { createConflictError } from "../common/errors";
import type { Tenant } from "../db/tenantScope";
import { failQueuedDeliveries } from "../delivery/queries";
import { getDocument, lockDocument } from "./queries";

async function markCancelled(tenant: Tenant, id: string, reason: string): Promise<void> {
  await tenant.db
    .updateTable("documents")
    .set({
      status: "cancelled",
      cancelled_at: tenant.now,
      cancelled_date: tenant.today,
      cancel_reason: reason,
      search_text: sql`search_text || ' ' || ${foldText(reason)}`,
    })
    .where("professional_id", "=", tenant.professionalId)
    .where("id", "=", id)
    .execute();
  await failQueuedDeliveries(tenant, id);
}

/** A repeat with the same `reason` is a retry, and returns the cancelled document. */
export async function cancelDocument(
  tenant: Tenant,
  id: string,
  reason: string,
): Promise<ClinicalDocument> {
  const document = await lockDocument(tenant, id);
  if (document.cancelReason === reason) return document;
  if (document.status === "cancelled") {
    throw createConflictError("already_cancelled", {
      en: "This document has already been cancelled.",
      "pt-BR": "Este documento já foi cancelado.",
    });
  }
  if (document.status === "draft") {
    throw createConflictError("not_issued", {
      en: "A draft cannot be cancelled. Discard it instead.",
      "pt-BR": "Não é possível cancelar um rascunho. Você pode descartá-lo.",
    });
  }

  await markCancelled(tenant, id, reason);
  return getDocument(tenant, id);
}

/** `original` must be locked. One that is already cancelled keeps its date and reason. */
export async function markReplaced(
  tenant: Tenant,
  original: ClinicalDocument,
  replacement: ClinicalDocument,
): Promise<void> {
  if (original.status !== "cancelled") {
    const reason = formatReplacementReason(replacement);
    await markCancelled(tenant, original.id, reason);
  }
  await tenant.db
    .updateTable("documents")
    .set({ replaced_by_id: replacement.id })
    .where("professional_id", "=", tenant.professionalId)
    .where("id", "=", original.id)
    .execute();
}
