export const repliesScript = `
-- What the holder of a letter wrote on its public form. Accepting one adds a history event with its id.
CREATE TABLE replies (
  professional_id uuid NOT NULL,
  id uuid NOT NULL,
  document_id uuid NOT NULL,
  status text NOT NULL DEFAULT 'new' CHECK (status IN ('new', 'accepted', 'dismissed')),
  sender_name text NOT NULL,
  sender_registration text NOT NULL,
  question_answers jsonb NOT NULL,
  text text NOT NULL,
  content_hash bytea NOT NULL,
  received_at timestamptz(3) NOT NULL,
  calendar_date date NOT NULL,
  dismissed_at timestamptz(3),
  PRIMARY KEY (professional_id, id),
  UNIQUE (professional_id, document_id, content_hash),
  FOREIGN KEY (professional_id, document_id) REFERENCES documents ON DELETE CASCADE,
  CHECK ((status = 'dismissed') = (dismissed_at IS NOT NULL))
);
CREATE INDEX new_replies ON replies (professional_id, received_at, id) WHERE status = 'new';
CREATE INDEX dismissed_replies ON replies (dismissed_at) WHERE dismissed_at IS NOT NULL;
CALL isolate_tenant_table('replies');

-- Accepting a reply makes each of its files an attachment with the same id. Withdrawing that
-- attachment deletes the file, and so this row.
CREATE TABLE reply_files (
  professional_id uuid NOT NULL,
  id uuid NOT NULL,
  reply_id uuid NOT NULL,
  file_index integer NOT NULL,
  file_id uuid NOT NULL,
  thumbnail_id uuid,
  upload_hash bytea NOT NULL,
  byte_count integer NOT NULL,
  PRIMARY KEY (professional_id, id),
  UNIQUE (professional_id, reply_id, file_index),
  -- These two serve the foreign key checks when a file is deleted.
  UNIQUE (professional_id, file_id),
  UNIQUE (professional_id, thumbnail_id),
  FOREIGN KEY (professional_id, reply_id) REFERENCES replies ON DELETE CASCADE,
  FOREIGN KEY (professional_id, file_id) REFERENCES files ON DELETE CASCADE,
  FOREIGN KEY (professional_id, thumbnail_id) REFERENCES files ON DELETE CASCADE
);
CALL isolate_tenant_table('reply_files');

-- A correction of another kind cannot have an answer, so the replies stay with its original.
CREATE FUNCTION move_replies_to_correction() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE replies SET document_id = NEW.replaced_by_id
    WHERE professional_id = NEW.professional_id AND document_id = NEW.id
      AND EXISTS (
        SELECT FROM documents WHERE professional_id = NEW.professional_id AND id = NEW.replaced_by_id
          AND kind IN ('referral', 'consultation-request'));
  RETURN NULL;
END $$;
CREATE TRIGGER move_replies_to_correction AFTER UPDATE OF replaced_by_id ON documents
  FOR EACH ROW WHEN (NEW.replaced_by_id IS NOT NULL) EXECUTE FUNCTION move_replies_to_correction();
`;
