import { expect, test } from "vitest";
import { runAsProfessional } from "../../apps/server/src/db/tenantScope";
import { mergePatients } from "../../apps/server/src/patientMerge/mergePatients";
import { listMerges } from "../../apps/server/src/patientMerge/queries";
import { undoMerge } from "../../apps/server/src/patientMerge/undoMerge";
import { setUpUpgradedServer } from "../support/firstRelease";
import { readPatientRows } from "../support/patientMerges";

const server = setUpUpgradedServer("sampleClinic");

test("the first release's records can be merged, and come back whole", async () => {
  const { pool } = server.context;
  const { rows } = await pool.query<{ id: string; patient_ids: string[] }>(`
    SELECT professional_id AS id, array_agg(DISTINCT patient_id) AS patient_ids
    FROM documents WHERE issued_at IS NOT NULL GROUP BY 1 ORDER BY count(*) DESC LIMIT 1`);
  const { id: professionalId, patient_ids: patientIds } = rows[0]!;
  const [id, duplicateId] = patientIds as [string, string];
  const rowsBefore = await readPatientRows(pool, duplicateId);

  await runAsProfessional(server.context, professionalId, (tenant) => {
    const request = { duplicateId, choices: {}, isSamePersonConfirmed: true };
    return mergePatients(tenant, id, request);
  });
  const rowsWhileMerged = await readPatientRows(pool, duplicateId);
  await runAsProfessional(server.context, professionalId, async (tenant) => {
    const mergeId = (await listMerges(tenant, id)).items[0]!.id;
    await undoMerge(tenant, { id, mergeId });
  });

  expect(Object.values(rowsWhileMerged).flat()).toEqual([]);
  // The first release had no cache of latest values, and no stored medicine list.
  const rowsAfter = await readPatientRows(pool, duplicateId);
  expect({ ...rowsAfter, latest_values: [], medicine_lists: [] }).toEqual(rowsBefore);
});
