import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { addCalendarDays } from "../common";
import {
  buildMeasurementSeries,
  listLatestValues,
  mergeIntoLatestValues,
  mergeIntoSeries,
  type ValuesEntry,
} from "./buildSeries";
import type { Demographics } from "./derivedValues";
import { formatDerivation } from "./formatting";
import { listLeadingMeasurements, searchMeasurements } from "./suggestions";
import { parseTypedValues } from "./typedValues";

const ADULT: Demographics = { birthDate: "1976-06-01", sex: "female" };

let entryCount = 0;

function buildEntry(date: string, textsByCode: Record<string, string>, unit?: string): ValuesEntry {
  const typedValues = Object.entries(textsByCode).map(([code, value]) => ({ code, value, unit }));
  entryCount += 1;
  return { id: `entry ${entryCount}`, date, ...parseTypedValues(typedValues), amendments: [] };
}

function listPoints(key: string, entries: ValuesEntry[], patient: Partial<Demographics> = {}) {
  const seriesList = buildMeasurementSeries(entries, { ...ADULT, ...patient });
  return seriesList.find((series) => series.key === key)?.points ?? [];
}

function listValues(...args: Parameters<typeof listPoints>) {
  return listPoints(...args).map(({ value }) => value);
}

test("points run by date, and within a day by order of writing", () => {
  const entries = [
    buildEntry("2026-03-01", { weight: "72" }),
    buildEntry("2026-03-01", { weight: "71" }),
    buildEntry("2026-01-01", { weight: "75" }),
  ];
  expect(listValues("weight", entries)).toEqual([75, 72, 71]);
});

describe("a custom measurement", () => {
  test("is one series in any case and accents", () => {
    const entries = [
      buildEntry("2026-01-01", { "Ácido fólico": "4" }, "µg/L"),
      buildEntry("2026-02-01", { "ACIDO FOLICO": "9" }, "mcg/l"),
    ];
    expect(buildMeasurementSeries(entries, ADULT)).toMatchObject([
      { code: "Ácido fólico", unit: "µg/L", points: [{ value: 4 }, { value: 9 }] },
    ]);
  });

  test("is another series in another unit", () => {
    const entries = [
      buildEntry("2026-01-01", { Waist: "90" }, "cm"),
      buildEntry("2026-02-01", { Waist: "35" }, "in"),
    ];
    expect(buildMeasurementSeries(entries, ADULT).map(({ unit }) => unit)).toEqual(["cm", "in"]);
  });

  test("joins the catalogue's series when it has one of its names", () => {
    expect(listValues("weight", [buildEntry("2026-01-01", { PESO: "3250" }, "g")])).toEqual([3.25]);
  });
});

describe("BMI", () => {
  const weight = buildEntry("2026-06-01", { weight: "72" });

  test("uses the last height up to the day of the weight", () => {
    const heights = [
      buildEntry("2001-01-01", { height: "180" }),
      buildEntry("2010-01-01", { height: "172" }),
      buildEntry("2026-06-02", { height: "160" }),
    ];
    expect(listValues("bmi", [weight, ...heights])).toEqual([24.3]);
  });

  test("names its inputs, with their dates", () => {
    const [point] = listPoints("bmi", [weight, buildEntry("2010-01-01", { height: "172" })]);
    expect(formatDerivation(point!, "en", "long")).toBe(
      "From weight 72 kg (1 June 2026) and height 172 cm (1 January 2010)",
    );
  });

  test.each([
    ["19, with a height of 30 days before", "2006-06-02", "2026-05-02", [24.3]],
    ["19, with a height of 31 days before", "2006-06-02", "2026-05-01", []],
    ["19, with a height of the next day", "2006-06-02", "2026-06-02", []],
    ["20, with a height of a year before", "2006-06-01", "2025-06-01", [24.3]],
    ["20, with a height from childhood", "2006-06-01", "2018-06-01", []],
    ["20, with only a later height", "2006-06-01", "2026-09-01", [24.3]],
  ])("at %s", (_description, birthDate, heightDate, expected) => {
    const entries = [weight, buildEntry(heightDate, { height: "172" })];
    expect(listValues("bmi", entries, { birthDate })).toEqual(expected);
  });

  test("falls back to the earlier height when the last is struck out", () => {
    const amendments = [{ valueIndex: 0, date: "2026-06-01" }];
    const struckHeight = { ...buildEntry("2026-06-01", { height: "127" }), amendments };
    const entries = [buildEntry("2010-01-01", { height: "172" }), weight, struckHeight];
    expect(listValues("bmi", entries)).toEqual([24.3]);
  });
});

