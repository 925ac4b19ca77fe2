import type pg from "pg";

/** Row-level security does not apply to table owners, so each request switches to this role. */
export const TENANT_ROLE = "rubrica_tenant";

/** Roles are cluster-wide: another database may create or grant this one concurrently. */
export async function ensureTenantRole(client: pg.PoolClient): Promise<void> {
  await client.query(`
    DO $$ BEGIN
      IF to_regrole('${TENANT_ROLE}') IS NULL THEN
        BEGIN
          CREATE ROLE ${TENANT_ROLE} NOLOGIN;
        EXCEPTION WHEN duplicate_object OR unique_violation THEN NULL;
        END;
      END IF;
      BEGIN
        SET LOCAL ROLE ${TENANT_ROLE};
      EXCEPTION WHEN insufficient_privilege THEN
        BEGIN
          GRANT ${TENANT_ROLE} TO CURRENT_USER;
        EXCEPTION WHEN unique_violation THEN NULL;
        END;
      END;
    END $$
  `);
}
