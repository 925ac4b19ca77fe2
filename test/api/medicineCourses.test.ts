import { randomUUID } from "node:crypto";
import {
  createRenewalBody,
  listRenewableCourses,
  listStopQuestions,
} from "@rubrica/clinical/medicines";
import type { ClinicalDocument } from "@rubrica/clinical/documents";
import { beforeEach, describe, expect, test } from "vitest";
import { getPreview } from "../support/documentRequests";
import { setUpMedicinePatient } from "../support/medicineRequests";

const LOSARTAN = { drugName: "Losartan", strength: "50 mg", continuousUse: true };
const METFORMIN = { drugName: "Metformin", strength: "500 mg", continuousUse: true };
const ENALAPRIL = { drugName: "Enalapril", strength: "10 mg", continuousUse: true };

const patient = setUpMedicinePatient();

async function draftRenewal(): Promise<ClinicalDocument> {
  const { prescriptionItems } = createRenewalBody(
    listRenewableCourses(await patient.getMedicines()),
  );
  return patient.draftItems(prescriptionItems);
}

describe("recording a finished outside course", () => {
  describe("of warfarin, while a later one runs,", () => {
    beforeEach(async () => {
      await patient.recordOutside({
        drugName: "Warfarin",
        startDate: "2027-02-19",
        durationDays: 180,
      });
      await patient.recordOutside({
        drugName: "Warfarin",
        startDate: "2026-01-25",
        durationDays: 30,
      });
    });

    test("adds one past course", async () => {
      expect((await patient.getMedicines()).current).toMatchObject([
        { startDate: "2027-02-19", earlierCourses: [{ status: "ended", endDate: "2026-02-23" }] },
      ]);
    });

    test("keeps ibuprofen's major alert", async () => {
      const draft = await patient.draftItems([{ drugName: "Ibuprofen" }]);
      expect((await getPreview(patient.account, draft.id)).alerts).toMatchObject([
        { severity: "major" },
      ]);
    });

    test("shows its own dates on the timeline", async () => {
      const [entry] = await patient.listEntries();
      expect(entry?.summary).toBe("25 January 2026 to 23 February 2026 · 1 tablet · Once a day");
    });
  });

  test("leaves a later prescription alone, even with the answer replaces", async () => {
    await patient.prescribeItems([
      { drugName: "Prednisone", strength: "5 mg", continuousUse: true },
    ]);
    const { body } = await patient.recordOutside({
      drugName: "Prednisone",
      startDate: "2026-11-10",
      durationDays: 5,
      relationToCurrent: "replaces",
    });
    expect(body.current).toMatchObject([{ strength: "5 mg", endDate: null, needsReview: false }]);
  });
});

describe("Renew all", () => {
  test("takes neither a timed course nor a single dose", async () => {
    await patient.prescribeItems([LOSARTAN, { drugName: "Amoxicillin", durationDays: 7 }]);
    patient.setDate("2027-03-06");
    await patient.prescribeItems([{ drugName: "Fluconazole", frequency: "Single dose" }]);
    expect((await draftRenewal()).prescriptionItems).toMatchObject([LOSARTAN]);
  });

  test("keeps a medicine that matches an allergy, with its alert", async () => {
    await patient.prescribeItems([{ drugName: "Aspirin", continuousUse: true }]);
    await patient.account.patch(`/patients/${patient.id}`, {
      revision: 1,
      allergies: ["Dipyrone"],
    });
    const { alerts } = await getPreview(patient.account, (await draftRenewal()).id);
    expect(alerts).toMatchObject([
      { itemIndexes: [0], message: expect.stringMatching(/dipyrone/i) },
    ]);
  });
});

