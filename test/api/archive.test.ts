import { posix } from "node:path";
import type { ClinicalDocument } from "@rubrica/clinical/documents";
import type { Patient } from "@rubrica/clinical/patients";
import type { Protocol } from "@rubrica/clinical/protocols";
import type { ArchiveContents } from "@rubrica/clinical/recordExport";
import { listStarterTemplates, type Template } from "@rubrica/clinical/templates";
import { beforeAll, beforeEach, describe, expect, test } from "vitest";
import type { TestAccount } from "../support/apiClient";
import { downloadArchive, getFile, getText, listPaths, type Archive } from "../support/archives";
import { createAttachment } from "../support/attachments";
import { createCondition } from "../support/conditionRecords";
import { MINIMAL_PDF, uploadPdf } from "../support/deliveries";
import { buildPdf } from "../support/files";
import { openStoredAccount, setUpUpgradedServer } from "../support/firstRelease";
import { createNote } from "../support/historyRecords";
import { copyRow, generateLongText } from "../support/largeRecords";
import { mergePatients } from "../support/patientMerges";
import { createPopulatedAccount, type PopulatedAccount } from "../support/populatedAccount";
import {
  buildPrescriptionBody,
  createDraft,
  createPatient,
  issueDocument,
  LETTER_BODY,
} from "../support/records";
import { createFile, createReply, REFERRAL_BODY, REPLY_FIELDS } from "../support/replies";
import { createProtocol, createTemplate } from "../support/templateRecords";
import { createAccount } from "../support/testAccounts";
import { setUpTestServer } from "../support/testServer";

const TODAY = "2027-02-05";
const DIRECTORY = "patients/ana-teste-1990-01-01";
const OWNER_DIRECTORY = "patients/ownermarker-1990-01-01";
const MARKUP = "<img src=x onerror=alert(1)>";

const server = setUpTestServer();

