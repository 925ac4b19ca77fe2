export const documentsScript = `
CREATE TABLE documents (
  professional_id uuid NOT NULL,
  id uuid NOT NULL,
  patient_id uuid NOT NULL,
  revision integer NOT NULL DEFAULT 1,
  type text NOT NULL CHECK (type IN ('prescription', 'exam', 'certificate', 'other')),
  kind text,
  status text NOT NULL DEFAULT 'draft'
    CHECK (status IN ('draft', 'issued', 'sent', 'viewed', 'cancelled')),
  body jsonb NOT NULL,
  label text NOT NULL,
  summary text NOT NULL,
  search_text text NOT NULL,
  sort_at timestamptz(3) NOT NULL,
  calendar_date date NOT NULL,
  -- Provenance only, with no foreign key: a document outlives its template and protocol.
  template_id uuid,
  protocol_id uuid,
  replaces_id uuid,
  replaced_by_id uuid,
  verification_code text UNIQUE,
  printout jsonb,
  fingerprint text,
  alert_report jsonb,
  reviewed_alert_ids text[],
  logo_image_id uuid,
  signature_image_id uuid,
  has_pdf boolean NOT NULL DEFAULT false,
  issued_at timestamptz(3),
  leave_last_day date,
  cancelled_at timestamptz(3),
  cancelled_date date,
  cancel_reason text,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (professional_id, id),
  FOREIGN KEY (professional_id, patient_id) REFERENCES patients,
  FOREIGN KEY (professional_id, replaces_id) REFERENCES documents,
  FOREIGN KEY (professional_id, replaced_by_id) REFERENCES documents,
  FOREIGN KEY (professional_id, logo_image_id) REFERENCES images,
  FOREIGN KEY (professional_id, signature_image_id) REFERENCES images,
  CHECK ((status = 'draft') = (issued_at IS NULL))
);
CREATE INDEX documents_by_time ON documents (professional_id, calendar_date, sort_at, id);
CREATE INDEX documents_by_patient ON documents (professional_id, patient_id, calendar_date, sort_at, id);
CREATE INDEX documents_by_status ON documents (professional_id, status, calendar_date, sort_at, id);
CREATE INDEX documents_by_type ON documents (professional_id, type, calendar_date, sort_at, id);
CREATE INDEX documents_by_type_and_status
  ON documents (professional_id, type, status, calendar_date, sort_at, id);
CREATE INDEX drafts_by_patient ON documents (professional_id, patient_id) WHERE status = 'draft';
CREATE INDEX certificates_by_patient ON documents (professional_id, patient_id, leave_last_day)
  WHERE leave_last_day IS NOT NULL;
-- These two serve the foreign key checks when a document is deleted.
CREATE INDEX documents_by_original ON documents (professional_id, replaces_id)
  WHERE replaces_id IS NOT NULL;
CREATE INDEX documents_by_replacement ON documents (professional_id, replaced_by_id)
  WHERE replaced_by_id IS NOT NULL;
CALL isolate_tenant_table('documents');

CREATE FUNCTION check_issued_document_update() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  statuses CONSTANT text[] := '{draft, issued, sent, viewed, cancelled}';
  mutable_columns text[] := '{status, has_pdf}';
BEGIN
  IF array_position(statuses, NEW.status) < array_position(statuses, OLD.status) THEN
    RAISE EXCEPTION 'Document status cannot move back from % to %', OLD.status, NEW.status;
  END IF;
  IF NEW.status = 'cancelled' AND OLD.status <> 'cancelled' THEN
    mutable_columns := mutable_columns
      || ARRAY['cancelled_at', 'cancelled_date', 'cancel_reason', 'search_text'];
  END IF;
  IF NEW.status = 'cancelled' AND OLD.replaced_by_id IS NULL THEN
    mutable_columns := mutable_columns || ARRAY['replaced_by_id'];
  END IF;
  IF to_jsonb(NEW) - mutable_columns <> to_jsonb(OLD) - mutable_columns THEN
    RAISE EXCEPTION 'An issued document is immutable';
  END IF;
  RETURN NEW;
END $$;
CREATE TRIGGER check_issued_document_update BEFORE UPDATE ON documents
  FOR EACH ROW WHEN (OLD.issued_at IS NOT NULL) EXECUTE FUNCTION check_issued_document_update();

-- The owner role deletes issued documents when their retention period ends.
CREATE FUNCTION refuse_issued_document_delete() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'An issued document cannot be deleted by the tenant role';
END $$;
CREATE TRIGGER refuse_issued_document_delete BEFORE DELETE ON documents
  FOR EACH ROW WHEN (OLD.issued_at IS NOT NULL AND current_user = 'rubrica_tenant')
  EXECUTE FUNCTION refuse_issued_document_delete();
`;
