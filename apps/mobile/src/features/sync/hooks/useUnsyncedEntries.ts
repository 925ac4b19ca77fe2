import { shallowEqual } from "react-redux";
import { useAppSelector } from "../../../store/hooks";
import type { OutboxEntry, OutboxKind } from "../../../store/outboxEntries";
import { selectClosedEntries } from "../rowChanges";

/** Work that the server does not have yet, oldest first: entries of one kind, or all of them. */
export function useUnsyncedEntries<Kind extends OutboxKind>(
  kind?: Kind,
): Extract<OutboxEntry, { kind: Kind }>[] {
  return useAppSelector(
    (state) =>
      selectClosedEntries(state).filter(
        (entry): entry is Extract<OutboxEntry, { kind: Kind }> =>
          (!kind || entry.kind === kind) && !entry.isDiscarded,
      ),
    shallowEqual,
  );
}
