import fc from "fast-check";
import type { RecordRowChange } from "../sync/rowChanges";
import { adjustCount, insertDismissedItems, removeAnsweredRequests } from "./localChanges";

const REQUESTS = [{ id: "first" }, { id: "second" }];

function buildNoteChange(fields: object): RecordRowChange {
  const row = { id: "note", type: "note", amendments: [], ...fields };
  return { id: row.id, patientId: "patient", row } as RecordRowChange;
}

describe("removeAnsweredRequests", () => {
  test("removes the request that a change answers", () => {
    const changes = [buildNoteChange({ answersId: "first" })];
    expect(removeAnsweredRequests(REQUESTS, changes)).toEqual([{ id: "second" }]);
  });

  test("keeps a request whose answer was then marked as an error", () => {
    const changes = [
      buildNoteChange({ answersId: "first" }),
      buildNoteChange({ answersId: "first", amendments: [{ kind: "error" }] }),
    ];
    expect(removeAnsweredRequests(REQUESTS, changes)).toEqual(REQUESTS);
  });
});

describe("adjustCount", () => {
  test("keeps the server's count when this phone changed nothing", () => {
    expect(adjustCount(3, { loadedCount: 2, rowCount: 2, hasNextPage: false })).toBe(3);
  });

  test("counts a new draft once when the server's count already has it", () => {
    expect(adjustCount(3, { loadedCount: 2, rowCount: 3, hasNextPage: false })).toBe(3);
  });

  test("adds a new draft to the count of a list with more pages", () => {
    expect(adjustCount(80, { loadedCount: 50, rowCount: 51, hasNextPage: true })).toBe(81);
  });

  test("keeps a count that reached its maximum when this phone discards a draft", () => {
    expect(adjustCount(100, { loadedCount: 30, rowCount: 29, hasNextPage: true })).toBe(100);
  });
});

test("insertDismissedItems keeps every row in its position, whichever the server still lists", () => {
  const rowStates = fc.array(fc.record({ isDismissed: fc.boolean(), isListed: fc.boolean() }));
  fc.assert(
    fc.property(rowStates, (states) => {
      const rows = states.map((state, index) => ({ ...state, id: String(index) }));
      const listedRows = rows.filter(({ isDismissed, isListed }) => isListed || !isDismissed);
      const dismissals = rows.flatMap((item, index) => (item.isDismissed ? { item, index } : []));
      expect(insertDismissedItems(listedRows, dismissals.reverse())).toEqual(rows);
    }),
    { seed: 1 },
  );
});
