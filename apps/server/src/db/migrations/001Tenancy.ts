export const tenancyScript = `
GRANT USAGE ON SCHEMA public TO rubrica_tenant;

CREATE PROCEDURE isolate_tenant_table(table_name text, tenant_column text DEFAULT 'professional_id')
LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format('ALTER TABLE %I ENABLE ROW LEVEL SECURITY', table_name);
  EXECUTE format(
    $policy$CREATE POLICY tenant_isolation ON %I
      USING (%I = nullif(current_setting('rubrica.professional_id', true), '')::uuid)$policy$,
    table_name, tenant_column);
  EXECUTE format('GRANT SELECT, INSERT, UPDATE, DELETE ON %I TO rubrica_tenant', table_name);
END $$;

-- The tenant role has no access to the job tables, so it enqueues with the owner's privileges.
CREATE FUNCTION enqueue_job(task_name text, payload json, job_key text) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = pg_catalog, pg_temp AS $$
BEGIN
  PERFORM graphile_worker.add_job(task_name, payload, job_key => job_key);
END $$;
REVOKE EXECUTE ON FUNCTION enqueue_job FROM PUBLIC;
GRANT EXECUTE ON FUNCTION enqueue_job TO rubrica_tenant;

CREATE TABLE idempotency_keys (
  professional_id uuid NOT NULL,
  request_hash bytea NOT NULL,
  response text,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (professional_id, request_hash)
);
CALL isolate_tenant_table('idempotency_keys');

-- The layout that rate-limiter-flexible requires.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
`;
