import { listNestedTexts } from "@rubrica/clinical/common";
import type { ClinicalDocument, DocumentListItem } from "@rubrica/clinical/documents";
import {
  applyFieldChanges,
  formatMergeField,
  isFieldApplicable,
  KIND_CATALOG,
  listKindFields,
  MERGE_FIELD_LABELS,
  type DocumentKind,
  type FieldDefinition,
  type FieldValue,
  type FieldValues,
} from "@rubrica/clinical/generalDocuments";
import { buildTreatmentLines, type HistoryEntry } from "@rubrica/clinical/history";
import type { PdfSource, Printout } from "@rubrica/clinical/printouts";
import { beforeAll, beforeEach, describe, expect, test } from "vitest";
import { addAcceptLanguage, type TestAccount } from "../support/apiClient";
import { downloadArchive, getFile, getText, listPaths, unzip } from "../support/archives";
import { createAttachment } from "../support/attachments";
import { createCondition, updateCondition } from "../support/conditionRecords";
import { recordDeath } from "../support/deaths";
import {
  deliverDocument,
  getLatestLinkPath,
  MINIMAL_PDF,
  submitLinkForm,
  uploadPdf,
} from "../support/deliveries";
import { issuePlan, markPlan, markTeeth, tickRow } from "../support/dentalRecords";
import { getPreview } from "../support/documentRequests";
import { findEnglishWords } from "../support/findEnglishWords";
import { recordValues, strikeValue } from "../support/measurementRecords";
import { listAllItems } from "../support/pages";
import { previewMerge } from "../support/patientMerges";
import {
  buildFullCertificate,
  buildFullPrescription,
  createPortuguesePatient,
  PORTUGUESE_EXAM_REQUEST,
  PORTUGUESE_LETTER,
} from "../support/portugueseRecords";
import { importRows } from "../support/patientImports";
import { createDraft, createPatient, issueDocument } from "../support/records";
import { createFile, createReply, getReplyPath, submitReply } from "../support/replies";
import { createAccount, createClient } from "../support/testAccounts";
import { setUpTestServer } from "../support/testServer";
import { deliverDocuments, shareDocuments } from "../support/visitMessages";

const TODAY = "2027-02-05";
const NOW = `${TODAY}T21:00:00-03:00`;
const TYPED_TEXT = "Texto digitado";

const REPLY_FORM = {
  fields: { name: "Lia Campos", text: TYPED_TEXT, "answer-stability": TYPED_TEXT },
  files: [createFile("Laudo", MINIMAL_PDF)],
};

const server = setUpTestServer();
// It sends no Accept-Language: what is printed follows the document language alone.
let account: TestAccount;
let patientId: string;
let historyLines: string[];

async function buildHistoryLines(): Promise<string[]> {
  return buildTreatmentLines(
    await listAllItems<HistoryEntry>(account, `/patients/${patientId}/history?limit=100`),
    await account.get(`/patients/${patientId}/medications`),
    "pt-BR",
  );
}

/** Conditions, values, a file and dental work, with a change to each that has one. */
async function recordFindings(): Promise<void> {
  await createCondition(account, patientId, {
    name: "Hipertensão",
    icdCode: "I10",
    since: "2012-03",
  });
  await createCondition(account, patientId, {
    name: "Prótese mitral",
    kind: "procedure",
    since: "2015",
  });
  const gastritis = await createCondition(account, patientId, { name: "Gastrite" });
  await updateCondition(account, gastritis, { status: "resolved" });

  const values = { "blood-pressure": "13x8", weight: "72", height: "1,72", creatinine: "1,1" };
  const earlierValues = await recordValues(account, patientId, values);
  await strikeValue(account, patientId, earlierValues.id, 0);
  await recordValues(account, patientId, values, { date: TODAY });
  await createAttachment(account, patientId, { title: "Radiografia" });

  const plan = await issuePlan(account, patientId, [{ procedure: "Restauração", teeth: "36" }]);
  await tickRow(account, plan, 0);
  await markPlan(account, plan);
  await markTeeth(account, patientId, { teeth: ["18"] });
}

