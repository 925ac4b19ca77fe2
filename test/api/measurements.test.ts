import type { ErrorBody, Page } from "@rubrica/clinical/common";
import type { HistoryPage } from "@rubrica/clinical/history";
import { listLatestValues, type MeasurementSeries } from "@rubrica/clinical/measurements";
import { beforeEach, describe, expect, test } from "vitest";
import { addAcceptLanguage } from "../support/apiClient";
import { createNote } from "../support/historyRecords";
import { copyRow } from "../support/largeRecords";
import {
  buildValuesRequest,
  getSeriesValues,
  recordValues,
  strikeValue,
} from "../support/measurementRecords";
import { createPatient } from "../support/records";
import { createBeforeEach, setUpAccount, setUpPatient } from "../support/setUpRecords";
import { setUpTestServer } from "../support/testServer";

const server = setUpTestServer();
const account = setUpAccount(server);
const patient = setUpPatient(account, { birthDate: "1975-01-01", sex: "female" });

beforeEach(() => server.setTime("2027-01-31T22:30:00-03:00"));

function postValues(body: object, client = account) {
  return client.request<ErrorBody>("POST", `/patients/${patient.id}/measurements`, body);
}

function getSeriesPage(queryString = "") {
  return account.get<Page<MeasurementSeries>>(
    `/patients/${patient.id}/measurements?${queryString}`,
  );
}

function getHistory(queryString = "includeOverview=true") {
  return account.get<HistoryPage>(`/patients/${patient.id}/history?${queryString}`);
}

test("typed values come back as series of numbers, oldest first", async () => {
  await recordValues(account, patient.id, { "blood-pressure": "13x8", hba1c: "7,2" });
  await recordValues(account, patient.id, { hba1c: " 9.1% " }, { date: "2024-11-02" });

  expect(await getSeriesPage()).toMatchObject({
    items: [
      {
        code: "blood-pressure",
        unit: "mmHg",
        points: [{ date: "2025-03-10", value: 130, secondValue: 80 }],
      },
      {
        code: "hba1c",
        unit: "%",
        points: [
          { date: "2024-11-02", value: 9.1 },
          { date: "2025-03-10", value: 7.2 },
        ],
      },
    ],
    nextCursor: null,
  });
});

test("the series page by cursor", async () => {
  await recordValues(account, patient.id, { weight: "72", height: "1,72" });

  const firstPage = await getSeriesPage("limit=2");
  const secondPage = await getSeriesPage(`limit=2&cursor=${firstPage.nextCursor}`);

  expect(firstPage.items.map(({ code }) => code)).toEqual(["weight", "height"]);
  expect(secondPage).toMatchObject({ items: [{ code: "bmi" }], nextCursor: null });
});

test.each([
  [{ code: "ferritin", value: 3.125 }, { ferritin: [3.125] }],
  [{ code: "weight", value: "3.250", unit: "g" }, { weight: [3.25] }],
  [
    { code: "creatinine", value: 40, unit: "mg/dL" },
    { creatinine: [40], egfr: [1] },
  ],
  [{ code: " Weight ", value: "72", unit: null }, { weight: [72] }],
  [{ code: "Cintura", value: "88,5", unit: "cm" }, { "cintura [cm]": [88.5] }],
  [{ code: "constructor", value: "1", unit: "__proto__" }, { "constructor [__proto__]": [1] }],
])("%j is recorded", async (value, expected) => {
  await postValues(buildValuesRequest({}, { values: [value] }));

  expect(await getSeriesValues(account, patient.id)).toEqual(expected);
});

test.each([
  ["values.1.value", { code: "blood-pressure", value: "80/130" }],
  ["values.1.value", { code: "leukocytes", value: "250.000" }],
  ["values.1.value", { code: "creatinine", value: 62 }],
  ["values.1.value", { code: "height", value: " " }],
  ["values.1.unit", { code: "creatinine", value: "62", unit: "µmol/L" }],
  ["values.1.unit", { code: "wieght", value: "72" }],
  ["values.1.code", { code: "bmi", value: "24" }],
])("a wrong %s in %j refuses the whole entry", async (path, value) => {
  const values = [{ code: "weight", value: "72" }, value];

  const { status, body } = await postValues(buildValuesRequest({}, { values }));

  expect([status, Object.keys(body.fields!)]).toEqual([422, [path]]);
  expect((await getHistory()).items).toEqual([]);
});

