import type { FastifyReply, FastifyRequest } from "fastify";

type LoggedError = { name: string; code?: unknown; stackFrames?: string[] };

/** Omits `message`: driver and provider errors quote the values that caused them. */
export function describeErrorForLog(error: unknown): LoggedError {
  if (!(error instanceof Error)) return { name: typeof error };
  const stackLines = error.stack?.replace(error.message, "").split("\n");
  return {
    name: error.constructor.name,
    code: "code" in error ? error.code : undefined,
    stackFrames: stackLines
      ?.filter((line) => line.startsWith("    at "))
      .map((line) => line.trim()),
  };
}

/** Logs the route pattern, because the URL may hold search text, a code or a link token. */
export function logResponse(request: FastifyRequest, reply: FastifyReply, done: () => void): void {
  request.log.info({
    method: request.method,
    route: request.routeOptions.url,
    statusCode: reply.statusCode,
    durationMs: Math.round(reply.elapsedTime),
  });
  done();
}
