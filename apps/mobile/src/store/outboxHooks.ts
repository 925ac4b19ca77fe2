import { shallowEqual } from "react-redux";
import { useAppSelector } from "./hooks";
import type { OutboxItem, OutboxKind, PatientItem } from "./outboxItems";
import { selectClosedItems } from "./outboxSelectors";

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

export function usePatientOutboxItem(id: string | null): PatientItem | undefined {
  const item = useAppSelector((state) => (id === null ? undefined : state.outbox.items[id]));
  return item?.kind === "patient" ? item : undefined;
}

/** True for a patient who was added on this phone and does not exist on the server yet. */
export function useIsLocalOnlyPatient(id: string | null): boolean {
  return usePatientOutboxItem(id)?.baseRevision === null;
}
