import multipart from "@fastify/multipart";
import type { Localized } from "@rubrica/clinical/common";
import { listTickedQuestions, parseReplyForm } from "@rubrica/clinical/replies";
import type { FastifyError, FastifyRequest } from "fastify";
import { z } from "zod";
import { holdSlot } from "../capacity/holdSlot";
import { ApiError, createValidationError } from "../common/errors";
import type { Routes } from "../context";
import { runAsProfessional } from "../db/tenantScope";
import { discardUpload } from "../files/uploads";
import { TRANSFER_TIMEOUT_MS } from "../http/deadlines";
import { discardBody } from "../http/errorHandler";
import { getRequestLanguage } from "../http/language";
import { describeErrorForLog } from "../http/logging";
import { createRateLimit } from "../http/rateLimit";
import { findOpenLetter, type OpenLetter } from "../replies/letters";
import { storeReply } from "../replies/storeReply";
import type { PublicPage } from "./cardPage";
import { addressSchema, findKeyedDocument, type KeyedDocument } from "./keyedDocument";
import { buildReplyFormPage, type Refusal } from "./replyFormPage";
import {
  buildClosedFormPage,
  buildReceiptPage,
  buildRetryPage,
  buildUnknownLetterPage,
} from "./replyPages";
import {
  MAX_PLAIN_FORM_BYTES,
  MULTIPART_LIMITS,
  prepareFiles,
  readSubmission,
  readTypedText,
  type Submission,
} from "./replySubmission";
import { HTML_RESPONSE, sendErrorPage, sendPage } from "./responses";

const FORM_URL = "/verify/:code/:key/reply";

const MESSAGES = {
  rateLimited: {
    en: "Too many replies were sent from this network. Try again in an hour, or from another connection.",
    "pt-BR":
      "Muitas respostas foram enviadas desta rede. Tente de novo em uma hora ou por outra conexão.",
  },
  serverError: {
    en: "The server could not save it. Send it again.",
    "pt-BR": "O servidor não conseguiu salvá-la. Envie de novo.",
  },
} satisfies Record<string, Localized>;

/** The handler validates the values, so that it can return them with their errors. */
const plainFormSchema = z
  .object({ name: z.string(), registration: z.string(), text: z.string() })
  .partial()
  .catchall(z.string())
  .nullish();

type AddressedLetter = { document: KeyedDocument; letter: OpenLetter | null };

function logUnhandledError(error: unknown, request: FastifyRequest): void {
  request.log.error({ error: describeErrorForLog(error) }, "Unhandled reply error");
}

function toRefusal(error: unknown, request: FastifyRequest, submission: Submission): Refusal {
  const { values, hasFiles } = submission;
  if (!(error instanceof ApiError)) {
    logUnhandledError(error, request);
    return { statusCode: 500, values, hasFiles, message: MESSAGES.serverError };
  }
  const { fields, message } = error.body;
  const cause = fields ? { errors: fields } : { message };
  return { statusCode: error.statusCode, values, hasFiles, ...cause };
}

export const replyFormRoutes: Routes = async (app, { context }) => {
  const { ownerDb, clock, capacity } = context;
  const requestLimit = createRateLimit(context, {
    name: "reply_form",
    maxCount: 60,
    windowSeconds: 60,
    message: MESSAGES.rateLimited,
  });
  const submissionLimit = createRateLimit(context, {
    name: "reply_submission",
    maxCount: 40,
    windowSeconds: 3600,
    message: MESSAGES.rateLimited,
  });

  await app.register(multipart, { limits: MULTIPART_LIMITS });
  app.decorateRequest("addressedLetter", null);
  app.setErrorHandler((error: FastifyError, request, reply) => {
    discardBody(request);
    const { statusCode = 500 } = error;
    const canResend = request.method === "POST" && (statusCode === 429 || statusCode >= 500);
    if (!canResend) return sendErrorPage(error, request, reply);
    if (statusCode >= 500) logUnhandledError(error, request);
    return sendPage(reply, buildRetryPage(statusCode, getRequestLanguage(request)));
  });

  // Runs before the body is read, so that only the holder of a letter can make the server buffer one.
  app.addHook("onRequest", async (request, reply) => {
    await requestLimit.consume(request.ip);
    const document = await findKeyedDocument(ownerDb, addressSchema.parse(request.params));
    if (!document?.offersReply) {
      discardBody(request);
      return sendPage(reply, buildUnknownLetterPage(getRequestLanguage(request)));
    }
    if (request.method === "POST") {
      const slot = { limit: capacity.replyForms, key: document.professionalId };
      await holdSlot(reply, { ...slot, timeoutMs: TRANSFER_TIMEOUT_MS });
    }
    const letter = await findOpenLetter(ownerDb, document, clock.now());
    request.setDecorator<AddressedLetter>("addressedLetter", { document, letter });
  });

  async function storeSubmission(
    request: FastifyRequest,
    document: KeyedDocument,
    submission: Submission,
  ): Promise<PublicPage> {
    const { professionalId, language } = document;
    await submissionLimit.consume(request.ip).catch(async (error: unknown) => {
      await readTypedText(request, submission);
      throw error;
    });
    await readSubmission(context, request, professionalId, submission);

    const { values, uploads } = submission;
    const { content, errors } = parseReplyForm(values, uploads.length);
    if (errors) throw createValidationError(errors);
    const files = await prepareFiles(context, uploads);
    const receipt = await runAsProfessional(context, professionalId, (tenant) =>
      storeReply(tenant, document, { content, files }),
    );
    if (!receipt) return buildClosedFormPage(language, values);
    const fileNames = uploads.map(({ fileName }) => fileName);
    return buildReceiptPage(document, receipt, content, fileNames);
  }

  async function answerSubmission(
    request: FastifyRequest,
    submission: Submission,
  ): Promise<PublicPage> {
    const { document, letter } = request.getDecorator<AddressedLetter>("addressedLetter");
    if (!letter) {
      await readTypedText(request, submission);
      return buildClosedFormPage(document.language, submission.values);
    }
    try {
      return await storeSubmission(request, document, submission);
    } catch (error) {
      const refusal = toRefusal(error, request, submission);
      return buildReplyFormPage(document, listTickedQuestions(letter.body), refusal);
    } finally {
      // The hourly job deletes what an outage leaves, and the sender must not lose this page to one.
      await Promise.allSettled(submission.uploads.map((upload) => discardUpload(context, upload)));
    }
  }

  app.get(
    FORM_URL,
    {
      schema: { ...HTML_RESPONSE, summary: "Show a letter's reply form", params: addressSchema },
    },
    async (request, reply) => {
      const { document, letter } = request.getDecorator<AddressedLetter>("addressedLetter");
      const page = letter
        ? buildReplyFormPage(document, listTickedQuestions(letter.body))
        : buildClosedFormPage(document.language);
      return sendPage(reply, page);
    },
  );

  app.post(
    FORM_URL,
    {
      bodyLimit: MAX_PLAIN_FORM_BYTES,
      schema: {
        ...HTML_RESPONSE,
        summary: "Store a colleague's reply and return its receipt",
        description: "A multipart form may add up to three `files`.",
        consumes: ["multipart/form-data", "application/x-www-form-urlencoded"],
        params: addressSchema,
        body: plainFormSchema,
      },
    },
    async (request, reply) => {
      const submission = { values: { ...request.body }, hasFiles: false, uploads: [] };
      return sendPage(reply, await answerSubmission(request, submission));
    },
  );
};
