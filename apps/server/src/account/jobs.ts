import { subDays } from "date-fns/subDays";
import type { ServerContext } from "../context";
import type { JobDefinition } from "../jobs/jobDefinition";
import { deleteDocumentsPastRetention, purgeDueAccounts } from "./purge";

export async function deleteExpiredSignIns({ ownerDb, clock }: ServerContext): Promise<void> {
  await ownerDb.deleteFrom("sessions").where("expires_at", "<", clock.now()).execute();
  await ownerDb
    .deleteFrom("challenges")
    .where("created_at", "<", subDays(clock.now(), 1))
    .execute();
}

export const accountJobs: JobDefinition[] = [
  { name: "delete_expired_sign_ins", schedule: "25 * * * *", run: deleteExpiredSignIns },
  { name: "purge_due_accounts", schedule: "35 * * * *", run: purgeDueAccounts },
  {
    name: "delete_documents_past_retention",
    schedule: "45 5 * * *",
    run: deleteDocumentsPastRetention,
  },
];
