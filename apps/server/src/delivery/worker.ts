import { once } from "node:events";
import { channelSchema, type Channel } from "@rubrica/clinical/deliveries";
import type { ServerContext } from "../context";
import { runAsProfessional } from "../db/tenantScope";
import { describeErrorForLog } from "../http/logging";
import { repeatUntilAborted, sleepUnlessAborted } from "../jobs/loops";
import { attemptDelivery } from "./attemptDelivery";
import {
  claimNextDelivery,
  listExpiredClaims,
  releaseExpiredClaims,
  type ClaimedMessage,
} from "./claims";
import { recordOutcome } from "./outcomes";

const MAX_CONCURRENT_SENDS_PER_CHANNEL = 10;
/** Finds the retries that have come due, and what a stopped server left queued. */
const POLL_INTERVAL_MS = 1000;
const RECORD_RETRY_DELAY_MS = 1000;
/** Longer than a live server needs to reconnect, which is one query timeout. */
const CLAIM_GRACE_PERIOD_MS = 20_000;

/** Holds the outcome through a database outage, so that an accepted message is not sent again. */
async function runDelivery(
  context: ServerContext,
  message: ClaimedMessage,
  signal: AbortSignal,
): Promise<void> {
  const outcome = await attemptDelivery(context, message);
  for (;;) {
    try {
      return await runAsProfessional(context, message.professionalId, (tenant) =>
        recordOutcome(tenant, message, outcome),
      );
    } catch (error) {
      if (signal.aborted) throw error;
      logDeliveryError(context, message, error);
      await sleepUnlessAborted(RECORD_RETRY_DELAY_MS, signal);
    }
  }
}

function logDeliveryError(context: ServerContext, message: ClaimedMessage, error: unknown): void {
  context.logger.error(
    { messageId: message.id, error: describeErrorForLog(error) },
    "Delivery outcome was not recorded",
  );
}

/** Each channel has its own slots, so a provider that hangs delays no other. */
async function runChannel(
  context: ServerContext,
  channel: Channel,
  signal: AbortSignal,
): Promise<void> {
  const runningSends = new Set<Promise<unknown>>();
  await repeatUntilAborted(
    context.logger.child({ loop: `deliver_${channel}` }),
    signal,
    async () => {
      if (runningSends.size >= MAX_CONCURRENT_SENDS_PER_CHANNEL) return Promise.race(runningSends);

      const message = await claimNextDelivery(context.ownerDb, channel);
      if (!message) return waitForQueuedDelivery(context, signal);

      const send = runDelivery(context, message, signal)
        .catch((error: unknown) => logDeliveryError(context, message, error))
        .finally(() => runningSends.delete(send));
      runningSends.add(send);
    },
  );
  await Promise.all(runningSends);
}

async function waitForQueuedDelivery(context: ServerContext, signal: AbortSignal): Promise<void> {
  const subscription = new AbortController();
  await Promise.race([
    once(context.events, "deliveryQueued", { signal: subscription.signal }),
    sleepUnlessAborted(POLL_INTERVAL_MS, signal),
  ]);
  subscription.abort();
}

/**
 * Claims expire when their server dies, but also during a database outage. The grace period starts
 * once the database answers, so a live server records its outcome before the claim is released.
 */
async function recoverAbandonedDeliveries(
  { ownerDb }: ServerContext,
  signal: AbortSignal,
): Promise<void> {
  const messageIds = await listExpiredClaims(ownerDb);
  await sleepUnlessAborted(CLAIM_GRACE_PERIOD_MS, signal);
  if (!signal.aborted) await releaseExpiredClaims(ownerDb, messageIds);
}

/** Sends the queued deliveries until `signal` aborts, then finishes those in progress. */
export async function runDeliveryWorker(
  context: ServerContext,
  signal: AbortSignal,
): Promise<void> {
  await Promise.all([
    ...channelSchema.options.map((channel) => runChannel(context, channel, signal)),
    repeatUntilAborted(context.logger.child({ loop: "recover_deliveries" }), signal, () =>
      recoverAbandonedDeliveries(context, signal),
    ),
  ]);
}
