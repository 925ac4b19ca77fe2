import { loseNextResponse, setUpPhone } from "../../support/simulatedPhone";
import { randomUUID } from "node:crypto";
import type { Page } from "@rubrica/clinical/common";
import {
  EMPTY_CONDITION_INPUT,
  toConditionInput,
  type Condition,
  type ConditionInput,
} from "@rubrica/clinical/conditions";
import { applyConditionAmendments, canQuoteEntry } from "@rubrica/clinical/history";
import { describe, expect, test } from "vitest";
import { applyConditionRows } from "../../../apps/mobile/src/features/conditions/applyConditionRows";
import { removeCondition } from "../../../apps/mobile/src/features/conditions/removeCondition";
import { saveCondition } from "../../../apps/mobile/src/features/conditions/saveCondition";
import { conditionKind } from "../../../apps/mobile/src/features/sync/kinds/condition";
import { moveItem } from "../../../apps/mobile/src/features/sync/patientWork";
import {
  buildCondition,
  createCondition,
  getConditionUrl,
  updateCondition,
} from "../../support/conditionRecords";
import { listWaitingItems, loadTimeline } from "../../support/phoneActions";
import { createPatient } from "../../support/records";
import { createBeforeEach, setUpAccount, setUpPatient } from "../../support/setUpRecords";
import { setUpTestServer } from "../../support/testServer";

const server = setUpTestServer();
const account = setUpAccount(server);
const patient = setUpPatient(account);
const phone = setUpPhone(server, account);

function addOnPhone(fields: Partial<ConditionInput>, id: string = randomUUID()) {
  const input = { ...EMPTY_CONDITION_INPUT, ...fields };
  return phone.dispatch(
    saveCondition({ id, patientId: patient.id, patientName: patient.name, input }),
  );
}

function editOnPhone(base: Condition, changes: Partial<ConditionInput>) {
  const input = { ...toConditionInput(base, "en"), ...changes };
  return phone.dispatch(saveCondition({ ...base, patientName: patient.name, input }, base));
}

async function listStoredConditions(patientId = patient.id) {
  return (await account.get<Page<Condition>>(`/patients/${patientId}/conditions`)).items;
}

test("a condition added offline survives a restart, and is uploaded", async () => {
  await phone.disconnect();
  await addOnPhone({ name: "HIV", since: "2012" });
  await phone.restart();

  await phone.reconnect();

  expect(await listStoredConditions()).toMatchObject([
    { name: "HIV", since: "2012", isPrivate: true },
  ]);
});

test("a correction after a lost response changes the one stored condition", async () => {
  const id = randomUUID();
  loseNextResponse(phone);
  await addOnPhone({ name: "Asthma" }, id);
  await addOnPhone({ name: "Asthma", isPrivate: true }, id);

  await phone.reconnect();

  expect(await listStoredConditions()).toMatchObject([{ id, isPrivate: true }]);
});

test("saving a form again applies what was corrected since its first save", async () => {
  const id = randomUUID();
  await addOnPhone({ name: "Asthma" }, id);

  await addOnPhone({ name: "COPD" }, id);

  expect(await listStoredConditions()).toMatchObject([{ id, name: "COPD" }]);
});

test("a condition that never left the phone is removed offline", async () => {
  const condition = buildCondition({ patientId: patient.id, name: "Asthma" });
  await phone.disconnect();
  await addOnPhone({ name: "Asthma" }, condition.id);

  await phone.dispatch(removeCondition(condition, patient.name));

  expect(listWaitingItems(phone)).toEqual([]);
});

test("a condition removed after a lost response does not stay on the server", async () => {
  const condition = buildCondition({ patientId: patient.id, name: "Asthma" });
  loseNextResponse(phone);
  await addOnPhone({ name: "Asthma" }, condition.id);
  await phone.dispatch(removeCondition(condition, patient.name));

  await phone.reconnect();

  expect([await listStoredConditions(), listWaitingItems(phone)]).toEqual([[], []]);
});

test("the timeline shows a condition once while its response is lost", async () => {
  loseNextResponse(phone);
  await addOnPhone({ name: "Asthma" });

  const mergedEntries = await loadTimeline(phone, patient.id);

  expect([mergedEntries.length, applyConditionAmendments(mergedEntries).length]).toEqual([2, 1]);
});

