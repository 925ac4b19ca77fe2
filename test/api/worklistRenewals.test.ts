import { randomUUID } from "node:crypto";
import { addCalendarDays, type CalendarDate } from "@rubrica/clinical/common";
import type { ClinicalDocument } from "@rubrica/clinical/documents";
import { listCourses, type MedicineList } from "@rubrica/clinical/medicines";
import type { Patient } from "@rubrica/clinical/patients";
import type { RenewalItem } from "@rubrica/clinical/worklist";
import fc from "fast-check";
import { beforeEach, describe, expect, test } from "vitest";
import type { TestAccount } from "../support/apiClient";
import { listDueCourses } from "../support/dueCourses";
import { buildPrescriptionBody, createPatient, issueDocument } from "../support/records";
import { createAccount } from "../support/testAccounts";
import { setUpTestServer } from "../support/testServer";
import { listWorklistRows } from "../support/worklist";

const FIRST_DAY = "2027-03-01";

/** Prescribed on `FIRST_DAY`, it is due on 30 March and listed from the 16th. */
const LOSARTAN = { drugName: "Losartan", strength: "50 mg", continuousUse: true, durationDays: 30 };
const METFORMIN = { ...LOSARTAN, drugName: "Metformin", strength: "500 mg" };

const server = setUpTestServer();
let account: TestAccount;
let patient: Patient;
let today: CalendarDate;
let writeCount = 0;

/** Each call is a second later in the day than the one before, which orders a day's entries. */
function setDate(date: CalendarDate): void {
  today = date;
  writeCount += 1;
  server.setTime(new Date(Date.parse(`${date}T08:00:00-03:00`) + writeCount * 1000));
}

function prescribeItems(items: object[], fields: object = {}): Promise<ClinicalDocument> {
  setDate(today);
  return issueDocument(account, patient.id, { ...buildPrescriptionBody(...items), ...fields });
}

function postMedicineRecord(path: string, fields: object) {
  setDate(today);
  const url = `/patients/${patient.id}/medications/${path}`;
  return account.request("POST", url, { id: randomUUID(), ...fields });
}

function stopCourse(courseId: string, fields: object = {}) {
  return postMedicineRecord("actions", { type: "stop", reason: "switched", courseId, ...fields });
}

function cancelDocument(id: string) {
  return account.request("POST", `/documents/${id}/cancel`, { reason: "Mistake" });
}

function listRows(): Promise<RenewalItem[]> {
  return listWorklistRows(account, "renewals");
}

async function listMedicineNames(): Promise<string[]> {
  return (await listRows()).flatMap(({ medicines }) => medicines.map(({ name }) => name));
}

async function dismissRow(): Promise<string> {
  const [row] = await listRows();
  await account.post(`/worklist/renewals/${row!.id}/dismiss`);
  return row!.id;
}

beforeEach(async () => {
  setDate(FIRST_DAY);
  account = await createAccount(server);
  patient = await createPatient(account);
});

test.each([
  ["2027-03-15", []],
  ["2027-03-16", ["Losartan 50 mg"]],
  ["2027-04-20", ["Losartan 50 mg"]],
])("on %s, a supply that lasts until 30 March lists %j", async (date, expected) => {
  await prescribeItems([LOSARTAN]);
  setDate(date);
  expect(await listMedicineNames()).toEqual(expected);
});

test.each([
  ["America/Sao_Paulo", "2027-03-16T02:59:00Z", 0],
  ["America/Sao_Paulo", "2027-03-16T03:00:00Z", 1],
  ["Asia/Tokyo", "2027-03-15T14:59:00Z", 0],
  ["Asia/Tokyo", "2027-03-15T15:00:00Z", 1],
])("the day is the professional's: in %s at %s, %i rows", async (timeZone, time, rowCount) => {
  await prescribeItems([LOSARTAN]);
  await account.patch("/me", { timeZone });
  server.setTime(time);
  expect(await listRows()).toHaveLength(rowCount);
});

test("a patient's due medicines share one row, earliest first", async () => {
  const { prescriptionItems } = await prescribeItems([
    LOSARTAN,
    { ...METFORMIN, durationDays: 20 },
    { ...LOSARTAN, drugName: "Sertraline", durationDays: 90 },
  ]);
  setDate("2027-03-16");

  expect(await listRows()).toEqual([
    {
      id: expect.any(String),
      patientId: patient.id,
      patientName: patient.name,
      dueDate: "2027-03-20",
      medicines: [
        { courseId: prescriptionItems[1]!.id, name: "Metformin 500 mg", dueDate: "2027-03-20" },
        { courseId: prescriptionItems[0]!.id, name: "Losartan 50 mg", dueDate: "2027-03-30" },
      ],
    },
  ]);
});

