import { randomUUID } from "node:crypto";
import { addDays } from "date-fns/addDays";
import { createNotFoundError } from "../common/errors";
import { generateToken, hashToken } from "../common/tokens";
import type { Db } from "../db/database";
import type { Tenant } from "../db/tenantScope";
import { deleteChallenges } from "./accountChallenges";

const SESSION_LIFETIME_DAYS = 30;

/** Returns the bearer token; only its hash is stored. */
export async function createSession(
  db: Db,
  professionalId: string,
  now: Date,
  deviceName?: string | null,
): Promise<string> {
  const token = generateToken();
  await db
    .insertInto("sessions")
    .values({
      professional_id: professionalId,
      id: randomUUID(),
      token_hash: hashToken(token),
      device_name: deviceName,
      created_at: now,
      expires_at: addDays(now, SESSION_LIFETIME_DAYS),
    })
    .execute();
  return token;
}

export async function revokeCurrentSession(tenant: Tenant): Promise<void> {
  await tenant.db
    .deleteFrom("sessions")
    .where("professional_id", "=", tenant.professionalId)
    .where("id", "=", tenant.sessionId)
    .execute();
}

export async function revokeSession(tenant: Tenant, sessionId: string): Promise<void> {
  await tenant.db
    .deleteFrom("sessions")
    .where("professional_id", "=", tenant.professionalId)
    .where("id", "=", sessionId)
    .returning("id")
    .executeTakeFirstOrThrow(() => createNotFoundError("session"));
}

export async function revokeSessions(
  db: Db,
  professionalId: string,
  keptSessionId: string | null = null,
): Promise<void> {
  await db
    .deleteFrom("sessions")
    .where("professional_id", "=", professionalId)
    .where("id", "is distinct from", keptSessionId)
    .execute();
}

/** Ends the sessions, and the attempts that were started with the previous credentials. */
export async function endSignIns(
  db: Db,
  professionalId: string,
  keptIds: { sessionId?: string | null; challengeId?: string } = {},
): Promise<void> {
  await revokeSessions(db, professionalId, keptIds.sessionId);
  await deleteChallenges(db, professionalId, keptIds.challengeId);
}
