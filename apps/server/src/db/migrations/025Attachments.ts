export const attachmentsScript = `
-- The stored files of the history event with the same id. A withdrawn row keeps no file and has no
-- event, and remains so that a late retry of its upload cannot bring the file back.
CREATE TABLE attachments (
  professional_id uuid NOT NULL,
  id uuid NOT NULL,
  patient_id uuid NOT NULL,
  file_id uuid,
  thumbnail_id uuid,
  upload_hash bytea,
  byte_count integer NOT NULL,
  withdrawn_at timestamptz(3),
  PRIMARY KEY (professional_id, id),
  -- These two serve the foreign key checks when a file is deleted.
  UNIQUE (professional_id, file_id),
  UNIQUE (professional_id, thumbnail_id),
  FOREIGN KEY (professional_id, patient_id) REFERENCES patients ON DELETE CASCADE,
  FOREIGN KEY (professional_id, file_id) REFERENCES files,
  FOREIGN KEY (professional_id, thumbnail_id) REFERENCES files,
  CHECK ((file_id IS NULL) = (withdrawn_at IS NOT NULL))
);
CREATE INDEX attachments_by_patient ON attachments (professional_id, patient_id);
CALL isolate_tenant_table('attachments');

-- The tenant role may delete no history event, so this runs with the owner's privileges.
CREATE FUNCTION erase_attachment() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = pg_catalog, pg_temp AS $$
BEGIN
  DELETE FROM public.history_events
    WHERE professional_id = OLD.professional_id AND id = OLD.id AND type = 'attachment';
  DELETE FROM public.files
    WHERE professional_id = OLD.professional_id AND id IN (OLD.file_id, OLD.thumbnail_id);
  RETURN NULL;
END $$;
REVOKE EXECUTE ON FUNCTION erase_attachment FROM PUBLIC;
CREATE TRIGGER erase_attachment AFTER UPDATE OF withdrawn_at OR DELETE ON attachments
  FOR EACH ROW EXECUTE FUNCTION erase_attachment();
`;
