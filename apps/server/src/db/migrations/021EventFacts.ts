// Replaces each event's English label and summary with facts, and adds Portuguese to its search key.
export const eventFactsScript = `
-- Search words are folded.
CREATE TEMPORARY TABLE stop_reasons (reason, label, search_words) AS VALUES
  ('adverse-reaction', 'Adverse reaction', 'reacao adversa'),
  ('ineffective', 'Not effective', 'sem eficacia'),
  ('no-longer-needed', 'No longer needed', 'nao e mais necessario'),
  ('switched', 'Switched drug', 'troca de medicamento'),
  ('patient-choice', 'Patient''s choice', 'decisao do paciente');

-- A stop and its event were written together. If none matches, the summary is kept as a typed reason.
CREATE FUNCTION find_stop(event history_events) RETURNS jsonb LANGUAGE sql STABLE AS $$
  SELECT coalesce(
    (SELECT jsonb_build_object('reason', reason, 'note', note)
      FROM medicine_actions action LEFT JOIN stop_reasons USING (reason)
      WHERE action.professional_id = event.professional_id AND action.patient_id = event.patient_id
        AND action.created_at = event.created_at
        AND event.summary = coalesce(label || ' (' || note || ')', label, note)
      ORDER BY course_id::text = event.details ->> 'courseId' DESC LIMIT 1),
    jsonb_build_object('reason', 'other', 'note', event.summary))
$$;

CREATE FUNCTION find_regimen(event history_events) RETURNS jsonb LANGUAGE sql STABLE AS $$
  SELECT coalesce(
    (SELECT jsonb_build_object('prescriber', prescriber, 'regimen', jsonb_build_object(
        'dose', item -> 'dose', 'route', item -> 'route',
        'frequency', item -> 'frequency', 'asNeeded', item -> 'asNeeded'))
      FROM outside_medicines medicine
      WHERE medicine.professional_id = event.professional_id
        AND medicine.id = (event.details ->> 'courseId')::uuid),
    jsonb_build_object('summary', event.summary))
$$;

CREATE FUNCTION get_month_words(iso_date text) RETURNS text LANGUAGE sql IMMUTABLE AS $$
  SELECT 'de ' || split_part('janeiro fevereiro marco abril maio junho julho agosto setembro outubro '
    'novembro dezembro', ' ', substr(iso_date, 6, 2)::integer)
$$;

CREATE FUNCTION get_search_words(event_type text, facts jsonb) RETURNS text LANGUAGE sql STABLE AS $$
  SELECT CASE event_type
    WHEN 'note' THEN concat_ws(' ',
      CASE facts ->> 'category' WHEN 'visit' THEN 'consulta' WHEN 'call' THEN 'ligacao' ELSE 'procedimento' END,
      CASE jsonb_array_length(facts -> 'teeth') WHEN 0 THEN NULL WHEN 1 THEN 'dente' ELSE 'dentes' END)
    WHEN 'allergy' THEN CASE
      WHEN facts -> 'added' <> '[]' AND facts -> 'removed' = '[]' THEN 'alergia incluida'
      ELSE concat_ws(' ', 'alergias atualizadas',
        CASE WHEN facts -> 'added' <> '[]' THEN 'inclusao' END,
        CASE WHEN facts -> 'removed' <> '[]' THEN 'remocao' END,
        CASE WHEN facts -> 'noKnownAllergies' = 'true' THEN 'sem conhecidas'
          WHEN facts -> 'removed' = '[]' THEN 'voltaram a constar como nao registradas' END)
      END
    ELSE concat_ws(' ',
      CASE facts ->> 'action'
        WHEN 'stopped' THEN 'suspenso'
        WHEN 'resumed' THEN 'suspensao desfeita'
        WHEN 'reaction' THEN 'reacao registrada'
        WHEN 'reaction-removed' THEN 'reacao removida'
        WHEN 'outside' THEN 'prescrito por outro profissional'
        ELSE 'removido dos medicamentos' END,
      (SELECT search_words FROM stop_reasons WHERE reason = facts #>> '{stop,reason}'),
      CASE WHEN facts #> '{regimen,asNeeded}' = 'true' THEN 'se necessario' END,
      CASE WHEN facts #> '{period,endDate}' = 'null' THEN 'desde' END,
      get_month_words(facts #>> '{period,startDate}'),
      get_month_words(facts #>> '{period,endDate}'))
  END
$$;

-- The entry types are defined in code, so a new one needs no migration.
ALTER TABLE history_events
  DROP CONSTRAINT history_events_type_check,
  DROP byte_count,
  DISABLE TRIGGER protect_history_event;

UPDATE history_events event SET (details, search_text) = (
  WITH migrated AS MATERIALIZED (
    SELECT details || CASE
      WHEN type = 'note' THEN jsonb_build_object('summary', summary)
      WHEN details ->> 'action' = 'outside' THEN find_regimen(event)
      WHEN type = 'medicine' AND summary <> '' THEN jsonb_build_object('stop', find_stop(event))
      ELSE '{}' END AS facts)
  SELECT facts, search_text || ' ' || get_search_words(type, facts) FROM migrated);

DROP FUNCTION find_stop, find_regimen, get_month_words, get_search_words;
DROP TABLE stop_reasons;

ALTER TABLE history_events
  DROP label,
  DROP summary,
  ADD byte_count integer NOT NULL GENERATED ALWAYS AS
    (octet_length(details::text) + octet_length(amendments::text)) STORED,
  ENABLE TRIGGER protect_history_event;
`;
