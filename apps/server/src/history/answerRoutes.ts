import { answerExpectationSchema } from "@rubrica/clinical/answers";
import { idParamsSchema } from "@rubrica/clinical/common";
import { requestAnswersSchema } from "@rubrica/clinical/history";
import { z } from "zod";
import type { Routes } from "../context";
import { setAnswerExpected } from "../documents/answerExpectation";
import { getRequestAnswers } from "./requestAnswers";

export const answerRoutes: Routes = async (app) => {
  app.get(
    "/documents/:id/answers",
    {
      schema: {
        summary: "List the history entries that answer a request",
        params: idParamsSchema,
        response: { 200: requestAnswersSchema },
      },
    },
    (request) => request.runAsTenant((tenant) => getRequestAnswers(tenant, request.params.id)),
  );

  app.put(
    "/documents/:id/answer-expectation",
    {
      schema: {
        summary: "Mark a request as expecting no answer, or await its answer again",
        params: idParamsSchema,
        body: answerExpectationSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      const { params, body } = request;
      await request.runAsTenant((tenant) => setAnswerExpected(tenant, params.id, body.isExpected));
      return reply.status(204).send();
    },
  );
};
