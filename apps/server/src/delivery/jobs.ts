import { z } from "zod";
import type { Db } from "../db/database";
import { enqueueJob, type JobDefinition } from "../jobs/jobDefinition";
import { claimDelivery, listClaimableDeliveryIds } from "./claims";
import { runDelivery } from "./runDelivery";

const payloadSchema = z.object({ deliveryId: z.uuid() });

const deliverMessageJob: JobDefinition = {
  name: "deliver_message",
  async run(context, payload) {
    const delivery = await claimDelivery(context, payloadSchema.parse(payload).deliveryId);
    if (delivery) await runDelivery(context, delivery);
  },
};

export function enqueueDelivery(db: Db, deliveryId: string): Promise<void> {
  return enqueueJob(db, deliverMessageJob.name, { deliveryId }, `delivery:${deliveryId}`);
}

/** graphile-worker locks a killed worker's job for four hours. Enqueuing its key again reruns it. */
export const sweepDeliveriesJob: JobDefinition = {
  name: "sweep_deliveries",
  schedule: "* * * * *",
  runsAtStartup: true,
  async run(context) {
    for (const deliveryId of await listClaimableDeliveryIds(context)) {
      await enqueueDelivery(context.ownerDb, deliveryId);
    }
  },
};

export const deliveryJobs = [deliverMessageJob, sweepDeliveriesJob];
