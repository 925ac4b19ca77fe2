export const answersScript = `
-- One row for each request that is issued and not cancelled, and whose answer is tracked.
CREATE TABLE answer_requests (
  professional_id uuid NOT NULL,
  document_id uuid NOT NULL,
  patient_id uuid NOT NULL,
  issued_at timestamptz(3) NOT NULL,
  is_expected boolean NOT NULL DEFAULT true,
  is_answered boolean NOT NULL DEFAULT false,
  is_awaited boolean NOT NULL GENERATED ALWAYS AS (is_expected AND NOT is_answered) STORED,
  PRIMARY KEY (professional_id, document_id),
  FOREIGN KEY (professional_id, document_id) REFERENCES documents ON DELETE CASCADE,
  FOREIGN KEY (professional_id, patient_id) REFERENCES patients
);
CREATE INDEX awaited_requests ON answer_requests (professional_id, issued_at, document_id)
  INCLUDE (patient_id) WHERE is_awaited;
CREATE INDEX answer_requests_by_patient ON answer_requests (professional_id, patient_id);
CALL isolate_tenant_table('answer_requests');

CREATE INDEX answers_by_patient ON history_events (professional_id, patient_id)
  WHERE details ? 'answersId';

INSERT INTO answer_requests (professional_id, document_id, patient_id, issued_at)
SELECT documents.professional_id, documents.id, patient_id, issued_at
FROM documents JOIN professionals ON professionals.id = documents.professional_id
WHERE status IN ('issued', 'sent', 'viewed')
  AND (type = 'exam' OR type = 'other' AND kind IN ('referral', 'consultation-request'))
  AND issued_at >= now() - interval '30 days'
  AND purged_at IS NULL;
`;
