import type { ClinicalDocument } from "@rubrica/clinical/documents";
import { beforeEach, describe, expect, test } from "vitest";
import { addAcceptLanguage } from "../support/apiClient";
import {
  deliverDocument,
  getLatestLinkPath,
  submitLinkForm,
  waitForDeliveries,
} from "../support/deliveries";
import { createDraft, createPatient, issueDocument, issueDraft } from "../support/records";
import { createReply, REFERRAL_BODY } from "../support/replies";
import { setUpAccount, setUpPatient } from "../support/setUpRecords";
import { setUpTestServer } from "../support/testServer";
import { listWorklistIds, listWorklistRows } from "../support/worklist";

const server = setUpTestServer();
const account = setUpAccount(server);
const patient = setUpPatient(account, { phone: "(11) 98765-4321" });

function archivePatient(): Promise<unknown> {
  return account.patch(`/patients/${patient.id}`, { revision: patient.revision, archived: true });
}

/** Calls `createRow` three times, a minute apart, which fills more than one page. */
async function createThreeRows(createRow: () => Promise<{ id: string }>): Promise<string[]> {
  const ids: string[] = [];
  for (const minute of [1, 2, 3]) {
    server.setTime(`2027-03-01T12:0${minute}:00Z`);
    ids.push((await createRow()).id);
  }
  return ids;
}

test("every count of a new account is zero", async () => {
  expect(await account.get("/worklist")).toEqual({
    drafts: 0,
    failedDeliveries: 0,
    replies: 0,
    awaiting: 0,
    renewals: 0,
  });
});

test.each(["0", "1.5", "many", "1e30"])("a maxCount of %s is refused", async (maxCount) => {
  expect((await account.request("GET", `/worklist?maxCount=${maxCount}`)).status).toBe(422);
});

test("an unknown list is a 404", async () => {
  expect((await account.request("GET", "/worklist/other")).status).toBe(404);
});

describe("drafts", () => {
  test("are listed newest first", async () => {
    const ids = await createThreeRows(() => createDraft(account, patient.id));
    expect(await listWorklistIds(account, "drafts")).toEqual(ids.toReversed());
  });

  test("leave when they are signed", async () => {
    await issueDraft(account, (await createDraft(account, patient.id)).id);
    expect(await listWorklistIds(account, "drafts")).toEqual([]);
  });

  test("leave out an archived patient's", async () => {
    await createDraft(account, patient.id);
    const otherDraft = await createDraft(account, (await createPatient(account)).id);
    await archivePatient();
    expect(await listWorklistIds(account, "drafts")).toEqual([otherDraft.id]);
  });
});

describe("failed sends", () => {
  async function failSend(documentId?: string): Promise<ClinicalDocument> {
    server.smtp.mode = "refuse";
    return deliverDocument(account, documentId ?? (await issueDocument(account, patient.id)).id);
  }

  async function failSendTogether(): Promise<string[]> {
    const documentIds = [
      (await issueDocument(account, patient.id)).id,
      (await issueDocument(account, patient.id)).id,
    ];
    server.smtp.mode = "refuse";
    await account.post("/documents/send", { documentIds, channels: ["email"] });
    for (const id of documentIds) await waitForDeliveries(account, id);
    return documentIds;
  }

  test("a row says what failed and what to resend", async () => {
    const { id } = await failSend();
    expect(await listWorklistRows(account, "failedDeliveries")).toMatchObject([
      {
        id,
        patientId: patient.id,
        patientName: patient.name,
        sendProblem: "failed",
        delivery: { channel: "email", status: "failed", failureReason: "refused" },
        channels: ["email"],
        resendDocumentIds: [id],
      },
    ]);
  });

  test("are listed newest first", async () => {
    const ids = await createThreeRows(() => failSend());
    expect(await listWorklistIds(account, "failedDeliveries")).toEqual(ids.toReversed());
  });

  test("include a locked link", async () => {
    await deliverDocument(account, (await issueDocument(account, patient.id)).id);
    for (const answer of ["2001", "2002", "2003", "2004", "2005"]) {
      await submitLinkForm(server, getLatestLinkPath(server), { answer });
    }
    expect(await listWorklistRows(account, "failedDeliveries")).toMatchObject([
      { sendProblem: "locked", delivery: { linkStatus: "locked" }, channels: ["email"] },
    ]);
  });

  test("include an archived patient's", async () => {
    const { id } = await failSend();
    await archivePatient();
    expect(await listWorklistIds(account, "failedDeliveries")).toEqual([id]);
  });

  test("leave when a resend is delivered", async () => {
    const { id } = await failSend();
    server.smtp.mode = "accept";
    await deliverDocument(account, id);
    expect(await listWorklistIds(account, "failedDeliveries")).toEqual([]);
  });

  test("the documents of one message are offered for one resend", async () => {
    const documentIds = await failSendTogether();
    expect(await listWorklistRows(account, "failedDeliveries")).toMatchObject([
      { resendDocumentIds: documentIds },
      { resendDocumentIds: documentIds },
    ]);
  });

  test("a dismissed document is left out of that resend", async () => {
    const [dismissedId, keptId] = await failSendTogether();
    await account.post(`/worklist/failedDeliveries/${dismissedId}/dismiss`);
    expect(await listWorklistRows(account, "failedDeliveries")).toMatchObject([
      { id: keptId, resendDocumentIds: [keptId] },
    ]);
  });

  describe("a dismissed row", () => {
    let documentId: string;

    beforeEach(async () => {
      documentId = (await failSend()).id;
      await account.post(`/worklist/failedDeliveries/${documentId}/dismiss`);
    });

    test("can be dismissed again, and stays out", async () => {
      await account.post(`/worklist/failedDeliveries/${documentId}/dismiss`);
      expect(await listWorklistIds(account, "failedDeliveries")).toEqual([]);
    });

    test("returns when it is restored", async () => {
      await account.post(`/worklist/failedDeliveries/${documentId}/restore`);
      expect(await listWorklistIds(account, "failedDeliveries")).toEqual([documentId]);
    });

    test("returns when another send fails", async () => {
      await failSend(documentId);
      expect(await listWorklistIds(account, "failedDeliveries")).toEqual([documentId]);
    });
  });
});

