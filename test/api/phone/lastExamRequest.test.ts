import { setUpPhone } from "../../support/simulatedPhone";
import { expect, test } from "vitest";
import { suggestionsApi } from "../../../apps/mobile/src/features/suggestions/api";
import { issueDocument } from "../../support/records";
import { setUpAccount, setUpPatient } from "../../support/setUpRecords";
import { setUpTestServer } from "../../support/testServer";

const server = setUpTestServer();
const account = setUpAccount(server);
const patient = setUpPatient(account);
const phone = setUpPhone(server, account);

async function loadLastRequestId(): Promise<string | undefined> {
  const { data } = await phone.dispatch(
    suggestionsApi.endpoints.getLastExamRequest.initiate(patient.id),
  );
  return data?.request?.documentId;
}

test("a request that was cancelled since it was loaded is not offered offline", async () => {
  const examItems = [{ examName: "TSH", indication: "Follow-up" }];
  const { id } = await issueDocument(account, patient.id, { type: "exam", examItems });
  expect(await loadLastRequestId()).toBe(id);
  await account.post(`/documents/${id}/cancel`, { reason: "Wrong patient" });

  await phone.disconnect();
  await phone.restart();

  expect(await loadLastRequestId()).toBeUndefined();
});
