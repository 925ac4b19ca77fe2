import type { Channel } from "@rubrica/clinical/deliveries";
import { onTestFinished } from "vitest";
import { findFreePort } from "../../support/freePort";
import { createPatient, issueDocument } from "../../support/records";
import { startReleaseServer } from "../../support/releaseServer";
import { signUp, type Cluster } from "./cluster";
import { startDatabaseProxy, type DatabaseProxy } from "./databaseProxy";

/** Replaces a cluster's only server with one that reaches the database through a proxy. */
export async function restartBehindProxy(cluster: Cluster): Promise<DatabaseProxy> {
  const proxy = await startDatabaseProxy(cluster.environment.DATABASE_URL);
  await cluster.servers[0].stop();
  const environment = { ...cluster.environment, DATABASE_URL: proxy.databaseUrl };
  const server = await startReleaseServer(environment, await findFreePort());
  cluster.servers[0] = server;
  onTestFinished(() => server.stop("SIGKILL").then(proxy.stop));
  return proxy;
}

/** A new account with `documentCount` issued letters for one patient. */
export async function setUpLetters(cluster: Cluster, documentCount = 1) {
  const account = await signUp(cluster);
  const email = `patient-of-${account.email}`;
  const patient = await createPatient(account, { email, phone: "(11) 98765-4321" });
  const urls: string[] = [];
  while (urls.length < documentCount)
    urls.push(`/documents/${(await issueDocument(account, patient.id)).id}`);

  return {
    account,
    patient,
    sendAll: (channel: Channel) =>
      Promise.all(urls.map((url) => account.post(`${url}/send`, { channels: [channel] }))),
    async listDeliveries() {
      const documents = await Promise.all(urls.map((url) => account.get(url)));
      return documents.flatMap((document) => document.deliveries);
    },
    countEmails: () => cluster.smtp.messages.filter(({ to }) => to === email).length,
  };
}

export function releaseHeldReplies({ smtp }: Cluster): void {
  smtp.mode = "accept";
  for (const sendReply of smtp.heldReplies.splice(0)) sendReply();
}
