import { randomUUID } from "node:crypto";
import { addDays } from "date-fns/addDays";
import type { Db } from "../db/database";
import { generateToken, hashToken } from "../http/tokens";

const SESSION_LIFETIME_DAYS = 30;

/** Returns the bearer token; only its hash is stored. */
export async function createSession(db: Db, professionalId: string, now: Date): Promise<string> {
  const token = generateToken();
  await db
    .insertInto("sessions")
    .values({
      professional_id: professionalId,
      id: randomUUID(),
      token_hash: hashToken(token),
      expires_at: addDays(now, SESSION_LIFETIME_DAYS),
    })
    .execute();
  return token;
}
