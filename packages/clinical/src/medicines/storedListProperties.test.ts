import fc from "fast-check";
import { expect, it } from "vitest";
import {
  buildHistory,
  buildItem,
  buildPrescription,
} from "../../../../test/support/medicineHistory";
import {
  applyCommand,
  commandsArbitrary,
  createScenario,
  toDate,
} from "../../../../test/support/medicineScenario";
import { addCalendarDays, type CalendarDate } from "../common";
import { getIngredientKey } from "../documents";
import {
  addDrafts,
  cancelRecords,
  deriveMedicines,
  findNextChangeDate,
  indexEntryIds,
  rederiveMedicines,
  type MedicineHistory,
} from ".";

const RUN_OPTIONS = { numRuns: 80 };

const historyArbitrary = commandsArbitrary.map((commands) => {
  const scenario = createScenario();
  for (const command of commands) applyCommand(scenario, command);
  return { history: buildHistory(scenario.events), today: toDate(scenario.today) };
});

function selectIndexedEntries(history: MedicineHistory, keys: Set<string>): MedicineHistory {
  const entryIds = [...keys].flatMap((key) =>
    Object.values(indexEntryIds(history)[key] ?? {}).flat(),
  );
  return {
    records: history.records.filter(({ id }) => entryIds.includes(id)),
    actions: history.actions.filter(({ id }) => entryIds.includes(id)),
  };
}

function expectSameRows(
  history: MedicineHistory,
  today: CalendarDate,
  keys: Set<string>,
  change: (history: MedicineHistory) => MedicineHistory,
): void {
  const changedPart = change(selectIndexedEntries(history, keys));
  const list = rederiveMedicines(deriveMedicines(history, { today }), changedPart, keys);
  expect(list).toEqual({
    ...deriveMedicines(change(history), { today }),
    reactions: list.reactions,
  });
}

it("a list stays the same on every day before its next change date", () => {
  const property = fc.property(historyArbitrary, fc.nat(20), ({ history, today }, daysAgo) => {
    let list = deriveMedicines(history, { today: addCalendarDays(today, -daysAgo) });
    for (let dayIndex = 0; dayIndex < 40; dayIndex += 1) {
      const nextList = deriveMedicines(history, { today: addCalendarDays(list.today, 1) });
      if (findNextChangeDate(list) !== nextList.today) {
        expect(nextList).toEqual({ ...list, today: nextList.today });
      }
      list = nextList;
    }
  });
  fc.assert(property, RUN_OPTIONS);
});

it("cancelling a record replays only the indexed entries of its medicines", () => {
  const property = fc.property(historyArbitrary, ({ history, today }) => {
    for (const { id, items } of history.records) {
      const keys = new Set(items.map(getIngredientKey));
      expectSameRows(history, today, keys, (each) => cancelRecords(each, [id]));
    }
  });
  fc.assert(property, RUN_OPTIONS);
});

it("correcting a record replays only the indexed entries of both versions' medicines", () => {
  const item = { ...buildItem({ drugName: "Losartan", durationDays: 5 }), id: "item" };
  const property = fc.property(historyArbitrary, ({ history, today }) => {
    for (const { id, items } of history.records.filter((record) => !record.isCancelled)) {
      const draft = { id: "draft", replacesId: id, prescriptionItems: [item] };
      const keys = new Set([item, ...items].map(getIngredientKey));
      expectSameRows(history, today, keys, (each) => addDrafts(each, [draft], today));
    }
  });
  fc.assert(property, RUN_OPTIONS);
});

it("a medicine's entries include a course of another medicine that it replaces", () => {
  const other = buildPrescription("2027-03-01", { drugName: "Enalapril" });
  const record = buildPrescription("2027-03-02", {
    drugName: "Losartan",
    replacedCourseId: other.items[0]!.id,
  });

  expect(indexEntryIds(buildHistory([other, record])).losartan).toEqual({
    prescription: [record.id, other.id],
  });
});
