import { timingSafeEqual } from "node:crypto";
import type { CalendarDate, Language } from "@rubrica/clinical/common";
import type { DocumentKind } from "@rubrica/clinical/generalDocuments";
import { sql } from "kysely";
import { z } from "zod";
import { hashToken } from "../common/tokens";
import type { Db } from "../db/database";
import { normalizeCode } from "./verification";

export const addressSchema = z.object({ code: z.string(), key: z.string() });
export type Address = z.infer<typeof addressSchema>;

/** The document that a printed address names. It holds no patient detail and no content. */
export type KeyedDocument = {
  code: string;
  key: string;
  professionalId: string;
  documentId: string;
  kind: DocumentKind | null;
  language: Language;
  issuerName: string;
  /** True when the document prints "Reply online". */
  offersReply: boolean;
  issuedAt: Date;
  cancelledDate: CalendarDate | null;
  replacedById: string | null;
};

/** Null for an unknown code, a wrong key, and a document with no key. */
export async function findKeyedDocument(
  ownerDb: Db,
  typed: Address,
): Promise<KeyedDocument | null> {
  const code = normalizeCode(typed.code);
  const row = await ownerDb
    .selectFrom("documents")
    .innerJoin("verification_keys", "verification_keys.document_id", "documents.id")
    .whereRef("verification_keys.professional_id", "=", "documents.professional_id")
    .select([
      "key",
      "documents.professional_id as professionalId",
      "document_id as documentId",
      "kind",
      sql<Language>`printout ->> 'language'`.as("language"),
      sql<string>`printout -> 'issuer' ->> 'name'`.as("issuerName"),
      sql<boolean>`printout -> 'issuance' -> 'replyPrompt' IS NOT NULL`.as("offersReply"),
      "issued_at as issuedAt",
      "cancelled_date as cancelledDate",
      "replaced_by_id as replacedById",
    ])
    .$narrowType<{ issuedAt: Date }>()
    .where("verification_code", "=", code)
    .executeTakeFirst();
  if (!row) return null;

  // The hashes have the equal lengths that `timingSafeEqual` needs.
  const isCorrectKey = timingSafeEqual(hashToken(row.key), hashToken(normalizeCode(typed.key)));
  return isCorrectKey ? { ...row, code } : null;
}
