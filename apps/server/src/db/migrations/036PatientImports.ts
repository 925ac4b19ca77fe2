export const patientImportsScript = `
-- patient_ids has no foreign key: it still names a patient who was deleted or merged away.
CREATE TABLE patient_imports (
  professional_id uuid NOT NULL REFERENCES professionals,
  id uuid NOT NULL,
  request_hash bytea NOT NULL,
  patient_ids uuid[] NOT NULL,
  condition_counts smallint[] NOT NULL,
  created_at timestamptz(3) NOT NULL,
  undone_at timestamptz(3),
  removed_patient_ids uuid[],
  kept_count integer,
  PRIMARY KEY (professional_id, id),
  CHECK (cardinality(patient_ids) = cardinality(condition_counts))
);
CALL isolate_tenant_table('patient_imports');
`;
