import type { ClinicalDocument } from "@rubrica/clinical/documents";
import { beforeEach, describe, expect, test } from "vitest";
import { addAcceptLanguage } from "../support/apiClient";
import { buildCertificateBody, getPreview, requestIssue } from "../support/documentRequests";
import { createDraft, issueDocument, LETTER_BODY } from "../support/records";
import { setUpAccount, setUpPatient } from "../support/setUpRecords";
import { setUpTestServer } from "../support/testServer";

const server = setUpTestServer();

const account = setUpAccount(server);
const patient = setUpPatient(account);

// 12:00 in the account's time zone.
beforeEach(() => server.setTime("2027-01-10T15:00:00Z"));

describe("after leave from 10 to 12 January", () => {
  let certificate: ClinicalDocument;

  beforeEach(async () => {
    certificate = await issueDocument(account, patient.id, buildCertificateBody("2027-01-10"));
  });

  async function listNotices(start: string, fields = {}, signedWith: string[] = []) {
    const draft = await createDraft(account, patient.id, buildCertificateBody(start, fields));
    return (await getPreview(account, draft.id, signedWith)).notices;
  }

  test.each(["2027-01-08", "2027-01-12"])("3 days from %s get a notice", async (start) => {
    expect(await listNotices(start)).toEqual([
      {
        title: "This leave overlaps an earlier certificate",
        message: `Certificate ${certificate.verificationCode} already covers 10 Jan 2027 to 12 Jan 2027.`,
      },
    ]);
  });

  test("the notice follows the reader's language, and the fingerprint does not", async () => {
    const draft = await createDraft(account, patient.id, buildCertificateBody("2027-01-11"));
    expect(await getPreview(addAcceptLanguage(account, "pt-BR"), draft.id)).toMatchObject({
      fingerprint: (await getPreview(account, draft.id)).fingerprint,
      notices: [
        {
          title: "Este afastamento se sobrepõe a um atestado anterior",
          message: `O atestado ${certificate.verificationCode} já cobre o período de 10/01/2027 a 12/01/2027.`,
        },
      ],
    });
  });

  test.each(["2027-01-07", "2027-01-13"])("3 days from %s get none", async (start) => {
    expect(await listNotices(start)).toEqual([]);
  });

  test("its own correction gets no notice", async () => {
    expect(await listNotices("2027-01-10", { replacesId: certificate.id })).toEqual([]);
  });

  test("once it is cancelled, it causes no notice", async () => {
    await account.post(`/documents/${certificate.id}/cancel`, { reason: "Wrong days" });
    expect(await listNotices("2027-01-10")).toEqual([]);
  });

  test("two later certificates signed together are compared", async () => {
    const otherDraft = await createDraft(account, patient.id, buildCertificateBody("2027-02-01"));
    expect(await listNotices("2027-02-03", {}, [otherDraft.id])).toHaveLength(1);
  });

  test("overlapping leave can be issued", async () => {
    const draft = await createDraft(account, patient.id, buildCertificateBody("2027-01-11"));
    expect((await requestIssue(account, draft.id)).status).toBe(200);
  });
});

describe("a preview's issueErrors", () => {
  test.each([
    ["12:30", []],
    ["12:31", ["Departure cannot be more than 30 minutes from now."]],
  ])("for a departure at %s are %j", async (departure, expectedErrors) => {
    const fields = { date: "2027-01-10", arrival: "11:00", departure };
    const draft = await createDraft(account, patient.id, {
      type: "other",
      kind: "attendance",
      fields,
    });
    expect((await getPreview(account, draft.id)).issueErrors).toEqual(expectedErrors);
  });

  test("say that another correction was issued first", async () => {
    const body = { ...LETTER_BODY, replacesId: (await issueDocument(account, patient.id)).id };
    const draft = await createDraft(account, patient.id, body);
    await issueDocument(account, patient.id, body);
    expect((await getPreview(account, draft.id)).issueErrors).toEqual([
      expect.stringContaining("Another correction"),
    ]);
    expect((await getPreview(addAcceptLanguage(account, "pt-BR"), draft.id)).issueErrors).toEqual([
      expect.stringContaining("Outra correção"),
    ]);
  });
});
