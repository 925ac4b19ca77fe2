import type { Language } from "@rubrica/clinical/common";
import type { Channel } from "@rubrica/clinical/deliveries";
import { subSeconds } from "date-fns/subSeconds";
import { sql, type RawBuilder } from "kysely";
import type { ServerContext } from "../context";

/** Longer than the providers' timeouts. With the sweep's one-minute period, under two minutes. */
const CLAIM_TIMEOUT_SECONDS = 45;

export type ClaimedDelivery = {
  id: string;
  professionalId: string;
  documentId: string;
  channel: Channel;
  destination: string;
  professionalName: string;
  language: Language;
  isCorrection: boolean;
};

function buildClaimableCondition(now: Date): RawBuilder<boolean> {
  // The status is a literal, so that the planner can use the partial index.
  return sql`deliveries.status = 'queued'
    AND (claimed_at IS NULL OR claimed_at < ${subSeconds(now, CLAIM_TIMEOUT_SECONDS)})`;
}

/** Resolves to undefined when the delivery has ended or another worker is sending it. */
export function claimDelivery(
  { ownerDb, clock }: ServerContext,
  deliveryId: string,
): Promise<ClaimedDelivery | undefined> {
  const now = clock.now();
  return ownerDb
    .updateTable("deliveries")
    .from("documents")
    .set({ claimed_at: now })
    .whereRef("documents.professional_id", "=", "deliveries.professional_id")
    .whereRef("documents.id", "=", "deliveries.document_id")
    .where("deliveries.id", "=", deliveryId)
    .where(buildClaimableCondition(now))
    .returning([
      "deliveries.id",
      "deliveries.professional_id as professionalId",
      "document_id as documentId",
      "channel",
      "destination",
      sql<string>`printout -> 'issuer' ->> 'name'`.as("professionalName"),
      sql<Language>`printout ->> 'language'`.as("language"),
      sql<boolean>`replaces_id IS NOT NULL`.as("isCorrection"),
    ])
    .executeTakeFirst();
}

export async function listClaimableDeliveryIds({
  ownerDb,
  clock,
}: ServerContext): Promise<string[]> {
  const rows = await ownerDb
    .selectFrom("deliveries")
    .select("id")
    .where(buildClaimableCondition(clock.now()))
    .orderBy("created_at")
    .execute();
  return rows.map(({ id }) => id);
}
