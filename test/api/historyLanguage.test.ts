import { randomUUID } from "node:crypto";
import { listNestedTexts, type Language } from "@rubrica/clinical/common";
import type { ClinicalDocument } from "@rubrica/clinical/documents";
import {
  buildTreatmentLines,
  filterHistoryEntries,
  type HistoryPage,
} from "@rubrica/clinical/history";
import { beforeAll, describe, expect, test } from "vitest";
import { addAcceptLanguage, type TestAccount } from "../support/apiClient";
import { buildCertificateBody } from "../support/documentRequests";
import { findEnglishWords } from "../support/findEnglishWords";
import { buildNoteRequest, createNote } from "../support/historyRecords";
import {
  buildPrescriptionBody,
  createDraft,
  createPatient,
  issueDocument,
} from "../support/records";
import { createAccount } from "../support/testAccounts";
import { setUpTestServer } from "../support/testServer";

const REGIMEN = { dose: "1 comprimido", frequency: "A cada 8 horas", continuousUse: true };
const CERTIFICATE_ROW = {
  label: "Atestado",
  summary: "3 dias de afastamento a partir de 05/02/2027",
};

const server = setUpTestServer();
let account: TestAccount;
let patientId: string;
let original: ClinicalDocument;
let certificate: ClinicalDocument;

beforeAll(async () => {
  server.setTime("2027-02-05T15:00:00Z");
  account = await createAccount(server, { document_language: "pt-BR" });
  patientId = (await createPatient(account)).id;
  const certificateBody = buildCertificateBody("2027-02-05");
  original = await issueDocument(account, patientId, { ...certificateBody, certificateDays: 1 });
  certificate = await issueDocument(account, patientId, {
    ...certificateBody,
    replacesId: original.id,
  });
  await issueDocument(account, patientId, {
    type: "other",
    kind: "referral",
    fields: { specialty: "Cardiologia", urgency: "soon", question: "Avaliar." },
  });
  await createDraft(account, patientId, { type: "exam" });
  const item = { ...REGIMEN, drugName: "Dipirona", quantity: "1 caixa", durationDays: 30 };
  await issueDocument(account, patientId, buildPrescriptionBody(item));
  server.setTime("2027-02-06T15:00:00Z");
  const { prescriptionItems } = await issueDocument(
    account,
    patientId,
    buildPrescriptionBody({ ...item, asNeeded: true }),
  );
  server.setTime("2027-02-07T15:00:00Z");
  await account.post(`/patients/${patientId}/medications/actions`, {
    id: randomUUID(),
    type: "stop",
    courseId: prescriptionItems[0]!.id,
    reason: "adverse-reaction",
    reactionGrade: "side-effect",
    note: "náusea",
  });
  await account.post(`/patients/${patientId}/medications/outside`, {
    ...REGIMEN,
    id: randomUUID(),
    drugName: "Clonazepam",
    asNeeded: true,
  });
  await account.request("PATCH", `/patients/${patientId}`, {
    revision: 1,
    noKnownAllergies: true,
    notes: "Hipertensa.",
  });
  await createNote(account, patientId, {
    category: "procedure",
    teeth: ["36"],
    text: "Restauração.",
  });
});

function readAs<Body>(language: Language, url: string): Promise<Body> {
  return addAcceptLanguage(account, language).get<Body>(url);
}

function getHistory(language: Language, query = ""): Promise<HistoryPage> {
  return readAs(language, `/patients/${patientId}/history?${query}`);
}

describe("for a Portuguese reader", () => {
  test.each([
    [CERTIFICATE_ROW.label, CERTIFICATE_ROW.summary],
    ["Encaminhamento: Cardiologia", "Com brevidade · Avaliar."],
    ["Receita", "Dipirona (A cada 8 horas → A cada 8 horas, se necessário)"],
    ["Suspenso: Dipirona", "Reação adversa (náusea)"],
    [
      "Prescrito por outro profissional: Clonazepam",
      "Desde 7 de fevereiro de 2027 · 1 comprimido · A cada 8 horas, se necessário",
    ],
    ["Alergias atualizadas", "Sem alergias conhecidas"],
    ["Procedimento: dente 36", "Restauração."],
  ])("the timeline has %j, %j", async (label, summary) => {
    expect((await getHistory("pt-BR")).items).toContainEqual(
      expect.objectContaining({ label, summary }),
    );
  });

  test("the overview's drafts are worded", async () => {
    const { overview } = await getHistory("pt-BR", "includeOverview=true");

    expect(overview?.drafts).toMatchObject([{ label: "Pedido de exames" }]);
  });

  test("the document list is worded", async () => {
    expect(await readAs("pt-BR", "/documents?type=certificate&status=issued")).toMatchObject({
      items: [CERTIFICATE_ROW],
    });
  });

  test("a single document is worded", async () => {
    expect(await readAs("pt-BR", `/documents/${certificate.id}`)).toMatchObject(CERTIFICATE_ROW);
  });

  test("a corrected document's cancel reason is worded", async () => {
    expect(await readAs("pt-BR", `/documents/${original.id}`)).toMatchObject({
      cancelReason: `Corrigido e substituído pelo documento ${certificate.verificationCode}`,
    });
  });

  test("a note's error is worded", async () => {
    const { body } = await addAcceptLanguage(account, "pt-BR").request(
      "POST",
      `/patients/${patientId}/notes`,
      buildNoteRequest({ date: "2199-01-01" }),
    );

    expect(body.fields).toEqual({ date: "A anotação não pode ter data futura." });
  });
});

