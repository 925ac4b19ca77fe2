import type pg from "pg";

/** Bounds the prepared statements that each connection holds. Further queries run unnamed. */
const MAX_PREPARED_STATEMENT_COUNT = 500;

const statementNames = new Map<string, string>();

function getStatementName(text: string): string | undefined {
  if (!statementNames.has(text) && statementNames.size < MAX_PREPARED_STATEMENT_COUNT) {
    statementNames.set(text, `statement_${statementNames.size}`);
  }
  return statementNames.get(text);
}

/** PostgreSQL parses `text` once for each connection, and can reuse its plan. */
export function runPreparedStatement<Row extends pg.QueryResultRow>(
  client: pg.Pool | pg.PoolClient,
  text: string,
  values: unknown[],
): Promise<pg.QueryResult<Row>> {
  return client.query<Row>({ name: getStatementName(text), text, values });
}
