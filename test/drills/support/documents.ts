import { createPatient, issueDocument } from "../../support/records";
import { signUp, type Cluster } from "./cluster";

/** A new account with one issued letter. */
export async function setUpDocument(cluster: Cluster) {
  const account = await signUp(cluster);
  const { id } = await issueDocument(account, (await createPatient(account)).id);
  return { account, id, pdfUrl: `${cluster.servers[0].url}/documents/${id}/pdf` };
}