beforeAll(async () => {
  server.setTime(NOW);
  account = await createAccount(server, { document_language: "pt-BR", phone: "+551134567890" });
  patientId = (await createPortuguesePatient(account)).id;
  await recordFindings();
  historyLines = await buildHistoryLines();
});

beforeEach(() => server.setTime(NOW));

function buildFieldValue(field: FieldDefinition): FieldValue {
  switch (field.type) {
    case "line":
    case "prose":
    case "diagnosis":
      return TYPED_TEXT;
    case "list":
      return field.key === "treatments" ? historyLines.join("\n") : `${TYPED_TEXT}\n${TYPED_TEXT}`;
    case "date":
      return TODAY;
    case "time":
      return field.afterKey ? "10:30" : "09:15";
    case "choice":
      return field.options[0]!.value;
    case "multiChoice":
      return field.options.map(({ value }) => value);
    case "conditions":
    case "latestValues":
    case "medicines":
    case "allergies":
      return true;
    case "sections":
      return [{ heading: TYPED_TEXT, style: "bullets", text: TYPED_TEXT }];
    case "planRows":
      return [{ teeth: "36", procedure: TYPED_TEXT, fee: "1.234,50" }];
  }
}

/** Fills every field of `kind` that `chosenValues` allow, and prints every merge field. */
function buildFullBody(kind: DocumentKind, chosenValues: FieldValues = {}): object {
  let fields = chosenValues;
  for (const field of listKindFields(kind)) {
    const isSettled = [field.key, ...(field.excludedKeys ?? [])].some((key) => key in chosenValues);
    if (isSettled || !isFieldApplicable(field, fields)) continue;
    fields = applyFieldChanges(fields, field, { [field.key]: buildFieldValue(field) });
  }
  return {
    type: "other",
    kind,
    title: kind === "letter" ? TYPED_TEXT : "",
    bodyText: Object.keys(MERGE_FIELD_LABELS).map(formatMergeField).join("\n"),
    fields,
    diagnosisConsent: true,
  };
}

const FULL_BODIES = Object.entries({
  prescription: () => buildFullPrescription(TODAY),
  exam: () => PORTUGUESE_EXAM_REQUEST,
  certificate: () => buildFullCertificate(TODAY),
  ...Object.fromEntries(KIND_CATALOG.map(({ kind }) => [kind, () => buildFullBody(kind)])),
});

const CHOICES = KIND_CATALOG.flatMap(({ kind }) =>
  listKindFields(kind)
    .filter((field) => field.type === "choice")
    .flatMap(({ key, options }) => options.map(({ value }) => ({ kind, key, value }))),
);

function readPrintoutText(printout: Printout | null): string {
  return listNestedTexts(printout)
    .filter(({ path }) => !/\.(type|align)$/.test(path))
    .map(({ text }) => text)
    .join("\n");
}

/** The page's text, with what its attributes and its stylesheet show. */
function readHtmlText(html: string): string {
  const quotedTexts = html.matchAll(/(?:alt=|label=|placeholder=|title=|content: |\) )"(.*?)"/g);
  const elementText = html.replace(/<style.*?<\/style>|<.*?>|&\w+;/gs, " ");
  return [elementText, ...Array.from(quotedTexts, (match) => match[1])].join("\n");
}

async function readPublicPage(path: string): Promise<string> {
  return readHtmlText((await createClient(server).request<string>("GET", path)).body);
}

async function answerLink(linkPath: string, answer: string): Promise<string> {
  return readHtmlText((await submitLinkForm(server, linkPath, { answer })).body);
}

/** Sends the document on both channels. Returns every text that its patient can read. */
async function collectPatientTexts({ id, printout, verificationCode }: ClinicalDocument) {
  await uploadPdf(account, id);
  await deliverDocument(account, id, ["email", "sms"]);
  const linkPath = getLatestLinkPath(server);
  const { subject, text } = server.smtp.messages.at(-1)!;
  const printedPath = new URL(printout!.issuance!.verificationUrl).pathname;
  return {
    printout: readPrintoutText(printout),
    html: readHtmlText((await account.get<PdfSource>(`/documents/${id}/html`)).html),
    email: `${subject}\n${text}`,
    sms: Object.values(JSON.parse(server.smsGateway.requests.at(-1)!.body)).join("\n"),
    questionPage: await readPublicPage(linkPath),
    wrongAnswerPage: await answerLink(linkPath, "1989"),
    documentPage: await answerLink(linkPath, "1990"),
    checkPage: await readPublicPage(`/verify/${verificationCode}`),
    wrongYearPage: await answerLink(printedPath, "1989"),
    signedContentPage: await answerLink(printedPath, "1990"),
  };
}

