import type { Bundle } from "@medplum/fhirtypes";
import type { ErrorBody, Page } from "@rubrica/clinical/common";
import type { HistoryEntry } from "@rubrica/clinical/history";
import type { Patient } from "@rubrica/clinical/patients";
import type { PdfSource } from "@rubrica/clinical/printouts";
import { describe, expect, test } from "vitest";
import { DEATH_DATE, recordDeath, undoDeath } from "../support/deaths";
import { createNote } from "../support/historyRecords";
import { mergePatients, undoLatestMerge } from "../support/patientMerges";
import { createPatient } from "../support/records";
import { setUpAccount, setUpPatient } from "../support/setUpRecords";
import { setUpTestServer } from "../support/testServer";

const server = setUpTestServer();
const account = setUpAccount(server);
const patient = setUpPatient(account);

function requestDeath(body: object) {
  return account.request<ErrorBody>("PUT", `/patients/${patient.id}/death`, body);
}

function requestEdit(changes: object) {
  return account.request<Patient & ErrorBody>("PATCH", `/patients/${patient.id}`, changes);
}

async function listEntries(patientId = patient.id): Promise<HistoryEntry[]> {
  return (await account.get<Page<HistoryEntry>>(`/patients/${patientId}/history`)).items;
}

async function getFhirPatient() {
  const { entry = [] } = await account.get<Bundle>(`/patients/${patient.id}/fhir`);
  return entry.find(({ resource }) => resource?.resourceType === "Patient")?.resource;
}

async function getExportHtml(): Promise<string> {
  return (await account.get<PdfSource>(`/patients/${patient.id}/export`)).html;
}

describe("recording a death", () => {
  test("moves the patient to the archive", async () => {
    await recordDeath(account, patient.id);

    expect(await account.get("/patients?archived=true")).toMatchObject({
      items: [{ id: patient.id, deathDate: DEATH_DATE }],
    });
  });

  test("adds one entry on the date of death, however often it is sent", async () => {
    await Promise.all([1, 2, 3].map(() => recordDeath(account, patient.id)));

    expect(await listEntries()).toMatchObject([
      { type: "death", date: DEATH_DATE, label: "Death", amendments: [] },
    ]);
  });

  test("with another date marks the earlier entry as an error", async () => {
    await recordDeath(account, patient.id);
    await recordDeath(account, patient.id, "2024-06-11");

    expect(await listEntries()).toMatchObject([
      { date: "2024-06-11", amendments: [] },
      { date: DEATH_DATE, amendments: [{ kind: "error" }] },
    ]);
  });

  test.each([
    [undefined, "Choose a date."],
    ["2024-02-30", "Choose a valid date."],
    ["1989-12-31", "This date is before the patient was born."],
    ["2099-01-01", "This date is in the future."],
  ])("refuses the date %s", async (date, message) => {
    expect(await requestDeath({ date })).toMatchObject({
      status: 422,
      body: { fields: { date: message } },
    });
  });

  test("accepts the day of birth", async () => {
    expect((await requestDeath({ date: patient.birthDate })).status).toBe(200);
  });

  test("judges the future by the professional's day", async () => {
    server.setTime("2027-03-01T23:30:00-03:00");

    expect((await requestDeath({ date: "2027-03-02" })).status).toBe(422);
  });
});

describe("undoing a death", () => {
  test.each([false, true])("returns archived to %s, also after a correction", async (archived) => {
    await requestEdit({ revision: patient.revision, archived });
    await recordDeath(account, patient.id);
    await recordDeath(account, patient.id, "2024-06-11");

    expect(await undoDeath(account, patient.id)).toMatchObject({ deathDate: null, archived });
  });

  test("changes nothing when it is repeated", async () => {
    await recordDeath(account, patient.id);
    const restoredPatient = await undoDeath(account, patient.id);

    expect(await undoDeath(account, patient.id)).toEqual(restoredPatient);
  });

  test("leaves no word of it in the exports", async () => {
    await recordDeath(account, patient.id);
    await undoDeath(account, patient.id);

    const bundle = await account.get(`/patients/${patient.id}/fhir`);
    expect(JSON.stringify(bundle) + (await getExportHtml())).not.toMatch(/death|deceased/i);
  });
});

