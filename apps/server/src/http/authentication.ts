import type { FastifyInstance, FastifyRequest } from "fastify";
import type { ServerContext } from "../context";
import { readAsSession, runAsSession, type TenantRead, type TenantWork } from "../db/tenantScope";
import { createSignedOutError } from "./errors";
import { runIdempotently } from "./idempotency";
import { hashToken } from "./tokens";

declare module "fastify" {
  interface FastifyRequest {
    /** Checks the bearer token and runs `work` in one transaction, which rolls back on a throw. */
    runAsTenant<Result>(work: TenantWork<Result>): Promise<Result>;
    /** As `runAsTenant` for a read without locks, in one round trip for each query. */
    readAsTenant<Result>(read: TenantRead<Result>): Promise<Result>;
    /** As `runAsTenant`, but a repeated `Idempotency-Key` on one URL returns the first result. */
    runOnceAsTenant<Result>(work: TenantWork<Result>): Promise<Result>;
  }
}

function getBearerToken(request: FastifyRequest): string {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
  if (!token) throw createSignedOutError();
  return token;
}

/** Makes every route of `app` a signed-in route. */
export function requireAuthentication(app: FastifyInstance, context: ServerContext): void {
  app.decorateRequest("runAsTenant", function runAsTenant(work) {
    return runAsSession(context, hashToken(getBearerToken(this)), work);
  });

  app.decorateRequest("readAsTenant", function readAsTenant(read) {
    return readAsSession(context, hashToken(getBearerToken(this)), read);
  });

  app.decorateRequest("runOnceAsTenant", function runOnceAsTenant(work) {
    return this.runAsTenant((tenant) => runIdempotently(tenant, this, work));
  });

  app.addHook("onRoute", (route) => {
    route.schema = { ...route.schema, security: [{ bearerAuth: [] }] };
  });

  // Rejects a request without a token before its body is read.
  app.addHook("onRequest", async (request) => void getBearerToken(request));
}
