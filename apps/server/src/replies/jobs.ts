import { DISMISSED_REPLY_RETENTION_DAYS } from "@rubrica/clinical/replies";
import { subDays } from "date-fns/subDays";
import { sql } from "kysely";
import type { ServerContext } from "../context";
import type { JobDefinition } from "../jobs/jobDefinition";

/** One statement, so that a reply which is accepted meanwhile keeps its files. */
export async function deleteDismissedReplies({ ownerDb, clock }: ServerContext): Promise<void> {
  const cutoff = subDays(clock.now(), DISMISSED_REPLY_RETENTION_DAYS);
  await sql`
    WITH deleted AS (DELETE FROM replies WHERE dismissed_at < ${cutoff} RETURNING professional_id, id)
    DELETE FROM files USING deleted, reply_files
    WHERE (reply_files.professional_id, reply_id) = (deleted.professional_id, deleted.id)
      AND files.professional_id = deleted.professional_id AND files.id IN (file_id, thumbnail_id)
  `.execute(ownerDb);
}

export const deleteDismissedRepliesJob: JobDefinition = {
  name: "delete_dismissed_replies",
  schedule: "55 5 * * *",
  run: deleteDismissedReplies,
};
