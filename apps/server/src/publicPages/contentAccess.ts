import type { Printout, PrintoutExcerpt } from "@rubrica/clinical/printouts";
import { subHours } from "date-fns/subHours";
import type { Tenant } from "../db/tenantScope";
import { getLinkCutoff } from "../delivery/links";
import type { KeyedDocument } from "./keyedDocument";
import { parseAnswer } from "./parseAnswer";

// A paper cannot be sent again as a link can, so this lock ends by itself.
const MAX_WRONG_ANSWER_COUNT = 5;
const LOCK_HOURS = 24;

/** Why the check page shows no content. */
export type ContentRefusal =
  | { type: "cancelled" | "expired" | "locked" }
  | { type: "malformed" | "wrong"; remainingCount: number };

export type SignedContent = { printout: Printout; excerpt: PrintoutExcerpt | null };

type BirthYearResult =
  { isAdmitted: true; content: SignedContent } | { isAdmitted: false; refusal: ContentRefusal };

export function isContentExpired(issuedAt: Date, now: Date): boolean {
  return issuedAt < getLinkCutoff(now);
}

async function storeWrongAnswerCount(
  { db, professionalId, now }: Tenant,
  documentId: string,
  wrongAnswerCount: number,
): Promise<void> {
  await db
    .updateTable("verification_keys")
    .set({
      wrong_answer_count: wrongAnswerCount,
      last_wrong_answer_at: wrongAnswerCount > 0 ? now : null,
    })
    .where("professional_id", "=", professionalId)
    .where("document_id", "=", documentId)
    .execute();
}

function refuseContent(refusal: ContentRefusal): BirthYearResult {
  return { isAdmitted: false, refusal };
}

/** A refusal is returned and not thrown, because the wrong-answer count must commit. */
export async function checkBirthYear(
  tenant: Tenant,
  { documentId, issuedAt }: KeyedDocument,
  typedAnswer: string,
): Promise<BirthYearResult> {
  if (isContentExpired(issuedAt, tenant.now)) return refuseContent({ type: "expired" });

  // The lock serialises the answers, so parallel guesses are all counted.
  const row = await tenant.db
    .selectFrom("verification_keys")
    .innerJoin("documents", "documents.id", "verification_keys.document_id")
    .whereRef("documents.professional_id", "=", "verification_keys.professional_id")
    .select(["birth_year", "excerpt", "wrong_answer_count", "last_wrong_answer_at"])
    .select(["status", "printout"])
    .$narrowType<{ printout: Printout }>()
    .where("verification_keys.professional_id", "=", tenant.professionalId)
    .where("document_id", "=", documentId)
    .forNoKeyUpdate("verification_keys")
    .executeTakeFirstOrThrow();
  if (row.status === "cancelled") return refuseContent({ type: "cancelled" });

  const hasRecentWrongAnswer =
    row.last_wrong_answer_at !== null &&
    row.last_wrong_answer_at > subHours(tenant.now, LOCK_HOURS);
  const wrongAnswerCount = hasRecentWrongAnswer ? row.wrong_answer_count : 0;
  const remainingCount = MAX_WRONG_ANSWER_COUNT - wrongAnswerCount;
  if (remainingCount === 0) return refuseContent({ type: "locked" });

  const answer = parseAnswer(typedAnswer);
  if (answer === null) return refuseContent({ type: "malformed", remainingCount });
  if (Number(answer) !== row.birth_year) {
    await storeWrongAnswerCount(tenant, documentId, wrongAnswerCount + 1);
    return refuseContent(
      remainingCount === 1
        ? { type: "locked" }
        : { type: "wrong", remainingCount: remainingCount - 1 },
    );
  }

  if (wrongAnswerCount > 0) await storeWrongAnswerCount(tenant, documentId, 0);
  return { isAdmitted: true, content: { printout: row.printout, excerpt: row.excerpt } };
}
