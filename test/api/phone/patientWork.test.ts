import { setUpPhone } from "../../support/simulatedPhone";
import { randomUUID } from "node:crypto";
import { EMPTY_CONDITION_INPUT } from "@rubrica/clinical/conditions";
import { createEmptyBody } from "@rubrica/clinical/documents";
import type { HistoryPage } from "@rubrica/clinical/history";
import { patientFieldsSchema } from "@rubrica/clinical/patients";
import { expect, test } from "vitest";
import { saveCondition } from "../../../apps/mobile/src/features/conditions/saveCondition";
import { selectUnfinishedNote } from "../../../apps/mobile/src/features/history/unfinishedNote";
import {
  saveVisitRecords,
  toVisitItem,
} from "../../../apps/mobile/src/features/history/visitThunks";
import { moveIntoPatient, moveItem } from "../../../apps/mobile/src/features/sync/patientWork";
import { savePatient } from "../../../apps/mobile/src/features/sync/saveRecords";
import { uploadPatientWork } from "../../../apps/mobile/src/features/sync/uploadItems";
import { createItem, type PatientItem } from "../../../apps/mobile/src/store/outboxItems";
import { putItem } from "../../../apps/mobile/src/store/outboxSlice";
import { createCondition } from "../../support/conditionRecords";
import { getPreview } from "../../support/documentRequests";
import { typeNote } from "../../support/phoneActions";
import { createPatient } from "../../support/records";
import { setUpAccount, setUpPatient } from "../../support/setUpRecords";
import { setUpTestServer } from "../../support/testServer";

const ASTHMA = { ...EMPTY_CONDITION_INPUT, name: "Asthma" };

const server = setUpTestServer();
const account = setUpAccount(server);
const patient = setUpPatient(account);
const phone = setUpPhone(server, account);

function getUnfinishedVisit(patientId: string) {
  return toVisitItem(selectUnfinishedNote(phone.getState(), patientId)!);
}

test("a letter keeps its ticked condition when its patient joins the existing record", async () => {
  const duplicate = { patientId: randomUUID(), patientName: patient.name };
  const patientFields = patientFieldsSchema.parse({ ...patient });
  const conditionId = randomUUID();
  const fields = {
    specialty: "Pulmonology",
    question: "Please assess.",
    conditions: [conditionId],
    untickedConditions: [],
  };
  const body = { ...createEmptyBody("other", "referral"), fields };
  const sources = { templateId: null, protocolId: null, replacesId: null };
  await phone.disconnect();
  await phone.dispatch(savePatient(duplicate.patientId, patientFields, null));
  await phone.dispatch(saveCondition({ ...duplicate, id: conditionId, input: ASTHMA }));
  phone.dispatch(putItem(createItem("draft", randomUUID(), { ...duplicate, ...sources, body })));
  const duplicateItem = phone.getState().outbox.items[duplicate.patientId] as PatientItem;

  await phone.dispatch(moveIntoPatient(duplicateItem, { ...patient }, patientFields));
  await phone.restart();
  await phone.reconnect();

  const { items } = await account.get<HistoryPage>(`/patients/${patient.id}/history?status=draft`);
  const { printout, issueErrors } = await getPreview(account, items[0]!.id);
  expect(issueErrors).toEqual([]);
  expect(JSON.stringify(printout)).toContain("Asthma");
});

test("a visit whose parts were already stored is saved whole for the patient it moves to", async () => {
  const otherPatient = await createPatient(account, { name: "Rui Prado" });
  const values = [{ code: "weight", value: "72" }];
  typeNote(phone, patient, "Feels well.", { values, condition: ASTHMA });
  const visit = getUnfinishedVisit(patient.id);
  await phone.dispatch(saveVisitRecords(visit, "2025-03-10"));
  // As after a crash before the saved parts left the form.
  phone.dispatch(putItem(visit));

  phone.dispatch(moveItem(visit, otherPatient));
  await phone.dispatch(saveVisitRecords(getUnfinishedVisit(otherPatient.id), "2025-03-10"));

  const { items } = await account.get<HistoryPage>(`/patients/${otherPatient.id}/history`);
  expect(items.map(({ type }) => type).sort()).toEqual(["condition", "measurement", "note"]);
});

test("the record PDF omits a condition whose private mark was waiting for a retry", async () => {
  const stored = await createCondition(account, patient.id, { name: "Asthma" });
  const reference = { id: stored.id, patientId: patient.id, patientName: patient.name };
  const error = { status: 429, code: "busy", message: "Busy.", retryAfterSeconds: 60 };
  phone.setInterceptor(async () => ({ error }));
  await phone.dispatch(
    saveCondition({ ...reference, input: { ...ASTHMA, isPrivate: true } }, stored),
  );
  phone.setInterceptor(null);

  await phone.dispatch(uploadPatientWork(patient.id, "condition"));

  const source = await account.get(`/patients/${patient.id}/export`);
  expect(JSON.stringify(source)).not.toContain("Asthma");
});
