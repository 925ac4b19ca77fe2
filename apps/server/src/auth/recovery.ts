import type {
  Challenge,
  PasswordResetRequest,
  PinResetRequest,
  SignInResult,
} from "@rubrica/clinical/accounts";
import type { Language } from "@rubrica/clinical/common";
import type { FastifyRequest } from "fastify";
import { getCurrentSession } from "../account/currentSession";
import {
  findProfessionalRowByEmail,
  getProfessionalRow,
  updateProfessionalRow,
} from "../account/professionals";
import { ApiError } from "../common/errors";
import { generateToken } from "../common/tokens";
import type { ServerContext } from "../context";
import type { Db } from "../db/database";
import { runAsProfessional } from "../db/tenantScope";
import { getRequestLanguage } from "../http/language";
import { assertOwnChallenge } from "./accountChallenges";
import {
  completeChallenge,
  createExpiredCodeError,
  startChallenge,
  verifyChallenge,
} from "./challenges";
import { confirmPassword } from "./passwords";
import { confirmPin, type TenantRunner } from "./pins";
import { hashPassword, hashPin } from "./secretHashing";
import { endSignIns } from "./sessions";
import { completeSignIn } from "./signIn";

const PIN_LIMIT_MESSAGE = {
  en: "The PIN was wrong five times, so it can no longer reset your password, even with a new code. Ask whoever runs Rubrica for you to reset your access. Your records are kept.",
  "pt-BR":
    "Após cinco erros, o PIN não pode mais redefinir sua senha, nem com um novo código. Peça a quem administra o Rubrica que redefina seu acesso. Seus registros continuam guardados.",
};

export async function startPasswordRecovery(
  context: ServerContext,
  email: string,
  language: Language,
): Promise<Challenge> {
  const professional = await findProfessionalRowByEmail(context.ownerDb, email);
  const professionalId = professional?.deletion_requested_at ? undefined : professional?.id;
  return startChallenge(context, { purpose: "password_reset", email, language, professionalId });
}

async function confirmPinIfSet(
  context: ServerContext,
  professionalId: string,
  pin: PasswordResetRequest["pin"],
): Promise<void> {
  const runner: TenantRunner = {
    runAsTenant: (work) => runAsProfessional(context, professionalId, work),
  };
  const professional = await runner.runAsTenant(getProfessionalRow);
  if (!professional.pin_hash) return;
  if (!pin) {
    const message = {
      en: "This account has a PIN. Enter it to continue.",
      "pt-BR": "Esta conta tem um PIN. Digite-o para continuar.",
    };
    throw new ApiError(403, { code: "pin_required", message, fields: { pin: message } });
  }
  await confirmPin(runner, context, pin, { limitMessage: PIN_LIMIT_MESSAGE });
}

export async function resetPassword(
  request: FastifyRequest,
  context: ServerContext,
  { password, pin, deviceName, ...answer }: PasswordResetRequest,
): Promise<SignInResult> {
  const challenge = await verifyChallenge(request, context, answer, ["password_reset"]);
  const professionalId = challenge.professional_id;
  if (!professionalId) throw createExpiredCodeError();
  await confirmPinIfSet(context, professionalId, pin);

  const passwordHash = await hashPassword(password);
  return completeChallenge(context, challenge, async (db) => {
    await updateProfessionalRow({ db, professionalId }, { password_hash: passwordHash });
    await endSignIns(db, professionalId, { challengeId: challenge.id });
    return completeSignIn(context, db, professionalId, deviceName);
  });
}

export async function startPinRecovery(
  request: FastifyRequest,
  context: ServerContext,
  password: string,
): Promise<Challenge> {
  const { id, email } = await confirmPassword(request, context, password);
  const language = getRequestLanguage(request);
  return startChallenge(context, { purpose: "pin_reset", email, language, professionalId: id });
}

export async function resetPin(
  request: FastifyRequest,
  context: ServerContext,
  { pin, ...answer }: PinResetRequest,
): Promise<void> {
  const { id: sessionId, professional_id: professionalId } =
    await request.runAsTenant(getCurrentSession);
  await assertOwnChallenge(context.ownerDb, professionalId, answer.challengeId);
  const challenge = await verifyChallenge(request, context, answer, ["pin_reset"]);

  const pinHash = await hashPin(pin, context.settings.appSecret);
  await completeChallenge(context, challenge, async (db) => {
    await updateProfessionalRow(
      { db, professionalId },
      { pin_hash: pinHash, pin_failure_count: 0 },
    );
    await endSignIns(db, professionalId, { sessionId, challengeId: challenge.id });
  });
}

/**
 * For the operator: removes the PIN and the password, so that password recovery needs only the
 * e-mailed code. Returns false when no active account has `email`.
 */
export function clearCredentials(ownerDb: Db, email: string): Promise<boolean> {
  return ownerDb.transaction().execute(async (db) => {
    const professional = await findProfessionalRowByEmail(db, email);
    if (!professional || professional.deletion_requested_at) return false;

    await updateProfessionalRow(
      { db, professionalId: professional.id },
      { password_hash: await hashPassword(generateToken()), pin_hash: null, pin_failure_count: 0 },
    );
    await endSignIns(db, professional.id);
    return true;
  });
}
