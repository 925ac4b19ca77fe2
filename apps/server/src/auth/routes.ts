import {
  challengeSchema,
  passwordRecoverySchema,
  passwordResetSchema,
  signInAnswerSchema,
  signInResultSchema,
  signInSchema,
  signUpSchema,
} from "@rubrica/clinical/accounts";
import { z } from "zod";
import { timeZoneSchema } from "../account/timeZoneSchema";
import type { Routes } from "../context";
import { getRequestLanguage } from "../http/language";
import { createRateLimit } from "../http/rateLimit";
import { renewChallenge } from "./challenges";
import { resetPassword, startPasswordRecovery } from "./recovery";
import { signInWithCode, startSignIn, startSignUp } from "./signIn";

export const authRoutes: Routes = async (app, { context }) => {
  // High enough for a hospital behind one IP address.
  const addressLimit = createRateLimit(context, {
    name: "auth_address",
    maxCount: 300,
    windowSeconds: 10 * 60,
    message: {
      en: "Too many attempts from this network. Try again in 10 minutes.",
      "pt-BR": "Muitas tentativas a partir desta rede. Tente de novo em 10 minutos.",
    },
  });
  app.addHook("preHandler", (request) => addressLimit.consume(request.ip));

  app.post(
    "/auth/signup",
    {
      schema: {
        summary: "Start a sign-up and e-mail its code",
        body: signUpSchema.extend({ timeZone: timeZoneSchema }),
        response: { 200: challengeSchema },
      },
    },
    (request) => startSignUp(context, request.body, getRequestLanguage(request)),
  );

  app.post(
    "/auth/signin",
    {
      schema: {
        summary: "Check the password and e-mail a code",
        body: signInSchema,
        response: { 200: challengeSchema },
      },
    },
    (request) => startSignIn(context, request.body, getRequestLanguage(request)),
  );

  app.post(
    "/auth/verify",
    {
      schema: {
        summary: "Exchange a sign-up or sign-in code for a token",
        body: signInAnswerSchema,
        response: { 200: signInResultSchema },
      },
    },
    (request) => signInWithCode(request, context, request.body),
  );

  app.post(
    "/auth/resend",
    {
      schema: {
        summary: "E-mail a new code for an attempt",
        body: challengeSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await renewChallenge(context, request.body.challengeId, getRequestLanguage(request));
      return reply.status(204).send();
    },
  );

  app.post(
    "/auth/password-recovery",
    {
      schema: {
        summary: "E-mail a code for a forgotten password",
        body: passwordRecoverySchema,
        response: { 200: challengeSchema },
      },
    },
    (request) => startPasswordRecovery(context, request.body.email, getRequestLanguage(request)),
  );

  app.post(
    "/auth/password-reset",
    {
      schema: {
        summary: "Set a new password with the code and the PIN, and sign in",
        body: passwordResetSchema,
        response: { 200: signInResultSchema },
      },
    },
    (request) => resetPassword(request, context, request.body),
  );
};
