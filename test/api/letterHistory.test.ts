import { randomUUID } from "node:crypto";
import type { Condition } from "@rubrica/clinical/conditions";
import { createReplacementBody, type ClinicalDocument } from "@rubrica/clinical/documents";
import type { DocumentKind, FieldValues } from "@rubrica/clinical/generalDocuments";
import type { PdfSource } from "@rubrica/clinical/printouts";
import { beforeEach, describe, expect, test } from "vitest";
import { createAttachment } from "../support/attachments";
import { buildCertificateBody, getPreview, requestIssue } from "../support/documentRequests";
import { createCompleteContent } from "../support/generalDocuments";
import {
  buildPrescriptionBody,
  createDraft,
  createPatient,
  issueDocument,
  LETTER_BODY,
} from "../support/records";
import { setUpAccount, setUpPatient } from "../support/setUpRecords";
import { setUpTestServer } from "../support/testServer";

const TODAY = "2027-01-07";
const MERGED_CONDITIONS = { bodyText: "Has {{patient.conditions}}." };

const server = setUpTestServer();
beforeEach(() => server.setTime(`${TODAY}T15:00:00-03:00`));
const account = setUpAccount(server);
const patient = setUpPatient(account);

function buildBody(kind: DocumentKind, fields: FieldValues = {}) {
  return { type: "other", ...createCompleteContent(kind, fields) };
}

function addCondition(name: string, fields: object = {}): Promise<Condition> {
  return account.post(`/patients/${patient.id}/conditions`, { id: randomUUID(), name, ...fields });
}

function addHba1c(date: string, value: string): Promise<{ id: string }> {
  const values = [{ code: "hba1c", value }];
  return account.post(`/patients/${patient.id}/measurements`, { id: randomUUID(), date, values });
}

function editDraft({ id, revision }: ClinicalDocument, changes: object): Promise<ClinicalDocument> {
  return account.patch(`/documents/${id}`, { revision, ...changes });
}

/** The paths that issue refuses. Empty when it succeeds. */
async function listRefusedPaths({ id }: ClinicalDocument): Promise<string[]> {
  const { status, body } = await requestIssue(account, id);
  if (status === 200) return [];
  expect(status).toBe(422);
  return Object.keys(body.fields);
}

async function getPreviewText({ id }: ClinicalDocument): Promise<string> {
  return JSON.stringify((await getPreview(account, id)).printout);
}

