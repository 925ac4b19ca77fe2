import { expect, test } from "vitest";
import {
  buildAction,
  buildPrescription,
  deriveList,
} from "../../../../test/support/medicineHistory";
import { layOutChart } from "./chartLayout";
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
