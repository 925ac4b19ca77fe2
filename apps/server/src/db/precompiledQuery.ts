import { CompiledQuery, sql, type Compilable, type RawBuilder } from "kysely";
import { SCOPE_PROFESSIONAL_ID, type TenantReader } from "./tenantScope";

/** Returns the SQL parameter that stands for one of the query's named values. */
export type BindValue<Values> = <Name extends keyof Values>(name: Name) => RawBuilder<Values[Name]>;

class Placeholder<Values> {
  constructor(readonly name: keyof Values) {}
}

/**
 * For hot paths, where building a query costs about as much as running it. `build` runs once, so
 * every value that varies between calls must come from `bind`.
 */
export function precompileQuery<Values, Row>(
  build: (reader: TenantReader, bind: BindValue<Values>) => Compilable<Row>,
): (reader: TenantReader, values: Values) => Promise<Row[]> {
  let query: CompiledQuery<Row> | undefined;
  return async ({ db }, values) => {
    query ??= build({ db, professionalId: SCOPE_PROFESSIONAL_ID }, (name) =>
      sql.val(new Placeholder<Values>(name)).$castTo(),
    ).compile();
    const parameters = query.parameters.map((parameter) =>
      parameter instanceof Placeholder ? values[parameter.name as keyof Values] : parameter,
    );
    const { rows } = await db.executeQuery<Row>(CompiledQuery.raw(query.sql, parameters));
    return rows;
  };
}
