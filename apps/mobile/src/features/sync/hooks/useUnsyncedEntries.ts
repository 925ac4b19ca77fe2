import { shallowEqual } from "react-redux";
import { useAppSelector } from "../../../store/hooks";
import { isUnsynced, type OutboxEntry } from "../../../store/outboxEntries";

// An open draft is left out, so that typing does not re-render the lists behind its editor.
function isListed(entry: OutboxEntry): boolean {
  if (entry.kind === "draft" && (entry.isDiscarded || entry.editorKeys.length > 0)) return false;
  return isUnsynced(entry);
}

/** Work that the server does not have yet: entries of one kind, or all of them. */
export function useUnsyncedEntries<Kind extends OutboxEntry["kind"]>(
  kind?: Kind,
): Extract<OutboxEntry, { kind: Kind }>[] {
  return useAppSelector(
    (state) =>
      Object.values(state.outbox.entries).filter(
        (entry): entry is Extract<OutboxEntry, { kind: Kind }> =>
          (!kind || entry.kind === kind) && isListed(entry),
      ),
    shallowEqual,
  );
}
