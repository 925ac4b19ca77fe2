import { randomUUID } from "node:crypto";
import type { Patient } from "@rubrica/clinical/patients";
import sharp from "sharp";
import { describe, expect, test } from "vitest";
import { getDocument, getPreview, requestIssue } from "../support/documentRequests";
import {
  buildPrescriptionBody,
  createDraft,
  issueDocument,
  issueDraft,
  LETTER_BODY,
} from "../support/records";
import { setUpAccount, setUpPatient } from "../support/setUpRecords";
import { setUpTestServer } from "../support/testServer";

const server = setUpTestServer();

const account = setUpAccount(server);
const patient = setUpPatient(account);

const INTERACTING_BODY = buildPrescriptionBody({ drugName: "Warfarin" }, { drugName: "Ibuprofen" });

function patchPatient(changes: object): Promise<Patient> {
  return account.patch(`/patients/${patient.id}`, { revision: patient.revision, ...changes });
}

async function uploadImages(background: string): Promise<void> {
  const image = await sharp({ create: { width: 8, height: 8, channels: 3, background } })
    .png()
    .toBuffer();
  for (const url of ["/me/logo", "/me/signature"]) {
    await account.request("PUT", url, image, { "content-type": "image/png" });
  }
}

describe("issuing", () => {
  test("signs exactly the previewed printout", async () => {
    const draft = await createDraft(account, patient.id);
    const { printout } = await getPreview(account, draft.id);

    const document = await issueDraft(account, draft.id);

    expect(document.printout).toEqual({
      ...printout,
      issuance: expect.objectContaining({ code: document.verificationCode }),
    });
  });

  test("assigns a code of 8 unambiguous characters", async () => {
    const document = await issueDocument(account, patient.id);

    expect(document.verificationCode).toMatch(/^[2-9A-HJKMNP-Z]{8}$/);
  });

  test("a wrong PIN keeps the draft", async () => {
    const draft = await createDraft(account, patient.id);

    const response = await requestIssue(account, draft.id, { pin: "000000" });

    expect(response.status).toBe(403);
    expect(await getDocument(account, draft.id)).toEqual(draft);
  });

  test("is refused for a patient who was archived after the draft was written", async () => {
    const draft = await createDraft(account, patient.id);
    await patchPatient({ archived: true });

    expect(await requestIssue(account, draft.id)).toMatchObject({
      status: 409,
      body: { code: "patient_archived" },
    });
  });

  test("a double tap without an Idempotency-Key gives one code", async () => {
    const draft = await createDraft(
      account,
      patient.id,
      buildPrescriptionBody({ drugName: "Losartan" }),
    );
    const { fingerprint } = await getPreview(account, draft.id);

    const responses = await Promise.all(
      [1, 2, 3].map(() => requestIssue(account, draft.id, { fingerprint })),
    );

    const document = await getDocument(account, draft.id);
    expect(responses.map(({ body }) => body)).toEqual([document, document, document]);
  });

  test("a request for other content than was issued is not taken for a retry", async () => {
    const draft = await createDraft(account, patient.id);
    const { fingerprint } = await getPreview(account, draft.id);
    await account.patch(`/documents/${draft.id}`, { revision: 1, title: "Edited elsewhere" });
    await issueDraft(account, draft.id);

    expect(await requestIssue(account, draft.id, { fingerprint })).toMatchObject({
      status: 409,
      body: { code: "not_a_draft" },
    });
  });
});

describe("the fingerprint", () => {
  test.each<[string, (draftId: string) => Promise<unknown>]>([
    [
      "the draft is edited",
      (id) =>
        account.patch(`/documents/${id}`, {
          revision: 1,
          ...buildPrescriptionBody({ drugName: "Ibuprofen", dose: "2 tablets" }),
        }),
    ],
    ["the patient is renamed", () => patchPatient({ name: "Ana Souza" })],
    ["a matching allergy is added", () => patchPatient({ allergies: ["ibuprofen"] })],
    ["an unrecognised allergy is added", () => patchPatient({ allergies: ["qwertium"] })],
    ["the letterhead changes", () => account.patch("/me", { letterheadName: "New Clinic" })],
    [
      "an interacting drug is prescribed",
      () =>
        issueDocument(
          account,
          patient.id,
          buildPrescriptionBody({ drugName: "Warfarin", durationDays: 30 }),
        ),
    ],
  ])("is stale after %s", async (_description, applyChange) => {
    const draft = await createDraft(
      account,
      patient.id,
      buildPrescriptionBody({ drugName: "Ibuprofen" }),
    );
    const { fingerprint } = await getPreview(account, draft.id);
    await applyChange(draft.id);

    const response = await requestIssue(account, draft.id, { fingerprint });

    expect(response).toMatchObject({ status: 409, body: { code: "stale_preview" } });
  });

  test("does not depend on the time of issue", async () => {
    server.setTime("2027-03-10T12:00:00Z");
    const draft = await createDraft(account, patient.id);
    const { fingerprint } = await getPreview(account, draft.id);
    server.setTime("2027-03-10T18:45:00Z");

    expect((await requestIssue(account, draft.id, { fingerprint })).status).toBe(200);
  });
});

