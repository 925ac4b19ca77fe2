export const renewalsScript = `
-- Derived from a patient's medicine history: the renewals that are planned and not dismissed.
CREATE TABLE patient_renewals (
  professional_id uuid NOT NULL,
  patient_id uuid NOT NULL,
  id uuid NOT NULL,
  notice_date date NOT NULL,
  due_date date NOT NULL,
  renewals jsonb NOT NULL,
  PRIMARY KEY (professional_id, patient_id),
  FOREIGN KEY (professional_id, patient_id) REFERENCES patients ON DELETE CASCADE
);
CREATE INDEX patient_renewals_by_id ON patient_renewals (professional_id, id);
CREATE INDEX patient_renewals_by_due_date
  ON patient_renewals (professional_id, due_date, patient_id) INCLUDE (notice_date);
CALL isolate_tenant_table('patient_renewals');

CREATE TABLE renewal_dismissals (
  professional_id uuid NOT NULL,
  course_origin_id uuid NOT NULL,
  patient_id uuid NOT NULL,
  row_id uuid NOT NULL,
  due_date date NOT NULL,
  PRIMARY KEY (professional_id, course_origin_id),
  FOREIGN KEY (professional_id, patient_id) REFERENCES patients ON DELETE CASCADE
);
CREATE INDEX renewal_dismissals_by_patient ON renewal_dismissals (professional_id, patient_id);
CALL isolate_tenant_table('renewal_dismissals');

-- Deriving renewals takes the replay, which is not SQL. The server empties this table as it starts.
CREATE TABLE stale_patients (
  professional_id uuid NOT NULL,
  patient_id uuid NOT NULL,
  PRIMARY KEY (professional_id, patient_id),
  FOREIGN KEY (professional_id, patient_id) REFERENCES patients ON DELETE CASCADE
);
CALL isolate_tenant_table('stale_patients');

INSERT INTO stale_patients (professional_id, patient_id)
SELECT professional_id, patient_id
FROM documents JOIN professionals ON professionals.id = documents.professional_id
WHERE type = 'prescription' AND status IN ('issued', 'sent', 'viewed') AND purged_at IS NULL
  AND body -> 'prescriptionItems' @> '[{"continuousUse": true}]'
UNION
SELECT professional_id, patient_id FROM medicine_actions WHERE type = 'continue';
`;
