export const conditionsScript = `
CREATE TABLE conditions (
  professional_id uuid NOT NULL,
  id uuid NOT NULL,
  patient_id uuid NOT NULL,
  revision integer NOT NULL DEFAULT 1,
  name text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('condition', 'procedure')),
  icd_code text,
  -- Text, because a date column would turn a year into 1 January.
  since text CHECK (since ~ '^[0-9]{4}(-[0-9]{2}){0,2}$'),
  status text NOT NULL CHECK (status IN ('active', 'resolved')),
  is_private boolean NOT NULL,
  recorded_date date NOT NULL,
  created_at timestamptz(3) NOT NULL,
  removed_at timestamptz(3),
  PRIMARY KEY (professional_id, id),
  FOREIGN KEY (professional_id, patient_id) REFERENCES patients ON DELETE CASCADE
);
CREATE INDEX conditions_by_patient ON conditions (professional_id, patient_id, created_at, id);
CALL isolate_tenant_table('conditions');
`;
