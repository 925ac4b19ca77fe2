import type { Localized } from "@rubrica/clinical/common";
import { getSeriesKey, type MeasuredValue, type Measurement } from "@rubrica/clinical/measurements";
import { sql } from "kysely";
import { createConflictError } from "../common/errors";
import type { Tenant } from "../db/tenantScope";

const MAX_VALUE_COUNT = 10_000;
/** With BMI and eGFR, every series of a patient fits one page. */
const MAX_SERIES_COUNT = 150;

const MESSAGES = {
  tooManyValues: {
    en: "A patient's record holds at most 10,000 values.",
    "pt-BR": "Um prontuário comporta até 10.000 valores.",
  },
  tooManySeries: {
    en: "A patient's record holds at most 150 different measurements.",
    "pt-BR": "Um prontuário comporta até 150 medidas diferentes.",
  },
} satisfies Record<string, Localized>;

/** Throws a 409 when `newValues` do not fit. Struck values count, because each read loads them. */
export async function assertWithinValueLimits(
  tenant: Tenant,
  patientId: string,
  newValues: MeasuredValue[],
): Promise<void> {
  const { rows } = await sql<Measurement & { count: number }>`
    SELECT code, unit, "isCustom" IS TRUE AS "isCustom", count(*)::integer
    FROM history_events,
      jsonb_to_recordset(details -> 'values') AS stored (code text, unit text, "isCustom" boolean)
    WHERE professional_id = ${tenant.professionalId} AND patient_id = ${patientId}
      AND type = 'measurement'
    GROUP BY code, unit, stored."isCustom"`.execute(tenant.db);

  const valueCount = rows.reduce((total, { count }) => total + count, newValues.length);
  if (valueCount > MAX_VALUE_COUNT) {
    throw createConflictError("limit_reached", MESSAGES.tooManyValues);
  }
  if (new Set([...rows, ...newValues].map(getSeriesKey)).size > MAX_SERIES_COUNT) {
    throw createConflictError("limit_reached", MESSAGES.tooManySeries);
  }
}
