import { randomUUID } from "node:crypto";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { createEmptyBody } from "@rubrica/clinical/documents";
import { createTestStore } from "../../../../../test/native/testStore";
import { createMemorySecretStore, UNREACHABLE } from "../../../../../test/support/appFakes";
import { buildProfessional } from "../../../../../test/support/people";
import type { HttpResult } from "../../api/httpClient";
import {
  endExpiredSession,
  endSession,
  restoreSession,
  startSession,
} from "../../features/auth/sessionThunks";
import { requestDeletion } from "../../features/settings/requestDeletion";
import { startDraft, updateDraft } from "../../features/sync/draftThunks";
import type { AppStore } from "../createStore";
import { openEncryptedStorage } from "./encryptedStorage";
import { MAX_CACHE_BYTES, openResponseCache } from "./responseCache";

const EDITOR_KEY = "editor";

async function openStoreWithDraft(...responses: HttpResult[]) {
  const professional = buildProfessional();
  const { store, services } = await createTestStore({
    professional,
    httpClient: async () => responses.shift() ?? UNREACHABLE,
  });
  store.dispatch(
    startDraft(EDITOR_KEY, {
      body: createEmptyBody("other"),
      patientId: randomUUID(),
      patientName: "Ana Teste",
      templateId: null,
      protocolId: null,
      replacesId: null,
    }),
  );
  return { store, services, professional };
}

async function typeText(store: AppStore, bodyText: string) {
  store.dispatch(updateDraft(EDITOR_KEY, ({ body }) => ({ body: { ...body, bodyText } })));
  await store.dispatch((_dispatch, _getState, { persistence }) => persistence.flushWrites());
}

function listDraftTexts(store: AppStore) {
  return Object.values(store.getState().outbox.items).map((item) => item.content.body.bodyText);
}

beforeEach(() => AsyncStorage.clear());

test("an unsynced draft survives a restart", async () => {
  const { store, services } = await openStoreWithDraft();
  await typeText(store, "Não enxágue 🙂");

  const restarted = await createTestStore({ services, professional: null });
  await restarted.store.dispatch(restoreSession());

  expect(listDraftTexts(restarted.store)).toEqual(["Não enxágue 🙂"]);
});

test("a keystroke writes only its own draft", async () => {
  const { store } = await openStoreWithDraft();
  jest.mocked(AsyncStorage.setItem).mockClear();

  await typeText(store, "a");

  expect(jest.mocked(AsyncStorage.setItem).mock.calls).toEqual([
    [expect.stringContaining("/outbox/"), expect.any(String)],
  ]);
});

test("a failed write is reported", async () => {
  const { store } = await openStoreWithDraft();
  const storageError = new Error("SQLITE_FULL");
  jest
    .mocked(AsyncStorage.setItem)
    .mockRejectedValueOnce(storageError)
    .mockRejectedValueOnce(storageError);

  await typeText(store, "a");

  expect(store.getState().outbox.hasStorageFailure).toBe(true);
});

test("signing out keeps nothing but unsynced work", async () => {
  const { store } = await openStoreWithDraft();
  await typeText(store, "Unsynced");

  await store.dispatch(endSession());

  expect(await AsyncStorage.getAllKeys()).toEqual([expect.stringContaining("/outbox/")]);
});

test("unsynced work returns with its own account only", async () => {
  const { store, professional } = await openStoreWithDraft();
  await typeText(store, "Unsynced");
  await store.dispatch(endSession());

  await store.dispatch(startSession({ token: "other", professional: buildProfessional() }));
  expect(listDraftTexts(store)).toEqual([]);

  await store.dispatch(endSession());
  await store.dispatch(startSession({ token: "own", professional }));
  expect(listDraftTexts(store)).toEqual(["Unsynced"]);
});

describe("a deletion request", () => {
  const SIGNED_OUT: HttpResult = {
    error: { status: 401, code: "signed_out", message: "You are signed out." },
  };
  const LOCKED: HttpResult = {
    error: { status: 423, code: "account_locked", message: "This account is locked." },
  };

  async function submitDeletion(store: AppStore) {
    await typeText(store, "Unsynced");
    await Promise.allSettled([store.dispatch(requestDeletion({ password: "a password" }))]);
  }

  test("wipes unsynced work too", async () => {
    const { store } = await openStoreWithDraft({ data: "" });

    await submitDeletion(store);

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  test("wipes it when the response is lost and the retry finds the account locked", async () => {
    const { store } = await openStoreWithDraft(UNREACHABLE, SIGNED_OUT, LOCKED);
    await submitDeletion(store);

    await submitDeletion(store);

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  test("keeps it when the token was revoked before the first attempt", async () => {
    const { store } = await openStoreWithDraft(SIGNED_OUT);
    await submitDeletion(store);

    await store.dispatch(endExpiredSession());

    expect(await AsyncStorage.getAllKeys()).toEqual([expect.stringContaining("/outbox/")]);
  });

  test("keeps it when the request fails and the session then ends", async () => {
    const { store } = await openStoreWithDraft(UNREACHABLE);
    await submitDeletion(store);

    await store.dispatch(endExpiredSession());

    expect(await AsyncStorage.getAllKeys()).toEqual([expect.stringContaining("/outbox/")]);
  });
});

test("the response cache evicts its oldest responses to stay within its bound", async () => {
  const cache = await openResponseCache(
    await openEncryptedStorage(createMemorySecretStore(), randomUUID()),
  );
  const response = "x".repeat(300_000);

  for (let index = 0; index < 10; index += 1) cache.writeResponse(`key ${index}`, response);

  expect(await cache.readResponse("key 0")).toBeUndefined();
  expect((await cache.readResponse("key 9"))?.data).toBe(response);
  const records = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(records.map(([, value]) => value).join("").length).toBeLessThan(MAX_CACHE_BYTES);
});
