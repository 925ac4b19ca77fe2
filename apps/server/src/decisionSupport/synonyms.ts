import {
  findIngredientBySynonyms,
  listLookupNames,
  type ExternalSynonyms,
} from "@rubrica/clinical/drugs";
import { sql } from "kysely";
import type { ServerContext } from "../context";
import type { Db } from "../db/database";
import { throttleLookup } from "./throttleLookup";

/** Further down, PubChem's lists name mixtures and related compounds. */
const MAX_SYNONYM_COUNT = 10;
const MAX_LOOKUPS_PER_REQUEST = 5;

export function listDistinctLookupNames(drugNames: string[]): string[] {
  return [...new Set(drugNames.flatMap(listLookupNames))];
}

async function listCacheRows(
  db: Db,
  lookupNames: string[],
): Promise<{ name: string; synonyms: string[] }[]> {
  if (lookupNames.length === 0) return [];
  return db
    .selectFrom("drug_synonym_cache")
    .select(["name", "synonyms"])
    .where(sql<boolean>`name = any(${lookupNames})`)
    .execute();
}

export async function getCachedSynonyms(db: Db, drugNames: string[]): Promise<ExternalSynonyms> {
  const ingredientIdsByName = new Map<string, string>();
  for (const { name, synonyms } of await listCacheRows(db, listDistinctLookupNames(drugNames))) {
    const ingredient = findIngredientBySynonyms(synonyms);
    if (ingredient) ingredientIdsByName.set(name, ingredient.id);
  }
  return ingredientIdsByName;
}

export async function listUncachedNames(db: Db, lookupNames: string[]): Promise<string[]> {
  const rows = await listCacheRows(db, lookupNames);
  return lookupNames.filter((name) => !rows.some((row) => row.name === name));
}

async function cacheSynonymsOfName(context: ServerContext, name: string): Promise<void> {
  const synonyms = await throttleLookup(context, (signal) =>
    context.drugFacts.fetchSynonyms(name, signal),
  );
  // A miss is not stored: text that PubChem does not know may not be a drug name at all.
  if (!synonyms) return;
  await context.ownerDb
    .insertInto("drug_synonym_cache")
    .values({
      name,
      synonyms: synonyms.slice(0, MAX_SYNONYM_COUNT),
      fetched_at: context.clock.now(),
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Waits on the network, so call it outside a tenant scope. */
export async function cacheSynonyms(context: ServerContext, lookupNames: string[]): Promise<void> {
  const names = lookupNames.slice(0, MAX_LOOKUPS_PER_REQUEST);
  await Promise.all(names.map((name) => cacheSynonymsOfName(context, name)));
}
