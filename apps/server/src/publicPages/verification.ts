import type { CalendarDate, Language } from "@rubrica/clinical/common";
import type { DocumentType } from "@rubrica/clinical/documents";
import { createNotFoundError } from "../common/errors";
import type { Db } from "../db/database";

const NAME_PARTICLES = new Set(["da", "das", "de", "do", "dos", "e"]);

/** Everything that the holder of a code may learn. */
export type Verification = {
  code: string;
  language: Language;
  issuerName: string;
  registration: string;
  type: DocumentType;
  issuedDate: CalendarDate;
  cancelledDate: CalendarDate | null;
  isReplaced: boolean;
  patientInitials: string;
  issuedAt: Date;
  /** False for a document that was issued before addresses had keys. */
  hasKey: boolean;
};

function formatInitials(name: string): string {
  return name
    .split(" ")
    .filter((word) => !NAME_PARTICLES.has(word.toLowerCase()))
    .flatMap((word) => word.match(/\p{L}/u) ?? [])
    .map((letter) => `${letter.toUpperCase()}.`)
    .join(" ");
}

/** Ignores letter case, spaces and punctuation in a typed code or key. */
export function normalizeCode(typedCode: string): string {
  return typedCode
    .normalize("NFKC")
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, "");
}

/** The path of a printed address that was typed or pasted in place of a code. */
export function findPrintedPath(typedText: string): string | null {
  const match = /\/verify((?:\/[a-z\d]+){1,2})/i.exec(typedText.replace(/\s/g, ""));
  return match && `/verify${match[1]}`;
}

export async function findVerification(db: Db, typedCode: string): Promise<Verification | null> {
  const code = normalizeCode(typedCode);
  const row = await db
    .selectFrom("documents")
    .leftJoin("verification_keys", (join) =>
      join
        .onRef("verification_keys.professional_id", "=", "documents.professional_id")
        .onRef("verification_keys.document_id", "=", "documents.id"),
    )
    .select(["type", "printout", "calendar_date", "issued_at", "cancelled_date", "replaced_by_id"])
    .select("document_id as keyed_document_id")
    .where("verification_code", "=", code)
    .executeTakeFirst();
  if (!row?.printout || !row.issued_at) return null;

  const { language, issuer, patient } = row.printout;
  return {
    code,
    language,
    issuerName: issuer.name,
    registration: issuer.registration,
    type: row.type,
    issuedDate: row.calendar_date,
    cancelledDate: row.cancelled_date,
    isReplaced: row.replaced_by_id !== null,
    patientInitials: formatInitials(patient.name),
    issuedAt: row.issued_at,
    hasKey: row.keyed_document_id !== null,
  };
}

export async function getVerification(db: Db, code: string): Promise<Verification> {
  const verification = await findVerification(db, code);
  if (!verification) throw createNotFoundError("document");
  return verification;
}
