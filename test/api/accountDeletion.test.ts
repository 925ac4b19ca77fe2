import { randomUUID } from "node:crypto";
import type { ClinicalDocument } from "@rubrica/clinical/documents";
import { addDays } from "date-fns/addDays";
import sharp from "sharp";
import { describe, expect, test } from "vitest";
import { deleteExpiredSignIns } from "../../apps/server/src/account/jobs";
import {
  deleteDocumentsPastRetention,
  purgeDueAccounts,
} from "../../apps/server/src/account/purge";
import { deriveLinkToken } from "../../apps/server/src/delivery/links";
import type { TestAccount } from "../support/apiClient";
import { createAttachment } from "../support/attachments";
import { createCondition } from "../support/conditionRecords";
import { DEATH_DATE, recordDeath } from "../support/deaths";
import { MINIMAL_PDF, uploadPdf } from "../support/deliveries";
import { createNote } from "../support/historyRecords";
import { recordValues } from "../support/measurementRecords";
import { mergePatients } from "../support/patientMerges";
import {
  buildPrescriptionBody,
  createDraft,
  createPatient,
  issueDocument,
  LETTER_BODY,
} from "../support/records";
import { createFile, createReply, REFERRAL_BODY } from "../support/replies";
import { isSignedIn, signIn, startSignIn } from "../support/signIns";
import { createAccount, createClient } from "../support/testAccounts";
import { setUpTestServer } from "../support/testServer";

const server = setUpTestServer();

/** Tables that hold no professional's data. */
const SHARED_TABLES = [
  "app_secret",
  "drug_info_cache",
  "drug_synonym_cache",
  "interaction_rules",
  "kysely_migration",
  "kysely_migration_lock",
  "rate_limits",
];

/** The rows of `createPopulatedAccount` that outlive the purge. A new table must be listed here. */
const KEPT_ROW_COUNTS = {
  professionals: 1,
  patients: 1,
  documents: 3,
  document_pdfs: 1,
  verification_keys: 3,
  deliveries: 1,
  files: 2,
  file_chunks: 2,
  answer_requests: 0,
  attachments: 0,
  challenges: 0,
  conditions: 0,
  history_events: 0,
  idempotency_keys: 0,
  latest_values: 0,
  medicine_actions: 0,
  medicine_lists: 0,
  outside_medicines: 0,
  patient_imports: 0,
  patient_merges: 0,
  patient_renewals: 0,
  protocols: 0,
  push_tokens: 0,
  renewal_dismissals: 0,
  replies: 0,
  reply_files: 0,
  send_problems: 0,
  sessions: 0,
  stale_patients: 0,
  templates: 0,
};

/** Written wherever text is stored but not printed on the issued document. */
const MARKER = "purgeable";

async function uploadImage(account: TestAccount, url: string) {
  const image = sharp({ create: { width: 8, height: 8, channels: 3, background: "teal" } });
  await account.request("PUT", url, await image.png().toBuffer(), { "content-type": "image/png" });
}

async function createSentDocument(account: TestAccount, patientId: string) {
  const { id, verificationCode } = await issueDocument(account, patientId);
  const url = `/documents/${id}`;
  await uploadPdf(account, id);
  const { body } = await account.request<ClinicalDocument>(
    "POST",
    `${url}/send`,
    { channels: ["email"] },
    { "idempotency-key": randomUUID() },
  );
  await expect.poll(() => account.get(url), { timeout: 15_000 }).toMatchObject({ status: "sent" });

  const linkToken = deriveLinkToken(body.deliveries[0]!.id, server.context.settings.appSecret);
  return { linkUrl: `/d/${linkToken}`, verificationUrl: `/verify/${verificationCode}` };
}

/** One prescription, with a renewal that is dismissed and one that is not yet due. */
async function createRenewalRows(account: TestAccount, patientId: string) {
  const body = buildPrescriptionBody(
    { drugName: "Losartan", continuousUse: true, durationDays: 7 },
    { drugName: "Metformin", continuousUse: true, durationDays: 90 },
  );
  const { prescriptionItems } = await issueDocument(account, patientId, body);
  await account.post(`/worklist/renewals/${prescriptionItems[0]!.id}/dismiss`);
  await server.context.ownerDb
    .insertInto("stale_patients")
    .values({ professional_id: account.id, patient_id: patientId })
    .execute();
}

