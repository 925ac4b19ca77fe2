import formBody from "@fastify/formbody";
import helmet from "@fastify/helmet";
import type { FastifyReply, FastifyRequest } from "fastify";
import { z } from "zod";
import { hashToken } from "../common/tokens";
import type { Routes } from "../context";
import { runAsProfessional, type TenantWork } from "../db/tenantScope";
import { sendDownload } from "../files/downloads";
import { holdTransferSlot } from "../files/transfers";
import { getRequestLanguage } from "../http/language";
import { createRateLimit } from "../http/rateLimit";
import { getDocumentPdf } from "../print/documentPdfs";
import type { PublicPage } from "./cardPage";
import { checkAnswer, getLink } from "./linkAccess";
import { buildDocumentPage, buildLinkPage } from "./linkPages";
import { sendErrorPage, sendPage } from "./responses";
import { findVerification } from "./verification";
import { buildCodeFormPage, buildVerificationPage } from "./verificationPages";

const HTML_RESPONSE = {
  produces: ["text/html"],
  response: { default: z.unknown().meta({ type: "string" }) },
};

const tokenParamsSchema = z.object({ token: z.string() });
const answerFormSchema = z.object({
  answer: z.string().default(""),
  format: z.enum(["html", "pdf"]).default("html"),
});

export const publicPageRoutes: Routes = async (app, { context }) => {
  const { ownerDb, clock } = context;
  const verificationLimit = createRateLimit(context, {
    name: "verify_code",
    maxCount: 30,
    windowSeconds: 60,
    message: {
      en: "Too many checks. Wait a minute, then try again.",
      "pt-BR": "Muitas verificações. Aguarde um minuto e tente de novo.",
    },
  });

  // `sendPage` sets the content security policy, which holds a hash of each page's stylesheet.
  await app.register(helmet, { contentSecurityPolicy: false, frameguard: { action: "deny" } });
  await app.register(formBody);
  app.setErrorHandler(sendErrorPage);

  async function checkCode(request: FastifyRequest, code: string | undefined): Promise<PublicPage> {
    const language = getRequestLanguage(request);
    if (!code) return buildCodeFormPage(language);

    await verificationLimit.consume(request.ip);
    const verification = await findVerification(ownerDb, code);
    return verification ? buildVerificationPage(verification) : buildCodeFormPage(language, code);
  }

  /** A professional's patients share limits of their own, so that they cannot use up the clinic's. */
  async function runForPatient<Result>(
    reply: FastifyReply,
    professionalId: string,
    work: TenantWork<Result>,
  ): Promise<Result> {
    const key = `patients:${professionalId}`;
    await holdTransferSlot(context, reply, key);
    return context.capacity.transactions.runInSlot(key, () =>
      runAsProfessional(context, professionalId, work),
    );
  }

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
        summary: "Check the patient's answer and return the document, as a page or a PDF",
        consumes: ["application/x-www-form-urlencoded"],
        params: tokenParamsSchema,
        body: answerFormSchema,
      },
    },
    async (request, reply) => {
      const { answer, format } = request.body;
      const link = await getLink(ownerDb, hashToken(request.params.token), clock.now());
      const response = await runForPatient(reply, link.professionalId, async (tenant) => {
        const result = await checkAnswer(tenant, link, answer);
        if (!result.isAdmitted) return { page: buildLinkPage(result.link, result.problem) };
        if (format === "pdf") return { pdf: await getDocumentPdf(tenant, result.document) };
        return { page: await buildDocumentPage(tenant, result.document, answer) };
      });
      return response.pdf
        ? sendDownload(context, reply, response.pdf)
        : sendPage(reply, response.page);
    },
  );

  app.get(
    "/verify",
    {
      schema: {
        ...HTML_RESPONSE,
        summary: "Ask for a verification code, or check the submitted one",
        querystring: z.object({ code: z.string().optional() }),
      },
    },
    async (request, reply) => sendPage(reply, await checkCode(request, request.query.code)),
  );

  app.get(
    "/verify/:code",
    {
      schema: {
        ...HTML_RESPONSE,
        summary: "Check a verification code",
        params: z.object({ code: z.string() }),
      },
    },
    async (request, reply) => sendPage(reply, await checkCode(request, request.params.code)),
  );
};
