import { isDeepStrictEqual } from "node:util";
import { createLocalized, formatShortDate, type Localized } from "@rubrica/clinical/common";
import { describeHistoryEntry, type MeasurementHistoryEntry } from "@rubrica/clinical/history";
import {
  buildMeasurementFacts,
  findStrikeDate,
  parseTypedValues,
  type CreateMeasurementsRequest,
} from "@rubrica/clinical/measurements";
import { findLifetimeDateError } from "@rubrica/clinical/patients";
import { appendAnswerEvent } from "../answers/appendAnswer";
import { refreshAnsweredRequest } from "../answers/requestTracking";
import { createConflictError, createNotFoundError, createValidationError } from "../common/errors";
import { ALREADY_SAVED, SAVED_IN_OTHER_RECORD } from "../common/recordMessages";
import { getWritingTime } from "../common/writingTime";
import type { Tenant } from "../db/tenantScope";
import { lockPatient } from "../patients/queries";
import { cacheLatestValues } from "./latestValues";
import { findMeasurementEntry, getMeasurementEntry, listStoredEntries } from "./queries";
import { assertWithinValueLimits } from "./valueLimits";

function createSavedValuesMessage(entry: MeasurementHistoryEntry): Localized {
  return createLocalized((language) => {
    const { summary } = describeHistoryEntry(entry, language);
    return `${ALREADY_SAVED[language]}: ${formatShortDate(entry.date, language)}, ${summary}`;
  });
}

/** A repeated request returns the stored entry. A used id with other content is a 409. */
export async function createMeasurements(
  tenant: Tenant,
  patientId: string,
  request: CreateMeasurementsRequest,
): Promise<MeasurementHistoryEntry> {
  const { id, date, answersId } = request;
  const patient = await lockPatient(tenant, patientId);
  const { values, errors } = parseTypedValues(request.values);
  if (Object.keys(errors).length > 0) throw createValidationError(errors);

  const storedEntry = await findMeasurementEntry(tenant, patientId, id);
  if (storedEntry) {
    const isRepeat = isDeepStrictEqual(
      [storedEntry.date, storedEntry.values, storedEntry.answersId],
      [date, values, answersId],
    );
    if (isRepeat) return storedEntry;
    throw createConflictError("id_in_use", createSavedValuesMessage(storedEntry));
  }

  const dateError = findLifetimeDateError(date, { ...patient, today: tenant.today });
  if (dateError) throw createValidationError({ date: dateError });

  const createdAt = getWritingTime(request.writtenAt, tenant.now);
  const facts = buildMeasurementFacts(values, tenant.today, createdAt.toISOString());
  await appendAnswerEvent(tenant, patientId, facts, { id, date, createdAt, answersId });
  const entry = await findMeasurementEntry(tenant, patientId, id);
  if (!entry) throw createConflictError("id_in_use", SAVED_IN_OTHER_RECORD);

  const entries = await listStoredEntries(tenant, patientId);
  assertWithinValueLimits(entries);
  await cacheLatestValues(tenant, patient, entries);
  return entry;
}

/** Striking out a value again changes nothing. */
export async function strikeValue(
  tenant: Tenant,
  patientId: string,
  entryId: string,
  valueIndex: number,
): Promise<MeasurementHistoryEntry> {
  const patient = await lockPatient(tenant, patientId);
  const entry = await getMeasurementEntry(tenant, patientId, entryId);
  if (valueIndex >= entry.values.length) throw createNotFoundError("value");
  if (findStrikeDate(entry, valueIndex)) return entry;

  await tenant.db
    .updateTable("history_events")
    .set({ amendments: JSON.stringify([...entry.amendments, { valueIndex, date: tenant.today }]) })
    .where("professional_id", "=", tenant.professionalId)
    .where("id", "=", entryId)
    .execute();
  await cacheLatestValues(tenant, patient, await listStoredEntries(tenant, patientId));
  await refreshAnsweredRequest(tenant, patientId, entry.answersId);
  return getMeasurementEntry(tenant, patientId, entryId);
}
