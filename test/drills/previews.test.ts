import { expect, test } from "vitest";
import { buildPrescriptionBody, createDraft, createPatient } from "../support/records";
import { setUpCluster, signUp } from "./support/cluster";
import { expectNoImpact, runInParallel } from "./support/impact";

const INTERACTING_DRUG_NAMES = ["Warfarin", "Ibuprofen", "Fluconazole", "Amiodarone", "Citalopram"];

const cluster = setUpCluster(1);

async function setUpBatch(draftCount: number, itemCount: number) {
  const account = await signUp(cluster);
  const patient = await createPatient(account);
  const items = Array.from({ length: itemCount }, (_value, index) => ({
    drugName: INTERACTING_DRUG_NAMES[index % INTERACTING_DRUG_NAMES.length],
  }));
  const drafts = await runInParallel(draftCount, () =>
    createDraft(account, patient.id, buildPrescriptionBody(...items)),
  );
  return { account, ids: drafts.map(({ id }) => id) };
}

test("a preview signed with 20 drafts of 100 interacting items is refused", async () => {
  const { account, ids } = await setUpBatch(20, 100);

  const response = await expectNoImpact(cluster, () =>
    account.request("GET", `/documents/${ids[0]}/preview?signedWith=${ids}`),
  );

  expect(response).toMatchObject({
    status: 422,
    body: { message: expect.stringContaining("At most 60") },
  });
});

test.each([
  { itemCount: 1, expectedStatus: 200 },
  { itemCount: 3, expectedStatus: 200 },
  { itemCount: 20, expectedStatus: 422 },
])(
  "20 parallel previews of 20 drafts of $itemCount items get $expectedStatus",
  async ({ itemCount, expectedStatus }) => {
    const { account, ids } = await setUpBatch(20, itemCount);

    const responses = await expectNoImpact(cluster, () =>
      Promise.all(
        ids.map((id) => account.request("GET", `/documents/${id}/preview?signedWith=${ids}`)),
      ),
    );

    // A slow machine refuses the last ones, after they have waited for 10 seconds.
    const statuses = responses.map(({ status }) => status).filter((status) => status !== 429);
    expect(new Set(statuses)).toEqual(new Set([expectedStatus]));
  },
);

test("the largest accepted batch of interacting items is previewed in one request", async () => {
  const { account, ids } = await setUpBatch(20, 3);

  const { previews } = await expectNoImpact(cluster, () =>
    account.get(`/documents/preview?ids=${ids}`),
  );

  expect(previews).toHaveLength(20);
});
