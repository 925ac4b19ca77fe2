import { randomUUID } from "node:crypto";
import type { Bundle, DocumentReference, MedicationRequest } from "@medplum/fhirtypes";
import type { PdfSource } from "@rubrica/clinical/printouts";
import { beforeEach, describe, expect, test } from "vitest";
import { createNote } from "../support/historyRecords";
import { buildPrescriptionBody, issueDocument } from "../support/records";
import { setUpAccount, setUpPatient } from "../support/setUpRecords";
import { setUpTestServer } from "../support/testServer";

const CONCLUSION = "NOT fit for general anaesthesia";
const LONG_LETTER = {
  type: "other",
  title: "Pre-operative opinion",
  bodyText: `${"She was examined today and her tests were reviewed. ".repeat(5)}She is ${CONCLUSION}.`,
};
const PRESCRIPTION = buildPrescriptionBody({ drugName: "Losartan", quantity: "90 tablets" });
const CONSENT = {
  type: "other",
  kind: "consent",
  fields: {
    procedure: "Extraction",
    aim: "Remove the source of infection.",
    benefits: "Relief of pain",
    risks: "Bleeding",
    alternatives: "Root canal treatment",
    noTreatment: "The infection may spread.",
    signer: "patient",
  },
};

const server = setUpTestServer();
const account = setUpAccount(server);
const patient = setUpPatient(account, { notes: "Difficult airway in 2019." });

beforeEach(() => server.setTime("2027-03-01T10:00:00-03:00"));

function getExport(query = ""): Promise<PdfSource> {
  return account.get(`/patients/${patient.id}/export?${query}`);
}

/** The text of each element of the page's body. */
async function listPrintedLines(query = ""): Promise<string[]> {
  const { html } = await getExport(query);
  return html
    .slice(html.indexOf("<body>"))
    .split(/<[^>]+>/)
    .filter(Boolean);
}

async function getPrintedText(query = ""): Promise<string> {
  return (await listPrintedLines(query)).join("\n");
}

async function listTimelineLines(query = ""): Promise<string[]> {
  const lines = await listPrintedLines(query);
  return lines.slice(lines.indexOf("Timeline") + 1, lines.indexOf("End of the export."));
}

async function getDocumentReference(id: string): Promise<DocumentReference> {
  const bundle = await account.get<Bundle>(`/patients/${patient.id}/fhir`);
  return bundle.entry?.find(({ resource }) => resource?.id === id)?.resource as DocumentReference;
}

describe("the patient's notes field", () => {
  test("prints in the whole record", async () => {
    expect(await getPrintedText()).toContain("Patient notes\nDifficult airway in 2019.");
  });

  test("is left out with the notes section", async () => {
    expect(await getPrintedText("sections=allergies,medicines,documents")).not.toContain("airway");
  });
});

describe("a record copy", () => {
  test.each([
    ["the end of a long letter", LONG_LETTER, CONCLUSION],
    ["a quantity", PRESCRIPTION, "90 tablets"],
    [
      "an indication",
      { type: "exam", examItems: [{ examName: "INR", indication: "Before surgery" }] },
      "Before surgery",
    ],
    [
      "an ICD code",
      {
        type: "certificate",
        certificateDays: 3,
        certificateStart: "2027-03-01",
        icdCode: "J11.1",
        diagnosisConsent: true,
      },
      "J11.1",
    ],
  ])("prints %s", async (_name, body, expected) => {
    await issueDocument(account, patient.id, body);
    expect(await getPrintedText()).toContain(expected);
  });

  test("keeps the issued words after the patient changes", async () => {
    await issueDocument(account, patient.id, {
      ...LONG_LETTER,
      bodyText: "{{patient.name}} is well.",
    });
    await account.patch(`/patients/${patient.id}`, { revision: 1, name: "Ana Casada" });
    expect(await listTimelineLines()).toContain("Ana Teste is well.");
  });

  test.each([
    ["en", "Record copy"],
    ["pt-BR", "Cópia de prontuário"],
  ])("is marked beside its title, in %s", async (language, mark) => {
    await issueDocument(account, patient.id, LONG_LETTER);
    expect(await getPrintedText(`language=${language}`)).toContain(`${LONG_LETTER.title}\n${mark}`);
  });

  test("is marked in the footer of every page", async () => {
    expect((await getExport()).footerText).toMatch(/ · Record copy$/);
  });

  test("has no verification code, QR code or signature line", async () => {
    const { verificationCode } = await issueDocument(account, patient.id, PRESCRIPTION);
    const { html } = await getExport();
    const body = html.slice(html.indexOf("<body>"));
    expect(body).not.toMatch(new RegExp(`${verificationCode}|<img|signature`));
  });

  test("of a correction has its code nowhere, not even in the original's reason", async () => {
    const { id } = await issueDocument(account, patient.id, PRESCRIPTION);
    const correction = await issueDocument(account, patient.id, {
      ...PRESCRIPTION,
      replacesId: id,
    });
    expect(await getPrintedText()).not.toContain(correction.verificationCode);
  });

  test("names who signed a consent without drawing the signature", async () => {
    const patientSignature = "M10 10 L123 45";
    await issueDocument(account, patient.id, { ...CONSENT, patientSignature });
    expect(await getPrintedText()).toContain("Signed on screen by\nAna Teste");
    expect((await getExport()).html).not.toContain(patientSignature);
  });
});

