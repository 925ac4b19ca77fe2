import { loseNextResponse, setUpPhone } from "../../support/simulatedPhone";
import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { moveItem } from "../../../apps/mobile/src/features/sync/patientWork";
import { savePatient, saveValues } from "../../../apps/mobile/src/features/sync/saveRecords";
import { buildValuesRequest, getSeriesValues } from "../../support/measurementRecords";
import { buildPatientFields } from "../../support/people";
import { listWaitingItems, loadTimeline } from "../../support/phoneActions";
import { createPatient } from "../../support/records";
import { setUpAccount, setUpPatient } from "../../support/setUpRecords";
import { setUpTestServer } from "../../support/testServer";

const server = setUpTestServer();
const account = setUpAccount(server);
const patient = setUpPatient(account);
const phone = setUpPhone(server, account);

function writeValues(textsByCode: Record<string, string>, fields: object = {}) {
  const { id, ...content } = buildValuesRequest(textsByCode, fields);
  return phone.dispatch(
    saveValues(id, { patientId: patient.id, patientName: patient.name, ...content }),
  );
}

test("values saved offline are on the timeline after a restart", async () => {
  await loadTimeline(phone, patient.id);
  await phone.disconnect();
  await writeValues({ "blood-pressure": "13x8" });

  await phone.restart();

  expect(await loadTimeline(phone, patient.id)).toMatchObject([
    { type: "measurement", summary: "Blood pressure 130/80 mmHg" },
  ]);
});

test("a field that was left blank is not uploaded", async () => {
  await writeValues({ "blood-pressure": " ", weight: "72" });

  expect(await getSeriesValues(account, patient.id)).toEqual({ weight: [72] });
});

test("the values of a patient who was added offline sync in order of writing", async () => {
  const patientId = randomUUID();
  await phone.disconnect();
  await phone.dispatch(savePatient(patientId, buildPatientFields({ name: "Rui Novo" }), null));
  for (const pulse of ["110", "96", "80"]) await writeValues({ pulse }, { patientId });

  await phone.reconnect();

  expect(await getSeriesValues(account, patientId)).toEqual({ pulse: [110, 96, 80] });
});

test("a lost response records the values once", async () => {
  loseNextResponse(phone);
  await writeValues({ weight: "72" });

  await phone.reconnect();

  expect(await getSeriesValues(account, patient.id)).toEqual({ weight: [72] });
  expect(listWaitingItems(phone)).toEqual([]);
});

test("a correction after a lost response is kept, with a notice", async () => {
  const id = randomUUID();
  loseNextResponse(phone);
  await writeValues({ weight: "27" }, { id });
  await writeValues({ weight: "72" }, { id });

  await phone.reconnect();

  expect(await getSeriesValues(account, patient.id)).toEqual({ weight: [27, 72] });
  expect(listWaitingItems(phone)).toMatchObject([{ title: "Values were saved twice" }]);
});

test("the values of a patient who was deleted elsewhere can be moved to another", async () => {
  const otherPatient = await createPatient(account);
  await phone.disconnect();
  await writeValues({ weight: "72,5" });
  await account.delete(`/patients/${patient.id}`);
  await phone.reconnect();
  const [refused] = listWaitingItems(phone);
  expect(refused).toMatchObject({ title: "Values, 10 Mar 2025", text: "Weight 72,5" });

  phone.dispatch(moveItem(refused!.item, otherPatient));
  await phone.reconnect();

  expect(await getSeriesValues(account, otherPatient.id)).toEqual({ weight: [72.5] });
});
