export const draftCopiesScript = `
ALTER TABLE documents ADD COLUMN conflict_copy_at timestamptz(3);
`;
