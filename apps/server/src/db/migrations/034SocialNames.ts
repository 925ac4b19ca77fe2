export const socialNamesScript = `
ALTER TABLE patients ADD social_name text;
`;
