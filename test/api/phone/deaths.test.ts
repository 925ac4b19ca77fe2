import { setUpPhone } from "../../support/simulatedPhone";
import { expect, test } from "vitest";
import { DEATH_DATE, recordDeath } from "../../support/deaths";
import { editPatient, listWaitingItems, writeLetter } from "../../support/phoneActions";
import { setUpAccount, setUpPatient } from "../../support/setUpRecords";
import { setUpTestServer } from "../../support/testServer";

const server = setUpTestServer();
const account = setUpAccount(server);
const patient = setUpPatient(account, { archived: true });
const phone = setUpPhone(server, account);

test("an offline edit that also restores the patient arrives without undoing their death", async () => {
  await phone.disconnect();
  await editPatient(phone, patient, { archived: false, allergies: ["latex"] });
  await recordDeath(account, patient.id);

  await phone.reconnect();

  expect(listWaitingItems(phone)).toEqual([]);
  expect(await account.get(`/patients/${patient.id}`)).toMatchObject({
    allergies: ["latex"],
    archived: true,
    deathDate: DEATH_DATE,
  });
});

test("an offline birth date after the death stays on the phone as refused", async () => {
  await phone.disconnect();
  await editPatient(phone, patient, { birthDate: "2025-01-01" });
  await recordDeath(account, patient.id);

  await phone.reconnect();

  expect(listWaitingItems(phone)).toMatchObject([{ item: { rejection: { status: 422 } } }]);
});

test("a letter that was written offline arrives after a death", async () => {
  await phone.disconnect();
  const draftId = writeLetter(phone, patient, "Report for the insurer.");
  await recordDeath(account, patient.id);

  await phone.reconnect();

  expect(await account.get(`/documents/${draftId}`)).toMatchObject({
    bodyText: "Report for the insurer.",
  });
});
