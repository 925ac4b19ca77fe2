import {
  combinePatientFields,
  getDefaultChoices,
  listDifferingFields,
  listIdentityConflicts,
  type MergedPair,
  type MergePreview,
} from "@rubrica/clinical/patientMerge";
import type { Tenant } from "../db/tenantScope";
import { assertMergeable, compareRecords } from "./comparison";
import { getPatientPair } from "./patientPair";
import { listRowIds } from "./patientRows";
import { findRefusal } from "./refusals";

async function countEntries(
  tenant: Tenant,
  patientId: string,
): Promise<MergePreview["counts"]["kept"]> {
  const { documents = [], history_events: events = [] } = await listRowIds(tenant, patientId);
  return { documentCount: documents.length, entryCount: events.length };
}

export async function previewMerge(tenant: Tenant, ids: MergedPair<string>): Promise<MergePreview> {
  const patients = await getPatientPair(tenant, ids);
  const comparison = await compareRecords(tenant, patients);
  const { allergies, noKnownAllergies } = combinePatientFields(patients, {});
  return {
    ...patients,
    counts: {
      kept: await countEntries(tenant, ids.kept),
      duplicate: await countEntries(tenant, ids.duplicate),
    },
    differingFields: listDifferingFields(patients),
    defaultChoices: getDefaultChoices(patients),
    identityConflicts: listIdentityConflicts(patients),
    allergies,
    noKnownAllergies,
    ...comparison.medicines[tenant.language],
    privateConditionNames: comparison.conditionsToMakePrivate.map(({ name }) => name),
    refusal: await findRefusal(tenant, () => assertMergeable(tenant, comparison)),
    fingerprint: comparison.fingerprint,
  };
}
