export const measurementsScript = `
CREATE INDEX measurements_by_patient
  ON history_events (professional_id, patient_id, calendar_date, created_at, id)
  WHERE type = 'measurement';

-- A cache, so that opening a patient reads one row. Any row can be deleted without loss.
CREATE TABLE latest_values (
  professional_id uuid NOT NULL,
  patient_id uuid NOT NULL,
  birth_date date NOT NULL,
  sex text NOT NULL,
  items jsonb NOT NULL,
  PRIMARY KEY (professional_id, patient_id),
  FOREIGN KEY (professional_id, patient_id) REFERENCES patients ON DELETE CASCADE
);
CALL isolate_tenant_table('latest_values');
`;
