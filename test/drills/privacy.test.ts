import { randomUUID } from "node:crypto";
import { basename, dirname } from "node:path/posix";
import { beforeAll, expect, test, vi } from "vitest";
import type { TestAccount } from "../support/apiClient";
import { MINIMAL_PDF } from "../support/deliveries";
import { buildPrescriptionBody, createPatient, issueDocument } from "../support/records";
import { createFile, getReplyPath, submitReply } from "../support/replies";
import {
  readEmailedCode,
  readLinkPath,
  setUpCluster,
  signUp,
  submitAnswer,
} from "./support/cluster";

const CLINICAL_MARKERS = {
  name: "Zuleica",
  drug: "markerdrugol",
  title: "Markertitle",
  text: "markerdiagnosis",
};

const cluster = setUpCluster();
let secretMarkers: string[];
let ungatedPages: string[];

/** Uses a referral's printed address, its reply form and a shared link. Returns their secrets. */
async function visitPublicPages(account: TestAccount, patientId: string, otherDocumentId: string) {
  const { name, drug, text } = CLINICAL_MARKERS;
  const referral = await issueDocument(account, patientId, {
    type: "other",
    kind: "referral",
    fields: { specialty: drug, question: text },
  });
  const replyPath = getReplyPath(referral);
  const printedPath = dirname(replyPath);
  const documentIds = [referral.id, otherDocumentId];
  const { url } = await account.post<{ url: string }>("/documents/link", { documentIds });
  const sharedPath = new URL(url).pathname;
  const files = [createFile(`${name}.pdf`, MINIMAL_PDF)];

  await submitAnswer(cluster, printedPath, "1990");
  await submitAnswer(cluster, sharedPath, "1990");
  await submitReply(account, referral, { fields: { name, text }, files });
  await submitReply(account, referral, { fields: { name, text, registration: "" }, files });
  await cluster.pool.query("ALTER TABLE replies ADD CHECK (false) NOT VALID");
  expect((await submitReply(account, referral, { fields: { name, text } })).status).toBe(500);

  const paths = [printedPath, replyPath, sharedPath];
  ungatedPages = await Promise.all(paths.map((path) => account.get<string>(path)));
  return [basename(printedPath), basename(sharedPath)];
}

beforeAll(async () => {
  const { name, drug, title, text } = CLINICAL_MARKERS;
  const account = await signUp(cluster);
  const patient = await createPatient(account, {
    name,
    phone: "(11) 98765-4321",
    allergies: [drug],
  });
  await issueDocument(account, patient.id, buildPrescriptionBody({ drugName: drug }));
  const letter = await issueDocument(account, patient.id, { type: "other", title, bodyText: text });
  await account.post(`/documents/${letter.id}/send`, { channels: ["email", "sms"] });
  const linkPath = await readLinkPath(cluster, patient.email);
  await vi.waitUntil(() => cluster.smsGateway.requests.length > 0, { timeout: 15_000 });

  await submitAnswer(cluster, linkPath, "1990");
  for (const url of [
    linkPath,
    `${linkPath}/unknown`,
    `${linkPath}%`,
    `/verify/${letter.verificationCode}`,
    `/patients?q=${name}`,
    `/patients/${patient.id}/history?q=${drug}`,
  ]) {
    await account.request("GET", url);
  }

  const pageSecrets = await visitPublicPages(account, patient.id, letter.id);

  // PostgreSQL quotes the whole row when it reports this violation.
  await cluster.pool.query("ALTER TABLE patients ADD CHECK (false) NOT VALID");
  const failure = await account.request("POST", "/patients", { ...patient, id: randomUUID() });
  expect(failure.status).toBe(500);

  const emailedCode = await readEmailedCode(cluster, account.email);
  secretMarkers = [
    account.token,
    account.password,
    account.email,
    patient.email,
    linkPath,
    ...pageSecrets,
    letter.verificationCode,
    `"${emailedCode}"`,
    `"${account.pin}"`,
  ];
  await Promise.all(cluster.servers.map((server) => server.stop()));
});

function findMarkers(text: string, markers: string[]) {
  return markers.filter((marker) => text.toLowerCase().includes(marker.toLowerCase()));
}

test("no name, drug, code or token reaches a log", () => {
  const logText = cluster.servers.flatMap(({ logLines }) => logLines).join("\n");

  expect(logText).toContain("/d/:token");
  expect(findMarkers(logText, [...Object.values(CLINICAL_MARKERS), ...secretMarkers])).toEqual([]);
});

test("no clinical text reaches a message", () => {
  const messageText = JSON.stringify([cluster.smtp.messages, cluster.smsGateway.requests]);

  expect(findMarkers(messageText, Object.values(CLINICAL_MARKERS))).toEqual([]);
});

test("no public page shows clinical text before its question is answered", () => {
  expect(findMarkers(ungatedPages.join("\n"), Object.values(CLINICAL_MARKERS))).toEqual([]);
});
