// Stores each row's size as JSON, so that a page can be bounded by bytes before its content is read.
export const rowSizesScript = `
ALTER TABLE documents ADD byte_count integer NOT NULL GENERATED ALWAYS AS
  (octet_length(body::text) + coalesce(octet_length(printout::text), 0)) STORED;
ALTER TABLE history_events ADD byte_count integer NOT NULL GENERATED ALWAYS AS
  (octet_length(summary) + octet_length(details::text) + octet_length(amendments::text)) STORED;
ALTER TABLE templates ADD byte_count integer NOT NULL GENERATED ALWAYS AS
  (octet_length(body::text)) STORED;
ALTER TABLE protocols ADD byte_count integer NOT NULL GENERATED ALWAYS AS
  (octet_length(prescription_items::text) + octet_length(exam_items::text)) STORED;

-- A BEFORE trigger sees a generated column as null, and so as changed.
CREATE OR REPLACE TRIGGER check_issued_document_update AFTER UPDATE ON documents
  FOR EACH ROW WHEN (OLD.issued_at IS NOT NULL) EXECUTE FUNCTION check_issued_document_update();

CREATE OR REPLACE FUNCTION protect_history_event() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  mutable_columns CONSTANT text[] := '{amendments,search_text,byte_count}';
BEGIN
  IF to_jsonb(NEW) - mutable_columns <> to_jsonb(OLD) - mutable_columns
    OR NEW.amendments - jsonb_array_length(OLD.amendments) <> OLD.amendments
  THEN
    RAISE EXCEPTION 'history event % is append-only: an update may only add one amendment', OLD.id;
  END IF;
  RETURN NEW;
END $$;
`;
