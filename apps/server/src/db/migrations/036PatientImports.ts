export const patientImportsScript = `
-- patient_ids has no foreign key: it still names a patient who was deleted or merged away.
CREATE TABLE patient_imports (
  professional_id uuid NOT NULL REFERENCES professionals,
  id uuid NOT NULL,
  request_hash bytea NOT NULL,
  patient_ids uuid[] NOT NULL,
  row_numbers integer[] NOT NULL,
  event_counts smallint[] NOT NULL,
  allergy_patient_count integer NOT NULL,
  created_at timestamptz(3) NOT NULL,
  undone_at timestamptz(3),
  removed_count integer NOT NULL DEFAULT 0,
  kept_count integer NOT NULL DEFAULT 0,
  PRIMARY KEY (professional_id, id)
);
CALL isolate_tenant_table('patient_imports');

-- Only a table's owner may analyze it. Once the tables are large, one import changes no plan.
CREATE FUNCTION analyze_imported_tables() RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = pg_catalog, pg_temp AS $$
BEGIN
  IF (SELECT reltuples < 100000 FROM pg_class WHERE oid = 'public.patients'::regclass) THEN
    ANALYZE (SKIP_LOCKED) public.patients (professional_id, id),
      public.conditions (professional_id, patient_id),
      public.history_events (professional_id, patient_id);
  END IF;
END $$;
REVOKE EXECUTE ON FUNCTION analyze_imported_tables FROM PUBLIC;
GRANT EXECUTE ON FUNCTION analyze_imported_tables TO rubrica_tenant;
`;
