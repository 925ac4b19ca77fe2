import { randomUUID } from "node:crypto";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { createEmptyBody } from "@rubrica/clinical/documents";
import { act } from "@testing-library/react-native";
import { AppState } from "react-native";
import { renderInApp } from "../../../../../test/native/renderInApp";
import { endSession } from "../../features/auth/sessionThunks";
import { BackgroundSync } from "../../features/sync/components/BackgroundSync";
import { closeDraft, startDraft, updateDraft } from "../../features/sync/draftThunks";
import { setOffline } from "../connectivitySlice";
import type { AppStore } from "../createStore";
import { flushStorage } from "../flushStorage";
import type { DraftItem } from "../outboxItems";
import { openEncryptedStorage, type EncryptedStorage } from "./encryptedStorage";
import { MAX_WRITE_DELAY_MS, WRITE_DEBOUNCE_MS } from "./recordWriter";

const EDITOR_KEY = "editor";
const KEY_INTERVAL_MS = 100;

let store: AppStore;
let storage: EncryptedStorage;

jest.useFakeTimers();

function advanceTime(durationMs: number): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function typeKeys(keys: string): Promise<void> {
  for (const key of keys) {
    act(() =>
      store.dispatch(
        updateDraft(EDITOR_KEY, ({ body }) => ({
          body: { ...body, bodyText: body.bodyText + key },
        })),
      ),
    );
    await advanceTime(KEY_INTERVAL_MS);
  }
}

async function readStoredText(): Promise<string | undefined> {
  await advanceTime(0);
  const [name] = await storage.listRecordNames("outbox/");
  return name && ((await storage.readRecord(name)) as DraftItem).content.body.bodyText;
}

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.mocked(AppState.addEventListener).mockClear();
  const app = await renderInApp(<BackgroundSync />);
  store = app.store;
  const professionalId = store.getState().session.professional!.id;
  storage = await openEncryptedStorage(app.services.secretStore, professionalId);
  const content = {
    body: createEmptyBody("other"),
    patientId: randomUUID(),
    patientName: "Ana Teste",
    templateId: null,
    protocolId: null,
    replacesId: null,
  };
  await act(async () => {
    // An upload would store the draft by itself.
    store.dispatch(setOffline(true));
    store.dispatch(startDraft(EDITOR_KEY, content));
    await store.dispatch(flushStorage());
  });
  jest.mocked(AsyncStorage.setItem).mockClear();
});

test("a burst of keys is written once", async () => {
  await typeKeys("abc");

  await advanceTime(2 * MAX_WRITE_DELAY_MS);

  expect(AsyncStorage.setItem).toHaveBeenCalledTimes(1);
});

test("a pause stores the last key", async () => {
  await typeKeys("ab");

  await advanceTime(WRITE_DEBOUNCE_MS);

  expect(await readStoredText()).toBe("ab");
});

test("typing without a pause is stored every second", async () => {
  await typeKeys("0123456789");
  expect(await readStoredText()).toBe("0123456789");

  await typeKeys("abcdefghij");
  expect(await readStoredText()).toBe("0123456789abcdefghij");
});

test("closing the editor stores the last key", async () => {
  await typeKeys("ab");

  act(() => store.dispatch(closeDraft(EDITOR_KEY)));

  expect(await readStoredText()).toBe("ab");
});

// The app locks only after it has been in the background.
test.each(["inactive", "background"] as const)(
  "the app state %s stores the last key",
  async (appState) => {
    await typeKeys("ab");

    for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls)
      listener(appState);

    expect(await readStoredText()).toBe("ab");
  },
);

test("signing out stores the last key", async () => {
  await typeKeys("ab");

  await act(() => store.dispatch(endSession()));

  expect(await readStoredText()).toBe("ab");
});

test("a write that fails after the pause is reported", async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error("SQLITE_FULL"));
  await typeKeys("a");

  await advanceTime(WRITE_DEBOUNCE_MS);

  expect(store.getState().outbox.hasStorageFailure).toBe(true);
});
