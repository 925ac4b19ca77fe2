import type { FastifyHttpOptions, FastifyInstance, RawServerDefault } from "fastify";

/** Lets a 10 MB file through at 0.7 Mbit/s. */
export const TRANSFER_TIMEOUT_MS = 120_000;

const HEADERS_TIMEOUT_MS = 15_000;
/** Above the 30 seconds for which a sign-in may wait for the mail server. */
const INACTIVITY_TIMEOUT_MS = 45_000;
const DRAIN_TIMEOUT_MS = 10_000;

export const DEADLINE_OPTIONS = {
  requestTimeout: TRANSFER_TIMEOUT_MS,
  connectionTimeout: INACTIVITY_TIMEOUT_MS,
  http: { headersTimeout: HEADERS_TIMEOUT_MS, connectionsCheckingInterval: 1000 },
} satisfies FastifyHttpOptions<RawServerDefault>;

/** Makes `app.close()` cut the connections that are still open after the drain timeout. */
export function limitDrainTime(app: FastifyInstance): void {
  app.addHook("preClose", async () => {
    // A connection that is busy when the drain starts would otherwise idle for 72 seconds.
    app.server.keepAliveTimeout = 1;
    setTimeout(() => app.server.closeAllConnections(), DRAIN_TIMEOUT_MS).unref();
  });
}
