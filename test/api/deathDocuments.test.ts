import { randomUUID } from "node:crypto";
import type { ErrorBody } from "@rubrica/clinical/common";
import type { DeliveryActivity } from "@rubrica/clinical/deliveries";
import type { BatchPreview } from "@rubrica/clinical/documents";
import { describe, expect, test, vi } from "vitest";
import { recordDeath, undoDeath } from "../support/deaths";
import {
  deliverDocument,
  getLatestLinkPath,
  submitLinkForm,
  waitForDeliveries,
} from "../support/deliveries";
import { getDocument, getPreview, requestIssue } from "../support/documentRequests";
import { buildPrescriptionBody, createDraft, issueDocument, LETTER_BODY } from "../support/records";
import { createReply, REFERRAL_BODY } from "../support/replies";
import { setUpAccount, setUpPatient } from "../support/setUpRecords";
import { setUpTestServer } from "../support/testServer";
import { listWorklistIds } from "../support/worklist";

const PRESCRIPTION_BODY = buildPrescriptionBody({ drugName: "Losartan" });
const EXAM_BODY = { type: "exam", examItems: [{ examName: "Urinalysis" }] };
const REFUSAL = { status: 409, body: { code: "patient_deceased" } };

const server = setUpTestServer();
const account = setUpAccount(server);
const patient = setUpPatient(account);

describe.each([
  ["a prescription", PRESCRIPTION_BODY],
  ["an exam request", EXAM_BODY],
])("%s", (_name, body) => {
  test("cannot be started after a death", async () => {
    await recordDeath(account, patient.id);

    const draft = { id: randomUUID(), patientId: patient.id, ...body };
    expect(await account.request("POST", "/documents", draft)).toMatchObject(REFUSAL);
  });

  test("that was drafted earlier cannot be issued", async () => {
    const { id } = await createDraft(account, patient.id, body);
    await recordDeath(account, patient.id);

    expect(await requestIssue(account, id)).toMatchObject(REFUSAL);
  });

  test("has the cause in its preview", async () => {
    const { id } = await createDraft(account, patient.id, body);
    await recordDeath(account, patient.id);

    expect((await getPreview(account, id)).issueErrors).toEqual([
      expect.stringContaining("This patient has died"),
    ]);
  });

  test("can still be cancelled", async () => {
    const { id } = await issueDocument(account, patient.id, body);
    await recordDeath(account, patient.id);

    expect(await account.post(`/documents/${id}/cancel`, { reason: "Deceased" })).toMatchObject({
      status: "cancelled",
    });
  });
});

describe("a letter", () => {
  test("that is issued after a death prints its date", async () => {
    await recordDeath(account, patient.id);

    const { printout } = await issueDocument(account, patient.id);

    expect(printout?.patient.details).toContainEqual({
      label: "Date of death",
      value: "10 June 2024",
    });
  });

  test("merges the age at death", async () => {
    await recordDeath(account, patient.id);

    const body = { ...LETTER_BODY, bodyText: "Aged {{patient.age}}." };
    const { printout } = await issueDocument(account, patient.id, body);

    expect(JSON.stringify(printout?.blocks)).toContain("Aged 34 years.");
  });

  test("that was previewed before a death needs a new review", async () => {
    const { id } = await createDraft(account, patient.id);
    const { fingerprint } = await getPreview(account, id);
    await recordDeath(account, patient.id);

    expect((await requestIssue(account, id, { fingerprint })).body.code).toBe("stale_preview");
  });

  test("that lists medicines offers no draft prescription to sign with it", async () => {
    await createDraft(account, patient.id, PRESCRIPTION_BODY);
    const body = { ...LETTER_BODY, bodyText: "Takes {{patient.medicines}}." };
    const { id } = await createDraft(account, patient.id, body);
    expect((await getPreview(account, id)).notices).toHaveLength(1);

    await recordDeath(account, patient.id);

    expect((await getPreview(account, id)).notices).toEqual([]);
  });

  test("can be corrected after a death", async () => {
    const { id } = await issueDocument(account, patient.id);
    await recordDeath(account, patient.id);

    const correction = await issueDocument(account, patient.id, { ...LETTER_BODY, replacesId: id });

    expect(await getDocument(account, id)).toMatchObject({ replacedById: correction.id });
  });
});