describe.each([
  ["3 dias de afastamento", "3 days of leave", "Certificate"],
  ["encaminhamento brevidade", "referral soon", "Referral: Cardiologia"],
  ["reação adversa", "adverse reaction", "Stopped: Dipirona"],
  ["dente 36", "tooth 36", "Procedure: tooth 36"],
])("%j and %j", (portugueseText, englishText, label) => {
  test.each([portugueseText, englishText])("%j finds the entry", async (q) => {
    const { items } = await getHistory("en", `${new URLSearchParams({ q })}`);

    expect(new Set(items.map((entry) => entry.label))).toEqual(new Set([label]));
  });

  test.each([portugueseText, englishText])("offline, %j finds the entry", async (q) => {
    const items = filterHistoryEntries((await getHistory("en")).items, { q });

    expect(new Set(items.map((entry) => entry.label))).toEqual(new Set([label]));
  });
});

test.each(["brevidade", "soon"])("%j finds the referral in the document list", async (q) => {
  expect(await readAs("en", `/documents?q=${q}`)).toMatchObject({ items: [{ kind: "referral" }] });
});

describe("for an English reader whose documents are in Portuguese", () => {
  test("a letter's lines have no English", async () => {
    const { items } = await getHistory("en");
    const lines = buildTreatmentLines(
      items,
      await readAs("en", `/patients/${patientId}/medications`),
      "pt-BR",
    );

    expect(lines).toContain(`5 de fevereiro de 2027 – Atestado: ${CERTIFICATE_ROW.summary}`);
    expect(findEnglishWords(lines.join("\n"))).toEqual([]);
  });

  test.each(["full", "summary"])("the %s PDF has no English", async (detail) => {
    const { html } = await readAs<{ html: string }>(
      "en",
      `/patients/${patientId}/export?documentDetail=${detail}`,
    );
    const text = html.replace(/<style>.*?<\/style>|<[^>]*>/gs, " ");

    expect(text).toContain("Corrigido e substituído");
    expect(findEnglishWords(text)).toEqual([]);
  });

  test.each<[Language, string]>([
    ["en", "language=pt-BR"],
    ["pt-BR", ""],
  ])("FHIR with Accept-Language %s and the query %j has no English", async (language, query) => {
    const texts = listNestedTexts(await readAs(language, `/patients/${patientId}/fhir?${query}`))
      .filter(({ path }) => /\.(text|title|description|display|unit|data)$/.test(path))
      .map(({ path, text }) =>
        path.endsWith(".data") ? Buffer.from(text, "base64").toString() : text,
      );

    expect(texts).toContain(CERTIFICATE_ROW.summary);
    expect(findEnglishWords(texts.join("\n"))).toEqual([]);
  });

  test("FHIR with no language is in English", async () => {
    const texts = listNestedTexts(await account.get(`/patients/${patientId}/fhir`));

    expect(texts.map(({ text }) => text)).toEqual(
      expect.arrayContaining(["3 days of leave from 5 Feb 2027", "No known allergies", "doctor"]),
    );
  });

  test("FHIR has the same ids in either language", async () => {
    async function listIds(language: Language): Promise<string[]> {
      return listNestedTexts(await readAs(language, `/patients/${patientId}/fhir`))
        .filter(({ path }) => path.endsWith(".resource.id"))
        .map(({ text }) => text);
    }
    const englishIds = await listIds("en");

    expect(englishIds).toContain(patientId);
    expect(await listIds("pt-BR")).toEqual(englishIds);
  });
});
