import { randomUUID } from "node:crypto";
import { basename } from "node:path/posix";
import type { Professional } from "@rubrica/clinical/accounts";
import type { SharedLink } from "@rubrica/clinical/documents";
import type { Reply } from "@rubrica/clinical/replies";
import { vi } from "vitest";
import type { TestAccount } from "./apiClient";
import { createAttachment, createPlainImage } from "./attachments";
import { createCondition } from "./conditionRecords";
import { MINIMAL_PDF, uploadPdf } from "./deliveries";
import { issuePlan, markTeeth, tickRow } from "./dentalRecords";
import { getDocument } from "./documentRequests";
import { createNote } from "./historyRecords";
import { recordValues } from "./measurementRecords";
import { importRows } from "./patientImports";
import { getLatestMergeId, mergePatients } from "./patientMerges";
import {
  buildPrescriptionBody,
  createDraft,
  createPatient,
  issueDocument,
  LETTER_BODY,
} from "./records";
import { createFile, createReply } from "./replies";
import { getSessionId } from "./signIns";
import { createProtocol, createTemplate } from "./templateRecords";
import { createAccount } from "./testAccounts";
import type { TestServer } from "./testServer";

const CLIENT_ID_NAMES = [
  "patient",
  "otherPatient",
  "draft",
  "document",
  "referral",
  "failedDocument",
  "note",
  "measurement",
  "condition",
  "attachment",
  "template",
  "protocol",
  "outsideMedicine",
  "medicineAction",
  "treatmentPlan",
  "planTick",
  "toothMark",
  "patientImport",
] as const;

type ClientIds = Record<(typeof CLIENT_ID_NAMES)[number], string>;

export type RecordIds = ClientIds & {
  course: string;
  renewal: string;
  /** A merge into `otherPatient`. */
  merge: string;
  image: string;
  challenge: string;
  session: string;
  sharedDelivery: string;
  reply: string;
  replyFile: string;
};
export type PopulatedAccount = { account: TestAccount; ids: RecordIds };

function generateClientIds(): ClientIds {
  return Object.fromEntries(CLIENT_ID_NAMES.map((name) => [name, randomUUID()])) as ClientIds;
}

async function uploadLogo(account: TestAccount): Promise<string> {
  const image = await createPlainImage().png().toBuffer();
  await account.request("PUT", "/me/logo", image, { "content-type": "image/png" });
  return basename((await account.get<Professional>("/me")).logoUrl!);
}

async function failSend(server: TestServer, account: TestAccount, id: string): Promise<void> {
  server.smtp.mode = "refuse";
  await account.post(`/documents/${id}/send`, { channels: ["email"] });
  await vi.waitUntil(async () => (await getDocument(account, id)).sendProblem, { timeout: 30_000 });
  server.smtp.mode = "accept";
}

/** An account with one record of every kind. `marker` appears in their text. */
export async function createPopulatedAccount(
  server: TestServer,
  marker: string,
  ids: ClientIds = generateClientIds(),
): Promise<PopulatedAccount> {
  const account = await createAccount(server);
  await createPatient(account, { id: ids.patient, name: marker });
  await createNote(account, ids.patient, { id: ids.note, text: marker });
  await createCondition(account, ids.patient, { id: ids.condition, name: marker });
  await createAttachment(account, ids.patient, { id: ids.attachment, title: marker });
  const values = [{ code: marker, value: "1", unit: "cm" }];
  await recordValues(account, ids.patient, {}, { id: ids.measurement, values });
  await createTemplate(account, { id: ids.template, name: marker });
  await createProtocol(account, { id: ids.protocol, name: marker });
  await createDraft(account, ids.patient, {
    id: ids.draft,
    ...buildPrescriptionBody({ drugName: marker }),
  });
  const referral = await issueDocument(account, ids.patient, {
    id: ids.referral,
    type: "other",
    kind: "referral",
    fields: { specialty: `${marker}ology`, question: marker },
  });
  const reply = await createReply(account, referral, {
    fields: { name: marker },
    files: [createFile("report.pdf", MINIMAL_PDF)],
  });
  const { files: replyFiles } = await account.get<Reply>(`/replies/${reply}`);

  const planRows = [{ procedure: marker, teeth: "36" }, { procedure: "Scaling" }];
  const plan = await issuePlan(account, ids.patient, planRows, { id: ids.treatmentPlan });
  await tickRow(account, plan, 0, { id: ids.planTick });
  await markTeeth(account, ids.patient, { id: ids.toothMark, teeth: ["48"] });

  const prescription = await issueDocument(account, ids.patient, {
    id: ids.document,
    ...buildPrescriptionBody(
      { drugName: marker },
      { drugName: "Losartan" },
      { drugName: `${marker}ine`, continuousUse: true, durationDays: 7 },
    ),
  });
  await uploadPdf(account, ids.document);
  await account.post(`/documents/${ids.document}/send`, { channels: ["email"] });
  // Hooks call this function, and `expect.poll` works only inside a test.
  await vi.waitUntil(async () => (await getDocument(account, ids.document)).status === "sent", {
    timeout: 30_000,
  });

  await issueDocument(account, ids.patient, { id: ids.failedDocument, ...LETTER_BODY });
  await failSend(server, account, ids.failedDocument);

  const { documents } = await account.post<SharedLink>("/documents/link", {
    documentIds: [ids.referral],
  });
  const sharedDelivery = documents[0]!.deliveries[0]!.id;

  const [currentItem, stoppedItem, dueItem] = prescription.prescriptionItems;
  const medicinesUrl = `/patients/${ids.patient}/medications`;
  await account.post(`${medicinesUrl}/outside`, { id: ids.outsideMedicine, drugName: "Metformin" });
  await account.post(`${medicinesUrl}/actions`, {
    id: ids.medicineAction,
    type: "stop",
    reason: "adverse-reaction",
    courseId: stoppedItem!.id,
  });

  await createPatient(account, { id: ids.otherPatient, name: `${marker} Lima` });
  const duplicate = await createPatient(account, { name: `${marker} de Lima` });
  await mergePatients(account, ids.otherPatient, duplicate.id);

  await importRows(account, [{ name: `${marker} Imported` }], { id: ids.patientImport });

  const image = await uploadLogo(account);
  const { challengeId } = await account.post<{ challengeId: string }>("/me/pin-recovery", {
    password: account.password,
  });
  const session = await getSessionId(account);
  return {
    account,
    ids: {
      ...ids,
      course: currentItem!.id,
      renewal: dueItem!.id,
      merge: await getLatestMergeId(account, ids.otherPatient),
      image,
      challenge: challengeId,
      session,
      sharedDelivery,
      reply,
      replyFile: replyFiles[0]!.id,
    },
  };
}
