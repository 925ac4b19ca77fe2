import { hash } from "node:crypto";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { z } from "zod";
import { getRequestLanguage } from "../http/language";
import { describeErrorForLog } from "../http/logging";
import { renderHtmlPage } from "../print/htmlPage";
import { buildNoticePage, type PublicPage } from "./cardPage";
import type { NoticeName } from "./labels";

/** The part of a route's schema that describes a page. */
export const HTML_RESPONSE = {
  produces: ["text/html"],
  response: { default: z.unknown().meta({ type: "string" }) },
};

const NOTICES_BY_STATUS_CODE: Record<number, NoticeName> = {
  404: "unavailable",
  429: "rateLimited",
};

function createContentSecurityPolicy(stylesheet: string): string {
  return [
    "default-src 'none'",
    `style-src 'sha256-${hash("sha256", stylesheet, "base64")}'`,
    "img-src data:",
    "form-action 'self'",
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ].join("; ");
}

export function sendPage(reply: FastifyReply, page: PublicPage): FastifyReply {
  return reply
    .status(page.statusCode)
    .type("text/html; charset=utf-8")
    .header("content-security-policy", createContentSecurityPolicy(page.stylesheet))
    .header("x-robots-tag", "noindex, nofollow")
    .send(renderHtmlPage(page));
}

export function sendErrorPage(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const statusCode = error.statusCode ?? 500;
  if (statusCode >= 500)
    request.log.error({ error: describeErrorForLog(error) }, "Unhandled page error");
  const noticeName = NOTICES_BY_STATUS_CODE[statusCode] ?? "failed";
  return sendPage(reply, buildNoticePage(statusCode, noticeName, getRequestLanguage(request)));
}
