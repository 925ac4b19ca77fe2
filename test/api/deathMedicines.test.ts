import type { Bundle } from "@medplum/fhirtypes";
import type { Page } from "@rubrica/clinical/common";
import type { Patient } from "@rubrica/clinical/patients";
import { describe, expect, test } from "vitest";
import { recordDeath, undoDeath } from "../support/deaths";
import { openStoredAccount, setUpUpgradedServer } from "../support/firstRelease";
import { setUpMedicinePatient } from "../support/medicineRequests";
import { listWorklistRows } from "../support/worklist";

const DEATH_DATE = "2027-03-10";
const LOSARTAN = { drugName: "Losartan", continuousUse: true, durationDays: 30 };

describe("a death", () => {
  const patient = setUpMedicinePatient();

  async function prescribeAndRecordDeath(item: object = LOSARTAN) {
    const prescription = await patient.prescribeItems([item]);
    patient.setDate("2027-03-20");
    await recordDeath(patient.account, patient.id, DEATH_DATE);
    return prescription;
  }

  async function hasRenewalRow(): Promise<boolean> {
    const rows = await listWorklistRows(patient.account, "renewals");
    return rows.some(({ patientId }) => patientId === patient.id);
  }

  test("ends a current medicine on its date", async () => {
    await prescribeAndRecordDeath();

    expect(await patient.getMedicines()).toMatchObject({
      current: [],
      past: [{ status: "ended", endDate: DEATH_DATE, endedByDeath: true }],
    });
  });

  test("calls off an upcoming medicine", async () => {
    await prescribeAndRecordDeath({ ...LOSARTAN, startDate: "2027-04-01" });

    expect(await patient.getMedicines()).toMatchObject({
      upcoming: [],
      past: [{ status: "not-started", endedByDeath: true }],
    });
  });

  test("moves a medicine's end when its date is corrected", async () => {
    await prescribeAndRecordDeath();
    await recordDeath(patient.account, patient.id, "2027-03-12");

    expect((await patient.getMedicines()).past).toMatchObject([{ endDate: "2027-03-12" }]);
  });

  test("takes a renewal off the worklist until it is undone", async () => {
    await prescribeAndRecordDeath();
    expect(await hasRenewalRow()).toBe(false);

    await undoDeath(patient.account, patient.id);
    expect(await hasRenewalRow()).toBe(true);
  });

  test("still lets a reaction be recorded", async () => {
    const prescription = await prescribeAndRecordDeath();

    const { body } = await patient.postAction(prescription, { reason: "adverse-reaction" });

    expect(body).toMatchObject({
      reactions: [{ drugName: "Losartan" }],
      past: [{ endDate: DEATH_DATE }],
    });
  });

  test("still lets an earlier stop be recorded", async () => {
    const prescription = await prescribeAndRecordDeath();

    const { body } = await patient.postAction(prescription, { date: "2027-03-05" });

    expect(body.past).toMatchObject([{ status: "stopped", endedByDeath: false }]);
  });

  test("refuses an outside medicine that starts after it", async () => {
    await prescribeAndRecordDeath();

    expect(await patient.recordOutside({ drugName: "Morphine" })).toMatchObject({
      status: 422,
      body: { fields: { startDate: "This date is after the patient's death." } },
    });
  });

  test("ends an outside medicine that is entered later", async () => {
    await recordDeath(patient.account, patient.id, "2027-02-20");

    const medicine = { drugName: "Morphine", continuousUse: true, startDate: "2027-02-10" };
    const { body } = await patient.recordOutside(medicine);

    expect(body.past).toMatchObject([{ endDate: "2027-02-20", endedByDeath: true }]);
  });

  test.each(["MedicationRequest", "MedicationStatement"])("stops the %s", async (type) => {
    await prescribeAndRecordDeath();

    const { entry = [] } = await patient.account.get<Bundle>(`/patients/${patient.id}/fhir`);

    const resource = entry.find(({ resource }) => resource?.resourceType === type)?.resource;
    expect(resource).toMatchObject({ status: "stopped" });
  });
});

describe.each(["sampleClinic", "medicineCases"])("in the first release's %s", (fixtureName) => {
  const server = setUpUpgradedServer(fixtureName);

  test("an undone death leaves every patient's medicines as they were", async () => {
    server.setTime("2027-01-09T15:00:00Z");
    const account = await openStoredAccount(server, "helena.prado@example.test");
    const { items } = await account.get<Page<Patient>>("/patients");
    const listMedicines = () =>
      Promise.all(items.map(({ id }) => account.get(`/patients/${id}/medications`)));
    const expected = await listMedicines();

    for (const { id } of items) await recordDeath(account, id, "2027-01-02");
    expect(await listMedicines()).not.toEqual(expected);
    for (const { id } of items) await undoDeath(account, id);

    expect(await listMedicines()).toEqual(expected);
  });
});
