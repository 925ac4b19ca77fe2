import type { Localized } from "@rubrica/clinical/common";
import { sql } from "kysely";
import { ApiError } from "../common/errors";
import type { Tenant } from "../db/tenantScope";

const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Dismissed replies do not count, so dismissing junk reopens the form. */
const MAX_LETTER_REPLY_COUNT = 10;

// Unaccepted files are outside the account's allowance, so a stranger cannot use it up.
const MAX_LETTER_UNACCEPTED_BYTES = 60 * BYTES_PER_MEGABYTE;
const MAX_ACCOUNT_UNACCEPTED_BYTES = 600 * BYTES_PER_MEGABYTE;

const MESSAGES = {
  replyCount: {
    en: `This letter already has ${MAX_LETTER_REPLY_COUNT} replies, which is the limit. Contact the clinic, or give your reply to the patient on paper.`,
    "pt-BR": `Esta carta já tem ${MAX_LETTER_REPLY_COUNT} respostas, que é o limite. Fale com a clínica ou entregue sua resposta ao paciente em papel.`,
  },
  fileSpace: {
    en: "The clinic cannot receive more files for now. Send your reply without files, and give them to the patient.",
    "pt-BR":
      "A clínica não pode receber mais arquivos no momento. Envie sua resposta sem arquivos e entregue-os ao paciente.",
  },
} satisfies Record<string, Localized>;

function createLimitError(message: Localized): ApiError {
  return new ApiError(429, { code: "limit_reached", message });
}

export async function assertReplyFits(tenant: Tenant, documentId: string): Promise<void> {
  const { replyCount } = await tenant.db
    .selectFrom("replies")
    .select(sql<number>`count(*)::integer`.as("replyCount"))
    .where("professional_id", "=", tenant.professionalId)
    .where("document_id", "=", documentId)
    .where("status", "<>", "dismissed")
    .executeTakeFirstOrThrow();
  if (replyCount >= MAX_LETTER_REPLY_COUNT) throw createLimitError(MESSAGES.replyCount);
}

/** Call this after inserting a reply's files. Replies to other patients' letters can overshoot it. */
export async function assertUnacceptedFilesFit(tenant: Tenant, documentId: string): Promise<void> {
  const { letterBytes, accountBytes } = await tenant.db
    .selectFrom("reply_files")
    .innerJoin("replies", "replies.id", "reply_id")
    .select([
      sql<number>`coalesce(sum(byte_count), 0)::float8`.as("accountBytes"),
      sql<number>`coalesce(sum(byte_count) FILTER (WHERE document_id = ${documentId}), 0)::float8`.as(
        "letterBytes",
      ),
    ])
    .where("reply_files.professional_id", "=", tenant.professionalId)
    .where("replies.professional_id", "=", tenant.professionalId)
    .where("status", "<>", "accepted")
    .executeTakeFirstOrThrow();
  if (letterBytes > MAX_LETTER_UNACCEPTED_BYTES || accountBytes > MAX_ACCOUNT_UNACCEPTED_BYTES)
    throw createLimitError(MESSAGES.fileSpace);
}
