const SCOPE_SQL = "(SELECT nullif(current_setting('rubrica.professional_id', true), '')::uuid)";

export const sessionLookupScript = `
-- Row-level security hides every session until the professional is known, so this runs with the
-- owner's privileges. It returns nothing to a caller who lacks the token's hash.
CREATE FUNCTION find_live_session(sought_hash bytea, lookup_time timestamptz)
RETURNS TABLE (session_id uuid, professional_id uuid, time_zone text, document_language text)
LANGUAGE plpgsql STABLE SECURITY DEFINER ROWS 1 SET search_path = pg_catalog, pg_temp AS $$
BEGIN
  RETURN QUERY
  SELECT sessions.id, professionals.id, professionals.time_zone, professionals.document_language
  FROM public.sessions JOIN public.professionals ON professionals.id = sessions.professional_id
  WHERE token_hash = sought_hash AND expires_at > lookup_time AND deletion_requested_at IS NULL;
END $$;
REVOKE EXECUTE ON FUNCTION find_live_session FROM PUBLIC;
GRANT EXECUTE ON FUNCTION find_live_session TO rubrica_tenant;

-- As a subquery, the setting is read once for a statement, and never by the planner. So a cached plan
-- suits the average professional, and not the one who happened to run it first.
CREATE OR REPLACE PROCEDURE isolate_tenant_table(table_name text, tenant_column text DEFAULT 'professional_id')
LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format('ALTER TABLE %I ENABLE ROW LEVEL SECURITY', table_name);
  EXECUTE format($policy$CREATE POLICY tenant_isolation ON %I USING (%I = ${SCOPE_SQL})$policy$,
    table_name, tenant_column);
  EXECUTE format('GRANT SELECT, INSERT, UPDATE, DELETE ON %I TO rubrica_tenant', table_name);
END $$;

DO $$
DECLARE
  table_name text;
BEGIN
  FOR table_name IN
    SELECT tablename FROM pg_policies WHERE schemaname = 'public' AND policyname = 'tenant_isolation'
  LOOP
    EXECUTE format($policy$ALTER POLICY tenant_isolation ON %I USING (%I = ${SCOPE_SQL})$policy$,
      table_name, CASE table_name WHEN 'professionals' THEN 'id' ELSE 'professional_id' END);
  END LOOP;
END $$;
`;
