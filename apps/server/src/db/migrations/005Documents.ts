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
  template_id uuid,
  protocol_id uuid,
  replaces_id uuid,
  replaced_by_id uuid,
  verification_code text UNIQUE,
  printout jsonb,
  logo_image_id uuid,
  signature_image_id uuid,
  has_pdf boolean NOT NULL DEFAULT false,
  issued_at timestamptz(3),
  cancelled_at timestamptz(3),
  cancelled_date date,
  cancel_reason text,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (professional_id, id),
  FOREIGN KEY (professional_id, patient_id) REFERENCES patients,
  FOREIGN KEY (professional_id, replaces_id) REFERENCES documents,
  FOREIGN KEY (professional_id, replaced_by_id) REFERENCES documents,
  FOREIGN KEY (professional_id, logo_image_id) REFERENCES images,
  FOREIGN KEY (professional_id, signature_image_id) REFERENCES images
);
CREATE INDEX documents_by_patient ON documents (professional_id, patient_id, sort_at, id);
CREATE INDEX documents_by_time ON documents (professional_id, sort_at, id);
CALL isolate_tenant_table('documents');
`;
