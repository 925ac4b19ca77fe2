import type { Language } from "@rubrica/clinical/common";
import {
  getDrugList,
  listLookupNames,
  resolveIngredients,
  type DrugFacts,
  type DrugFactsReport,
} from "@rubrica/clinical/drugs";
import { subDays } from "date-fns/subDays";
import { sql } from "kysely";
import type { ServerContext } from "../context";
import type { Tenant } from "../db/tenantScope";
import { throttleLookup } from "./throttleLookup";

const CACHE_LIFETIME_DAYS = 30;
const MAX_COMPOUND_COUNT = 5;

type CachedCompound = { name: string; facts: DrugFacts | null; isFresh: boolean };

/** One entry for each ingredient or unlisted name in `drugName`, whether cached or not. */
export async function listCachedCompounds(
  tenant: Tenant,
  drugName: string,
): Promise<CachedCompound[]> {
  const ingredientIds = resolveIngredients(drugName).map((ingredient) => ingredient.id);
  const names = [...new Set([...ingredientIds, ...listLookupNames(drugName)])];
  const rows = await tenant.db
    .selectFrom("drug_info_cache")
    .selectAll()
    .where(sql<boolean>`name = any(${names})`)
    .execute();

  return names.slice(0, MAX_COMPOUND_COUNT).map((name) => {
    const row = rows.find((candidate) => candidate.name === name);
    if (!row) return { name, facts: null, isFresh: false };
    return {
      name,
      facts: { cid: row.cid, formula: row.formula, weight: row.weight, iupacName: row.iupac_name },
      isFresh: row.fetched_at > subDays(tenant.now, CACHE_LIFETIME_DAYS),
    };
  });
}

async function fetchAndCacheFacts(context: ServerContext, name: string): Promise<DrugFacts | null> {
  const facts = await throttleLookup(context, (signal) =>
    context.drugFacts.fetchFacts(name, signal),
  );
  if (!facts) return null;

  const { cid, formula, weight, iupacName } = facts;
  const columns = { cid, formula, weight, iupac_name: iupacName, fetched_at: context.clock.now() };
  await context.ownerDb
    .insertInto("drug_info_cache")
    .values({ name, ...columns })
    .onConflict((conflict) => conflict.column("name").doUpdateSet(columns))
    .execute();
  return facts;
}

/** Fetches what is missing or stale, outside a tenant scope. A failure keeps the cached facts. */
export async function refreshCompounds(
  context: ServerContext,
  cachedCompounds: CachedCompound[],
  language: Language,
): Promise<DrugFactsReport> {
  const compounds = cachedCompounds.map(async ({ name, facts, isFresh }) => ({
    name: getDrugList().ingredientsById.get(name)?.inlineName[language] ?? name,
    facts: isFresh ? facts : ((await fetchAndCacheFacts(context, name)) ?? facts),
  }));
  return { compounds: await Promise.all(compounds) };
}
