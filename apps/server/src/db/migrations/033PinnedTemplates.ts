export const pinnedTemplatesScript = `
ALTER TABLE templates ADD COLUMN is_pinned boolean NOT NULL DEFAULT false;
`;
