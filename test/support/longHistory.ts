import { addCalendarDays, type CalendarDate } from "@rubrica/clinical/common";
import type pg from "pg";
import type { TestAccount } from "./apiClient";
import { createAttachment } from "./attachments";
import { copyRow } from "./largeRecords";
import { recordValues } from "./measurementRecords";

/** The rows are spread evenly over the `dayCount` days that end on `lastDate`. */
export type HistoryTarget = {
  pool: pg.Pool;
  account: TestAccount;
  patientId: string;
  lastDate: CalendarDate;
  dayCount: number;
};

const VALUE_SETS: Record<string, string>[] = [
  { "blood-pressure": "130/80", weight: "77", height: "161", hba1c: "6.8" },
  { "blood-pressure": "138/86", weight: "78", creatinine: "0.9", potassium: "4.4" },
  { "blood-pressure": "146/90", weight: "80", hba1c: "7.9", ldl: "126" },
  { "blood-pressure": "134/84", pulse: "72", hba1c: "7.3", creatinine: "1.1" },
  { "blood-pressure": "126/78", pulse: "68", weight: "76", ldl: "78" },
];

/** `valueCount` must be a multiple of the 20 values in `VALUE_SETS`. */
export async function insertValues(target: HistoryTarget, valueCount: number): Promise<void> {
  const { pool, account, patientId, lastDate: date, dayCount } = target;
  const repeatCount = valueCount / VALUE_SETS.flatMap(Object.keys).length;
  for (const [index, valueSet] of VALUE_SETS.entries()) {
    const { id } = await recordValues(account, patientId, valueSet, { date });
    const daysAgo = `(generate_series - ${index / VALUE_SETS.length}) * ${dayCount / repeatCount}`;
    await copyRow(
      pool,
      { table: "history_events", id, copyCount: repeatCount - 2 },
      { calendar_date: `calendar_date - (${daysAgo})::integer` },
    );
    // The oldest comes last and through the API, which refreshes the stored latest values.
    await recordValues(account, patientId, valueSet, { date: addCalendarDays(date, -dayCount) });
  }
}

/** Makes $2 copies of the photo $1, $3 days apart, each with its own stored files. */
const COPY_PHOTO_SQL = `
  WITH copies AS (
    SELECT attachments.*, (position * $3::float8)::integer AS days_ago, gen_random_uuid() AS new_id,
      gen_random_uuid() AS new_file_id, gen_random_uuid() AS new_thumbnail_id
    FROM attachments, generate_series(1, $2) AS position WHERE id = $1
  ), file_ids AS (
    SELECT file_id AS old_id, new_file_id AS new_id FROM copies
    UNION ALL SELECT thumbnail_id, new_thumbnail_id FROM copies
  ), copied_files AS (
    INSERT INTO files (professional_id, id, media_type, byte_count)
    SELECT professional_id, new_id, media_type, byte_count FROM files JOIN file_ids ON old_id = id
  ), copied_chunks AS (
    INSERT INTO file_chunks (professional_id, file_id, byte_offset, content)
    SELECT professional_id, new_id, byte_offset, content
    FROM file_chunks JOIN file_ids ON old_id = file_id
  ), copied_events AS (
    INSERT INTO history_events (professional_id, patient_id, id, type, details, search_text,
      calendar_date, created_at)
    SELECT professional_id, patient_id, new_id, type, details, search_text,
      calendar_date - days_ago, created_at
    FROM history_events JOIN copies USING (professional_id, patient_id, id)
  )
  INSERT INTO attachments (professional_id, patient_id, id, file_id, thumbnail_id, upload_hash,
    byte_count)
  SELECT professional_id, patient_id, new_id, new_file_id, new_thumbnail_id, upload_hash, byte_count
  FROM copies`;

export async function insertPhotos(
  { pool, account, patientId, lastDate: date, dayCount }: HistoryTarget,
  photoCount: number,
  options: { content?: Buffer; teeth?: string } = {},
): Promise<void> {
  const { id } = await createAttachment(account, patientId, { date, ...options });
  await pool.query(COPY_PHOTO_SQL, [id, photoCount - 1, dayCount / photoCount]);
}
