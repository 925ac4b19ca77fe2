import { listBundledRules, type InteractionRule } from "@rubrica/clinical/alerts";
import type { Localized } from "@rubrica/clinical/common";
import { sql } from "kysely";
import type { Db } from "../db/database";

const RULE_COLUMNS = [
  "ingredient_a as ingredientA",
  "ingredient_b as ingredientB",
  "severity",
  sql<Localized>`json_build_object('en', message, 'pt-BR', message_pt_br)`.as("message"),
] as const;

/** Replaces the table's rows with the bundled rules. Concurrent readers see the old or the new set. */
export async function loadBundledRules(ownerDb: Db): Promise<void> {
  const rulesJson = JSON.stringify(listBundledRules());
  await ownerDb.transaction().execute(async (db) => {
    // Blocks another server's load, and no reader.
    await sql`LOCK TABLE interaction_rules IN EXCLUSIVE MODE`.execute(db);
    await db.deleteFrom("interaction_rules").execute();
    await sql`
      INSERT INTO interaction_rules (ingredient_a, ingredient_b, severity, message, message_pt_br)
      SELECT "ingredientA", "ingredientB", severity, message ->> 'en', message ->> 'pt-BR'
      FROM json_to_recordset(${rulesJson})
        AS bundled("ingredientA" text, "ingredientB" text, severity text, message json)
    `.execute(db);
  });
}

/** Rules with both sides among `subjectIds`, and either among `itemSubjectIds`. */
export function listRulesWithin(
  db: Db,
  subjectIds: string[],
  itemSubjectIds: string[],
): Promise<InteractionRule[]> {
  return db
    .selectFrom("interaction_rules")
    .select(RULE_COLUMNS)
    .where(
      sql<boolean>`(ingredient_a = any(${itemSubjectIds}) OR ingredient_b = any(${itemSubjectIds}))`,
    )
    .where(sql<boolean>`ingredient_a IN (SELECT unnest(${subjectIds}::text[]))`)
    .where(sql<boolean>`ingredient_b IN (SELECT unnest(${subjectIds}::text[]))`)
    .execute();
}

/** Rules with either side among `subjectIds`. */
export function listRulesInvolving(db: Db, subjectIds: string[]): Promise<InteractionRule[]> {
  return db
    .selectFrom("interaction_rules")
    .select(RULE_COLUMNS)
    .where(sql<boolean>`ingredient_a = any(${subjectIds}) OR ingredient_b = any(${subjectIds})`)
    .orderBy("ingredient_a")
    .orderBy("ingredient_b")
    .execute();
}
