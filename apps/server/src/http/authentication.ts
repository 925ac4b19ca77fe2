import type { FastifyInstance, FastifyRequest } from "fastify";
import { createAccountKeyLookup } from "../capacity/accountKeys";
import { holdSlot } from "../capacity/holdSlot";
import { createLargeReplies } from "../capacity/largeReplies";
import { createSignedOutError } from "../common/errors";
import { hashToken } from "../common/tokens";
import type { ServerContext } from "../context";
import { findKeptPatientId } from "../db/mergedPatients";
import { createReadPool } from "../db/readPool";
import {
  getSessionProfessionalId,
  readAsSession,
  runAsSession,
  type SessionCaller,
  type TenantRead,
  type TenantWork,
} from "../db/tenantScope";
import { TRANSFER_TIMEOUT_MS } from "./deadlines";
import { runIdempotently, type RewordResult } from "./idempotency";
import { getRequestLanguage } from "./language";
import { followPatientMerge } from "./mergedPatients";

const MAX_ANONYMOUS_BODY_BYTES = 16 * 1024;
/** Node reads this much of a request together with its headers. */
const MAX_SMALL_BODY_BYTES = 64 * 1024;

declare module "fastify" {
  interface FastifyContextConfig {
    /** The handler reads the body itself, under its own limits. */
    streamsBody?: boolean;
    /** The handler can compute for tens of milliseconds, so an account runs one at a time. */
    isExpensive?: boolean;
    /**
     * The handler does nothing outside its transaction, which checks the token. So a small body is
     * read without a lookup of its own, if the token was live within the last minute.
     */
    isSingleTransaction?: boolean;
  }

  interface FastifyRequest {
    /** What the request's limits are counted under, from its first transaction on. */
    accountKey: string;
    /** Checks the bearer token, in one round trip. */
    getProfessionalId(): Promise<string>;
    /** Checks the bearer token and runs `work` in one transaction, which rolls back on a throw. */
    runAsTenant<Result>(work: TenantWork<Result>): Promise<Result>;
    /** As `runAsTenant` for a read without locks, in one statement for each query. */
    readAsTenant<Result>(read: TenantRead<Result>): Promise<Result>;
    /** As `runAsTenant`, but a repeated `Idempotency-Key` on one URL returns the first result. */
    runOnceAsTenant<Result>(
      work: TenantWork<Result>,
      rewordResult: RewordResult<Result>,
    ): Promise<Result>;
  }
}

function getBearerToken(request: FastifyRequest): string {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
  if (!token) throw createSignedOutError();
  return token;
}

/** For work that opens its own transaction, which then checks the token. */
export function getSessionCaller(request: FastifyRequest): SessionCaller {
  return { tokenHash: hashToken(getBearerToken(request)), language: getRequestLanguage(request) };
}

function buffersLargeBody({ headers, routeOptions }: FastifyRequest): boolean {
  if (routeOptions.config.streamsBody) return false;
  return "transfer-encoding" in headers || Number(headers["content-length"]) > MAX_SMALL_BODY_BYTES;
}

/**
 * Routes without a token must read a body from anyone, so they accept only a small one. A route that
 * sets its own limit authorises each request, and holds a slot, before its body is read.
 */
export function limitAnonymousBodies(app: FastifyInstance): void {
  app.addHook("onRoute", (route) => {
    route.bodyLimit ??= MAX_ANONYMOUS_BODY_BYTES;
  });
}

/** Makes every route of `app` a signed-in route. */
export function requireAuthentication(app: FastifyInstance, context: ServerContext): void {
  const { transactions, expensiveRequests, largeBodies } = context.capacity;
  const largeReplies = createLargeReplies();
  const getAccountKey = createAccountKeyLookup(context);
  const readPool = createReadPool(context.settings.databaseUrl);
  const readContext = { readPool, clock: context.clock };
  app.addHook("onClose", () => readPool.end());

  async function runInTurn<Result>(
    request: FastifyRequest,
    transact: (caller: SessionCaller) => Promise<Result>,
  ): Promise<Result> {
    const caller = getSessionCaller(request);
    const key = await getAccountKey(caller.tokenHash);
    request.accountKey = key;
    function runTransaction(): Promise<Result> {
      largeReplies.assertBelowLimit(key);
      return followPatientMerge(
        request,
        () => transact(caller),
        (id) => readAsSession(readContext, caller, (reader) => findKeptPatientId(reader, id)),
      );
    }
    function runAlone(): Promise<Result> {
      return expensiveRequests.runInSlot(key, runTransaction);
    }

    if (request.routeOptions.config.isExpensive) return runAlone();
    return transactions.runInSlot(key, () =>
      largeReplies.hasRecentExpensiveReply(key) ? runAlone() : runTransaction(),
    );
  }

  app.decorateRequest("accountKey", "");

  app.decorateRequest("getProfessionalId", function getProfessionalId() {
    return runInTurn(this, ({ tokenHash }) => getSessionProfessionalId(context, tokenHash));
  });

  app.decorateRequest("runAsTenant", function runAsTenant(work) {
    return runInTurn(this, (caller) => runAsSession(context, caller, work));
  });

  app.decorateRequest("readAsTenant", function readAsTenant(read) {
    return runInTurn(this, (caller) => readAsSession(readContext, caller, read));
  });

  app.decorateRequest("runOnceAsTenant", function runOnceAsTenant(work, rewordResult) {
    return this.runAsTenant((tenant) => runIdempotently(tenant, this, work, rewordResult));
  });

  app.addHook("onRoute", (route) => {
    route.schema = { ...route.schema, security: [{ bearerAuth: [] }] };
  });

  // Runs before the body is read. A GET has none, so its own transaction checks the token.
  app.addHook("onRequest", async (request, reply) => {
    if (request.method === "GET" || request.method === "HEAD") return void getBearerToken(request);
    const isLargeBody = buffersLargeBody(request);
    if (request.routeOptions.config.isSingleTransaction && !isLargeBody) {
      await getAccountKey(getSessionCaller(request).tokenHash);
      return;
    }
    const key = await request.getProfessionalId();
    if (isLargeBody) {
      await holdSlot(reply, { limit: largeBodies, key, timeoutMs: TRANSFER_TIMEOUT_MS });
    }
  });

  app.addHook("onSend", (request, reply, payload, done) => {
    if (reply.statusCode === 200) largeReplies.trackReply(request.accountKey, reply, payload);
    done();
  });
}