function expectNoEnglish(textsByName: Record<string, string>): void {
  for (const [name, text] of Object.entries(textsByName)) {
    expect.soft(text.trim(), name).not.toBe("");
    expect.soft(findEnglishWords(text), name).toEqual([]);
  }
}

describe("in Portuguese, there is no English in", () => {
  test.each(FULL_BODIES)("anything that the patient gets of a %s", async (_name, buildBody) => {
    const document = await issueDocument(account, patientId, buildBody());

    const texts = await collectPatientTexts(document);

    expect(texts.documentPage).toContain(document.verificationCode);
    expectNoEnglish(texts);
  });

  test.each(CHOICES)("a $kind whose $key is $value", async ({ kind, key, value }) => {
    const draft = await createDraft(account, patientId, buildFullBody(kind, { [key]: value }));

    const { printout, issueErrors } = await getPreview(account, draft.id);

    expect(issueErrors).toEqual([]);
    expectNoEnglish({ printout: readPrintoutText(printout) });
  });

  test("a correction, or the pages of its original", async () => {
    const { id, verificationCode } = await issueDocument(account, patientId, PORTUGUESE_LETTER);
    await deliverDocument(account, id);
    const linkPath = getLatestLinkPath(server);

    const body = { ...PORTUGUESE_LETTER, replacesId: id };
    const correction = await issueDocument(account, patientId, body);

    expectNoEnglish({
      ...(await collectPatientTexts(correction)),
      originalHtml: readHtmlText((await account.get<PdfSource>(`/documents/${id}/html`)).html),
      originalLinkPage: await readPublicPage(linkPath),
      originalCheckPage: await readPublicPage(`/verify/${verificationCode}`),
    });
  });

  test("the messages and pages of several documents", async () => {
    const original = await issueDocument(account, patientId, PORTUGUESE_LETTER);
    const documentIds: string[] = [];
    for (const body of [
      { ...PORTUGUESE_LETTER, replacesId: original.id },
      buildFullCertificate(TODAY),
      buildFullBody("attendance"),
      buildFullBody("report"),
    ])
      documentIds.push((await issueDocument(account, patientId, body)).id);
    const cancelDocument = (id: string) =>
      account.post(`/documents/${id}/cancel`, { reason: TYPED_TEXT });

    await deliverDocuments(account, documentIds, ["email", "sms"]);
    const { message, linkPath } = await shareDocuments(account, documentIds);
    await cancelDocument(documentIds[0]!);
    const questionPage = await readPublicPage(linkPath);
    const documentsPage = await answerLink(linkPath, "1990");
    for (const id of documentIds) await cancelDocument(id);

    expectNoEnglish({
      email: server.smtp.messages.at(-1)!.text,
      sms: JSON.parse(server.smsGateway.requests.at(-1)!.body).text,
      message,
      questionPage,
      documentsPage,
      cancelledPage: await readPublicPage(linkPath),
    });
  });

  test("the pages of the reply form", async () => {
    const letter = await issueDocument(account, patientId, buildFullBody("consultation-request"));
    async function readSubmittedPage(form: object): Promise<string> {
      const { body } = await submitReply(createClient(server), letter, { ...REPLY_FORM, ...form });
      return readHtmlText(body);
    }

    const openPages = {
      form: await readPublicPage(getReplyPath(letter)),
      refusal: await readSubmittedPage({ fields: { name: "", registration: "", text: "" } }),
      receipt: await readSubmittedPage({}),
    };
    await account.post(`/documents/${letter.id}/cancel`, { reason: TYPED_TEXT });

    expectNoEnglish({ ...openPages, closed: await readSubmittedPage({}) });
  });

  test.each(["/verify", "/verify/22222222", "/verify/22222222/A/reply", "/d/unknown"])(
    "the page %s",
    async (path) => {
      const visitor = addAcceptLanguage(createClient(server), "pt-BR");

      expectNoEnglish({ page: readHtmlText((await visitor.request<string>("GET", path)).body) });
    },
  );
});

