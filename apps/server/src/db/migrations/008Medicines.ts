export const medicinesScript = `
CREATE TABLE outside_medicines (
  professional_id uuid NOT NULL,
  id uuid NOT NULL,
  patient_id uuid NOT NULL,
  item jsonb NOT NULL,
  prescriber text,
  start_date date NOT NULL,
  created_at timestamptz(3) NOT NULL,
  removed_at timestamptz(3),
  PRIMARY KEY (professional_id, id),
  FOREIGN KEY (professional_id, patient_id) REFERENCES patients ON DELETE CASCADE
);
CREATE INDEX outside_medicines_by_patient ON outside_medicines (professional_id, patient_id);
CALL isolate_tenant_table('outside_medicines');

CREATE TABLE medicine_actions (
  professional_id uuid NOT NULL,
  id uuid NOT NULL,
  patient_id uuid NOT NULL,
  -- The id of a prescription item or of an outside medicine.
  course_id uuid NOT NULL,
  type text NOT NULL CHECK (type IN ('stop', 'finish', 'continue')),
  scope text NOT NULL CHECK (scope IN ('medicine', 'course')),
  calendar_date date NOT NULL,
  reason text CHECK ((reason IS NOT NULL) = (type = 'stop')),
  note text,
  created_at timestamptz(3) NOT NULL,
  undone_at timestamptz(3),
  PRIMARY KEY (professional_id, id),
  FOREIGN KEY (professional_id, patient_id) REFERENCES patients ON DELETE CASCADE
);
CREATE INDEX medicine_actions_by_patient ON medicine_actions (professional_id, patient_id);
CALL isolate_tenant_table('medicine_actions');
`;
