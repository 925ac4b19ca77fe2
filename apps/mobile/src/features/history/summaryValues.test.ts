import type { LatestValue, MeasurementCode } from "@rubrica/clinical/measurements";
import { listSummaryValues } from "./summaryValues";

function buildValue(code: MeasurementCode, date = "2027-01-06"): LatestValue {
  const latest = { date, value: 1, entryId: code, valueIndex: 0 };
  return { key: code, code, unit: "", latest, previous: null };
}

function listSummaryKeys(values: LatestValue[]): string[] {
  return listSummaryValues(values).map(({ key }) => key);
}

test("vital signs do not crowd an older result out of the summary", () => {
  const codes = [
    "blood-pressure",
    "pulse",
    "temperature",
    "oxygen-saturation",
    "weight",
    "height",
    "bmi",
  ] as const;
  const values = [...codes.map((code) => buildValue(code)), buildValue("hba1c", "2026-10-01")];

  expect(listSummaryKeys(values)).toEqual(["blood-pressure", "weight", "hba1c"]);
});

test("the newer of two results comes first", () => {
  const values = [buildValue("hba1c", "2026-10-01"), buildValue("phq-9")];

  expect(listSummaryKeys(values)).toEqual(["phq-9", "hba1c"]);
});
