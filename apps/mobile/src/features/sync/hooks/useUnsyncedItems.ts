import { shallowEqual } from "react-redux";
import { useAppSelector } from "../../../store/hooks";
import type { OutboxItem, OutboxKind } from "../../../store/outboxItems";
import { selectClosedItems } from "../rowChanges";

/** Work that the server does not have yet, oldest first: items of one kind, or all of them. */
export function useUnsyncedItems<Kind extends OutboxKind>(
  kind?: Kind,
): Extract<OutboxItem, { kind: Kind }>[] {
  return useAppSelector(
    (state) =>
      selectClosedItems(state).filter(
        (item): item is Extract<OutboxItem, { kind: Kind }> =>
          (!kind || item.kind === kind) && !item.isDiscarded,
      ),
    shallowEqual,
  );
}
