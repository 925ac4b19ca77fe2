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
`;
