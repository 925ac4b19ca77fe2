import { foldText } from "@rubrica/clinical/common";
import { createReplacementReason, type ClinicalDocument } from "@rubrica/clinical/documents";
import { sql } from "kysely";
import { untrackDocument } from "../answers/requestTracking";
import { createConflictError } from "../common/errors";
import type { Tenant } from "../db/tenantScope";
import { withdrawDeliveries } from "../delivery/queries";
import { refreshDerivedMedicineRows } from "../medicines/renewals";
import { lockPatientOfDocument } from "../patients/documentLock";
import { getDocument, lockDocument } from "./queries";

type ReasonColumns = { cancel_reason: string } | { replacement_code: string };

async function markCancelled(tenant: Tenant, id: string, reason: ReasonColumns): Promise<void> {
  const reasonText =
    "cancel_reason" in reason
      ? reason.cancel_reason
      : Object.values(createReplacementReason(reason.replacement_code)).join(" ");
  await tenant.db
    .updateTable("documents")
    .set({
      status: "cancelled",
      cancelled_at: tenant.now,
      cancelled_date: tenant.today,
      ...reason,
      search_text: sql`search_text || ' ' || ${foldText(reasonText)}`,
    })
    .where("professional_id", "=", tenant.professionalId)
    .where("id", "=", id)
    .execute();
  await untrackDocument(tenant, id);
  await withdrawDeliveries(tenant, id);
}

/** A repeat with the same `reason` is a retry, and returns the cancelled document. */
export async function cancelDocument(
  tenant: Tenant,
  id: string,
  reason: string,
): Promise<ClinicalDocument> {
  await lockPatientOfDocument(tenant, id);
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

  await markCancelled(tenant, id, { cancel_reason: reason });
  if (document.type === "prescription") {
    await refreshDerivedMedicineRows(tenant, document.patientId);
  }
  return getDocument(tenant, id);
}

/** `original` must be locked. One that is already cancelled keeps its date and reason. */
export async function markReplaced(
  tenant: Tenant,
  original: ClinicalDocument,
  replacement: ClinicalDocument,
): Promise<void> {
  if (!replacement.verificationCode) throw new Error("Expected the replacement to be issued");
  if (original.status !== "cancelled") {
    await markCancelled(tenant, original.id, { replacement_code: replacement.verificationCode });
  }
  await tenant.db
    .updateTable("documents")
    .set({ replaced_by_id: replacement.id })
    .where("professional_id", "=", tenant.professionalId)
    .where("id", "=", original.id)
    .execute();
}
