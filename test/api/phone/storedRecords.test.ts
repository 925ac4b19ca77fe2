import {
  setUpPhoneClient,
  startPhone,
  type PhoneDisk,
  type SimulatedPhone,
} from "../../support/simulatedPhone";
import { prescriptionItemSchema } from "@rubrica/clinical/documents";
import { beforeEach, describe, expect, onTestFinished, test, vi } from "vitest";
import { startSession } from "../../../apps/mobile/src/features/auth/sessionThunks";
import { recoverText } from "../../../apps/mobile/src/features/sync/recoverText";
import { readCachedResponse } from "../../../apps/mobile/src/store/cachedResponses";
import { removeUnreadableRecord } from "../../../apps/mobile/src/store/outboxSlice";
import {
  openEncryptedStorage,
  type EncryptedStorage,
} from "../../../apps/mobile/src/store/persistence/encryptedStorage";
// Written by the app's store at the commit that the file names, against that commit's server.
import firstReleaseStorage from "../../fixtures/firstRelease/phoneStorage.json";
import { UNREACHABLE } from "../../support/appFakes";
import { appendToDraft, callEndpoint, listWaitingItems } from "../../support/phoneActions";
import { currentProcess } from "../../support/phoneStorage";
import { createPatient } from "../../support/records";
import { listStoredTexts } from "../../support/storedTexts";
import { createAccount } from "../../support/testAccounts";
import { setUpTestServer } from "../../support/testServer";

const { professionalId } = JSON.parse(firstReleaseStorage.secrets["rubrica.session"]);

const server = setUpTestServer();
const httpClient = setUpPhoneClient(server);
let disk: PhoneDisk;

beforeEach(() => {
  disk = {
    items: new Map(Object.entries(firstReleaseStorage.items)),
    secrets: new Map(Object.entries(firstReleaseStorage.secrets)),
  };
});

function startOfflinePhone(): Promise<SimulatedPhone> {
  return startPhone(async () => UNREACHABLE, disk);
}

function accessStorage<Result>(work: (storage: EncryptedStorage) => Promise<Result>) {
  const secretStore = { getSecret: async (name: string) => disk.secrets.get(name) };
  return currentProcess.run({ items: disk.items, isAlive: true }, async () =>
    work(await openEncryptedStorage(secretStore, professionalId)),
  );
}

function listItems(phone: SimulatedPhone, kind: string) {
  return listWaitingItems(phone)
    .map(({ item }) => item)
    .filter((item) => item.kind === kind);
}

function findItem(phone: SimulatedPhone, text: string) {
  return listWaitingItems(phone).find((item) => `${item.title} ${item.text}`.includes(text))!.item;
}

describe("storage that the first release wrote", () => {
  let phone: SimulatedPhone;

  beforeEach(async () => {
    phone = await startOfflinePhone();
  });

  test("restores the session and the preferences", () => {
    expect(phone.getState()).toMatchObject({
      session: { status: "signedIn", professional: { name: "Marta Lima" } },
      preferences: { lastChannels: ["email"], biometrics: "declined" },
    });
  });

  test("opens every item of the outbox", () => {
    expect(listWaitingItems(phone)).toHaveLength(9);
    expect(phone.getState().outbox.unreadableRecords).toEqual([]);
  });

  test("is migrated once, so that a restart changes no item", async () => {
    const items = listWaitingItems(phone);

    await phone.restart();

    expect(listWaitingItems(phone)).toEqual(items);
  });

  test("orders its notes by date", () => {
    const texts = listItems(phone, "note").map(({ content }) => content.note.text);

    expect(texts).toEqual(["First visit", "Second visit", "Não enxágue 🙂"]);
  });

  test("keeps a prescription as typed, with defaults for the newer fields", () => {
    expect(findItem(phone, "Prednisone").content.body.prescriptionItems).toEqual([
      {
        ...prescriptionItemSchema.parse({}),
        drugName: "Prednisone ",
        strength: "20 mg",
        durationDays: 5,
      },
    ]);
  });

  test.each([
    [
      "Sent once, then edited",
      { baseRevision: 1, isDirty: true, unconfirmedContent: { body: { bodyText: "Sent once" } } },
    ],
    [
      "Refused for its title",
      { rejection: { code: "invalid" }, content: { body: { title: "T".repeat(201) } } },
    ],
    ["Discarded letter", { isDiscarded: true, baseRevision: 1 }],
    ["Name: Zélia Dias", { baseRevision: null, content: { needsDuplicateCheck: true } }],
    [
      "Name: Ana Teste",
      {
        baseRevision: 2,
        baseContent: { allergies: ["penicillin", "latex", "sulfa"] },
        content: { allergies: ["penicillin", "sulfa"] },
      },
    ],
  ])("keeps the upload state of the item with %j", (text, expectedState) => {
    expect(findItem(phone, text)).toMatchObject(expectedState);
  });

  test("serves every cached response whole", async () => {
    const index = await accessStorage((storage) => storage.readRecord("cacheIndex"));
    const cache = phone.dispatch((_dispatch, _getState, { persistence }) =>
      persistence.getResponseCache()!,
    );
    const routeEntries = index.filter(([key]) => key.startsWith("/"));

    expect(routeEntries).toHaveLength(14);
    for (const [key, { recordName }] of routeEntries) {
      const [url, params] = key.split(" ");
      const response = await phone.dispatch(() =>
        readCachedResponse(cache, { url, params: JSON.parse(params) }),
      );
      expect(response?.data, key).toMatchObject(
        await accessStorage((storage) => storage.readRecord(recordName)),
      );
    }
  });

  test("keeps the recently opened patients", async () => {
    expect((await callEndpoint(phone, "listRecentPatients")).data).toMatchObject([
      { name: "Ana Teste" },
    ]);
  });
});

