import type { BatchPreview, DocumentBatch } from "@rubrica/clinical/documents";
import { describe, expect, test } from "vitest";
import { getDocument, getPreview } from "../support/documentRequests";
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

const WARFARIN_BODY = buildPrescriptionBody({ drugName: "Warfarin", durationDays: 30 });
const IBUPROFEN_BODY = buildPrescriptionBody({ drugName: "Ibuprofen", durationDays: 5 });

async function createDraftIds(...bodies: object[]): Promise<string[]> {
  const drafts = await Promise.all(bodies.map((body) => createDraft(account, patient.id, body)));
  return drafts.map((draft) => draft.id);
}

/** Previews each draft together with `signedWith`, and reviews every alert. */
function reviewDrafts(ids: string[], signedWith = ids) {
  return Promise.all(
    ids.map(async (id) => {
      const { fingerprint, alerts } = await getPreview(account, id, signedWith);
      return { id, fingerprint, reviewedAlertIds: alerts.map((alert) => alert.id) };
    }),
  );
}

function requestBatchIssue(documents: object[]) {
  return account.request<DocumentBatch>("POST", "/documents/issue", {
    pin: account.pin,
    documents,
  });
}

async function getStatuses(ids: string[]): Promise<string[]> {
  const documents = await Promise.all(ids.map((id) => getDocument(account, id)));
  return documents.map((document) => document.status);
}

test("each document of a batch gets its own code", async () => {
  const ids = await createDraftIds(LETTER_BODY, WARFARIN_BODY, LETTER_BODY);

  const { body } = await requestBatchIssue(await reviewDrafts(ids));

  expect(body.documents).toMatchObject(ids.map((id) => ({ id, status: "issued" })));
  expect(new Set(body.documents.map((document) => document.verificationCode)).size).toBe(3);
});

test("a batch is listed as if it was signed one by one", async () => {
  const ids = await createDraftIds(WARFARIN_BODY, ...Array<object>(5).fill(LETTER_BODY));

  await requestBatchIssue(await reviewDrafts(ids));

  const items = ids.map((id) => ({ id })).reverse();
  expect(await account.get("/documents")).toMatchObject({ items });
  expect(await account.get(`/patients/${patient.id}/history`)).toMatchObject({ items });
});

test("one invalid draft keeps every draft unissued", async () => {
  const ids = await createDraftIds(LETTER_BODY, { type: "exam" });

  const response = await requestBatchIssue(await reviewDrafts(ids));

  expect(response.status).toBe(422);
  expect(await getStatuses(ids)).toEqual(["draft", "draft"]);
});

test("a retry returns the same documents", async () => {
  const reviews = await reviewDrafts(await createDraftIds(WARFARIN_BODY, IBUPROFEN_BODY));
  const first = await requestBatchIssue(reviews);

  expect(await requestBatchIssue(reviews)).toMatchObject({ status: 200, body: first.body });
});

test("parallel batches in opposite orders do not deadlock", async () => {
  const reviews = await reviewDrafts(await createDraftIds(LETTER_BODY, LETTER_BODY, LETTER_BODY));

  const responses = await Promise.all([reviews, reviews.toReversed()].map(requestBatchIssue));

  expect(responses.map(({ status }) => status)).toEqual([200, 200]);
});

test("drafts of two patients are refused", async () => {
  const otherPatient = await createPatient(account, { name: "Bruno Costa" });
  const ids = await createDraftIds(LETTER_BODY, { ...LETTER_BODY, patientId: otherPatient.id });

  expect((await requestBatchIssue(await reviewDrafts(ids, []))).status).toBe(422);
});

test("a draft that is listed twice is refused", async () => {
  const reviews = await reviewDrafts(await createDraftIds(LETTER_BODY));

  expect((await requestBatchIssue([...reviews, ...reviews])).status).toBe(422);
});

test("two corrections of one document are refused", async () => {
  const original = await issueDocument(account, patient.id);
  const correction = { ...LETTER_BODY, replacesId: original.id };
  const reviews = await reviewDrafts(await createDraftIds(correction, correction));

  expect(await requestBatchIssue(reviews)).toMatchObject({
    status: 409,
    body: { code: "already_replaced" },
  });
});

