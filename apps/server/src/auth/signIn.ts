import { randomUUID } from "node:crypto";
import type {
  Challenge,
  SignInAnswer,
  SignInRequest,
  SignInResult,
  SignUpRequest,
} from "@rubrica/clinical/accounts";
import type { Language } from "@rubrica/clinical/common";
import type { FastifyRequest } from "fastify";
import {
  findProfessionalRowByEmail,
  toProfessional,
  updateProfessionalRow,
} from "../account/professionals";
import { ApiError, createConflictError } from "../common/errors";
import type { ServerContext } from "../context";
import type { Db } from "../db/database";
import {
  completeChallenge,
  startChallenge,
  verifyChallenge,
  type ChallengeRow,
} from "./challenges";
import { authenticateWithPassword } from "./passwords";
import { hashPassword } from "./secretHashing";
import { createSession } from "./sessions";

function createLockedAccountError(lockedProfessionalId: string): ApiError {
  const message = {
    en: "This account is locked because its deletion was requested.",
    "pt-BR": "Esta conta está bloqueada porque sua exclusão foi solicitada.",
  };
  return new ApiError(423, { code: "account_locked", message, lockedProfessionalId });
}

export async function startSignUp(
  context: ServerContext,
  { email, password, ...profile }: SignUpRequest,
  language: Language,
): Promise<Challenge> {
  const [passwordHash, existingProfessional] = await Promise.all([
    hashPassword(password),
    findProfessionalRowByEmail(context.ownerDb, email),
  ]);
  const documentLanguage = profile.documentLanguage ?? language;
  const signUpDetails = existingProfessional
    ? undefined
    : { ...profile, documentLanguage, passwordHash };
  return startChallenge(context, { purpose: "sign_up", email, language, signUpDetails });
}

export async function startSignIn(
  context: ServerContext,
  request: SignInRequest,
  language: Language,
): Promise<Challenge> {
  const professional = await authenticateWithPassword(context, request);
  if (professional.deletion_requested_at) throw createLockedAccountError(professional.id);
  return startChallenge(context, {
    purpose: "sign_in",
    email: professional.email,
    language,
    professionalId: professional.id,
  });
}

async function createProfessional(db: Db, challenge: ChallengeRow, now: Date): Promise<string> {
  const details = challenge.sign_up_details;
  if (!details) throw new Error(`Challenge ${challenge.id} has no sign_up_details`);

  const row = await db
    .insertInto("professionals")
    .values({
      id: randomUUID(),
      email: challenge.email,
      password_hash: details.passwordHash,
      name: details.name,
      profession: details.profession,
      council_number: details.councilNumber,
      council_state: details.councilState,
      specialty: details.specialty,
      time_zone: details.timeZone,
      document_language: details.documentLanguage,
      created_at: now,
    })
    .onConflict((conflict) => conflict.column("email").doNothing())
    .returning("id")
    .executeTakeFirst();
  // The right code proves control of the mailbox, so the account may be mentioned.
  if (!row) {
    throw createConflictError("account_exists", {
      en: "This address already has an account. Sign in.",
      "pt-BR": "Este e-mail já tem uma conta. Entre com sua senha.",
    });
  }

  // A retry of this challenge then signs in to the new account.
  await db
    .updateTable("challenges")
    .set({ professional_id: row.id, sign_up_details: null })
    .where("id", "=", challenge.id)
    .execute();
  return row.id;
}

/** Resets the count of wrong PINs and creates a session. */
export async function completeSignIn(
  context: ServerContext,
  db: Db,
  professionalId: string,
  deviceName: SignInAnswer["deviceName"],
): Promise<SignInResult> {
  const row = await updateProfessionalRow({ db, professionalId }, { pin_failure_count: 0 });
  if (row.deletion_requested_at) throw createLockedAccountError(professionalId);
  const token = await createSession(db, professionalId, context.clock.now(), deviceName);
  return { token, professional: toProfessional(row, context) };
}

export async function signInWithCode(
  request: FastifyRequest,
  context: ServerContext,
  { deviceName, ...answer }: SignInAnswer,
): Promise<SignInResult> {
  const challenge = await verifyChallenge(request, context, answer, ["sign_up", "sign_in"]);
  return completeChallenge(context, challenge, async (db, lockedChallenge) => {
    const professionalId =
      lockedChallenge.professional_id ??
      (await createProfessional(db, lockedChallenge, context.clock.now()));
    return completeSignIn(context, db, professionalId, deviceName);
  });
}
