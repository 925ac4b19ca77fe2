import { randomUUID } from "node:crypto";
import type { ErrorBody, Page } from "@rubrica/clinical/common";
import type { HistoryEntry } from "@rubrica/clinical/history";
import type { MedicineList } from "@rubrica/clinical/medicines";
import { beforeEach, describe, expect, test } from "vitest";
import type { ApiResponse } from "../support/apiClient";
import {
  buildPrescriptionBody,
  createDraft,
  createPatient,
  issueDocument,
} from "../support/records";
import { setUpAccount, setUpPatient } from "../support/setUpRecords";
import { createAccount } from "../support/testAccounts";
import { setUpTestServer } from "../support/testServer";

const IBUPROFEN = { drugName: "Ibuprofen", strength: "400 mg", durationDays: 7 };
const AMOXICILLIN = { drugName: "Amoxicillin", strength: "500 mg", durationDays: 7 };
const WARFARIN = { drugName: "Warfarin", strength: "5 mg", continuousUse: true };

const server = setUpTestServer();
const account = setUpAccount(server);
const patient = setUpPatient(account);
let medicinesUrl: string;

beforeEach(() => {
  server.setTime("2027-03-01T10:00:00-03:00");
  medicinesUrl = `/patients/${patient.id}/medications`;
});

function getMedicines(): Promise<MedicineList> {
  return account.get(medicinesUrl);
}

async function listMedicineEntries(): Promise<HistoryEntry[]> {
  return (await account.get<Page<HistoryEntry>>(`/patients/${patient.id}/history?type=medicine`))
    .items;
}

/** Returns the id of the first item. */
async function prescribeItems(...items: object[]): Promise<string | undefined> {
  const document = await issueDocument(account, patient.id, buildPrescriptionBody(...items));
  return document.prescriptionItems[0]?.id;
}

function postAction(fields: object): Promise<ApiResponse<MedicineList & ErrorBody>> {
  const stop = { id: randomUUID(), type: "stop", reason: "adverse-reaction", note: "heartburn" };
  return account.request("POST", `${medicinesUrl}/actions`, { ...stop, ...fields });
}

describe("amoxicillin and ibuprofen for 7 days on 1 March, with ibuprofen stopped on the 3rd", () => {
  let documentUrl: string;
  let issuedDocument: unknown;

  beforeEach(async () => {
    const { id, prescriptionItems } = await issueDocument(
      account,
      patient.id,
      buildPrescriptionBody(AMOXICILLIN, IBUPROFEN),
    );
    documentUrl = `/documents/${id}`;
    issuedDocument = await account.get(documentUrl);
    server.setTime("2027-03-03T22:30:00-03:00");
    await postAction({ courseId: prescriptionItems[1]?.id });
  });

  test("amoxicillin is current until midnight of the 7th in the professional's zone", async () => {
    server.setTime("2027-03-07T23:59:00-03:00");
    expect((await getMedicines()).current).toMatchObject([{ ...AMOXICILLIN, dose: "1 tablet" }]);
  });

  test("amoxicillin has ended on the 8th", async () => {
    server.setTime("2027-03-08T00:00:00-03:00");
    expect((await getMedicines()).past[0]).toMatchObject({ ...AMOXICILLIN, status: "ended" });
  });

  test("ibuprofen is stopped, with the date and reason", async () => {
    expect((await getMedicines()).past).toMatchObject([
      {
        status: "stopped",
        endDate: "2027-03-03",
        stopReason: "adverse-reaction",
        stopNote: "heartburn",
      },
    ]);
  });

  test("the stop is in the timeline", async () => {
    expect(await listMedicineEntries()).toMatchObject([
      {
        date: "2027-03-03",
        label: "Stopped: Ibuprofen 400 mg",
        summary: "Adverse reaction (heartburn)",
      },
    ]);
  });

  test("the prescription is unchanged", async () => {
    expect(await account.get(documentUrl)).toEqual(issuedDocument);
  });

  test("a replacement keeps the start dates and the stop", async () => {
    server.setTime("2027-03-05T10:00:00-03:00");
    const replacesId = (await getMedicines()).current[0]?.documentId;
    const body = buildPrescriptionBody({ ...AMOXICILLIN, quantity: "21 capsules" }, IBUPROFEN);
    await issueDocument(account, patient.id, { ...body, replacesId });
    expect(await getMedicines()).toMatchObject({
      current: [{ quantity: "21 capsules", startDate: "2027-03-01", endDate: "2027-03-07" }],
      past: [{ drugName: "Ibuprofen", status: "stopped", endDate: "2027-03-03" }],
    });
  });

  test("cancelling the prescription empties both lists", async () => {
    await account.post(`${documentUrl}/cancel`, { reason: "Wrong patient" });
    expect(await getMedicines()).toMatchObject({ current: [], past: [] });
  });

  test("a new allergy flags the current medicine that it matches", async () => {
    await account.patch(`/patients/${patient.id}`, { revision: 1, allergies: ["penicillin"] });
    expect((await getMedicines()).current).toMatchObject([
      { allergyAlerts: [{ severity: "major" }] },
    ]);
  });
});

test("a draft does not count", async () => {
  await createDraft(account, patient.id, buildPrescriptionBody(AMOXICILLIN));
  expect(await getMedicines()).toMatchObject({ current: [], unstated: [], past: [] });
});

