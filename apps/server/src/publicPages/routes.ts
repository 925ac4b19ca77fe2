import formBody from "@fastify/formbody";
import helmet from "@fastify/helmet";
import { z } from "zod";
import { hashToken } from "../common/tokens";
import type { Routes } from "../context";
import { sendDownload } from "../files/downloads";
import { checkAnswer, getLink } from "./linkAccess";
import { getLinkContents, type LinkResponse } from "./linkContents";
import { buildLinkPage } from "./linkPages";
import { replyFormRoutes } from "./replyRoutes";
import { HTML_RESPONSE, sendErrorPage, sendPage } from "./responses";
import { runForVisitor } from "./runForVisitor";
import { handleUnknownAddresses } from "./unknownAddresses";
import { verificationRoutes } from "./verificationRoutes";

const tokenParamsSchema = z.object({ token: z.string() });
const answerFormSchema = z.object({
  answer: z.string().default(""),
  format: z.enum(["html", "pdf"]).default("html"),
  /** Chooses one of the link's documents, from 0. */
  documentIndex: z.coerce.number().int().min(0).optional(),
});

export const publicPageRoutes: Routes = async (app, { context }) => {
  const { ownerDb, clock } = context;

  // `sendPage` sets the content security policy, which holds a hash of each page's stylesheet.
  await app.register(helmet, { contentSecurityPolicy: false, frameguard: { action: "deny" } });
  await app.register(formBody);
  app.setErrorHandler(sendErrorPage);
  await app.register(verificationRoutes, { context });
  await app.register(replyFormRoutes, { context });
  for (const prefix of ["/verify", "/d"]) await app.register(handleUnknownAddresses, { prefix });

  app.get(
    "/d/:token",
    {
      schema: {
        ...HTML_RESPONSE,
        summary: "Ask the patient's identity question",
        params: tokenParamsSchema,
      },
    },
    async (request, reply) => {
      const link = await getLink(ownerDb, hashToken(request.params.token), clock.now());
      return sendPage(reply, buildLinkPage(link, null));
    },
  );

  app.post(
    "/d/:token",
    {
      schema: {
        ...HTML_RESPONSE,
        summary: "Check the patient's answer and return the documents as a page, or one as a PDF",
        consumes: ["application/x-www-form-urlencoded"],
        params: tokenParamsSchema,
        body: answerFormSchema,
      },
    },
    async (request, reply) => {
      const link = await getLink(ownerDb, hashToken(request.params.token), clock.now());
      const visit = { context, reply, professionalId: link.professionalId };
      const response = await runForVisitor<LinkResponse>(visit, async (tenant) => {
        const result = await checkAnswer(tenant, link, request.body.answer);
        if (!result.isAdmitted) return { page: buildLinkPage(result.link, result.problem) };
        return getLinkContents(tenant, result.link, request.body);
      });
      return "pdf" in response
        ? sendDownload(context, reply, response.pdf)
        : sendPage(reply, response.page);
    },
  );
};