describe("the migration of the outbox", () => {
  function listUntimedItems(phone: SimulatedPhone) {
    return listWaitingItems(phone).map(({ item: { writtenAt, ...item } }) => item);
  }

  async function loadExpectedItems() {
    const diskCopy = { items: new Map(disk.items), secrets: new Map(disk.secrets) };
    return listUntimedItems(await startPhone(async () => UNREACHABLE, diskCopy));
  }

  test.each([0, 1, 4, 7, 8])("resumes in order after %i of its writes", async (writeCount) => {
    const expectedItems = await loadExpectedItems();
    const writeItem = vi.spyOn(disk.items, "set").mockImplementation((key, value) => {
      if (writeItem.mock.calls.length > writeCount) throw new Error("Storage is full");
      return Map.prototype.set.call(disk.items, key, value);
    });
    const phone = await startOfflinePhone();
    await expect.poll(() => phone.getState().outbox.hasStorageFailure).toBe(true);
    writeItem.mockRestore();
    vi.setSystemTime(Date.now() + 60_000);
    onTestFinished(() => void vi.useRealTimers());

    await phone.restart();

    expect(listUntimedItems(phone)).toEqual(expectedItems);
  });

  test("waits for a signed-out account, although another one signs in first", async () => {
    const expectedItems = await loadExpectedItems();
    const professional = await accessStorage((storage) => storage.readRecord("profile"));
    // The first release's sign-out left only the outbox and its key.
    disk.secrets.delete("rubrica.session");
    disk.items = new Map([...disk.items].filter(([key]) => key.includes("/outbox/")));
    const phone = await startOfflinePhone();
    await phone.signIn(await createAccount(server));
    await phone.endSession();

    await phone.dispatch(startSession({ token: "new token", professional }));

    expect(listUntimedItems(phone)).toEqual(expectedItems);
  });
});

test("the first release's unsynced work uploads to this release's server", async () => {
  const account = await createAccount(server, { id: professionalId });
  disk.secrets.set("rubrica.session", JSON.stringify({ token: account.token, professionalId }));
  const phone = await startPhone(httpClient, disk);
  await createPatient(account, {
    id: findItem(phone, "Name: Ana Teste").id,
    allergies: ["latex"],
  });

  await phone.reconnect();

  expect(await listStoredTexts(account)).toEqual(
    expect.arrayContaining(
      ["Ana Teste,", "Sent once, then edited", "First visit", "Second visit", "Não enxágue 🙂"].map(
        (text) => expect.objectContaining({ text }),
      ),
    ),
  );
  expect(listWaitingItems(phone)).toMatchObject([
    { text: expect.stringContaining("Refused for its title") },
  ]);
});

describe("an item that cannot be read", () => {
  const DAMAGED_KEY = `rubrica/v1/${professionalId}/outbox/damaged`;
  const UNKNOWN_ITEM = { formatVersion: 3, kind: "condition", content: { name: "Asthma" } };

  beforeEach(async () => {
    disk.items.set(DAMAGED_KEY, "bm90IGEgY2lwaGVydGV4dA==");
    await accessStorage((storage) =>
      storage.writeRecord("outbox/unknown", JSON.stringify(UNKNOWN_ITEM)),
    );
  });

  test("is reported, and the others open", async () => {
    const phone = await startOfflinePhone();

    expect(phone.getState().outbox.unreadableRecords).toEqual([
      { name: "outbox/damaged", value: undefined },
      { name: "outbox/unknown", value: UNKNOWN_ITEM },
    ]);
    expect(listWaitingItems(phone)).toHaveLength(9);
  });

  test("still gives its text", () => {
    expect(recoverText(UNKNOWN_ITEM)).toBe("condition\nAsthma");
  });

  test("is kept through a restart and a sign-out", async () => {
    const phone = await startOfflinePhone();

    await phone.restart();
    await phone.endSession();

    expect(disk.items.has(DAMAGED_KEY)).toBe(true);
    expect(await accessStorage((storage) => storage.readRecord("outbox/unknown"))).toEqual(
      UNKNOWN_ITEM,
    );
  });

  test("is not overwritten by a new edit of the same draft", async () => {
    const phone = await startOfflinePhone();
    const { id } = findItem(phone, "Sent once, then edited");
    await phone.dispatch((_dispatch, _getState, { persistence }) => persistence.flushWrites());
    await accessStorage((storage) => storage.writeRecord(`outbox/${id}`, '"Earlier edit"'));
    await phone.restart();

    await appendToDraft(phone, id, "New edit");
    await phone.restart();

    expect(phone.getState().outbox.unreadableRecords.map(({ value }) => value)).toContain(
      "Earlier edit",
    );
  });

  test("is deleted when the user discards it", async () => {
    const phone = await startOfflinePhone();

    phone.dispatch(removeUnreadableRecord("outbox/damaged"));
    await phone.restart();

    expect(disk.items.has(DAMAGED_KEY)).toBe(false);
  });
});
