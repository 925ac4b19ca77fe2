export const signedInPhonesScript = `
ALTER TABLE sessions
  ADD COLUMN replaced_password_hash text,
  ADD COLUMN device_name text,
  ADD COLUMN deleted_patient_ids uuid[] NOT NULL DEFAULT '{}',
  ADD COLUMN created_at timestamptz(3) NOT NULL DEFAULT now(),
  ADD COLUMN last_opened_at timestamptz(3);
-- Every existing session was created with a lifetime of 30 days.
UPDATE sessions SET created_at = expires_at - interval '30 days';

ALTER TABLE challenges
  DROP CONSTRAINT challenges_purpose_check,
  ADD CONSTRAINT challenges_purpose_check
    CHECK (purpose IN ('sign_up', 'sign_in', 'password_reset', 'pin_reset', 'email_change'));
`;