describe("a major alert", () => {
  test.each([[[]], [["another-alert"]]])(
    "blocks issue when the reviewed ids are %j",
    async (reviewedAlertIds) => {
      const draft = await createDraft(account, patient.id, INTERACTING_BODY);

      const response = await requestIssue(account, draft.id, { reviewedAlertIds });

      expect(response).toMatchObject({ status: 422, body: { code: "unreviewed_alerts" } });
    },
  );

  test("is stored with its review", async () => {
    const draft = await createDraft(account, patient.id, INTERACTING_BODY);
    const { alerts } = await getPreview(account, draft.id);
    const alertIds = alerts.map((alert) => alert.id);

    await requestIssue(account, draft.id, { reviewedAlertIds: [...alertIds, "never-shown"] });

    const row = await server.context.ownerDb
      .selectFrom("documents")
      .select(["alert_report", "reviewed_alert_ids"])
      .where("id", "=", draft.id)
      .executeTakeFirst();
    expect(alerts).toMatchObject([{ severity: "major" }]);
    const storedAlerts = alerts.map((alert) => ({
      ...alert,
      message: { en: alert.message, "pt-BR": expect.stringContaining("sangramento grave") },
    }));
    expect(row).toEqual({
      alert_report: { alerts: storedAlerts, unchecked: [] },
      reviewed_alert_ids: alertIds,
    });
  });
});

describe("an issued printout", () => {
  test("is unchanged after the patient, letterhead and signature change", async () => {
    await account.patch("/me", { letterheadName: "Old Clinic" });
    await uploadImages("red");
    const document = await issueDocument(account, patient.id);

    await patchPatient({ name: "Ana Souza" });
    await account.patch("/me", { letterheadName: "New Clinic" });
    await uploadImages("blue");

    expect((await getDocument(account, document.id)).printout).toEqual(document.printout);
  });

  test("keeps its images after they are replaced", async () => {
    await uploadImages("red");
    const { letterhead, issuer } = (await issueDocument(account, patient.id)).printout!;
    const getImages = () =>
      Promise.all([letterhead.logoUrl!, issuer.signatureImageUrl!].map((url) => account.get(url)));
    const signedImages = await getImages();

    await uploadImages("blue");

    expect(await getImages()).toEqual(signedImages);
  });

  test("holds every character as typed, also through a blank", async () => {
    const text = "Proceed if INR <3.5 & platelets >50; dose <half usual. Fee R$ 200";
    const body = { ...LETTER_BODY, bodyText: `${text}\n[[Note]]`, blankValues: { Note: text } };

    const { printout } = await issueDocument(account, patient.id, body);

    expect(printout?.blocks).toMatchObject([{ text: `${text}\n${text}` }]);
  });

  test("is dated 31 January when issued at 22:30 that day in São Paulo", async () => {
    server.setTime("2027-02-01T01:30:00Z");

    const { printout } = await issueDocument(account, patient.id);

    expect(printout?.issuance?.issuedAtText).toMatch(/31 January 2027.*22:30/);
  });

  test("keeps an infant's age at issue a year later", async () => {
    server.setTime("2027-01-07T15:00:00Z");
    await patchPatient({ birthDate: "2026-10-20" });
    const { id } = await issueDocument(account, patient.id, {
      ...LETTER_BODY,
      bodyText: "Aged {{patient.age}}.",
    });
    server.setTime("2028-01-07T15:00:00Z");

    const { printout } = await getDocument(account, id);

    expect(printout?.blocks).toMatchObject([{ text: "Aged 2 months 18 days." }]);
  });
});

test("repeating create, issue and send gives one document and one delivery for each channel", async () => {
  await patchPatient({ phone: "(11) 98765-4321" });
  const id = randomUUID();
  async function postTwice(url: string, body: object): Promise<void> {
    const headers = { "idempotency-key": randomUUID() };
    await account.request("POST", url, body, headers);
    expect((await account.request("POST", url, body, headers)).status).toBe(200);
  }

  await postTwice("/documents", { ...LETTER_BODY, id, patientId: patient.id });
  const { fingerprint } = await getPreview(account, id);
  await postTwice(`/documents/${id}/issue`, { pin: account.pin, fingerprint });
  await postTwice(`/documents/${id}/send`, { channels: ["email", "sms"] });

  const { deliveries } = await getDocument(account, id);
  expect(await account.get("/documents")).toMatchObject({ items: [{ id }] });
  expect(deliveries.map((delivery) => delivery.channel).sort()).toEqual(["email", "sms"]);
});
