// Replaces each document's English label, summary and generated cancel reason with facts, and adds
// Portuguese to its search key. Bodies and printouts are not touched. Search words are folded.

// A body may hold these, and a summary does not.
const DIRECTION_ISOLATES = String.raw`E'\u2068\u2069'`;

// Coded values come from the body. Typed text comes from the summary, which has the merge fields
// as they were signed: it is what remains without the English wording of those values.
const generalDocumentsScript = String.raw`
CREATE TEMPORARY TABLE kinds (kind, coded_keys, search_words) AS VALUES
  ('letter', '{}'::text[], 'carta'),
  ('attendance', '{date,partOfDay,arrival,departure}', 'declaracao de comparecimento'),
  ('companion', '{date,partOfDay,arrival,departure}', 'declaracao de acompanhante'),
  ('referral', '{urgency}', 'encaminhamento'),
  ('referral-reply', '{}', 'contrarreferencia'),
  ('consultation-request', '{questions}', 'solicitacao de parecer'),
  ('report', '{}', 'relatorio'),
  ('insurer-letter', '{}', 'justificativa ao plano de saude'),
  ('fitness', '{outcome}', 'atestado de aptidao'),
  ('consent', '{}', 'termo de consentimento'),
  ('aftercare', '{reviewDate}', 'orientacoes pos-procedimento'),
  ('dental-plan', '{}', 'plano de tratamento'),
  ('travel-letter', '{departureDate,returnDate}', 'declaracao para viagem');

CREATE TEMPORARY TABLE field_options (option_index serial, key text, value text, english text, search_words text);
INSERT INTO field_options (key, value, english, search_words) VALUES
  ('partOfDay', 'morning', 'in the morning', 'no periodo da manha'),
  ('partOfDay', 'afternoon', 'in the afternoon', 'no periodo da tarde'),
  ('partOfDay', 'evening', 'in the evening', 'no periodo da noite'),
  ('partOfDay', 'all-day', 'for the whole day', 'em periodo integral'),
  ('urgency', 'routine', 'Routine', 'eletiva'),
  ('urgency', 'soon', 'Soon', 'com brevidade'),
  ('urgency', 'urgent', 'URGENT', 'urgente'),
  ('outcome', 'fit', 'Fit', 'apto(a)'),
  ('outcome', 'restricted', 'Fit with restrictions', 'apto(a) com restricoes'),
  ('outcome', 'unfit', 'Unfit', 'inapto(a)'),
  ('questions', 'anticoagulants',
    'Should any anticoagulant or antiplatelet medicine be continued, adjusted or paused? If paused, from when and for how long?',
    'o anticoagulante ou antiagregante, se em uso, deve ser mantido, ajustado ou suspenso? se suspenso, a partir de quando e por quanto tempo?'),
  ('questions', 'antibiotic-cover',
    'Is antibiotic prophylaxis indicated? If so, which regimen do you advise?',
    'ha indicacao de profilaxia antibiotica? em caso afirmativo, qual o esquema recomendado?'),
  ('questions', 'anaesthetic',
    'Is there any restriction on local anaesthetic, with or without a vasoconstrictor?',
    'ha restricao ao uso de anestesico local, com ou sem vasoconstritor?'),
  ('questions', 'stability',
    'Is the patient''s condition stable enough for this procedure as an outpatient?',
    'o quadro clinico permite a realizacao do procedimento em ambiente ambulatorial?');

-- A draft may hold any value. For one that is not valid, the results are null.
CREATE FUNCTION read_coded_field(
  field_key text, field_value jsonb, OUT code jsonb, OUT english text, OUT search_words text
) LANGUAGE plpgsql STABLE AS $$
DECLARE
  -- The characters that JavaScript's trim removes.
  spaces CONSTANT text := '[\t-\r \u00a0\u1680\u2000-\u200a\u2028\u2029\u202f\u205f\u3000\ufeff]+';
  field_text text := regexp_replace(field_value #>> '{}', '^' || spaces || '|' || spaces || '$', '', 'g');
  field_date date;
BEGIN
  IF field_key ILIKE '%date' THEN
    IF field_text !~ '^(19|20|21)[0-9]{2}-(0[1-9]|1[0-2])-[0-9]{2}$' THEN RETURN; END IF;
    field_date := (left(field_text, 8) || '01')::date + right(field_text, 2)::integer - 1;
    IF to_char(field_date, 'YYYY-MM-DD') <> field_text THEN RETURN; END IF;
    code := to_jsonb(field_text);
    english := to_char(field_date, 'FMDD FMMonth YYYY');
    search_words := concat_ws(' ',
      CASE field_key
        WHEN 'reviewDate' THEN 'retorno em' WHEN 'departureDate' THEN 'ida em' WHEN 'returnDate' THEN 'volta em' END,
      'de',
      split_part('janeiro fevereiro marco abril maio junho julho agosto setembro outubro novembro dezembro',
        ' ', substr(field_text, 6, 2)::integer));
  ELSIF field_key IN ('arrival', 'departure') THEN
    field_text := regexp_replace(regexp_replace(field_text, '[hH]', ':'), '^[0-9]:', '0\&');
    english := substring(field_text FROM '^(?:[01][0-9]|2[0-3]):[0-5][0-9]$');
    code := to_jsonb(english);
  ELSE
    SELECT CASE field_key WHEN 'questions' THEN jsonb_agg(value ORDER BY option_index) ELSE to_jsonb(min(value)) END,
      string_agg(field_options.english, ' ' ORDER BY option_index), string_agg(field_options.search_words, ' ')
    INTO code, english, search_words FROM field_options
    WHERE key = field_key AND field_value ? value
      AND jsonb_typeof(field_value) = CASE field_key WHEN 'questions' THEN 'array' ELSE 'string' END;
  END IF;
END $$;

-- Both functions return null when summary does not have the wording.
CREATE FUNCTION remove_leading_wording(summary text, wording text) RETURNS text LANGUAGE sql IMMUTABLE AS $$
  SELECT CASE
    WHEN wording = '' THEN summary
    WHEN starts_with(summary || ' · ', wording || ' · ') THEN substr(summary, length(wording || ' · ') + 1)
  END
$$;

CREATE FUNCTION remove_trailing_wording(summary text, wording text) RETURNS text LANGUAGE plpgsql IMMUTABLE AS $$
DECLARE
  separator CONSTANT text := ' · ';
  suffix CONSTANT text := separator || wording;
  is_truncated CONSTANT boolean := right(summary, 1) = '…';
  -- With the separator in front, a summary that has no typed text ends with suffix too.
  parts CONSTANT text := separator || CASE WHEN is_truncated THEN left(summary, -1) ELSE summary END;
BEGIN
  IF wording = '' THEN RETURN summary; END IF;
  -- A truncated summary ends with some of suffix, or with none of it.
  FOR kept_length IN REVERSE length(suffix)..2 LOOP
    IF right(parts, kept_length) = left(suffix, kept_length) THEN
      RETURN substr(left(parts, -kept_length), length(separator) + 1);
    END IF;
    IF NOT is_truncated THEN RETURN NULL; END IF;
  END LOOP;
  RETURN summary;
END $$;

CREATE FUNCTION migrate_general_document(
  body jsonb, label text, summary text, OUT facts jsonb, OUT search_words text
) LANGUAGE plpgsql STABLE AS $$
DECLARE
  document_kind CONSTANT text := coalesce(body ->> 'kind', 'letter');
  field_keys text[];
  field_key text;
  field record;
  codes jsonb := '{}';
  english jsonb := '{}';
  kind_facts jsonb := '{}';
  -- No kind's label has a colon.
  subject text := substring(label FROM ': (.*)');
  wording text;
  typed_text text;
BEGIN
  SELECT coded_keys, kinds.search_words INTO field_keys, search_words FROM kinds WHERE kind = document_kind;
  FOREACH field_key IN ARRAY field_keys LOOP
    field := read_coded_field(field_key, body -> 'fields' -> field_key);
    CONTINUE WHEN field.code IS NULL;
    codes := codes || jsonb_build_object(field_key, field.code);
    english := english || jsonb_build_object(field_key, field.english);
    search_words := concat_ws(' ', search_words, field.search_words);
  END LOOP;

  CASE document_kind
    WHEN 'letter' THEN
      subject := CASE WHEN body ->> 'title' <> '' THEN label END;
      IF subject IS NOT NULL THEN search_words := NULL; END IF;
    WHEN 'attendance', 'companion' THEN
      wording := concat_ws(', ', english ->> 'date',
        coalesce('from ' || (english ->> 'arrival') || ' to ' || (english ->> 'departure'), english ->> 'partOfDay'));
      IF codes ?& '{arrival,departure}' THEN search_words := search_words || ' das'; END IF;
    WHEN 'travel-letter' THEN
      wording := concat_ws(' · ', 'Leaves ' || (english ->> 'departureDate'), 'Returns ' || (english ->> 'returnDate'));
    WHEN 'aftercare' THEN
      wording := 'Review on ' || (english ->> 'reviewDate');
    WHEN 'consent' THEN
      kind_facts := jsonb_build_object('isSignedOnScreen', body ->> 'patientSignature' IS NOT NULL);
      IF kind_facts -> 'isSignedOnScreen' = 'true' THEN
        wording := 'Signed on the screen';
        search_words := search_words || ' assinado na tela';
      ELSE
        wording := 'To be signed in ink';
        search_words := search_words || ' a assinar em papel';
      END IF;
    WHEN 'dental-plan' THEN
      -- The body has each fee as it was typed, and no total.
      wording := substring(summary FROM '^(R\$ (?:0|[1-9][0-9]{0,2}(?:,[0-9]{3}){0,3})\.[0-9]{2})(?: · |$)');
      IF wording IS NOT NULL THEN
        kind_facts := jsonb_build_object('totalCents', regexp_replace(wording, '[^0-9]', '', 'g')::bigint);
        search_words := search_words || ' ' || translate(lower(wording), '.,', ',.');
      END IF;
    ELSE
      wording := coalesce(english ->> 'urgency', english ->> 'outcome', english ->> 'questions');
  END CASE;

  typed_text := CASE WHEN document_kind IN ('aftercare', 'consent', 'consultation-request')
    THEN remove_trailing_wording(summary, coalesce(wording, ''))
    ELSE remove_leading_wording(summary, coalesce(wording, '')) END;
  facts := jsonb_build_object('type', 'other', 'kind', document_kind, 'subject', coalesce(subject, '')) ||
    -- A summary that disagrees with its body is kept whole.
    CASE WHEN typed_text IS NULL THEN jsonb_build_object('text', summary, 'codes', '{}'::jsonb)
    ELSE jsonb_build_object('text', typed_text, 'codes', codes) || kind_facts END;
END $$;

UPDATE documents SET (facts, search_text) = (
  SELECT migrated.facts, concat_ws(' ', search_text, search_words)
  FROM migrate_general_document(body, label, summary) AS migrated)
WHERE type = 'other';

DROP FUNCTION read_coded_field, remove_leading_wording, remove_trailing_wording, migrate_general_document;
DROP TABLE kinds, field_options;
`;