describe("with a mitral prosthesis on record", () => {
  beforeEach(() => addCondition("Mitral prosthesis", { kind: "procedure" }));

  test("a clearance request prints it, with no agreement", async () => {
    const body = { ...buildBody("consultation-request"), diagnosisConsent: false };
    const { printout } = await issueDocument(account, patient.id, body);
    expect(JSON.stringify(printout).match(/Mitral prosthesis|agreed/g)).toEqual([
      "Mitral prosthesis",
    ]);
  });

  describe("the correction of a referral, after another condition was added", () => {
    let correction: ClinicalDocument;

    beforeEach(async () => {
      const original = await issueDocument(account, patient.id, buildBody("referral"));
      await addCondition("Asthma");
      const body = { ...createReplacementBody(original), replacesId: original.id };
      correction = await createDraft(account, patient.id, body);
    });

    test("prints what the original did", async () => {
      expect((await getPreviewText(correction)).match(/Mitral|Asthma/g)).toEqual(["Mitral"]);
    });

    test("asks about the new one", async () => {
      expect(await listRefusedPaths(correction)).toEqual(["fields.conditions"]);
    });
  });

  describe.each([
    ["a certificate that merges it", buildCertificateBody(TODAY, MERGED_CONDITIONS)],
    ["a plain letter that merges it", { ...LETTER_BODY, ...MERGED_CONDITIONS }],
    [
      "a declaration that merges it",
      { ...buildBody("attendance", { diagnosis: "" }), ...MERGED_CONDITIONS },
    ],
    ["a report that ticks it", buildBody("report", { diagnosis: "", conditions: true })],
  ])("%s", (_name, body) => {
    const agreedBody = { ...body, diagnosisConsent: true };

    test("needs the patient's agreement", async () => {
      const draft = await createDraft(account, patient.id, { ...body, diagnosisConsent: false });
      expect(await listRefusedPaths(draft)).toEqual(["diagnosisConsent"]);
    });

    test("prints the agreement after it", async () => {
      const { printout } = await issueDocument(account, patient.id, agreedBody);
      expect(JSON.stringify(printout).match(/Mitral|patient agreed/g)).toEqual([
        "Mitral",
        "patient agreed",
      ]);
    });

    test("is refused once it would print a later condition", async () => {
      const draft = await createDraft(account, patient.id, agreedBody);
      await addCondition("Asthma");
      expect(await listRefusedPaths(draft)).toEqual(["agreedConditionsChecksum"]);
    });
  });

  describe("an agreed certificate", () => {
    const body = buildCertificateBody(TODAY, { ...MERGED_CONDITIONS, diagnosisConsent: true });

    test("covers a later condition once the agreement is sent again", async () => {
      const draft = await createDraft(account, patient.id, body);
      await addCondition("Asthma");
      expect(await listRefusedPaths(await editDraft(draft, { diagnosisConsent: true }))).toEqual(
        [],
      );
    });

    test("is refused once the agreement is withdrawn", async () => {
      const draft = await createDraft(account, patient.id, body);
      await editDraft(draft, { diagnosisConsent: false });
      expect(await listRefusedPaths(draft)).toEqual(["diagnosisConsent"]);
    });

    test("is refused when the agreement was for its ICD code alone", async () => {
      const draft = await createDraft(account, patient.id, {
        ...body,
        icdCode: "J11",
        agreedConditionsChecksum: null,
      });
      expect(await listRefusedPaths(draft)).toEqual(["agreedConditionsChecksum"]);
    });

    test("prints one agreement for its ICD code and its conditions", async () => {
      const draft = await createDraft(account, patient.id, { ...body, icdCode: "J11" });
      expect((await getPreviewText(draft)).match(/patient agreed/g)).toHaveLength(1);
    });

    test("moves to another patient without the agreement to its ICD code", async () => {
      const draft = await createDraft(account, patient.id, { ...body, icdCode: "J11" });
      const { id: patientId } = await createPatient(account, { name: "Lia Prado" });
      expect((await editDraft(draft, { patientId })).diagnosisConsent).toBe(false);
    });

    test("is duplicated without the agreement", async () => {
      const { id } = await issueDocument(account, patient.id, body);
      const duplicate = await account.post(`/documents/${id}/duplicate`, { id: randomUUID() });
      expect(duplicate).not.toHaveProperty("agreedConditionsChecksum");
    });
  });

  test("a consent that merges it can be agreed and signed in one request", async () => {
    const body = { ...buildBody("consent"), ...MERGED_CONDITIONS, patientSignature: "M1 1L9 9" };
    expect(await listRefusedPaths(await createDraft(account, patient.id, body))).toEqual([]);
  });
});

describe("with a private condition and a medicine", () => {
  const SERTRALINE = { drugName: "Sertraline", continuousUse: true };
  const LITHIUM_BODY = buildPrescriptionBody({ ...SERTRALINE, drugName: "Lithium" });
  let confirmedReferral: ClinicalDocument;

  beforeEach(async () => {
    await addCondition("Depression", { isPrivate: true });
    const prescription = await issueDocument(
      account,
      patient.id,
      buildPrescriptionBody(SERTRALINE),
    );
    confirmedReferral = await createDraft(account, patient.id, {
      ...buildBody("referral"),
      confirmedMedicines: prescription.prescriptionItems.map(({ id }) => id),
    });
  });

  test.each([
    ["a referral", buildBody("referral")],
    ["a travel letter", buildBody("travel-letter")],
    ["a letter's merge field", { ...LETTER_BODY, bodyText: "{{patient.medicines}}" }],
    [
      "a certificate's merge field",
      buildCertificateBody(TODAY, { bodyText: "{{patient.medicines}}" }),
    ],
  ])("%s needs the medicine confirmed", async (_name, body) => {
    const draft = await createDraft(account, patient.id, body);
    expect(await listRefusedPaths(draft)).toEqual(["confirmedMedicines"]);
  });

  test("a referral with no medicine ticked needs no confirmation", async () => {
    const draft = await createDraft(
      account,
      patient.id,
      buildBody("referral", { medicines: false }),
    );
    expect(await listRefusedPaths(draft)).toEqual([]);
  });

  test("a confirmed referral is issued without the condition", async () => {
    const { body } = await requestIssue(account, confirmedReferral.id);
    expect(JSON.stringify(body.printout).match(/Sertraline|Depression|Conditions/g)).toEqual([
      "Sertraline",
    ]);
  });

  test("the confirmation does not cover a medicine added later", async () => {
    await issueDocument(account, patient.id, LITHIUM_BODY);
    expect(await listRefusedPaths(confirmedReferral)).toEqual(["confirmedMedicines"]);
  });

  test("the confirmation does not cover a medicine that is signed with the referral", async () => {
    const prescription = await createDraft(account, patient.id, LITHIUM_BODY);
    const { issueErrors } = await getPreview(account, confirmedReferral.id, [prescription.id]);
    expect(issueErrors).toEqual([
      "A medicine may reveal a private condition. Confirm or leave out: Lithium.",
    ]);
  });

  test("the confirmation does not move to another patient", async () => {
    const { id: patientId } = await createPatient(account, { name: "Rui Prado" });
    expect(await editDraft(confirmedReferral, { patientId })).not.toHaveProperty(
      "confirmedMedicines",
    );
  });

  test("the confirmation is not duplicated", async () => {
    const duplicate = await account.post(`/documents/${confirmedReferral.id}/duplicate`, {
      id: randomUUID(),
    });
    expect(duplicate).not.toHaveProperty("confirmedMedicines");
  });
});

