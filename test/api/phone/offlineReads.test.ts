import { setUpPhone } from "../../support/simulatedPhone";
import { beforeEach, describe, expect, test } from "vitest";
import { forgetPatient } from "../../../apps/mobile/src/features/patients/forgetPatient";
import { closeDraft, discardDraft } from "../../../apps/mobile/src/features/sync/draftThunks";
import {
  callEndpoint,
  EDITOR_KEY,
  loadTimeline,
  openEditor,
  signTogether,
  writeLetter,
  writeNote,
} from "../../support/phoneActions";
import { createDraft, createPatient } from "../../support/records";
import { setUpAccount, setUpPatient } from "../../support/setUpRecords";
import { setUpTestServer } from "../../support/testServer";

const server = setUpTestServer();
const account = setUpAccount(server);
const patient = setUpPatient(account);
const phone = setUpPhone(server, account);

beforeEach(async () => {
  await loadTimeline(phone, patient.id);
});

async function restartOffline() {
  await phone.disconnect();
  await phone.restart();
}

describe("after the signal drops", () => {
  test("a draft and a note that were saved online stay listed", async () => {
    await writeNote(phone, patient, "Home visit");
    writeLetter(phone, patient, "Dear colleague");
    await phone.reconnect();

    await restartOffline();

    expect(await loadTimeline(phone, patient.id)).toMatchObject([
      { summary: "Dear colleague", status: "draft" },
      { summary: "Home visit" },
    ]);
  });

  test("documents signed together stay listed and readable", async () => {
    const drafts = [await createDraft(account, patient.id), await createDraft(account, patient.id)];
    await loadTimeline(phone, patient.id);
    const [document] = await signTogether(phone, account, drafts);

    await restartOffline();

    expect(await loadTimeline(phone, patient.id)).toMatchObject([
      { status: "issued" },
      { status: "issued" },
    ]);
    expect((await callEndpoint(phone, "getDocument", document!.id)).data).toEqual(document);
  });

  test("a draft that was discarded online stays unlisted", async () => {
    const draft = await createDraft(account, patient.id);
    await loadTimeline(phone, patient.id);
    await openEditor(phone, draft.id);
    phone.dispatch(discardDraft(EDITOR_KEY));
    phone.dispatch(closeDraft(EDITOR_KEY));
    await phone.reconnect();

    await restartOffline();

    expect(await loadTimeline(phone, patient.id)).toEqual([]);
  });
});

test("a draft of this phone leaves the list when another phone deletes it", async () => {
  const draftId = writeLetter(phone, patient, "Dear colleague");
  await phone.reconnect();

  await account.delete(`/documents/${draftId}`);

  expect(await loadTimeline(phone, patient.id)).toEqual([]);
});

test("a note outdates only its own patient's history", async () => {
  const otherPatient = await createPatient(account, { name: "Bruno Costa" });
  for (const { id } of [patient, otherPatient])
    await callEndpoint(phone, "listHistory", { patientId: id }, { subscribe: true });
  const requestedUrls: string[] = [];
  phone.setInterceptor(({ url }, send) => {
    requestedUrls.push(url);
    return send();
  });

  await writeNote(phone, patient, "Home visit");

  await expect
    .poll(() => requestedUrls)
    .toEqual([`/patients/${patient.id}/notes`, `/patients/${patient.id}/history`]);
});

test("a forgotten patient's history and writes leave the phone", async () => {
  await writeNote(phone, patient, "Home visit");

  await phone.dispatch(forgetPatient(patient.id));
  await restartOffline();

  expect(
    (await callEndpoint(phone, "listHistory", { patientId: patient.id })).data,
  ).toBeUndefined();
  expect(phone.getState().recentWrites).toEqual([]);
});

describe("a route that answers 500", () => {
  const error = { status: 500, code: "internal", message: "Something went wrong." };

  test("serves its cached rows with the error, and the app stays online", async () => {
    phone.setInterceptor(async ({ url }, send) => (url.endsWith("/history") ? { error } : send()));

    const { data, requestId } = await callEndpoint(phone, "listHistory", { patientId: patient.id });

    expect(data.pages[0].overview.patient).toEqual(patient);
    expect(phone.getState().connectivity).toEqual({
      isOffline: false,
      fallbacks: [{ requestId, error }],
    });
  });

  test("means offline when the health check fails too", async () => {
    phone.setInterceptor(async () => ({ error }));

    await loadTimeline(phone, patient.id);

    expect(phone.getState().connectivity).toEqual({ isOffline: true, fallbacks: [] });
  });
});

test("a cached response that its schema refuses is a cache miss", async () => {
  phone.setInterceptor(async () => ({ data: { items: [{ id: "of another shape" }] } }));
  await callEndpoint(phone, "listDocuments", {});

  await restartOffline();

  expect((await callEndpoint(phone, "listDocuments", {})).error).toMatchObject({
    code: "unreachable",
  });
});