test.each([
  ["date", { date: "2027-02-01" }],
  ["date", { date: "1974-12-31" }],
  ["values", { values: [] }],
])("a wrong %s in %j is refused", async (path, fields) => {
  const { status, body } = await postValues(buildValuesRequest({ weight: "72" }, fields));

  expect([status, Object.keys(body.fields!)]).toEqual([422, [path]]);
});

test("an ambiguous value is refused with both spellings, in the caller's language", async () => {
  const client = addAcceptLanguage(account, "pt-BR");

  const { body } = await postValues(buildValuesRequest({ ferritin: "3,250" }), client);

  expect(body.message).toBe("“3,250” pode ser lido de duas formas. Escreva 3,25 ou 3250.");
});

describe("a used id", () => {
  const request = buildValuesRequest({ "blood-pressure": "13x8", tsh: "<0,01" });

  test("records the same values once", async () => {
    const [first, second] = await Promise.all([postValues(request), postValues(request)]);

    expect([second.status, second.body]).toEqual([200, first.body]);
    expect((await getHistory()).items).toHaveLength(1);
  });

  test("with other values says what is stored", async () => {
    await postValues(request);

    const { body } = await postValues(buildValuesRequest({ weight: "72" }, { id: request.id }));

    expect(body).toEqual({
      code: "id_in_use",
      message: "Already saved as: 10 Mar 2025, Blood pressure 130/80 mmHg · TSH <0.01 mIU/L",
    });
  });

  test("of another patient's values is a conflict", async () => {
    const otherPatient = await createPatient(account);
    await account.post(`/patients/${otherPatient.id}/measurements`, request);

    expect((await postValues(request)).status).toBe(409);
  });
});

test.each([
  ["en", "Measurements and results", "Weight 72.5 kg · Platelets 250,000/mm³"],
  ["pt-BR", "Medidas e resultados", "Peso 72,5 kg · Plaquetas 250.000/mm³"],
])("the timeline words the values in %s", async (language, label, summary) => {
  await recordValues(account, patient.id, { weight: "72,5", platelets: "250.000" });

  const client = addAcceptLanguage(account, language);
  const { items } = await client.get<HistoryPage>(`/patients/${patient.id}/history`);

  expect(items).toMatchObject([{ type: "measurement", date: "2025-03-10", label, summary }]);
});

test.each(["type=measurement", "q=glicada", "q=hba1c 7,2", "q=platelets 250000"])(
  "%s finds the entry",
  async (queryString) => {
    const { id } = await recordValues(account, patient.id, { hba1c: "7.2", platelets: "250 mil" });
    await createNote(account, patient.id);

    expect((await getHistory(queryString)).items).toMatchObject([{ id }]);
  },
);

test("the overview has each latest value with the one before", async () => {
  await recordValues(account, patient.id, { hba1c: "7,2" }, { date: "2026-09-01" });
  await recordValues(account, patient.id, { hba1c: "9,1", tsh: "2" }, { date: "2026-01-01" });
  await recordValues(account, patient.id, { hba1c: "8" }, { date: "2026-05-01" });

  expect((await getHistory()).overview?.latestValues).toMatchObject([
    {
      code: "hba1c",
      latest: { date: "2026-09-01", value: 7.2 },
      previous: { date: "2026-05-01", value: 8 },
    },
    { code: "tsh", latest: { date: "2026-01-01", value: 2 }, previous: null },
  ]);
});

test("the overview agrees with the series after simultaneous changes", async () => {
  const entry = await recordValues(account, patient.id, { height: "127", creatinine: "1" });

  await Promise.all([
    recordValues(account, patient.id, { weight: "72", height: "172" }),
    strikeValue(account, patient.id, entry.id, 0),
    account.patch(`/patients/${patient.id}`, { revision: patient.revision, sex: "male" }),
    recordValues(account, patient.id, { weight: "71", creatinine: "2" }),
    strikeValue(account, patient.id, entry.id, 1),
  ]);

  const { items } = await getSeriesPage();
  expect((await getHistory()).overview?.latestValues).toEqual(listLatestValues(items));
});

