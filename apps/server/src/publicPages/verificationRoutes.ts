import { formatVerificationPath } from "@rubrica/clinical/printouts";
import type { FastifyReply, FastifyRequest } from "fastify";
import { z } from "zod";
import type { Routes } from "../context";
import { getRequestLanguage } from "../http/language";
import { createRateLimit } from "../http/rateLimit";
import { findOpenLetter } from "../replies/letters";
import type { PublicPage } from "./cardPage";
import { checkBirthYear, isContentExpired, type ContentRefusal } from "./contentAccess";
import { buildContentPage } from "./contentPages";
import {
  addressSchema,
  findKeyedDocument,
  type Address,
  type KeyedDocument,
} from "./keyedDocument";
import { HTML_RESPONSE, sendPage } from "./responses";
import { runForVisitor } from "./runForVisitor";
import { findPrintedPath, findVerification, getVerification } from "./verification";
import { buildCodeFormPage, buildKeyedPage, buildVerificationPage } from "./verificationPages";

export const verificationRoutes: Routes = async (app, { context }) => {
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

  async function loadCodePage(request: FastifyRequest, code: string): Promise<PublicPage> {
    const verification = await findVerification(ownerDb, code);
    return verification
      ? buildVerificationPage(verification, clock.now())
      : buildCodeFormPage(getRequestLanguage(request), code);
  }

  async function checkCode(request: FastifyRequest, code: string): Promise<PublicPage> {
    if (!code) return buildCodeFormPage(getRequestLanguage(request));
    await verificationLimit.consume(request.ip);
    return loadCodePage(request, code);
  }

  async function findReplyPath(document: KeyedDocument): Promise<string | null> {
    const letter = document.offersReply && (await findOpenLetter(ownerDb, document, clock.now()));
    return letter ? `${formatVerificationPath(document)}/reply` : null;
  }

  async function loadKeyedPage(
    document: KeyedDocument,
    refusal: ContentRefusal | null,
  ): Promise<PublicPage> {
    const verification = await getVerification(ownerDb, document.code);
    return buildKeyedPage(verification, { refusal, replyPath: await findReplyPath(document) });
  }

  /** A wrong key gets the page of the code alone. */
  async function checkAddress(
    request: FastifyRequest<{ Params: Address }>,
    loadPage: (document: KeyedDocument) => Promise<PublicPage>,
  ): Promise<PublicPage> {
    await verificationLimit.consume(request.ip);
    const document = await findKeyedDocument(ownerDb, request.params);
    return document ? loadPage(document) : loadCodePage(request, request.params.code);
  }

  function loadQuestionPage(document: KeyedDocument): Promise<PublicPage> {
    const isExpired = isContentExpired(document.issuedAt, clock.now());
    return loadKeyedPage(document, isExpired ? { type: "expired" } : null);
  }

  async function loadAnswerPage(
    reply: FastifyReply,
    document: KeyedDocument,
    answer: string,
  ): Promise<PublicPage> {
    const replyPath = await findReplyPath(document);
    const visit = { context, reply, professionalId: document.professionalId };
    const response = await runForVisitor(visit, async (tenant) => {
      const result = await checkBirthYear(tenant, document, answer);
      if (!result.isAdmitted) return { refusal: result.refusal };
      return { page: await buildContentPage(tenant, result.content, replyPath) };
    });
    return response.page ?? loadKeyedPage(document, response.refusal);
  }

  app.get(
    "/verify",
    {
      schema: {
        ...HTML_RESPONSE,
        summary: "Ask for a verification code, or check the submitted one",
        querystring: z.object({ code: z.string().optional() }),
      },
    },
    async (request, reply) => {
      const { code = "" } = request.query;
      const printedPath = findPrintedPath(code);
      if (printedPath) return reply.redirect(printedPath, 303);
      return sendPage(reply, await checkCode(request, code));
    },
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

  app.get(
    "/verify/:code/:key",
    {
      schema: {
        ...HTML_RESPONSE,
        summary: "Check a printed address, and ask for the patient's birth year",
        params: addressSchema,
      },
    },
    async (request, reply) => sendPage(reply, await checkAddress(request, loadQuestionPage)),
  );

  app.post(
    "/verify/:code/:key",
    {
      schema: {
        ...HTML_RESPONSE,
        summary: "Check the birth year and show what was signed",
        consumes: ["application/x-www-form-urlencoded"],
        params: addressSchema,
        body: z.object({ answer: z.string().default("") }),
      },
    },
    async (request, reply) => {
      const page = await checkAddress(request, (document) =>
        loadAnswerPage(reply, document, request.body.answer),
      );
      return sendPage(reply, page);
    },
  );
};
