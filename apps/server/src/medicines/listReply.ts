import { listAllergyFlags, type MedicineList } from "@rubrica/clinical/medicines";
import type { Patient } from "@rubrica/clinical/patients";
import type { Tenant } from "../db/tenantScope";
import { getLimitedList } from "./storedLists";

type FlaggedPatient = Pick<Patient, "id" | "allergies">;

/** Occurs once in each row, and in no typed text, whose quotes are escaped. */
const EMPTY_FLAGS_JSON = '"allergyAlerts":[]';

/**
 * The API's list as JSON. Parsing and serializing it again would triple the time of a long one.
 * Allergy flags are not stored, since they depend on the allergies and on the reader's language.
 */
export async function getListReplyJson(tenant: Tenant, patient: FlaggedPatient): Promise<string> {
  const { json, leadingDrugs } = await getLimitedList(tenant, patient.id);
  const flagsByRow = leadingDrugs.map((drug) =>
    listAllergyFlags(drug, patient.allergies, tenant.language),
  );
  if (flagsByRow.every((flags) => flags.length === 0)) return json;
  return json.replaceAll(
    EMPTY_FLAGS_JSON,
    () => `"allergyAlerts":${JSON.stringify(flagsByRow.shift())}`,
  );
}

export async function getListReply(tenant: Tenant, patient: FlaggedPatient): Promise<MedicineList> {
  return JSON.parse(await getListReplyJson(tenant, patient)) as MedicineList;
}
