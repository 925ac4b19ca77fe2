import { expect, onTestFinished, test } from "vitest";
import { createApiClient } from "../support/apiClient";
import { createDraft, createPatient } from "../support/records";
import { createTemplate } from "../support/templateRecords";
import { setUpCluster, signInAgain, signUp } from "./support/cluster";
import { holdPatientLock, waitForBlockedQueries } from "./support/databaseFaults";
import { runInParallel } from "./support/impact";

const cluster = setUpCluster(1);
const guest = createApiClient(cluster.transport);

test("40 clients behind a loopback proxy do not share the limit of 30 checks", async () => {
  const responses = await runInParallel(40, (index) =>
    guest.request("GET", "/verify/ABCD2345", undefined, {
      "x-forwarded-for": `198.51.100.${index}`,
    }),
  );

  expect(responses.map(({ status }) => status)).toEqual(Array(40).fill(404));
});

test("password recovery works after 20 codes that could not be mailed", async () => {
  const { email } = await signUp(cluster);
  const requestCode = () => guest.request("POST", "/auth/password-recovery", { email });
  cluster.smtp.mode = "defer";
  await runInParallel(20, requestCode);
  cluster.smtp.mode = "accept";

  expect((await requestCode()).status).toBe(200);
});

test("PubChem gets no call after a 503 without Retry-After", async () => {
  const account = await signUp(cluster);

  for (const name of ["Warfarin", "Ibuprofen", "Metformin"])
    await account.get(`/decision-support/facts?name=${name}`);

  expect(cluster.pubChem.requests).toHaveLength(1);
});

test("changing a template's title keeps its text", async () => {
  const account = await signUp(cluster);
  const { id, body } = await createTemplate(account);

  const template = await account.patch(`/templates/${id}`, { body: { title: "Review" } });

  expect(template.body).toEqual({ ...body, title: "Review" });
});

test("three sign-ins of one account share its four database connections", async () => {
  const [account, otherAccount] = await runInParallel(2, () => signUp(cluster));
  const sessions = [
    account,
    await signInAgain(cluster, account),
    await signInAgain(cluster, account),
  ];
  const patient = await createPatient(account);
  const releaseLock = await holdPatientLock(cluster, patient.id);
  const drafts = runInParallel(12, (index) => createDraft(sessions[index % 3], patient.id));
  onTestFinished(async () => {
    releaseLock();
    await drafts;
  });

  await waitForBlockedQueries(cluster, 4);

  expect((await otherAccount.request("GET", "/me")).status).toBe(200);
});
