export const patientsScript = `
CREATE TABLE patients (
  professional_id uuid NOT NULL REFERENCES professionals,
  id uuid NOT NULL,
  revision integer NOT NULL DEFAULT 1,
  name text NOT NULL,
  folded_name text COLLATE "und-x-icu" NOT NULL,
  birth_date date NOT NULL,
  sex text NOT NULL CHECK (sex IN ('female', 'male', 'other')),
  tax_id text,
  tax_id_key text,
  email text,
  phone text,
  allergies text[] NOT NULL DEFAULT '{}',
  no_known_allergies boolean NOT NULL DEFAULT false,
  notes text,
  archived boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  PRIMARY KEY (professional_id, id)
);
CREATE INDEX patients_by_name ON patients (professional_id, archived, folded_name, id)
  INCLUDE (tax_id_key);
CREATE UNIQUE INDEX patients_by_tax_id ON patients (professional_id, tax_id_key)
  WHERE tax_id_key IS NOT NULL;
CALL isolate_tenant_table('patients');
`;
