import { randomUUID } from "node:crypto";
import type { AlertReport } from "@rubrica/clinical/alerts";
import { beforeEach, describe, expect, it } from "vitest";
import { buildPrescriptionBody, createDraft, issueDocument } from "../support/records";
import { setUpAccount, setUpPatient } from "../support/setUpRecords";
import { createAccount } from "../support/testAccounts";
import { setUpTestServer } from "../support/testServer";

const CHECK_URL = "/decision-support/check-prescription";
const REGIMEN = { dose: "1 tablet", frequency: "Once a day", route: "Oral" };
const IBUPROFEN = { drugName: "Ibuprofen", strength: "400 mg", durationDays: 7 };
const LOSARTAN = { drugName: "Losartan", strength: "50 mg", continuousUse: true };
const WARFARIN = { drugName: "Warfarin", continuousUse: true };

const server = setUpTestServer();
const account = setUpAccount(server);
const patient = setUpPatient(account);

function setDate(date: string) {
  server.setTime(`${date}T15:00:00Z`);
}

beforeEach(() => setDate("2027-03-01"));

function issuePrescription(...items: object[]) {
  return issueDocument(account, patient.id, buildPrescriptionBody(...items));
}

function checkItems(items: object[], replacesId?: string) {
  return account.post<AlertReport>(CHECK_URL, {
    patientId: patient.id,
    replacesId,
    items: items.map((item) => ({ ...REGIMEN, ...item })),
  });
}

async function listMessages(...items: object[]) {
  return (await checkItems(items)).alerts.map((alert) => alert.message);
}

describe("interactions with the patient's medicines", () => {
  it("names last week's prescription", async () => {
    await issuePrescription({ drugName: "Marevan", durationDays: 30 });
    setDate("2027-03-08");
    expect((await checkItems([IBUPROFEN])).alerts).toMatchObject([
      {
        severity: "major",
        itemIndexes: [0],
        message: expect.stringContaining(
          "Ibuprofen with Marevan (warfarin, prescribed on 1 Mar 2027, until 30 Mar 2027)",
        ),
      },
    ]);
  });

  it("counts an item with no stated duration", async () => {
    await issuePrescription({ drugName: "Warfarin" });
    setDate("2027-04-20");
    expect(await listMessages(IBUPROFEN)).toEqual([expect.stringContaining("duration not stated")]);
  });

  it("counts an ingredient that was typed in the earlier strength", async () => {
    await issuePrescription({ drugName: "Paracetamol", strength: "500 mg + codeine 30 mg" });
    expect((await checkItems([{ drugName: "Diazepam" }])).alerts).toMatchObject([
      { severity: "major", message: expect.stringContaining("Paracetamol (codeine, prescribed") },
    ]);
  });

  it("counts a medicine prescribed elsewhere", async () => {
    await account.post(`/patients/${patient.id}/medications/outside`, {
      id: randomUUID(),
      ...WARFARIN,
      startDate: "2027-02-01",
    });
    expect(await listMessages(IBUPROFEN)).toEqual([
      expect.stringContaining("prescribed elsewhere"),
    ]);
  });

  it("still counts a current medicine after a past course of it is recorded", async () => {
    for (const course of [
      { startDate: "2027-02-19", durationDays: 180 },
      { startDate: "2026-01-25", durationDays: 30 },
    ])
      await account.post(`/patients/${patient.id}/medications/outside`, {
        id: randomUUID(),
        drugName: "Warfarin",
        ...course,
      });
    expect((await checkItems([IBUPROFEN])).alerts).toMatchObject([{ severity: "major" }]);
  });

  it("counts a course that ended 30 days ago", async () => {
    await issuePrescription({ drugName: "Warfarin", durationDays: 1 });
    setDate("2027-03-31");
    expect(await listMessages(IBUPROFEN)).toEqual([expect.stringContaining("ended on 1 Mar 2027")]);
  });

  it("ignores a course that ended 31 days ago", async () => {
    await issuePrescription({ drugName: "Warfarin", durationDays: 1 });
    setDate("2027-04-01");
    expect(await listMessages(IBUPROFEN)).toEqual([]);
  });

  it("ignores a draft", async () => {
    await createDraft(account, patient.id, buildPrescriptionBody(WARFARIN));
    expect(await listMessages(IBUPROFEN)).toEqual([]);
  });

  it("ignores a cancelled prescription", async () => {
    const { id } = await issuePrescription(WARFARIN);
    await account.post(`/documents/${id}/cancel`, { reason: "Wrong patient" });
    expect(await listMessages(IBUPROFEN)).toEqual([]);
  });

  it("ignores the document being replaced", async () => {
    const { id } = await issuePrescription(WARFARIN);
    expect((await checkItems([IBUPROFEN], id)).alerts).toEqual([]);
  });

  it("alerts once when the earlier medicine is renewed in the same prescription", async () => {
    await issuePrescription(WARFARIN);
    expect((await checkItems([WARFARIN, IBUPROFEN])).alerts).toMatchObject([
      { itemIndexes: [0, 1] },
    ]);
  });

  it("does not repeat an interaction between two earlier medicines", async () => {
    await issuePrescription(WARFARIN, IBUPROFEN);
    expect(await listMessages({ drugName: "Loratadine" })).toEqual([]);
  });

  it("reports an unrecognised current medicine as unchecked", async () => {
    await issuePrescription({ drugName: "Zorbamine", continuousUse: true });
    expect((await checkItems([IBUPROFEN])).unchecked).toEqual(["Zorbamine"]);
  });
});