describe("with two HbA1c results", () => {
  let latestEntryId: string;

  beforeEach(async () => {
    await addHba1c("2026-08-03", "8,9");
    latestEntryId = (await addHba1c("2027-01-05", "7,2")).id;
  });

  test.each([
    ["a tick", buildBody("referral", { latestValues: ["hba1c"] })],
    ["a certificate's merge field", buildCertificateBody(TODAY, { bodyText: "{{latest.hba1c}}" })],
  ])("%s leaves out the one that was struck out", async (_name, body) => {
    const draft = await createDraft(account, patient.id, body);
    await account.post(`/patients/${patient.id}/measurements/${latestEntryId}/strikes`, {
      valueIndex: 0,
    });
    expect((await getPreviewText(draft)).match(/\d\.\d% \(.*?\)/g)).toEqual([
      "8.9% (3 August 2026)",
    ]);
  });

  test("a correction asks about a newer result", async () => {
    const original = await issueDocument(
      account,
      patient.id,
      buildBody("referral", { latestValues: true }),
    );
    await addHba1c(TODAY, "6,8");
    const body = { ...createReplacementBody(original), replacesId: original.id };
    expect(await listRefusedPaths(await createDraft(account, patient.id, body))).toEqual([
      "fields.latestValues",
    ]);
  });

  test("a newer result outdates the signature on a consent that merges it", async () => {
    const body = {
      ...buildBody("consent"),
      bodyText: "{{latest.hba1c}}",
      patientSignature: "M1 1L9 9",
    };
    const draft = await createDraft(account, patient.id, body);
    await addHba1c(TODAY, "6,8");
    expect(await listRefusedPaths(draft)).toEqual(["patientSignature"]);
  });
});

describe("the record's PDF", () => {
  async function getExportHtml(query = ""): Promise<string> {
    return (await account.get<PdfSource>(`/patients/${patient.id}/export?${query}`)).html;
  }

  test.each([
    ["conditions", ["Asthma"]],
    ["results", ["7.2%"]],
    ["files", ["Chest film"]],
    ["allergies,medicines,documents,notes", []],
  ])("with the sections %s holds %j", async (sections, expectedTexts) => {
    await addCondition("Asthma");
    await addHba1c(TODAY, "7,2");
    await createAttachment(account, patient.id, { title: "Chest film" });
    const html = await getExportHtml(`sections=${sections}`);
    expect([...new Set(html.match(/Asthma|7\.2%|Chest film/g))]).toEqual(expectedTexts);
  });

  test("holds no value from outside its period", async () => {
    await addHba1c("2026-02-01", "9,5");
    await addHba1c("2026-08-03", "8,9");
    await addHba1c(TODAY, "7,2");
    const html = await getExportHtml("from=2026-06-01&to=2026-12-31");
    expect(html.match(/9\.5%|8\.9%|7\.2%/g)).toEqual(["8.9%", "8.9%"]);
  });

  test("is unchanged by a condition that was later marked private", async () => {
    const expectedHtml = await getExportHtml();
    const { id, revision } = await addCondition("Depression");
    await account.patch(`/patients/${patient.id}/conditions/${id}`, { revision, isPrivate: true });
    expect(await getExportHtml()).toBe(expectedHtml);
  });

  test("holds a private condition and its entry on request", async () => {
    await addCondition("Depression", { isPrivate: true });
    expect((await getExportHtml("includePrivate=true")).match(/Depression/g)).toHaveLength(2);
  });
});