describe("a deceased patient", () => {
  test("cannot be restored from the archive", async () => {
    const { revision } = await recordDeath(account, patient.id);

    expect(await requestEdit({ revision, archived: false })).toMatchObject({
      status: 409,
      body: { code: "patient_deceased" },
    });
  });

  test("cannot be given a birth date after the death", async () => {
    const { revision } = await recordDeath(account, patient.id);

    expect(await requestEdit({ revision, birthDate: "2024-06-11" })).toMatchObject({
      status: 422,
      body: { fields: { birthDate: "The birth date cannot be after the date of death." } },
    });
  });

  test("keeps the death through an edit that names it", async () => {
    const { revision } = await recordDeath(account, patient.id);

    const { body } = await requestEdit({ revision, notes: "Widower informed", deathDate: null });

    expect(body).toMatchObject({ notes: "Widower informed", deathDate: DEATH_DATE });
  });

  test("can get a later note", async () => {
    await recordDeath(account, patient.id);
    await createNote(account, patient.id, { category: "call", text: "Spoke to the family." });

    expect(await listEntries()).toMatchObject([{ type: "note" }, { type: "death" }]);
  });

  test("can be deleted", async () => {
    await recordDeath(account, patient.id);

    expect((await account.request("DELETE", `/patients/${patient.id}`)).status).toBe(204);
  });

  test("has the date in FHIR", async () => {
    await recordDeath(account, patient.id);

    expect(await getFhirPatient()).toMatchObject({ active: false, deceasedDateTime: DEATH_DATE });
  });

  test("has the date and the age at death in the record's PDF", async () => {
    await recordDeath(account, patient.id);

    const text = (await getExportHtml()).replace(/(<[^>]+>|\s)+/g, " ");
    expect(text).toMatch(/Age:? 34 years Date of death:? 10 June 2024/);
  });
});

describe("around a merge", () => {
  async function getState(patientId: string) {
    const { deathDate } = await account.get<Patient>(`/patients/${patientId}`);
    const validEntries = (await listEntries(patientId)).filter(
      (entry) => entry.type === "death" && entry.amendments.length === 0,
    );
    return { deathDate, entryDates: validEntries.map(({ date }) => date) };
  }

  const ALIVE = { deathDate: null, entryDates: [] };
  const DECEASED = { deathDate: DEATH_DATE, entryDates: [DEATH_DATE] };

  async function mergeDeceasedDuplicate(): Promise<Patient> {
    const duplicate = await createPatient(account);
    for (const { id } of [patient, duplicate]) await recordDeath(account, id);
    await mergePatients(account, patient.id, duplicate.id);
    return duplicate;
  }

  test("undoing the death of the kept record voids both records' entries", async () => {
    await mergeDeceasedDuplicate();
    await undoDeath(account, patient.id);

    expect(await getState(patient.id)).toEqual(ALIVE);
  });

  test("a death that names the duplicate is recorded in the kept record", async () => {
    const duplicate = await createPatient(account);
    await mergePatients(account, patient.id, duplicate.id);
    await recordDeath(account, duplicate.id);

    expect(await getState(patient.id)).toEqual(DECEASED);
  });

  test("a death recorded since the merge stays with the kept record alone", async () => {
    const duplicate = await createPatient(account);
    await mergePatients(account, patient.id, duplicate.id);
    await recordDeath(account, patient.id);
    await undoLatestMerge(account, patient.id);

    expect([await getState(patient.id), await getState(duplicate.id)]).toEqual([DECEASED, ALIVE]);
  });

  test("a duplicate that comes back deceased has its entry", async () => {
    const duplicate = await mergeDeceasedDuplicate();
    await undoDeath(account, patient.id);
    await undoLatestMerge(account, patient.id);

    expect([await getState(patient.id), await getState(duplicate.id)]).toEqual([ALIVE, DECEASED]);
  });
});
