export const verificationKeysScript = `
CREATE TABLE verification_keys (
  professional_id uuid NOT NULL,
  document_id uuid NOT NULL,
  key text NOT NULL,
  birth_year integer NOT NULL,
  excerpt jsonb,
  wrong_answer_count integer NOT NULL DEFAULT 0,
  last_wrong_answer_at timestamptz(3),
  PRIMARY KEY (professional_id, document_id),
  FOREIGN KEY (professional_id, document_id) REFERENCES documents ON DELETE CASCADE
);
CALL isolate_tenant_table('verification_keys');

ALTER TABLE patients ADD guardian_name text, ADD guardian_relationship text;
`;
