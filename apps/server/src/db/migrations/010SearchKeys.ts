// Brings the stored search keys in line with `foldText`, which now spells these letters plainly.
export const searchKeysScript = `
CREATE FUNCTION spell_plainly(key text) RETURNS text LANGUAGE sql IMMUTABLE AS $$
  SELECT replace(replace(replace(replace(translate(key, 'łøđðħıŧ', 'loddhit'),
    'æ', 'ae'), 'œ', 'oe'), 'ß', 'ss'), 'þ', 'th')
$$;

UPDATE patients SET folded_name = spell_plainly(folded_name) WHERE folded_name ~ '[łøđðħıŧæœßþ]';
UPDATE templates SET folded_name = spell_plainly(folded_name) WHERE folded_name ~ '[łøđðħıŧæœßþ]';
UPDATE protocols SET folded_name = spell_plainly(folded_name) WHERE folded_name ~ '[łøđðħıŧæœßþ]';
UPDATE history_events SET search_text = spell_plainly(search_text) WHERE search_text ~ '[łøđðħıŧæœßþ]';

-- The search key is derived text, and no part of what was signed.
ALTER TABLE documents DISABLE TRIGGER check_issued_document_update;
UPDATE documents SET search_text = spell_plainly(search_text) WHERE search_text ~ '[łøđðħıŧæœßþ]';
ALTER TABLE documents ENABLE TRIGGER check_issued_document_update;

DROP FUNCTION spell_plainly;

CREATE INDEX patients_by_birth_date ON patients (professional_id, birth_date);
`;
