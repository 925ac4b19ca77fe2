import { describe, expect, test } from "vitest";
import {
  buildAction,
  buildOutsideMedicine,
  buildPrescription,
  deriveList,
} from "../../../../test/support/medicineHistory";
import type { PrescriptionItem } from "../documents";
import { chooseChartDayCount, layOutChart, type ChartRow } from "./chartLayout";
import { listAxisTicks } from "./chartTicks";

const IBUPROFEN = { drugName: "Ibuprofen", strength: "400 mg", durationDays: 5 };
const first = buildPrescription("2027-03-01", IBUPROFEN);
const second = buildPrescription("2027-03-11", { ...IBUPROFEN, strength: "600 mg" });
const events = [first, second, buildAction("2027-03-12", second, { note: "heartburn" })];
const [row] = layOutChart(deriveList("2027-03-20", events), null, "en").rows;

test("two courses have a gap between them and a mark at the stop", () => {
  expect(row?.segments).toMatchObject([
    { kind: "past", start: 0, end: 0.25, isStopped: false },
    { kind: "gap", start: 0.25, end: 0.5 },
    { kind: "past", start: 0.5, end: 0.6, isStopped: true },
  ]);
});

test("the text equivalent gives every bar's dates, dose and outcome", () => {
  expect(row?.segments.map((segment) => segment.description)).toEqual([
    "1 Mar 2027 to 5 Mar 2027: 400 mg, 1 tablet, Once a day; course ended",
    "6 Mar 2027 to 10 Mar 2027: gap, not prescribed",
    "11 Mar 2027 to 12 Mar 2027: 600 mg, 1 tablet, Once a day; stopped: Adverse reaction (heartburn)",
  ]);
});

test("the text equivalent is worded in Portuguese, around the values as they were typed", () => {
  const { rows } = layOutChart(deriveList("2027-03-20", events), null, "pt-BR");

  expect(rows[0]?.segments.map((segment) => segment.description)).toEqual([
    "01/03/2027 a 05/03/2027: 400 mg, 1 tablet, Once a day; período encerrado",
    "06/03/2027 a 10/03/2027: intervalo sem prescrição",
    "11/03/2027 a 12/03/2027: 600 mg, 1 tablet, Once a day; suspenso: Reação adversa (heartburn)",
  ]);
});

test("a row names its changes of strength", () => {
  expect(row?.doses).toBe("400 mg → 600 mg");
});

test("a medicine that ended before the period has no row", () => {
  expect(layOutChart(deriveList("2027-12-01", events), 90, "en").rows).toEqual([]);
});

test("a taper is one row, with its remaining steps after today", () => {
  const steps = ["40 mg", "20 mg", "10 mg"].map((strength, index) => ({
    drugName: "Prednisone",
    strength,
    durationDays: 5,
    followsPrevious: index > 0,
  }));
  const list = deriveList("2027-03-07", [buildPrescription("2027-03-01", ...steps)]);

  expect(layOutChart(list, null, "en")).toMatchObject({
    axis: { endDate: "2027-03-15" },
    rows: [{ segments: [{ kind: "past" }, { kind: "current" }, { kind: "upcoming", end: 1 }] }],
  });
});

test("an upcoming course shares the row of the same medicine", () => {
  const later = buildPrescription("2027-03-02", { ...IBUPROFEN, startDate: "2027-03-20" });

  expect(layOutChart(deriveList("2027-03-03", [first, later]), null, "en").rows).toMatchObject([
    { segments: [{ kind: "current" }, { kind: "upcoming" }] },
  ]);
});

test("the last 90 days look at most 30 days ahead", () => {
  const later = buildPrescription("2027-03-01", { ...IBUPROFEN, startDate: "2027-12-01" });

  expect(layOutChart(deriveList("2027-03-01", [later]), 90, "en")).toMatchObject({
    axis: { endDate: "2027-03-31" },
    todayPosition: 0.75,
    rows: [],
  });
});

