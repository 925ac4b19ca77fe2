import { loseNextResponse, setUpPhone } from "../../support/simulatedPhone";
import { randomUUID } from "node:crypto";
import { EMPTY_CONDITION_INPUT } from "@rubrica/clinical/conditions";
import type { HistoryPage } from "@rubrica/clinical/history";
import { beforeEach, describe, expect, test } from "vitest";
import { selectUnfinishedNote } from "../../../apps/mobile/src/features/history/unfinishedNote";
import {
  openVisit,
  saveVisitRecords,
  toVisitItem,
  updateVisit,
} from "../../../apps/mobile/src/features/history/visitThunks";
import { createItem } from "../../../apps/mobile/src/store/outboxItems";
import { closeEditor, putItem } from "../../../apps/mobile/src/store/outboxSlice";
import { listWaitingItems, typeNote } from "../../support/phoneActions";
import { setUpAccount, setUpPatient } from "../../support/setUpRecords";
import { setUpTestServer } from "../../support/testServer";

const server = setUpTestServer();
const account = setUpAccount(server);
const patient = setUpPatient(account);
const phone = setUpPhone(server, account);

const values = [{ code: "blood-pressure", value: "13x8" }];
const condition = { ...EMPTY_CONDITION_INPUT, name: "Hypertension", since: "2012" };
const ALL_TYPES = ["note", "measurement", "condition"];

async function saveUnfinishedVisit(): Promise<void> {
  const item = toVisitItem(selectUnfinishedNote(phone.getState(), patient.id)!);
  const { dispatch } = phone;
  dispatch(openVisit(item, "form"));
  await dispatch(saveVisitRecords(item, item.content.visit.date!)).finally(() =>
    dispatch(closeEditor("form")),
  );
}

async function listStoredTypes(): Promise<string[]> {
  const { items } = await account.get<HistoryPage>(`/patients/${patient.id}/history`);
  return items
    .map(({ type }) => type)
    .sort()
    .reverse();
}

test.each([
  ["measurement", { values }],
  ["condition", { condition }],
])("a visit with no text stores only its %s", async (type, parts) => {
  typeNote(phone, patient, "", parts);

  await saveUnfinishedVisit();

  expect(await listStoredTypes()).toEqual([type]);
});

test("a back-dated visit has all its parts on its own day", async () => {
  const date = "2025-03-10";
  typeNote(phone, patient, "Feels well.", { values, condition, date });

  await saveUnfinishedVisit();

  expect(await account.get(`/patients/${patient.id}/history`)).toMatchObject({
    items: [{ date }, { date }, { date }],
  });
});

test("a visit with only blank fields is not kept", () => {
  typeNote(phone, patient, " ", { values: [{ code: "weight", value: "" }] });

  expect(phone.getState().outbox.items).toEqual({});
});

test("a note that an earlier release held is saved under its own id", async () => {
  const note = { category: "call" as const, date: "2025-03-10", text: "Half a sen", teeth: [] };
  const content = { patientId: patient.id, patientName: patient.name, note };
  const heldNote = { ...createItem("note", randomUUID(), content), isHeld: true };
  phone.dispatch(putItem(heldNote));
  await phone.restart();

  await saveUnfinishedVisit();

  expect(await account.get(`/patients/${patient.id}/history`)).toMatchObject({
    items: [{ id: heldNote.id, category: "call", summary: "Half a sen" }],
  });
  expect(phone.getState().outbox.items).toEqual({});
});

describe("a visit with text, values and a condition", () => {
  beforeEach(() => typeNote(phone, patient, "Feels well.", { values, condition }));

  test("reopens as typed after a restart", async () => {
    await phone.restart();

    expect(listWaitingItems(phone)).toMatchObject([
      { text: "Feels well.\nBlood pressure 13x8\nHypertension · 2012" },
    ]);
  });

  test("is saved offline, and syncs later", async () => {
    await phone.disconnect();
    await saveUnfinishedVisit();

    await phone.reconnect();

    expect(await listStoredTypes()).toEqual(ALL_TYPES);
    expect(phone.getState().outbox.items).toEqual({});
  });

  test("is stored once after a lost response", async () => {
    loseNextResponse(phone);
    await saveUnfinishedVisit();

    await phone.reconnect();

    expect(await listStoredTypes()).toEqual(ALL_TYPES);
  });

  test("is stored once when it is saved again after a crash", async () => {
    await new Promise((resolve) => {
      phone.setInterceptor(async ({ url }, send) => {
        const result = await send();
        return url.endsWith("/notes") ? new Promise(() => resolve(result)) : result;
      });
      void saveUnfinishedVisit();
    });
    phone.setInterceptor(null);
    await phone.restart();

    await saveUnfinishedVisit();

    expect(await listStoredTypes()).toEqual(ALL_TYPES);
    expect(phone.getState().outbox.items).toEqual({});
  });

  test("keeps only the part that was edited during a slow save", async () => {
    const { id } = selectUnfinishedNote(phone.getState(), patient.id)!;
    const pendingSave = saveUnfinishedVisit();

    phone.dispatch(updateVisit(id, { text: "Sleeps badly." }));
    await pendingSave;

    expect(listWaitingItems(phone)).toMatchObject([{ text: "Sleeps badly." }]);
  });

  test("keeps only its text when the server refuses the note", async () => {
    const error = { status: 422, code: "invalid", message: "Refused." };
    phone.setInterceptor(async ({ url }, send) => (url.endsWith("/notes") ? { error } : send()));

    await expect(saveUnfinishedVisit()).rejects.toMatchObject(error);

    expect(listWaitingItems(phone)).toMatchObject([{ text: "Feels well." }]);
  });
});
