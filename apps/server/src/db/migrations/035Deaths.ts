export const deathsScript = `
ALTER TABLE patients
  ADD death_date date,
  ADD archived_before_death boolean NOT NULL DEFAULT false,
  ADD CONSTRAINT patients_death_check
    CHECK (death_date IS NULL OR (archived AND death_date >= birth_date));
CREATE INDEX patients_deceased ON patients (professional_id, id) WHERE death_date IS NOT NULL;
`;