describe("doses", () => {
  const METFORMIN = { drugName: "Metformin", strength: "500 mg", continuousUse: true };

  /** One prescription of metformin a month, from January on. */
  function layOutMetformin(...changes: Partial<PrescriptionItem>[]): ChartRow[] {
    const prescriptions = changes.map((change, index) =>
      buildPrescription(`2027-0${index + 1}-01`, { ...METFORMIN, ...change }),
    );
    const statin = buildPrescription("2027-01-01", {
      drugName: "Atorvastatin",
      continuousUse: true,
    });
    return layOutChart(deriveList("2027-12-01", [statin, ...prescriptions]), null, "en").rows;
  }

  test.each([
    [{ strength: "850 mg" }, ["500 mg", "850 mg"]],
    [{ dose: "2 tablets" }, ["500 mg, 1 tablet", "500 mg, 2 tablets"]],
    [{ frequency: "duas vezes ao dia" }, ["500 mg, 1×/d", "500 mg, 2×/d"]],
    [{ frequency: "Every 8 hours" }, ["500 mg, 1×/d", "500 mg, 8/8 h"]],
    [{ drugName: "Metformin XR" }, ["Metformin 500 mg", "Metformin XR 500 mg"]],
    [{ frequency: "With meals" }, ["500 mg, 1×/d", "500 mg, With meals"]],
  ])("after the change %j, the bars read %j", (change, expectedLabels) => {
    const [metformin] = layOutMetformin({}, change);
    expect(metformin?.segments.map((segment) => segment.doseLabel)).toEqual(expectedLabels);
  });

  test("a medicine whose dose changed comes first", () => {
    const rows = layOutMetformin({}, { strength: "850 mg" });
    expect(rows.map(({ name }) => name)).toEqual(["Metformin", "Atorvastatin"]);
  });

  test("two doses that are taken together have a lane each", () => {
    const [, metformin] = layOutMetformin({}, { strength: "850 mg", relationToCurrent: "adds" });
    expect(metformin).toMatchObject({
      doses: "500 mg + 850 mg",
      segments: [{ laneIndex: 0 }, { laneIndex: 1 }],
    });
  });

  test("a supply of another prescriber's dose is no second dose", () => {
    const supply = { ...METFORMIN, continuousUse: false, durationDays: 30 };
    const list = deriveList("2027-12-01", [
      buildOutsideMedicine("2027-01-01", METFORMIN),
      buildPrescription("2027-03-01", { ...supply, relationToCurrent: "adds" }),
    ]);
    expect(layOutChart(list, null, "en").rows[0]?.doses).toBe("500 mg");
  });

  test("a long sequence keeps its latest doses", () => {
    const changes = [1, 2, 3, 4, 5].map((gramCount) => ({ strength: `${gramCount} g` }));
    expect(layOutMetformin(...changes)[0]?.doses).toBe("… → 2 g → 3 g → 4 g → 5 g");
  });
});

test("the whole history reaches back past a value that is older than every medicine", () => {
  const { axis } = layOutChart(deriveList("2027-03-20", events), null, "en", "2026-03-21");
  expect(axis).toEqual({ startDate: "2026-01-15", endDate: "2027-03-20" });
});

test.each([
  ["2027-03-20", 365],
  ["2025-06-01", 1096],
  ["2020-01-01", null],
])("beside a medicine of 2010, values from %s open on %s days", (firstValueDate, expectedCount) => {
  const losartan = buildPrescription("2010-01-01", { drugName: "Losartan", continuousUse: true });
  expect(chooseChartDayCount(deriveList("2027-03-20", [losartan]), firstValueDate)).toBe(
    expectedCount,
  );
});

test.each([
  ["2026-12-21", ["2027", "Feb", "Mar"]],
  ["2026-03-21", ["Apr", "Jul", "Oct", "2027"]],
  ["2024-03-21", ["2025", "2026", "2027"]],
  ["2007-03-21", ["2010", "2015", "2020", "2025"]],
])("an axis from %s to 20 March 2027 has the ticks %j", (startDate, expectedLabels) => {
  const ticks = listAxisTicks({ startDate, endDate: "2027-03-20" }, "en");
  expect(ticks.map((tick) => tick.label)).toEqual(expectedLabels);
});

test("the ticks name the months in Portuguese", () => {
  const ticks = listAxisTicks({ startDate: "2026-03-21", endDate: "2027-03-20" }, "pt-BR");
  expect(ticks.map((tick) => tick.label)).toEqual(["abr", "jul", "out", "2027"]);
});
