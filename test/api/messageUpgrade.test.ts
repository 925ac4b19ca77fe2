import type { ClinicalDocument } from "@rubrica/clinical/documents";
import { expect, test } from "vitest";
import { deriveLinkToken } from "../../apps/server/src/delivery/links";
import { getLatestLinkPath, submitLinkForm, waitForDeliveries } from "../support/deliveries";
import {
  FIRST_RELEASE_APP_SECRET,
  openStoredAccount,
  setUpUpgradedServer,
} from "../support/firstRelease";

const EMAIL = "helena.prado@example.test";
const DOCUMENT_IDS = {
  failed: "621fee9f-6ffa-8ab3-8f4a-413b48e174b8",
  locked: "cc772efc-a165-883e-8201-70bbdfafb50b",
  lockedAfterView: "25e5bc8e-586a-8e95-850c-fa9d6c38fa79",
  failedThenDelivered: "7c7ec960-683a-8288-82e6-364a0860f7ae",
  queued: "005bf276-31e5-849b-89d8-3433465d9be1",
  delivered: "92f86af1-581a-84d0-8ac7-7cadc5ca69fe",
};
const DELIVERED_ID = "830454b6-e737-468b-b2b0-6bd2ac2dbe5f";

const server = setUpUpgradedServer(
  "sampleClinic",
  `SET search_path = public;
  UPDATE deliveries SET created_at = now()
    WHERE document_id IN ('${DOCUMENT_IDS.queued}', '${DOCUMENT_IDS.delivered}');
  UPDATE deliveries SET status = 'queued', claimed_at = NULL WHERE document_id = '${DOCUMENT_IDS.queued}';
  UPDATE deliveries SET link_status = 'locked'
    WHERE document_id IN ('${DOCUMENT_IDS.locked}', '${DOCUMENT_IDS.lockedAfterView}');
  INSERT INTO deliveries (professional_id, id, document_id, send_index, channel, destination, status,
    link_hash, created_at, last_event_at)
  SELECT professional_id, gen_random_uuid(), document_id, 1, channel, destination, 'delivered',
    sha256(link_hash), created_at, last_event_at
  FROM deliveries WHERE document_id = '${DOCUMENT_IDS.failedThenDelivered}';
  UPDATE deliveries SET status = 'failed', opened_at = NULL WHERE send_index = 0
    AND document_id IN ('${DOCUMENT_IDS.failed}', '${DOCUMENT_IDS.failedThenDelivered}')`,
);

async function expectLinkToOpen(linkPath: string, documentId: string) {
  const account = await openStoredAccount(server, EMAIL);
  const document = await account.get<ClinicalDocument>(`/documents/${documentId}`);
  const { birthDate } = await account.get<{ birthDate: string }>(`/patients/${document.patientId}`);
  const { body } = await submitLinkForm(server, linkPath, { answer: birthDate.slice(0, 4) });
  expect(body).toContain(document.verificationCode);
}

test("a link that was sent before the upgrade opens", async () => {
  const token = deriveLinkToken(DELIVERED_ID, FIRST_RELEASE_APP_SECRET);
  await expectLinkToOpen(`/d/${token}`, DOCUMENT_IDS.delivered);
});

test("a message that was queued before the upgrade has a link that opens", async () => {
  await waitForDeliveries(await openStoredAccount(server, EMAIL), DOCUMENT_IDS.queued);
  await expectLinkToOpen(getLatestLinkPath(server), DOCUMENT_IDS.queued);
});

test.each([
  ["failed", "failed"],
  ["locked", "locked"],
  ["lockedAfterView", undefined],
  ["failedThenDelivered", undefined],
  ["delivered", undefined],
] as const)("a stored send that is %s has the problem %s", async (name, expectedProblem) => {
  const account = await openStoredAccount(server, EMAIL);
  const document = await account.get<ClinicalDocument>(`/documents/${DOCUMENT_IDS[name]}`);
  expect(document.sendProblem).toBe(expectedProblem);
});
