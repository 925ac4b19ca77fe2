export const patientMergesScript = `
-- A merge deletes the duplicate from patients, so that no list shows it and no row can refer to it.
-- Its row here is the tombstone. An undo blanks the columns that describe either person.
CREATE TABLE patient_merges (
  professional_id uuid NOT NULL,
  id uuid NOT NULL,
  patient_id uuid NOT NULL,
  duplicate_id uuid NOT NULL,
  merge_index integer NOT NULL,
  kept_folded_name text COLLATE "und-x-icu",
  kept_birth_date date,
  duplicate_folded_name text COLLATE "und-x-icu",
  duplicate_birth_date date,
  snapshot jsonb,
  row_ids jsonb,
  merged_at timestamptz(3) NOT NULL,
  undone_at timestamptz(3),
  undo_result jsonb,
  PRIMARY KEY (professional_id, id),
  FOREIGN KEY (professional_id, patient_id) REFERENCES patients ON DELETE CASCADE,
  CHECK ((snapshot IS NULL) = (undone_at IS NOT NULL))
);
CREATE UNIQUE INDEX patient_merges_by_duplicate ON patient_merges (professional_id, duplicate_id)
  WHERE undone_at IS NULL;
CREATE INDEX patient_merges_by_patient ON patient_merges (professional_id, patient_id, merge_index);
CALL isolate_tenant_table('patient_merges');

-- A duplicate is in patients beside its tombstone only within the transaction of a merge or an undo.
CREATE FUNCTION is_merge_move(owner_id uuid, old_patient_id uuid, new_patient_id uuid)
RETURNS boolean LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN EXISTS (
    SELECT FROM patient_merges
    WHERE professional_id = owner_id AND undone_at IS NULL
      AND duplicate_id IN (old_patient_id, new_patient_id)
      AND patient_id IN (old_patient_id, new_patient_id));
END $$;

-- Both functions gain the clause on patient_id.
CREATE OR REPLACE FUNCTION check_issued_document_update() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  statuses CONSTANT text[] := '{draft, issued, sent, viewed, cancelled}';
  mutable_columns text[] := '{status, has_pdf}';
BEGIN
  IF array_position(statuses, NEW.status) < array_position(statuses, OLD.status) THEN
    RAISE EXCEPTION 'Document status cannot move back from % to %', OLD.status, NEW.status;
  END IF;
  IF NEW.status = 'cancelled' AND OLD.status <> 'cancelled' THEN
    mutable_columns := mutable_columns
      || ARRAY['cancelled_at', 'cancelled_date', 'cancel_reason', 'replacement_code', 'search_text'];
  END IF;
  IF NEW.status = 'cancelled' AND OLD.replaced_by_id IS NULL THEN
    mutable_columns := mutable_columns || ARRAY['replaced_by_id'];
  END IF;
  IF NEW.patient_id <> OLD.patient_id
    AND is_merge_move(OLD.professional_id, OLD.patient_id, NEW.patient_id)
  THEN
    mutable_columns := mutable_columns || ARRAY['patient_id'];
  END IF;
  IF to_jsonb(NEW) - mutable_columns <> to_jsonb(OLD) - mutable_columns THEN
    RAISE EXCEPTION 'An issued document is immutable';
  END IF;
  RETURN NEW;
END $$;

CREATE OR REPLACE FUNCTION protect_history_event() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  mutable_columns text[] := '{amendments,search_text,byte_count}';
BEGIN
  IF NEW.patient_id <> OLD.patient_id
    AND is_merge_move(OLD.professional_id, OLD.patient_id, NEW.patient_id)
  THEN
    mutable_columns := mutable_columns || ARRAY['patient_id'];
  END IF;
  IF to_jsonb(NEW) - mutable_columns <> to_jsonb(OLD) - mutable_columns
    OR NEW.amendments - jsonb_array_length(OLD.amendments) <> OLD.amendments
  THEN
    RAISE EXCEPTION 'history event % is append-only: an update may only add one amendment', OLD.id;
  END IF;
  RETURN NEW;
END $$;
`;