describe("with every type and kind issued in Portuguese, there is no English in", () => {
  beforeAll(async () => {
    server.setTime(NOW);
    for (const [, buildBody] of FULL_BODIES) await issueDocument(account, patientId, buildBody());
    const referral = await issueDocument(account, patientId, buildFullBody("referral"));
    await account.post(`/replies/${await createReply(account, referral, REPLY_FORM)}/accept`);
  });

  test.each(["/documents", "/patients/:id/history"])("the rows of %s", async (path) => {
    const url = `${path.replace(":id", patientId)}?limit=100`;

    const rows = await listAllItems<DocumentListItem>(addAcceptLanguage(account, "pt-BR"), url);

    expectNoEnglish({ rows: rows.flatMap(({ label, summary }) => [label, summary]).join("\n") });
  });

  test("the preview of a merge", async () => {
    const kept = await createPatient(account, { allergies: ["Penicilina", "Losartana"] });

    const preview = await previewMerge(addAcceptLanguage(account, "pt-BR"), kept.id, patientId);

    expect(preview.medicineChanges).not.toEqual([]);
    expectNoEnglish({
      changes: preview.medicineChanges.flatMap(({ label, detail }) => [label, detail]).join("\n"),
      flags: preview.allergyFlags.map(({ message }) => message).join("\n"),
    });
  });

  test("the history's lines for a letter", async () => {
    const lines = await buildHistoryLines();

    expect(lines.join("\n")).toContain("3 dias de afastamento");
    expectNoEnglish({ lines: lines.join("\n") });
  });

  test("the messages of an import's rows", async () => {
    const [taxId, otherTaxId] = ["390.533.447-05", "168.995.350-09"];
    const child = { birthDate: "2021-02-20", taxId: "871.283.750-40" };
    await createPatient(account, { name: "Rui", birthDate: "1980-05-17", archived: true });

    const { rows } = await importRows(
      addAcceptLanguage(account, "pt-BR"),
      [
        { name: "Rui", allergies: "dipirona" },
        { taxId },
        { deathDate: "2020-03-25" },
        { taxId: otherTaxId },
        { name: "Clara Silva Nunes", taxId },
        { name: "Davi", ...child },
        { name: "Caio", ...child },
      ],
      { dryRun: "true" },
    );

    const messages = rows.flatMap(({ message }) => message ?? []);
    expect(messages).toHaveLength(6);
    expectNoEnglish({ messages: messages.join("\n") });
  });

  test("the archive's paths, pages and sheet", async () => {
    await createDraft(account, patientId, buildFullPrescription(TODAY));
    await createReply(
      account,
      await issueDocument(account, patientId, buildFullBody("referral")),
      REPLY_FORM,
    );

    const archive = await downloadArchive(account);

    const pages = listPaths(archive, /\.html$/).map((path) => archive.get(path)!.toString());
    expectNoEnglish({
      paths: [...archive.keys()].join("\n").replaceAll(/[-/.]/g, " "),
      // A draft shows its merge fields as they were typed.
      pages: readHtmlText(pages.join("\n")).replaceAll(/\{\{.*?\}\}/g, ""),
      sheet: readHtmlText(getText(await unzip(getFile(archive, ".xlsx")), "sheet1.xml")),
    });
  });

  test("the history export of a deceased patient", async () => {
    const { id } = await createPatient(account);
    await issueDocument(account, id, buildFullPrescription(TODAY));
    await recordDeath(account, id, "2027-02-01");
    await recordDeath(account, id, TODAY);

    const { html } = await account.get<PdfSource>(`/patients/${id}/export`);

    expectNoEnglish({ html: readHtmlText(html) });
  });

  test.each(["full", "summary"])("the %s history export", async (documentDetail) => {
    const { html } = await account.get<PdfSource>(
      `/patients/${patientId}/export?documentDetail=${documentDetail}`,
    );

    expectNoEnglish({ html: readHtmlText(html) });
  });
});
