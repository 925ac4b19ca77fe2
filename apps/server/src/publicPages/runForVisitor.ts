import type { FastifyReply } from "fastify";
import type { ServerContext } from "../context";
import { runAsProfessional, type TenantWork } from "../db/tenantScope";
import { holdTransferSlot } from "../files/transfers";

type Visit = { context: ServerContext; reply: FastifyReply; professionalId: string };

/** A professional's visitors share limits of their own, so that they cannot use up the clinic's. */
export async function runForVisitor<Result>(
  { context, reply, professionalId }: Visit,
  work: TenantWork<Result>,
): Promise<Result> {
  const key = `visitors:${professionalId}`;
  await holdTransferSlot(context, reply, key);
  return context.capacity.transactions.runInSlot(key, () =>
    runAsProfessional(context, professionalId, work),
  );
}
