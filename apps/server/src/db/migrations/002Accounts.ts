export const accountsScript = `
CREATE TABLE professionals (
  id uuid PRIMARY KEY,
  email text NOT NULL UNIQUE,
  password_hash text NOT NULL,
  pin_hash text,
  pin_failure_count integer NOT NULL DEFAULT 0,
  name text NOT NULL,
  profession text NOT NULL CHECK (profession IN ('doctor', 'dentist')),
  council_number text NOT NULL,
  council_state char(2) NOT NULL,
  specialty text,
  phone text,
  time_zone text NOT NULL,
  document_language text NOT NULL DEFAULT 'en',
  letterhead_name text,
  letterhead_line text,
  logo_image_id uuid,
  signature_image_id uuid,
  notifications_enabled boolean NOT NULL DEFAULT true,
  deletion_requested_at timestamptz(3),
  purged_at timestamptz(3),
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX professionals_by_deletion_request ON professionals (deletion_requested_at)
  WHERE deletion_requested_at IS NOT NULL;
CALL isolate_tenant_table('professionals', 'id');

CREATE TABLE sessions (
  professional_id uuid NOT NULL REFERENCES professionals ON DELETE CASCADE,
  id uuid NOT NULL,
  token_hash bytea NOT NULL UNIQUE,
  signing_secret_hash bytea,
  replaced_pin_hash text,
  expires_at timestamptz(3) NOT NULL,
  PRIMARY KEY (professional_id, id)
);
CALL isolate_tenant_table('sessions');

-- One row for each attempt that awaits an e-mailed code. The tenant role has no access.
CREATE TABLE challenges (
  id uuid PRIMARY KEY,
  purpose text NOT NULL CHECK (purpose IN ('sign_up', 'sign_in', 'password_reset', 'pin_reset')),
  email text NOT NULL,
  professional_id uuid REFERENCES professionals ON DELETE CASCADE,
  sign_up_details jsonb,
  code_hash bytea,
  idempotency_key_hash bytea,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz(3) NOT NULL,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX challenges_by_professional ON challenges (professional_id);
ALTER TABLE challenges ENABLE ROW LEVEL SECURITY;

-- Rows are immutable: an issued printout refers to its images by id.
CREATE TABLE images (
  professional_id uuid NOT NULL REFERENCES professionals ON DELETE CASCADE,
  id uuid NOT NULL,
  media_type text NOT NULL,
  content bytea NOT NULL,
  PRIMARY KEY (professional_id, id)
);
CALL isolate_tenant_table('images');
REVOKE UPDATE ON images FROM rubrica_tenant;
`;
