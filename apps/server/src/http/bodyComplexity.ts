import type { FastifyReply, FastifyRequest, HookHandlerDoneFunction } from "fastify";
import { ApiError } from "../common/errors";

/** Several times the largest valid body. Validation allocates an error for each invalid value. */
const MAX_JSON_VALUE_COUNT = 10_000;

function hasTooManyValues(body: unknown): boolean {
  const values = [body];
  // The loop also visits the values that it appends.
  for (const value of values) {
    if (typeof value !== "object" || value === null || Buffer.isBuffer(value)) continue;
    const members = Object.values(value);
    if (values.length + members.length > MAX_JSON_VALUE_COUNT) return true;
    values.push(...members);
  }
  return false;
}

export function limitBodyComplexity(
  request: FastifyRequest,
  _reply: FastifyReply,
  done: HookHandlerDoneFunction,
): void {
  if (!hasTooManyValues(request.body)) return done();
  const message = {
    en: "This is too large to send. The limit is 10,000 values.",
    "pt-BR": "O conteúdo é grande demais para enviar. O limite é de 10.000 valores.",
  };
  done(new ApiError(413, { code: "too_large", message }));
}
