export const recalledPeriodsScript = `
-- The partial dates of a past medicine. Null for a medicine prescribed elsewhere.
ALTER TABLE outside_medicines ADD recalled_period jsonb;
`;
