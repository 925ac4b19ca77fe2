import {
  challengeSchema,
  passwordConfirmationSchema,
  pinResetSchema,
  pinSchema,
  setPinSchema,
} from "@rubrica/clinical/accounts";
import { z } from "zod";
import { requestDeletion } from "../account/requestDeletion";
import type { Routes } from "../context";
import { confirmPassword } from "./passwords";
import { confirmPin, setPin } from "./pins";
import { resetPin, startPinRecovery } from "./recovery";
import { revokeCurrentSession } from "./sessions";
import { createSigningSecret } from "./signingCredentials";

const NO_CONTENT = { 204: z.undefined() };
const pinBodySchema = z.object({ pin: pinSchema });

/** The signed-in routes that check or change a credential. */
export const credentialRoutes: Routes = async (app, { context }) => {
  app.post(
    "/auth/signout",
    { schema: { summary: "Revoke this token", response: NO_CONTENT } },
    async (request, reply) => {
      await request.runAsTenant(revokeCurrentSession);
      return reply.status(204).send();
    },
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
