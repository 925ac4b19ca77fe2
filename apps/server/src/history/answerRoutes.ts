import { answerExpectationSchema } from "@rubrica/clinical/answers";
import { idParamsSchema } from "@rubrica/clinical/common";
import { z } from "zod";
import type { Routes } from "../context";
import { setAnswerExpected } from "../documents/answerExpectation";

export const answerRoutes: Routes = async (app) => {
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
