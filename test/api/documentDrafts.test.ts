import { randomUUID } from "node:crypto";
import type { ErrorBody } from "@rubrica/clinical/common";
import type { ClinicalDocument } from "@rubrica/clinical/documents";
import { describe, expect, test } from "vitest";
import { buildCertificateBody, getDocument } from "../support/documentRequests";
import { listAllItems } from "../support/pages";
import {
  buildPrescriptionBody,
  createDraft,
  createPatient,
  issueDocument,
  LETTER_BODY,
} from "../support/records";
import { setUpAccount, setUpPatient } from "../support/setUpRecords";
import { setUpTestServer } from "../support/testServer";

const server = setUpTestServer();

const account = setUpAccount(server);
const patient = setUpPatient(account);

function patchDraft(draft: ClinicalDocument, changes: object) {
  const body = { revision: draft.revision, ...changes };
  return account.request<ClinicalDocument & ErrorBody>("PATCH", `/documents/${draft.id}`, body);
}

function duplicateDocument(id: string, draftId: string = randomUUID()): Promise<ClinicalDocument> {
  return account.post(`/documents/${id}/duplicate`, { id: draftId });
}

describe("creating a draft", () => {
  test("accepts an incomplete body", async () => {
    const draft = await createDraft(account, patient.id, { type: "prescription" });

    expect(draft).toMatchObject({
      status: "draft",
      revision: 1,
      verificationCode: null,
      prescriptionItems: [],
    });
  });

  test("parallel requests with one id create one draft", async () => {
    const body = { ...LETTER_BODY, id: randomUUID() };

    const drafts = await Promise.all([1, 2, 3].map(() => createDraft(account, patient.id, body)));

    expect(drafts).toEqual([drafts[0], drafts[0], drafts[0]]);
    expect(await listAllItems(account, "/documents?limit=30")).toHaveLength(1);
  });

  test("a late repeat does not undo an edit", async () => {
    const draft = await createDraft(account, patient.id);
    await patchDraft(draft, { title: "Edited" });

    const repeated = await createDraft(account, patient.id, { ...LETTER_BODY, id: draft.id });

    expect(repeated).toMatchObject({ title: "Edited", revision: 2 });
  });

  test("stores no field of another type", async () => {
    const draft = await createDraft(account, patient.id, {
      ...LETTER_BODY,
      icdCode: "F32",
      certificateDays: 5,
      prescriptionItems: [{ drugName: "Warfarin" }],
    });

    expect(draft).toMatchObject({
      kind: "letter",
      icdCode: "",
      certificateDays: null,
      prescriptionItems: [],
    });
  });

  test("is refused for an archived patient", async () => {
    await account.patch(`/patients/${patient.id}`, { revision: 1, archived: true });

    await expect(createDraft(account, patient.id)).rejects.toThrow(/409.*patient_archived/);
  });
});