test("an unsynced condition can be moved to another patient", async () => {
  const otherPatient = await createPatient(account);
  await phone.disconnect();
  await addOnPhone({ name: "Asthma" });

  phone.dispatch(moveItem(listWaitingItems(phone)[0]!.item, otherPatient));
  await phone.reconnect();

  expect([await listStoredConditions(), await listStoredConditions(otherPatient.id)]).toMatchObject(
    [[], [{ name: "Asthma" }]],
  );
});

describe("a stored condition", () => {
  const condition = createBeforeEach(() => createCondition(account, patient.id));

  async function editOnBothPhones(ownChanges: Partial<ConditionInput>, otherChanges: object) {
    await phone.disconnect();
    await editOnPhone(condition, ownChanges);
    await updateCondition(account, condition, otherChanges);
    await phone.reconnect();
  }

  test("keeps the privacy that another phone set while this one resolved it", async () => {
    await editOnBothPhones({ status: "resolved" }, { isPrivate: true });

    expect(await listStoredConditions()).toMatchObject([{ status: "resolved", isPrivate: true }]);
  });

  test("keeps the privacy that this phone set while another renamed it", async () => {
    await editOnBothPhones({ isPrivate: true }, { name: "Asthma" });

    expect(await listStoredConditions()).toMatchObject([{ name: "Asthma", isPrivate: true }]);
  });

  test("is private on this phone too while an edit of an older revision waits", async () => {
    await phone.disconnect();
    await editOnPhone(condition, { since: "2012" });
    const latest = await updateCondition(account, condition, { isPrivate: true });

    const rows = listWaitingItems(phone).flatMap(({ item }) =>
      item.kind === "condition" ? conditionKind.buildRow!(item, "2027-01-31", "en") : [],
    );

    expect(applyConditionRows([latest], rows)).toMatchObject([{ since: "2012", isPrivate: true }]);
  });

  test("has a merged edit after the other phone's on the timeline", async () => {
    await editOnBothPhones({ status: "resolved" }, { name: "Asthma" });

    expect((await loadTimeline(phone, patient.id))[0]).toMatchObject({
      condition: { name: "Asthma", status: "resolved" },
    });
  });

  test("is removed offline, also after an edit and a restart", async () => {
    await phone.disconnect();
    await editOnPhone(condition, { since: "2012" });
    await phone.dispatch(removeCondition(condition, patient.name));
    await phone.restart();

    await phone.reconnect();

    expect([await listStoredConditions(), listWaitingItems(phone)]).toEqual([[], []]);
  });

  test("has no quotable entry in the cached timeline once it is removed offline", async () => {
    await loadTimeline(phone, patient.id);
    await phone.disconnect();
    await phone.dispatch(removeCondition(condition, patient.name));

    const entries = applyConditionAmendments(await loadTimeline(phone, patient.id));

    expect(entries.map(canQuoteEntry)).toEqual([false, false]);
  });

  test("leaves a notice with the code that did not fit the other phone's name", async () => {
    await editOnBothPhones({ icdCode: "I10" }, { name: "Asthma" });

    expect(listWaitingItems(phone)).toMatchObject([
      {
        title: "Condition changed on two devices",
        text: expect.stringMatching(/has: Asthma · Active\nYou entered: Hypertension \(I10\)/),
      },
    ]);
  });

  test("gets one entry from an edit whose response was lost", async () => {
    loseNextResponse(phone);
    await editOnPhone(condition, { status: "resolved" });

    await phone.reconnect();

    expect(await loadTimeline(phone, patient.id)).toMatchObject([
      { action: "resolved" },
      { action: "added" },
    ]);
  });

  test("keeps an edit visible when another phone has removed it", async () => {
    await phone.disconnect();
    await editOnPhone(condition, { since: "2012" });
    await account.delete(getConditionUrl(condition));

    await phone.reconnect();

    expect(listWaitingItems(phone)).toMatchObject([{ item: { rejection: { code: "not_found" } } }]);
  });

  test("has no quotable entry in the cached timeline once it is marked private offline", async () => {
    await loadTimeline(phone, patient.id);
    await phone.disconnect();
    await editOnPhone(condition, { isPrivate: true });

    const entries = applyConditionAmendments(await loadTimeline(phone, patient.id));

    expect(entries.map(canQuoteEntry)).toEqual([false, false]);
  });
});
