import { expect, test } from "vitest";
import { describeHistoryEntry, isVoidEntry, type HistoryEntry } from "./entry";
import { historyPageSchema } from "./page";

const ROW = {
  id: "4c0f4f0e-6d0b-4f43-9d0c-2f6f1f0a7b11",
  date: "2027-03-01",
  label: "Stopped: Enalapril",
  summary: "Not effective",
};
const STOP_ENTRY = {
  ...ROW,
  type: "medicine",
  action: "stopped",
  medicineName: "Enalapril",
  courseId: ROW.id,
};

function receiveEntry(entry: object): HistoryEntry {
  return historyPageSchema.parse({ items: [entry], nextCursor: null }).items[0]!;
}

test.each([
  ["type", { ...ROW, type: "vaccine", status: "active" }],
  ["action", { ...STOP_ENTRY, action: "paused" }],
])("an entry with a later server's %s keeps its row", (_name, entry) => {
  expect(receiveEntry(entry)).toEqual({ ...ROW, type: "unknown" });
});

test("an unknown entry cannot go into a letter", () => {
  expect(isVoidEntry(receiveEntry({ ...ROW, type: "vaccine" }))).toBe(true);
});

test("an entry that was cached in English is worded in Portuguese", () => {
  const entry = receiveEntry({ ...STOP_ENTRY, stop: { reason: "ineffective", note: null } });

  expect(describeHistoryEntry(entry, "pt-BR")).toEqual({
    label: "Suspenso: Enalapril",
    summary: "Sem eficácia",
  });
});

test.each([
  ["stop", STOP_ENTRY],
  ["document", { ...ROW, type: "exam", kind: null, status: "sent", cancelReason: null }],
])("a %s that the first release cached keeps its summary", (_name, entry) => {
  expect(describeHistoryEntry(receiveEntry(entry), "pt-BR").summary).toBe(ROW.summary);
});
