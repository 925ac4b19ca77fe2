import { sql } from "kysely";
import { createConflictError } from "../common/errors";
import { acquireAdvisoryLock } from "../db/advisoryLock";
import type { Tenant } from "../db/tenantScope";

const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Held until the transaction ends, so that parallel uploads cannot pass the allowance together. */
export async function lockAccountAttachments({ db, professionalId }: Tenant): Promise<void> {
  const lockName = `attachments:${professionalId}`;
  await acquireAdvisoryLock(db, lockName);
}

/** Throws a 409 unless `addedByteCount` fits beside the account's stored attachments. */
export async function assertWithinAllowance(
  { db, professionalId }: Tenant,
  addedByteCount: number,
  allowanceMegabytes: number,
): Promise<void> {
  const { usedByteCount } = await db
    .selectFrom("attachments")
    .select(sql<number>`coalesce(sum(byte_count), 0)::float8`.as("usedByteCount"))
    .where("professional_id", "=", professionalId)
    .executeTakeFirstOrThrow();
  if (usedByteCount + addedByteCount <= allowanceMegabytes * BYTES_PER_MEGABYTE) return;

  throw createConflictError("limit_reached", {
    en: `This file does not fit in the account's ${allowanceMegabytes.toLocaleString("en")} MB for files. Ask whoever runs your Rubrica server for more space.`,
    "pt-BR": `Este arquivo não cabe no limite de ${allowanceMegabytes.toLocaleString("pt-BR")} MB de arquivos da conta. Peça mais espaço a quem administra seu servidor do Rubrica.`,
  });
}
