import { createHmac, randomInt, randomUUID, timingSafeEqual } from "node:crypto";
import {
  EMAIL_CODE_LENGTH,
  EMAIL_CODE_LIFETIME_MINUTES,
  type Challenge,
  type ChallengeAnswer,
} from "@rubrica/clinical/accounts";
import type { Language, Localized } from "@rubrica/clinical/common";
import { addMinutes } from "date-fns/addMinutes";
import { subMinutes } from "date-fns/subMinutes";
import type { FastifyRequest } from "fastify";
import { sql, type Expression, type Selectable } from "kysely";
import { ApiError, createConflictError } from "../common/errors";
import { generateToken, hashToken } from "../common/tokens";
import type { ServerContext } from "../context";
import { acquireAdvisoryLock } from "../db/advisoryLock";
import type { Db } from "../db/database";
import type { AccountTables, ChallengePurpose, SignUpDetails } from "../db/tables/account";
import { createRateLimit } from "../http/rateLimit";
import { sendChallengeMail } from "./challengeMail";

/** How long after its start an attempt can still get a new code. */
const CHALLENGE_RENEWAL_MINUTES = 60;
const MAX_ATTEMPT_COUNT = 5;

const SIGN_IN_CODE_LIMIT = {
  name: "sign_in_code",
  maxCount: 20,
  windowSeconds: 60 * 60,
  message: {
    en: "Too many codes were sent to this address. Try again in an hour.",
    "pt-BR": "Muitos códigos foram enviados para este e-mail. Tente de novo em uma hora.",
  },
};

// Sign-up and password recovery need no password, so this limit is what bounds code guessing.
const OTHER_CODE_LIMIT = {
  name: "other_code",
  maxCount: 10,
  windowSeconds: 24 * 60 * 60,
  message: {
    en: "Too many codes were sent to this address. Try again tomorrow.",
    "pt-BR": "Muitos códigos foram enviados para este e-mail. Tente de novo amanhã.",
  },
};

export type ChallengeRow = Selectable<AccountTables["challenges"]>;

type VerifiedChallenge = ChallengeRow & { requestKeyHash: Buffer };

/** With neither `professionalId` nor `signUpDetails`, the challenge has no valid code. */
type ChallengeRequest = {
  purpose: ChallengePurpose;
  email: string;
  /** Of the e-mail. */
  language: Language;
  professionalId?: string;
  signUpDetails?: SignUpDetails;
};

function createCodeError(statusCode: number, errorCode: string, message: Localized): ApiError {
  return new ApiError(statusCode, { code: errorCode, message, fields: { code: message } });
}

export function createExpiredCodeError(): ApiError {
  return createCodeError(409, "code_expired", {
    en: "This code has expired. Ask for a new one.",
    "pt-BR": "Este código expirou. Peça um novo.",
  });
}

function generateCode(): string {
  return String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(EMAIL_CODE_LENGTH, "0");
}

function hashCode(context: ServerContext, challengeId: string, code: string): Buffer {
  return createHmac("sha256", context.settings.appSecret)
    .update(`challenge:${challengeId}:${code}`)
    .digest();
}

function buildCodeColumns(
  context: ServerContext,
  challengeId: string,
  code: string | null,
): Pick<ChallengeRow, "code_hash" | "attempt_count" | "expires_at"> {
  return {
    code_hash: code ? hashCode(context, challengeId, code) : null,
    attempt_count: 0,
    expires_at: addMinutes(context.clock.now(), EMAIL_CODE_LIFETIME_MINUTES),
  };
}

/** Only a code that was sent is counted. The caller stores it afterwards, so no other can be guessed. */
async function sendCode(
  context: ServerContext,
  request: ChallengeRequest,
  code: string | null,
): Promise<void> {
  const options = request.purpose === "sign_in" ? SIGN_IN_CODE_LIMIT : OTHER_CODE_LIMIT;
  const rateLimit = createRateLimit(context, options);
  const key = `${request.purpose}:${request.email}`;
  try {
    await rateLimit.consume(key);
    await sendChallengeMail(context, request, code);
  } catch (error) {
    if (error instanceof ApiError) await rateLimit.refund(key);
    throw error;
  }
}

export async function startChallenge(
  context: ServerContext,
  request: ChallengeRequest,
): Promise<Challenge> {
  const challengeId = randomUUID();
  const code = request.professionalId || request.signUpDetails ? generateCode() : null;
  await sendCode(context, request, code);
  await context.ownerDb
    .insertInto("challenges")
    .values({
      id: challengeId,
      purpose: request.purpose,
      email: request.email,
      professional_id: request.professionalId,
      sign_up_details: request.signUpDetails,
      created_at: context.clock.now(),
      ...buildCodeColumns(context, challengeId, code),
    })
    .execute();
  return { challengeId };
}

