import { localizeAlertReport } from "@rubrica/clinical/alerts";
import { createLocalized, type Localized } from "@rubrica/clinical/common";
import type { Condition } from "@rubrica/clinical/conditions";
import {
  combineHistories,
  listCombinationChanges,
  type MedicineHistory,
  type MedicineList,
} from "@rubrica/clinical/medicines";
import {
  combinePatientFields,
  listConditionsToMakePrivate,
  listMergeAllergyFlags,
  type MergedPair,
  type MergePreview,
} from "@rubrica/clinical/patientMerge";
import type { Patient } from "@rubrica/clinical/patients";
import { createConditionQuota, createOutsideMedicineQuota } from "../capacity/quotas";
import { createConflictError } from "../common/errors";
import { hashToken } from "../common/tokens";
import { listConditions } from "../conditions/queries";
import type { Tenant } from "../db/tenantScope";
import { listStoredEntries } from "../measurements/queries";
import { assertWithinValueLimits } from "../measurements/valueLimits";
import { replayMedicineHistory } from "../medicines/patientMedicines";
import { loadMedicineHistory } from "../medicines/queries";
import { checkMergeInteractions } from "./interactions";
import { assertWithinAllergyLimit, MERGE_MESSAGES } from "./refusals";

type PatientRecord = {
  allergies: string[];
  conditions: Condition[];
  history: MedicineHistory;
  list: MedicineList;
};

/** What merging two records changes, besides their fields. */
export type Comparison = {
  patients: MergedPair<Patient>;
  records: MergedPair<PatientRecord>;
  medicines: Localized<Pick<MergePreview, "medicineChanges" | "allergyFlags" | "interactions">>;
  conditionsToMakePrivate: Condition[];
  fingerprint: string;
};

async function loadRecord(tenant: Tenant, { id, allergies }: Patient): Promise<PatientRecord> {
  const [conditions, history] = await Promise.all([
    listConditions(tenant, id),
    loadMedicineHistory(tenant, id),
  ]);
  return { allergies, conditions, history, list: await replayMedicineHistory(tenant, history) };
}

export async function compareRecords(
  tenant: Tenant,
  patients: MergedPair<Patient>,
): Promise<Comparison> {
  const kept = await loadRecord(tenant, patients.kept);
  const duplicate = await loadRecord(tenant, patients.duplicate);
  const combinedHistory = combineHistories(kept.history, duplicate.history);
  const combined = await replayMedicineHistory(tenant, combinedHistory);

  const lists = { own: kept.list, joining: duplicate.list, combined };
  const interactions = await checkMergeInteractions(tenant.db, { kept: kept.list, combined });
  const medicines = createLocalized((language) => ({
    medicineChanges: listCombinationChanges(lists, language),
    allergyFlags: listMergeAllergyFlags({ kept, duplicate }, combined, language),
    interactions: localizeAlertReport(interactions, language),
  }));
  const conditionsToMakePrivate = listConditionsToMakePrivate({
    kept: kept.conditions,
    duplicate: duplicate.conditions,
  });
  const reviewedContent = JSON.stringify([patients, medicines, conditionsToMakePrivate]);
  return {
    patients,
    records: { kept, duplicate },
    medicines,
    conditionsToMakePrivate,
    fingerprint: hashToken(reviewedContent).toString("hex"),
  };
}

/** A merge must not end medicines and messages, or resume them, as a side effect. */
function assertSameDeath({ kept, duplicate }: MergedPair<Patient>): void {
  if (kept.deathDate === duplicate.deathDate) return;
  const { deathDatesDiffer, oneIsDeceased } = MERGE_MESSAGES;
  const message = kept.deathDate && duplicate.deathDate ? deathDatesDiffer : oneIsDeceased;
  throw createConflictError("death_differs", message);
}

/** Throws a 409 when one record cannot hold both. */
export async function assertMergeable(
  tenant: Tenant,
  { patients, records }: Comparison,
): Promise<void> {
  const { kept, duplicate } = records;
  const patientId = patients.kept.id;
  assertSameDeath(patients);
  assertWithinAllergyLimit(combinePatientFields(patients, {}).allergies);

  const outsideMedicines = [...kept.history.records, ...duplicate.history.records].filter(
    ({ source }) => source === "outside",
  );
  const counts = [
    [createConditionQuota(patientId), kept.conditions.length + duplicate.conditions.length],
    [createOutsideMedicineQuota(patientId), outsideMedicines.length],
  ] as const;
  for (const [quota, count] of counts) {
    if (count > quota.maxCount) throw createConflictError("limit_reached", quota.message);
  }

  const entryLists = await Promise.all([
    listStoredEntries(tenant, patientId),
    listStoredEntries(tenant, patients.duplicate.id),
  ]);
  assertWithinValueLimits(entryLists.flat());
}
