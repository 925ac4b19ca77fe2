// Adds `teeth` to the facts of stored documents, by the rules that their types had when this
// was written. Bodies and printouts are not touched.
export const dentistryScript = String.raw`
CREATE INDEX treatment_plans_by_patient ON documents (professional_id, patient_id, sort_at)
  WHERE kind = 'dental-plan';
CREATE INDEX treatment_plans_by_time ON documents (professional_id, sort_at)
  WHERE kind = 'dental-plan';
CREATE INDEX plan_ticks_by_patient ON history_events (professional_id, patient_id)
  WHERE details ? 'planRow';
CREATE INDEX plan_marks_by_patient ON history_events (professional_id, patient_id)
  WHERE type = 'plan';

CREATE FUNCTION parse_tooth_list(list_text text) RETURNS text[] LANGUAGE sql AS $$
  SELECT array_agg(token)
  FROM regexp_split_to_table(
    coalesce(
      substring(list_text FROM '(?i)^[^0-9]*\y(?:tooth|teeth|dentes?|elementos?):? #?'
        '([0-9]{2}(?:(?:, ?[0-9]{2})*(?:,? (?:and|e) [0-9]{2}|(?=$|[,.;)]| \()))?)[^0-9]*$'),
      list_text),
    '[\s\u00a0,;/#:&]+|\.$') AS token
  WHERE token !~* '^(tooth|teeth|dentes?|elementos?|and|e|)$'
  HAVING bool_and(token ~ '^([1-4][1-8]|[5-8][1-5])$')
$$;

CREATE FUNCTION fill_blanks(field_text text, blank_values jsonb) RETURNS text LANGUAGE sql STRICT AS $$
  SELECT string_agg(coalesce(trim(value), part[1]), '' ORDER BY part_number)
  FROM regexp_matches(field_text, '(\[\[([^][]+)\]\]|[^[]+|\[)', 'g') WITH ORDINALITY AS parts (part, part_number)
  LEFT JOIN jsonb_each_text(blank_values) ON lower(key) = lower(trim(part[2]))
$$;

CREATE FUNCTION list_document_teeth(body jsonb) RETURNS jsonb LANGUAGE sql AS $$
  SELECT jsonb_agg(DISTINCT tooth ORDER BY tooth)
  FROM (
    SELECT jsonb_path_query(body, '$.fields.rows[*].teeth') #>> '{}'
    UNION ALL
    SELECT fill_blanks(body -> 'fields' ->> field_key, body -> 'blankValues')
    FROM unnest(ARRAY['procedure', 'site']) AS field_key
    UNION ALL
    SELECT jsonb_path_query(body, '$.examItems[*].* ? (@ like_regex "[a-z]{4}" flag "i")') #>> '{}'
    UNION ALL
    -- A value can outlive its blank. CASE keeps any other name out of the pattern.
    SELECT value FROM jsonb_each_text(body -> 'blankValues')
    WHERE CASE WHEN key ~* '^(tooth|teeth|dentes?)( [0-9]+)?$'
      THEN (body - 'blankValues')::text ~* ('\[\[ *' || key || ' *\]\]') END
  ) AS texts (list_text), unnest(parse_tooth_list(list_text)) AS tooth
$$;

ALTER TABLE documents DISABLE TRIGGER check_issued_document_update;

WITH listed AS MATERIALIZED (
  SELECT professional_id, id, list_document_teeth(body) AS teeth FROM documents
  WHERE type = 'exam'
    OR type = 'other' AND (body -> 'fields' ?| '{rows,procedure,site}' OR body -> 'blankValues' <> '{}'))
UPDATE documents SET facts = facts::jsonb || jsonb_build_object('teeth', teeth)
FROM listed
WHERE (listed.professional_id, listed.id) = (documents.professional_id, documents.id)
  AND teeth IS NOT NULL;

ALTER TABLE documents ENABLE TRIGGER check_issued_document_update;

DROP FUNCTION list_document_teeth, fill_blanks, parse_tooth_list;
`;
