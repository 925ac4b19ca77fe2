import { randomBytes, randomUUID } from "node:crypto";
import { MAX_PROSE_LENGTH } from "@rubrica/clinical/common";
import type pg from "pg";

/** The longest prose that a field accepts. It compresses poorly. */
export function generateLongText(): string {
  return randomBytes(MAX_PROSE_LENGTH).toString("base64url").slice(0, MAX_PROSE_LENGTH);
}

/**
 * Stores `copyCount` copies of one row under new ids, past any limit of the API.
 * `overrides` maps a column to the SQL expression that replaces its value.
 */
export async function copyRow(
  pool: pg.Pool,
  source: { table: string; id: string; copyCount: number },
  overrides: Record<string, string> = {},
): Promise<void> {
  const { rows } = await pool.query<{ name: string }>(
    `SELECT column_name AS name FROM information_schema.columns
     WHERE table_schema = 'public' AND table_name = $1 AND is_generated = 'NEVER'`,
    [source.table],
  );
  const expressions: Record<string, string> = { id: "gen_random_uuid()", ...overrides };
  const columns = rows.map(({ name }) => name);
  await pool.query(
    `INSERT INTO ${source.table} (${columns.join()})
     SELECT ${columns.map((name) => expressions[name] ?? name).join()}
     FROM ${source.table}, generate_series(1, $2) WHERE id = $1`,
    [source.id, source.copyCount],
  );
}

const NEW_ITEM_IDS_SQL = `jsonb_set(body, '{prescriptionItems}', (
  SELECT coalesce(jsonb_agg(item || jsonb_build_object('id', gen_random_uuid())), '[]')
  FROM jsonb_array_elements(body -> 'prescriptionItems') AS item WHERE generate_series > 0))`;

export function copyIssuedDocument(pool: pg.Pool, id: string, copyCount: number): Promise<void> {
  return copyRow(
    pool,
    { table: "documents", id, copyCount },
    { verification_code: "left(md5(gen_random_uuid()::text), 16)", body: NEW_ITEM_IDS_SQL },
  );
}

/** Each copy has `addendumCount` addenda of the longest text. */
export async function copyNoteWithAddenda(
  pool: pg.Pool,
  id: string,
  { copyCount, addendumCount }: { copyCount: number; addendumCount: number },
): Promise<void> {
  const amendments = Array.from({ length: addendumCount }, () => ({
    id: randomUUID(),
    kind: "addendum",
    text: generateLongText(),
    date: "2025-03-11",
  }));
  const overrides = { amendments: `'${JSON.stringify(amendments)}'` };
  // One copy a statement stays within the pool's statement timeout.
  for (let index = 0; index < copyCount; index += 1) {
    await copyRow(pool, { table: "history_events", id, copyCount: 1 }, overrides);
  }
}
