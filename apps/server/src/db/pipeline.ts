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

/** Statements sent in one tick share one socket write. A statement with `values` is prepared. */
export function sendStatement<Row extends pg.QueryResultRow>(
  client: pg.PoolClient,
  text: string,
  values?: unknown[],
): Promise<pg.QueryResult<Row>> {
  const { stream } = client.connection;
  stream.cork();
  process.nextTick(() => stream.uncork());
  if (!values) return client.query<Row>(text);
  return client.query<Row>({ name: getStatementName(text), text, values });
}