describe("an account with a record of every kind", () => {
  let owner: PopulatedAccount;
  let archive: Archive;

  beforeAll(async () => {
    owner = await createPopulatedAccount(server, "Ownermarker");
    archive = await downloadArchive(owner.account);
  });

  test("has a file for each", () => {
    const paths = listPaths(archive, /^[^/]+$|^patients\/ownermarker-1990/).map((path) =>
      path.replace(OWNER_DIRECTORY, "~").replace(/\d{4}-\d\d-\d\d-/, ""),
    );

    expect(paths.sort()).toEqual([
      "index.html",
      "patients.xlsx",
      "protocols.html",
      "protocols.json",
      "templates.html",
      "templates.json",
      "~/documents/dental-treatment-plan.html",
      "~/documents/letter.html",
      "~/documents/prescription.pdf",
      "~/documents/referral.html",
      "~/drafts.html",
      "~/drafts.json",
      "~/fhir.json",
      "~/files/ownermarker.jpg",
      "~/record.html",
      "~/replies.html",
      "~/replies/file.pdf",
    ]);
  });

  test("links from the index to every file but the JSON twins of pages", () => {
    const linkedPaths = listPaths(archive, /\.html$/).flatMap((pagePath) =>
      Array.from(
        archive
          .get(pagePath)!
          .toString()
          .matchAll(/<a [^>]*href="(?!https)(.*?)"/g),
        (match) => posix.join(posix.dirname(pagePath), match[1]!),
      ),
    );

    const expectedPaths = listPaths(
      archive,
      /(?<!index\.html|(drafts|templates|protocols)\.json)$/,
    );
    expect(linkedPaths.sort()).toEqual(expectedPaths.sort());
  });

  test("has pages that load nothing from elsewhere", () => {
    for (const path of listPaths(archive, /\.html$/)) {
      expect(archive.get(path)!.toString()).not.toMatch(/<script|src="(?!data:)|url\(/);
    }
  });

  test("has the patient's FHIR Bundle", async () => {
    const { entry } = await owner.account.get<{ entry: object[] }>(
      `/patients/${owner.ids.patient}/fhir`,
    );

    expect(JSON.parse(getText(archive, `${OWNER_DIRECTORY}/fhir.json`)).entry).toEqual(entry);
  });

  test("counts its contents", async () => {
    const fileByteCount = getFile(archive, ".jpg").length + MINIMAL_PDF.length;

    expect(await owner.account.get("/me/archive/contents")).toEqual({
      patientCount: listPaths(archive, /record\.html/).length,
      documentCount: 4,
      attachmentCount: 1,
      draftCount: 1,
      templateCount: 1,
      protocolCount: 1,
      fileByteCount,
    });
  });

  test("is in no other account's archive", async () => {
    const other = await createPopulatedAccount(server, "Caller", owner.ids);

    const otherArchive = await downloadArchive(other.account);

    expect([...otherArchive].join()).not.toMatch(/ownermarker/i);
  });

  test("is in no other account's counts", async () => {
    const contents = await (await createAccount(server)).get<object>("/me/archive/contents");

    expect(new Set(Object.values(contents))).toEqual(new Set([0]));
  });
});

test("an empty account has an archive", async () => {
  const archive = await downloadArchive(await createAccount(server));

  expect(getText(archive, "index.html")).toContain("Patients (0)");
  expect(JSON.parse(getText(archive, "templates.json"))).toEqual([]);
});

describe("with one patient", () => {
  let account: TestAccount;
  let patient: Patient;

  beforeEach(async () => {
    server.setTime(`${TODAY}T12:00:00-03:00`);
    account = await createAccount(server);
    patient = await createPatient(account, { phone: "+5511987654321" });
  });

  async function downloadRecord(): Promise<string> {
    return getText(await downloadArchive(account), "record.html");
  }

  test("the reply is a named ZIP file", async () => {
    const { headers } = await account.request("GET", "/me/archive");

    expect(headers).toMatchObject({
      "content-type": "application/zip",
      "content-disposition": `attachment; filename="rubrica-records-${TODAY}.zip"`,
    });
  });

  test("names follow the document language, unless one is asked for", async () => {
    await account.patch("/me", { documentLanguage: "pt-BR" });

    expect((await downloadArchive(account)).has("indice.html")).toBe(true);
    expect((await downloadArchive(account, "?language=en")).has("index.html")).toBe(true);
  });

  test("the record has the patient's contacts", async () => {
    const record = await downloadRecord();

    expect(record).toContain(patient.email);
    expect(record).toContain("+55 11 98765 4321");
  });

  test("the record marks a private condition and its entry", async () => {
    await createCondition(account, patient.id, { name: "Hepatitis C", isPrivate: true });

    const record = await downloadRecord();

    expect(record).toContain("[Private] Hepatitis C");
    expect(record).toContain("[Private] Condition added");
  });

  test("the record has no verification code", async () => {
    const { verificationCode } = await issueDocument(account, patient.id);

    const record = await downloadRecord();

    expect(record).toContain(LETTER_BODY.bodyText);
    expect(record).not.toContain(verificationCode);
  });

  test("only a document itself has the key of its printed address", async () => {
    const { printout } = await issueDocument(account, patient.id);
    const key = printout!.issuance!.verificationUrl.split("/").at(-1)!;

    const archive = await downloadArchive(account);

    const paths = [...archive.keys()].filter((path) => archive.get(path)!.includes(key));
    expect(paths).toEqual([`${DIRECTORY}/documents/${TODAY}-letter.html`]);
  });

  test("the record says where its files are", async () => {
    await createAttachment(account, patient.id);

    expect(await downloadRecord()).toContain("In the “files” folder");
  });

  test("a record that is too long for a PDF is whole", async () => {
    const text = generateLongText();
    const { id } = await createNote(account, patient.id, { text });
    await copyRow(server.context.pool, { table: "history_events", id, copyCount: 209 });

    expect((await downloadRecord()).split(text)).toHaveLength(211);
  });

  test("a stored PDF and an attached one are unchanged", async () => {
    const [documentPdf, attachedPdf] = [buildPdf(300_000), buildPdf(400_000)];
    await uploadPdf(account, (await issueDocument(account, patient.id)).id, documentPdf);
    await createAttachment(account, patient.id, { content: attachedPdf, title: "Laudo" });

    const archive = await downloadArchive(account);

    expect(getFile(archive, `documents/${TODAY}-letter.pdf`).equals(documentPdf)).toBe(true);
    expect(getFile(archive, `files/${TODAY}-laudo.pdf`).equals(attachedPdf)).toBe(true);
  });

  test("a document with no PDF is its signed printout", async () => {
    const { verificationCode } = await issueDocument(account, patient.id);

    expect(getText(await downloadArchive(account), "letter.html")).toContain(verificationCode);
  });

  test("a cancelled document is its printout with the notice, never its PDF", async () => {
    const { id } = await issueDocument(account, patient.id);
    await uploadPdf(account, id);
    await account.post(`/documents/${id}/cancel`, { reason: "Wrong date" });

    const archive = await downloadArchive(account);

    const path = `${DIRECTORY}/documents/cancelled/${TODAY}-letter.html`;
    expect(listPaths(archive, /documents/)).toEqual([path]);
    expect(getText(archive, path)).toContain("Cancelled on 5 February 2027");
  });

  test("a corrected document is among the cancelled ones", async () => {
    const { id } = await issueDocument(account, patient.id);
    await issueDocument(account, patient.id, { ...LETTER_BODY, replacesId: id });

    expect(listPaths(await downloadArchive(account), /documents/).sort()).toEqual([
      `${DIRECTORY}/documents/${TODAY}-letter.html`,
      `${DIRECTORY}/documents/cancelled/${TODAY}-letter.html`,
    ]);
  });

  test("files with one title get different names", async () => {
    await createAttachment(account, patient.id, { title: "../RX" });
    await createAttachment(account, patient.id, { title: "rx" });

    expect(listPaths(await downloadArchive(account), /files/)).toEqual([
      `${DIRECTORY}/files/${TODAY}-rx.jpg`,
      `${DIRECTORY}/files/${TODAY}-rx_2.jpg`,
    ]);
  });

  test("a withdrawn file is left out", async () => {
    const { id } = await createAttachment(account, patient.id);
    await account.delete(`/patients/${patient.id}/attachments/${id}`);

    expect(listPaths(await downloadArchive(account), /files/)).toEqual([]);
  });

  test("namesakes get different directories", async () => {
    await createPatient(account, { name: "ANA TÉSTE" });

    expect(listPaths(await downloadArchive(account), /record\.html/)).toEqual([
      `${DIRECTORY}/record.html`,
      `${DIRECTORY}_2/record.html`,
    ]);
  });

  test("a social name leads the directory and the index", async () => {
    await account.patch(`/patients/${patient.id}`, {
      revision: patient.revision,
      socialName: "Léo Teste",
    });

    expect(getText(await downloadArchive(account), "index.html")).toMatch(
      /patients\/leo-teste-1990-01-01\/record\.html.*Léo Teste.*Ana Teste/,
    );
  });

  test("an archived patient is included and marked", async () => {
    await account.patch(`/patients/${patient.id}`, { revision: patient.revision, archived: true });

    expect(getText(await downloadArchive(account), "index.html")).toMatch(/Ana Teste.*Archived/);
  });

  test("a draft is readable, and marked as not valid", async () => {
    await createDraft(account, patient.id, buildPrescriptionBody({ drugName: "Losartan" }));

    expect(getText(await downloadArchive(account), "drafts.html")).toMatch(
      /Not valid as documents.*Losartan.*Once a day/,
    );
  });

  test("drafts past one page are all in the JSON", async () => {
    const { id } = await createDraft(account, patient.id);
    await copyRow(server.context.pool, { table: "documents", id, copyCount: 149 });

    const drafts: ClinicalDocument[] = JSON.parse(
      getText(await downloadArchive(account), "drafts.json"),
    );

    expect(new Set(drafts.map((draft) => draft.id)).size).toBe(150);
  });

  test("a new reply is readable, with its sender unconfirmed", async () => {
    await createReply(account, await issueDocument(account, patient.id, REFERRAL_BODY));

    const page = getText(await downloadArchive(account), "replies.html");

    expect(page).toContain(REPLY_FIELDS.text);
    expect(page).toContain("Unconfirmed sender");
  });

  test("an accepted reply is only in the record and its files", async () => {
    const referral = await issueDocument(account, patient.id, REFERRAL_BODY);
    const files = [createFile("report.pdf", MINIMAL_PDF)];
    await account.post(`/replies/${await createReply(account, referral, { files })}/accept`);

    const archive = await downloadArchive(account);

    expect(getText(archive, "record.html")).toContain(REPLY_FIELDS.text);
    expect(listPaths(archive, /replies|\.pdf$/)).toEqual([
      `${DIRECTORY}/files/${TODAY}-dr-lia-campos.pdf`,
    ]);
  });

  test("typed markup stays text on every page", async () => {
    const { id } = await createPatient(account, { name: MARKUP, notes: MARKUP });
    await createDraft(account, id, { ...LETTER_BODY, bodyText: MARKUP });
    await createAttachment(account, id, { title: MARKUP });
    await createReply(account, await issueDocument(account, id, REFERRAL_BODY), {
      fields: { text: MARKUP },
    });
    await createTemplate(account, { name: MARKUP });
    await createProtocol(account, { name: MARKUP });

    const archive = await downloadArchive(account);

    const pages = listPaths(archive, /\.html$/).map((path) => getText(archive, path));
    expect(pages.join()).not.toContain(MARKUP);
    expect(pages.filter((page) => page.includes("&lt;img src=x"))).toHaveLength(7);
  });
});

describe("templates and protocols", () => {
  test("a protocol's page names its medicines, exams and templates", async () => {
    const account = await createAccount(server);
    const template = await createTemplate(account);
    const starter = listStarterTemplates("en")[0]!;
    await createProtocol(account, { templateIds: [template.id, starter.id] });

    const page = getText(await downloadArchive(account), "protocols.html");

    for (const text of ["Nitrofurantoin", "Urine culture", template.name, starter.name]) {
      expect(page).toContain(text);
    }
  });

  test("their JSON can be posted to another account", async () => {
    const [account, other] = [await createAccount(server), await createAccount(server)];
    const template = await createTemplate(account);
    const { prescriptionItems } = await createProtocol(account, { templateIds: [template.id] });
    const archive = await downloadArchive(account);

    const [templateJson] = JSON.parse(getText(archive, "templates.json"));
    const [protocolJson] = JSON.parse(getText(archive, "protocols.json"));

    expect((await other.post<Template>("/templates", templateJson)).body).toEqual(template.body);
    expect(await other.post<Protocol>("/protocols", protocolJson)).toMatchObject({
      prescriptionItems,
      templateIds: [template.id],
    });
  });
});

test("a deceased patient is included and marked", async () => {
  const account = await createAccount(server);
  await account.put(`/patients/${(await createPatient(account)).id}/death`, { date: "2020-03-04" });

  const archive = await downloadArchive(account);

  expect(getText(archive, "index.html")).toMatch(/Ana Teste.*Deceased/);
  expect(getText(archive, "record.html")).toMatch(/Date of death.*4 March 2020/);
});

test("merged records have one directory, with the documents of both", async () => {
  const account = await createAccount(server);
  const [kept, duplicate] = [await createPatient(account), await createPatient(account)];
  for (const { id } of [kept, duplicate]) await issueDocument(account, id);
  await mergePatients(account, kept.id, duplicate.id);

  const paths = listPaths(await downloadArchive(account), /documents|record\.html/);

  expect(paths.map((path) => path.split("/")[1])).toEqual(Array(3).fill("ana-teste-1990-01-01"));
});

describe("after the upgrade from the first release", () => {
  const upgradedServer = setUpUpgradedServer("sampleClinic");

  test("every patient and issued document is in the archive", async () => {
    const account = await openStoredAccount(upgradedServer, "helena.prado@example.test");
    const { patientCount, documentCount } =
      await account.get<ArchiveContents>("/me/archive/contents");

    const archive = await downloadArchive(account, "?language=en");

    expect(documentCount).toBeGreaterThan(0);
    expect(listPaths(archive, /record\.html$/)).toHaveLength(patientCount);
    expect(listPaths(archive, /\/documents\//)).toHaveLength(documentCount);
  });
});
