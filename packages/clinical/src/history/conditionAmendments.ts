import { listChangedFieldNames } from "../conditions";
import type { HistoryEntry } from "./entry";
import type { ConditionAmendment } from "./types/condition";

/**
 * True for a phone's own entry when `entries` also have the server's entry for that change, as after
 * a lost response. Their ids differ: the phone's entry has the id of its condition.
 */
function isSupersededEntry(entry: HistoryEntry, entries: HistoryEntry[]): boolean {
  if (entry.type !== "condition" || entry.id !== entry.conditionId) return false;
  return entries.some(
    (stored) =>
      stored !== entry &&
      stored.type === "condition" &&
      stored.conditionId === entry.conditionId &&
      stored.revision >= entry.revision &&
      (entry.action === "removed"
        ? stored.action === "removed"
        : listChangedFieldNames(stored.condition, entry.condition).length === 0),
  );
}

/**
 * Amends the older entries of a condition that a newer entry marks private or removes, as the server
 * does, for a timeline cached before that change. Each change is listed once. `entries` are newest first.
 */
export function applyConditionAmendments(entries: HistoryEntry[]): HistoryEntry[] {
  const laterAmendments = new Map<string, ConditionAmendment>();
  const distinctEntries = entries.filter((entry) => !isSupersededEntry(entry, entries));
  return distinctEntries.map((entry) => {
    if (entry.type !== "condition") return entry;
    const { conditionId, action, condition } = entry;
    const amendment = laterAmendments.get(conditionId);
    if (amendment) return { ...entry, amendments: [...entry.amendments, amendment] };

    if (action === "removed") laterAmendments.set(conditionId, { kind: "removed" });
    else if (condition.isPrivate) laterAmendments.set(conditionId, { kind: "private" });
    return entry;
  });
}
