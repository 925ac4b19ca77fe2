export const templateRevisionsScript = `
ALTER TABLE templates ADD COLUMN revision integer NOT NULL DEFAULT 1;
ALTER TABLE protocols ADD COLUMN revision integer NOT NULL DEFAULT 1;
`;
