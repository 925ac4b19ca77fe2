import { randomInt } from "node:crypto";
import { sql } from "kysely";
import pg from "pg";
import type { Db } from "../db/database";

// Omits 0, 1, I, L and O, which are misread on paper.
const CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";
const CODE_LENGTH = 8;
/** 84 bits. */
const KEY_LENGTH = 17;
const MAX_ATTEMPT_COUNT = 5;

function generateCharacters(length: number): string {
  return Array.from({ length }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join("");
}

export function generateVerificationKey(): string {
  return generateCharacters(KEY_LENGTH);
}

function isCodeCollision(error: unknown): boolean {
  return (
    error instanceof pg.DatabaseError && error.constraint === "documents_verification_code_key"
  );
}

/**
 * Calls `storeCode` with new codes until one is unique. Row-level security hides other tenants'
 * codes, so only the unique index can detect a collision.
 */
export async function storeUniqueCode<Result>(
  db: Db,
  storeCode: (code: string) => Promise<Result>,
): Promise<Result> {
  await sql`SAVEPOINT verification_code`.execute(db);
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await storeCode(generateCharacters(CODE_LENGTH));
    } catch (error) {
      if (!isCodeCollision(error) || attemptCount === MAX_ATTEMPT_COUNT) throw error;
      await sql`ROLLBACK TO SAVEPOINT verification_code`.execute(db);
    }
  }
}