/** Sends a new code, which replaces the previous one. */
export async function renewChallenge(
  context: ServerContext,
  challengeId: string,
  language: Language,
): Promise<void> {
  const challenge = await context.ownerDb
    .selectFrom("challenges")
    .select(["purpose", "email", "code_hash"])
    .where("id", "=", challengeId)
    .where("idempotency_key_hash", "is", null)
    .where("created_at", ">", subMinutes(context.clock.now(), CHALLENGE_RENEWAL_MINUTES))
    .executeTakeFirst();
  if (!challenge) {
    throw createConflictError("attempt_ended", {
      en: "This attempt has ended. Go back and start again.",
      "pt-BR": "Esta tentativa foi encerrada. Volte e comece de novo.",
    });
  }

  const code = challenge.code_hash ? generateCode() : null;
  await sendCode(context, { ...challenge, language }, code);
  await context.ownerDb
    .updateTable("challenges")
    .set(buildCodeColumns(context, challengeId, code))
    .where("id", "=", challengeId)
    .execute();
}

function isUnusedOrRetried(requestKeyHash: Buffer): Expression<boolean> {
  return sql`(idempotency_key_hash IS NULL OR idempotency_key_hash = ${requestKeyHash})`;
}

/** Counts the attempt before comparing, so that parallel guesses cannot exceed the limit. */
export async function verifyChallenge(
  request: FastifyRequest,
  context: ServerContext,
  { challengeId, code }: ChallengeAnswer,
  purposes: ChallengePurpose[],
): Promise<VerifiedChallenge> {
  // A request without an Idempotency-Key gets a random one, so it cannot be repeated.
  const requestKeyHash = hashToken(String(request.headers["idempotency-key"] || generateToken()));
  const challenge = await context.ownerDb
    .updateTable("challenges")
    .set((expression) => ({ attempt_count: expression("attempt_count", "+", 1) }))
    .where("id", "=", challengeId)
    .where("purpose", "in", purposes)
    .where("expires_at", ">", context.clock.now())
    .where(isUnusedOrRetried(requestKeyHash))
    .returningAll()
    .executeTakeFirst();
  if (!challenge) throw createExpiredCodeError();

  if (challenge.attempt_count > MAX_ATTEMPT_COUNT) {
    const message = {
      en: "This code was tried too many times. Ask for a new one.",
      "pt-BR": "Houve tentativas demais com este código. Peça um novo.",
    };
    throw createCodeError(429, "too_many_attempts", message);
  }
  const answerHash = hashCode(context, challengeId, code);
  if (!challenge.code_hash || !timingSafeEqual(challenge.code_hash, answerHash)) {
    throw createCodeError(403, "wrong_code", {
      en: "Wrong code. Check the latest e-mail.",
      "pt-BR": "Código incorreto. Confira o e-mail mais recente.",
    });
  }
  return { ...challenge, requestKeyHash };
}

/**
 * Marks the code as used and runs `work` in one transaction. `work` runs again for a retry with the
 * same Idempotency-Key, because a stored response would hold a token in clear text.
 */
export function completeChallenge<Result>(
  context: ServerContext,
  challenge: VerifiedChallenge,
  work: (transaction: Db, lockedChallenge: ChallengeRow) => Promise<Result>,
): Promise<Result> {
  return context.ownerDb.transaction().execute(async (transaction) => {
    // Retries take turns, so that each sees the professional whom an earlier one signed up.
    await acquireAdvisoryLock(transaction, challenge.id);
    // Locking the professional first keeps parallel resets from deadlocking on each other's rows.
    await transaction
      .selectFrom("professionals")
      .innerJoin("challenges", "challenges.professional_id", "professionals.id")
      .select("professionals.id")
      .where("challenges.id", "=", challenge.id)
      .forNoKeyUpdate("professionals")
      .execute();
    const lockedChallenge = await transaction
      .updateTable("challenges")
      .set({ idempotency_key_hash: challenge.requestKeyHash })
      .where("id", "=", challenge.id)
      .where(isUnusedOrRetried(challenge.requestKeyHash))
      .returningAll()
      .executeTakeFirstOrThrow(() => createExpiredCodeError());
    return work(transaction, lockedChallenge);
  });
}
