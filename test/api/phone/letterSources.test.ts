import { setUpPhone } from "../../support/simulatedPhone";
import { randomUUID } from "node:crypto";
import { DEFAULT_CONDITION_FIELDS } from "@rubrica/clinical/conditions";
import { createEmptyBody, type DocumentBody } from "@rubrica/clinical/documents";
import { expect, test } from "vitest";
import { moveItem } from "../../../apps/mobile/src/features/sync/patientWork";
import { uploadLetterSources } from "../../../apps/mobile/src/features/wizard/uploadPatientDrafts";
import { createItem } from "../../../apps/mobile/src/store/outboxItems";
import { putItem } from "../../../apps/mobile/src/store/outboxSlice";
import { getPreview } from "../../support/documentRequests";
import { listWaitingItems } from "../../support/phoneActions";
import { createDraft, createPatient } from "../../support/records";
import { setUpAccount, setUpPatient } from "../../support/setUpRecords";
import { setUpTestServer } from "../../support/testServer";

const REFERRAL: DocumentBody = {
  ...createEmptyBody("other", "referral"),
  fields: { question: "Please assess.", latestValues: ["hba1c"] },
};

const server = setUpTestServer();
const account = setUpAccount(server);
const patient = setUpPatient(account);
const phone = setUpPhone(server, account);

function getPatientReference() {
  return { patientId: patient.id, patientName: patient.name };
}

function queueAsthma(since: string): void {
  const fields = { ...DEFAULT_CONDITION_FIELDS, name: "Asthma", since };
  phone.dispatch(
    putItem(createItem("condition", randomUUID(), { ...getPatientReference(), fields })),
  );
}

test("a referral's preview holds the condition and the value that were in the outbox", async () => {
  const { id } = await createDraft(account, patient.id, REFERRAL);
  queueAsthma("2012");
  const content = {
    ...getPatientReference(),
    date: "2025-03-10",
    values: [{ code: "hba1c", value: "7,2" }],
  };
  phone.dispatch(putItem(createItem("measurement", randomUUID(), content)));

  await phone.dispatch(uploadLetterSources(patient.id, [REFERRAL]));

  const { printout } = await getPreview(account, id);
  expect(JSON.stringify(printout).match(/Asthma|7\.2%/g)).toEqual(["Asthma", "7.2%"]);
});

test("a refused condition stops a referral's preview", async () => {
  queueAsthma("1950");
  await expect(phone.dispatch(uploadLetterSources(patient.id, [REFERRAL]))).rejects.toMatchObject({
    status: 422,
  });
});

test("a refused condition does not stop a prescription's preview", async () => {
  queueAsthma("1950");
  const bodies = [createEmptyBody("prescription")];
  await expect(phone.dispatch(uploadLetterSources(patient.id, bodies))).resolves.toBeUndefined();
});

test("a draft moves to another patient without its ticks and approvals", async () => {
  const fields = { ...REFERRAL.fields, conditions: [], privateConditions: [randomUUID()] };
  const body = { ...REFERRAL, fields, confirmedMedicines: ["1#2"], agreedConditionsChecksum: "3" };
  const sources = { templateId: null, protocolId: null, replacesId: null };
  const item = createItem("draft", randomUUID(), { ...getPatientReference(), ...sources, body });
  phone.dispatch(putItem(item));

  phone.dispatch(moveItem(item, await createPatient(account, { name: "Rui Prado" })));

  expect(listWaitingItems(phone)[0]?.item.content).toHaveProperty("body", {
    ...REFERRAL,
    fields: { question: "Please assess." },
    confirmedMedicines: null,
    agreedConditionsChecksum: null,
    signedWordingHash: null,
  });
});
