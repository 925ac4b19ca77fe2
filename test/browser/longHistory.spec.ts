import type { Locator } from "@playwright/test";
import { subDays } from "date-fns/subDays";
import type { TestAccount } from "../support/apiClient";
import { createCondition } from "../support/conditionRecords";
import { insertTimelineEntries } from "../support/historyRecords";
import { insertPhotos, insertValues } from "../support/longHistory";
import { buildPrescriptionBody, createPatient, issueDocument } from "../support/records";
import { signIn } from "./support/accounts";
import { seedAppDatabase } from "./support/database";
import { expect, test } from "./support/fixtures";
import { getRegion } from "./support/medicines";
import { getPatientRow } from "./support/patients";

const LAST_DATE = "2025-12-31";
const BACKGROUND_POLL_PATH = "/deliveries/activity";

/** Resolves to the patient's id. */
async function createLargeRecord(account: TestAccount): Promise<string> {
  const patient = await createPatient(account);
  await createCondition(account, patient.id);
  const losartan = { drugName: "Losartan", continuousUse: true };
  await issueDocument(account, patient.id, buildPrescriptionBody(losartan));
  await seedAppDatabase(async (pool) => {
    const timestamps = Array.from({ length: 5000 }, (_value, index) =>
      subDays(`${LAST_DATE}T15:00Z`, index),
    );
    await insertTimelineEntries(pool, patient, timestamps);
    const target = { pool, account, patientId: patient.id, lastDate: LAST_DATE };
    await insertValues({ ...target, dayCount: 5000 }, 2000);
    // Twenty a day, so that the first page holds many more photos than fit on the screen.
    await insertPhotos({ ...target, dayCount: 10 }, 200);
  });
  return patient.id;
}

/** Counts a row that is partly in sight, and none that its list clips. */
function countRowsInSight(rows: Locator): Promise<number> {
  return rows.evaluateAll(
    (elements) =>
      new Promise<number>((resolve) => {
        const observer = new IntersectionObserver((entries) =>
          resolve(entries.filter((entry) => entry.isIntersecting).length),
        );
        for (const element of elements) observer.observe(element);
      }),
  );
}

test("5,000 entries, 2,000 values and 200 files take two parallel requests, and the thumbnails in sight", async ({
  page,
  account,
}) => {
  const patientId = await createLargeRecord(account);
  await signIn(page, account);
  await page.getByRole("tab", { name: "Patients" }).click();
  await getPatientRow(page, "Ana Teste").waitFor();
  const dataPaths: string[] = [];
  const thumbnailPaths: string[] = [];
  page.on("request", (request) => {
    const { pathname, searchParams } = new URL(request.url());
    if (searchParams.get("size") === "thumbnail") thumbnailPaths.push(pathname);
    else if (pathname !== BACKGROUND_POLL_PATH) dataPaths.push(pathname);
  });
  // Holding each response until both requests exist would deadlock sequential loading.
  await page.route(`**/patients/${patientId}/*`, async (route) => {
    await expect.poll(() => dataPaths.length).toBeGreaterThan(1);
    await route.continue();
  });

  await getPatientRow(page, "Ana Teste").click();
  await expect(page.getByRole("button", { name: "Conditions, Hypertension" })).toBeInViewport();
  await expect(page.getByRole("group", { name: "Latest values" })).toContainText("126/78");
  await expect(getRegion(page, "Current medicines")).toBeInViewport({ ratio: 1 });
  await page.getByRole("tab", { name: "Timeline" }).click();

  const photoRows = page.getByRole("article").filter({ hasText: "Photo" });
  await expect(photoRows.locator("img").nth(3)).toBeInViewport();
  await expect(async () => {
    expect(thumbnailPaths).toHaveLength(await countRowsInSight(photoRows));
  }).toPass({ timeout: 15_000 });
  expect(await photoRows.count()).toBeGreaterThan(thumbnailPaths.length);
  expect(dataPaths.sort()).toEqual([
    `/patients/${patientId}/history`,
    `/patients/${patientId}/medications`,
  ]);
});
