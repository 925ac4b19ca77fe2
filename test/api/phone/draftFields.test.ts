import { loseNextResponse, setUpPhone } from "../../support/simulatedPhone";
import { randomUUID } from "node:crypto";
import {
  createEmptyBody,
  prescriptionItemSchema,
  type DocumentBody,
} from "@rubrica/clinical/documents";
import { beforeEach, expect, test } from "vitest";
import { closeDraft, updateDraft } from "../../../apps/mobile/src/features/sync/draftThunks";
import { EDITOR_KEY, openEditor } from "../../support/phoneActions";
import { createDraft } from "../../support/records";
import { setUpAccount, setUpPatient } from "../../support/setUpRecords";
import { setUpTestServer } from "../../support/testServer";

const SIGNED_CONSENT: DocumentBody = {
  ...createEmptyBody("other", "consent"),
  patientSignature: "M0 0 L9 9",
  signedWordingHash: "a".repeat(64),
};

const BODIES: Record<string, DocumentBody> = {
  "a signature and its wording hash": SIGNED_CONSENT,
  "a day count that is not a number": {
    ...createEmptyBody("certificate"),
    rejectedDaysText: "7-10",
  },
  "a taper with its start and relation": {
    ...createEmptyBody("prescription"),
    prescriptionItems: [
      { startDate: "2031-01-10", relationToCurrent: "replaces", replacedCourseId: randomUUID() },
      { followsPrevious: true, rejectedDaysText: "3 or 4" },
      { takenTogether: true, asNeeded: true },
    ].map((item) => prescriptionItemSchema.parse({ ...item, drugName: "Prednisone" })),
  },
  "medicine ticks and amounts": {
    ...createEmptyBody("other", "travel-letter"),
    fields: {
      medicines: ["first id"],
      draftMedicines: [],
      untickedMedicines: ["second id"],
      medicineAmounts: [{ medicine: "first id", amount: "2 boxes" }],
    },
  },
};

const server = setUpTestServer();
const account = setUpAccount(server);
const patient = setUpPatient(account);
const phone = setUpPhone(server, account);
let draftId: string;

beforeEach(async () => {
  draftId = (await createDraft(account, patient.id)).id;
});

async function replaceBody(body: DocumentBody): Promise<void> {
  await openEditor(phone, draftId);
  phone.dispatch(updateDraft(EDITOR_KEY, () => ({ body })));
  phone.dispatch(closeDraft(EDITOR_KEY));
}

test.each(Object.entries(BODIES))(
  "a draft keeps %s through restarts and a lost response",
  async (_description, body) => {
    await replaceBody(body);
    await phone.restart();
    loseNextResponse(phone);
    await phone.reconnect();
    await phone.restart();

    await phone.reconnect();

    expect(await account.get(`/documents/${draftId}`)).toMatchObject(body);
    expect(await account.get("/documents")).toMatchObject({ items: [{ id: draftId }] });
  },
);

test("a body that replaces a signed one leaves no trace of the signature", async () => {
  await replaceBody(SIGNED_CONSENT);
  await phone.reconnect();

  await replaceBody(createEmptyBody("other", "consent"));
  await phone.reconnect();

  expect(await account.get(`/documents/${draftId}`)).not.toMatchObject({
    signedWordingHash: SIGNED_CONSENT.signedWordingHash,
  });
});
