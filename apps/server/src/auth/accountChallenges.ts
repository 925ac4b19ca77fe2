import { createNotFoundError } from "../common/errors";
import type { Db } from "../db/database";

/** Row-level security does not cover challenges, so another account's id is refused here. */
export async function assertOwnChallenge(
  ownerDb: Db,
  professionalId: string,
  challengeId: string,
): Promise<void> {
  await ownerDb
    .selectFrom("challenges")
    .select("id")
    .where("id", "=", challengeId)
    .where("professional_id", "=", professionalId)
    .executeTakeFirstOrThrow(() => createNotFoundError("attempt"));
}

export async function deleteChallenges(
  ownerDb: Db,
  professionalId: string,
  keptChallengeId: string | null = null,
): Promise<void> {
  await ownerDb
    .deleteFrom("challenges")
    .where("professional_id", "=", professionalId)
    .where("id", "is distinct from", keptChallengeId)
    .execute();
}
