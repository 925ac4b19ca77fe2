// The English stands in until a server starts, which replaces every row with the bundled rules.
export const ruleTranslationsScript = `
ALTER TABLE interaction_rules ADD COLUMN message_pt_br text;
UPDATE interaction_rules SET message_pt_br = message;
ALTER TABLE interaction_rules ALTER COLUMN message_pt_br SET NOT NULL;
`;
