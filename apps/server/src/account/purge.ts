import { PURGE_DELAY_DAYS } from "@rubrica/clinical/accounts";
import { subDays } from "date-fns/subDays";
import { subYears } from "date-fns/subYears";
import { sql } from "kysely";
import type { ServerContext } from "../context";
import type { Db } from "../db/database";
import { updateProfessionalRow } from "./professionals";

/** Tables that hold nothing an issued document needs. */
const FULLY_PURGED_TABLES = [
  "sessions",
  "challenges",
  "idempotency_keys",
  "templates",
  "protocols",
  "history_events",
  "answer_requests",
  "conditions",
  "latest_values",
  "attachments",
  "replies",
  "send_problems",
  "medicine_actions",
  "outside_medicines",
  // First, so that a refresh in progress commits before its renewals are deleted.
  "stale_patients",
  "patient_renewals",
  "medicine_lists",
  "renewal_dismissals",
  "patient_imports",
  "patient_merges",
] as const;

/** Deletes the patients and files that no document refers to, and the account once it is empty. */
async function deleteUnreferencedRows(db: Db, professionalId: string): Promise<void> {
  const documents = db.selectFrom("documents").where("professional_id", "=", professionalId);
  await db
    .deleteFrom("patients")
    .where("professional_id", "=", professionalId)
    .where(({ not, exists }) =>
      not(exists(documents.select("id").where("patient_id", "=", sql.ref<string>("patients.id")))),
    )
    .execute();

  const fileId = sql.ref<string>("files.id");
  const pdfs = db.selectFrom("document_pdfs").where("professional_id", "=", professionalId);
  await db
    .deleteFrom("files")
    .where("professional_id", "=", professionalId)
    .where(({ and, not, exists }) =>
      and([
        not(exists(documents.select("id").where("logo_image_id", "=", fileId))),
        not(exists(documents.select("id").where("signature_image_id", "=", fileId))),
        not(exists(pdfs.select("file_id").where("file_id", "=", fileId))),
      ]),
    )
    .execute();

  await db
    .deleteFrom("professionals")
    .where("id", "=", professionalId)
    .where(({ not, exists }) => not(exists(documents.select("id"))))
    .execute();
}

/** Blanks the rows that issued documents refer to. The printouts hold all that was signed. */
async function anonymizeRetainedRows(db: Db, professionalId: string, now: Date): Promise<void> {
  await db
    .updateTable("patients")
    .set({
      // A patient's link still asks for the birth year or the phone's last four digits.
      birth_date: sql`make_date(extract(year FROM birth_date)::integer, 1, 1)`,
      phone: sql`right(phone, 4)`,
      name: "",
      social_name: null,
      folded_name: "",
      sex: "other",
      tax_id: null,
      tax_id_key: null,
      email: null,
      guardian_name: null,
      guardian_relationship: null,
      allergies: [],
      no_known_allergies: false,
      notes: null,
      death_date: null,
    })
    .where("professional_id", "=", professionalId)
    .execute();

  await db
    .updateTable("deliveries")
    .set({ destination: "", error: null })
    .where("professional_id", "=", professionalId)
    .execute();

  await updateProfessionalRow(
    { db, professionalId },
    {
      // The column is unique, and an id can never equal an e-mail address.
      email: professionalId,
      password_hash: "",
      pin_hash: null,
      name: "",
      council_number: "",
      council_state: "",
      specialty: null,
      phone: null,
      time_zone: "UTC",
      letterhead_name: null,
      letterhead_line: null,
      logo_image_id: null,
      signature_image_id: null,
      purged_at: now,
    },
  );
}

/** One transaction for each account, so that an interrupted job resumes with the remaining ones. */
async function runForEachAccount(
  ownerDb: Db,
  accounts: { id: string }[],
  work: (db: Db, professionalId: string) => Promise<void>,
): Promise<void> {
  for (const { id } of accounts) await ownerDb.transaction().execute((db) => work(db, id));
}

export async function purgeDueAccounts({ ownerDb, clock }: ServerContext): Promise<void> {
  const dueAccounts = await ownerDb
    .selectFrom("professionals")
    .select("id")
    .where("deletion_requested_at", "<=", subDays(clock.now(), PURGE_DELAY_DAYS))
    .where("purged_at", "is", null)
    .execute();

  await runForEachAccount(ownerDb, dueAccounts, async (db, professionalId) => {
    for (const table of FULLY_PURGED_TABLES) {
      await db.deleteFrom(table).where("professional_id", "=", professionalId).execute();
    }
    await db
      .deleteFrom("documents")
      .where("professional_id", "=", professionalId)
      .where("issued_at", "is", null)
      .execute();
    await anonymizeRetainedRows(db, professionalId, clock.now());
    await deleteUnreferencedRows(db, professionalId);
  });
}

/** For purged accounts only. The period runs from each patient's last document. */
export async function deleteDocumentsPastRetention({
  ownerDb,
  clock,
  settings,
}: ServerContext): Promise<void> {
  const retentionCutoff = subYears(clock.now(), settings.retentionYears);
  const purgedAccounts = await ownerDb
    .selectFrom("professionals")
    .select("id")
    .where("purged_at", "is not", null)
    .execute();

  await runForEachAccount(ownerDb, purgedAccounts, async (db, professionalId) => {
    const expiredPatientIds = db
      .selectFrom("documents")
      .select("patient_id")
      .where("professional_id", "=", professionalId)
      .groupBy("patient_id")
      .having(({ fn }) => fn.max("issued_at"), "<", retentionCutoff);
    await db
      .deleteFrom("documents")
      .where("professional_id", "=", professionalId)
      .where("patient_id", "in", expiredPatientIds)
      .execute();
    await deleteUnreferencedRows(db, professionalId);
  });
}