/** An awaited referral with a new reply, and a problem on the account's one delivery. */
async function createReplyAndProblemRows(account: TestAccount, patientId: string) {
  const referral = await issueDocument(account, patientId, REFERRAL_BODY);
  const files = [createFile("report.pdf", MINIMAL_PDF)];
  await createReply(account, referral, { fields: { name: MARKER }, files });
  await server.context.pool.query(
    `INSERT INTO send_problems (professional_id, document_id, delivery_id, type, occurred_at)
    SELECT professional_id, document_id, id, 'locked', now() FROM deliveries WHERE professional_id = $1`,
    [account.id],
  );
}

/** An account with a row in every table. */
async function createPopulatedAccount() {
  const account = await createAccount(server);
  const patient = await createPatient(account, {
    birthDate: "1990-06-15",
    phone: "(11) 98765-4321",
    email: `${MARKER}@example.test`,
    notes: MARKER,
    guardianName: MARKER,
    guardianRelationship: MARKER,
  });
  await uploadImage(account, "/me/logo");
  const urls = await createSentDocument(account, patient.id);
  await createRenewalRows(account, patient.id);
  await createReplyAndProblemRows(account, patient.id);

  await uploadImage(account, "/me/signature");
  await account.patch("/me", {
    name: MARKER,
    specialty: MARKER,
    letterheadName: MARKER,
    letterheadLine: MARKER,
  });
  await account.patch(`/patients/${patient.id}`, {
    revision: patient.revision,
    name: MARKER,
    socialName: `Bia ${MARKER}`,
    taxId: "111.444.777-35",
    allergies: [MARKER],
  });
  const duplicate = await createPatient(account, { name: MARKER, birthDate: patient.birthDate });
  await mergePatients(account, patient.id, duplicate.id);
  const sheet = Buffer.from(`Name,Birth date,Sex\nLia ${MARKER},1980-02-20,female\n`);
  await account.request("POST", "/patients/import", sheet, { "content-type": "text/csv" });
  await createDraft(account, (await createPatient(account, { name: `Rui ${MARKER}` })).id);
  await createNote(account, patient.id, { text: MARKER });
  await createAttachment(account, patient.id, { title: MARKER });
  await createCondition(account, patient.id, { name: MARKER });
  await recordValues(account, patient.id, {}, { values: [{ code: MARKER, value: 1, unit: "g" }] });
  const courseId = randomUUID();
  const medicinesUrl = `/patients/${patient.id}/medications`;
  await account.post(`${medicinesUrl}/outside`, { id: courseId, drugName: MARKER });
  await account.post(`${medicinesUrl}/actions`, {
    id: randomUUID(),
    courseId,
    type: "stop",
    reason: "other",
    note: MARKER,
  });
  await account.post("/templates", {
    id: randomUUID(),
    type: "other",
    name: MARKER,
    body: LETTER_BODY,
  });
  await account.post("/protocols", {
    id: randomUUID(),
    name: MARKER,
    indication: MARKER,
    examItems: [{ examName: MARKER }],
  });
  await account.put("/me/push-token", { token: MARKER, platform: "ios" });
  await startSignIn(server, account);
  return { account, ...urls };
}

/** The account's rows in every table that the database has, other than the shared ones. */
async function readAccountRows(account: TestAccount) {
  const { pool } = server.context;
  const tables = await pool.query<{ tablename: string }>(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> all($1)",
    [SHARED_TABLES],
  );
  const rowsByTable: Record<string, unknown[]> = {};
  for (const { tablename } of tables.rows) {
    const column = tablename === "professionals" ? "id" : "professional_id";
    const { rows } = await pool.query(`SELECT * FROM ${tablename} WHERE ${column} = $1`, [
      account.id,
    ]);
    rowsByTable[tablename] = rows;
  }
  return rowsByTable;
}

async function countAccountRows(account: TestAccount) {
  const entries = Object.entries(await readAccountRows(account));
  return Object.fromEntries(entries.map(([table, rows]) => [table, rows.length]));
}

async function requestDeletionAndRunPurge(account: TestAccount, elapsedDays = 7) {
  await account.post("/me/deletion", { password: account.password });
  server.setTime(addDays(server.context.clock.now(), elapsedDays));
  await purgeDueAccounts(server.context);
}

describe("a deletion request", () => {
  test("requires the password", async () => {
    const account = await createAccount(server);

    await expect(account.post("/me/deletion", { password: "wrong" })).rejects.toThrow("403");
    expect(await isSignedIn(account)).toBe(true);
  });

  test("revokes every token", async () => {
    const account = await createAccount(server);
    const otherPhone = await signIn(server, account);

    await account.post("/me/deletion", { password: account.password });

    expect([await isSignedIn(account), await isSignedIn(otherPhone)]).toEqual([false, false]);
  });

  test("locks out new and pending sign-ins", async () => {
    const account = await createAccount(server);
    const pendingAnswer = await startSignIn(server, account);

    await account.post("/me/deletion", { password: account.password });

    await expect(startSignIn(server, account)).rejects.toThrow("423");
    await expect(createClient(server).post("/auth/verify", pendingAnswer)).rejects.toThrow("423");
  });
});

