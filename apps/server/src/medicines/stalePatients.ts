import { sql } from "kysely";
import type { ServerContext } from "../context";
import type { Db } from "../db/database";
import type { RenewalTables } from "../db/tables/renewals";
import { runAsProfessional } from "../db/tenantScope";
import { describeErrorForLog } from "../http/logging";
import { lockPatient } from "../patients/queries";
import { refreshRenewals } from "./renewals";

type StalePatient = RenewalTables["stale_patients"];
type RefreshContext = Pick<ServerContext, "pool" | "clock" | "ownerDb"> & {
  logger: Pick<ServerContext["logger"], "info" | "error">;
};

/** Each patient of a batch takes one connection of the pool. */
const BATCH_SIZE = 8;

function listStalePatients(ownerDb: Db, after?: StalePatient): Promise<StalePatient[]> {
  let query = ownerDb
    .selectFrom("stale_patients")
    .selectAll()
    .orderBy("professional_id")
    .orderBy("patient_id")
    .limit(BATCH_SIZE);
  if (after) {
    query = query.where(
      sql<boolean>`(professional_id, patient_id) > (${after.professional_id}, ${after.patient_id})`,
    );
  }
  return query.execute();
}

async function refreshStalePatient(context: RefreshContext, key: StalePatient): Promise<void> {
  try {
    await runAsProfessional(context, key.professional_id, async (tenant) => {
      await lockPatient(tenant, key.patient_id);
      const { numDeletedRows } = await tenant.db
        .deleteFrom("stale_patients")
        .where((expression) => expression.and(key))
        .executeTakeFirst();
      // Another server that is starting may have refreshed the patient.
      if (numDeletedRows === 0n) return;
      // The patient's list is stored by its first read, so that the start does not wait for it.
      await refreshRenewals(tenant, key.patient_id);
    });
  } catch (error) {
    // One damaged history must not keep the server from starting. The next start tries it again.
    context.logger.error(
      { error: describeErrorForLog(error), patientId: key.patient_id },
      "Cannot refresh the derived rows of a patient",
    );
  }
}

/** One transaction for each patient, so that an interrupted start resumes with the remaining ones. */
export async function refreshStalePatients(context: RefreshContext): Promise<void> {
  let batch = await listStalePatients(context.ownerDb);
  if (batch.length > 0) context.logger.info("Refreshing the derived rows of stale patients");
  while (batch.length > 0) {
    await Promise.all(batch.map((key) => refreshStalePatient(context, key)));
    batch = await listStalePatients(context.ownerDb, batch.at(-1));
  }
}
