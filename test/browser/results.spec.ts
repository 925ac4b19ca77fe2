import { randomUUID } from "node:crypto";
import { recordValues } from "../support/measurementRecords";
import { createPatient } from "../support/records";
import { expectAccessible } from "./support/accessibility";
import { signIn } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { getRegion } from "./support/medicines";
import { openPatient, pressButton } from "./support/patients";
import { chooseDocumentType, startDocument } from "./support/wizard";

const CHILD = { birthDate: `${new Date().getFullYear() - 5}-01-01` };

test("a point tapped above a dose's bar was measured on that dose", async ({ page, account }) => {
  const { id } = await createPatient(account);
  const metformin = { drugName: "Metformin", continuousUse: true, relationToCurrent: "replaces" };
  for (const dose of [
    { strength: "500 mg", startDate: "2024-01-01" },
    { strength: "850 mg", startDate: "2025-06-01" },
  ]) {
    await account.post(`/patients/${id}/medications/outside`, {
      id: randomUUID(),
      ...metformin,
      ...dose,
    });
  }
  await recordValues(account, id, { hba1c: "8,9" }, { date: "2024-09-01" });
  await recordValues(account, id, { hba1c: "7,1" }, { date: "2026-03-01" });
  await signIn(page, account);
  await openPatient(page);
  await page.getByRole("tab", { name: "Results" }).click();

  const chart = getRegion(page, "Treatment and response");
  const plot = chart.getByRole("button", { name: "HbA1c: 2 values" });
  const doseBox = await chart.getByText("500 mg", { exact: true }).boundingBox();
  const plotBox = await plot.boundingBox();
  await plot.click({ position: { x: doseBox!.x - plotBox!.x, y: 60 } });

  await expect(chart.getByRole("group", { name: "Chosen value" })).toContainText(
    /8\.9%1 Sep 2024.*Metformin 500 mg/,
  );
  await expectAccessible(page);
});

test("a value struck out from the chart's list leaves the line", async ({ page, account }) => {
  const { id } = await createPatient(account);
  await recordValues(account, id, { weight: "72" });
  await recordValues(account, id, { weight: "27" });
  await signIn(page, account);
  await openPatient(page);
  await page.getByRole("tab", { name: "Results" }).click();
  await pressButton(page, "Show as list");
  await pressButton(page, /^27 kg/);
  await pressButton(page, "Strike out Weight 27 kg");
  await pressButton(page, "Strike out");
  await expect(page.getByText(/^Struck out on/)).toBeVisible();
  await pressButton(page, "Back");
  await pressButton(page, "Show as chart");

  await expect(page.getByRole("button", { name: /^Weight: 72 kg/ })).toBeVisible();
});

test("a child's weight is in sight while prescribing offline", async ({
  page,
  context,
  account,
}) => {
  const { id } = await createPatient(account, CHILD);
  const lastYear = new Date().getFullYear() - 1;
  await recordValues(account, id, { weight: "18,4" }, { date: `${lastYear}-03-01` });
  await signIn(page, account);
  await openPatient(page);
  await expect(page.getByText("18.4").first()).toBeVisible();
  await context.setOffline(true);
  await pressButton(page, "New document");
  await chooseDocumentType(page, "Prescription");

  await expect(page.getByText(`Weight 18.4 kg (1 Mar ${lastYear})`)).toBeInViewport();
});

test("a prescription says that a child has no weight", async ({ page, account }) => {
  await createPatient(account, CHILD);
  await signIn(page, account);
  await startDocument(page, "Prescription");

  await expect(page.getByText("No weight recorded")).toBeInViewport();
});

test("an adult's prescription shows the eGFR and not the weight", async ({ page, account }) => {
  const { id } = await createPatient(account);
  await recordValues(account, id, { creatinine: "1,4" }, { date: "2026-03-01" });
  await recordValues(account, id, { weight: "70" }, { date: "2026-03-01" });
  await signIn(page, account);
  await startDocument(page, "Prescription");

  await expect(
    page.getByText("eGFR 50 mL/min/1.73 m² (1 Mar 2026)", { exact: true }),
  ).toBeInViewport();
});