// A taper is one medicine. A prescription that has medicine_changes names each medicine once.
// "as needed" is the only wording in a change of regimen, and the earlier regimen is not on this row.
const prescriptionsScript = `
UPDATE documents SET
  search_text = search_text || ' receita',
  facts = (
    WITH items AS (
      SELECT item_index, item ->> 'drugName' AS drug_name, item ->> 'strength' AS strength,
        count(*) FILTER (WHERE item -> 'followsPrevious' = 'false') OVER by_index AS medicine_index,
        item -> 'followsPrevious' = 'true' AND item -> 'strength' = lag(item -> 'strength') OVER by_index
          AS repeats_strength
      FROM jsonb_array_elements(body -> 'prescriptionItems') WITH ORDINALITY AS elements (item, item_index)
      WINDOW by_index AS (ORDER BY item_index)
    ), names AS (
      SELECT medicine_index, concat_ws(' ',
        nullif((array_agg(drug_name ORDER BY item_index))[1], ''),
        string_agg(strength, ' → ' ORDER BY item_index) FILTER (WHERE strength <> '' AND repeats_strength IS NOT TRUE)
      ) AS name
      FROM items GROUP BY medicine_index
    ), medicines AS (
      SELECT name, min(medicine_index) AS first_index, (
        SELECT string_agg(change ->> 'regimenChange', '; ' ORDER BY change_index)
        FROM jsonb_path_query(medicine_changes, '$[*]') WITH ORDINALITY AS changes (change, change_index)
        WHERE change ->> 'medicineName' = name AND change ->> 'regimenChange' <> ''
      ) AS regimen_change
      FROM names WHERE name <> '' GROUP BY name, CASE WHEN medicine_changes IS NULL THEN medicine_index END
    )
    SELECT json_strip_nulls(json_build_object('type', type, 'medicines', coalesce(json_agg(
      json_build_object('name', translate(name, ${DIRECTION_ISOLATES}, ''), 'regimenChange', CASE WHEN regimen_change IS NOT NULL THEN
        json_build_object('en', regimen_change, 'pt-BR', replace(regimen_change, ', as needed', ', se necessário'))
      END) ORDER BY first_index), '[]')))
    FROM medicines)
WHERE type = 'prescription';
`;