describe("eGFR", () => {
  function buildCreatinine(text: string) {
    return [buildEntry("2026-06-01", { creatinine: text })];
  }

  // The examples of calculate_egfr_ckdepi, in the manual of the R package tabletools.
  test.each([
    [70, "male", "0.8", 95.2],
    [70, "female", "0.8", 79.2],
    [50, "female", "1.0", 68.6],
  ] as const)("at %i, %s, with creatinine %s is %d, rounded", (age, sex, creatinine, expected) => {
    const patient = { birthDate: `${2026 - age}-06-01`, sex };
    expect(listValues("egfr", buildCreatinine(creatinine), patient)).toEqual([
      Math.round(expected),
    ]);
  });

  // 142 × (0.5 / κ)^α × 0.9938^50, and × 1.012 if female.
  test.each([
    ["male", 124],
    ["female", 114],
  ] as const)("uses the %s exponent for a creatinine below κ", (sex, expected) => {
    expect(listValues("egfr", buildCreatinine("0.5"), { sex })).toEqual([expected]);
  });

  test("names the creatinine, the age at sampling and the sex", () => {
    const [point] = listPoints("egfr", [buildEntry("2016-05-31", { creatinine: "1" })]);
    expect(formatDerivation(point!, "pt-BR", "short")).toBe(
      "A partir de creatinina 1,0 mg/dL (31/05/2016), 39 anos, sexo feminino, CKD-EPI 2021",
    );
  });

  test.each<[string, Partial<Demographics>, number]>([
    ["on the 18th birthday", { birthDate: "2008-06-01" }, 1],
    ["a day before it", { birthDate: "2008-06-02" }, 0],
    ["with the sex “other”", { sex: "other" }, 0],
  ])("a sample %s", (_description, patient, expectedCount) => {
    expect(listPoints("egfr", buildCreatinine("1"), patient)).toHaveLength(expectedCount);
  });

  test("is an upper limit when the creatinine is a lower limit", () => {
    expect(listPoints("egfr", buildCreatinine(">15"))).toMatchObject([
      { comparator: "<", value: 3 },
    ]);
  });
});

describe("merging a phone's entries", () => {
  const entryArbitrary = fc
    .tuple(
      fc.nat(90),
      fc.record(
        {
          weight: fc.integer({ min: 50, max: 90 }).map(String),
          height: fc.integer({ min: 150, max: 190 }).map(String),
          creatinine: fc.integer({ min: 1, max: 4 }).map(String),
        },
        { requiredKeys: [] },
      ),
    )
    .map(([dayIndex, texts]) => buildEntry(addCalendarDays("2026-01-01", dayIndex), texts));
  const entriesArbitrary = fc.array(entryArbitrary);
  const patientArbitrary = fc.record({
    birthDate: fc.constantFrom("1976-06-01", "2006-02-15", "2008-02-15"),
    sex: fc.constantFrom("female", "other"),
  });

  test("gives the series that the server will", () => {
    fc.assert(
      fc.property(
        entriesArbitrary,
        entriesArbitrary,
        patientArbitrary,
        (stored, added, patient) => {
          const storedSeries = buildMeasurementSeries(stored, patient);
          expect(mergeIntoSeries(storedSeries, added, patient)).toEqual(
            buildMeasurementSeries([...stored, ...added], patient),
          );
        },
      ),
    );
  });

  test("gives the latest values that the server will, after a new visit", () => {
    fc.assert(
      fc.property(entriesArbitrary, entryArbitrary, patientArbitrary, (stored, entry, patient) => {
        const visit = { ...entry, date: "2026-04-02" };
        const storedValues = listLatestValues(buildMeasurementSeries(stored, patient));
        expect(mergeIntoLatestValues(storedValues, [visit], patient)).toEqual(
          listLatestValues(buildMeasurementSeries([...stored, visit], patient)),
        );
      }),
      { numRuns: 300 },
    );
  });

  test("leaves the server's latest values unchanged when there are none", () => {
    fc.assert(
      fc.property(entriesArbitrary, patientArbitrary, (stored, patient) => {
        const storedValues = listLatestValues(buildMeasurementSeries(stored, patient));
        expect(mergeIntoLatestValues(storedValues, [], patient)).toEqual(storedValues);
      }),
      { numRuns: 300 },
    );
  });

  test("keeps a repeated pressure as the latest after a strike in the day's first entry", () => {
    const firstEntry = buildEntry("2026-01-01", { "blood-pressure": "17x10", weight: "27" });
    const entries = [firstEntry, buildEntry("2026-01-01", { "blood-pressure": "14x9" })];
    const storedValues = listLatestValues(buildMeasurementSeries(entries, ADULT));
    const struckEntry = { ...firstEntry, amendments: [{ valueIndex: 1, date: "2026-01-01" }] };

    expect(mergeIntoLatestValues(storedValues, [struckEntry], ADULT)).toMatchObject([
      { code: "blood-pressure", latest: { value: 140 }, previous: { value: 170 } },
    ]);
  });

  test("counts an entry once when the series already holds it", () => {
    const entry = buildEntry("2026-01-01", { weight: "72" });
    const seriesList = buildMeasurementSeries([entry], ADULT);
    expect(mergeIntoSeries(seriesList, [entry, entry], ADULT)).toEqual(seriesList);
  });
});

describe("suggestions", () => {
  const entries = [
    buildEntry("2020-01-01", { pulse: "70", ldl: "130" }),
    buildEntry("2026-01-01", {
      tsh: "2",
      hba1c: "7",
      creatinine: "1",
      weight: "72",
      height: "172",
    }),
    buildEntry("2026-01-01", { Cintura: "90" }, "cm"),
  ];
  const latestValues = listLatestValues(buildMeasurementSeries(entries, ADULT));

  test("a form leads with the six most recent measurements that can be typed", () => {
    expect(listLeadingMeasurements(latestValues).map(({ code }) => code)).toEqual([
      "weight",
      "height",
      "hba1c",
      "creatinine",
      "tsh",
      "Cintura",
    ]);
  });

  test.each([
    ["glicada", "hba1c"],
    ["PA", "blood-pressure"],
    ["pressao", "blood-pressure"],
    ["k", "potassium"],
    ["hemoglobina", "hemoglobin"],
    ["phq9", "phq-9"],
    ["colest", "ldl"],
    ["cint", "Cintura"],
    ["imc", undefined],
  ])("%j finds %s first", (searchText, expected) => {
    expect(searchMeasurements(searchText, latestValues)[0]?.code).toBe(expected);
  });
});