test("patients are listed by due date, across pages", async () => {
  for (const durationDays of [9, 3, 9, 6, 9]) {
    patient = await createPatient(account);
    await prescribeItems([{ ...LOSARTAN, durationDays }]);
  }
  const dueDays = (await listRows()).map(({ dueDate }) => dueDate.slice(-2));
  expect(dueDays).toEqual(["03", "06", "09", "09", "09"]);
});

describe("a listed renewal", () => {
  let prescription: ClinicalDocument;
  let courseId: string;

  beforeEach(async () => {
    prescription = await prescribeItems([LOSARTAN]);
    courseId = prescription.prescriptionItems[0]!.id;
    setDate("2027-03-20");
  });

  test("leaves when it is renewed", async () => {
    await prescribeItems([LOSARTAN]);
    expect(await listRows()).toEqual([]);
  });

  test("leaves when its prescription is cancelled", async () => {
    await cancelDocument(prescription.id);
    expect(await listRows()).toEqual([]);
  });

  test("leaves when the medicine is stopped", async () => {
    await stopCourse(courseId);
    expect(await listRows()).toEqual([]);
  });

  test("leaves when the stop is dated in the past", async () => {
    await stopCourse(courseId, { date: "2027-03-05" });
    expect(await listRows()).toEqual([]);
  });

  test("is replaced by a change of dose", async () => {
    await prescribeItems([
      { ...LOSARTAN, strength: "100 mg", durationDays: 10, relationToCurrent: "replaces" },
    ]);
    expect(await listMedicineNames()).toEqual(["Losartan 100 mg"]);
  });

  test("leaves when its patient is archived", async () => {
    await account.patch(`/patients/${patient.id}`, { revision: 1, archived: true });
    expect(await listRows()).toEqual([]);
  });

  test("returns when its patient is restored from the archive", async () => {
    await account.patch(`/patients/${patient.id}`, { revision: 1, archived: true });
    await account.patch(`/patients/${patient.id}`, { revision: 2, archived: false });
    expect(await listMedicineNames()).toEqual(["Losartan 50 mg"]);
  });

  test("returns when the stop is undone", async () => {
    const id = randomUUID();
    await stopCourse(courseId, { id });
    await account.delete(`/patients/${patient.id}/medications/actions/${id}`);
    expect(await listMedicineNames()).toEqual(["Losartan 50 mg"]);
  });

  test("returns when its renewal is cancelled", async () => {
    await cancelDocument((await prescribeItems([LOSARTAN])).id);
    expect(await listMedicineNames()).toEqual(["Losartan 50 mg"]);
  });

  test("takes the due date of its correction, counted from the original day", async () => {
    await prescribeItems([{ ...LOSARTAN, durationDays: 25 }], { replacesId: prescription.id });
    expect(await listRows()).toMatchObject([{ dueDate: "2027-03-25" }]);
  });

  test("leaves when an outside medicine replaces it", async () => {
    await postMedicineRecord("outside", {
      ...LOSARTAN,
      strength: "100 mg",
      relationToCurrent: "replaces",
    });
    expect(await listRows()).toEqual([]);
  });

  test("leaves when two requests at once stop one medicine and cancel another", async () => {
    const other = await prescribeItems([{ ...METFORMIN, durationDays: 5 }]);
    await Promise.all([stopCourse(courseId), cancelDocument(other.id)]);
    expect(await listRows()).toEqual([]);
  });
});

describe("a dismissal", () => {
  let prescription: ClinicalDocument;
  let rowId: string;

  beforeEach(async () => {
    prescription = await prescribeItems([LOSARTAN, { ...METFORMIN, durationDays: 60 }]);
    setDate("2027-03-20");
    rowId = await dismissRow();
  });

  test("removes the row", async () => {
    expect(await listRows()).toEqual([]);
  });

  test("does not cover a medicine that falls due later", async () => {
    setDate("2027-04-20");
    expect(await listMedicineNames()).toEqual(["Metformin 500 mg"]);
  });

  test("that is repeated later dismisses nothing more", async () => {
    setDate("2027-04-20");
    await account.post(`/worklist/renewals/${rowId}/dismiss`);
    expect(await listMedicineNames()).toEqual(["Metformin 500 mg"]);
  });

  test("holds through a correction that keeps the due date", async () => {
    await prescribeItems([{ ...LOSARTAN, quantity: "30" }], { replacesId: prescription.id });
    expect(await listRows()).toEqual([]);
  });

  test("ends when a correction changes the due date", async () => {
    await prescribeItems([{ ...LOSARTAN, durationDays: 90 }], { replacesId: prescription.id });
    setDate("2027-05-20");
    expect(await listRows()).toMatchObject([{ dueDate: "2027-05-29" }]);
  });

  test("can be made again for a corrected due date", async () => {
    await prescribeItems([{ ...LOSARTAN, durationDays: 25 }], { replacesId: prescription.id });
    await dismissRow();
    expect(await listRows()).toEqual([]);
  });

  test("ends when the medicine is prescribed again", async () => {
    await prescribeItems([{ ...LOSARTAN, durationDays: 10 }]);
    expect(await listMedicineNames()).toEqual(["Losartan 50 mg"]);
  });

  test("is undone by a restore, which can be repeated", async () => {
    await account.post(`/worklist/renewals/${rowId}/restore`);
    await account.post(`/worklist/renewals/${rowId}/restore`);
    expect(await listMedicineNames()).toEqual(["Losartan 50 mg"]);
  });

  test("stays when a later dismissal is undone", async () => {
    setDate("2027-04-20");
    await account.post(`/worklist/renewals/${await dismissRow()}/restore`);
    expect(await listMedicineNames()).toEqual(["Metformin 500 mg"]);
  });
});

