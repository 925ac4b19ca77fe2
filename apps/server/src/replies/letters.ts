import { isReplyKind, REPLY_FORM_OPEN_DAYS } from "@rubrica/clinical/replies";
import { addDays } from "date-fns/addDays";
import type { Selectable } from "kysely";
import type { Db } from "../db/database";
import type { DocumentTables } from "../db/tables/documents";

export type LetterKey = { professionalId: string; documentId: string };

export type OpenLetter = Pick<Selectable<DocumentTables["documents"]>, "id" | "body">;

/** The latest version of the document, or null unless its reply form is open. */
export async function findOpenLetter(
  db: Db,
  { professionalId, documentId }: LetterKey,
  now: Date,
): Promise<OpenLetter | null> {
  const row = await db
    .selectFrom("documents")
    .innerJoin("professionals", "professionals.id", "documents.professional_id")
    .select(["documents.id", "kind", "body", "status", "issued_at", "replaced_by_id"])
    .where("professional_id", "=", professionalId)
    .where("documents.id", "=", documentId)
    .where("deletion_requested_at", "is", null)
    .executeTakeFirst();
  if (!row?.issued_at) return null;
  if (row.replaced_by_id)
    return findOpenLetter(db, { professionalId, documentId: row.replaced_by_id }, now);

  const isExpired = now >= addDays(row.issued_at, REPLY_FORM_OPEN_DAYS);
  return isReplyKind(row.kind) && row.status !== "cancelled" && !isExpired ? row : null;
}
