export const medicineListsScript = `
-- The result of replaying a patient's medicine history. A missing row is derived when it is read.
-- limited_list and summary are JSON in text columns, since no query looks inside them.
CREATE TABLE medicine_lists (
  professional_id uuid NOT NULL,
  patient_id uuid NOT NULL,
  source_hash text NOT NULL,
  valid_dates daterange NOT NULL,
  limited_list text NOT NULL,
  leading_drugs jsonb NOT NULL,
  summary text NOT NULL,
  entry_ids jsonb NOT NULL,
  PRIMARY KEY (professional_id, patient_id),
  FOREIGN KEY (professional_id, patient_id) REFERENCES patients ON DELETE CASCADE
);
CALL isolate_tenant_table('medicine_lists');

-- lz4 is several times faster than the default, but PostgreSQL can be built without it.
DO $$
BEGIN
  ALTER TABLE medicine_lists
    ALTER limited_list SET COMPRESSION lz4,
    ALTER summary SET COMPRESSION lz4,
    ALTER entry_ids SET COMPRESSION lz4;
EXCEPTION WHEN feature_not_supported THEN NULL;
END $$;

-- A list is stored only under its patient's lock. Waiting for that lock here means that no list
-- which was derived without this change can be committed after the deletion.
CREATE FUNCTION delete_medicine_list(owner_id uuid, changed_patient_id uuid) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  PERFORM FROM patients WHERE professional_id = owner_id AND id = changed_patient_id FOR SHARE;
  DELETE FROM medicine_lists WHERE professional_id = owner_id AND patient_id = changed_patient_id;
END $$;

CREATE FUNCTION invalidate_medicine_lists() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_TABLE_NAME = 'patients' THEN
    PERFORM delete_medicine_list(NEW.professional_id, NEW.id);
    RETURN NULL;
  END IF;
  IF TG_OP <> 'INSERT' THEN
    PERFORM delete_medicine_list(OLD.professional_id, OLD.patient_id);
  END IF;
  IF TG_OP <> 'DELETE' AND NEW.patient_id IS DISTINCT FROM OLD.patient_id THEN
    PERFORM delete_medicine_list(NEW.professional_id, NEW.patient_id);
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER invalidate_medicine_lists AFTER INSERT OR UPDATE OR DELETE ON outside_medicines
  FOR EACH ROW EXECUTE FUNCTION invalidate_medicine_lists();
CREATE TRIGGER invalidate_medicine_lists AFTER INSERT OR UPDATE OR DELETE ON medicine_actions
  FOR EACH ROW EXECUTE FUNCTION invalidate_medicine_lists();
CREATE TRIGGER invalidate_medicine_lists AFTER UPDATE ON patients
  FOR EACH ROW WHEN (NEW.death_date IS DISTINCT FROM OLD.death_date)
  EXECUTE FUNCTION invalidate_medicine_lists();

CREATE TRIGGER invalidate_medicine_lists_on_insert AFTER INSERT ON documents
  FOR EACH ROW WHEN (NEW.type = 'prescription' AND NEW.issued_at IS NOT NULL)
  EXECUTE FUNCTION invalidate_medicine_lists();
-- The other columns that the replay reads are immutable once the document is issued.
CREATE TRIGGER invalidate_medicine_lists_on_update AFTER UPDATE ON documents
  FOR EACH ROW WHEN (NEW.type = 'prescription' AND NEW.issued_at IS NOT NULL
    AND (OLD.issued_at IS NULL OR NEW.patient_id <> OLD.patient_id
      OR (NEW.status = 'cancelled') <> (OLD.status = 'cancelled')))
  EXECUTE FUNCTION invalidate_medicine_lists();
CREATE TRIGGER invalidate_medicine_lists_on_delete AFTER DELETE ON documents
  FOR EACH ROW WHEN (OLD.type = 'prescription' AND OLD.issued_at IS NOT NULL)
  EXECUTE FUNCTION invalidate_medicine_lists();
`;
