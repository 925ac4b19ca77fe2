export const historyScript = `
-- Timeline entries other than documents: notes, allergy changes and medicine events.
CREATE TABLE history_events (
  professional_id uuid NOT NULL,
  id uuid NOT NULL,
  patient_id uuid NOT NULL,
  type text NOT NULL CHECK (type IN ('note', 'allergy', 'medicine')),
  calendar_date date NOT NULL,
  created_at timestamptz(3) NOT NULL,
  label text NOT NULL,
  summary text NOT NULL,
  details jsonb NOT NULL,
  amendments jsonb NOT NULL DEFAULT '[]',
  search_text text NOT NULL,
  PRIMARY KEY (professional_id, id),
  FOREIGN KEY (professional_id, patient_id) REFERENCES patients ON DELETE CASCADE
);
CREATE INDEX history_events_by_patient
  ON history_events (professional_id, patient_id, calendar_date, created_at, id);
CALL isolate_tenant_table('history_events');
-- An event is deleted only with its patient, or by the account purge.
REVOKE DELETE ON history_events FROM rubrica_tenant;

CREATE FUNCTION protect_history_event() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  mutable_columns CONSTANT text[] := '{amendments,search_text}';
BEGIN
  IF to_jsonb(NEW) - mutable_columns <> to_jsonb(OLD) - mutable_columns
    OR NEW.amendments - jsonb_array_length(OLD.amendments) <> OLD.amendments
  THEN
    RAISE EXCEPTION 'history event % is append-only: an update may only add one amendment', OLD.id;
  END IF;
  RETURN NEW;
END $$;
CREATE TRIGGER protect_history_event BEFORE UPDATE ON history_events
  FOR EACH ROW EXECUTE FUNCTION protect_history_event();
`;
