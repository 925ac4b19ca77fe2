import {
  challengeAnswerSchema,
  challengeSchema,
  emailChangeSchema,
  passwordChangeSchema,
  passwordConfirmationSchema,
  pinResetSchema,
  pinSchema,
  professionalSchema,
  setPinSchema,
} from "@rubrica/clinical/accounts";
import { z } from "zod";
import type { Routes } from "../context";
import { completeEmailChange, startEmailChange } from "./changeEmail";
import { changePassword } from "./changePassword";
import { confirmPassword } from "./passwords";
import { confirmPin, setPin } from "./pins";
import { resetPin, startPinRecovery } from "./recovery";
import { requestDeletion } from "./requestDeletion";
import { createSigningSecret } from "./signingCredentials";

const NO_CONTENT = { 204: z.undefined() };
const pinBodySchema = z.object({ pin: pinSchema });

/** The signed-in routes that check or change a credential. */
export const credentialRoutes: Routes = async (app, { context }) => {
  app.put(
    "/me/password",
    {
      schema: {
        summary: "Change the password and end the other sessions",
        body: passwordChangeSchema,
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      await changePassword(request, context, request.body);
      return reply.status(204).send();
    },
  );

  app.post(
    "/me/email-change",
    {
      schema: {
        summary: "Check the password and e-mail a code to a new address",
        body: emailChangeSchema,
        response: { 200: challengeSchema },
      },
    },
    (request) => startEmailChange(request, context, request.body),
  );

  app.post(
    "/me/email-confirmation",
    {
      schema: {
        summary: "Change the e-mail address with the code",
        body: challengeAnswerSchema,
        response: { 200: professionalSchema },
      },
    },
    (request) => completeEmailChange(request, context, request.body),
  );

  app.put(
    "/me/pin",
    { schema: { summary: "Set or change the PIN", body: setPinSchema, response: NO_CONTENT } },
    async (request, reply) => {
      await setPin(request, context, request.body);
      return reply.status(204).send();
    },
  );

  app.post(
    "/me/unlock",
    {
      schema: {
        summary: "Check the PIN to unlock the app",
        body: pinBodySchema,
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      await confirmPin(request, context, request.body.pin);
      return reply.status(204).send();
    },
  );

  app.post(
    "/me/signing-secret",
    {
      schema: {
        summary: "Exchange the PIN for this session's signing secret",
        body: pinBodySchema,
        response: { 200: z.object({ signingSecret: z.string() }) },
      },
    },
    async (request) => {
      await confirmPin(request, context, request.body.pin);
      return { signingSecret: await request.runAsTenant(createSigningSecret) };
    },
  );

  app.post(
    "/me/pin-recovery",
    {
      schema: {
        summary: "Check the password and e-mail a code for a forgotten PIN",
        body: passwordConfirmationSchema,
        response: { 200: challengeSchema },
      },
    },
    (request) => startPinRecovery(request, context, request.body.password),
  );

  app.post(
    "/me/pin-reset",
    {
      schema: {
        summary: "Set a new PIN with the code",
        body: pinResetSchema,
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      await resetPin(request, context, request.body);
      return reply.status(204).send();
    },
  );

  app.post(
    "/me/deletion",
    {
      schema: {
        summary: "Lock the account and schedule the deletion of its data",
        body: passwordConfirmationSchema,
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      await confirmPassword(request, context, request.body.password);
      await request.runAsTenant(requestDeletion);
      return reply.status(204).send();
    },
  );
};
