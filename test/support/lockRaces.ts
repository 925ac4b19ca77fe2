import { expect } from "vitest";
import { runAsProfessional, type Tenant } from "../../apps/server/src/db/tenantScope";
import type { TestServer } from "./testServer";

type HeldLock = { professionalId: string; acquireLock: (tenant: Tenant) => Promise<unknown> };

async function countBlockedQueries(server: TestServer): Promise<number | null> {
  const { rowCount } = await server.context.pool.query(
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
  );
  return rowCount;
}

/** Queues the operations, in order, behind a held lock, then releases it. Returns their results. */
export async function raceBehindLock<Result>(
  server: TestServer,
  { professionalId, acquireLock }: HeldLock,
  operations: (() => Promise<Result>)[],
): Promise<Result[]> {
  const results: Promise<Result>[] = [];
  await runAsProfessional(server.context, professionalId, async (tenant) => {
    await acquireLock(tenant);
    for (const startOperation of operations) {
      results.push(startOperation());
      await expect.poll(() => countBlockedQueries(server), { timeout: 5000 }).toBe(results.length);
    }
  });
  return Promise.all(results);
}