describe("14 days of a continuous medicine", () => {
  const timedRenewal = { ...LOSARTAN, continuousUse: false, durationDays: 14 };

  test("end it on day 14 with the answer replaces", async () => {
    await patient.prescribeItems([LOSARTAN]);
    await patient.prescribeItems([{ ...timedRenewal, relationToCurrent: "replaces" }]);
    patient.setDate("2027-03-15");
    expect(await patient.getMedicines()).toMatchObject({
      current: [],
      past: [{ status: "ended", endDate: "2027-03-14" }],
    });
  });

  test("leave it awaiting review with no answer", async () => {
    const { id } = await patient.prescribeItems([LOSARTAN]);
    await patient.prescribeItems([timedRenewal]);
    patient.setDate("2027-03-15");
    expect((await patient.getMedicines()).current).toMatchObject([
      { documentId: id, needsReview: true },
    ]);
  });

  test("of another prescriber end, and theirs stands", async () => {
    await patient.recordOutside({ ...LOSARTAN, startDate: "2026-01-01" });
    const { id } = await patient.prescribeItems([timedRenewal]);
    patient.setDate("2027-03-15");
    expect((await patient.getMedicines()).current).toMatchObject([
      { courses: [{ documentId: null }], earlierCourses: [{ documentId: id, status: "ended" }] },
    ]);
  });
});

test("drops with a blank route and another oral dose are one row", async () => {
  const drops = { drugName: "Clonazepam", form: "Drops", continuousUse: true };
  await patient.prescribeItems([{ ...drops, dose: "5 drops", route: "" }]);
  await patient.prescribeItems([{ ...drops, dose: "8 drops" }]);
  expect((await patient.getMedicines()).current).toMatchObject([
    { courses: [{ dose: "8 drops" }] },
  ]);
});

describe("metformin since 9 January, renewed on 11 February,", () => {
  let renewal: ClinicalDocument;

  beforeEach(async () => {
    patient.setDate("2027-01-09");
    await patient.prescribeItems([METFORMIN]);
    patient.setDate("2027-02-11");
    renewal = await patient.prescribeItems([METFORMIN]);
    patient.setDate("2027-03-01");
  });

  test("asks about the renewal when it is stopped on 1 February", async () => {
    const list = await patient.getMedicines();
    const stop = { course: list.current[0]!, scope: "medicine", date: "2027-02-01" } as const;
    expect(listStopQuestions(list, stop).laterCourses).toMatchObject([{ documentId: renewal.id }]);
  });

  test("asks about no prescription when the date is before it began", async () => {
    const list = await patient.getMedicines();
    const stop = { course: list.current[0]!, scope: "medicine", date: "2027-01-08" } as const;
    expect(listStopQuestions(list, stop).laterCourses).toEqual([]);
  });

  test.each([undefined, "restarted"])(
    "restarts with the renewal when the answer is %s",
    async (laterPrescriptions) => {
      const { body } = await patient.postAction(renewal, {
        date: "2027-02-01",
        laterPrescriptions,
      });
      expect(body.current).toMatchObject([
        { startDate: "2027-02-11", earlierCourses: [{ status: "stopped", endDate: "2027-02-01" }] },
      ]);
    },
  );

  test("ends on 1 February when the renewal also ended", async () => {
    const { body } = await patient.postAction(renewal, {
      date: "2027-02-01",
      laterPrescriptions: "ended",
    });
    expect(body).toMatchObject({
      current: [],
      past: [{ status: "stopped", endDate: "2027-02-01" }],
    });
  });

  test("cannot be stopped before 9 January", async () => {
    const { body } = await patient.postAction(renewal, { date: "2027-01-08" });
    expect(body.fields?.date).toContain("9 Jan 2027");
  });
});

