import { randomUUID } from "node:crypto";
import { DEFAULT_CONDITION_FIELDS, type Condition } from "@rubrica/clinical/conditions";
import {
  buildMeasurementSeries,
  listLatestValues,
  type LatestValue,
  type MeasuredValue,
} from "@rubrica/clinical/measurements";

function buildCondition(fields: Partial<Condition>): Condition {
  const identity = { id: randomUUID(), patientId: randomUUID(), revision: 1 };
  return { ...identity, ...DEFAULT_CONDITION_FIELDS, ...fields };
}

export const HYPERTENSION = buildCondition({ name: "Hypertension", icdCode: "I10", since: "2012" });
export const PROSTHESIS = buildCondition({
  name: "Mitral prosthesis",
  kind: "procedure",
  since: "2015-03",
});
export const ASTHMA = buildCondition({ name: "Asthma" });
export const RESOLVED_PNEUMONIA = buildCondition({ name: "Pneumonia", status: "resolved" });
export const PRIVATE_DEPRESSION = buildCondition({ name: "Depression", isPrivate: true });

/** Of Ana Teste, from one entry for each of `readings`. */
export function buildLatestValues(
  ...readings: (MeasuredValue & { date: string })[]
): LatestValue[] {
  const entries = readings.map(({ date, ...value }) => ({
    id: randomUUID(),
    date,
    values: [value],
    amendments: [],
  }));
  return listLatestValues(
    buildMeasurementSeries(entries, { birthDate: "1990-01-01", sex: "female" }),
  );
}
