import type { DentalChart } from "@rubrica/clinical/dentistry";
import type { HistoryPage } from "@rubrica/clinical/history";
import { expect, test } from "vitest";
import { issuePlan, markPlan, tickRow } from "../support/dentalRecords";
import { getDocument } from "../support/documentRequests";
import { createBeforeEach, setUpAccount, setUpPatient } from "../support/setUpRecords";
import { setUpTestServer } from "../support/testServer";

const ROWS = [{ teeth: "16" }, { teeth: "36" }];

const server = setUpTestServer();
const account = setUpAccount(server);
const patient = setUpPatient(account);
const plan = createBeforeEach(() => issuePlan(account, patient.id, ROWS));

function getHistory(queryString: string) {
  return account.get<HistoryPage>(`/patients/${patient.id}/history?${queryString}`);
}

async function listPlans() {
  return (await getHistory("includeOverview=true")).overview!.treatmentPlans;
}

test("an archived plan keeps its progress", async () => {
  await tickRow(account, plan, 0);

  await markPlan(account, plan);

  expect(await listPlans()).toMatchObject([{ isArchived: true, doneCents: 10_000 }]);
});

test("an archived plan is still a valid document", async () => {
  await markPlan(account, plan);

  expect((await getDocument(account, plan.id)).status).toBe("issued");
});

test("an archived plan marks no tooth as planned", async () => {
  await tickRow(account, plan, 0);

  await markPlan(account, plan);

  expect((await account.get<DentalChart>(`/patients/${patient.id}/teeth`)).teeth).toMatchObject([
    { tooth: "16", isTreated: true },
    { tooth: "36", isPlanned: false },
  ]);
});

test("a plan follows the mark that was made last, whichever arrives first", async () => {
  await markPlan(account, plan, { isArchived: false, writtenAt: "2026-05-02T10:00:00.000Z" });

  await markPlan(account, plan, { writtenAt: "2026-05-01T10:00:00.000Z" });

  expect(await listPlans()).toMatchObject([{ isArchived: false }]);
});

test("the correction of an archived plan is active", async () => {
  await markPlan(account, plan);

  await issuePlan(account, patient.id, ROWS, { replacesId: plan.id });

  expect(await listPlans()).toMatchObject([{ isArchived: false }]);
});

test("a repeated request is recorded once", async () => {
  const { id } = await markPlan(account, plan);

  await markPlan(account, plan, { id });

  expect((await getHistory("q=arquivado")).items).toMatchObject([{ id }]);
});

test.each(["export", "fhir"])("archiving is in the record's %s", async (route) => {
  await markPlan(account, plan);

  const { body } = await account.request("GET", `/patients/${patient.id}/${route}`);

  expect(JSON.stringify(body)).toContain("Treatment plan archived");
});
