import {
  setUpPhoneClient,
  startSignedInPhone,
  type SimulatedPhone,
} from "../../support/simulatedPhone";
import type { DeletedPatients, Patient } from "@rubrica/clinical/patients";
import { beforeEach, describe, expect, test } from "vitest";
import { evictDeletedPatients } from "../../../apps/mobile/src/features/patients/forgetPatient";
import { cachePatient } from "../../../apps/mobile/src/store/patientCache";
import { callEndpoint, loadTimeline, writeNote } from "../../support/phoneActions";
import { createPatient } from "../../support/records";
import { createAccount } from "../../support/testAccounts";
import { setUpTestServer } from "../../support/testServer";

const server = setUpTestServer();
const httpClient = setUpPhoneClient(server);

describe("offline, after a patient was deleted elsewhere", () => {
  let deletedPatient: Patient;
  let otherPatient: Patient;
  let phone: SimulatedPhone;

  beforeEach(async () => {
    const account = await createAccount(server);
    deletedPatient = await createPatient(account);
    otherPatient = await createPatient(account, { name: "Bruno Lima" });
    phone = await startSignedInPhone(httpClient, account);
    await callEndpoint(phone, "listPatients", { q: "", archived: false });
    for (const patient of [deletedPatient, otherPatient]) {
      await callEndpoint(phone, "getPatient", patient.id);
      phone.dispatch(cachePatient(patient));
      await loadTimeline(phone, patient.id);
    }
    await phone.disconnect();
    await writeNote(phone, deletedPatient, "Home visit");
    await account.request("DELETE", `/patients/${deletedPatient.id}`);

    await phone.reconnect();
    const { ids } = await account.get<DeletedPatients>("/patients/deleted");
    await phone.dispatch(evictDeletedPatients(ids));
    await phone.disconnect();
    await phone.restart();
  });

  test("their record cannot be read", async () => {
    expect((await callEndpoint(phone, "getPatient", deletedPatient.id)).data).toBeUndefined();
  });

  test("only the other patient is recent", async () => {
    const { data } = await callEndpoint(phone, "listRecentPatients", undefined);

    expect(data).toMatchObject([{ id: otherPatient.id }]);
  });

  test("only the other patient is listed", async () => {
    const { data } = await callEndpoint(phone, "listPatients", { q: "", archived: false });

    expect(data).toMatchObject({ pages: [{ items: [{ id: otherPatient.id }] }] });
  });

  test("their unsynced note stays", () => {
    expect(Object.values(phone.getState().outbox.items)).toMatchObject([
      { kind: "note", content: { note: { text: "Home visit" } } },
    ]);
  });
});
