export const templatesScript = `
CREATE TABLE templates (
  professional_id uuid NOT NULL REFERENCES professionals ON DELETE CASCADE,
  id uuid NOT NULL,
  name text NOT NULL,
  folded_name text COLLATE "und-x-icu" NOT NULL,
  body jsonb NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  PRIMARY KEY (professional_id, id)
);
CREATE INDEX templates_by_name ON templates (professional_id, folded_name, id);
CALL isolate_tenant_table('templates');

CREATE TABLE protocols (
  professional_id uuid NOT NULL REFERENCES professionals ON DELETE CASCADE,
  id uuid NOT NULL,
  name text NOT NULL,
  folded_name text COLLATE "und-x-icu" NOT NULL,
  indication text NOT NULL,
  prescription_items jsonb NOT NULL,
  exam_items jsonb NOT NULL,
  template_ids text[] NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  PRIMARY KEY (professional_id, id)
);
CREATE INDEX protocols_by_name ON protocols (professional_id, folded_name, id);
CALL isolate_tenant_table('protocols');
`;
