import { sql } from "kysely";
import { jsonBuildObject } from "kysely/helpers/postgres";
import type { Tenant } from "../db/tenantScope";
import { splitIntoBatches } from "./batches";
import type { Identity, Person } from "./personIndex";

const PAGE_SIZE = 1000;

/** The birth dates and tax ID keys of a file's valid rows. */
export type SheetKeys = { birthDates: Set<string>; taxIdKeys: Set<string> };

export type StoredPerson = { person: Person; identities: Identity[] };

/** The names and birth dates that both records had before each merge, by the kept patient's id. */
async function listMergedIdentities(tenant: Tenant): Promise<Map<string, Identity[]>> {
  const rows = await tenant.db
    .selectFrom("patient_merges")
    .select(({ ref }) => [
      "patient_id as patientId",
      jsonBuildObject({ foldedName: ref("kept_folded_name"), birthDate: ref("kept_birth_date") })
        .$castTo<Identity>()
        .as("kept"),
      jsonBuildObject({
        foldedName: ref("duplicate_folded_name"),
        birthDate: ref("duplicate_birth_date"),
      })
        .$castTo<Identity>()
        .as("duplicate"),
    ])
    .where("professional_id", "=", tenant.professionalId)
    .where("undone_at", "is", null)
    .execute();
  const identitiesById = new Map<string, Identity[]>();
  for (const { patientId, kept, duplicate } of rows) {
    identitiesById.set(patientId, [...(identitiesById.get(patientId) ?? []), kept, duplicate]);
  }
  return identitiesById;
}

function listPersonPage(
  tenant: Tenant,
  afterId: string | undefined,
): Promise<(Omit<Person, "firstRowNumber"> & Identity)[]> {
  const select = tenant.db
    .selectFrom("patients")
    .select([
      "id",
      sql<string>`coalesce(social_name, name)`.as("displayName"),
      "folded_name as foldedName",
      "birth_date as birthDate",
      "tax_id_key as taxIdKey",
      "archived",
    ])
    .where("professional_id", "=", tenant.professionalId)
    .orderBy("id")
    .limit(PAGE_SIZE);
  return (afterId ? select.where("id", ">", afterId) : select).execute();
}

/** The stored patients, archived or not, who share a birth date or a tax ID with the file. */
export async function listStoredPersons(
  tenant: Tenant,
  { birthDates, taxIdKeys }: SheetKeys,
): Promise<StoredPerson[]> {
  const mergedIdentities = await listMergedIdentities(tenant);

  const storedPersons: StoredPerson[] = [];
  let page = await listPersonPage(tenant, undefined);
  while (page.length > 0) {
    for (const { foldedName, ...fields } of page) {
      const { id, birthDate, taxIdKey } = fields;
      const identities = [{ foldedName, birthDate }, ...(mergedIdentities.get(id) ?? [])];
      const sharesBirthDate = identities.some((identity) => birthDates.has(identity.birthDate));
      if (sharesBirthDate || (taxIdKey && taxIdKeys.has(taxIdKey))) {
        storedPersons.push({ person: { firstRowNumber: null, ...fields }, identities });
      }
    }
    page = await listPersonPage(tenant, page.at(-1)?.id);
  }
  return storedPersons;
}

/** By patient id. `isLocking` locks the patients as `lockPatient` does. */
export async function getStoredAllergies(
  tenant: Tenant,
  ids: string[],
  { isLocking }: { isLocking: boolean },
): Promise<Map<string, string[]>> {
  const allergiesById = new Map<string, string[]>();
  for (const batch of splitIntoBatches(ids.toSorted())) {
    const select = tenant.db
      .selectFrom("patients")
      .select(["id", "allergies"])
      .where("professional_id", "=", tenant.professionalId)
      .where(sql<boolean>`id = any(${batch})`)
      .orderBy("id");
    const rows = await (isLocking ? select.forNoKeyUpdate() : select).execute();
    for (const { id, allergies } of rows) allergiesById.set(id, allergies);
  }
  return allergiesById;
}
