import { randomUUID } from "node:crypto";
import type { Page } from "@rubrica/clinical/common";
import type { ProcedureFee } from "@rubrica/clinical/dentistry";
import type { PlanRow } from "@rubrica/clinical/generalDocuments";
import { isVoidEntry, type HistoryPage } from "@rubrica/clinical/history";
import { describe, expect, test } from "vitest";
import { buildPlanBody, buildTickRequest, issuePlan, tickRow } from "../support/dentalRecords";
import { getDocument } from "../support/documentRequests";
import { createNote } from "../support/historyRecords";
import { createDraft, createPatient, issueDocument } from "../support/records";
import { setUpAccount, setUpPatient } from "../support/setUpRecords";
import { createAccount } from "../support/testAccounts";
import { setUpTestServer } from "../support/testServer";

const CROWN = { procedure: "Crown", teeth: "36", fee: "1.900,10" };
const FILLINGS = { procedure: "Restauração em resina", teeth: "47, 16", fee: "560.20" };
const SCALING = { procedure: "Scaling", teeth: "", fee: "R$ 220" };

const server = setUpTestServer();
const account = setUpAccount(server);
const patient = setUpPatient(account);

function issueRows(...rows: Partial<PlanRow>[]) {
  return issuePlan(account, patient.id, rows);
}

function correctPlan(original: { id: string }, ...rows: Partial<PlanRow>[]) {
  return issuePlan(account, patient.id, rows, { replacesId: original.id });
}

function cancelPlan({ id }: { id: string }) {
  return account.post(`/documents/${id}/cancel`, { reason: "Patient moved away" });
}

function requestTick(planId: string, rowIndex: number, fields: object = {}) {
  const body = buildTickRequest(planId, rowIndex, fields);
  return account.request("POST", `/patients/${patient.id}/plan-ticks`, body);
}

function undoTick(noteId: string) {
  return account.request("DELETE", `/patients/${patient.id}/plan-ticks/${noteId}`);
}

async function listPlans() {
  const url = `/patients/${patient.id}/history?includeOverview=true`;
  return (await account.get<HistoryPage>(url)).overview!.treatmentPlans;
}

/** For each plan, whether each row is done. */
async function listDoneFlags() {
  return (await listPlans()).map(({ rows }) => rows.map(({ tick }) => tick !== null));
}

async function listNotes() {
  return (await account.get<HistoryPage>(`/patients/${patient.id}/history?type=note`)).items;
}

describe("a tick", () => {
  test("counts toward the value done, to the cent", async () => {
    const plan = await issueRows(CROWN, FILLINGS, SCALING);

    await tickRow(account, plan, 0);
    await tickRow(account, plan, 1);

    expect(await listPlans()).toMatchObject([
      { id: plan.id, doneCount: 2, doneCents: 246_030, remainingCents: 22_000 },
    ]);
  });

  test("writes a procedure note with the row's teeth, on the given date", async () => {
    await tickRow(account, await issueRows(CROWN, FILLINGS), 1, { date: "2026-06-01" });

    expect(await listNotes()).toMatchObject([
      { label: "Procedure: teeth 16, 47", summary: FILLINGS.procedure, date: "2026-06-01" },
    ]);
  });

  test("counts rows as they are printed, with blanks filled and empty rows left out", async () => {
    const rows = [{ procedure: "", fee: "" }, { procedure: "Crown in [[Material]]" }];
    const plan = await issuePlan(account, patient.id, rows, {
      blankValues: { Material: "zirconia" },
    });

    expect(await tickRow(account, plan, 0)).toMatchObject({ summary: "Crown in zirconia" });
  });

  test("leaves the signed plan as it was", async () => {
    const plan = await issueRows(CROWN);

    await tickRow(account, plan, 0);

    expect(await getDocument(account, plan.id)).toEqual(plan);
  });

  test("sent by several phones at once writes one note, which each of them gets", async () => {
    const plan = await issueRows(SCALING, SCALING);

    const notes = await Promise.all([1, 2, 3].map(() => tickRow(account, plan, 1)));

    expect(new Set(notes.map(({ id }) => id)).size).toBe(1);
    expect(await listDoneFlags()).toEqual([[false, true]]);
  });

  test("does not count for the same row of an unrelated plan", async () => {
    await tickRow(account, await issueRows(SCALING), 0);
    const laterPlan = await issueRows(SCALING);

    expect((await listPlans()).find(({ id }) => id === laterPlan.id)?.doneCount).toBe(0);
  });

  test.each([
    ["date", 0, { date: "2999-01-01" }],
    ["rowIndex", 1, {}],
  ])("is refused for an impossible %s", async (fieldName, rowIndex, fields) => {
    const response = await requestTick((await issueRows(CROWN)).id, rowIndex, fields);

    expect(response).toMatchObject({
      status: 422,
      body: { fields: { [fieldName]: expect.any(String) } },
    });
  });

  test.each([
    ["a draft", () => createDraft(account, patient.id, buildPlanBody([CROWN]))],
    ["a letter", () => issueDocument(account, patient.id)],
    [
      "another patient's plan",
      async () => issuePlan(account, (await createPatient(account, { name: "Rui" })).id, [CROWN]),
    ],
  ])("is a 404 for %s", async (_name, createDocument) => {
    expect((await requestTick((await createDocument()).id, 0)).status).toBe(404);
  });

  test("whose id is used for another row is a 409", async () => {
    const plan = await issueRows(SCALING, SCALING);
    const { id } = await tickRow(account, plan, 0);

    expect(await requestTick(plan.id, 1, { id })).toMatchObject({ body: { code: "id_in_use" } });
  });
});