describe("editing a draft", () => {
  test("keeps the fields that the request omits", async () => {
    const draft = await createDraft(account, patient.id);

    const { body } = await patchDraft(draft, { title: "Edited" });

    expect(body).toMatchObject({
      title: "Edited",
      label: "Edited",
      bodyText: LETTER_BODY.bodyText,
      revision: 2,
    });
  });

  test("stores items in the order given", async () => {
    const examItems = [{ examName: "TSH" }, { examName: "Ferritin" }];
    const draft = await createDraft(account, patient.id, { type: "exam", examItems });

    const { body } = await patchDraft(draft, { examItems: examItems.toReversed() });

    expect(body.examItems).toMatchObject([
      { position: 0, examName: "Ferritin" },
      { position: 1, examName: "TSH" },
    ]);
  });

  test("a change of type drops the previous type's fields", async () => {
    const draft = await createDraft(account, patient.id);

    const { body } = await patchDraft(draft, { type: "exam" });

    expect(body).toMatchObject({ type: "exam", kind: null, title: "", bodyText: "" });
  });

  test("of two different edits from one revision, one is refused", async () => {
    const draft = await createDraft(account, patient.id);

    const responses = await Promise.all(
      ["Phone", "Tablet"].map((title) => patchDraft(draft, { title })),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test("a retry after a lost response returns the first result", async () => {
    const draft = await createDraft(account, patient.id, { type: "prescription" });
    const changes = buildPrescriptionBody({ drugName: "Losartan" });
    const first = await patchDraft(draft, changes);

    const retry = await patchDraft(draft, changes);

    expect(retry).toMatchObject({ status: 200, body: first.body });
  });

  test("is refused once the document is issued", async () => {
    const document = await issueDocument(account, patient.id);

    const response = await patchDraft(document, { title: "Edited" });

    expect(response).toMatchObject({ status: 409, body: { code: "not_a_draft" } });
  });
});

describe("a patient's signature", () => {
  const SIGNED_CONSENT = {
    type: "other",
    kind: "consent",
    fields: { procedure: "Extraction" },
    patientSignature: "M1 1L20 20",
  };
  const EDITED_FIELDS = { fields: { procedure: "Implant" } };

  test.each([
    ["omits the signature", EDITED_FIELDS],
    ["repeats the signature", { ...SIGNED_CONSENT, ...EDITED_FIELDS }],
  ])("is cleared by an edit that %s", async (_description, changes) => {
    const draft = await createDraft(account, patient.id, SIGNED_CONSENT);

    const { body } = await patchDraft(draft, changes);

    expect(body.patientSignature).toBeNull();
  });

  test("is cleared when the draft moves to another patient", async () => {
    const draft = await createDraft(account, patient.id, SIGNED_CONSENT);
    const otherPatient = await createPatient(account, { name: "Bruno Costa" });

    const { body } = await patchDraft(draft, { patientId: otherPatient.id });

    expect(body.patientSignature).toBeNull();
  });

  test("is stored when it is new, even together with an edit", async () => {
    const draft = await createDraft(account, patient.id, SIGNED_CONSENT);

    const { body } = await patchDraft(draft, { ...EDITED_FIELDS, patientSignature: "M2 2L30 30" });

    expect(body.patientSignature).toBe("M2 2L30 30");
  });

  test("survives a save that changes nothing", async () => {
    const draft = await createDraft(account, patient.id, SIGNED_CONSENT);

    const { body } = await patchDraft(draft, SIGNED_CONSENT);

    expect(body.patientSignature).toBe(SIGNED_CONSENT.patientSignature);
  });
});

describe("discarding", () => {
  test("removes a draft", async () => {
    const draft = await createDraft(account, patient.id);

    await account.delete(`/documents/${draft.id}?revision=1`);

    await expect(getDocument(account, draft.id)).rejects.toThrow("returned 404");
  });

  test("keeps a draft that another device has changed", async () => {
    const draft = await createDraft(account, patient.id);
    await patchDraft(draft, { title: "Edited" });

    await expect(account.delete(`/documents/${draft.id}?revision=1`)).rejects.toThrow(
      "stale_revision",
    );
  });

  test("is refused for an issued document", async () => {
    const document = await issueDocument(account, patient.id);

    await expect(account.delete(`/documents/${document.id}`)).rejects.toThrow("not_a_draft");
  });
});

describe("duplicating", () => {
  test("copies the body without the code, consent or start date", async () => {
    server.setTime("2027-03-10T15:00:00Z");
    const body = buildCertificateBody("2027-03-10", {
      icdCode: "J11",
      diagnosisConsent: true,
      bodyText: "Rest.",
    });
    const certificate = await issueDocument(account, patient.id, body);

    const draft = await duplicateDocument(certificate.id);

    expect(draft).toMatchObject({
      status: "draft",
      certificateDays: 3,
      icdCode: "J11",
      bodyText: "Rest.",
      verificationCode: null,
      diagnosisConsent: false,
      certificateStart: null,
      printout: null,
    });
  });

  test("a retry returns the same draft", async () => {
    const document = await issueDocument(account, patient.id);
    const draft = await duplicateDocument(document.id);

    expect(await duplicateDocument(document.id, draft.id)).toEqual(draft);
  });
});