describe("duplicates of the patient's medicines", () => {
  it.each([
    ["a brand of a current ingredient", IBUPROFEN, { ...IBUPROFEN, drugName: "Advil" }],
    ["a combination with a current ingredient", LOSARTAN, { drugName: "Hyzaar" }],
    ["a second strength", LOSARTAN, { ...LOSARTAN, strength: "100 mg", relationToCurrent: "adds" }],
    ["a short course repeated on its first day", IBUPROFEN, IBUPROFEN],
  ])("warns about %s", async (_description, earlierItem, item) => {
    await issuePrescription(earlierItem);
    expect((await checkItems([item])).alerts).toMatchObject([
      { kind: "duplicate", severity: "moderate" },
    ]);
  });

  it.each([
    ["the renewal of a continuous medicine", LOSARTAN, LOSARTAN],
    ["the renewal of a 30-day course", { ...IBUPROFEN, durationDays: 30 }, IBUPROFEN],
    ["the renewal of a short course near its end", IBUPROFEN, IBUPROFEN],
    [
      "a strength that replaces the current one",
      LOSARTAN,
      { ...LOSARTAN, strength: "100 mg", relationToCurrent: "replaces" },
    ],
    ["a course that has ended", { ...IBUPROFEN, durationDays: 3 }, { drugName: "Advil" }],
  ])("does not warn about %s", async (_description, earlierItem, item) => {
    await issuePrescription(earlierItem);
    setDate("2027-03-06");
    expect(await listMessages(item)).toEqual([]);
  });
});

describe("a taper", () => {
  const steps = ["40 mg", "20 mg", "10 mg"].map((dose, index) => ({
    drugName: "Prednisone",
    dose,
    durationDays: 5,
    followsPrevious: index > 0,
  }));

  it("raises no duplication against itself", async () => {
    expect(await listMessages(...steps)).toEqual([]);
  });

  it("raises an interaction once", async () => {
    expect((await checkItems([...steps, IBUPROFEN])).alerts).toMatchObject([
      { itemIndexes: [0, 3] },
    ]);
  });

  it("counts until its last step ends", async () => {
    await issuePrescription(...steps);
    setDate("2027-03-12");
    expect(await listMessages(IBUPROFEN)).toEqual([expect.stringContaining("until 15 Mar 2027")]);
  });

  it("overlaps a course that starts during its last step", async () => {
    await issuePrescription({ drugName: "Meticorten", startDate: "2027-03-14" });
    expect((await checkItems(steps)).alerts).toMatchObject([{ kind: "duplicate" }]);
  });
});

describe("a later start", () => {
  const LATER_LOSARTAN = { ...LOSARTAN, strength: "100 mg", startDate: "2027-03-10" };

  it("counts in interactions before it begins", async () => {
    await issuePrescription({ ...WARFARIN, startDate: "2027-03-04" });
    expect((await checkItems([IBUPROFEN])).alerts).toMatchObject([
      { severity: "major", message: expect.stringContaining("due to start on 4 Mar 2027") },
    ]);
  });

  it("does not count once it is called off", async () => {
    const { prescriptionItems } = await issuePrescription({ ...WARFARIN, startDate: "2027-03-04" });
    await account.post(`/patients/${patient.id}/medications/actions`, {
      id: randomUUID(),
      type: "stop",
      scope: "course",
      courseId: prescriptionItems[0]!.id,
      reason: "no-longer-needed",
    });
    expect(await listMessages(IBUPROFEN)).toEqual([]);
  });

  it.each([
    ["an item that runs into it", LOSARTAN, 1],
    ["an item that ends before it", { drugName: "Losartan", durationDays: 9 }, 0],
    ["an item that replaces it", { ...LOSARTAN, relationToCurrent: "replaces-all" }, 0],
  ])("is checked for duplication with %s", async (_description, item, expectedCount) => {
    await issuePrescription(LATER_LOSARTAN);
    expect(await listMessages(item)).toHaveLength(expectedCount);
  });

  it("raises no duplication with the item of its prescription that it replaces", async () => {
    expect(
      await listMessages(LOSARTAN, { ...LATER_LOSARTAN, relationToCurrent: "replaces" }),
    ).toEqual([]);
  });
});

describe("the patient of a check", () => {
  it("may be absent", async () => {
    const report = await account.post<AlertReport>(CHECK_URL, {
      patientId: null,
      items: [WARFARIN, IBUPROFEN],
    });
    expect(report.alerts).toMatchObject([{ kind: "interaction" }]);
  });

  it("is not found by another professional", async () => {
    const otherAccount = await createAccount(server);
    const response = await otherAccount.request("POST", CHECK_URL, {
      patientId: patient.id,
      items: [IBUPROFEN],
    });
    expect(response.status).toBe(404);
  });
});
