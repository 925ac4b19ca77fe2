import { randomUUID } from "node:crypto";
import type { Bundle } from "@medplum/fhirtypes";
import type { ErrorBody } from "@rubrica/clinical/common";
import { prescriptionItemSchema } from "@rubrica/clinical/documents";
import { listTreatmentOptions } from "@rubrica/clinical/history";
import { findLastRegimen, type MedicineList } from "@rubrica/clinical/medicines";
import { beforeEach, describe, expect, test } from "vitest";
import type { ApiResponse } from "../support/apiClient";
import { downloadArchive } from "../support/archives";
import { recordDeath, undoDeath } from "../support/deaths";
import { getPreview } from "../support/documentRequests";
import { setUpMedicinePatient } from "../support/medicineRequests";
import {
  mergePatients,
  previewMerge,
  prescribeDrug,
  undoLatestMerge,
} from "../support/patientMerges";
import { createPatient } from "../support/records";

const ENALAPRIL = { drugName: "Enalapril", strength: "10 mg" };
const REACTION = { reason: "adverse-reaction", reactionGrade: "serious", note: "angioedema" };

const patient = setUpMedicinePatient();

function sendRequest(
  method: "POST" | "PATCH" | "DELETE",
  path: string,
  body?: object,
): Promise<ApiResponse<MedicineList & ErrorBody>> {
  return patient.account.request(method, `/patients/${patient.id}/medications/${path}`, body);
}

function recordPast(fields: object = {}): ReturnType<typeof sendRequest> {
  const defaults = { ...ENALAPRIL, start: "2019", end: "03/2021", reason: "ineffective" };
  return sendRequest("POST", "past", { id: randomUUID(), ...defaults, ...fields });
}

async function listAlerts(drugName: string): Promise<{ severity: string; message: string }[]> {
  const draft = await patient.draftItems([{ drugName }]);
  return (await getPreview(patient.account, draft.id)).alerts;
}

async function listFhirResources(resourceType: string): Promise<unknown[]> {
  const { entry = [] } = await patient.account.get<Bundle>(`/patients/${patient.id}/fhir`);
  return entry.map(({ resource }) => resource).filter((one) => one?.resourceType === resourceType);
}

test("one request lists a medicine as stopped, with its partial dates and its reason", async () => {
  const { body } = await recordPast();
  expect(body).toMatchObject({
    current: [],
    unstated: [],
    past: [
      {
        ...ENALAPRIL,
        status: "stopped",
        stopReason: "ineffective",
        recalledPeriod: { start: "2019", end: "2021-03" },
      },
    ],
  });
});

test.each([
  [{}, "2019 to March 2021 · Not effective"],
  [{ start: "" }, "Until March 2021 · Not effective"],
  [{ start: "2020", end: "2020" }, "2020 · Not effective"],
  [{ start: "1/2/2020", end: "2020" }, "1 February 2020 to 2020 · Not effective"],
])("with %j the timeline has one entry, with no invented day", async (fields, summary) => {
  await recordPast(fields);
  expect(await patient.listEntries()).toMatchObject([
    { label: "Past medicine: Enalapril 10 mg", summary },
  ]);
});

test("a medicine that stopped this year is past, and ends no later than today", async () => {
  const { body } = await recordPast({ end: "2027" });
  expect(body.past).toMatchObject([{ status: "stopped", endDate: "2027-03-01" }]);
});

test.each([
  [{ end: "" }, "end", "Enter at least the year."],
  [{ end: "long ago" }, "end", "Enter a year, month or date, such as 03/2012."],
  [{ end: "2018" }, "end", "It cannot stop before it started."],
  [{ end: "04/2027" }, "end", expect.stringContaining("future")],
  [{ start: "1989" }, "start", "This date is before the patient was born."],
  [{ reason: "other" }, "note", "Say why it was stopped."],
  [{ drugName: " " }, "drugName", "Enter the medicine's name."],
])("%j is refused beside its field", async (fields, fieldName, message) => {
  const { body } = await recordPast(fields);
  expect(body.fields).toEqual({ [fieldName]: message });
});

