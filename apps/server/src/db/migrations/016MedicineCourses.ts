export const medicineCoursesScript = `
CREATE FUNCTION add_item_defaults(items jsonb) RETURNS jsonb LANGUAGE sql AS $$
  SELECT coalesce(
    jsonb_agg(
      '{"asNeeded": false, "followsPrevious": false, "takenTogether": false,
        "startDate": null, "startDelayDays": null, "replacedCourseId": null}'::jsonb || item
      ORDER BY item_index),
    '[]')
  FROM jsonb_array_elements(items) WITH ORDINALITY AS elements (item, item_index)
$$;

-- An issued item gains only empty fields. Its printout is not touched.
ALTER TABLE documents DISABLE TRIGGER check_issued_document_update;
UPDATE documents
  SET body = jsonb_set(body, '{prescriptionItems}', add_item_defaults(body -> 'prescriptionItems'))
  WHERE type = 'prescription';
ALTER TABLE documents ENABLE TRIGGER check_issued_document_update;
UPDATE templates
  SET body = jsonb_set(body, '{prescriptionItems}', add_item_defaults(body -> 'prescriptionItems'))
  WHERE body ->> 'type' = 'prescription';
UPDATE protocols SET prescription_items = add_item_defaults(prescription_items);
UPDATE outside_medicines SET item = add_item_defaults(jsonb_build_array(item)) -> 0;
DROP FUNCTION add_item_defaults;

-- Null for a draft, and for a document that the first release issued.
ALTER TABLE documents ADD COLUMN medicine_changes jsonb;

ALTER TABLE outside_medicines ADD COLUMN is_first_release boolean NOT NULL DEFAULT true;
ALTER TABLE outside_medicines ALTER COLUMN is_first_release SET DEFAULT false;

-- The timeline entry of an outside medicine has the professional's day of recording.
ALTER TABLE outside_medicines ADD COLUMN recorded_date date;
UPDATE outside_medicines medicine SET recorded_date = coalesce(
  (SELECT min(calendar_date) FROM history_events event
    WHERE event.professional_id = medicine.professional_id AND event.patient_id = medicine.patient_id
      AND event.details @> jsonb_build_object('action', 'outside', 'courseId', medicine.id)),
  created_at::date);
ALTER TABLE outside_medicines ALTER COLUMN recorded_date SET NOT NULL;

ALTER TABLE medicine_actions
  DROP CONSTRAINT medicine_actions_type_check,
  ADD CHECK (type IN ('stop', 'finish', 'continue', 'confirm')),
  ADD COLUMN recorded_date date,
  ADD COLUMN ends_later_courses boolean NOT NULL DEFAULT false,
  ADD COLUMN ends_upcoming_courses boolean NOT NULL DEFAULT false,
  ADD COLUMN reaction_grade text CHECK (reaction_grade IN ('serious', 'side-effect')),
  ADD COLUMN added_allergies text[] NOT NULL DEFAULT '{}';
-- A stored stop of a whole medicine ended every dose on record, even one that began after its date.
-- UTC+14 gives the latest day on which it can have been recorded.
UPDATE medicine_actions SET
  recorded_date = ((created_at AT TIME ZONE 'UTC') + interval '14 hours')::date,
  ends_later_courses = (type = 'stop' AND scope = 'medicine');
ALTER TABLE medicine_actions ALTER COLUMN recorded_date SET NOT NULL;
`;