describe("summaries", () => {
  test("replace the copies when they are chosen", async () => {
    await issueDocument(account, patient.id, PRESCRIPTION);
    expect(await listTimelineLines("documentDetail=summary")).toEqual([
      "Prescription",
      "1 March 2027",
      "Losartan",
    ]);
  });

  test.each([
    ["summary", "Documents\nSummaries only."],
    ["full", "Documents\nIn full, as record copies."],
  ])("the first page states the choice %s", async (documentDetail, expected) => {
    expect(await getPrintedText(`documentDetail=${documentDetail}`)).toContain(expected);
  });
});

test.each(["full", "summary"])(
  "a cancelled document shows only its type, dates and reason, with the detail %s",
  async (documentDetail) => {
    const { id } = await issueDocument(account, patient.id, LONG_LETTER);
    server.setTime("2027-03-04T10:00:00-03:00");
    await account.post(`/documents/${id}/cancel`, { reason: "Wrong patient" });
    expect(await listTimelineLines(`documentDetail=${documentDetail}`)).toEqual([
      "Letter",
      "1 March 2027",
      "Cancelled on 4 March 2027: Wrong patient",
    ]);
  },
);

test("a replaced document's reason is in the export's language", async () => {
  const { id } = await issueDocument(account, patient.id, LONG_LETTER);
  await issueDocument(account, patient.id, { ...LONG_LETTER, replacesId: id });
  expect(await getPrintedText("language=pt-BR")).toContain(
    "Cancelado em 1 de março de 2027: Corrigido e substituído",
  );
});

describe("a cancelled document in the FHIR bundle", () => {
  async function issueAndCancel(body: object): Promise<string> {
    const { id } = await issueDocument(account, patient.id, body);
    await account.post(`/documents/${id}/cancel`, { reason: "Wrong patient" });
    return id;
  }

  async function listMedicationRequests(): Promise<MedicationRequest[]> {
    const { entry = [] } = await account.get<Bundle>(`/patients/${patient.id}/fhir`);
    return entry
      .map(({ resource }) => resource)
      .filter((resource) => resource?.resourceType === "MedicationRequest");
  }

  test("has its medicines as stopped", async () => {
    await issueAndCancel(PRESCRIPTION);
    expect(await listMedicationRequests()).toMatchObject([{ status: "stopped" }]);
  });

  test("has its medicines as entered in error once it is corrected", async () => {
    const { id } = await issueDocument(account, patient.id, PRESCRIPTION);
    server.setTime("2027-03-01T11:00:00-03:00");
    await issueDocument(account, patient.id, { ...PRESCRIPTION, replacesId: id });
    const [, originalRequest] = await listMedicationRequests();
    expect(originalRequest?.status).toBe("entered-in-error");
  });

  test("withholds a medicine's quantity and instructions", async () => {
    const item = {
      drugName: "Losartan",
      quantity: "30 for Fabio",
      instructions: "Fabio: at night",
    };
    await issueAndCancel(buildPrescriptionBody(item));
    expect(JSON.stringify(await account.get(`/patients/${patient.id}/fhir`))).not.toContain(
      "Fabio",
    );
  });

  test("gives only its type, dates and reason", async () => {
    const notice = "Cancelled on 1 March 2027: Wrong patient";
    expect(await getDocumentReference(await issueAndCancel(LONG_LETTER))).toMatchObject({
      type: { text: "Letter" },
      description: notice,
      content: [{ attachment: { title: "Letter", data: btoa(notice) } }],
    });
  });

  test("withholds an exam's indication", async () => {
    await issueAndCancel({ type: "exam", examItems: [{ examName: "CD4", indication: "Has HIV" }] });
    expect(JSON.stringify(await account.get(`/patients/${patient.id}/fhir`))).not.toContain(
      "Has HIV",
    );
  });
});

describe("a note marked as an error", () => {
  let noteId: string;

  beforeEach(async () => {
    const fields = { category: "procedure", teeth: ["36"], text: "HIV positive." };
    noteId = (await createNote(account, patient.id, fields)).id;
    const path = `/patients/${patient.id}/notes/${noteId}/amendments`;
    await account.post(path, { id: randomUUID(), kind: "addendum", text: "Viral load is high." });
    await account.post(path, { id: randomUUID(), kind: "error", text: "Belongs to Carlos Lima." });
  });

  test("prints only as withdrawn", async () => {
    expect(await listTimelineLines()).toEqual(["Entry withdrawn", "10 March 2025"]);
  });

  test("prints as withdrawn in Portuguese", async () => {
    expect(await getPrintedText("language=pt-BR")).toContain(
      "Registro retirado\n10 de março de 2025\nFim da exportação.",
    );
  });

  test("says only that it was withdrawn in the FHIR bundle", async () => {
    const { status, type, content, description } = await getDocumentReference(noteId);
    expect({ status, type, description, attachment: content[0]?.attachment }).toEqual({
      status: "entered-in-error",
      type: { text: "Entry withdrawn" },
      attachment: {
        title: "Entry withdrawn",
        contentType: "text/plain; charset=utf-8",
        data: btoa("Entry withdrawn"),
      },
    });
  });

  test("is the same resource in the account's export", async () => {
    const bundle = await account.get<Bundle>(`/patients/${patient.id}/fhir`);
    const entry = bundle.entry?.find(({ resource }) => resource?.id === noteId);
    expect(String(await account.get("/me/export"))).toContain(JSON.stringify(entry));
  });
});