describe("beside a current course of the same medicine", () => {
  const CURRENT_ITEM = { ...ENALAPRIL, route: "Oral", continuousUse: true };

  test("it joins that row as an earlier course, and ends nothing", async () => {
    await patient.prescribeItems([CURRENT_ITEM]);
    patient.setDate("2027-06-01");
    const { body } = await recordPast({ end: "2027" });
    expect(body).toMatchObject({
      current: [{ endDate: null, needsReview: false, earlierCourses: [{ status: "stopped" }] }],
      past: [],
    });
  });

  test("it leaves the renewal date as it was", async () => {
    await patient.prescribeItems([{ ...CURRENT_ITEM, durationDays: 30 }]);
    const { body } = await recordPast({ end: "2027" });
    expect(body.current).toMatchObject([{ renewalDueDate: "2027-03-30" }]);
  });

  test("a reaction that is added to it later ends nothing", async () => {
    await patient.prescribeItems([CURRENT_ITEM]);
    const courseId = randomUUID();
    await recordPast({ id: courseId });
    const stop = { id: randomUUID(), courseId, type: "stop", ...REACTION };
    const { body } = await sendRequest("POST", "actions", stop);
    expect(body).toMatchObject({ current: [{ endDate: null }], reactions: [{ courseId }] });
  });
});

describe("in the year of a prescription that has ended", () => {
  beforeEach(async () => {
    await patient.prescribeItems([{ ...ENALAPRIL, strength: "20 mg", durationDays: 7 }]);
    patient.setDate("2027-06-01");
    await recordPast({ end: "2027" });
  });

  test("the prescription leads the row", async () => {
    expect((await patient.getMedicines()).past).toMatchObject([
      { strength: "20 mg", earlierCourses: [{ strength: "10 mg" }] },
    ]);
  });

  test("the prescription is still offered as the last regimen", async () => {
    const item = prescriptionItemSchema.parse({ drugName: "Enalapril" });
    expect(findLastRegimen(item, await patient.getMedicines())?.course.strength).toBe("20 mg");
  });
});

describe("with a death", () => {
  test("a partial end reaches no further than the death", async () => {
    await recordPast({ end: "2024" });
    await recordDeath(patient.account, patient.id, "2024-06-10");
    expect((await patient.getMedicines()).past).toMatchObject([
      { endDate: "2024-06-10", stopReason: "ineffective", recalledPeriod: { end: "2024" } },
    ]);
  });

  test("undoing the death restores the list", async () => {
    const { body } = await recordPast({ end: "2024" });
    await recordDeath(patient.account, patient.id, "2024-06-10");
    await undoDeath(patient.account, patient.id);
    expect(await patient.getMedicines()).toEqual(body);
  });

  test("an end after the death is refused", async () => {
    await recordDeath(patient.account, patient.id, "2024-06-10");
    const { body } = await recordPast({ end: "07/2024" });
    expect(body.fields).toEqual({ end: "This date is after the patient's death." });
  });
});

describe("on a duplicate whose kept record takes the same medicine", () => {
  let keptId: string;
  let ownList: MedicineList;

  beforeEach(async () => {
    keptId = (await createPatient(patient.account)).id;
    await prescribeDrug(patient.account, keptId, ENALAPRIL);
    ownList = (await recordPast({ end: "2027", ...REACTION })).body;
  });

  test("the merge's preview flags the reaction", async () => {
    const { allergyFlags } = await previewMerge(patient.account, keptId, patient.id);
    expect(allergyFlags).toMatchObject([
      { severity: "major", message: expect.stringContaining("Enalapril 10 mg in 2027") },
    ]);
  });

  test("the merge ends nothing", async () => {
    await mergePatients(patient.account, keptId, patient.id);
    expect(await patient.account.get(`/patients/${keptId}/medications`)).toMatchObject({
      current: [{ endDate: null, earlierCourses: [{ recalledPeriod: { end: "2027" } }] }],
      reactions: [{ recalledDate: "2027" }],
    });
  });

  test("undoing the merge gives back the medicine and its reaction", async () => {
    await mergePatients(patient.account, keptId, patient.id);
    await undoLatestMerge(patient.account, keptId);
    expect(await patient.getMedicines()).toEqual(ownList);
  });
});

