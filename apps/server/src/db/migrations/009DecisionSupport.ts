// These tables hold public reference data that every professional shares, so they have no tenant.
export const decisionSupportScript = `
CREATE TABLE interaction_rules (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  ingredient_a text NOT NULL,
  ingredient_b text NOT NULL,
  severity text NOT NULL CHECK (severity IN ('minor', 'moderate', 'major')),
  message text NOT NULL,
  UNIQUE (ingredient_a, ingredient_b)
);

CREATE TABLE drug_info_cache (
  name text PRIMARY KEY,
  cid integer NOT NULL,
  formula text,
  weight text,
  iupac_name text,
  fetched_at timestamptz(3) NOT NULL
);

CREATE TABLE drug_synonym_cache (
  name text PRIMARY KEY,
  synonyms text[] NOT NULL,
  fetched_at timestamptz(3) NOT NULL
);

GRANT SELECT ON interaction_rules, drug_info_cache, drug_synonym_cache TO rubrica_tenant;
`;
