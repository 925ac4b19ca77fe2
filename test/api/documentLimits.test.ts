import { beforeEach, expect, test } from "vitest";
import { buildCertificateBody, getDocument, requestIssue } from "../support/documentRequests";
import { buildPrescriptionBody, createDraft, issueDocument, LETTER_BODY } from "../support/records";
import { setUpAccount, setUpPatient } from "../support/setUpRecords";
import { setUpTestServer } from "../support/testServer";

const server = setUpTestServer();

const account = setUpAccount(server);
const patient = setUpPatient(account);

const TODAY = "2027-03-31";

// 22:30 in São Paulo, when the UTC date is already 1 April.
beforeEach(() => server.setTime("2027-04-01T01:30:00Z"));

function buildPrescriptionOfLength(itemCount: number): object {
  return buildPrescriptionBody(
    ...Array.from({ length: itemCount }, (_item, index) => ({ drugName: `Formula ${index}` })),
  );
}

function buildExamRequestOfLength(itemCount: number): object {
  const examItems = Array.from({ length: itemCount }, (_item, index) => ({
    examName: `Exam ${index}`,
  }));
  return { type: "exam", examItems };
}

test.each([
  ["1 medicine", buildPrescriptionOfLength(1)],
  ["20 medicines", buildPrescriptionOfLength(20)],
  ["a duration of 1 day", buildPrescriptionBody({ drugName: "Losartan", durationDays: 1 })],
  ["a duration of 3650 days", buildPrescriptionBody({ drugName: "Losartan", durationDays: 3650 })],
  ["1 exam", buildExamRequestOfLength(1)],
  ["30 exams", buildExamRequestOfLength(30)],
  ["1 day of leave", buildCertificateBody(TODAY, { certificateDays: 1 })],
  ["365 days of leave", buildCertificateBody(TODAY, { certificateDays: 365 })],
  ["leave that started 30 days ago", buildCertificateBody("2027-03-01")],
  [
    "an ICD code that the patient agreed to",
    buildCertificateBody(TODAY, { icdCode: " j11.1 ", diagnosisConsent: true }),
  ],
  ["a title of 200 characters", { ...LETTER_BODY, title: "a".repeat(200) }],
  ["a text of 20,000 characters", { ...LETTER_BODY, bodyText: "a".repeat(20_000) }],
])("a document with %s is issued", async (_description, body) => {
  const document = await issueDocument(account, patient.id, body);

  expect(document.status).toBe("issued");
});

test.each([
  ["0 medicines", "prescriptionItems", buildPrescriptionOfLength(0)],
  ["21 medicines", "prescriptionItems", buildPrescriptionOfLength(21)],
  ["a blank drug name", "prescriptionItems.0.drugName", buildPrescriptionBody({ drugName: "  " })],
  [
    "no dose",
    "prescriptionItems.1.dose",
    buildPrescriptionBody({ drugName: "Losartan" }, { drugName: "Metformin", dose: "" }),
  ],
  [
    "no frequency",
    "prescriptionItems.0.frequency",
    buildPrescriptionBody({ drugName: "Losartan", frequency: null }),
  ],
  [
    "a duration of 0 days",
    "prescriptionItems.0.durationDays",
    buildPrescriptionBody({ drugName: "Losartan", durationDays: 0 }),
  ],
  [
    "a duration of 3651 days",
    "prescriptionItems.0.durationDays",
    buildPrescriptionBody({ drugName: "Losartan", durationDays: 3651 }),
  ],
  [
    "a blank in a dose",
    "prescriptionItems.0.dose",
    buildPrescriptionBody({ drugName: "Losartan", dose: "[[Dose]]" }),
  ],
  ["0 exams", "examItems", buildExamRequestOfLength(0)],
  ["31 exams", "examItems", buildExamRequestOfLength(31)],
  [
    "an exam without a name",
    "examItems.0.examName",
    { type: "exam", examItems: [{ indication: "Fatigue" }] },
  ],
  [
    "a merge field in an exam",
    "examItems.0.indication",
    { type: "exam", examItems: [{ examName: "TSH", indication: "{{patient.age}}" }] },
  ],
  ["no days of leave", "certificateDays", buildCertificateBody(TODAY, { certificateDays: null })],
  ["0 days of leave", "certificateDays", buildCertificateBody(TODAY, { certificateDays: 0 })],
  ["366 days of leave", "certificateDays", buildCertificateBody(TODAY, { certificateDays: 366 })],
  [
    "2 billion days of leave",
    "certificateDays",
    buildCertificateBody(TODAY, { certificateDays: 2e9 }),
  ],
  ["no first day of leave", "certificateStart", buildCertificateBody("")],
  ["leave that started 31 days ago", "certificateStart", buildCertificateBody("2027-02-28")],
  [
    "an ICD code without the patient's agreement",
    "diagnosisConsent",
    buildCertificateBody(TODAY, { icdCode: "J11" }),
  ],
  [
    "a word as the ICD code",
    "icdCode",
    buildCertificateBody(TODAY, { icdCode: "flu", diagnosisConsent: true }),
  ],
  [
    "an unknown merge field in a statement",
    "bodyText",
    buildCertificateBody(TODAY, { bodyText: "{{patient.nmae}}" }),
  ],
  [
    "an unfilled blank in a statement",
    "bodyText",
    buildCertificateBody(TODAY, { bodyText: "Avoid [[Activity]]." }),
  ],
  ["no title", "title", { ...LETTER_BODY, title: "" }],
  ["no text", "bodyText", { ...LETTER_BODY, bodyText: " \n" }],
])(
  "a document with %s is refused at %s, and the draft is kept",
  async (_description, fieldPath, body) => {
    const draft = await createDraft(account, patient.id, body);

    const response = await requestIssue(account, draft.id);

    expect(response.status).toBe(422);
    expect(response.body.fields).toEqual({ [fieldPath]: expect.any(String) });
    expect(await getDocument(account, draft.id)).toEqual(draft);
  },
);

test.each([
  ["a title of 201 characters", { title: "a".repeat(201) }, "200"],
  ["a text of 20,001 characters", { bodyText: "a".repeat(20_001) }, "20,000"],
  ["a NUL character", { bodyText: "a\0b" }, "NUL"],
  ["a fraction of a day", { certificateDays: 1.5 }, "whole number"],
  ["a date that does not exist", { certificateStart: "2027-02-30" }, "valid date"],
])(
  "an edit with %s is refused by name, and the draft is kept",
  async (_description, changes, cause) => {
    const draft = await createDraft(account, patient.id);

    const response = await account.request("PATCH", `/documents/${draft.id}`, {
      revision: 1,
      ...changes,
    });

    expect(response).toMatchObject({
      status: 422,
      body: { message: expect.stringContaining(cause) },
    });
    expect(await getDocument(account, draft.id)).toEqual(draft);
  },
);

test.each([
  ["letter", LETTER_BODY],
  ["certificate", buildCertificateBody(TODAY)],
])(
  "the refusal of a %s names both an unknown merge field and an unfilled blank",
  async (_type, body) => {
    const draft = await createDraft(account, patient.id, {
      ...body,
      bodyText: "{{patient.nmae}}, tooth [[Tooth]]",
    });

    const { message } = (await requestIssue(account, draft.id)).body;

    expect(message).toContain("patient.nmae");
    expect(message).toContain("Tooth");
  },
);
