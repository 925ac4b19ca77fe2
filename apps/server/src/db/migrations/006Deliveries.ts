export const deliveriesScript = `
CREATE TABLE deliveries (
  professional_id uuid NOT NULL,
  id uuid NOT NULL,
  document_id uuid NOT NULL,
  send_index integer NOT NULL,
  channel text NOT NULL CHECK (channel IN ('email', 'sms')),
  destination text NOT NULL,
  status text NOT NULL DEFAULT 'queued' CHECK (status IN ('queued', 'delivered', 'failed')),
  error text,
  link_hash bytea NOT NULL UNIQUE,
  link_status text NOT NULL DEFAULT 'active' CHECK (link_status IN ('active', 'locked', 'revoked')),
  wrong_answer_count integer NOT NULL DEFAULT 0,
  claimed_at timestamptz(3),
  opened_at timestamptz(3),
  created_at timestamptz(3) NOT NULL,
  last_event_at timestamptz(3) NOT NULL,
  PRIMARY KEY (professional_id, id),
  UNIQUE (professional_id, document_id, send_index, channel),
  FOREIGN KEY (professional_id, document_id) REFERENCES documents ON DELETE CASCADE
);
CREATE INDEX deliveries_by_last_event ON deliveries (professional_id, last_event_at, id);
-- For the job and the sweep, which start without a professional.
CREATE UNIQUE INDEX queued_deliveries ON deliveries (id) WHERE status = 'queued';
CALL isolate_tenant_table('deliveries');

CREATE TABLE document_pdfs (
  professional_id uuid NOT NULL,
  document_id uuid NOT NULL,
  content bytea NOT NULL,
  PRIMARY KEY (professional_id, document_id),
  FOREIGN KEY (professional_id, document_id) REFERENCES documents ON DELETE CASCADE
);
CALL isolate_tenant_table('document_pdfs');
REVOKE UPDATE ON document_pdfs FROM rubrica_tenant;

CREATE TABLE push_tokens (
  professional_id uuid NOT NULL,
  session_id uuid NOT NULL,
  token text NOT NULL,
  platform text NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  PRIMARY KEY (professional_id, session_id),
  FOREIGN KEY (professional_id, session_id) REFERENCES sessions ON DELETE CASCADE
);
CALL isolate_tenant_table('push_tokens');
`;
