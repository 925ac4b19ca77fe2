import type { FastifyPluginAsync } from "fastify";
import { getRequestLanguage } from "../http/language";
import { buildNoticePage } from "./cardPage";
import { sendPage } from "./responses";

/** Register it with the prefix of a public page, whose visitor cannot read the API's JSON 404. */
export const handleUnknownAddresses: FastifyPluginAsync = async (app) => {
  app.setNotFoundHandler((request, reply) => {
    // A typed or copied address often gains a final slash.
    if (request.url.endsWith("/")) return reply.redirect(request.url.slice(0, -1), 308);
    return sendPage(reply, buildNoticePage(404, "unavailable", getRequestLanguage(request)));
  });
};