describe("awaited answers", () => {
  test("are listed oldest first", async () => {
    const ids = await createThreeRows(() => issueDocument(account, patient.id, REFERRAL_BODY));
    expect(await listWorklistIds(account, "awaiting")).toEqual(ids);
  });

  test("are worded in the reader's language", async () => {
    await issueDocument(account, patient.id, REFERRAL_BODY);
    expect(await listWorklistRows(addAcceptLanguage(account, "pt-BR"), "awaiting")).toMatchObject([
      { patientId: patient.id, label: expect.stringContaining("Encaminhamento") },
    ]);
  });

  test("leave out an archived patient's", async () => {
    await issueDocument(account, patient.id, REFERRAL_BODY);
    await archivePatient();
    expect(await listWorklistIds(account, "awaiting")).toEqual([]);
  });
});

describe("replies", () => {
  let referral: ClinicalDocument;

  function sendReply(name: string): Promise<string> {
    return createReply(account, referral, { fields: { name } });
  }

  beforeEach(async () => {
    server.setTime("2027-03-01T11:00:00Z");
    referral = await issueDocument(account, patient.id, REFERRAL_BODY);
  });

  test("a row names its sender, its patient and the letter", async () => {
    await sendReply("Caio Nunes");
    expect(await listWorklistRows(account, "replies")).toMatchObject([
      {
        patientId: patient.id,
        patientName: patient.name,
        senderName: "Caio Nunes",
        receivedAt: "2027-03-01T11:00:00.000Z",
        request: { id: referral.id, label: "Referral: Cardiology" },
      },
    ]);
  });

  test("are listed newest first", async () => {
    for (const [minute, name] of ["Caio Nunes", "Rita Alves", "Davi Lopes"].entries()) {
      server.setTime(`2027-03-01T12:0${minute}:00Z`);
      await sendReply(name);
    }
    const senderNames = (await listWorklistRows(account, "replies")).map((row) => row.senderName);
    expect(senderNames).toEqual(["Davi Lopes", "Rita Alves", "Caio Nunes"]);
  });

  test("include an archived patient's", async () => {
    await archivePatient();
    const replyId = await sendReply("Caio Nunes");
    expect(await listWorklistIds(account, "replies")).toEqual([replyId]);
  });

  test.each([
    ["accept", 0],
    ["dismiss", 1],
  ])("%s removes the reply, and leaves %i requests awaited", async (action, awaiting) => {
    const replyId = await sendReply("Caio Nunes");
    await account.post(`/replies/${replyId}/${action}`);
    expect(await account.get("/worklist")).toMatchObject({ replies: 0, awaiting });
  });
});