describe("undoing a tick", () => {
  test("opens the row and withdraws its note", async () => {
    const note = await tickRow(account, await issueRows(CROWN), 0);

    await undoTick(note.id);

    expect(await listDoneFlags()).toEqual([[false]]);
    expect((await listNotes()).map(isVoidEntry)).toEqual([true]);
  });

  test("also happens when its note is marked as an error", async () => {
    const note = await tickRow(account, await issueRows(CROWN), 0);

    const amendment = { id: randomUUID(), kind: "error", text: "Wrong patient" };
    await account.post(`/patients/${patient.id}/notes/${note.id}/amendments`, amendment);

    expect(await listDoneFlags()).toEqual([[false]]);
  });

  test("holds when the tick's request is replayed", async () => {
    const plan = await issueRows(CROWN);
    const { id } = await tickRow(account, plan, 0);
    await undoTick(id);

    await tickRow(account, plan, 0, { id });

    expect(await listDoneFlags()).toEqual([[false]]);
  });

  test("replayed after a new tick leaves that one", async () => {
    const plan = await issueRows(CROWN);
    const { id } = await tickRow(account, plan, 0);
    await undoTick(id);
    await tickRow(account, plan, 0);

    expect((await undoTick(id)).status).toBe(200);
    expect(await listDoneFlags()).toEqual([[true]]);
  });

  test("cannot withdraw a note that was typed", async () => {
    const note = await createNote(account, patient.id, { category: "procedure" });

    expect((await undoTick(note.id)).status).toBe(404);
  });
});

describe("a corrected plan", () => {
  test("keeps a row's progress through two corrections that respell, reprice and move it", async () => {
    const firstPlan = await issueRows(FILLINGS, CROWN);
    await tickRow(account, firstPlan, 0);
    const secondPlan = await correctPlan(firstPlan, CROWN, FILLINGS);

    const respeltRow = { procedure: "RESTAURACAO  em resina.", teeth: "16;47 16", fee: "500" };
    await correctPlan(secondPlan, SCALING, CROWN, respeltRow);

    expect(await listDoneFlags()).toEqual([[false, false, true]]);
    expect(await listPlans()).toMatchObject([{ firstPlanId: firstPlan.id, doneCents: 50_000 }]);
  });

  test.each([{ teeth: "37" }, { teeth: "36, 37" }, { procedure: "Onlay" }])(
    "opens a row that changed to %j",
    async (changes) => {
      const plan = await issueRows(CROWN);
      await tickRow(account, plan, 0);

      await correctPlan(plan, { ...CROWN, ...changes });

      expect(await listDoneFlags()).toEqual([[false]]);
    },
  );

  test("with fewer identical rows keeps the number that were done", async () => {
    const plan = await issueRows(SCALING, SCALING, SCALING);
    await tickRow(account, plan, 2);

    await correctPlan(plan, SCALING, SCALING);

    expect(await listDoneFlags()).toEqual([[true, false]]);
  });

  test("takes a tick that an offline phone made on the original", async () => {
    const original = await issueRows(CROWN, SCALING);
    await correctPlan(original, SCALING, CROWN);

    await tickRow(account, original, 0);

    expect(await listDoneFlags()).toEqual([[false, true]]);
  });

  test("writes one note for a row that was ticked in both versions", async () => {
    const original = await issueRows(CROWN, SCALING);
    await tickRow(account, await correctPlan(original, SCALING, CROWN), 1);

    await tickRow(account, original, 0);

    expect(await listNotes()).toHaveLength(1);
  });

  test("that is still a draft leaves the original's card", async () => {
    const plan = await issueRows(CROWN);

    await createDraft(account, patient.id, { ...buildPlanBody([SCALING]), replacesId: plan.id });

    expect(await listPlans()).toMatchObject([{ id: plan.id }]);
  });
});

describe("a cancelled plan", () => {
  test("has no card, and its notes stay", async () => {
    const plan = await issueRows(CROWN, SCALING);
    await tickRow(account, plan, 0);

    await cancelPlan(plan);

    expect(await listPlans()).toEqual([]);
    expect((await listNotes()).map(isVoidEntry)).toEqual([false]);
  });

  test("still gets the note of a tick from an offline phone", async () => {
    const plan = await issueRows(CROWN);
    await cancelPlan(plan);

    await tickRow(account, plan, 0);

    expect(await listNotes()).toMatchObject([{ summary: "Crown" }]);
  });
});

describe("last fees", () => {
  async function listFees(client: Pick<typeof account, "get"> = account) {
    return (await client.get<Page<ProcedureFee>>("/procedure-fees")).items;
  }

  test("come from the newest plan with the procedure, whoever the patient is", async () => {
    server.setTime("2027-01-30T10:00:00-03:00");
    await issueRows(CROWN);
    server.setTime("2027-01-31T10:00:00-03:00");
    const otherPatient = await createPatient(account, { name: "Rui" });

    await issuePlan(account, otherPatient.id, [{ procedure: "crown", teeth: "11", fee: "2100" }]);

    expect(await listFees()).toEqual([{ procedure: "crown", toothCount: 1, feeCents: 210_000 }]);
  });

  test("ignore drafts and cancelled plans", async () => {
    await createDraft(account, patient.id, buildPlanBody([SCALING]));
    await cancelPlan(await issueRows(CROWN));

    expect(await listFees()).toEqual([]);
  });

  test("are never another professional's", async () => {
    await issueRows(CROWN);

    expect(await listFees(await createAccount(server))).toEqual([]);
  });
});
