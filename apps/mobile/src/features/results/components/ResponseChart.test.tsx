import { randomUUID } from "node:crypto";
import { fireEvent, fireEventAsync, screen } from "@testing-library/react-native";
import { renderInApp } from "../../../../../../test/native/renderInApp";
import { buildPrescription, deriveList } from "../../../../../../test/support/medicineHistory";
import type { Treatment } from "../hooks/useTreatment";
import { ResponseChart } from "./ResponseChart";

const TODAY = "2027-06-01";
const METFORMIN = { drugName: "Metformin", strength: "500 mg", continuousUse: true };
const PLOT_WIDTH = 300;

const list = deriveList(TODAY, [
  buildPrescription("2027-01-01", METFORMIN),
  buildPrescription("2027-03-01", { ...METFORMIN, strength: "850 mg" }),
]);
const points = [
  { date: "2027-02-01", value: 8.9 },
  { date: TODAY, value: 7.3 },
  { date: TODAY, value: 7.2 },
].map((point) => ({ ...point, entryId: randomUUID(), valueIndex: 0 }));
const series = { key: "hba1c", code: "hba1c", unit: "%", points };
const loadedTreatment: Treatment = { list, status: "complete" };

async function renderChart(treatment = loadedTreatment): Promise<void> {
  await renderInApp(
    <ResponseChart patientId={randomUUID()} series={series} treatment={treatment} />,
  );
  fireEvent(getPlot(), "layout", { nativeEvent: { layout: { width: PLOT_WIDTH } } });
}

function getPlot() {
  return screen.getByRole("button", { name: /^HbA1c: 3 values/ });
}

function getDetail() {
  return screen.getByLabelText("Chosen value");
}

test("a tap gives the nearest value with the dose of its day", async () => {
  await renderChart();
  fireEvent(getPlot(), "pressIn", { nativeEvent: { locationX: 90, locationY: 120 } });
  await fireEventAsync.press(getPlot());
  expect(getDetail()).toHaveTextContent(/8\.9%1 Feb 2027.*Metformin 500 mg1 tablet · Once a day/);
});

test("a screen reader's press gives the latest value", async () => {
  await renderChart();
  await fireEventAsync.press(getPlot());
  expect(getDetail()).toHaveTextContent(/7\.2%1 Jun 2027/);
});

test("VoiceOver's double tap gives the latest value", async () => {
  await renderChart();
  await fireEventAsync(getPlot(), "accessibilityTap");
  expect(getDetail()).toHaveTextContent(/7\.2%1 Jun 2027/);
});

test("a dose comes with its instructions", async () => {
  const methotrexate = {
    drugName: "Methotrexate",
    continuousUse: true,
    instructions: "Saturdays only",
  };
  const weeklyList = deriveList(TODAY, [buildPrescription("2027-01-01", methotrexate)]);
  await renderChart({ list: weeklyList, status: "complete" });
  await fireEventAsync.press(getPlot());
  expect(getDetail()).toHaveTextContent(/Saturdays only/);
});

test("the arrow reaches another value of the same day", async () => {
  await renderChart();
  await fireEventAsync.press(getPlot());
  await fireEventAsync.press(screen.getByRole("button", { name: "Previous value" }));
  expect(getDetail()).toHaveTextContent(/7\.3%1 Jun 2027/);
});

test("medicines that are not loaded are not reported as none", async () => {
  await renderChart({ list: deriveList(TODAY, []), status: "notLoaded" });
  await fireEventAsync.press(getPlot());
  expect(getDetail()).toHaveTextContent(/The medicines are not loaded/);
});

test("the list gives each value with its date and doses", async () => {
  await renderChart();
  await fireEventAsync.press(screen.getByRole("button", { name: "Show as list" }));
  const name = "8.9%, 1 Feb 2027, Metformin 500 mg · 1 tablet · Once a day";
  expect(screen.getByRole("button", { name })).toBeVisible();
});
