import { Writable } from "node:stream";
import { getSchemaMessage, type LocalizedFieldErrors } from "@rubrica/clinical/common";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { hasZodFastifySchemaValidationErrors } from "fastify-type-provider-zod";
import { ApiError, createValidationError } from "../common/errors";
import { getRequestLanguage } from "./language";
import { describeErrorForLog } from "./logging";

const MAX_REPORTED_FIELD_COUNT = 50;
const BUSY_RETRY_SECONDS = 5;

function formatByteCount(byteCount: number): string {
  const kilobytes = byteCount / 1024;
  return kilobytes < 1024 ? `${kilobytes} KB` : `${kilobytes / 1024} MB`;
}

function toApiError(error: FastifyError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;

  if (error.statusCode === 413) {
    const limit = formatByteCount(request.routeOptions.bodyLimit);
    const message = {
      en: `This is too large to send. The limit is ${limit}.`,
      "pt-BR": `O conteúdo é grande demais para enviar. O limite é de ${limit}.`,
    };
    return new ApiError(413, { code: "too_large", message });
  }

  if (hasZodFastifySchemaValidationErrors(error)) {
    const fields: LocalizedFieldErrors = {};
    for (const issue of error.validation.slice(0, MAX_REPORTED_FIELD_COUNT)) {
      const path = issue.instancePath.slice(1).replaceAll("/", ".") || "body";
      fields[path] ??= getSchemaMessage({
        ...issue.params,
        message: issue.message ?? issue.keyword,
      });
    }
    return createValidationError(fields);
  }

  if (error.statusCode && error.statusCode < 500) {
    const message = {
      en: error.message,
      "pt-BR": "Não foi possível ler esta solicitação. Confira o endereço, o formato e o conteúdo.",
    };
    return new ApiError(error.statusCode, { code: "malformed_request", message });
  }

  request.log.error({ error: describeErrorForLog(error) }, "Unhandled request error");
  const message = {
    en: "The server could not finish this. Try again.",
    "pt-BR": "O servidor não conseguiu concluir. Tente de novo.",
  };
  return new ApiError(500, { code: "server_error", message });
}

/**
 * Many clients read a refusal only once they have sent their whole body. Node would discard it at
 * full speed, which starves other requests, so this takes one chunk for each turn of the event loop.
 */
export function discardBody({ raw }: FastifyRequest): void {
  if (!raw.complete)
    raw.pipe(new Writable({ write: (_chunk, _encoding, done) => setImmediate(done) }));
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const apiError = toApiError(error, request);
  const body = apiError.localizeBody(getRequestLanguage(request));
  discardBody(request);
  if (body.code === "busy") void reply.header("retry-after", BUSY_RETRY_SECONDS);
  void reply.status(apiError.statusCode).type("application/json").send(JSON.stringify(body));
}