test("a letter offers it as tried, with no invented day", async () => {
  const { body } = await recordPast();
  expect(listTreatmentOptions([], body, "en")).toMatchObject([
    { text: "2019 to March 2021 – Enalapril 10 mg; stopped: Not effective" },
  ]);
});

test.each([
  ["adverse-reaction", ["past", "reaction-removed"]],
  ["ineffective", ["past"]],
])("undoing its stop for %s does not say that it was resumed", async (reason, expectedActions) => {
  const id = randomUUID();
  await recordPast({ id, reason });
  await sendRequest("DELETE", `actions/${id}`);
  const entries = await patient.listEntries();
  expect(entries.map((entry) => entry.type === "medicine" && entry.action).sort()).toEqual(
    expectedActions,
  );
});

describe("a retry", () => {
  test("stores nothing twice, also on a later day", async () => {
    const fields = { id: randomUUID(), end: "2027", ...REACTION };
    await Promise.all([recordPast(fields), recordPast(fields)]);
    patient.setDate("2027-03-02");
    const { body } = await recordPast(fields);
    expect([body.past.length, body.reactions.length]).toEqual([1, 1]);
    expect(await patient.listEntries()).toHaveLength(1);
  });

  test.each([{ end: "2022" }, { reason: "switched" }, { strength: "5 mg" }])(
    "with %j is a conflict",
    async (changes) => {
      const id = randomUUID();
      await recordPast({ id });
      expect((await recordPast({ id, ...changes })).body.code).toBe("id_in_use");
    },
  );
});

describe("an adverse reaction", () => {
  test("raises a major alert for the class, dated as it was recalled", async () => {
    await recordPast(REACTION);
    expect(await listAlerts("Captopril")).toMatchObject([
      { severity: "major", message: expect.stringContaining("Enalapril 10 mg in Mar 2021") },
    ]);
  });

  test("can be graded again", async () => {
    const id = randomUUID();
    await recordPast({ id, ...REACTION });
    const { body } = await sendRequest("PATCH", `actions/${id}`, { reactionGrade: "side-effect" });
    expect(body.reactions).toMatchObject([{ grade: "side-effect" }]);
  });

  test("leaves the medicine past when it is undone", async () => {
    const id = randomUUID();
    await recordPast({ id, ...REACTION });
    const { body } = await sendRequest("DELETE", `actions/${id}`);
    expect(body).toMatchObject({ unstated: [], reactions: [], past: [{ status: "finished" }] });
  });

  test("outlives the removal of its medicine", async () => {
    const id = randomUUID();
    await recordPast({ id, ...REACTION });
    const { body } = await sendRequest("DELETE", `outside/${id}`);
    expect(body).toMatchObject({ past: [], reactions: [{ recalledDate: "2021-03" }] });
  });
});

test("an interaction with a medicine that may have ended recently gives the recalled date", async () => {
  await recordPast({ drugName: "Fluoxetine", strength: "", end: "02/2027" });
  expect(await listAlerts("Selegiline")).toMatchObject([
    { message: expect.stringContaining("taken until Feb 2027") },
  ]);
});

describe("exports keep the partial dates", () => {
  test("of the FHIR statement", async () => {
    await recordPast();
    expect(await listFhirResources("MedicationStatement")).toMatchObject([
      { status: "stopped", effectivePeriod: { start: "2019", end: "2021-03" } },
    ]);
  });

  test("of the FHIR adverse event", async () => {
    await recordPast(REACTION);
    expect(await listFhirResources("AdverseEvent")).toMatchObject([{ date: "2021-03" }]);
  });

  test("of the archive's record", async () => {
    await recordPast({ drugName: "Nadolol", start: "2011", end: "05/2013", ...REACTION });
    const html = [...(await downloadArchive(patient.account))]
      .filter(([path]) => path.endsWith("record.html"))
      .map(([, content]) => content.toString())
      .find((text) => text.includes("Nadolol"));
    expect(html).toContain("2011 to May 2013");
    expect(html).not.toMatch(/January 2011|31 May 2013/);
  });

  test("of the record PDF", async () => {
    await recordPast(REACTION);
    const html = JSON.stringify(await patient.account.get(`/patients/${patient.id}/export`));
    expect(html).toContain("2019 to March 2021");
    expect(html).not.toMatch(/January 2019|31 March 2021/);
  });
});
