// Moves logos, signatures and PDFs into one chunked store. Images keep their ids, which printouts hold.
export const filesScript = `
CREATE TABLE files (
  professional_id uuid NOT NULL REFERENCES professionals ON DELETE CASCADE,
  id uuid NOT NULL,
  media_type text NOT NULL,
  byte_count integer NOT NULL,
  expires_at timestamptz(3),
  PRIMARY KEY (professional_id, id)
);
CREATE INDEX files_by_expiry ON files (expires_at) WHERE expires_at IS NOT NULL;
CALL isolate_tenant_table('files');
CREATE POLICY kept_file_is_immutable ON files AS RESTRICTIVE FOR UPDATE
  USING (expires_at IS NOT NULL) WITH CHECK (true);

CREATE TABLE file_chunks (
  professional_id uuid NOT NULL,
  file_id uuid NOT NULL,
  byte_offset integer NOT NULL,
  content bytea NOT NULL,
  PRIMARY KEY (professional_id, file_id, byte_offset),
  FOREIGN KEY (professional_id, file_id) REFERENCES files ON DELETE CASCADE
);
-- Images and PDFs are compressed already.
ALTER TABLE file_chunks ALTER content SET STORAGE EXTERNAL;
CALL isolate_tenant_table('file_chunks');
REVOKE UPDATE, DELETE ON file_chunks FROM rubrica_tenant;

CREATE FUNCTION copy_file(owner_id uuid, new_id uuid, new_media_type text, stored_content bytea)
RETURNS uuid LANGUAGE plpgsql AS $$
DECLARE
  chunk_bytes CONSTANT integer := 131072;
  -- The concatenation decompresses the value once, and not again for each chunk.
  whole_content CONSTANT bytea := stored_content || ''::bytea;
BEGIN
  INSERT INTO files VALUES (owner_id, new_id, new_media_type, length(whole_content));
  INSERT INTO file_chunks
    SELECT owner_id, new_id, chunk_offset, substr(whole_content, chunk_offset + 1, chunk_bytes)
    FROM generate_series(0, length(whole_content) - 1, chunk_bytes) AS chunk_offset;
  RETURN new_id;
END $$;

SELECT count(copy_file(professional_id, id, media_type, content)) FROM images;
DROP TABLE images CASCADE;
ALTER TABLE documents
  ADD FOREIGN KEY (professional_id, logo_image_id) REFERENCES files,
  ADD FOREIGN KEY (professional_id, signature_image_id) REFERENCES files;
-- These two serve the foreign key checks when a file is deleted.
CREATE INDEX documents_by_logo ON documents (professional_id, logo_image_id)
  WHERE logo_image_id IS NOT NULL;
CREATE INDEX documents_by_signature ON documents (professional_id, signature_image_id)
  WHERE signature_image_id IS NOT NULL;

-- The table is rebuilt, because dropping its content column would not free the space.
CREATE TABLE copied_pdfs AS
  SELECT professional_id, document_id,
    copy_file(professional_id, gen_random_uuid(), 'application/pdf', content) AS file_id
  FROM document_pdfs;
DROP TABLE document_pdfs;
ALTER TABLE copied_pdfs RENAME TO document_pdfs;
ALTER TABLE document_pdfs
  ALTER file_id SET NOT NULL,
  ADD PRIMARY KEY (professional_id, document_id),
  ADD UNIQUE (professional_id, file_id),
  ADD FOREIGN KEY (professional_id, document_id) REFERENCES documents ON DELETE CASCADE,
  ADD FOREIGN KEY (professional_id, file_id) REFERENCES files;
CALL isolate_tenant_table('document_pdfs');
REVOKE UPDATE ON document_pdfs FROM rubrica_tenant;

DROP FUNCTION copy_file;
`;