describe("derived values", () => {
  beforeEach(() => recordValues(account, patient.id, { weight: "72", creatinine: "1,0" }));

  async function getLatestValue(key: string) {
    const { overview } = await getHistory();
    return overview?.latestValues.find((value) => value.key === key)?.latest.value;
  }

  test.each(["BMI", "IMC", "eGFR", "TFG"])(
    "a search for %s finds their entry",
    async (searchText) => {
      await recordValues(account, patient.id, { pulse: "70" });

      expect((await getHistory(`q=${searchText}`)).items).toMatchObject([
        { summary: "Weight 72 kg · Creatinine 1.0 mg/dL" },
      ]);
    },
  );

  test("a backdated height gives an earlier weight its BMI", async () => {
    await recordValues(account, patient.id, { height: "1,72" }, { date: "2020-01-01" });

    expect(await getLatestValue("bmi")).toBe(24.3);
  });

  test.each([
    [{ name: "Ana Souza" }, 69],
    [{ sex: "male" }, 92],
    [{ sex: "other" }, undefined],
    [{ birthDate: "1955-01-01" }, 61],
    [{ birthDate: "2015-01-01" }, undefined],
  ])("after the correction %j, eGFR is %s", async (fields, expected) => {
    await account.patch(`/patients/${patient.id}`, { revision: patient.revision, ...fields });

    expect(await getLatestValue("egfr")).toBe(expected);
  });
});

describe("a struck value", () => {
  const entry = createBeforeEach(async () => {
    const { id } = await recordValues(account, patient.id, { height: "172", weight: "27" });
    return strikeValue(account, patient.id, id, 1);
  });

  test("leaves the series, with the BMI that came from it", async () => {
    expect(await getSeriesValues(account, patient.id)).toEqual({ height: [172] });
  });

  test("leaves the latest values", async () => {
    expect((await getHistory()).overview?.latestValues).toMatchObject([{ code: "height" }]);
  });

  test("stays on the timeline, marked", async () => {
    expect((await getHistory()).items).toMatchObject([
      {
        summary: "Height 172 cm · Weight 27 kg (struck out)",
        amendments: [{ valueIndex: 1, date: "2027-01-31" }],
      },
    ]);
  });

  test("is marked when a search finds it", async () => {
    expect((await getHistory("q=weight 27")).items).toMatchObject([
      { summary: "Height 172 cm · Weight 27 kg (struck out)" },
    ]);
  });

  test("is struck once, however often it is requested", async () => {
    expect(await strikeValue(account, patient.id, entry.id, 1)).toEqual(entry);
  });

  test("must exist", async () => {
    await expect(strikeValue(account, patient.id, entry.id, 2)).rejects.toThrow("404");
  });
});

describe("a patient's record", () => {
  function buildCustomValues(count: number, unit: string) {
    return Array.from({ length: count }, (_, index) => ({
      code: `Test ${index}`,
      value: "1",
      unit,
    }));
  }

  test("holds at most 10,000 values", async () => {
    const { id } = await recordValues(
      account,
      patient.id,
      {},
      { values: buildCustomValues(100, "g") },
    );
    await copyRow(server.context.pool, { table: "history_events", id, copyCount: 99 });

    await expect(recordValues(account, patient.id, { weight: "72" })).rejects.toThrow(
      /409.*limit_reached.*10,000 values/,
    );
  });

  test("holds at most 150 different measurements", async () => {
    await recordValues(account, patient.id, {}, { values: buildCustomValues(100, "g") });
    await recordValues(account, patient.id, {}, { values: buildCustomValues(50, "mL") });

    await expect(recordValues(account, patient.id, { weight: "72" })).rejects.toThrow(
      /409.*limit_reached.*150 different/,
    );
  });
});
