import {
  prepareDrugCheck,
  runDrugCheck,
  type DrugCheckInput,
  type LocalizedAlertReport,
} from "@rubrica/clinical/alerts";
import type { PrescriptionItem } from "@rubrica/clinical/documents";
import { listStoppedDrugs, type MedicineSummary } from "@rubrica/clinical/medicines";
import type { Patient } from "@rubrica/clinical/patients";
import { computeThenYield } from "../capacity/computeThenYield";
import type { Db } from "../db/database";
import type { Tenant } from "../db/tenantScope";
import { assertCheckSize } from "./checkSize";
import { listEarlierDrugs } from "./earlierDrugs";
import { listRulesWithin } from "./interactionRules";
import { addPeriods } from "./scheduledItems";
import { getCachedSynonyms } from "./synonyms";

type Prescription = {
  patient: Pick<Patient, "allergies">;
  /** Without the documents that are being corrected, whose items do not count as history. */
  medicines: MedicineSummary;
  items: PrescriptionItem[];
};

/** Reads only the database: a name that is neither listed nor cached is reported as unchecked. */
export async function checkDrugs(db: Db, input: DrugCheckInput): Promise<LocalizedAlertReport> {
  const { items, earlierDrugs = [], stoppedDrugs = [] } = input;
  const drugNames = [...items, ...earlierDrugs, ...stoppedDrugs].map((drug) => drug.drugName);
  const check = prepareDrugCheck(input, await getCachedSynonyms(db, drugNames));
  assertCheckSize(check.drugs, [...check.earlierDrugs, ...check.stops.map(({ drug }) => drug)]);
  const rules = await listRulesWithin(db, check.subjectIds, check.itemSubjectIds);
  return computeThenYield(() => runDrugCheck(check, rules));
}

/** Checks `items` against each other, the patient's allergies and the patient's medicines. */
export async function checkPrescription(
  tenant: Tenant,
  { patient, medicines, items }: Prescription,
): Promise<LocalizedAlertReport> {
  if (items.every((item) => item.drugName === "")) return { alerts: [], unchecked: [] };

  const scheduledItems = addPeriods(items, tenant.today);
  return checkDrugs(tenant.db, {
    items: scheduledItems,
    allergyTags: patient.allergies,
    earlierDrugs: listEarlierDrugs(medicines, scheduledItems),
    stoppedDrugs: listStoppedDrugs(medicines),
  });
}