test("a prescription cannot be signed together with a letter after a death", async () => {
  const letter = await createDraft(account, patient.id);
  const prescription = await createDraft(account, patient.id, PRESCRIPTION_BODY);
  await recordDeath(account, patient.id);
  const { previews } = await account.get<BatchPreview>(
    `/documents/preview?ids=${letter.id},${prescription.id}`,
  );
  const documents = previews.map(({ id, fingerprint }) => ({
    id,
    fingerprint,
    reviewedAlertIds: [],
  }));

  const response = await account.request("POST", "/documents/issue", {
    pin: account.pin,
    documents,
  });

  expect(response).toMatchObject(REFUSAL);
});

describe("after a death", () => {
  test.each(["send", "link"])("POST /documents/%s is refused", async (path) => {
    const { id } = await issueDocument(account, patient.id);
    await recordDeath(account, patient.id);

    const body = { documentIds: [id], channels: ["email"] };
    expect(await account.request<ErrorBody>("POST", `/documents/${path}`, body)).toMatchObject(
      REFUSAL,
    );
  });

  test("a link that was sent earlier still opens", async () => {
    const { id } = await issueDocument(account, patient.id);
    await deliverDocument(account, id);
    await recordDeath(account, patient.id);

    const { body } = await submitLinkForm(server, getLatestLinkPath(server), { answer: "1990" });

    expect(body).toContain(LETTER_BODY.bodyText);
  });

  test("a colleague's reply still reaches the worklist", async () => {
    const referral = await issueDocument(account, patient.id, REFERRAL_BODY);
    await recordDeath(account, patient.id);

    const replyId = await createReply(account, referral);

    expect(await listWorklistIds(account, "replies")).toEqual([replyId]);
  });

  test("no answer is awaited", async () => {
    await issueDocument(account, patient.id, EXAM_BODY);
    await recordDeath(account, patient.id);

    expect(await listWorklistIds(account, "awaiting")).toEqual([]);
  });
});

describe("a message that waits for the mail server at a death", () => {
  /** Returns the document's id. */
  async function deferMessageAndRecordDeath(): Promise<string> {
    const { id } = await issueDocument(account, patient.id);
    server.smtp.mode = "defer";
    await account.post(`/documents/${id}/send`, { channels: ["email"] });
    const messageId = (await getDocument(account, id)).deliveries[0]!.id;
    await vi.waitUntil(() => server.logLines.some((line) => line.includes(messageId)), 10_000);
    await recordDeath(account, patient.id);
    server.smtp.mode = "accept";
    return id;
  }

  test("fails with that cause", async () => {
    const id = await deferMessageAndRecordDeath();

    expect((await waitForDeliveries(account, id)).deliveries).toMatchObject([
      { status: "failed", error: "A death was recorded before this message was sent." },
    ]);
  });

  test("raises no notification", async () => {
    await deferMessageAndRecordDeath();

    expect((await account.get<DeliveryActivity>("/deliveries/activity")).events).toEqual([]);
  });

  test("is on the worklist only once the death is undone", async () => {
    const id = await deferMessageAndRecordDeath();
    expect(await listWorklistIds(account, "failedDeliveries")).toEqual([]);

    await undoDeath(account, patient.id);
    expect(await listWorklistIds(account, "failedDeliveries")).toEqual([id]);
  });

  test("can be resent once the death is undone", async () => {
    const id = await deferMessageAndRecordDeath();
    await undoDeath(account, patient.id);

    expect((await deliverDocument(account, id)).status).toBe("sent");
  });
});
