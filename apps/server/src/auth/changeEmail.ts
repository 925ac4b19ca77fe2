import type {
  Challenge,
  ChallengeAnswer,
  EmailChange,
  Professional,
} from "@rubrica/clinical/accounts";
import type { Language } from "@rubrica/clinical/common";
import type { FastifyRequest } from "fastify";
import pg from "pg";
import {
  getProfessionalRow,
  toProfessional,
  updateProfessionalRow,
} from "../account/professionals";
import { createConflictError, createValidationError } from "../common/errors";
import type { ServerContext } from "../context";
import { getRequestLanguage } from "../http/language";
import { describeErrorForLog } from "../http/logging";
import { assertOwnChallenge, deleteChallenges } from "./accountChallenges";
import { completeChallenge, startChallenge, verifyChallenge } from "./challenges";
import { MAIL_WORDING } from "./mailWording";
import { confirmPassword } from "./passwords";

/** An address that has an account gets a code too, so that the reply does not reveal it. */
export async function startEmailChange(
  request: FastifyRequest,
  context: ServerContext,
  { email, password }: EmailChange,
): Promise<Challenge> {
  const professional = await confirmPassword(request, context, password);
  if (email === professional.email) {
    throw createValidationError({
      email: { en: "This is already your address.", "pt-BR": "Este já é o seu e-mail." },
    });
  }
  return startChallenge(context, {
    purpose: "email_change",
    email,
    language: getRequestLanguage(request),
    professionalId: professional.id,
  });
}

/** The right code proves control of the mailbox, so its account may be mentioned. */
function rethrowAsTakenAddress(error: unknown): never {
  if (error instanceof pg.DatabaseError && error.constraint === "professionals_email_key") {
    throw createConflictError("account_exists", {
      en: "Another Rubrica account already uses this address.",
      "pt-BR": "Outra conta do Rubrica já usa este e-mail.",
    });
  }
  throw error;
}

/** The change has committed, so a failure is only logged. */
async function notifyPreviousAddress(
  context: ServerContext,
  email: string,
  language: Language,
): Promise<void> {
  try {
    await context.mailer.send({ to: email, ...MAIL_WORDING[language].addressChanged });
  } catch (error) {
    context.logger.warn({ error: describeErrorForLog(error) }, "E-mail change notice failed");
  }
}

export async function completeEmailChange(
  request: FastifyRequest,
  context: ServerContext,
  answer: ChallengeAnswer,
): Promise<Professional> {
  const { id: professionalId, email: previousEmail } =
    await request.runAsTenant(getProfessionalRow);
  await assertOwnChallenge(context.ownerDb, professionalId, answer.challengeId);
  const challenge = await verifyChallenge(request, context, answer, ["email_change"]);

  const row = await completeChallenge(context, challenge, async (db) => {
    // A code that went to the previous address must no longer sign in or reset anything.
    await deleteChallenges(db, professionalId, challenge.id);
    return updateProfessionalRow({ db, professionalId }, { email: challenge.email });
  }).catch(rethrowAsTakenAddress);

  if (row.email !== previousEmail)
    await notifyPreviousAddress(context, previousEmail, getRequestLanguage(request));
  return toProfessional(row, context);
}