test("a double tap on Dismiss succeeds twice", async () => {
  await prescribeItems([{ ...LOSARTAN, durationDays: 5 }]);
  const url = `/worklist/renewals/${(await listRows())[0]!.id}/dismiss`;
  const responses = await Promise.all([account.request("POST", url), account.request("POST", url)]);
  expect(responses).toMatchObject([{ status: 204 }, { status: 204 }]);
});

test("dismissing a row that was since renewed is a 404", async () => {
  await prescribeItems([{ ...LOSARTAN, durationDays: 5 }]);
  const [row] = await listRows();
  await prescribeItems([{ ...LOSARTAN, durationDays: 5 }]);
  const response = await account.request("POST", `/worklist/renewals/${row!.id}/dismiss`);
  expect(response.status).toBe(404);
});

describe("against the replay", () => {
  const itemArbitrary = fc.record({
    drugName: fc.constantFrom("Losartan", "Metformin"),
    strength: fc.constantFrom("50 mg", "100 mg"),
    dose: fc.constant("1 tablet"),
    frequency: fc.constant("Once a day"),
    durationDays: fc.integer({ min: 1, max: 25 }),
    continuousUse: fc.constantFrom(true, true, true, false),
    relationToCurrent: fc.constantFrom(null, "replaces", "adds"),
  });
  const commandArbitrary = fc.record({
    type: fc.constantFrom(
      ...(["prescribe", "prescribe", "postpone", "correct", "cancel"] as const),
      ...(["stop", "undo", "recordOutside", "removeOutside"] as const),
    ),
    item: itemArbitrary,
    targetIndex: fc.nat(10),
    dayCount: fc.nat(4),
  });
  type Command = typeof commandArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

  function getMedicines(): Promise<MedicineList> {
    return account.get(`/patients/${patient.id}/medications`);
  }

  /** A command that has no target, or that the server refuses, changes nothing. */
  async function runCommand({ type, item, targetIndex, dayCount }: Command): Promise<unknown> {
    const courses = listCourses(await getMedicines());
    const course = courses[targetIndex % courses.length];
    const medicinesUrl = `/patients/${patient.id}/medications`;
    const earlierDate = addCalendarDays(today, -dayCount);
    switch (type) {
      case "prescribe":
        return prescribeItems([item]);
      case "postpone":
        return prescribeItems([{ ...item, startDate: addCalendarDays(today, dayCount + 1) }]);
      case "correct":
        return course?.documentId && prescribeItems([item], { replacesId: course.documentId });
      case "cancel":
        return course?.documentId && cancelDocument(course.documentId);
      case "stop":
        return course && stopCourse(course.id, { date: earlierDate });
      case "undo":
        return course && account.request("DELETE", `${medicinesUrl}/actions/${course.actionId}`);
      case "recordOutside":
        return postMedicineRecord("outside", { ...item, startDate: earlierDate });
      case "removeOutside":
        return course && account.request("DELETE", `${medicinesUrl}/outside/${course.id}`);
    }
  }

  test("the list holds the due courses after every change, as days pass", async () => {
    const commandsArbitrary = fc.array(commandArbitrary, { minLength: 8, maxLength: 8 });
    await fc.assert(
      fc.asyncProperty(commandsArbitrary, async (commands) => {
        setDate(FIRST_DAY);
        patient = await createPatient(account);
        for (const command of commands) {
          await runCommand(command);
          setDate(addCalendarDays(today, command.dayCount));
          const row = (await listRows()).find(({ patientId }) => patientId === patient.id);
          expect(new Set(row?.medicines)).toEqual(new Set(listDueCourses(await getMedicines())));
        }
      }),
      { numRuns: 10 },
    );
  });
});