test("a prescription does not invalidate a letter of the same batch that lists the medicines", async () => {
  await issueDocument(
    account,
    patient.id,
    buildPrescriptionBody({ drugName: "Losartan", continuousUse: true }),
  );
  const ids = await createDraftIds(WARFARIN_BODY, {
    ...LETTER_BODY,
    bodyText: "Takes {{patient.medicines}}",
  });

  await requestBatchIssue(await reviewDrafts(ids));

  expect(await getStatuses(ids)).toEqual(["issued", "issued"]);
});

describe("an interaction between two drafts", () => {
  test("appears in the preview of each, at its own item", async () => {
    const ids = await createDraftIds(WARFARIN_BODY, IBUPROFEN_BODY);

    const previews = await Promise.all(ids.map((id) => getPreview(account, id, ids)));

    const expectedPreview = {
      alerts: [{ kind: "interaction", severity: "major", itemIndexes: [0] }],
    };
    expect(previews).toMatchObject([expectedPreview, expectedPreview]);
  });

  test("cannot be avoided by previewing each draft alone", async () => {
    const reviews = await reviewDrafts(await createDraftIds(WARFARIN_BODY, IBUPROFEN_BODY), []);

    expect(await requestBatchIssue(reviews)).toMatchObject({
      status: 409,
      body: { code: "stale_preview" },
    });
  });

  test("must be reviewed", async () => {
    const reviews = await reviewDrafts(await createDraftIds(WARFARIN_BODY, IBUPROFEN_BODY));

    const response = await requestBatchIssue(
      reviews.map((review) => ({ ...review, reviewedAlertIds: [] })),
    );

    expect(response).toMatchObject({ status: 422, body: { code: "unreviewed_alerts" } });
  });
});

describe("the preview of a batch", () => {
  function requestBatchPreview(ids: string[]) {
    return account.request<BatchPreview>("GET", `/documents/preview?ids=${ids.join(",")}`);
  }

  function buildLongPrescription(itemCount: number): object {
    return buildPrescriptionBody(...Array<object>(itemCount).fill({ drugName: "Amoxicillin" }));
  }

  test("equals each draft's preview with signedWith, in the order of the ids", async () => {
    const ids = await createDraftIds(WARFARIN_BODY, LETTER_BODY, IBUPROFEN_BODY);

    const { body } = await requestBatchPreview(ids);

    expect(body.previews).toEqual(await Promise.all(ids.map((id) => getPreview(account, id, ids))));
  });

  test("returns the signed previews once the batch is issued", async () => {
    const ids = await createDraftIds(WARFARIN_BODY, IBUPROFEN_BODY);
    const reviews = await reviewDrafts(ids);
    await requestBatchIssue(reviews);

    const { body } = await requestBatchPreview(ids);

    expect(body.previews).toMatchObject(
      reviews.map(({ id, fingerprint }) => ({ id, fingerprint })),
    );
  });

  test("ignores a prescription that another draft of the batch corrects", async () => {
    const original = await issueDocument(account, patient.id, WARFARIN_BODY);
    const correction = {
      ...buildPrescriptionBody({ drugName: "Loratadine" }),
      replacesId: original.id,
    };

    const { body } = await requestBatchPreview(await createDraftIds(correction, IBUPROFEN_BODY));

    expect(body.previews).toMatchObject([{ alerts: [] }, { alerts: [] }]);
  });

  test("accepts 60 medicines", async () => {
    const ids = await createDraftIds(...Array<object>(3).fill(buildLongPrescription(20)));

    expect((await requestBatchPreview(ids)).status).toBe(200);
  });

  test("refuses 61 medicines and names the limit", async () => {
    const ids = await createDraftIds(buildLongPrescription(60), WARFARIN_BODY);

    expect(await requestBatchPreview(ids)).toMatchObject({
      status: 422,
      body: {
        message: "These prescriptions hold 61 medicines. At most 60 can be signed together.",
      },
    });
  });

  test("accepts one draft of any stored length", async () => {
    const ids = await createDraftIds(buildLongPrescription(100));

    expect((await requestBatchPreview(ids)).status).toBe(200);
  });

  test("refuses an empty list of ids", async () => {
    expect((await requestBatchPreview([])).status).toBe(422);
  });
});
