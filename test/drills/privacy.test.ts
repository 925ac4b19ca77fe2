import { randomUUID } from "node:crypto";
import { beforeAll, expect, test, vi } from "vitest";
import { buildPrescriptionBody, createPatient, issueDocument } from "../support/records";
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