describe("a stop", () => {
  test("sent twice at once is recorded once", async () => {
    const stop = { id: randomUUID(), courseId: await prescribeItems(IBUPROFEN) };
    const responses = await Promise.all([postAction(stop), postAction(stop)]);
    expect(responses.map((response) => response.status)).toEqual([200, 200]);
    expect(await listMedicineEntries()).toHaveLength(1);
  });

  test.each(["2027-02-28", "2027-03-08", "2027-03-21"])(
    "dated %s, outside the course, is refused beside the date",
    async (date) => {
      const courseId = await prescribeItems(IBUPROFEN);
      server.setTime("2027-03-20T10:00:00-03:00");
      expect(await postAction({ courseId, date, reason: "ineffective" })).toMatchObject({
        status: 422,
        body: { fields: { date: expect.any(String) } },
      });
    },
  );

  test("can be backdated into a course that has since ended", async () => {
    const courseId = await prescribeItems(IBUPROFEN);
    server.setTime("2027-03-20T10:00:00-03:00");
    const { body } = await postAction({ courseId, date: "2027-03-03" });
    expect(body.past).toMatchObject([{ status: "stopped", endDate: "2027-03-03" }]);
  });

  test("for another reason needs the details", async () => {
    const courseId = await prescribeItems(IBUPROFEN);
    const { body } = await postAction({ courseId, reason: "other", note: " " });
    expect(body.fields).toEqual({ note: "Say why it was stopped." });
  });

  test("of a course that was renewed meanwhile is a conflict", async () => {
    const courseId = await prescribeItems(WARFARIN);
    server.setTime("2027-03-02T10:00:00-03:00");
    await prescribeItems(WARFARIN);
    expect((await postAction({ courseId })).status).toBe(409);
  });

  test("of another patient's course is not found", async () => {
    const otherPatient = await createPatient(account, { name: "Bruno Teste" });
    const document = await issueDocument(account, otherPatient.id, buildPrescriptionBody(WARFARIN));
    expect((await postAction({ courseId: document.prescriptionItems[0]?.id })).status).toBe(404);
  });

  test("undone twice makes the medicine current, with one more timeline entry", async () => {
    const id = randomUUID();
    await postAction({ id, courseId: await prescribeItems(WARFARIN) });
    server.setTime("2027-03-02T10:00:00-03:00");
    await account.delete(`${medicinesUrl}/actions/${id}`);
    await account.delete(`${medicinesUrl}/actions/${id}`);
    expect((await getMedicines()).current).toMatchObject([WARFARIN]);
    expect(await listMedicineEntries()).toMatchObject([
      { action: "resumed" },
      { action: "stopped" },
    ]);
  });
});

test("a medicine with no duration can be marked as continuous", async () => {
  const { body } = await postAction({
    type: "continue",
    courseId: await prescribeItems({ drugName: "Omeprazole" }),
  });
  expect(body).toMatchObject({ unstated: [], current: [{ continuousUse: true }] });
});

test("a continuous medicine cannot be marked as finished", async () => {
  expect(
    (await postAction({ type: "finish", courseId: await prescribeItems(WARFARIN) })).status,
  ).toBe(409);
});

describe("a medicine prescribed elsewhere", () => {
  test("recorded twice under one id is current once, with one timeline entry", async () => {
    const medicine = { id: randomUUID(), ...WARFARIN, prescriber: "Hospital clinic" };
    await account.post(`${medicinesUrl}/outside`, medicine);
    await account.post(`${medicinesUrl}/outside`, medicine);
    expect((await getMedicines()).current).toMatchObject([
      { ...medicine, documentId: null, earlierCourses: [] },
    ]);
    expect(await listMedicineEntries()).toMatchObject([
      { label: "Prescribed elsewhere: Warfarin 5 mg" },
    ]);
  });

  test("leaves the list when it is removed", async () => {
    const id = randomUUID();
    await account.post(`${medicinesUrl}/outside`, { id, ...WARFARIN });
    expect(await account.delete(`${medicinesUrl}/outside/${id}`)).toMatchObject({
      current: [],
      past: [],
    });
  });

  test.each([
    { drugName: " " },
    { durationDays: 0 },
    { startDate: "2027-03-02" },
    { startDate: "1989-12-31" },
  ])("with %o is refused beside the field", async (fields) => {
    const medicine = { id: randomUUID(), ...WARFARIN, ...fields };
    const { body } = await account.request<ErrorBody>("POST", `${medicinesUrl}/outside`, medicine);
    expect(Object.keys(body.fields ?? {})).toEqual(Object.keys(fields));
  });

  test("cannot be removed by another professional", async () => {
    const id = randomUUID();
    await account.post(`${medicinesUrl}/outside`, { id, ...WARFARIN });
    const otherAccount = await createAccount(server);
    expect((await otherAccount.request("DELETE", `${medicinesUrl}/outside/${id}`)).status).toBe(
      404,
    );
  });
});

test("past medicines beyond the hundredth are only in the complete list", async () => {
  for (let index = 0; index < 101; index += 1) {
    await account.post(`${medicinesUrl}/outside`, {
      id: randomUUID(),
      drugName: `Formula ${index}`,
      startDate: "2026-01-01",
      durationDays: 1,
    });
  }
  const lists = [
    await getMedicines(),
    await account.get<MedicineList>(`${medicinesUrl}?complete=true`),
  ];
  expect(lists.map((list) => list.past.length)).toEqual([100, 101]);
});