export const documentFactsScript = `
-- The json type is read as the text that was stored, which is faster than jsonb for a list.
ALTER TABLE documents
  ADD facts json,
  ADD replacement_code text,
  DISABLE TRIGGER check_issued_document_update;

${generalDocumentsScript}
${prescriptionsScript}

UPDATE documents SET
  search_text = search_text || ' pedido de exames',
  facts = json_build_object('type', type,
    'examNames', translate(jsonb_path_query_array(body, '$.examItems[*].examName ? (@ != "")')::text,
      ${DIRECTION_ISOLATES}, '')::json)
WHERE type = 'exam';

UPDATE documents SET
  search_text = concat_ws(' ', search_text, 'atestado', CASE WHEN body ->> 'certificateDays' IS NOT NULL THEN
    concat_ws(' ', CASE body ->> 'certificateDays' WHEN '1' THEN 'dia' ELSE 'dias' END, 'de afastamento',
      'a partir ' || to_char((body ->> 'certificateStart')::date, 'DD/MM/YYYY'))
  END),
  facts = json_build_object('type', type,
    'dayCount', body -> 'certificateDays', 'startDate', body -> 'certificateStart')
WHERE type = 'certificate';

UPDATE documents original SET
  cancel_reason = NULL,
  replacement_code = replacement.verification_code,
  search_text = original.search_text || ' corrigido e substituido pelo documento'
FROM documents replacement
WHERE replacement.professional_id = original.professional_id AND replacement.id = original.replaced_by_id
  AND original.cancel_reason = 'Corrected and replaced by document ' || replacement.verification_code;

ALTER TABLE documents
  ALTER facts SET NOT NULL,
  DROP label,
  DROP summary,
  ENABLE TRIGGER check_issued_document_update;

-- Adds replacement_code to the columns that cancelling sets.
CREATE OR REPLACE FUNCTION check_issued_document_update() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  statuses CONSTANT text[] := '{draft, issued, sent, viewed, cancelled}';
  mutable_columns text[] := '{status, has_pdf}';
BEGIN
  IF array_position(statuses, NEW.status) < array_position(statuses, OLD.status) THEN
    RAISE EXCEPTION 'Document status cannot move back from % to %', OLD.status, NEW.status;
  END IF;
  IF NEW.status = 'cancelled' AND OLD.status <> 'cancelled' THEN
    mutable_columns := mutable_columns
      || ARRAY['cancelled_at', 'cancelled_date', 'cancel_reason', 'replacement_code', 'search_text'];
  END IF;
  IF NEW.status = 'cancelled' AND OLD.replaced_by_id IS NULL THEN
    mutable_columns := mutable_columns || ARRAY['replaced_by_id'];
  END IF;
  IF to_jsonb(NEW) - mutable_columns <> to_jsonb(OLD) - mutable_columns THEN
    RAISE EXCEPTION 'An issued document is immutable';
  END IF;
  RETURN NEW;
END $$;
`;