describe("the purge", () => {
  test("leaves every table matching the keep-list", async () => {
    const { account } = await createPopulatedAccount();
    expect(Object.values(await countAccountRows(account))).not.toContain(0);

    await requestDeletionAndRunPurge(account);

    expect(await countAccountRows(account)).toEqual(KEPT_ROW_COUNTS);
  });

  test("leaves no unprinted personal data in the kept rows", async () => {
    const { account } = await createPopulatedAccount();

    await requestDeletionAndRunPurge(account);

    const keptText = JSON.stringify(await readAccountRows(account));
    for (const text of [
      MARKER,
      account.email,
      "$argon2",
      "+5511",
      "1990-06-15",
      "111.444",
      "11144477735",
    ]) {
      expect(keptText).not.toContain(text);
    }
  });

  test("leaves no date of death that was never printed", async () => {
    const account = await createAccount(server);
    const patient = await createPatient(account);
    await issueDocument(account, patient.id);
    await recordDeath(account, patient.id, DEATH_DATE);

    await requestDeletionAndRunPurge(account);

    expect(JSON.stringify(await readAccountRows(account))).not.toContain(DEATH_DATE);
  });

  test("leaves issued documents rendering and verifying as before", async () => {
    const { account, linkUrl, verificationUrl } = await createPopulatedAccount();
    const guest = createClient(server);
    const readPages = () =>
      Promise.all([
        guest.post<string>(linkUrl, { answer: "1990" }),
        guest.post<string>(linkUrl, { answer: "4321" }),
        guest.get<string>(verificationUrl),
      ]);
    const previousPages = await readPages();
    expect(previousPages[0]).toContain(LETTER_BODY.bodyText);

    await requestDeletionAndRunPurge(account);

    expect(await readPages()).toEqual(previousPages);
  });

  test("leaves other accounts unchanged", async () => {
    const { account: otherAccount } = await createPopulatedAccount();
    const previousRows = await readAccountRows(otherAccount);

    await requestDeletionAndRunPurge((await createPopulatedAccount()).account);

    expect(await readAccountRows(otherAccount)).toEqual(previousRows);
  });

  test.each([
    [6, 1],
    [7, 0],
  ])("after %i days, an account with no issued document has %i rows", async (days, rowCount) => {
    const account = await createAccount(server);
    await createPatient(account);

    await requestDeletionAndRunPurge(account, days);

    expect(await countAccountRows(account)).toMatchObject({
      professionals: rowCount,
      patients: rowCount,
    });
  });
});

describe("retention", () => {
  /** Ana has documents from 2020 and 2025; Rui has one from 2020. */
  async function createAccountWithOldDocuments() {
    server.setTime("2020-03-01T12:00:00Z");
    const account = await createAccount(server);
    const ana = await createPatient(account);
    await issueDocument(account, ana.id);
    await issueDocument(account, (await createPatient(account, { name: "Rui Costa" })).id);
    server.setTime("2025-03-01T12:00:00Z");
    await issueDocument(account, ana.id);
    return account;
  }

  test.each([
    ["2040-02-28", { professionals: 1, patients: 2, documents: 3 }],
    ["2040-03-02", { professionals: 1, patients: 1, documents: 2 }],
    ["2045-03-02", { professionals: 0, patients: 0, documents: 0 }],
  ])("runs 20 years from each patient's last document: %s", async (date, expectedCounts) => {
    const account = await createAccountWithOldDocuments();
    await requestDeletionAndRunPurge(account);

    server.setTime(date);
    await deleteDocumentsPastRetention(server.context);

    expect(await countAccountRows(account)).toMatchObject(expectedCounts);
  });

  test("deletes nothing of an active account", async () => {
    const account = await createAccountWithOldDocuments();

    server.setTime("2050-01-01");
    await deleteDocumentsPastRetention(server.context);

    expect(await countAccountRows(account)).toMatchObject({ documents: 3 });
  });
});

test("expired sessions and attempts are deleted, and live sessions are kept", async () => {
  const account = await createAccount(server);
  await signIn(server, account);
  await startSignIn(server, account);

  server.setTime(addDays(new Date(), 31));
  await deleteExpiredSignIns(server.context);

  expect(await countAccountRows(account)).toMatchObject({ sessions: 1, challenges: 0 });
});
