import type { BatchPreview, DocumentBatch } from "@rubrica/clinical/documents";
import { beforeEach, describe, expect, test } from "vitest";
import { getPreview } from "../support/documentRequests";
import { createCompleteContent } from "../support/generalDocuments";
import { buildPrescriptionBody, createDraft, issueDocument, LETTER_BODY } from "../support/records";
import { setUpAccount, setUpPatient } from "../support/setUpRecords";
import { setUpTestServer } from "../support/testServer";

const LOSARTAN = { drugName: "Losartan", strength: "50 mg", continuousUse: true };
const REFERRAL_BODY = { type: "other", ...createCompleteContent("referral") };

const server = setUpTestServer();

const account = setUpAccount(server);
const patient = setUpPatient(account);
let originalId: string;
let referralId: string;

beforeEach(async () => {
  originalId = (await issueDocument(account, patient.id, buildPrescriptionBody(LOSARTAN))).id;
  referralId = await createDraftId(REFERRAL_BODY);
});

async function createDraftId(body: object): Promise<string> {
  return (await createDraft(account, patient.id, body)).id;
}

/** The medicines, with their strengths, that the first of `ids` prints once all are issued. */
async function issueTogether(...ids: string[]) {
  const { previews } = await account.get<BatchPreview>(`/documents/preview?ids=${ids.join()}`);
  const { documents } = await account.post<DocumentBatch>("/documents/issue", {
    pin: account.pin,
    documents: previews.map(({ id, fingerprint }) => ({ id, fingerprint, reviewedAlertIds: [] })),
  });
  return JSON.stringify(documents[0]!.printout).match(/\w+ \d+ mg/g);
}

describe("with a draft that raises losartan and adds warfarin", () => {
  let prescriptionId: string;

  beforeEach(async () => {
    prescriptionId = await createDraftId(
      buildPrescriptionBody(
        { ...LOSARTAN, strength: "100 mg", relationToCurrent: "replaces" },
        { drugName: "Warfarin", strength: "5 mg" },
      ),
    );
  });

  test("a referral signed with it lists the new medicines", async () => {
    expect(await issueTogether(referralId, prescriptionId)).toEqual([
      "Losartan 100 mg",
      "Warfarin 5 mg",
    ]);
  });

  test("a merge field signed with it lists the new medicines", async () => {
    const letterId = await createDraftId({ ...LETTER_BODY, bodyText: "{{patient.medicines}}" });
    expect(await issueTogether(letterId, prescriptionId)).toEqual([
      "Losartan 100 mg",
      "Warfarin 5 mg",
    ]);
  });

  test("a referral previewed with it cannot be issued without it", async () => {
    const { fingerprint } = await getPreview(account, referralId, [prescriptionId]);
    const response = await account.request("POST", `/documents/${referralId}/issue`, {
      pin: account.pin,
      fingerprint,
    });
    expect(response.status).toBe(409);
  });

  test("a referral previewed alone says that the prescription is waiting", async () => {
    expect((await getPreview(account, referralId)).notices).toMatchObject([
      { title: "A prescription is still a draft", message: expect.stringContaining("Warfarin") },
    ]);
  });

  test("a referral previewed with it has no notice", async () => {
    expect((await getPreview(account, referralId, [prescriptionId])).notices).toEqual([]);
  });

  test("a letter that lists no medicines has no notice", async () => {
    expect((await getPreview(account, await createDraftId(LETTER_BODY))).notices).toEqual([]);
  });
});

test("a referral signed with a correction lists the corrected medicine", async () => {
  const correctionId = await createDraftId({
    ...buildPrescriptionBody({ ...LOSARTAN, drugName: "Atenolol" }),
    replacesId: originalId,
  });
  expect(await issueTogether(referralId, correctionId)).toEqual(["Atenolol 50 mg"]);
});