describe("a reaction to enalapril", () => {
  const angioedema = {
    reason: "adverse-reaction",
    note: "angioedema",
    addedAllergies: ["Enalapril"],
  };
  let prescription: ClinicalDocument;
  let actionUrl: string;

  beforeEach(async () => {
    const id = randomUUID();
    prescription = await patient.prescribeItems([ENALAPRIL]);
    await patient.postAction(prescription, { id, ...angioedema });
    actionUrl = `/patients/${patient.id}/medications/actions/${id}`;
  });

  function cancelPrescription(): Promise<unknown> {
    return patient.account.post(`/documents/${prescription.id}/cancel`, { reason: "Reaction" });
  }

  test("outlives the cancelling of its prescription", async () => {
    await cancelPrescription();
    expect((await patient.getMedicines()).reactions).toMatchObject([
      { drugName: "Enalapril", note: "angioedema", grade: null },
    ]);
  });

  test("outlives a replacement that holds another drug", async () => {
    await patient.prescribeItems([LOSARTAN], { replacesId: prescription.id });
    expect((await patient.getMedicines()).reactions).toMatchObject([{ drugName: "Enalapril" }]);
  });

  test("names the allergy that was added with it", async () => {
    expect((await patient.getMedicines()).reactions).toMatchObject([
      { addedAllergies: ["Enalapril"] },
    ]);
  });

  test("can be graded later", async () => {
    expect(await patient.account.patch(actionUrl, { reactionGrade: "side-effect" })).toMatchObject({
      reactions: [{ grade: "side-effect" }],
    });
  });

  test("can be undone after its prescription is cancelled", async () => {
    await cancelPrescription();
    expect(await patient.account.delete(actionUrl)).toMatchObject({ reactions: [] });
  });

  test.each(["export?sections=medicines&from=2027-03-02", "fhir"])(
    "stays in /%s after the cancelling",
    async (path) => {
      await cancelPrescription();
      patient.setDate("2027-03-05");
      const exported = JSON.stringify(await patient.account.get(`/patients/${patient.id}/${path}`));
      expect(exported).toMatch(/(Adverse reactions|AdverseEvent).*angioedema/);
    },
  );
});

describe("a later reaction to a finished medicine", () => {
  beforeEach(async () => {
    const prescription = await patient.prescribeItems([
      { drugName: "Amoxicillin", durationDays: 7 },
    ]);
    patient.setDate("2027-03-12");
    await patient.postAction(prescription, { reason: "adverse-reaction" });
  });

  test("keeps the medicine's dates", async () => {
    expect(await patient.getMedicines()).toMatchObject({
      past: [{ status: "ended", endDate: "2027-03-07" }],
      reactions: [{ drugName: "Amoxicillin", date: "2027-03-12" }],
    });
  });

  test("and its undoing are not called a stop on the timeline", async () => {
    const [reaction] = (await patient.getMedicines()).reactions;
    patient.setDate("2027-03-13");
    await patient.account.delete(`/patients/${patient.id}/medications/actions/${reaction?.id}`);
    expect((await patient.listEntries()).map(({ label }) => label)).toEqual([
      "Reaction removed: Amoxicillin",
      "Reaction recorded: Amoxicillin",
      "Prescription",
    ]);
  });
});

test("the answer that a medicine is still taken is recorded", async () => {
  const prescription = await patient.prescribeItems([{ drugName: "Warfarin" }]);
  patient.setDate("2027-04-10");
  const { body } = await patient.postAction(prescription, { type: "confirm" });
  expect(body.unstated).toMatchObject([{ confirmedDate: "2027-04-10" }]);
});

test.each([
  [{ strength: "850 mg" }, "Stopped: Metformin 500 mg, Metformin 850 mg"],
  [
    { frequency: "At lunch" },
    "Stopped: Metformin 500 mg (1 tablet, Once a day), Metformin 500 mg (1 tablet, At lunch)",
  ],
])("stopping two doses that differ by %o names both", async (difference, label) => {
  await patient.postAction(
    await patient.prescribeItems([METFORMIN, { ...METFORMIN, ...difference }]),
  );
  expect((await patient.listEntries())[0]).toMatchObject({ label });
});

describe("a used id with other content is a conflict", () => {
  test("for a stop", async () => {
    const id = randomUUID();
    const prescription = await patient.prescribeItems([METFORMIN]);
    await patient.postAction(prescription, { id });
    expect(
      await patient.postAction(prescription, { id, reason: "adverse-reaction" }),
    ).toMatchObject({
      status: 409,
      body: { code: "id_in_use", message: "Already stopped on 1 Mar 2027: Not effective." },
    });
  });

  test("for an outside medicine", async () => {
    const id = randomUUID();
    await patient.recordOutside({ id, ...LOSARTAN });
    expect(await patient.recordOutside({ id, ...LOSARTAN, strength: "100 mg" })).toMatchObject({
      status: 409,
      body: { code: "id_in_use", message: expect.stringContaining("Losartan 50 mg") },
    });
  });
});
