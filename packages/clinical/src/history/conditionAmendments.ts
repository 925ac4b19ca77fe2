import type { HistoryEntry } from "./entry";
import type { ConditionAmendment } from "./types/condition";

/**
 * Amends the older entries of a condition that a newer entry marks private or removes, as the server
 * does, for a timeline cached before that change. `entries` are newest first.
 */
export function applyConditionAmendments(entries: HistoryEntry[]): HistoryEntry[] {
  const laterAmendments = new Map<string, ConditionAmendment>();
  return entries.map((entry) => {
    if (entry.type !== "condition") return entry;
    const { conditionId, action, condition } = entry;
    const amendment = laterAmendments.get(conditionId);
    if (amendment) return { ...entry, amendments: [...entry.amendments, amendment] };

    if (action === "removed") laterAmendments.set(conditionId, { kind: "removed" });
    else if (condition.isPrivate) laterAmendments.set(conditionId, { kind: "private" });
    return entry;
  });
}
